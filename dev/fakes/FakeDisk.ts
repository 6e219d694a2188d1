import type { FileStorage } from '@/services/FileStorage';

const MAXIMUM_FILE_NAME_BYTES = 255;

interface StoredFile {
  buffer: Uint8Array;
  byteLength: number;
}

/** One volume in memory. It can fill up, or its process can be killed, in the middle of a write. */
export class FakeDisk {
  freeByteCount = Infinity;
  /** When either count runs out the process counts as killed, and nothing changes any more. */
  bytesUntilKill = Infinity;
  callsUntilKill = Infinity;
  isKilled = false;
  readByteCount = 0;
  readonly readUris = new Set<string>();

  constructor(readonly files = new Map<string, StoredFile>()) {}

  getBytes(uri: string): Uint8Array {
    const file = this.files.get(uri);
    if (file === undefined) throw new Error(`The file ${uri} does not exist.`);
    return file.buffer.subarray(0, file.byteLength);
  }

  getText(uri: string): string {
    return new TextDecoder('utf-8', { ignoreBOM: true }).decode(this.getBytes(uri));
  }

  /** Replaces a file's content, which the app itself cannot do. */
  setContent(uri: string, content: string | Uint8Array): void {
    const buffer =
      typeof content === 'string' ? new TextEncoder().encode(content) : content.slice();
    this.files.set(uri, { buffer, byteLength: buffer.length });
  }

  /** Call before each change to stored data. Throws once the process has been killed. */
  countCall(): void {
    this.callsUntilKill -= 1;
    if (this.callsUntilKill < 0) this.isKilled = true;
    if (this.isKilled) throw new Error('The process was killed.');
  }

  createStorage(rootUri: string): FileStorage {
    const getUri = (path: string) => `${rootUri}/${path}`;
    const listUris = (directoryPath: string) =>
      [...this.files.keys()].filter((uri) => uri.startsWith(`${getUri(directoryPath)}/`));
    return {
      getUri,
      appendBytes: (path, bytes) => this.append(getUri(path), bytes),
      readBytes: (path, offset, length) => {
        const bytes = this.getBytes(getUri(path)).slice(offset, offset + length);
        this.readByteCount += bytes.length;
        this.readUris.add(getUri(path));
        return bytes;
      },
      getByteLength: (path) => this.files.get(getUri(path))?.byteLength ?? 0,
      listFileNames: (directoryPath) =>
        listUris(directoryPath).map((uri) => uri.slice(getUri(directoryPath).length + 1)),
      deleteFile: (path) => this.delete(getUri(path)),
      deleteDirectory: (directoryPath) =>
        listUris(directoryPath).forEach((uri) => this.delete(uri)),
      copyFile: async (sourceUri, path) => this.append(getUri(path), this.getBytes(sourceUri)),
    };
  }

  private append(uri: string, bytes: Uint8Array): void {
    this.countCall();
    const file = this.files.get(uri) ?? this.create(uri);
    const writtenCount = Math.min(bytes.length, this.freeByteCount, this.bytesUntilKill);
    if (file.byteLength + writtenCount > file.buffer.length) {
      const buffer = new Uint8Array(Math.ceil((file.byteLength + writtenCount) * 1.5));
      buffer.set(file.buffer);
      file.buffer = buffer;
    }
    file.buffer.set(bytes.subarray(0, writtenCount), file.byteLength);
    file.byteLength += writtenCount;
    this.freeByteCount -= writtenCount;
    this.bytesUntilKill -= writtenCount;
    if (this.bytesUntilKill === 0) this.isKilled = true;
    if (writtenCount < bytes.length) throw new Error(`No space is left to append to ${uri}.`);
  }

  private create(uri: string): StoredFile {
    const fileName = uri.slice(uri.lastIndexOf('/') + 1);
    if (new TextEncoder().encode(fileName).length > MAXIMUM_FILE_NAME_BYTES) {
      throw new Error(`The file name ${fileName} exceeds ${MAXIMUM_FILE_NAME_BYTES} bytes.`);
    }
    if (this.freeByteCount === 0) throw new Error(`No space is left to create ${uri}.`);
    const file = { buffer: new Uint8Array(), byteLength: 0 };
    this.files.set(uri, file);
    return file;
  }

  private delete(uri: string): void {
    this.countCall();
    this.freeByteCount += this.files.get(uri)?.byteLength ?? 0;
    this.files.delete(uri);
  }
}
