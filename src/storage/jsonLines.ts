import type { FileStorage } from '@/services/FileStorage';
import { parseJson, type Schema } from '@/utils/json';

import { appendText, readText } from './textFiles';

/**
 * Appending cannot damage earlier records, unlike rewriting. The line feed comes first, so that a
 * partly written record never runs into the next one.
 */
export function appendJsonLine(files: FileStorage, path: string, record: object): void {
  appendText(files, path, `\n${JSON.stringify(record)}`);
}

/** Returns the valid records in order. A missing file has none. */
export function readJsonLines<Value>(
  files: FileStorage,
  path: string,
  schema: Schema<Value>,
): Value[] {
  return readText(files, path, 0, files.getByteLength(path))
    .split('\n')
    .filter((line) => line !== '')
    .flatMap((line) => parseJson(line, schema) ?? []);
}
