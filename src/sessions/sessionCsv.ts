import type { Reading, TimedField } from '@/measurement/Reading';
import { formatDecimalCell, formatTimeCells } from '@/storage/csv';

export const SESSION_DIRECTORY = 'sessions';
export const SESSION_CSV_HEADER =
  'timestamp_iso,t_ms,bx_ut,by_ut,bz_ut,magnitude_ut,delta_ut,noise_ut,ac_activity\n';

export interface SessionRow extends TimedField {
  readonly delta: number | null;
}

export function formatSessionRow(reading: Reading): string {
  const { timestampMs, bx, by, bz, magnitude, delta, noise, acActivity } = reading;
  // This runs for every sample, and a template is a quarter faster than `map` and `join`.
  const field = `${bx.toFixed(3)},${by.toFixed(3)},${bz.toFixed(3)},${magnitude.toFixed(3)}`;
  const statistics = `${formatDecimalCell(delta)},${noise.toFixed(3)},${acActivity.toFixed(3)}`;
  return `${formatTimeCells(timestampMs)},${field},${statistics}\n`;
}

/** Returns `null` for the header and for a damaged line. */
export function parseSessionRow(line: string): SessionRow | null {
  const cells = line.split(',', 7);
  const row = {
    timestampMs: Number(cells[1]),
    bx: Number(cells[2]),
    by: Number(cells[3]),
    bz: Number(cells[4]),
    magnitude: Number(cells[5]),
    delta: cells[6] === '' ? null : Number(cells[6]),
  };
  const sum = row.timestampMs + row.bx + row.by + row.bz + row.magnitude + (row.delta ?? 0);
  return Number.isFinite(sum) ? row : null;
}
