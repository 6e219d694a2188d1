import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { runExpoTool, withProjectCopy } from './projectCopy';

export interface IosBundle {
  /** Every module in the source map. Project files are relative to its root: `src/adapters/…`. */
  readonly sourcePaths: readonly string[];
  /** `null` on Arm Linux, for which React Native ships no Hermes compiler. */
  readonly bytecodeSizeBytes: number | null;
  readonly fontFileCount: number;
}

interface ExportMetadata {
  fileMetadata: { ios: { bundle: string; assets: { ext: string }[] } };
}

interface SourceMap {
  sources: string[];
}

const FONT_EXTENSIONS = new Set(['otf', 'ttf']);
const HAS_HERMES_COMPILER = !(process.platform === 'linux' && process.arch === 'arm64');

function readJson<Content>(filePath: string): Content {
  return JSON.parse(readFileSync(filePath, 'utf8')) as Content;
}

/** Runs the production `expo export` for iOS in a temporary copy of the project. */
export function exportIosBundle(): IosBundle {
  return withProjectCopy((copyDirectory) => {
    const outputDirectory = path.join(copyDirectory, 'dist');
    runExpoTool(copyDirectory, 'expo', [
      'export',
      '--platform=ios',
      `--output-dir=${outputDirectory}`,
      '--source-maps',
      ...(HAS_HERMES_COMPILER ? [] : ['--no-bytecode']),
    ]);

    const metadata = readJson<ExportMetadata>(path.join(outputDirectory, 'metadata.json'));
    const { bundle, assets } = metadata.fileMetadata.ios;
    const bundlePath = path.join(outputDirectory, bundle);
    const { sources } = readJson<SourceMap>(`${bundlePath}.map`);

    return {
      sourcePaths: sources.map((source) => source.replace(/^\//, '')),
      bytecodeSizeBytes: HAS_HERMES_COMPILER ? statSync(bundlePath).size : null,
      fontFileCount: assets.filter((asset) => FONT_EXTENSIONS.has(asset.ext)).length,
    };
  });
}
