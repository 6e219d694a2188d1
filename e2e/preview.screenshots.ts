import { test } from './PreviewPage';

test('preview', async ({ app, page }) => {
  await app.open('/vision');
  await page.setViewportSize({ width: 1100, height: 900 });
  await app.advance(4000);
  await page.screenshot({ path: 'screenshots/preview.png' });
});
