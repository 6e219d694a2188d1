import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { AR_THRESHOLD_LIMITS_UT, DEFAULT_SETTINGS } from '@/settings/settingsSchema';

import {
  replayComparison,
  replayHints,
  replayReadings,
  replayScan,
  replaySession,
  replaySpectrum,
} from './commands';
import { parseRecording, type RecordedSample } from './parseRecording';

const USAGE = `Usage: npm run -s replay -- COMMAND
  print-readings FILE
  print-hints FILE
  print-session FILE
  print-scan FILE [--threshold-ut N]
  print-spectrum FILE
  compare-passes FILE FILE...`;

function getMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

function readRecording(path: string, requiresPositions = false): RecordedSample[] {
  try {
    // npm runs scripts in the project root, and keeps the user's directory in INIT_CWD.
    const text = readFileSync(resolve(process.env.INIT_CWD ?? '', path), 'utf8');
    return parseRecording(text, requiresPositions);
  } catch (error) {
    throw new Error(`${path}: ${getMessage(error)}`);
  }
}

function parseThresholdUt(text: string | undefined): number {
  const thresholdUt = Number(text ?? DEFAULT_SETTINGS.arThresholdUt);
  const { min, max } = AR_THRESHOLD_LIMITS_UT;
  if (thresholdUt >= min && thresholdUt <= max) return thresholdUt;
  throw new Error(`--threshold-ut is "${text}", expected a number from ${min} to ${max}.`);
}

async function runCommand(): Promise<string> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { 'threshold-ut': { type: 'string' } },
  });
  const [command, ...paths] = positionals;
  if (command === 'compare-passes' && paths.length >= 2) {
    return replayComparison(paths.map((path) => readRecording(path)));
  }
  const [path] = paths;
  if (path === undefined || paths.length > 1) throw new Error(USAGE);
  switch (command) {
    case 'print-readings':
      return replayReadings(readRecording(path));
    case 'print-hints':
      return replayHints(readRecording(path));
    case 'print-session':
      return replaySession(readRecording(path));
    case 'print-scan':
      return replayScan(readRecording(path, true), parseThresholdUt(values['threshold-ut']));
    case 'print-spectrum':
      return replaySpectrum(readRecording(path));
    default:
      throw new Error(USAGE);
  }
}

runCommand().then(
  (csv) => console.log(csv.trimEnd()),
  (error: unknown) => {
    console.error(getMessage(error));
    process.exitCode = 1;
  },
);
