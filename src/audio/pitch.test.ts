import { readFileSync } from 'node:fs';
import path from 'node:path';

import { TONE_FREQUENCY_HZ } from '@/services/TonePlayer';

import { getPitchHz } from './pitch';

const NORMALIZED_DELTAS = Array.from({ length: 1001 }, (_, index) => index / 1000);
const countSemitones = (fromHz, toHz) => 12 * Math.log2(toHz / fromHz);

describe('getPitchHz', () => {
  it('is exactly 200 and 1,200 Hz at the ends', () => {
    expect([getPitchHz(0), getPitchHz(1)]).toEqual([200, 1200]);
  });

  it('rises in steps of one semitone', () => {
    const pitchesHz = [...new Set(NORMALIZED_DELTAS.map(getPitchHz))];
    const steps = pitchesHz.slice(1).map((hz, index) => countSemitones(pitchesHz[index], hz));
    expect(steps).toEqual(Array(31).fill(expect.closeTo(1, 2)));
  });

  it('stays within half a semitone of 200 + 1,000·n Hz', () => {
    const errors = NORMALIZED_DELTAS.map((n) => countSemitones(200 + 1000 * n, getPitchHz(n)));
    expect(Math.max(...errors.map(Math.abs))).toBeLessThan(0.501);
  });
});

describe('assets/tone.wav', () => {
  const wav = readFileSync(path.join(__dirname, '../../assets/tone.wav'));
  const sampleRateHz = wav.readUInt32LE(24);
  const samples = new Int16Array(Uint8Array.from(wav.subarray(44)).buffer);

  it('declares the length of its samples', () => {
    expect(wav.readUInt32LE(40)).toBe(samples.byteLength);
  });

  it('holds several seconds of whole cycles', () => {
    const durationSeconds = samples.length / sampleRateHz;
    expect(durationSeconds).toBeGreaterThanOrEqual(3);
    expect((durationSeconds * TONE_FREQUENCY_HZ) % 1).toBe(0);
  });

  it('is a 600 Hz sine', () => {
    const amplitude = Math.max(...samples.subarray(0, 1000));
    const getExpected = (index) => amplitude * Math.sin((2 * Math.PI * 600 * index) / sampleRateHz);
    expect(amplitude).toBeGreaterThan(10_000);
    expect(samples.every((value, index) => Math.abs(value - getExpected(index)) < 2)).toBe(true);
  });
});
