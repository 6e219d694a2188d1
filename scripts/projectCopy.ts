import { spawnSync } from 'node:child_process';
import { cpSync, mkdtempSync, realpathSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
const EXCLUDED_ROOT_ENTRIES = new Set(['.expo', '.git', 'dist', 'ios', 'node_modules']);

/**
 * Calls `action` with a temporary copy of the project, then deletes the copy. Expo's commands edit
 * package.json and write ios/ and .expo/, which must not happen in a developer's work tree.
 */
export function withProjectCopy<Result>(action: (copyDirectory: string) => Result): Result {
  // The temporary directory is behind a symbolic link on macOS, and Metro compares real paths.
  const copyDirectory = realpathSync(mkdtempSync(path.join(tmpdir(), 'lodelight-')));
  try {
    cpSync(PROJECT_DIRECTORY, copyDirectory, {
      recursive: true,
      filter: (source) => !EXCLUDED_ROOT_ENTRIES.has(path.relative(PROJECT_DIRECTORY, source)),
    });
    symlinkSync(
      path.join(PROJECT_DIRECTORY, 'node_modules'),
      path.join(copyDirectory, 'node_modules'),
    );
    return action(copyDirectory);
  } finally {
    rmSync(copyDirectory, { recursive: true, force: true });
  }
}

/** Runs an executable from node_modules/.bin offline and returns its stdout. Throws if it fails. */
export function runExpoTool(copyDirectory: string, tool: string, args: string[]): string {
  const { error, status, stdout, stderr } = spawnSync(
    path.join(copyDirectory, 'node_modules', '.bin', tool),
    args,
    {
      cwd: copyDirectory,
      env: {
        ...process.env,
        CI: '1',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        // Metro caches in TMPDIR. A shared cache would hold the path of an earlier copy's app/
        // directory, and the export would succeed with no routes.
        TMPDIR: copyDirectory,
      },
      encoding: 'utf8',
    },
  );
  if (status !== 0) {
    const details = error?.message ?? `${stdout}${stderr}`;
    throw new Error(`\`${tool} ${args.join(' ')}\` failed with exit code ${status}:\n${details}`);
  }
  return stdout;
}
