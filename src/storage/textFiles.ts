import type { FileStorage } from '@/services/FileStorage';

const LINE_FEED = 0x0a;
/** Small enough that reading and processing one chunk blocks the thread for less than a frame. */
const CHUNK_BYTE_LENGTH = 64 * 1024;
const SEARCH_BYTE_LENGTH = 4096;

/** Whole lines of a file, and their byte range in it. */
export interface TextChunk {
  readonly text: string;
  readonly startByte: number;
  readonly endByte: number;
}

export function appendText(files: FileStorage, path: string, text: string): void {
  files.appendBytes(path, new TextEncoder().encode(text));
}

export function readText(
  files: FileStorage,
  path: string,
  startByte: number,
  endByte: number,
): string {
  if (endByte <= startByte) return '';
  return new TextDecoder().decode(files.readBytes(path, startByte, endByte - startByte));
}

/** Returns the offset after the last line feed before `endByte`, or 0 if there is none. */
export function findLineBoundary(files: FileStorage, path: string, endByte: number): number {
  for (let searchEnd = endByte; searchEnd > 0; searchEnd -= SEARCH_BYTE_LENGTH) {
    const searchStart = Math.max(0, searchEnd - SEARCH_BYTE_LENGTH);
    const bytes = files.readBytes(path, searchStart, searchEnd - searchStart);
    const index = bytes.lastIndexOf(LINE_FEED);
    if (index >= 0) return searchStart + index + 1;
  }
  return 0;
}

/** Reads the first `byteLength` bytes of a file, one chunk at a time. */
export function* readChunks(
  files: FileStorage,
  path: string,
  byteLength: number,
): Generator<TextChunk> {
  for (let startByte = 0; startByte < byteLength;) {
    const bytes = files.readBytes(
      path,
      startByte,
      Math.min(CHUNK_BYTE_LENGTH, byteLength - startByte),
    );
    if (bytes.length === 0) throw new Error(`${path} ends at byte ${startByte} of ${byteLength}.`);
    const length = bytes.lastIndexOf(LINE_FEED) + 1 || bytes.length;
    const endByte = startByte + length;
    yield { text: new TextDecoder().decode(bytes.subarray(0, length)), startByte, endByte };
    startByte = endByte;
  }
}
