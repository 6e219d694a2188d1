import { createSeriesLines, getFullRange, transformRange } from './chartData';

const FULL_RANGE_MS = { min: 0, max: 10_000 };

describe('getFullRange', () => {
  it('gives a single row a width', () => {
    expect(getFullRange({ startMs: 500, endMs: 500 })).toEqual({ min: 500, max: 600 });
  });
});

describe('transformRange', () => {
  it.each([
    ['zooms about the centre', { factor: 2 }, { min: 3000, max: 5000 }],
    ['zooms about an anchor', { factor: 2, anchorFraction: 0 }, { min: 2000, max: 4000 }],
    ['stops zooming in at 100 ms', { factor: 1000 }, { min: 3950, max: 4050 }],
    ['stops zooming out at the full range', { factor: 0.1 }, FULL_RANGE_MS],
    ['shifts by a fraction of the width', { shiftFraction: 0.25 }, { min: 3000, max: 7000 }],
    ['stops shifting at the start', { shiftFraction: -9 }, { min: 0, max: 4000 }],
    ['stops shifting at the end', { shiftFraction: 9 }, { min: 6000, max: 10_000 }],
  ])('%s', (_, change, expectedRangeMs) => {
    expect(transformRange({ min: 2000, max: 6000 }, FULL_RANGE_MS, change)).toEqual(
      expectedRangeMs,
    );
  });
});

describe('createSeriesLines', () => {
  it('breaks the line at a gap that lies within one span', () => {
    const spans = [0, 1, 0].map((gapCount, index) => ({
      startMs: index * 1000,
      endMs: index * 1000 + 990,
      gapCount,
      minMagnitude: 48,
      maxMagnitude: 49,
    }));
    expect(createSeriesLines(spans, 'magnitude', { min: 0, max: 100_000 })).toHaveLength(2);
  });
});
