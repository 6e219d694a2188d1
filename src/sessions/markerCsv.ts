import { unparse } from 'papaparse';

import { DEFAULT_NAMES } from '@/constants/defaultNames';
import type { CsvFormat } from '@/settings/settingsSchema';
import { convertCsv, CSV_DELIMITERS, formatDecimalCell, formatTimeCells } from '@/storage/csv';
import { CSV_MIME_TYPE, type TextExport } from '@/storage/FileExporter';
import { createShareFileName } from '@/storage/shareFileName';

import type { Marker } from './markers';

const HEADER =
  'timestamp_iso,t_ms,label,bx_ut,by_ut,bz_ut,magnitude_ut,delta_ut,vector_change_ut,noise_ut\n';
/** Without it, Excel reads labels in a legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';
/** Papa Parse's default pattern misses a formula that contains a line break. */
const FORMULA_START = /^\s*[=+\-@]|^[\t\r]/;

function formatMarkerRow(marker: Marker, format: CsvFormat): string {
  const { timestampMs, label, bx, by, bz, magnitude, delta, vectorChange, noise } = marker;
  const values = [bx, by, bz, magnitude, delta, vectorChange, noise];
  const cells = [
    convertCsv(formatTimeCells(timestampMs), format),
    unparse([[label]], { quotes: true, escapeFormulae: FORMULA_START }),
    convertCsv(values.map(formatDecimalCell).join(','), format),
  ];
  return `${cells.join(CSV_DELIMITERS[format])}\n`;
}

export function createMarkerExport(
  sessionName: string,
  markers: readonly Marker[],
  format: CsvFormat,
): TextExport {
  const rows = markers.map((marker) => formatMarkerRow(marker, format));
  return {
    fileName: createShareFileName(sessionName, DEFAULT_NAMES.markersFileSuffix),
    mimeType: CSV_MIME_TYPE,
    text: BYTE_ORDER_MARK + convertCsv(HEADER, format) + rows.join(''),
  };
}
