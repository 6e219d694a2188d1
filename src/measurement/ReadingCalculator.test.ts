import fc from 'fast-check';

import { createSamples } from '@dev/replay/createSamples';

import { computeVectorChange } from './Reading';
import { ReadingCalculator } from './ReadingCalculator';

const VALID_SAMPLE = { x: 3, y: 4, z: 12, timestampSeconds: 1 };

function processSamples(samples, calculator = new ReadingCalculator()) {
  return samples.flatMap(
    ({ field, timeSeconds }) =>
      calculator.process({ ...field, timestampSeconds: timeSeconds }, timeSeconds * 1000) ?? [],
  );
}

/** Returns a calculator with a baseline of 50 µT and a peak of 30 µT, at a sensor time of 2 s. */
function createCalibratedCalculator() {
  const calculator = new ReadingCalculator();
  processSamples(
    createSamples(2, (time) => (time < 1 ? 50 : 80)),
    calculator,
  );
  return calculator;
}

describe('samples', () => {
  it('computes the magnitude', () => {
    expect(new ReadingCalculator().process(VALID_SAMPLE, 0).magnitude).toBe(13);
  });

  it.each([
    ['a NaN component', { x: NaN }],
    ['an infinite component', { y: -Infinity }],
    ['a NaN timestamp', { timestampSeconds: NaN }],
    ['an infinite timestamp', { timestampSeconds: Infinity }],
    ['a zero vector', { x: 0, y: 0, z: 0 }],
  ])('rejects %s', (_, changes) => {
    expect(new ReadingCalculator().process({ ...VALID_SAMPLE, ...changes }, 0)).toBeNull();
  });

  it('gives the same readings with repeated and late timestamps', () => {
    const samples = createSamples(3, (time) => 50 + time);
    const field = { x: 900, y: 0, z: 0 };
    const withInvalidSamples = samples.flatMap((sample) => [
      sample,
      { field, timeSeconds: sample.timeSeconds },
      { field, timeSeconds: sample.timeSeconds - 0.01 },
    ]);
    expect(processSamples(withInvalidSamples)).toEqual(processSamples(samples));
  });

  it.each([
    [0.5, false],
    [0.501, true],
  ])('marks an interval of %d s as a gap: %s', (intervalSeconds, isGap) => {
    const calculator = new ReadingCalculator();
    calculator.process({ ...VALID_SAMPLE, timestampSeconds: 4095.7 }, 0);
    const sample = { ...VALID_SAMPLE, timestampSeconds: 4095.7 + intervalSeconds };
    expect(calculator.process(sample, 0).isAfterGap).toBe(isGap);
  });

  it('does not clip a delta above the largest range', () => {
    const readings = processSamples(createSamples(2, (time) => (time < 1 ? 50 : 4050)));
    expect(readings.at(-1).delta).toBe(4000);
  });
});

describe('baseline', () => {
  it.each([10, 20, 50, 100])('applies from the sample after one second at %d Hz', (rateHz) => {
    const readings = processSamples(createSamples(2, () => 50, { rateHz, startSeconds: 4095.7 }));
    expect(readings.findIndex(({ delta }) => delta !== null)).toBe(rateHz);
    expect(readings.at(-1).baseline.sampleCount).toBe(rateHz);
  });

  it('averages the components and the magnitudes separately', () => {
    const samples = createSamples(2, (time) => ({ x: time < 0.5 ? 30 : -30, y: 0, z: 40 }));
    const { baseline } = processSamples(samples).at(-1);
    expect(baseline).toMatchObject({ bx: 0, by: 0, bz: 40, magnitude: 50 });
  });

  it('excludes the zero vectors before the first real sample', () => {
    const { baseline } = processSamples(createSamples(2, (time) => (time < 0.7 ? 0 : 50))).at(-1);
    expect(baseline).toMatchObject({ magnitude: 50, sampleCount: 50 });
  });

  it('restarts after a gap', () => {
    const samples = [
      ...createSamples(0.8, () => 90),
      ...createSamples(1.1, () => 50, { startSeconds: 1.4 }),
    ];
    expect(processSamples(samples).at(-1).baseline.magnitude).toBe(50);
  });

  it('stays in force until the requested one exists', () => {
    const calculator = createCalibratedCalculator();
    calculator.baselineEstimator.request();
    const samples = createSamples(1.02, () => 70, { startSeconds: 2 });
    const deltas = processSamples(samples, calculator).map(({ delta }) => delta);
    expect(deltas).toEqual([...Array(50).fill(20), 0]);
  });

  it('keeps the peak when it is replaced', () => {
    const calculator = createCalibratedCalculator();
    calculator.baselineEstimator.request();
    const samples = createSamples(2, () => 70, { startSeconds: 2 });
    expect(processSamples(samples, calculator).at(-1).peak).toBe(30);
  });

  it('gives a positive delta for a weaker field', () => {
    const readings = processSamples(createSamples(2, (time) => (time < 1 ? 50 : 20)));
    expect(readings.at(-1).delta).toBe(30);
  });

  it('gives a vector change, but no delta, for a rotated field', () => {
    const samples = createSamples(2, (time) => (time < 1 ? 50 : -50));
    const reading = processSamples(samples).at(-1);
    expect([reading.delta, computeVectorChange(reading, reading.baseline)]).toEqual([0, 100]);
  });
});

