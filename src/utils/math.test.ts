import { computeMedian, findMinimum, getRoundStep } from './math';

describe('computeMedian', () => {
  it.each([
    [[10, 2, 9], 9],
    [[10, 2, 9, 1], 5.5],
  ])('of %j is %d', (values, expected) => {
    expect(computeMedian(values)).toBe(expected);
  });
});

describe('findMinimum', () => {
  it('returns the first item on a tie', () => {
    expect(findMinimum([3, -1, 1], Math.abs)).toBe(-1);
  });
});

describe('getRoundStep', () => {
  it.each([
    [0.03, 0.05],
    [1, 1],
    [1.1, 2],
    [51, 100],
  ])('rounds %d up to %d', (minimumStep, expected) => {
    expect(getRoundStep(minimumStep)).toBeCloseTo(expected, 10);
  });
});
