import { SessionReader } from '@/sessions/SessionReader';
import { Replay } from '@dev/replay/commands';
import { createSamples } from '@dev/replay/createSamples';

import { computeSessionSpectrum } from './sessionSpectrum';
import { computeSpectrum } from './spectrum';

const getSine = (frequencyHz, time) => 5 * Math.sin(2 * Math.PI * frequencyHz * time);

function createFields(durationSeconds, getField, options = {}) {
  return createSamples(durationSeconds, getField, options).map(({ timeSeconds, field }) => ({
    timestampMs: Math.round(timeSeconds * 1000),
    bx: field.x,
    by: field.y,
    bz: field.z,
    magnitude: Math.hypot(field.x, field.y, field.z),
  }));
}

describe('computeSpectrum', () => {
  it.each([20, 50, 100])('reads 5 µT at a bin centre at %d Hz', (rateHz) => {
    const fields = createFields(10, (time) => 48 + getSine(rateHz / 8, time), { rateHz });
    expect(computeSpectrum(fields).strongestBin).toEqual({
      frequencyHz: expect.closeTo(rateHz / 8),
      amplitudeUt: expect.closeTo(5, 6),
    });
  });

  it('reads 5 µT at the Nyquist frequency', () => {
    const fields = createFields(10, (time) => 48 + 5 * Math.cos(2 * Math.PI * 25 * time));
    expect(computeSpectrum(fields).bins.at(-1).amplitudeUt).toBeCloseTo(5);
  });

  it('combines the axes by root sum of squares', () => {
    const getField = (time) => ({
      x: 0.6 * getSine(6.25, time),
      y: 0.8 * getSine(6.25, time),
      z: 48,
    });
    expect(computeSpectrum(createFields(10, getField)).strongestBin.amplitudeUt).toBeCloseTo(5);
  });

  it.each([
    ['parallel', (time) => 48 + getSine(60, time)],
    ['perpendicular', (time) => ({ x: getSine(60, time), y: 0, z: 48 })],
  ])("shows 60 Hz %s to Earth's field at 40 Hz when sampled at 100 Hz", (_, getField) => {
    const { strongestBin } = computeSpectrum(createFields(10, getField, { rateHz: 100 }));
    expect(strongestBin.frequencyHz).toBeCloseTo(40, 0);
    expect(Math.abs(strongestBin.amplitudeUt / 5 - 1)).toBeLessThan(0.2);
  });

  it('removes a constant field', () => {
    const { bins } = computeSpectrum(createFields(10, () => 48.3));
    expect(Math.max(...bins.map((bin) => bin.amplitudeUt))).toBeCloseTo(0);
  });

  it('uses the measured rate', () => {
    const fields = createFields(10, () => 48, { rateHz: 47 });
    expect(computeSpectrum(fields).bins.at(-1).frequencyHz).toBeCloseTo(23.5);
  });

  it('uses the latest power-of-two count of samples', () => {
    const spectrum = computeSpectrum(createFields(10, () => 48));
    expect(spectrum).toMatchObject({ startMs: (500 - 256) * 20, endMs: 9980 });
  });

  it('uses only the samples after the last gap', () => {
    const fields = [
      ...createFields(6, () => 90),
      ...createFields(1.28, () => 48, { startSeconds: 7 }),
    ];
    expect(computeSpectrum(fields).startMs).toBe(7000);
  });

  it.each([0, 1, 15])('returns null for %d samples', (sampleCount) => {
    expect(computeSpectrum(createFields(sampleCount / 50, () => 48))).toBeNull();
  });
});

describe('computeSessionSpectrum', () => {
  async function computeForRange(samples, startSeconds, endSeconds) {
    const replay = await Replay.launch();
    const reader = new SessionReader(replay.stores.services.documents, replay.record(samples));
    const { startMs } = reader.total;
    const rangeMs = { min: startMs + startSeconds * 1000, max: startMs + endSeconds * 1000 };
    return computeSessionSpectrum(reader, rangeMs);
  }
  /** 3 Hz, then 7 Hz from 10 s, then 11 Hz from 20 s. */
  const steppedSamples = createSamples(
    30,
    (time) => 48 + getSine(3 + 4 * Math.floor(time / 10), time),
  );

  it('uses the 10 s at the centre of the visible range', async () => {
    const spectrum = await computeForRange(steppedSamples, 0, 30);
    expect(spectrum.strongestBin.frequencyHz).toBeCloseTo(7, 0);
  });

  it('stays within a visible range shorter than 10 s', async () => {
    const spectrum = await computeForRange(steppedSamples, 17, 20);
    expect(spectrum.endMs - spectrum.startMs).toBeLessThanOrEqual(3000);
  });

  it('uses the longest run between gaps', async () => {
    const samples = [
      ...createSamples(6, (time) => 48 + getSine(3, time)),
      ...createSamples(2, (time) => 48 + getSine(11, time), { startSeconds: 7 }),
    ];
    expect((await computeForRange(samples, 0, 9)).strongestBin.frequencyHz).toBeCloseTo(3, 0);
  });

  it('returns null for a session of one row', async () => {
    expect(await computeForRange(steppedSamples.slice(0, 1), 0, 0.1)).toBeNull();
  });
});
