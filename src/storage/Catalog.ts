import { z } from 'zod/v3';
import { createStore } from 'zustand/vanilla';

import type { Services } from '@/services/Services';
import { tryRun } from '@/utils/tryRun';

import type { EndReason, Entry, EntryFormat } from './Entry';
import { EntryFiles } from './EntryFiles';
import { readStoredValue } from './readStoredValue';

const indexSchema = z.object({ version: z.literal(1), entries: z.array(z.unknown()) });

export type CatalogServices = Pick<
  Services,
  'documents' | 'keyValueStorage' | 'clock' | 'createId'
>;

export interface CatalogState<Item> {
  /** Newest first. */
  readonly entries: readonly Item[];
  readonly missingFileIds: ReadonlySet<string>;
}

/** Returns the finished entries whose file exists. */
export function getReadableEntries<Item extends Entry>({
  entries,
  missingFileIds,
}: CatalogState<Item>): Item[] {
  return entries.filter(({ id, state }) => state !== 'recording' && !missingFileIds.has(id));
}

function sortNewestFirst<Item extends Entry>(entries: readonly Item[]): Item[] {
  // ISO timestamps in UTC sort as plain strings.
  return [...entries].sort((first, second) => (first.startedAt < second.startedAt ? 1 : -1));
}

/** False for an entry that is being recorded, or whose CSV could not be read when it ended. */
function isMeasured(entry: Entry): boolean {
  return entry.validByteLength > 0;
}

/** The list of one kind of entry. It keeps the files, the index and the store in agreement. */
export class Catalog<Item extends Entry> {
  readonly store = createStore<CatalogState<Item>>(() => ({
    entries: [],
    missingFileIds: new Set(),
  }));
  private readonly entryFiles: EntryFiles<Item>;
  private dirtyIds = new Set<string>();
  private indexWriteCount = 0;

  constructor(
    private readonly services: CatalogServices,
    readonly format: EntryFormat<Item>,
  ) {
    this.entryFiles = new EntryFiles(services.documents, format);
  }

  /** Reconciles the index with the directory. Returns the entries that a kill interrupted. */
  async load(): Promise<Item[]> {
    const indexedEntries = await this.readIndex();
    const ids = this.entryFiles.listIds();
    this.dirtyIds = ids.dirty;
    ids.dirty.forEach((id) => indexedEntries.delete(id));

    const entries: Item[] = [];
    const interruptedEntries: Item[] = [];
    const knownIds = new Set([...indexedEntries.keys(), ...ids.metadata, ...ids.csv]);
    for (const id of knownIds) {
      // One unreadable file must not hide the other entries.
      tryRun(() => {
        const stored = indexedEntries.get(id) ?? this.entryFiles.readMetadata(id);
        const entry = stored && isMeasured(stored) ? stored : this.recover(id, stored);
        if (entry === null) return;
        entries.push(entry);
        if (stored?.state === 'recording') interruptedEntries.push(entry);
      });
    }

    this.store.setState({
      entries: sortNewestFirst(entries),
      missingFileIds: new Set(entries.map(({ id }) => id).filter((id) => !ids.csv.has(id))),
    });
    if (this.dirtyIds.size > 0 || knownIds.size !== indexedEntries.size) this.writeIndex();
    return interruptedEntries;
  }

  getEntry(id: string): Item | undefined {
    return this.store.getState().entries.find((entry) => entry.id === id);
  }

  getNames(): string[] {
    return this.store.getState().entries.map(({ name }) => name);
  }

  /** Adds an entry in the `recording` state. Throws if its metadata cannot be written. */
  create(name: string, fields?: Partial<Item>): Item {
    const { createId, clock } = this.services;
    const entry = {
      ...this.entryFiles.createEntry(createId(), name, clock.getTimeMs()),
      ...fields,
    };
    try {
      this.writeMetadata(entry);
    } catch (error) {
      this.discard(entry.id);
      throw error;
    }
    this.replaceEntry(entry.id, entry);
    return entry;
  }

