import type { FileStorage } from '@/services/FileStorage';

import { SESSION_DIRECTORY } from './sessionCsv';
import type { Span } from './Span';

/**
 * The rows per record of each summary level, one file a level. Only full records are written, so
 * the files only ever grow. The top level of a 24-hour, 100 Hz recording has 263 records.
 */
export const LEVEL_ROW_COUNTS = [8, 64, 512, 4096, 32_768] as const;

const FORMAT_VERSION = 1;
const FIELD_NAMES = [
  'startMs',
  'endMs',
  'startByte',
  'endByte',
  'rowCount',
  'gapCount',
  'magnitudeSum',
  'minMagnitude',
  'maxMagnitude',
  'minBx',
  'maxBx',
  'minBy',
  'maxBy',
  'minBz',
  'maxBz',
] as const satisfies readonly (keyof Span)[];
/** A record is the version, the fields and a checksum, each a little-endian 64-bit float. */
const VALUE_BYTE_LENGTH = 8;
const RECORD_BYTE_LENGTH = (FIELD_NAMES.length + 2) * VALUE_BYTE_LENGTH;

/** A span with its position in the summary. */
export interface SummaryRecord extends Span {
  readonly level: number;
  readonly index: number;
}

/** The summary is missing, incomplete or corrupt, and must be rebuilt from the CSV. */
export class SummaryError extends Error {
  constructor(
    readonly sessionId: string,
    problem: string,
  ) {
    super(`The summary of session ${sessionId} is damaged: ${problem}.`);
  }
}

export function getSummaryPath(sessionId: string, level: number): string {
  return `${SESSION_DIRECTORY}/${sessionId}.summary-${level}`;
}

export function getSummaryPaths(sessionId: string): string[] {
  return LEVEL_ROW_COUNTS.map((_, level) => getSummaryPath(sessionId, level));
}

export function countRecords(files: FileStorage, sessionId: string, level: number): number {
  return Math.floor(files.getByteLength(getSummaryPath(sessionId, level)) / RECORD_BYTE_LENGTH);
}

export function encodeRecords(spans: readonly Span[], firstIndex: number): Uint8Array {
  const values = spans.flatMap((span, offset) => {
    const fields = FIELD_NAMES.map((name) => span[name]);
    const checksum = fields.reduce((sum, field) => sum + field, firstIndex + offset);
    return [FORMAT_VERSION, ...fields, checksum];
  });
  return new Uint8Array(Float64Array.from(values).buffer);
}

/** Reads the records from `firstIndex` up to `endIndex`. Throws `SummaryError` on damage. */
export function readRecords(
  files: FileStorage,
  sessionId: string,
  level: number,
  firstIndex: number,
  endIndex: number,
): SummaryRecord[] {
  if (endIndex === firstIndex) return [];
  const path = getSummaryPath(sessionId, level);
  const byteLength = (endIndex - firstIndex) * RECORD_BYTE_LENGTH;
  const bytes = files.readBytes(path, firstIndex * RECORD_BYTE_LENGTH, byteLength);
  if (bytes.length < byteLength) {
    throw new SummaryError(sessionId, `level ${level} ends before record ${endIndex}`);
  }

  const values = new Float64Array(bytes.slice().buffer);
  const records: SummaryRecord[] = [];
  let position = 0;
  for (let index = firstIndex; index < endIndex; index += 1) {
    const version = values[position++];
    const record: Record<string, number> = { level, index };
    let checksum = index;
    for (const name of FIELD_NAMES) {
      const value = values[position++] ?? NaN;
      record[name] = value;
      checksum += value;
    }
    if (version !== FORMAT_VERSION || checksum !== values[position++]) {
      throw new SummaryError(sessionId, `record ${index} of level ${level} is invalid`);
    }
    records.push(record as Record<keyof SummaryRecord, number>);
  }
  return records;
}
