import type { SessionReader } from '@/sessions/SessionReader';
import { findMinimum, type Interval } from '@/utils/math';

import {
  computeSpectrum,
  floorToPowerOfTwo,
  type Spectrum,
  SPECTRUM_WINDOW_MS,
  splitFieldsAtGaps,
} from './spectrum';

/** Uses the middle of the longest gapless run in up to 10 s at the centre of `visibleRangeMs`. */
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
  const longestRun = findMinimum(splitFieldsAtGaps(fields), (run) => -run.length) ?? [];
  // `computeSpectrum` takes the last samples, so half of the excess comes off the end.
  const excessCount = longestRun.length - floorToPowerOfTwo(longestRun.length);
  return computeSpectrum(longestRun.slice(0, longestRun.length - Math.floor(excessCount / 2)));
}
