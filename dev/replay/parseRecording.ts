import Papa from 'papaparse';

import type { Position } from '@/services/ArPose';

const FIELD_COLUMNS = ['time_s', 'bx_ut', 'by_ut', 'bz_ut'];
const POSITION_COLUMNS = ['x_m', 'y_m', 'z_m'];
const DECIMAL_NUMBER = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;
/** A sensor can report these. They are valid input, and the measurement rejects the sample. */
const NON_FINITE_NUMBER = /^[+-]?(nan|inf|infinity)$/i;

export interface RecordedSample {
  readonly timeSeconds: number;
  readonly field: Position;
  readonly position: Position | undefined;
}

function parseNumber(cell: string, column: string, lineNumber: number, delimiter: string): number {
  const text = cell.trim().replace('−', '-');
  const decimalText = delimiter === ',' ? text : text.replace(',', '.');
  const value = DECIMAL_NUMBER.test(decimalText) ? Number(decimalText) : NaN;
  if (Number.isFinite(value)) return value;
  if (NON_FINITE_NUMBER.test(text)) return NaN;
  throw new Error(`line ${lineNumber}: ${column} is "${cell}", expected a number.`);
}

/** Parses the replay format. Throws an error that names the line of the first problem. */
export function parseRecording(text: string, requiresPositions = false): RecordedSample[] {
  const lines = text.split(/\r\n|\r|\n/);
  const headerIndex = Math.max(
    0,
    lines.findIndex((line) => /\btime_s\b/i.test(line)),
  );
  const delimiter = /[,;\t|]/.exec(lines[headerIndex] ?? '')?.[0] ?? ',';
  const { data, errors } = Papa.parse<string[]>(lines.slice(headerIndex).join('\n'), { delimiter });
  // An unterminated quote would otherwise absorb all later rows into one cell.
  const [error] = errors;
  if (error) throw new Error(`line ${headerIndex + (error.row ?? 0) + 1}: ${error.message}.`);
  const [header = [], ...rows] = data;

  const names = header.map((name) => name.trim().toLowerCase());
  const hasValues = (column: string) => rows.some((cells) => cells[names.indexOf(column)]?.trim());
  const hasPositions = requiresPositions || POSITION_COLUMNS.every(hasValues);
  const columns = hasPositions ? [...FIELD_COLUMNS, ...POSITION_COLUMNS] : FIELD_COLUMNS;
  if (columns.some((column) => names.filter((name) => name === column).length !== 1)) {
    throw new Error(
      `line ${headerIndex + 1}: the header must name ${columns.join(', ')} once each.`,
    );
  }

  return rows.flatMap((cells, index) => {
    if (cells.every((cell) => cell.trim() === '')) return [];
    const lineNumber = headerIndex + index + 2;
    if (cells.slice(names.length).some((cell) => cell.trim() !== '')) {
      throw new Error(`line ${lineNumber}: ${cells.length} cells, expected ${names.length}.`);
    }
    const [timeSeconds = NaN, bx = NaN, by = NaN, bz = NaN, x = NaN, y = NaN, z = NaN] =
      columns.map((column) =>
        parseNumber(cells[names.indexOf(column)] ?? '', column, lineNumber, delimiter),
      );
    const position = hasPositions ? { x, y, z } : undefined;
    return { timeSeconds, field: { x: bx, y: by, z: bz }, position };
  });
}
