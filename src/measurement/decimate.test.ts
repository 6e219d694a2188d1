import fc from 'fast-check';

import { decimate } from './decimate';

function createEnvelopes(values, startMs = 0) {
  return values.map((value, index) => {
    const timeMs = startMs + 10 * index;
    return { startMs: timeMs, endMs: timeMs, min: value, max: value };
  });
}

const getValues = (points) => points.map(({ y }) => y);
const signals = fc.array(fc.integer({ min: -999, max: 999 }), { maxLength: 300, size: 'max' });

describe('decimate', () => {
  it('returns no line for no samples', () => {
    expect(decimate([], 100)).toEqual([]);
  });

  it('keeps each sample if the columns are narrower than the samples', () => {
    expect(decimate(createEnvelopes([3, 1, 2]), 5).map(getValues)).toEqual([[3, 1, 2]]);
  });

  it('reduces each column to its minimum and maximum, so no spike is hidden', () => {
    const property = fc.property(signals, (values) => {
      const points = decimate(createEnvelopes(values), 100).flat();
      for (let column = 0; column * 10 < values.length; column += 1) {
        const samples = values.slice(column * 10, column * 10 + 10);
        const drawn = getValues(points.filter(({ x }) => Math.floor(x / 100) === column));
        expect(drawn.length).toBeLessThanOrEqual(2);
        expect(new Set(drawn)).toEqual(new Set([Math.min(...samples), Math.max(...samples)]));
      }
    });
    fc.assert(property, { numRuns: 30 });
  });

  it.each([
    [500, 1],
    [501, 2],
  ])('draws an interval of %d ms with %d lines', (intervalMs, lineCount) => {
    const envelopes = [...createEnvelopes([1]), ...createEnvelopes([2], intervalMs)];
    expect(decimate(envelopes, 10_000)).toHaveLength(lineCount);
  });

  it.each([1, -1])('draws a slope of %d without reversals', (slope) => {
    const envelopes = createEnvelopes(Array.from({ length: 50 }, (_, index) => slope * index));
    const values = getValues(decimate(envelopes, 100).flat());
    expect(values).toEqual([...values].sort((first, second) => slope * (first - second)));
  });

  it('keeps the shape of a line that scrolls', () => {
    const envelopes = createEnvelopes(Array.from({ length: 100 }, (_, index) => Math.sin(index)));
    const getTail = (items) => decimate(items, 100)[0].slice(-10);
    expect(getTail(envelopes.slice(3))).toEqual(getTail(envelopes));
  });
});
