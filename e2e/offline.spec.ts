import { expect } from '@playwright/test';

import { test } from './PreviewPage';

test('a full tour requests nothing beyond the dev server', async ({ app, page, baseURL }) => {
  const urls = [];
  page.on('request', (request) => urls.push(request.url()));
  page.on('websocket', (socket) => urls.push(socket.url()));

  await app.open('/', 'library,camera-granted,first-launch');
  await app.press('I understand');
  await app.press('Settings');
  await app.press('What it can and can’t measure');
  await app.press('Back');
  await app.press('Back');
  await app.press('AR Field');
  await app.press('Start');
  await app.advance(5000);
  await app.press('Back');
  await app.press(/^Sessions/);
  await app.press(/^Hallway wall, pass 3/);
  await app.press('Compare 3 passes');
  await app.press('Back');
  await app.press('Back');
  await app.press('AR scans', 'radio');
  await app.press(/^Scan 1/);
  await app.press('Back');
  await app.press('Back');
  await app.press('Vision');
  await app.press('Audio', 'switch');
  await app.press('Open Data');
  await app.press('Spectrum', 'radio');
  await app.press('Start recording');
  await app.press('Start');
  await app.advance(2000);
  await app.press(/^Stop/);
  await app.download(() => app.press('Share CSV'));

  const hosts = urls.map((url) => new URL(url.replace(/^blob:/, '')).host);
  expect([...new Set(hosts)]).toEqual([new URL(baseURL).host]);
});
