import {
  formatCount,
  formatDuration,
  formatMicrotesla,
  formatNumber,
  formatOffset,
  formatStartTime,
} from './format';

describe('formatNumber', () => {
  it.each([
    [1234.56, 1, '1,234.6'],
    [5, 2, '5.00'],
    [-3.2, 1, '−3.2'],
    [-0.04, 1, '0.0'],
    [null, 1, '–'],
    [undefined, 0, '–'],
  ])('formats %s with %d decimals as %s', (value, decimalCount, expected) => {
    expect(formatNumber(value, decimalCount)).toBe(expected);
  });
});

describe('units', () => {
  it('joins µT with a no-break space', () => {
    expect(formatMicrotesla(48.25)).toBe('48.3\u00A0µT');
  });

  it.each([
    [0, '0\u00A0rows'],
    [1, '1\u00A0row'],
    [2100, '2,100\u00A0rows'],
  ])('formats a count of %d', (count, expected) => {
    expect(formatCount(count, 'row')).toBe(expected);
  });
});

describe('formatDuration', () => {
  it.each([
    [0, 0, '0:00'],
    [42_000, 0, '0:42'],
    [59_600, 0, '1:00'],
    [69_960, 1, '1:10.0'],
    [7_450_000, 0, '2:04:10'],
    [86_400_000, 0, '24:00:00'],
    [-5000, 0, '0:00'],
  ])('formats %d ms with %d decimals as %s', (durationMs, decimalCount, expected) => {
    expect(formatDuration(durationMs, decimalCount)).toBe(expected);
  });
});

describe('formatOffset', () => {
  it.each([
    [8700, '8.7\u00A0s'],
    [68_700, '1:08.7'],
  ])('formats %d ms as %s', (offsetMs, expected) => {
    expect(formatOffset(offsetMs, 1)).toBe(expected);
  });
});

describe('formatStartTime', () => {
  it.each([
    [new Date(2027, 0, 10, 0, 5), 'Today 00:05'],
    [new Date(2027, 0, 9, 23, 55), '9 Jan 23:55'],
    [new Date(2026, 0, 10, 12), '10 Jan 2026'],
  ])('formats %s in local time', (date, expected) => {
    expect(formatStartTime(date.toISOString(), new Date(2027, 0, 10, 15).getTime())).toBe(expected);
  });
});
