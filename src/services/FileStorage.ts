/**
 * The files below one root directory. Paths are relative to it. Synchronous calls block the
 * JavaScript thread, so callers keep each one small. iOS cannot shorten a file in place, so there
 * is no truncate.
 */
export interface FileStorage {
  /** Creates the file and its directories if needed. On a full disk it writes a prefix and throws. */
  appendBytes(path: string, bytes: Uint8Array): void;
  /** Returns fewer than `length` bytes at the end of the file. Throws if the file is missing. */
  readBytes(path: string, offset: number, length: number): Uint8Array;
  /** Returns 0 for a missing file. */
  getByteLength(path: string): number;
  /** Returns an empty array for a missing directory. */
  listFileNames(directoryPath: string): string[];
  /** Has no effect on a missing file. */
  deleteFile(path: string): void;
  /** Has no effect on a missing directory. */
  deleteDirectory(directoryPath: string): void;
  /** Copies a file from any root. APFS clones it, so the time is independent of its length. */
  copyFile(sourceUri: string, path: string): Promise<void>;
  getUri(path: string): string;
}
