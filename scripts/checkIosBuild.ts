// Checks the parts of the iOS build that need no Xcode.

import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { exportIosBundle } from './exportIosBundle';
import { runExpoTool, withProjectCopy } from './projectCopy';
import appConfig from '../app.config';

interface AutolinkingResult {
  modules: { pods: { podspecDir: string }[] }[];
}

const AR_PODSPEC_DIRECTORY = 'modules/ar-field/ios';
const REQUIRED_PLIST_STRINGS = ['NSCameraUsageDescription', 'NSMotionUsageDescription'];
const FORBIDDEN_PLIST_KEYS = ['NSMicrophoneUsageDescription', 'UIBackgroundModes'];
const REQUIRED_BUNDLE_DIRECTORIES = ['app/', 'src/adapters/'];

function checkAutolinking(copyDirectory: string): void {
  const output = runExpoTool(copyDirectory, 'expo-modules-autolinking', [
    'resolve',
    '--platform=apple',
    '--json',
  ]);
  const podspecDirectories = (JSON.parse(output) as AutolinkingResult).modules
    .flatMap(({ pods }) => pods)
    .map(({ podspecDir }) => path.relative(copyDirectory, podspecDir));

  assert.ok(
    podspecDirectories.includes(AR_PODSPEC_DIRECTORY),
    `Autolinking found no podspec in ${AR_PODSPEC_DIRECTORY}. Check expo-module.config.json.`,
  );
  console.log(`Autolinking: found ${AR_PODSPEC_DIRECTORY}`);
}

function checkInfoPlist(copyDirectory: string): void {
  runExpoTool(copyDirectory, 'expo', ['prebuild', '--platform=ios', '--no-install']);
  const plist = readFileSync(path.join(copyDirectory, 'ios', appConfig.name, 'Info.plist'), 'utf8');

  for (const key of REQUIRED_PLIST_STRINGS) {
    assert.ok(
      new RegExp(`<key>${key}</key>\\s*<string>[^<]+</string>`).test(plist),
      `Info.plist has no string for ${key}. Set it in app.config.ts.`,
    );
  }
  for (const key of FORBIDDEN_PLIST_KEYS) {
    assert.ok(
      !plist.includes(`<key>${key}</key>`),
      `Info.plist must not contain ${key}. Check the plugin options in app.config.ts.`,
    );
  }
  console.log('Info.plist: camera and motion strings, no microphone string or background mode');
}

function checkBundle(): void {
  const { sourcePaths, bytecodeSizeBytes, fontFileCount } = exportIosBundle();

  const devPaths = sourcePaths.filter((sourcePath) => sourcePath.startsWith('dev/'));
  assert.ok(devPaths.length === 0, `The iOS bundle contains dev modules: ${devPaths.join(', ')}`);
  // Also fails if the source map's path format changes, which would disable the check above.
  for (const directory of REQUIRED_BUNDLE_DIRECTORIES) {
    assert.ok(
      sourcePaths.some((sourcePath) => sourcePath.startsWith(directory)),
      `The iOS bundle contains no module of ${directory}. Check the imports of index.ts.`,
    );
  }

  const bytecodeSize =
    bytecodeSizeBytes === null
      ? 'not compiled on this platform'
      : `${(bytecodeSizeBytes / 1e6).toFixed(2)} MB`;
  console.log(`Bundle: ${sourcePaths.length} modules, none from dev/`);
  console.log(`Hermes bytecode: ${bytecodeSize}`);
  console.log(`Font files: ${fontFileCount}`);
}

try {
  withProjectCopy((copyDirectory) => {
    checkAutolinking(copyDirectory);
    checkInfoPlist(copyDirectory);
  });
  checkBundle();
} catch (error) {
  console.error(`iOS build check failed: ${error instanceof Error ? error.message : error}`);
  process.exitCode = 1;
}
