import { createStore } from 'zustand/vanilla';

import type { Services } from '@/services/Services';
import { type Catalog, getReadableEntries } from '@/storage/Catalog';
import { findLineBoundary, readChunks } from '@/storage/textFiles';

import type { Session } from './Session';
import { SESSION_CSV_HEADER } from './sessionCsv';
import { getSummaryPaths } from './summaryFile';
import { SummaryWriter } from './SummaryWriter';

/** Rebuilds missing or damaged summaries from their CSV, one chunk at a time. */
export class SummaryRebuilder {
  /** The completed fraction of each running rebuild, by session id. */
  readonly store = createStore<Readonly<Record<string, number | undefined>>>(() => ({}));
  private readonly runningRebuilds = new Map<string, Promise<boolean>>();

  constructor(
    private readonly services: Pick<Services, 'documents' | 'clock'>,
    private readonly catalog: Catalog<Session>,
  ) {}

  /** Rebuilds the sessions whose rows the launch could not count. */
  async rebuildUncounted(): Promise<void> {
    for (const { id, rowCount } of getReadableEntries(this.catalog.store.getState())) {
      if (rowCount === null) await this.rebuild(id);
    }
  }

  /** Resolves to false if the CSV cannot be read or the summary cannot be written. */
  rebuild(id: string): Promise<boolean> {
    const rebuild =
      this.runningRebuilds.get(id) ??
      this.writeSummary(id)
        .catch(() => false)
        .finally(() => {
          this.runningRebuilds.delete(id);
          this.store.setState({ [id]: undefined });
        });
    this.runningRebuilds.set(id, rebuild);
    return rebuild;
  }

  private async writeSummary(id: string): Promise<boolean> {
    const session = this.catalog.getEntry(id);
    if (session === undefined || session.endReason === null) return false;
    const { documents, clock } = this.services;
    const { filePath } = session;
    const byteLength = findLineBoundary(documents, filePath, documents.getByteLength(filePath));
    // Without a row, `finalize` would delete the session.
    if (byteLength <= SESSION_CSV_HEADER.length) return false;

    getSummaryPaths(id).forEach((path) => documents.deleteFile(path));
    const writer = new SummaryWriter(documents, id);
    // If the user deletes the session meanwhile, the next read throws and ends the loop.
    for (const chunk of readChunks(documents, filePath, byteLength)) {
      writer.addChunk(chunk);
      this.store.setState({ [id]: chunk.endByte / byteLength });
      await clock.yieldToEventLoop();
    }
    const rebuiltSession = this.catalog.finalize(id, session.endReason);
    return rebuiltSession !== null && rebuiltSession.rowCount !== null;
  }
}
