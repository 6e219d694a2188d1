import { z } from 'zod/v3';

import { DEFAULT_NAMES } from '@/constants/defaultNames';
import { RANGE_STEPS_UT } from '@/settings/settingsSchema';
import { entrySchema, type EntryFormat } from '@/storage/Entry';
import { findMinimum } from '@/utils/math';

import { readScanPoints, SCAN_CSV_HEADER } from './scanCsv';

const scanSchema = entrySchema.extend({
  strongestDeltaUt: z.number(),
});

export type Scan = Readonly<z.infer<typeof scanSchema>>;

export const SCAN_FORMAT: EntryFormat<Scan> = {
  directory: 'scans',
  schema: scanSchema,
  csvHeader: SCAN_CSV_HEADER,
  recoveredName: DEFAULT_NAMES.recoveredScan,
  extendEntry: (entry) => ({ ...entry, strongestDeltaUt: 0 }),
  summarize(files, scan) {
    const points = readScanPoints(files, scan);
    const strongestDeltaUt = points.reduce((max, point) => Math.max(max, point.delta), 0);
    return { ...scan, rowCount: points.length, strongestDeltaUt };
  },
  getCompanionPaths: () => [],
};

/** Returns the range step nearest in ratio to the strongest point, so that all colours are used. */
export function getFittingRangeUt({ strongestDeltaUt }: Scan): number {
  const getDistance = (rangeUt: number) => Math.abs(Math.log(strongestDeltaUt / rangeUt));
  return findMinimum(RANGE_STEPS_UT, getDistance) ?? RANGE_STEPS_UT[0];
}