describe('reset', () => {
  it('clears the delta, the peak and the noise, but not the rate', () => {
    const calculator = createCalibratedCalculator();
    calculator.reset();
    const reading = calculator.process({ ...VALID_SAMPLE, timestampSeconds: 2 }, 0);
    expect(reading).toMatchObject({ delta: null, peak: 0, noise: 0, acActivity: 0, rateHz: 50 });
  });
});

describe('statistics', () => {
  const computeMean = (values) => values.reduce((sum, value) => sum + value, 0) / values.length;
  const computeRms = (values) => Math.sqrt(computeMean(values.map((value) => value ** 2)));

  function computeNaiveStatistics(rows) {
    const getWindow = (end) =>
      rows.filter(({ timeMs }) => timeMs > end.timeMs - 1000 && timeMs <= end.timeMs);
    const means = new Map(
      rows.map((row) => [row, computeMean(getWindow(row).map(({ magnitude }) => magnitude))]),
    );
    return rows.map((end) => {
      const window = getWindow(end);
      const residualRms = computeRms(window.map((row) => row.magnitude - means.get(row)));
      return {
        rateHz: window.length,
        noise: computeRms(window.map((row) => row.magnitude - means.get(end))),
        acActivity: Math.min(1, residualRms / 5),
      };
    });
  }

  it.each([10, 20, 50, 100])('reads a steady %d Hz stream as exactly that rate', (rateHz) => {
    const samples = createSamples(20, () => 50, { rateHz, startSeconds: 2_000_000.123456 });
    const rates = processSamples(samples).map((reading) => reading.rateHz);
    expect(new Set(rates.slice(rateHz))).toEqual(new Set([rateHz]));
  });

  it('returns to zero noise after a strong magnet has left the window', () => {
    const samples = createSamples(4, (time) => (time < 2 ? 4000 + 900 * Math.sin(time) : 48.1));
    expect(processSamples(samples).at(-1).noise).toBeCloseTo(0, 3);
  });

  it('matches a naive implementation', () => {
    const step = fc.record({
      intervalMs: fc.constantFrom(7, 10, 20, 20, 20, 50, 100, 600),
      fraction: fc.double({ min: 0, max: 1, noNaN: true }),
    });
    const steps = fc.array(step, { minLength: 1, maxLength: 400, size: 'max' });
    const property = fc.property(steps, fc.constantFrom(1, 10, 2000), (items, amplitudeUt) => {
      let timeMs = 86_400_000;
      const rows = items.map(({ intervalMs, fraction }) => ({
        timeMs: (timeMs += intervalMs),
        magnitude: 50 + amplitudeUt * fraction,
      }));
      const readings = processSamples(
        rows.map((row) => ({
          timeSeconds: row.timeMs / 1000,
          field: { x: 0, y: 0, z: row.magnitude },
        })),
      );
      const errors = computeNaiveStatistics(rows).flatMap((expected, index) =>
        Object.keys(expected).map((key) => Math.abs(readings[index][key] - expected[key])),
      );
      expect(Math.max(...errors)).toBeLessThan(0.001);
    });
    fc.assert(property, { numRuns: 30 });
  });
});
