import { expect } from '@playwright/test';

import { test } from './PreviewPage';

test('a new user accepts the limits, and sees the magnet sweep by itself', async ({ app }) => {
  await app.open('/', 'first-launch');
  await app.press('I understand');
  await app.press('Vision');
  await expect(app.getText('Calibrating… hold still')).toBeVisible();

  await app.advance(5000);

  await expect(app.getText(/^Baseline 48\.\d\sµT$/)).toBeVisible();
  await expect(app.page.getByLabel(/^Change from baseline, 9\d\.\d microtesla$/)).toBeVisible();
});

test('the disc turns red and the tone rises near a magnet', async ({ app, page }) => {
  await app.open('/vision');
  await app.press('Audio', 'switch');
  await app.advance(1400);

  await app.setMagnetDistance(0.04);
  await app.advance(500);

  await expect(page.getByTestId('disc-color')).toHaveCSS('background-color', 'rgb(244, 37, 37)');
  const tone = await app.run(({ device: { tonePlayer } }) => [
    tonePlayer.pitchHz,
    tonePlayer.audibleVolume,
  ]);
  expect(tone).toEqual([expect.closeTo(1200), 0.5]);
});

test('the range slider snaps to its steps', async ({ app, page }) => {
  await app.open('/vision');
  const slider = page.getByRole('slider', { name: 'Range' });
  const { width } = await slider.boundingBox();
  await slider.click({ position: { x: width * 0.75, y: 22 } });
  await expect(app.getText(/^Range 500\sµT$/)).toBeVisible();
});

test('Reset asks, and then calibrates again', async ({ app }) => {
  await app.open('/vision');
  await app.advance(5000);
  await app.press('Reset');
  await app.chooseAction('Reset');
  await expect(app.page.getByLabel('Peak, 0.0 microtesla')).toBeVisible();
  await expect(app.getText('Calibrating… hold still')).toBeVisible();
});

test('the preview plays a loaded recording', async ({ app, page }) => {
  await app.open('/vision');
  await page.setViewportSize({ width: 1100, height: 900 });
  const rows = Array.from(
    { length: 200 },
    (_, index) => `${index / 50},0,0,${index < 100 ? 30 : 34}`,
  );
  await page.getByLabel('Load a recording').setInputFiles({
    name: 'step.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(['time_s,bx_ut,by_ut,bz_ut', ...rows].join('\n')),
  });
  await expect(app.getText('Playing step.csv in a loop.')).toBeVisible();

  await app.advance(3000);

  await expect(page.getByLabel('Change from baseline, 4.0 microtesla')).toBeVisible();
});

test('corrupt storage still reaches the first screen', async ({ app }) => {
  await app.open('/', 'corrupt-storage');
  await expect(app.getControl('I understand')).toBeVisible();
});
