const MAXIMUM_FILE_NAME_BYTES = 255;
const FALLBACK_STEM = 'Lodelight';
/** Reserved on iOS, macOS or Windows, where shared files end up. */
const RESERVED_CHARACTERS = /[/\\:*?"<>|\u0000-\u001f\u007f]+/g;
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i;

/** iOS passes file names to the file system decomposed, which makes some longer. */
function getStoredByteLength(fileName: string): number {
  return new TextEncoder().encode(fileName.normalize('NFD')).length;
}

/** Returns `name` as a safe file name that ends with `suffix`, such as ".csv". */
export function createShareFileName(name: string, suffix: string): string {
  const stem = name
    .replace(RESERVED_CHARACTERS, ' ')
    .replace(/ +/g, ' ')
    .replace(/^[. ]+|[. ]+$/g, '')
    .replace(WINDOWS_DEVICE_NAME, '$1_');
  const codePoints = Array.from(stem || FALLBACK_STEM);
  while (getStoredByteLength(codePoints.join('') + suffix) > MAXIMUM_FILE_NAME_BYTES) {
    codePoints.pop();
  }
  return codePoints.join('') + suffix;
}
