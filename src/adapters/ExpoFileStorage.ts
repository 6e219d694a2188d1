import { Directory, File, type FileHandle, FileMode } from 'expo-file-system';

import type { FileStorage } from '@/services/FileStorage';

function runWithHandle<Result>(
  file: File,
  mode: FileMode,
  operation: (handle: FileHandle) => Result,
): Result {
  const handle = file.open(mode);
  try {
    return operation(handle);
  } finally {
    handle.close();
  }
}

export class ExpoFileStorage implements FileStorage {
  constructor(private readonly rootDirectory: Directory) {}

  appendBytes(path: string, bytes: Uint8Array): void {
    const file = this.getFile(path);
    // `create` ignores a failure, but `open` then throws.
    if (!file.exists) file.create({ intermediates: true });
    // `File.write` with `append` raises an uncatchable exception on a full disk.
    runWithHandle(file, FileMode.Append, (handle) => handle.writeBytes(bytes));
  }

  readBytes(path: string, offset: number, length: number): Uint8Array {
    // `File.slice` would read the whole file.
    return runWithHandle(this.getFile(path), FileMode.ReadOnly, (handle) => {
      handle.offset = offset;
      return handle.readBytes(length);
    });
  }

  getByteLength(path: string): number {
    const file = this.getFile(path);
    return file.exists ? file.size : 0;
  }

  listFileNames(directoryPath: string): string[] {
    const directory = new Directory(this.rootDirectory, directoryPath);
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  }

  deleteFile(path: string): void {
    const file = this.getFile(path);
    if (file.exists) file.delete();
  }

  deleteDirectory(directoryPath: string): void {
    const directory = new Directory(this.rootDirectory, directoryPath);
    if (directory.exists) directory.delete();
  }

  async copyFile(sourceUri: string, path: string): Promise<void> {
    const destination = this.getFile(path);
    destination.parentDirectory.create({ intermediates: true, idempotent: true });
    await new File(sourceUri).copy(destination);
  }

  getUri(path: string): string {
    return this.getFile(path).uri;
  }

  private getFile(path: string): File {
    // expo-file-system leaves "[" and "]" unescaped, which Foundation's URL parser does not accept.
    const encodedPath = path.split('/').map(encodeURIComponent).join('/');
    return new File(this.rootDirectory.uri + encodedPath);
  }
}
