import { PHONES, type PreviewPage, test } from './PreviewPage';

const LAYOUT_DELAY_MS = 350;

/** Writes screenshots/SIZE/NAME-THEME.png for each phone size and theme. */
export function captureState(
  name: string,
  path: string,
  scenario: string,
  prepare?: (app: PreviewPage) => Promise<unknown>,
) {
  test(name, async ({ app, page }) => {
    // Toasts would otherwise hide themselves between two screenshots.
    await page.addInitScript(() => {
      const startTimeout = window.setTimeout;
      window.setTimeout = (callback, delayMs, ...rest) =>
        startTimeout(callback, delayMs > 4000 ? 60_000 : delayMs, ...rest);
    });
    await app.open(path, scenario);
    // In development, Expo covers the page with each error that an error boundary handles.
    await page.addStyleTag({ content: '#error-overlay, #error-toast { display: none }' });
    await prepare?.(app);
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(LAYOUT_DELAY_MS);
      for (const phone of PHONES) {
        await app.setPhone(phone);
        await page.waitForTimeout(LAYOUT_DELAY_MS);
        const directory = `screenshots/${phone.width}x${phone.height}`;
        await page.screenshot({ path: `${directory}/${name}-${colorScheme}.png` });
      }
    }
  });
}

export async function scrollToEnd({ page }: PreviewPage) {
  await page.mouse.move(10, 500);
  await page.mouse.wheel(0, 5000);
}
