import { createNoise, EARTH_FIELD_UT } from '@dev/simulator/fields';

import {
  replayComparison,
  replayHints,
  replayReadings,
  replayScan,
  replaySession,
  replaySpectrum,
} from './commands';
import { createSamples } from './createSamples';

const getRows = (csv) => csv.trimEnd().split('\n').slice(1);

/** 50 µT for the second of the baseline, then 60 µT. */
const STEP_SAMPLES = createSamples(2, (time) => (time < 1 ? 50 : 60), { rateHz: 10 });

function createPass(heightUt, peakFraction = 0.5, durationSeconds = 4, rateHz = 50) {
  const getField = (time) =>
    48 + heightUt * Math.exp(-(((time / durationSeconds - peakFraction) / 0.08) ** 2));
  return createSamples(durationSeconds, getField, { rateHz });
}

describe('print-readings', () => {
  it('prints a row for each accepted sample', async () => {
    const magnitudes = [0, 50, NaN, 52];
    const samples = createSamples(2, (time) => magnitudes[time * 2], { rateHz: 2 });
    expect(await replayReadings(samples)).toBe(
      'time_s,magnitude_ut,delta_ut,noise_ut,peak_ut,rate_hz,ac_activity\n' +
        '0.5,50.000,,0.000,0.000,1,0.000\n' +
        '1.5,52.000,,0.000,0.000,1,0.000\n',
    );
  });

  it('prints the delta and the statistics', async () => {
    expect(getRows(await replayReadings(STEP_SAMPLES))[10]).toBe(
      '1,60.000,10.000,3.000,10.000,10,0.569',
    );
  });

  it.each([0, 1])('prints %d rows for as many samples', async (count) => {
    expect(getRows(await replayReadings(STEP_SAMPLES.slice(0, count)))).toHaveLength(count);
  });
});

describe('print-hints', () => {
  it('prints a step on the fifth sample after it', async () => {
    expect(await replayHints(STEP_SAMPLES)).toBe('time_s,hint\n1.5,step-change\n');
  });

  it('prints one timeout, 3 s into a gap of a day', async () => {
    const samples = [0, 86_400].flatMap((startSeconds) =>
      createSamples(0.02, () => 50, { startSeconds }),
    );
    expect(getRows(await replayHints(samples))).toEqual(['3.08,sensor-timeout']);
  });
});

describe('print-session', () => {
  it("prints the recorder's file", async () => {
    expect(await replaySession(STEP_SAMPLES.slice(0, 1))).toBe(
      'timestamp_iso,t_ms,bx_ut,by_ut,bz_ut,magnitude_ut,delta_ut,noise_ut,ac_activity\n' +
        '2026-06-15T12:00:00.000Z,1781524800000,0.000,0.000,50.000,50.000,,0.000,0.000\n',
    );
  });

  it('prints only the header without samples', async () => {
    expect(await replaySession([])).toMatch(/^timestamp_iso,.*\n$/);
  });
});

describe('print-scan', () => {
  const samples = STEP_SAMPLES.map((sample, index) => ({
    ...sample,
    position: { x: index * 0.03, y: 0, z: 0 },
  }));

  it('prints points at least 5 cm apart, once the baseline exists', async () => {
    const positions = getRows(await replayScan(samples, 5)).map((row) => row.split(',')[2]);
    expect(positions).toEqual(['0.3000', '0.3600', '0.4200', '0.4800', '0.5400']);
  });

  it('prints only the header if no delta reaches the threshold', async () => {
    expect(await replayScan(samples, 11)).toBe(
      'timestamp_iso,t_ms,x_m,y_m,z_m,magnitude_ut,delta_ut\n',
    );
  });
});

describe('print-spectrum', () => {
  it("shows 5 µT at 60 Hz, perpendicular to Earth's field, at 40 Hz", async () => {
    const getField = (time) => ({ x: 5 * Math.sin(2 * Math.PI * 60 * time), y: 0, z: 48 });
    const rows = getRows(await replaySpectrum(createSamples(12, getField, { rateHz: 100 })));
    const bins = rows.map((row) => row.split(',').map(Number));
    const [frequencyHz, amplitudeUt] = bins.sort((first, second) => second[1] - first[1])[0];
    expect(frequencyHz).toBeCloseTo(40, 0);
    expect(Math.abs(amplitudeUt / 5 - 1)).toBeLessThan(0.2);
  });

  it('rejects too few samples', async () => {
    await expect(replaySpectrum(STEP_SAMPLES.slice(0, 15))).rejects.toThrow('needs 16 samples');
  });
});

describe('compare-passes', () => {
  it.each([
    ['another rate and length', createPass(40, 0.5, 9, 20), /^1\.00,high-correlation$/],
    ['a tenth of the height', createPass(4), /^1\.00,moderate-correlation$/],
    ['an unrelated trace', createPass(40, 0.15), /,low-correlation$/],
    ['a constant pass', createPass(0), /^0\.00,low-correlation$/],
  ])('scores a pass against %s', async (_, pass, expected) => {
    expect(getRows(await replayComparison([createPass(40), pass]))[0]).toMatch(expected);
  });

  it('prints no score for pure noise', async () => {
    const addNoise = createNoise();
    const passes = [4, 5].map((seconds) => createSamples(seconds, () => addNoise(EARTH_FIELD_UT)));
    expect(await replayComparison(passes)).toBe('repeatability,result\n,no-signal\n');
  });

  it.each([
    ['has a gap', [...STEP_SAMPLES.slice(0, 5), ...STEP_SAMPLES.slice(15)]],
    ['has fewer than 2 samples', STEP_SAMPLES.slice(0, 1)],
    ['has fewer than 2 samples', []],
  ])('names the pass that %s', async (problem, pass) => {
    await expect(replayComparison([createPass(40), pass])).rejects.toThrow(`Pass 2 ${problem}.`);
  });
});
