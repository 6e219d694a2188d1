import type { Position } from '@/services/ArPose';
import type { FileStorage } from '@/services/FileStorage';
import { formatDecimalCell, formatTimeCells } from '@/storage/csv';
import type { Entry } from '@/storage/Entry';
import { readText } from '@/storage/textFiles';

export const SCAN_CSV_HEADER = 'timestamp_iso,t_ms,x_m,y_m,z_m,magnitude_ut,delta_ut\n';

/** The field, in µT, at the camera's position. */
export interface ScanPoint extends Position {
  readonly timestampMs: number;
  readonly magnitude: number;
  readonly delta: number;
}

export function formatScanRow({ timestampMs, x, y, z, magnitude, delta }: ScanPoint): string {
  const cells = [
    formatTimeCells(timestampMs),
    ...[x, y, z].map((metres) => metres.toFixed(4)),
    ...[magnitude, delta].map(formatDecimalCell),
  ];
  return `${cells.join(',')}\n`;
}

/** Returns `null` for the header and for a damaged line. */
function parseScanRow(line: string): ScanPoint | null {
  const [, timestampMs = NaN, x = NaN, y = NaN, z = NaN, magnitude = NaN, delta = NaN] = line
    .split(',')
    .map(Number);
  const isValid = Number.isFinite(timestampMs + x + y + z + magnitude + delta);
  return isValid ? { timestampMs, x, y, z, magnitude, delta } : null;
}

/** Reads the whole file, which the point limit keeps below 0.5 MB. */
export function readScanPoints(files: FileStorage, scan: Entry): ScanPoint[] {
  return readText(files, scan.filePath, 0, scan.validByteLength)
    .split('\n')
    .flatMap((line) => parseScanRow(line) ?? []);
}
