import { getIntervalBetweenMs, splitAtGaps } from '@/measurement/decimate';
import type { SessionReader } from '@/sessions/SessionReader';
import { getMeanMagnitude, getMiddleMs, type Span } from '@/sessions/Span';
import { findMinimum, type Interval } from '@/utils/math';

export const PASS_POINT_COUNT = 200;
/** A longer pass is read from the summary's means. */
const MAXIMUM_RAW_ROW_COUNT = 3200;

export type ResampledPass =
  | { readonly status: 'ready'; readonly magnitudes: readonly number[] }
  | { readonly status: 'too-short' }
  | { readonly status: 'has-gap'; readonly longestRunMs: Interval };

function readPassSpans(reader: SessionReader, rangeMs: Interval): Span[] {
  const spans = reader.readSpans(rangeMs, (rangeMs.max - rangeMs.min) / PASS_POINT_COUNT);
  const rowCount = spans.reduce((sum, span) => sum + span.rowCount, 0);
  const isDecimated = rowCount > spans.length;
  if (isDecimated && rowCount <= MAXIMUM_RAW_ROW_COUNT) return reader.readRows(rangeMs);
  // A span that crosses an end of the range holds rows or gaps that the user has trimmed off.
  return spans.filter((span) => span.startMs >= rangeMs.min && span.endMs <= rangeMs.max);
}

function getRangeMs(spans: readonly Span[]): Interval {
  return { min: spans[0]?.startMs ?? 0, max: spans.at(-1)?.endMs ?? 0 };
}

function interpolateEvenly(spans: readonly Span[]): number[] {
  const timesMs = spans.map(getMiddleMs);
  const values = spans.map(getMeanMagnitude);
  const startMs = timesMs[0] ?? 0;
  const durationMs = (timesMs.at(-1) ?? 0) - startMs;
  let index = 0;
  return Array.from({ length: PASS_POINT_COUNT }, (_, pointIndex) => {
    const timeMs = startMs + (durationMs * pointIndex) / (PASS_POINT_COUNT - 1);
    while (index < spans.length - 2 && (timesMs[index + 1] ?? 0) <= timeMs) index += 1;
    const [leftMs = 0, rightMs = 0] = timesMs.slice(index, index + 2);
    const [left = 0, right = 0] = values.slice(index, index + 2);
    return left + ((right - left) * (timeMs - leftMs)) / (rightMs - leftMs || 1);
  });
}

/** Resamples the magnitude in `rangeMs` to 200 evenly timed points. */
export function resamplePass(reader: SessionReader, rangeMs: Interval): ResampledPass {
  const spans = readPassSpans(reader, rangeMs);
  if (spans.length < 2) return { status: 'too-short' };

  // Leaving out a span that holds a gap leaves a gap in its position.
  const gaplessSpans = spans.filter((span) => span.gapCount === 0);
  const runs = splitAtGaps(gaplessSpans, getIntervalBetweenMs).map(getRangeMs);
  if (runs.length === 1 && gaplessSpans.length === spans.length) {
    return { status: 'ready', magnitudes: interpolateEvenly(spans) };
  }
  const longestRunMs = findMinimum(runs, (run) => run.min - run.max) ?? rangeMs;
  return { status: 'has-gap', longestRunMs };
}
