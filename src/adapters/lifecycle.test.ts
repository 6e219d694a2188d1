import { AppState } from 'react-native';

import { lifecycle } from './lifecycle';

describe.each([
  ['active', 'active'],
  ['inactive', 'inactive'],
  ['background', 'background'],
  ['unknown', 'active'],
])('the app state %s', (status, expected) => {
  it(`is read as ${expected}`, () => {
    AppState.currentState = status;
    expect(lifecycle.getState()).toBe(expected);
  });

  it(`is emitted as ${expected}`, () => {
    const listener = jest.fn();
    lifecycle.subscribe(listener);
    AppState.addEventListener.mock.lastCall[1](status);
    expect(listener).toHaveBeenCalledWith(expected);
  });
});
