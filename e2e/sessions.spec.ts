import { expect } from '@playwright/test';

import { test } from './PreviewPage';

const PASS_3 = /^Hallway wall, pass 3/;

async function startRecording(app, name) {
  await app.press('Start recording');
  await app.enterName(name, 'Start');
}

async function getChartCenter(app) {
  const { x, y, width, height } = await app.page
    .getByRole('img', { name: /^Field from/ })
    .boundingBox();
  return [x + width / 2, y + height / 2];
}

test('recording and sharing downloads the CSV', async ({ app }) => {
  await app.open('/data');
  await app.advance(1500);
  await startRecording(app, 'Wall: a/b');
  await app.advance(10_000);
  await app.press(/^Stop/);

  const { name, text } = await app.download(() => app.press('Share CSV'));

  const [header, ...rows] = text.trimEnd().split('\n');
  expect(name).toBe('Wall a b.csv');
  expect(header).toBe(
    'timestamp_iso,t_ms,bx_ut,by_ut,bz_ut,magnitude_ut,delta_ut,noise_ut,ac_activity',
  );
  expect(rows.length).toBeCloseTo(500, -1);
});

test('a recording survives a kill', async ({ app, page }) => {
  await app.open('/data');
  await startRecording(app, 'Wall');
  await app.advance(5100);

  await page.goto('/sessions');

  await expect(app.getControl(/^Wall, Interrupted, .* 24\d\srows$/)).toBeVisible();
});

test('a reload keeps what was recorded in a scenario', async ({ app, page }) => {
  await app.open('/');
  await app.press('Data');
  await startRecording(app, 'Wall');
  await app.advance(2000);
  await app.press('Back');

  await page.reload();

  await expect(app.getControl(/^Sessions, 1\srecording$/)).toBeVisible();
});

test('tapping the overview moves the zoomed chart', async ({ app, page }) => {
  await app.open('/sessions', 'library');
  await app.press(PASS_3);
  await app.press('Zoom in');
  await page.getByTestId('overview-strip').tap({ position: { x: 5, y: 20 } });
  await expect(page.getByRole('img', { name: /^Field from 0\.0\ss to 4\.0\ss$/ })).toBeVisible();
});

test('a swipe deletes a recording after a confirmation', async ({ app }) => {
  await app.open('/sessions', 'library');
  await app.swipeRow(PASS_3);
  const { y, height } = await app.getControl(PASS_3).boundingBox();
  await app.page.touchscreen.tap(335, y + height / 2);
  await expect(app.getText('Delete “Hallway wall, pass 3”?')).toBeVisible();

  await app.chooseAction('Delete');

  await expect(app.getControl(PASS_3)).toHaveCount(0);
});

test('dragging on the chart reads a value', async ({ app, page }) => {
  await app.open('/sessions', 'library');
  await app.press(PASS_3);
  const [x, y] = await getChartCenter(app);
  await app.touch({ from: [x, y], to: [x - 100, y] });
  await expect(page.getByRole('slider', { name: 'Cursor' })).toHaveAttribute(
    'aria-valuetext',
    /^4\d\.\d microtesla at 0\.[78]\d\ss$/,
  );
});

test('pinching the chart zooms in', async ({ app, page }) => {
  await app.open('/sessions', 'library');
  await app.press(PASS_3);
  const [x, y] = await getChartCenter(app);
  await app.touch({ from: [x - 20, y], to: [x - 120, y] }, { from: [x + 20, y], to: [x + 120, y] });
  const label = await page.getByRole('img', { name: /^Field from/ }).getAttribute('aria-label');
  const [startSeconds, endSeconds] = label.match(/\d+\.\d/g).map(Number);
  expect(endSeconds - startSeconds).toBeLessThan(6);
});

test('three passes are recorded and compared', async ({ app }) => {
  await app.open('/data');
  await app.advance(1500);
  await startRecording(app, 'Wall');
  for (const nextName of ['Wall, pass 2', 'Wall, pass 3', null]) {
    for (const distanceM of [0.5, 0.2, 0.1, 0.07, 0.1, 0.2, 0.5]) {
      await app.setMagnetDistance(distanceM);
      await app.advance(500);
    }
    await app.press(/^Stop/);
    if (nextName === null) break;
    await app.press('Record another pass');
    await expect(app.page.getByRole('textbox')).toHaveValue(nextName);
    await app.advance(500);
    await app.press('Start');
  }

  await app.press('Compare 3 passes');

  await expect(app.getText('The pattern repeats')).toBeVisible();
});

test('dragging a trim handle changes the score', async ({ app, page }) => {
  await app.open('/sessions', 'library');
  await app.press(PASS_3);
  await app.press('Compare 3 passes');
  await expect(app.getText('The pattern repeats')).toBeVisible();

  const handle = await page
    .getByRole('slider', { name: 'Start of Hallway wall', exact: true })
    .boundingBox();
  const y = handle.y + handle.height / 2;
  await app.touch({ from: [handle.x + 6, y], to: [handle.x + 130, y] });

  await expect(app.getText('The pattern repeats')).toBeHidden();
});

test('markers are labelled and shared as a table of field against distance', async ({ app }) => {
  const distancesCm = [20, 10, 5];
  await app.open('/data');
  await app.advance(1400);
  await startRecording(app, 'Ruler');
  for (const distanceCm of distancesCm) {
    await app.setMagnetDistance(distanceCm / 100);
    await app.advance(1500);
    await app.press('Add marker');
  }
  await app.press(/^Stop/);
  for (const [index, distanceCm] of distancesCm.entries()) {
    await app.press(new RegExp(`^${index + 1} ?Add a label`));
    await app.enterName(`${distanceCm} cm`, 'Save');
  }

  await app.press('Share markers');
  const { name, text } = await app.download(() => app.chooseAction(/standard/));

  const rows = text
    .trimEnd()
    .split('\n')
    .slice(1)
    .map((line) => line.split(','));
  expect(name).toBe('Ruler markers.csv');
  // On its axis the simulated dipole's field is 0.019 µT·m³ / r³.
  expect(rows.map((cells) => [cells[2], Number(cells[8])])).toEqual([
    ['"20 cm"', expect.closeTo(2.3, 0)],
    ['"10 cm"', expect.closeTo(18.9, 0)],
    ['"5 cm"', expect.closeTo(151.9, 0)],
  ]);
});
