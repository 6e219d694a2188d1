import type { SessionReader } from '@/sessions/SessionReader';
import { findMinimum, type Interval } from '@/utils/math';

import { computeSpectrum, type Spectrum, SPECTRUM_WINDOW_MS, splitFieldsAtGaps } from './spectrum';

/** Uses the longest gapless run in up to 10 s at the centre of `visibleRangeMs`. */
export function computeSessionSpectrum(
  reader: SessionReader,
  visibleRangeMs: Interval,
): Spectrum | null {
  const centerMs = (visibleRangeMs.min + visibleRangeMs.max) / 2;
  const radiusMs = Math.min(SPECTRUM_WINDOW_MS, visibleRangeMs.max - visibleRangeMs.min) / 2;
  const fields = reader
    .readRows({ min: centerMs - radiusMs, max: centerMs + radiusMs })
    .map((row) => ({
      timestampMs: row.startMs,
      bx: row.minBx,
      by: row.minBy,
      bz: row.minBz,
      magnitude: row.minMagnitude,
    }));
  return computeSpectrum(findMinimum(splitFieldsAtGaps(fields), (run) => -run.length) ?? []);
}
