import type { Subscription } from '@/services/Subscription';
import type { Entry } from '@/storage/Entry';

import {
  getEntries,
  type HeadlessApp,
  listDocuments,
  readDocument,
  removePartialLine,
} from './headlessApp';

export const CATALOG_NAMES = ['sessions', 'scans'] as const;
export type CatalogName = (typeof CATALOG_NAMES)[number];

interface ExpectedEntry {
  readonly catalogName: CatalogName;
  readonly filePath: string;
  name: string;
  /** The complete lines that the CSV has ever had. */
  writtenText: string;
}

export function countRows(csvText: string): number {
  return Math.max(0, csvText.split('\n').length - 2);
}

/** What the user expects to find after a sequence of commands, and the invariants that check it. */
export class StorageModel {
  /** The entries that were created and not deleted, by id. */
  readonly entries = new Map<string, ExpectedEntry>();
  /** An index that a command corrupted, until the app replaces it. */
  readonly corruptIndexes = new Set<string | undefined>();
  /** The sensor and the tone of the Vision screen, while it is open. */
  visionSubscription: Subscription | null = null;

  /** Call before `checkInvariants`, with the app that ran the command. */
  recordWrites(app: HeadlessApp): void {
    for (const catalogName of CATALOG_NAMES) {
      for (const { id, name, filePath, state } of getEntries<Entry>(app[catalogName])) {
        if (state !== 'recording' || this.entries.has(id)) continue;
        this.entries.set(id, { catalogName, filePath, name, writtenText: '' });
      }
    }
    for (const entry of this.entries.values()) {
      const text = removePartialLine(readDocument(app, entry.filePath));
      if (text.startsWith(entry.writtenText)) entry.writtenText = text;
    }
  }

  checkInvariants(app: HeadlessApp): void {
    this.checkNoRowIsLost(app);
    CATALOG_NAMES.forEach((catalogName) => this.checkIndexMatchesFiles(app, catalogName));
    this.checkSensorSubscription(app);
    this.checkToneAndKeepAwake(app);
  }

  private checkNoRowIsLost(app: HeadlessApp): void {
    for (const [id, { catalogName, filePath, name, writtenText }] of this.entries) {
      const rowCount = countRows(writtenText);
      if (rowCount === 0) continue;
      expect(removePartialLine(readDocument(app, filePath))).toBe(writtenText);
      const entry = app[catalogName].getEntry(id);
      expect(entry?.name).toBe(name);
      if (entry?.state === 'recording') continue;
      expect(entry).toMatchObject({ rowCount, validByteLength: writtenText.length });
    }
  }

  private checkIndexMatchesFiles(app: HeadlessApp, catalogName: CatalogName): void {
    const entries = getEntries<Entry>(app[catalogName]);
    const paths = listDocuments(app).filter((path) => path.startsWith(`${catalogName}/`));
    const getId = (path: string) => path.slice(catalogName.length + 1, path.indexOf('.'));
    const fileIds = paths.filter((path) => !path.endsWith('.dirty')).map(getId);
    expect(new Set(entries.map(({ id }) => id))).toEqual(new Set(fileIds));
    expect(entries.filter(({ id }) => !this.entries.has(id))).toEqual([]);

    const indexText = app.device.keyValueStorage.values.get(catalogName);
    const isIndexCurrent =
      !this.corruptIndexes.has(indexText) && !paths.some((path) => path.endsWith('.dirty'));
    if (!isIndexCurrent || indexText === undefined) return;
    // An index write can fail, so the index may lack entries or have them as still recording.
    const indexedEntries: Entry[] = JSON.parse(indexText).entries;
    const endedEntries = indexedEntries.filter(({ state }) => state !== 'recording');
    expect(entries).toEqual(expect.arrayContaining(endedEntries));
  }

  private checkSensorSubscription({ device, recorder, scanner }: HeadlessApp): void {
    const hasOwner =
      this.visionSubscription !== null ||
      recorder.store.getState().progress !== null ||
      scanner.store.getState().status !== 'idle';
    expect(device.magnetSource.subscriptionCount).toBe(hasOwner ? 1 : 0);
  }

  private checkToneAndKeepAwake({ device, recorder }: HeadlessApp): void {
    const isRecording = recorder.store.getState().progress !== null;
    expect([...device.keepAwakeTags]).toEqual(isRecording ? ['recording'] : []);
    expect(device.tonePlayer.isPlaying).toBe(this.visionSubscription !== null);
  }
}
