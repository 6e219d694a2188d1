import type { FileStorage } from '@/services/FileStorage';
import type { Entry } from '@/storage/Entry';
import { readText } from '@/storage/textFiles';
import { findMinimum, type Interval } from '@/utils/math';

import { parseSessionRow, type SessionRow } from './sessionCsv';
import { mergeSpans, parseRowSpans, type Span } from './Span';
import {
  countRecords,
  LEVEL_ROW_COUNTS,
  readRecords,
  SummaryError,
  type SummaryRecord,
} from './summaryFile';

const TOP_LEVEL = LEVEL_ROW_COUNTS.length - 1;
const RECORDS_PER_PARENT = 8;
/** A kill leaves each level at most one append behind. Beyond these limits it counts as damaged. */
const MAXIMUM_UNSUMMARIZED_BYTES = 64 * 1024;
const MAXIMUM_RECORDS_WITHOUT_PARENT = 64;
const MAXIMUM_ROW_BYTE_LENGTH = 200;

function isRecord(span: Span): span is SummaryRecord {
  return 'level' in span;
}

/**
 * Reads any part of a recording at any resolution. The work depends on the number of spans
 * returned, never on the recording's length. Every method can throw `SummaryError`.
 */
export class SessionReader {
  /** All rows as one span, or `null` if none is readable. */
  readonly total: Span | null;
  /** The fewest spans that cover all rows, in order. */
  private readonly roots: Span[] = [];

  constructor(
    private readonly files: FileStorage,
    private readonly entry: Pick<Entry, 'id' | 'filePath' | 'validByteLength'>,
  ) {
    let firstIndex = 0;
    for (let level = TOP_LEVEL; level >= 0; level -= 1) {
      const endIndex = countRecords(files, entry.id, level);
      const limit = level === TOP_LEVEL ? Infinity : MAXIMUM_RECORDS_WITHOUT_PARENT;
      if (endIndex < firstIndex || endIndex - firstIndex > limit) {
        throw new SummaryError(
          entry.id,
          `level ${level} has ${endIndex} records, not ${firstIndex}`,
        );
      }
      this.roots.push(...readRecords(files, entry.id, level, firstIndex, endIndex));
      firstIndex = endIndex * RECORDS_PER_PARENT;
    }

    const summarizedByteLength = this.roots.at(-1)?.endByte ?? 0;
    const remainder = entry.validByteLength - summarizedByteLength;
    if (remainder < 0 || remainder > MAXIMUM_UNSUMMARIZED_BYTES) {
      throw new SummaryError(entry.id, `it covers ${summarizedByteLength} bytes of the CSV`);
    }
    this.roots.push(...this.readRowSpans(summarizedByteLength, entry.validByteLength));
    this.total = this.roots.length === 0 ? null : this.roots.reduce(mergeSpans);
  }

  /** Returns the spans that overlap `rangeMs`, each a single row or at most `resolutionMs` long. */
  readSpans(rangeMs: Interval, resolutionMs: number): Span[] {
    const overlapsRange = (span: Span) => span.endMs >= rangeMs.min && span.startMs <= rangeMs.max;
    let spans = this.roots.filter(overlapsRange);
    for (let level = TOP_LEVEL; level >= 0; level -= 1) {
      spans = this.expandLevel(spans, level, resolutionMs).filter(overlapsRange);
    }
    return spans;
  }

  /** Returns the single rows in `rangeMs`. */
  readRows(rangeMs: Interval): Span[] {
    return this.readSpans(rangeMs, -1);
  }

  /** Returns the row of `span` whose child scores lowest at each level, such as its maximum. */
  findRow(span: Span, getScore: (span: Span) => number): Span {
    if (span.rowCount === 1) return span;
    // Only `total` has several rows without being a record.
    const children = isRecord(span) ? this.readChildren(span, span) : this.roots;
    const child = findMinimum(children, getScore);
    return child === undefined ? span : this.findRow(child, getScore);
  }

  readFirstRows(rowCount: number): SessionRow[] {
    const { filePath, validByteLength } = this.entry;
    const endByte = Math.min(validByteLength, (rowCount + 1) * MAXIMUM_ROW_BYTE_LENGTH);
    return readText(this.files, filePath, 0, endByte)
      .split('\n', rowCount + 1)
      .flatMap((line) => parseSessionRow(line) ?? []);
  }

  /** Replaces the too-long records of `level` by their children, with one read for each run. */
  private expandLevel(spans: readonly Span[], level: number, resolutionMs: number): Span[] {
    const shouldExpand = (span: Span | undefined): span is SummaryRecord =>
      span !== undefined &&
      isRecord(span) &&
      span.level === level &&
      span.endMs - span.startMs > resolutionMs;

    let runStart: SummaryRecord | null = null;
    return spans.flatMap((span, index) => {
      if (!shouldExpand(span)) return span;
      runStart ??= span;
      if (shouldExpand(spans[index + 1])) return [];
      const children = this.readChildren(runStart, span);
      runStart = null;
      return children;
    });
  }

  /** Returns the children of the records from `first` to `last`, which share a level. */
  private readChildren(first: SummaryRecord, last: SummaryRecord): Span[] {
    if (first.level === 0) return this.readRowSpans(first.startByte, last.endByte);
    const firstIndex = first.index * RECORDS_PER_PARENT;
    const endIndex = (last.index + 1) * RECORDS_PER_PARENT;
    return readRecords(this.files, this.entry.id, first.level - 1, firstIndex, endIndex);
  }

  private readRowSpans(startByte: number, endByte: number): Span[] {
    const text = readText(this.files, this.entry.filePath, startByte, endByte);
    return parseRowSpans({ text, startByte });
  }
}
