import { getFieldRgb, normalizeDelta } from '@/measurement/colorScale';
import type { TextExport } from '@/storage/FileExporter';
import { createShareFileName } from '@/storage/shareFileName';

import type { ScanPoint } from './scanCsv';

function formatVertex({ x, y, z, magnitude, delta }: ScanPoint, rangeUt: number): string {
  const { red, green, blue } = getFieldRgb(normalizeDelta(delta, rangeUt));
  const color = [red, green, blue].map((component) => Math.round(component * 255));
  return [x, y, z, ...color, magnitude, delta].join(' ');
}

/** Returns an ASCII PLY point cloud, coloured over `rangeUt`. */
export function createPlyExport(
  scanName: string,
  points: readonly ScanPoint[],
  rangeUt: number,
): TextExport {
  const lines = [
    'ply',
    'format ascii 1.0',
    `comment Lodelight scan: metres, y up, blue to red is delta_ut from 0 to ${rangeUt}`,
    `element vertex ${points.length}`,
    ...['x', 'y', 'z'].map((name) => `property float ${name}`),
    ...['red', 'green', 'blue'].map((name) => `property uchar ${name}`),
    ...['magnitude_ut', 'delta_ut'].map((name) => `property float ${name}`),
    'end_header',
    ...points.map((point) => formatVertex(point, rangeUt)),
  ];
  return {
    fileName: createShareFileName(scanName, '.ply'),
    mimeType: 'application/octet-stream',
    text: `${lines.join('\n')}\n`,
  };
}
