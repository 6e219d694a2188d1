import type { FileStorage } from '@/services/FileStorage';
import type { TextChunk } from '@/storage/textFiles';

import { mergeSpans, parseRowSpans, type Span } from './Span';
import { encodeRecords, getSummaryPath, LEVEL_ROW_COUNTS } from './summaryFile';

interface Level {
  readonly path: string;
  readonly rowsPerRecord: number;
  recordCount: number;
  partialSpan: Span | null;
}

/** Builds the summary from CSV text, so that recording and rebuilding write identical files. */
export class SummaryWriter {
  private readonly levels: Level[];

  constructor(
    private readonly files: FileStorage,
    sessionId: string,
  ) {
    this.levels = LEVEL_ROW_COUNTS.map((rowsPerRecord, level) => ({
      path: getSummaryPath(sessionId, level),
      rowsPerRecord,
      recordCount: 0,
      partialSpan: null,
    }));
  }

  /** Call with the CSV's chunks in order. Lower levels are written first, so none lags a higher. */
  addChunk(chunk: TextChunk): void {
    let spans = parseRowSpans(chunk);
    for (const level of this.levels) spans = this.addToLevel(level, spans);
  }

  /** Returns the records that `spans` completed. */
  private addToLevel(level: Level, spans: readonly Span[]): Span[] {
    const records: Span[] = [];
    for (const span of spans) {
      const merged = level.partialSpan === null ? span : mergeSpans(level.partialSpan, span);
      const isFull = merged.rowCount === level.rowsPerRecord;
      if (isFull) records.push(merged);
      level.partialSpan = isFull ? null : merged;
    }
    if (records.length > 0) {
      this.files.appendBytes(level.path, encodeRecords(records, level.recordCount));
      level.recordCount += records.length;
    }
    return records;
  }
}
