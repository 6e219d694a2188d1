import { getFieldColor, normalizeDelta } from './colorScale';

describe('normalizeDelta', () => {
  it.each([
    [25, 50, 0.5],
    [25, 500, 0.05],
    [50, 50, 1],
    [900, 50, 1],
    [null, 50, 0],
  ])('maps a delta of %s µT in a range of %d µT to %d', (deltaUt, rangeUt, expected) => {
    expect(normalizeDelta(deltaUt, rangeUt)).toBe(expected);
  });
});

describe('getFieldColor', () => {
  it.each([
    [220, 'rgb(37, 106, 244)'],
    [180, 'rgb(37, 244, 244)'],
    [110, 'rgb(71, 244, 37)'],
    [60, 'rgb(244, 244, 37)'],
    [0, 'rgb(244, 37, 37)'],
  ])('passes through hsl(%d, 90%%, 55%%)', (hueDegrees, expected) => {
    expect(getFieldColor(1 - hueDegrees / 220)).toBe(expected);
  });
});
