import { decimate, type Point } from '@/measurement/decimate';
import { GAP_THRESHOLD_MS } from '@/measurement/Reading';
import { clamp, findMinimum, type Interval, isWithin } from '@/utils/math';

import type { SessionReader } from './SessionReader';
import { getMiddleMs, mergeSpans, SERIES_KEYS, type SeriesName, type Span } from './Span';

/** A chart gets at least this many spans, which bounds one read to 8 times as many rows. */
const MINIMUM_SPAN_COUNT = 90;
/** A column is then narrower than the 2 pt line on every iPhone. */
const COLUMN_COUNT = 200;
/** About ten samples at 100 Hz, and two at 20 Hz. */
export const MINIMUM_VISIBLE_MS = 100;

export function getFullRange(total: Span): Interval {
  return { min: total.startMs, max: Math.max(total.endMs, total.startMs + MINIMUM_VISIBLE_MS) };
}

/** Scales `rangeMs` by 1 / `factor` about a fraction of its width, and then shifts it. */
export function transformRange(
  rangeMs: Interval,
  fullRangeMs: Interval,
  { factor = 1, anchorFraction = 0.5, shiftFraction = 0 },
): Interval {
  const previousWidthMs = rangeMs.max - rangeMs.min;
  const fullWidthMs = fullRangeMs.max - fullRangeMs.min;
  const widthMs = clamp(previousWidthMs / factor, MINIMUM_VISIBLE_MS, fullWidthMs);
  const startMs =
    rangeMs.min + (previousWidthMs - widthMs) * anchorFraction + widthMs * shiftFraction;
  const min = clamp(startMs, fullRangeMs.min, fullRangeMs.max - widthMs);
  return { min, max: min + widthMs };
}

/** Includes one span beyond each end, so that the line reaches the edges of the chart. */
export function readVisibleSpans(reader: SessionReader, rangeMs: Interval): Span[] {
  const spans = reader.readSpans(
    { min: rangeMs.min - GAP_THRESHOLD_MS, max: rangeMs.max + GAP_THRESHOLD_MS },
    (rangeMs.max - rangeMs.min) / MINIMUM_SPAN_COUNT,
  );
  const beforeIndex = spans.findLastIndex((span) => span.endMs < rangeMs.min);
  const afterIndex = spans.findIndex((span) => span.startMs > rangeMs.max);
  return spans.slice(Math.max(0, beforeIndex), afterIndex < 0 ? undefined : afterIndex + 1);
}

/** Merges the spans whose middle lies in `rangeMs`. Returns `null` if there is none. */
export function mergeSpansWithin(spans: readonly Span[], rangeMs: Interval): Span | null {
  const spansWithin = spans.filter((span) => isWithin(getMiddleMs(span), rangeMs));
  return spansWithin.length === 0 ? null : spansWithin.reduce(mergeSpans);
}

export function createSeriesLines(
  spans: readonly Span[],
  series: SeriesName,
  rangeMs: Interval,
): Point[][] {
  const keys = SERIES_KEYS[series];
  const envelopes = spans.map((span) => ({
    startMs: span.startMs,
    // A span that holds a gap is drawn at its start, so that the line breaks after it.
    endMs: span.gapCount > 0 ? span.startMs : span.endMs,
    min: span[keys.min],
    max: span[keys.max],
  }));
  return decimate(envelopes, (rangeMs.max - rangeMs.min) / COLUMN_COUNT);
}

/**
 * Returns the row to show for a touch at `timeMs`. Where one point of the chart holds many rows,
 * that is the one farthest from `referenceUt`, so that a spike can be read without zooming.
 */
export function findRowNear(
  reader: SessionReader,
  spans: readonly Span[],
  timeMs: number,
  referenceUt: number,
): Span | null {
  const nearest = findMinimum(spans, (span) => Math.abs(getMiddleMs(span) - timeMs));
  if (nearest === undefined) return null;
  return reader.findRow(
    nearest,
    (span) => -Math.max(span.maxMagnitude - referenceUt, referenceUt - span.minMagnitude),
  );
}