  /** Throws, and changes nothing, if the metadata cannot be written. */
  update(id: string, changes: Partial<Pick<Entry, 'name' | 'baselineMagnitude'>>): void {
    const entry = this.getEntry(id);
    if (entry === undefined) return;
    const updatedEntry = { ...entry, ...changes };
    this.writeMetadata(updatedEntry);
    this.replaceEntry(id, updatedEntry);
  }

  /** Ends an entry with the rows that reached its CSV. Without any, deletes it and returns `null`. */
  finalize(id: string, endReason: EndReason): Item | null {
    const entry = this.getEntry(id);
    if (entry === undefined) return null;
    // If the CSV cannot be read now, the next launch measures it.
    let finalEntry: Item | null = { ...entry, state: 'failed', endReason: 'write-error' };
    tryRun(() => (finalEntry = this.finalizeFiles(entry, endReason)));
    this.replaceEntry(id, finalEntry);
    return finalEntry;
  }

  /** Throws if the entry is being recorded or a file cannot be deleted. */
  delete(id: string): void {
    if (this.getEntry(id)?.state === 'recording') {
      throw new Error(`Entry ${id} cannot be deleted while its state is "recording".`);
    }
    this.deleteFiles(id);
    this.replaceEntry(id, null);
  }

  /** Removes an entry that is being recorded. The next launch finds any files that remain. */
  discard(id: string): void {
    tryRun(() => this.deleteFiles(id));
    this.replaceEntry(id, null);
  }

  private recover(id: string, stored: Item | undefined): Item | null {
    if (stored !== undefined) return this.finalizeFiles(stored, 'app-terminated');
    const timeMs = this.services.clock.getTimeMs();
    const entry = this.entryFiles.createEntry(id, this.format.recoveredName, timeMs);
    return this.finalizeFiles(entry, 'metadata-lost');
  }

  private finalizeFiles(entry: Item, endReason: EndReason): Item | null {
    const finalEntry = this.entryFiles.measure(entry, endReason);
    // If this fails, as on a full disk, the next launch measures the CSV again.
    tryRun(() => {
      if (finalEntry === null) this.deleteFiles(entry.id);
      else this.writeMetadata(finalEntry);
    });
    return finalEntry;
  }

  private writeMetadata(entry: Item): void {
    this.markDirty(entry.id);
    this.entryFiles.writeMetadata(entry);
  }

  private deleteFiles(id: string): void {
    const isMarked = tryRun(() => this.markDirty(id));
    this.entryFiles.delete(id);
    // A full disk has space for the marker only after the deletion.
    if (!isMarked) tryRun(() => this.markDirty(id));
  }

  private markDirty(id: string): void {
    this.dirtyIds.add(id);
    this.entryFiles.markDirty(id);
  }

  private replaceEntry(id: string, entry: Item | null): void {
    const otherEntries = this.store.getState().entries.filter((other) => other.id !== id);
    this.store.setState({
      entries: entry === null ? otherEntries : sortNewestFirst([entry, ...otherEntries]),
    });
    // A launch reads an unmeasured entry from its metadata, so the index does not need it.
    if (entry === null || isMeasured(entry)) this.writeIndex();
  }

  private async readIndex(): Promise<Map<string, Item>> {
    const index = await readStoredValue(this.services, this.format.directory, indexSchema);
    const entries = (index?.entries ?? [])
      .flatMap((value) => this.format.schema.safeParse(value).data ?? [])
      // Recovery overwrites the metadata, so it must never start from a stale copy.
      .filter(isMeasured);
    return new Map(entries.map((entry) => [entry.id, entry]));
  }

  private writeIndex(): void {
    this.indexWriteCount += 1;
    const writeNumber = this.indexWriteCount;
    const index = { version: 1, entries: this.store.getState().entries };
    this.services.keyValueStorage
      .setItem(this.format.directory, JSON.stringify(index))
      .then(() => {
        if (writeNumber !== this.indexWriteCount) return;
        this.dirtyIds.forEach((id) => this.entryFiles.markClean(id));
        this.dirtyIds.clear();
      })
      // The `.dirty` files remain, so the next launch reads those entries from their metadata.
      .catch(() => {});
  }
}
