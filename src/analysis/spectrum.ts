import FFT from 'fft.js';

import { splitAtGaps } from '@/measurement/decimate';
import { FIELD_COMPONENTS, type TimedField } from '@/measurement/Reading';
import { computeMean, findMinimum } from '@/utils/math';

export const SPECTRUM_WINDOW_MS = 10_000;
export const MINIMUM_SAMPLE_COUNT = 16;

export interface SpectrumBin {
  readonly frequencyHz: number;
  readonly amplitudeUt: number;
}

export interface Spectrum {
  /** From 0 Hz to the Nyquist frequency. */
  readonly bins: readonly SpectrumBin[];
  /** Excludes 0 Hz. */
  readonly strongestBin: SpectrumBin;
  /** Measured from the timestamps. */
  readonly sampleRateHz: number;
  readonly startMs: number;
  readonly endMs: number;
}

export function splitFieldsAtGaps(fields: readonly TimedField[]): TimedField[][] {
  return splitAtGaps(fields, (previous, next) => next.timestampMs - previous.timestampMs);
}

export function floorToPowerOfTwo(count: number): number {
  return 2 ** Math.floor(Math.log2(count));
}

/** Returns interleaved real and imaginary parts, after removing the mean and a Hann window. */
function transformAxis(fft: FFT, values: readonly number[]): number[] {
  const mean = computeMean(values);
  const windowed = values.map(
    (value, index) => (value - mean) * Math.sin((Math.PI * index) / values.length) ** 2,
  );
  const output: number[] = fft.createComplexArray();
  fft.realTransform(output, windowed);
  return output;
}

/** Uses the largest power-of-two count of the fields after the last gap. */
export function computeSpectrum(fields: readonly TimedField[]): Spectrum | null {
  const run = splitFieldsAtGaps(fields).at(-1) ?? [];
  if (run.length < MINIMUM_SAMPLE_COUNT) return null;
  const sampleCount = floorToPowerOfTwo(run.length);
  const samples = run.slice(-sampleCount);
  const startMs = samples[0]?.timestampMs ?? 0;
  const endMs = samples.at(-1)?.timestampMs ?? 0;
  if (endMs <= startMs) return null;
  const sampleRateHz = ((sampleCount - 1) * 1000) / (endMs - startMs);

  const fft = new FFT(sampleCount);
  const axes = FIELD_COMPONENTS.map((axis) =>
    transformAxis(
      fft,
      samples.map((sample) => sample[axis]),
    ),
  );
  const nyquistIndex = sampleCount / 2;
  const bins = Array.from({ length: nyquistIndex + 1 }, (_, index) => {
    const power = axes.reduce(
      (sum, output) => sum + (output[2 * index] ?? 0) ** 2 + (output[2 * index + 1] ?? 0) ** 2,
      0,
    );
    // The Hann window halves the amplitude. So does the mirror image, which the end bins lack.
    const gain = index === 0 || index === nyquistIndex ? 2 : 4;
    return {
      frequencyHz: (index * sampleRateHz) / sampleCount,
      amplitudeUt: (gain * Math.sqrt(power)) / sampleCount,
    };
  });
  const strongestBin = findMinimum(bins.slice(1), (bin) => -bin.amplitudeUt);
  return strongestBin ? { bins, strongestBin, sampleRateHz, startMs, endMs } : null;
}
