import { z } from 'zod/v3';

import { DEFAULT_NAMES } from '@/constants/defaultNames';
import { DEFAULT_SETTINGS } from '@/settings/settingsSchema';
import { entrySchema, type EntryFormat } from '@/storage/Entry';

import { readScanPoints, SCAN_CSV_HEADER } from './scanCsv';

const scanSchema = entrySchema.extend({
  /** The colour range during the scan. */
  rangeUt: z.number().positive(),
  strongestDeltaUt: z.number(),
});

export type Scan = Readonly<z.infer<typeof scanSchema>>;

export const SCAN_FORMAT: EntryFormat<Scan> = {
  directory: 'scans',
  schema: scanSchema,
  csvHeader: SCAN_CSV_HEADER,
  recoveredName: DEFAULT_NAMES.recoveredScan,
  extendEntry: (entry) => ({ ...entry, rangeUt: DEFAULT_SETTINGS.rangeUt, strongestDeltaUt: 0 }),
  summarize(files, scan) {
    const points = readScanPoints(files, scan);
    const strongestDeltaUt = points.reduce((max, point) => Math.max(max, point.delta), 0);
    return { ...scan, rowCount: points.length, strongestDeltaUt };
  },
  getCompanionPaths: () => [],
};
