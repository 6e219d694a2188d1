import { SimulatedClock } from '@dev/fakes/SimulatedClock';

import { ToastStack } from './ToastStack';

const ERROR = { title: 'Recording stopped', isError: true };
const FIRST_INFO = { title: 'Scan 1 saved' };
const SECOND_INFO = { title: 'Scan 2 saved' };

function showInTurn(...batches) {
  const stack = new ToastStack(new SimulatedClock(0));
  batches.forEach((toasts) => stack.show(...toasts));
  return stack.store.getState().toasts;
}

it('keeps an error below a later toast', () => {
  expect(showInTurn([ERROR], [FIRST_INFO])).toEqual([ERROR, FIRST_INFO]);
});

it('replaces an earlier informational toast', () => {
  expect(showInTurn([FIRST_INFO], [SECOND_INFO])).toEqual([SECOND_INFO]);
});

it('keeps all toasts that arrive together', () => {
  expect(showInTurn([FIRST_INFO, SECOND_INFO])).toEqual([FIRST_INFO, SECOND_INFO]);
});

it('shows a repeated error once', () => {
  expect(showInTurn([ERROR], [{ ...ERROR }])).toEqual([ERROR]);
});
