import type { FileStorage } from '@/services/FileStorage';
import type { CsvFormat } from '@/settings/settingsSchema';

import { findLineBoundary, readText } from './textFiles';

const TIMESTAMP_LENGTH = '2000-01-01T00:00:00.000Z'.length;

export const CSV_DELIMITERS: Record<CsvFormat, string> = { standard: ',', semicolon: ';' };

/** Returns the `timestamp_iso` and `t_ms` cells that begin each stored row. */
export function formatTimeCells(timestampMs: number): string {
  return `${new Date(timestampMs).toISOString()},${timestampMs}`;
}

/** Returns three decimals, or an empty cell for `null`. */
export function formatDecimalCell(value: number | null): string {
  return value === null ? '' : value.toFixed(3);
}

/** Converts standard CSV that holds only column names, timestamps and numbers. */
export function convertCsv(text: string, format: CsvFormat): string {
  if (format === 'standard') return text;
  return text.replaceAll(',', ';').replace(/\.(?!\d{3}Z)/g, ',');
}

export interface CsvExtent {
  /** The length of the complete lines. A kill or a full disk can leave a partial line after it. */
  readonly validByteLength: number;
  /** `null` if the row is unreadable. */
  readonly firstTimestamp: string | null;
  readonly lastTimestamp: string | null;
}

/** Reads only the two ends of the file. Returns `null` if it has no complete row. */
export function readCsvExtent(files: FileStorage, path: string, header: string): CsvExtent | null {
  const validByteLength = findLineBoundary(files, path, files.getByteLength(path));
  if (validByteLength <= header.length) return null;

  const readTimestamp = (startByte: number) =>
    new Date(readText(files, path, startByte, startByte + TIMESTAMP_LENGTH)).toJSON();
  return {
    validByteLength,
    firstTimestamp: readTimestamp(header.length),
    lastTimestamp: readTimestamp(findLineBoundary(files, path, validByteLength - 1)),
  };
}
