import type { FileStorage } from '@/services/FileStorage';

import { readCsvExtent } from './csv';
import type { EndReason, Entry, EntryFormat } from './Entry';
import { appendJsonLine, readJsonLines } from './jsonLines';

const EXTENSIONS = { csv: '.csv', metadata: '.meta.jsonl', dirty: '.dirty' } as const;
type FileKind = keyof typeof EXTENSIONS;

/**
 * The files of one kind of entry. They are the source of truth, and the index only caches them.
 * An empty `.dirty` file marks an entry whose latest change the index may lack.
 */
export class EntryFiles<Item extends Entry> {
  constructor(
    private readonly files: FileStorage,
    private readonly format: EntryFormat<Item>,
  ) {}

  /** Returns the ids that have each kind of file. */
  listIds(): Record<FileKind, Set<string>> {
    const fileNames = this.files.listFileNames(this.format.directory);
    const selectIds = (extension: string) =>
      new Set(
        fileNames
          .filter((fileName) => fileName.endsWith(extension))
          .map((fileName) => fileName.slice(0, -extension.length)),
      );
    return {
      csv: selectIds(EXTENSIONS.csv),
      metadata: selectIds(EXTENSIONS.metadata),
      dirty: selectIds(EXTENSIONS.dirty),
    };
  }

  createEntry(id: string, name: string, startTimeMs: number): Item {
    return this.format.extendEntry({
      version: 1,
      id,
      name,
      startedAt: new Date(startTimeMs).toISOString(),
      endedAt: null,
      rowCount: null,
      baselineMagnitude: null,
      filePath: this.getPath(id, 'csv'),
      validByteLength: 0,
      state: 'recording',
      endReason: null,
    });
  }

  readMetadata(id: string): Item | undefined {
    return readJsonLines(this.files, this.getPath(id, 'metadata'), this.format.schema).at(-1);
  }

  writeMetadata(item: Item): void {
    appendJsonLine(this.files, this.getPath(item.id, 'metadata'), item);
  }

  /** Returns the entry as its CSV describes it, or `null` if that has no complete row. */
  measure(item: Item, endReason: EndReason): Item | null {
    const extent = readCsvExtent(this.files, item.filePath, this.format.csvHeader);
    if (extent === null) return null;
    const isInterrupted = endReason === 'write-error' || endReason === 'app-terminated';
    return this.format.summarize(this.files, {
      ...item,
      startedAt: extent.firstTimestamp ?? item.startedAt,
      endedAt: extent.lastTimestamp,
      validByteLength: extent.validByteLength,
      state: isInterrupted ? 'failed' : 'saved',
      endReason,
    });
  }

  /** Deletes the metadata last, so that a kill in between leaves a named entry to delete again. */
  delete(id: string): void {
    const paths = [this.getPath(id, 'csv'), this.getPath(id, 'metadata')];
    [...this.format.getCompanionPaths(id), ...paths].forEach((path) => this.files.deleteFile(path));
  }

  markDirty(id: string): void {
    this.files.appendBytes(this.getPath(id, 'dirty'), new Uint8Array());
  }

  markClean(id: string): void {
    this.files.deleteFile(this.getPath(id, 'dirty'));
  }

  private getPath(id: string, kind: FileKind): string {
    return `${this.format.directory}/${id}${EXTENSIONS[kind]}`;
  }
}
