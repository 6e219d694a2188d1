import { screen } from '@testing-library/react-native';

import { createDeviceWith, renderApp, setDelta } from '@dev/testing/renderApp';

function storeScan({ scanner, settings }, device, pointCount) {
  settings.setLiveRange(20);
  scanner.handleTrackingState('normal');
  scanner.start();
  device.clock.advance(1500);
  setDelta(device, (seconds) => 60 + 40 * Math.sin(seconds));
  device.clock.advance(200);
  for (let index = 0; index < pointCount; index += 1) {
    const position = { x: (index % 10) / 10, y: Math.floor(index / 10) / 100, z: Math.sin(index) };
    scanner.handlePose({ ...position, timestampSeconds: device.clock.getUptimeSeconds() });
    device.clock.advance(50);
  }
  scanner.save();
}

async function openScan(pointCount = 20) {
  const device = await createDeviceWith((stores, first) => storeScan(stores, first, pointCount));
  const app = await renderApp('/sessions', device);
  await app.press(/^Scan 1/);
  return app;
}

const getBatchProps = (name) =>
  screen.getAllByTestId('cloud-batch').map(({ props }) => props[name]);

it('draws every point of a large scan in a few batches', async () => {
  await openScan(5000);
  const paths = getBatchProps('d');
  expect(paths.length).toBeLessThanOrEqual(96);
  expect(paths.join('').match(/M/g)).toHaveLength(5000);
});

it('changes the projection with the view', async () => {
  const app = await openScan();
  const orbitPaths = getBatchProps('d');
  await app.press('Top', 'radio');
  expect(getBatchProps('d')).not.toEqual(orbitPaths);
});

it('opens at the range that fits the strongest point', async () => {
  await openScan();
  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: '100 microtesla' });
});

it('recolours the points with the range', async () => {
  const app = await openScan();
  app.adjust('Colour range', -2);
  // Every point is beyond 20 µT, so each depth layer has the one batch of full red.
  expect(new Set(getBatchProps('stroke').map(({ payload }) => payload)).size).toBe(1);
});

it.each([
  ['standard', 'Scan 1.csv', /^timestamp_iso,t_ms,x_m,y_m,z_m,magnitude_ut,delta_ut\n/],
  ['semicolons', 'Scan 1.csv', /^timestamp_iso;t_ms;x_m;/],
  ['PLY', 'Scan 1.ply', /^ply\n/],
])('shares as %s', async (option, fileName, expectedStart) => {
  const app = await openScan();
  await app.press('Share');
  await app.chooseAction(option);
  await app.advance(500);

  const [file] = app.device.sharedFiles;
  expect(file.fileName).toBe(fileName);
  expect(app.device.disk.getText(file.uri)).toMatch(expectedStart);
});

it('renames the scan', async () => {
  const app = await openScan();
  await app.press('More');
  await app.chooseAction('Rename');
  await app.enterName('Name', 'Speaker', 'Save');
  expect(screen.getByRole('heading', { name: 'Speaker' })).toBeOnTheScreen();
});

it('returns to the empty list after a delete', async () => {
  const app = await openScan();
  await app.press('More');
  await app.chooseAction('Delete');
  await app.chooseAction('Delete');
  expect(screen.getByText('No scans yet – start one from AR Field')).toBeOnTheScreen();
});
