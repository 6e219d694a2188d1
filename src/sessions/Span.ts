import { GAP_THRESHOLD_MS } from '@/measurement/Reading';
import type { TextChunk } from '@/storage/textFiles';

import { parseSessionRow } from './sessionCsv';

/** The statistics of consecutive CSV rows. A single row is a span too. Field values are in µT. */
export interface Span {
  readonly startMs: number;
  readonly endMs: number;
  readonly startByte: number;
  readonly endByte: number;
  readonly rowCount: number;
  /** The gaps between this span's own rows. */
  readonly gapCount: number;
  readonly magnitudeSum: number;
  readonly minMagnitude: number;
  readonly maxMagnitude: number;
  readonly minBx: number;
  readonly maxBx: number;
  readonly minBy: number;
  readonly maxBy: number;
  readonly minBz: number;
  readonly maxBz: number;
}

export const SERIES_KEYS = {
  magnitude: { min: 'minMagnitude', max: 'maxMagnitude' },
  bx: { min: 'minBx', max: 'maxBx' },
  by: { min: 'minBy', max: 'maxBy' },
  bz: { min: 'minBz', max: 'maxBz' },
} as const;

export type SeriesName = keyof typeof SERIES_KEYS;

/** Returns one span for each valid row. The CSV is ASCII, so a character is a byte. */
export function parseRowSpans({ text, startByte }: Omit<TextChunk, 'endByte'>): Span[] {
  const spans: Span[] = [];
  let endByte = startByte;
  for (const line of text.split('\n')) {
    const row = parseSessionRow(line);
    endByte += line.length + 1;
    if (row === null) continue;
    spans.push({
      startMs: row.timestampMs,
      endMs: row.timestampMs,
      startByte: endByte - line.length - 1,
      endByte,
      rowCount: 1,
      gapCount: 0,
      magnitudeSum: row.magnitude,
      minMagnitude: row.magnitude,
      maxMagnitude: row.magnitude,
      minBx: row.bx,
      maxBx: row.bx,
      minBy: row.by,
      maxBy: row.by,
      minBz: row.bz,
      maxBz: row.bz,
    });
  }
  return spans;
}

/** `second` must directly follow `first`. */
export function mergeSpans(first: Span, second: Span): Span {
  const hasGapBetween = second.startMs - first.endMs > GAP_THRESHOLD_MS;
  return {
    startMs: first.startMs,
    endMs: second.endMs,
    startByte: first.startByte,
    endByte: second.endByte,
    rowCount: first.rowCount + second.rowCount,
    gapCount: first.gapCount + second.gapCount + Number(hasGapBetween),
    magnitudeSum: first.magnitudeSum + second.magnitudeSum,
    minMagnitude: Math.min(first.minMagnitude, second.minMagnitude),
    maxMagnitude: Math.max(first.maxMagnitude, second.maxMagnitude),
    minBx: Math.min(first.minBx, second.minBx),
    maxBx: Math.max(first.maxBx, second.maxBx),
    minBy: Math.min(first.minBy, second.minBy),
    maxBy: Math.max(first.maxBy, second.maxBy),
    minBz: Math.min(first.minBz, second.minBz),
    maxBz: Math.max(first.maxBz, second.maxBz),
  };
}

export function getMeanMagnitude(span: Span): number {
  return span.magnitudeSum / span.rowCount;
}

export function getMiddleMs(span: Span): number {
  return (span.startMs + span.endMs) / 2;
}
