import { Directory } from 'expo-file-system';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { ExpoFileStorage } from './ExpoFileStorage';

const mockDisk = { isFull: false, openHandleCount: 0 };

// Follows FileSystemFile.swift and FileSystemFileHandle.swift, on a temporary directory.
jest.mock('expo-file-system', () => {
  const fs = jest.requireActual('node:fs');
  const { basename, dirname, join } = jest.requireActual('node:path');
  const RFC_3986_PATH = /^[\w\-.~!$&'()*+,;=:@/%]*$/;

  class FileSystemPath {
    constructor(base, relativePath = '') {
      // The package's `Paths.join` escapes a relative path except for its brackets.
      const escapedPath = encodeURI(relativePath).replace(/%5B|%5D/g, decodeURIComponent);
      this.url = (base.uri ?? base) + escapedPath;
      if (!RFC_3986_PATH.test(this.url)) throw new Error(`${this.url} is not a valid URL.`);
      this.path = decodeURIComponent(this.url.slice('file://'.length));
      this.name = basename(this.path);
    }

    get exists() {
      return fs.existsSync(this.path);
    }

    delete() {
      fs.rmSync(this.path, { recursive: true });
    }
  }

  class Directory extends FileSystemPath {
    get uri() {
      return this.url.replace(/\/?$/, '/');
    }

    create({ intermediates, idempotent }) {
      if (this.exists && !idempotent) throw new Error(`${this.uri} exists.`);
      fs.mkdirSync(this.path, { recursive: intermediates });
    }

    list() {
      return fs.readdirSync(this.path).map((name) => new File(`file://${join(this.path, name)}`));
    }
  }

  class File extends FileSystemPath {
    get uri() {
      return this.url;
    }

    get size() {
      return this.exists ? fs.statSync(this.path).size : null;
    }

    get parentDirectory() {
      return new Directory(dirname(this.url));
    }

    create({ intermediates }) {
      if (this.exists) throw new Error(`${this.uri} exists.`);
      if (intermediates) fs.mkdirSync(dirname(this.path), { recursive: true });
      if (!mockDisk.isFull) fs.writeFileSync(this.path, '');
    }

    async copy(destination) {
      fs.copyFileSync(this.path, destination.path, fs.constants.COPYFILE_EXCL);
    }

    open(mode) {
      const content = fs.readFileSync(this.path);
      mockDisk.openHandleCount += 1;
      const handle = {
        offset: 0,
        readBytes: (length) => content.subarray(handle.offset, handle.offset + length),
        writeBytes: (bytes) => {
          if (mode !== 'wa' || mockDisk.isFull) throw new Error('The write failed.');
          fs.appendFileSync(this.path, bytes);
        },
        close: () => (mockDisk.openHandleCount -= 1),
      };
      return handle;
    }
  }

  return { Directory, File, FileMode: { ReadOnly: 'r', Append: 'wa' } };
});

let rootPath;
let storage;

beforeEach(() => {
  Object.assign(mockDisk, { isFull: false, openHandleCount: 0 });
  rootPath = fs.mkdtempSync(path.join(tmpdir(), 'storage-'));
  storage = new ExpoFileStorage(new Directory(`file://${rootPath}`));
  storage.appendBytes('sessions/a.csv', Uint8Array.of(1, 2, 3));
});

afterEach(() => fs.rmSync(rootPath, { recursive: true }));

describe('ExpoFileStorage', () => {
  it('appends to an existing file', () => {
    storage.appendBytes('sessions/a.csv', Uint8Array.of(4));
    expect([...storage.readBytes('sessions/a.csv', 0, 4)]).toEqual([1, 2, 3, 4]);
  });

  it('reads from an offset up to the end of the file', () => {
    expect([...storage.readBytes('sessions/a.csv', 1, 100)]).toEqual([2, 3]);
  });

  it('throws on reading a missing file', () => {
    expect(() => storage.readBytes('missing.csv', 0, 1)).toThrow();
  });

  it.each(['sessions/a.csv', 'new.csv'])(
    'throws for %s on a full disk, with no open handle',
    (file) => {
      mockDisk.isFull = true;
      expect(() => storage.appendBytes(file, Uint8Array.of(4))).toThrow();
      expect(mockDisk.openHandleCount).toBe(0);
    },
  );

  it.each([
    ['sessions/a.csv', 3],
    ['missing.csv', 0],
  ])('gives %s a length of %d', (file, byteLength) => {
    expect(storage.getByteLength(file)).toBe(byteLength);
  });

  it.each([
    ['sessions', ['a.csv']],
    ['missing', []],
  ])('lists the directory %s', (directory, names) => {
    expect(storage.listFileNames(directory)).toEqual(names);
  });

  it.each([
    ['deleteFile', 'sessions/a.csv'],
    ['deleteDirectory', 'sessions'],
  ])('%s deletes, and has no effect the second time', (method, target) => {
    storage[method](target);
    storage[method](target);
    expect(fs.existsSync(path.join(rootPath, target))).toBe(false);
  });

  it.each(['Wall.csv', 'Wall [2] #1 100% µT.csv'])(
    'copies to a new directory as %s',
    async (name) => {
      await storage.copyFile(storage.getUri('sessions/a.csv'), `exports/1/${name}`);
      expect(fs.readdirSync(path.join(rootPath, 'exports/1'))).toEqual([name]);
    },
  );
});
