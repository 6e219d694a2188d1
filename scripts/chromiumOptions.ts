import { execFileSync } from 'node:child_process';

const CHROMIUM_ARGUMENTS = ['--disable-background-networking', '--disable-component-update'];

/** Returns Playwright's options for the browser in `CHROMIUM_PATH`, or `chromium` on the PATH. */
export function getChromiumOptions(): { executablePath: string; args: string[] } {
  const executablePath =
    process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();
  return { executablePath, args: CHROMIUM_ARGUMENTS };
}
