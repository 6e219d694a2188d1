import { expect } from '@playwright/test';

import { test } from './PreviewPage';

async function openSampleScan(app) {
  await app.open('/sessions', 'library');
  await app.press('AR scans', 'radio');
  await app.press(/^Speaker magnet/);
}

test('a scan is saved on leaving, and shared as a PLY with the same points', async ({ app }) => {
  await app.open('/');
  await app.press('AR Field');
  await app.press('Continue');
  await app.advance(1500);
  await app.press('Start');
  await app.advance(10_500);
  const status = await app.getText(/^Scanning · \d\d\spoints$/).textContent();
  await app.press('Back');
  await app.press(/^Sessions/);
  await app.press(/^Scan 1/);

  await app.press('Share');
  const { name, text } = await app.download(() => app.chooseAction(/^PLY/));

  expect(name).toBe('Scan 1.ply');
  expect(text).toContain(`element vertex ${status.replace(/\D/g, '')}\n`);
});

test('dragging orbits the scan', async ({ app }) => {
  await openSampleScan(app);
  await app.press('Front', 'radio');
  await app.touch({ from: [120, 350], to: [260, 380] });
  await expect(app.getControl('3D', 'radio')).toBeChecked();
});

test('pinching enlarges the points', async ({ app, page }) => {
  await openSampleScan(app);
  const getDiameter = async () =>
    Number(await page.getByTestId('cloud-batch').last().getAttribute('stroke-width'));
  const initialDiameter = await getDiameter();
  await app.touch({ from: [170, 350], to: [120, 350] }, { from: [220, 350], to: [270, 350] });
  expect(await getDiameter()).toBeGreaterThan(initialDiameter * 1.3);
});

test('tapping a point shows its value', async ({ app, page }) => {
  await openSampleScan(app);
  await app.press('Front', 'radio');
  await page.getByRole('img', { name: /^Point cloud/ }).tap();
  await expect(app.getText(/^Change \d+\.\d\sµT · \|B\| \d+\.\d\sµT$/)).toBeVisible();
});
