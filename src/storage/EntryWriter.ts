import type { Services } from '@/services/Services';
import type { Subscription } from '@/services/Subscription';
import { combineSubscriptions } from '@/utils/combineSubscriptions';
import { tryRun } from '@/utils/tryRun';

import type { Catalog } from './Catalog';
import type { EndReason, Entry } from './Entry';
import { appendText, type TextChunk } from './textFiles';

const FLUSH_INTERVAL_MS = 1000;

interface EntryWriterCallbacks {
  /** Called with the lines of each append. A throw counts as a write error. */
  readonly onChunkWritten?: (chunk: TextChunk) => void;
  /** Called when a periodic or background flush fails. */
  readonly onWriteError: () => void;
}

/** Appends ASCII rows to an entry's CSV once a second, and when the app leaves the foreground. */
export class EntryWriter<Item extends Entry> {
  rowCount = 0;
  private pendingText: string;
  private pendingBaselineMagnitude: number | null = null;
  private hasBaseline = false;
  private writtenByteLength = 0;
  private readonly subscription: Subscription;

  constructor(
    private readonly services: Pick<Services, 'documents' | 'clock' | 'lifecycle'>,
    private readonly catalog: Catalog<Item>,
    readonly entry: Item,
    private readonly callbacks: EntryWriterCallbacks,
  ) {
    this.pendingText = catalog.format.csvHeader;
    const flushOrReport = () => {
      if (!this.flush()) callbacks.onWriteError();
    };
    this.subscription = combineSubscriptions(
      services.clock.startInterval(FLUSH_INTERVAL_MS, flushOrReport),
      services.lifecycle.subscribe((state) => state !== 'active' && flushOrReport()),
    );
  }

  /** `line` includes its line feed. The entry keeps the first `baselineMagnitude` that exists. */
  addRow(line: string, baselineMagnitude: number | undefined): void {
    this.pendingText += line;
    this.rowCount += 1;
    if (this.hasBaseline || baselineMagnitude === undefined) return;
    this.hasBaseline = true;
    this.pendingBaselineMagnitude = baselineMagnitude;
  }

  /** Returns false on a write error. The unwritten rows stay buffered for the next call. */
  flush(): boolean {
    return tryRun(() => {
      this.appendPendingText();
      if (this.pendingBaselineMagnitude === null) return;
      this.catalog.update(this.entry.id, { baselineMagnitude: this.pendingBaselineMagnitude });
      this.pendingBaselineMagnitude = null;
    });
  }

  /** Returns the final entry, or `null` if no row reached the disk. */
  close(endReason: EndReason): Item | null {
    this.subscription.remove();
    return this.catalog.finalize(this.entry.id, this.flush() ? endReason : 'write-error');
  }

  discard(): void {
    this.subscription.remove();
    this.catalog.discard(this.entry.id);
  }

  private appendPendingText(): void {
    const { pendingText: text, writtenByteLength: startByte } = this;
    if (text === '') return;
    const { documents } = this.services;
    // A failed append leaves a prefix that cannot be truncated, so the next one completes it.
    const prefixLength = documents.getByteLength(this.entry.filePath) - startByte;
    appendText(documents, this.entry.filePath, text.slice(prefixLength));
    this.pendingText = '';
    this.writtenByteLength += text.length;
    this.callbacks.onChunkWritten?.({ text, startByte, endByte: this.writtenByteLength });
  }
}
