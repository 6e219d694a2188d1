import { clock } from './clock';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe.each([
  ['startTimeout', 1],
  ['startInterval', 3],
])('clock.%s', (method, expectedCallCount) => {
  it(`gives ${expectedCallCount} calls in three periods`, () => {
    const callback = jest.fn();
    clock[method](100, callback);
    jest.advanceTimersByTime(300);
    expect(callback).toHaveBeenCalledTimes(expectedCallCount);
  });

  it('gives no call once removed', () => {
    const callback = jest.fn();
    clock[method](100, callback).remove();
    jest.advanceTimersByTime(300);
    expect(callback).not.toHaveBeenCalled();
  });
});
