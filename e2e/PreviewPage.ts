import { test as base, type CDPSession, expect, type Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import type { Preview } from '../dev/preview/startPreview';

export const PHONES = [
  { width: 393, height: 852, insets: { top: 59, bottom: 34 } },
  { width: 375, height: 667, insets: { top: 20, bottom: 0 } },
  { width: 440, height: 956, insets: { top: 62, bottom: 34 } },
];

/** The preview, with a clock that moves only in `advance`. */
export class PreviewPage {
  constructor(
    readonly page: Page,
    private readonly session: CDPSession,
  ) {}

  async open(path: string, scenario = 'empty') {
    await this.setPhone(PHONES[0]);
    await this.page.goto(`${path}?scenario=${scenario}&paused`);
    await this.page.getByRole('button').first().waitFor({ timeout: 120_000 });
  }

  async setPhone({ width, height, insets }) {
    await this.page.setViewportSize({ width, height });
    await this.session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  }

  /** Runs `operation` in the page. It cannot use variables of the test. */
  run<Result>(operation: (preview: Preview, argument?) => Result, argument?): Promise<Result> {
    return this.page.evaluate(`(${operation})(window.preview, ${JSON.stringify(argument)})`);
  }

  async advance(durationMs: number) {
    await this.run(async ({ device }, totalMs) => {
      for (let elapsedMs = 0; elapsedMs < totalMs; elapsedMs += 250) {
        device.clock.advance(Math.min(250, totalMs - elapsedMs));
        await new Promise((resolve) => setTimeout(resolve));
      }
    }, durationMs);
  }

  async setMagnetDistance(distanceM: number) {
    await this.run(({ simulator }, value) => (simulator.magnetDistanceM = value), distanceM);
  }

  getText(text: string | RegExp) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  getControl(name: string | RegExp, role: 'button' | 'radio' | 'checkbox' | 'switch' = 'button') {
    return this.page.getByRole(role, { name, exact: true });
  }

  async press(name: string | RegExp, role?: 'radio' | 'checkbox' | 'switch') {
    await this.getControl(name, role).last().click();
  }

  /** Chooses an option of the action sheet, and waits until the sheet has closed. */
  async chooseAction(label: string | RegExp) {
    await this.getText(label).last().click();
    await this.page.waitForTimeout(500);
  }

  async enterName(name: string, submitLabel: string) {
    await this.page.getByRole('textbox').fill(name);
    await this.press(submitLabel);
  }

  /** Moves one finger, or two for a pinch, along straight lines. */
  async touch(...strokes: { from: [number, number]; to: [number, number] }[]) {
    const stepCount = 10;
    for (let step = 0; step <= stepCount; step += 1) {
      const touchPoints = strokes.map(({ from, to }, id) => ({
        id,
        x: from[0] + ((to[0] - from[0]) * step) / stepCount,
        y: from[1] + ((to[1] - from[1]) * step) / stepCount,
      }));
      const type = step === 0 ? 'touchStart' : 'touchMove';
      await this.session.send('Input.dispatchTouchEvent', { type, touchPoints });
      await this.page.waitForTimeout(20);
    }
    await this.session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }

  async swipeRow(name: RegExp) {
    const box = await this.getControl(name).boundingBox();
    const y = box.y + box.height / 2;
    await this.touch({ from: [300, y], to: [150, y] });
    await this.page.waitForTimeout(600);
  }

  /** Returns the file that `trigger` shares. */
  async download(trigger: () => Promise<void>) {
    const download = this.page.waitForEvent('download');
    await this.run((preview) => (preview.isPaused = false));
    await trigger();
    const file = await download;
    await this.run((preview) => (preview.isPaused = true));
    return { name: file.suggestedFilename(), text: await readFile(await file.path(), 'utf8') };
  }
}

/** Provides `app`, and fails a test in which the page throws. */
export const test = base.extend<{ app: PreviewPage }>({
  app: async ({ page, context }, provide) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.message));
    await provide(new PreviewPage(page, await context.newCDPSession(page)));
    expect(errors).toEqual([]);
  },
});
