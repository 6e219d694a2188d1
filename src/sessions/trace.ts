import { clamp } from '@/utils/math';

import type { SessionReader } from './SessionReader';
import { getMeanMagnitude, getMiddleMs, type Span } from './Span';

const COLUMN_COUNT = 48;

/** Evenly timed magnitudes in µT for a small preview. `null` marks a column without rows. */
export type Trace = readonly (number | null)[];

/** Each column keeps its value farthest from the mean, so that a spike stays visible. */
export function createTrace(reader: SessionReader, total: Span): Trace {
  const columnCount = Math.min(COLUMN_COUNT, Math.ceil(total.rowCount / 2));
  const columnMs = (total.endMs - total.startMs) / columnCount || 1;
  const mean = getMeanMagnitude(total);
  const trace = new Array<number | null>(columnCount).fill(null);

  // The middles of longer spans could skip a column, which would look like a gap.
  for (const span of reader.readSpans({ min: total.startMs, max: total.endMs }, columnMs / 2)) {
    const position = Math.floor((getMiddleMs(span) - total.startMs) / columnMs);
    const column = clamp(position, 0, columnCount - 1);
    for (const value of [span.minMagnitude, span.maxMagnitude]) {
      const current = trace[column] ?? mean;
      if (Math.abs(value - mean) >= Math.abs(current - mean)) trace[column] = value;
    }
  }
  return trace.map((value) => (value === null ? null : Number(value.toFixed(1))));
}
