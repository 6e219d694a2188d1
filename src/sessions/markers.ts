import { z } from 'zod/v3';

import {
  computeDelta,
  computeMeanField,
  computeVectorChange,
  type Reading,
} from '@/measurement/Reading';
import type { FileStorage } from '@/services/FileStorage';
import { appendJsonLine, readJsonLines } from '@/storage/jsonLines';

import { SESSION_DIRECTORY } from './sessionCsv';

export const MARKER_WINDOW_MS = 1000;

const markerSchema = z.object({
  version: z.literal(1),
  /** Counts from 1 within a recording. A later record with the same number replaces this one. */
  number: z.number().int().positive(),
  timestampMs: z.number(),
  label: z.string(),
  isDeleted: z.boolean(),
  bx: z.number(),
  by: z.number(),
  bz: z.number(),
  magnitude: z.number(),
  delta: z.number().nullable(),
  vectorChange: z.number().nullable(),
  noise: z.number(),
});

/** The means and the standard deviation of the second before `timestampMs`, in µT. */
export type Marker = Readonly<z.infer<typeof markerSchema>>;

export function getMarkerPath(sessionId: string): string {
  return `${SESSION_DIRECTORY}/${sessionId}.markers.jsonl`;
}

/** `readings` are those of the last second, and end with `latest`. */
export function createMarker(
  number: number,
  label: string,
  readings: readonly Reading[],
  latest: Reading,
): Marker {
  const mean = computeMeanField(readings);
  return {
    version: 1,
    number,
    timestampMs: latest.timestampMs,
    label,
    isDeleted: false,
    ...mean,
    delta: computeDelta(mean.magnitude, latest.baseline),
    vectorChange: computeVectorChange(mean, latest.baseline),
    noise: latest.noise,
  };
}

/** Adds a marker, or replaces the one with the same number. Throws on a write error. */
export function writeMarker(files: FileStorage, sessionId: string, marker: Marker): void {
  appendJsonLine(files, getMarkerPath(sessionId), marker);
}

export function readMarkers(files: FileStorage, sessionId: string): Marker[] {
  const records = readJsonLines(files, getMarkerPath(sessionId), markerSchema);
  const markersByNumber = new Map(records.map((marker) => [marker.number, marker]));
  return [...markersByNumber.values()].filter((marker) => !marker.isDeleted);
}
