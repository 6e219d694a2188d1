import { z } from 'zod/v3';

import { DEFAULT_NAMES } from '@/constants/defaultNames';
import type { FileStorage } from '@/services/FileStorage';
import { entrySchema, type EntryFormat } from '@/storage/Entry';

import { getMarkerPath } from './markers';
import { SESSION_CSV_HEADER, SESSION_DIRECTORY } from './sessionCsv';
import { SessionReader } from './SessionReader';
import { getSummaryPaths, SummaryError } from './summaryFile';
import { createTrace, type Trace } from './trace';

function isTrace(value: unknown): value is Trace {
  return Array.isArray(value) && value.every((item) => item === null || typeof item === 'number');
}

const sessionSchema = entrySchema.extend({
  /** The requested rate. It is `null` for a recording whose metadata was lost. */
  rateHz: z.number().int().positive().nullable(),
  // One check for the whole array: a schema for each number would dominate the launch time.
  trace: z.custom<Trace>(isTrace),
});

export type Session = Readonly<z.infer<typeof sessionSchema>>;

/** Leaves `rowCount` as `null` if the summary must be rebuilt first. */
function summarizeSession(files: FileStorage, session: Session): Session {
  try {
    const reader = new SessionReader(files, session);
    const { total } = reader;
    if (total === null) return { ...session, rowCount: 0, trace: [] };
    return { ...session, rowCount: total.rowCount, trace: createTrace(reader, total) };
  } catch (error) {
    if (error instanceof SummaryError) return { ...session, rowCount: null };
    throw error;
  }
}

export const SESSION_FORMAT: EntryFormat<Session> = {
  directory: SESSION_DIRECTORY,
  schema: sessionSchema,
  csvHeader: SESSION_CSV_HEADER,
  recoveredName: DEFAULT_NAMES.recoveredRecording,
  extendEntry: (entry) => ({ ...entry, rateHz: null, trace: [] }),
  summarize: summarizeSession,
  getCompanionPaths: (id) => [...getSummaryPaths(id), getMarkerPath(id)],
};
