import { z } from 'zod/v3';

import type { FileStorage } from '@/services/FileStorage';
import type { Schema } from '@/utils/json';

const timestampSchema = z.string().refine((text) => !Number.isNaN(Date.parse(text)));

/** The metadata that recordings and AR scans share. */
export const entrySchema = z.object({
  version: z.literal(1),
  id: z.string(),
  name: z.string().min(1),
  startedAt: timestampSchema,
  endedAt: timestampSchema.nullable(),
  /** `null` until the rows have been counted. */
  rowCount: z.number().int().nonnegative().nullable(),
  baselineMagnitude: z.number().nullable(),
  /** Relative to the documents directory, whose absolute path changes with app updates. */
  filePath: z.string(),
  validByteLength: z.number().int().nonnegative(),
  state: z.enum(['recording', 'saved', 'failed']),
  endReason: z
    .enum(['user', 'duration-limit', 'write-error', 'app-terminated', 'metadata-lost'])
    .nullable(),
});

export type Entry = Readonly<z.infer<typeof entrySchema>>;
export type EndReason = NonNullable<Entry['endReason']>;

/** What distinguishes one kind of entry from another. */
export interface EntryFormat<Item extends Entry> {
  /** The directory of the files, and the key of the index. */
  readonly directory: string;
  readonly schema: Schema<Item>;
  /** With its line feed. */
  readonly csvHeader: string;
  readonly recoveredName: string;
  /** Adds this kind's fields, with their initial values. */
  extendEntry(entry: Entry): Item;
  /** Fills in the fields that derive from the rows, with a bounded amount of reading. */
  summarize(files: FileStorage, item: Item): Item;
  /** The files of an entry other than its CSV and its metadata. */
  getCompanionPaths(id: string): string[];
}

export function getDurationMs({ startedAt, endedAt }: Entry): number {
  return Date.parse(endedAt ?? startedAt) - Date.parse(startedAt);
}
