import { getFullRange } from '@/sessions/chartData';
import { SessionReader } from '@/sessions/SessionReader';
import { Replay } from '@dev/replay/commands';
import { createSamples } from '@dev/replay/createSamples';

import { resamplePass } from './resamplePass';

async function recordPass(samples) {
  const replay = await Replay.launch();
  const reader = new SessionReader(replay.stores.services.documents, replay.record(samples));
  return { reader, rangeMs: getFullRange(reader.total) };
}

/** Rises from 50 µT by 1 µT a second, and includes the sample at `durationSeconds`. */
function createRamp(durationSeconds, rateHz) {
  return createSamples(durationSeconds + 1 / rateHz, (time) => 50 + time, { rateHz });
}

function getMaximumRampErrorUt(magnitudes, startUt, endUt) {
  const getExpectedUt = (index) => startUt + ((endUt - startUt) * index) / 199;
  return Math.max(...magnitudes.map((value, index) => Math.abs(value - getExpectedUt(index))));
}

function removeSamples(samples, startSeconds, endSeconds) {
  return samples.filter(
    ({ timeSeconds }) => timeSeconds <= startSeconds || timeSeconds >= endSeconds,
  );
}

describe('resamplePass', () => {
  it.each([
    [0.1, 10],
    [4, 20],
    [9, 50],
    [30, 100],
  ])('resamples %d s at %d Hz to 200 evenly timed points', async (durationSeconds, rateHz) => {
    const { reader, rangeMs } = await recordPass(createRamp(durationSeconds, rateHz));
    const { magnitudes } = resamplePass(reader, rangeMs);
    expect(magnitudes).toHaveLength(200);
    expect(getMaximumRampErrorUt(magnitudes, 50, 50 + durationSeconds)).toBeLessThan(0.001);
  });

  it('interpolates by time, not by index', async () => {
    const { reader, rangeMs } = await recordPass(removeSamples(createRamp(2, 50), 0.2, 0.6));
    expect(getMaximumRampErrorUt(resamplePass(reader, rangeMs).magnitudes, 50, 52)).toBeLessThan(
      0.001,
    );
  });

  it('uses only the trimmed range', async () => {
    const { reader, rangeMs } = await recordPass(createRamp(9, 50));
    const { magnitudes } = resamplePass(reader, {
      min: rangeMs.min + 1000,
      max: rangeMs.min + 5000,
    });
    expect(getMaximumRampErrorUt(magnitudes, 51, 55)).toBeLessThan(0.001);
  });

  it('reports a pass of one row as too short', async () => {
    const { reader, rangeMs } = await recordPass(createRamp(0, 50));
    expect(resamplePass(reader, rangeMs)).toEqual({ status: 'too-short' });
  });

  it('reports a gap with the longest run', async () => {
    const { reader, rangeMs } = await recordPass(removeSamples(createRamp(9, 50), 2, 3));
    expect(resamplePass(reader, rangeMs)).toEqual({
      status: 'has-gap',
      longestRunMs: { min: rangeMs.min + 3000, max: rangeMs.max },
    });
  });

  it('accepts a trim that ends inside the gap', async () => {
    const { reader, rangeMs } = await recordPass(removeSamples(createRamp(9, 50), 2, 3));
    expect(resamplePass(reader, { ...rangeMs, max: rangeMs.min + 2800 }).status).toBe('ready');
  });
});

describe('resamplePass on a long pass', () => {
  let pass;
  beforeAll(async () => {
    pass = await recordPass(removeSamples(createRamp(400, 100), 350.3, 350.9));
  });
  const getTrim = (endMs) => ({ min: pass.rangeMs.min, max: pass.rangeMs.min + endMs });

  it("follows the signal from the summaries' means, without reading the rows", () => {
    const readRows = jest.spyOn(pass.reader, 'readRows');
    const { magnitudes } = resamplePass(pass.reader, getTrim(300_000));
    expect(getMaximumRampErrorUt(magnitudes, 50, 350)).toBeLessThan(1.5);
    expect(readRows).not.toHaveBeenCalled();
  });

  it('finds a gap inside a summary record', () => {
    expect(resamplePass(pass.reader, pass.rangeMs).status).toBe('has-gap');
  });

  it('accepts the longest run that it offers', () => {
    const { longestRunMs } = resamplePass(pass.reader, pass.rangeMs);
    expect(resamplePass(pass.reader, longestRunMs).status).toBe('ready');
  });

  it('accepts a trim that ends just before the gap', () => {
    expect(resamplePass(pass.reader, getTrim(350_250)).status).toBe('ready');
  });
});
