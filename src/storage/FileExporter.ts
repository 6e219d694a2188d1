import type { Services } from '@/services/Services';
import type { CsvFormat } from '@/settings/settingsSchema';
import { tryRun } from '@/utils/tryRun';

import { convertCsv } from './csv';
import type { Entry } from './Entry';
import { createShareFileName } from './shareFileName';
import { appendText, readChunks } from './textFiles';

const EXPORT_DIRECTORY = 'exports';
export const CSV_MIME_TYPE = 'text/csv';

export type ExportResult = 'shared' | 'cancelled' | 'sharing-unavailable' | 'failed';

export interface ExportOptions {
  readonly signal?: AbortSignal;
  /** Called between chunks, with the completed fraction from 0 to 1. */
  readonly onProgress?: (fraction: number) => void;
}

export interface TextExport {
  readonly fileName: string;
  readonly mimeType: string;
  readonly text: string;
}

/** The receiver sees a file's name on disk, so each export is a named copy in the cache. */
export class FileExporter {
  constructor(
    private readonly services: Pick<
      Services,
      'documents' | 'cache' | 'sharing' | 'clock' | 'createId'
    >,
  ) {}

  shareCsv(entry: Entry, format: CsvFormat, options: ExportOptions = {}): Promise<ExportResult> {
    const { documents, cache } = this.services;
    const writeCopy = async (path: string) => {
      const isIntact = documents.getByteLength(entry.filePath) === entry.validByteLength;
      if (format === 'standard' && isIntact) {
        await cache.copyFile(documents.getUri(entry.filePath), path);
      } else {
        await this.convertInChunks(entry, format, path, options);
      }
    };
    const fileName = createShareFileName(entry.name, '.csv');
    return this.share(fileName, CSV_MIME_TYPE, writeCopy, options.signal);
  }

  shareText({ fileName, mimeType, text }: TextExport): Promise<ExportResult> {
    const { cache } = this.services;
    return this.share(fileName, mimeType, async (path) => appendText(cache, path, text));
  }

  deleteCopies(): void {
    // iOS purges the cache by itself if this fails.
    tryRun(() => this.services.cache.deleteDirectory(EXPORT_DIRECTORY));
  }

  private async share(
    fileName: string,
    mimeType: string,
    writeCopy: (path: string) => Promise<void>,
    signal?: AbortSignal,
  ): Promise<ExportResult> {
    const { cache, sharing, createId } = this.services;
    const directory = `${EXPORT_DIRECTORY}/${createId()}`;
    try {
      if (!(await sharing.isAvailable())) return 'sharing-unavailable';
      this.deleteCopies();
      await writeCopy(`${directory}/${fileName}`);
      if (!signal?.aborted) {
        await sharing.shareFile(cache.getUri(`${directory}/${fileName}`), mimeType);
        return 'shared';
      }
    } catch {
      // A partial copy is deleted below, as after a cancellation.
    }
    tryRun(() => cache.deleteDirectory(directory));
    return signal?.aborted ? 'cancelled' : 'failed';
  }

  private async convertInChunks(
    { filePath, validByteLength }: Entry,
    format: CsvFormat,
    path: string,
    { signal, onProgress }: ExportOptions,
  ): Promise<void> {
    const { documents, cache, clock } = this.services;
    for (const { text, endByte } of readChunks(documents, filePath, validByteLength)) {
      appendText(cache, path, convertCsv(text, format));
      onProgress?.(endByte / validByteLength);
      await clock.yieldToEventLoop();
      if (signal?.aborted) return;
    }
  }
}
