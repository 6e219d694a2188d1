import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const HEADER = 'time_s,bx_ut,by_ut,bz_ut';
let inputDirectory;

beforeAll(() => {
  inputDirectory = mkdtempSync(path.join(tmpdir(), 'replay-'));
  writeFileSync(path.join(inputDirectory, 'valid.csv'), `${HEADER},x_m,y_m,z_m\n0,3,4,12,0,0,0\n`);
  writeFileSync(path.join(inputDirectory, 'invalid.csv'), `${HEADER}\n0,3,4,12\n1,3,x,12\n`);
});

afterAll(() => rmSync(inputDirectory, { recursive: true }));

function runReplay(...args) {
  return spawnSync(process.execPath, ['--import=tsx', 'dev/replay/main.ts', ...args], {
    cwd: path.join(__dirname, '../..'),
    env: { ...process.env, INIT_CWD: inputDirectory },
    encoding: 'utf8',
  });
}

describe('the replay command', () => {
  it("prints CSV for a path relative to the user's directory", () => {
    expect(runReplay('print-readings', 'valid.csv')).toMatchObject({
      status: 0,
      stdout: expect.stringContaining('\n0,13.000,,'),
    });
  });

  it.each([
    ['an unreadable file', ['print-readings', 'invalid.csv'], 'invalid.csv: line 3: by_ut is "x"'],
    ['a missing file', ['print-hints', 'missing.csv'], 'missing.csv: ENOENT'],
    ['an invalid threshold', ['print-scan', 'valid.csv', '--threshold-ut', '0'], 'from 0.5 to 200'],
    ['a single pass', ['compare-passes', 'valid.csv'], 'Usage:'],
  ])('exits with status 1 for %s', (_, args, message) => {
    expect(runReplay(...args)).toMatchObject({
      status: 1,
      stdout: '',
      stderr: expect.stringContaining(message),
    });
  });
});
