import { screen } from '@testing-library/react-native';

import { readScanPoints } from '@/scan/scanCsv';
import { createDevice, renderApp, setDelta } from '@dev/testing/renderApp';

async function openArField(permission = 'granted', settings = {}) {
  const device = createDevice(settings);
  device.arPose.permission = permission;
  const app = await renderApp('/', device);
  await app.press('AR Field');
  return app;
}

/** Starts a scan through a 10 µT change, with the camera moving along x at `speedMPerSecond`. */
async function startScan(settings = {}, speedMPerSecond = 0.6) {
  const app = await openArField('granted', settings);
  await app.advance(1500);
  const startSeconds = app.device.clock.getUptimeSeconds();
  app.device.arPose.getPosition = (seconds) => ({
    x: (seconds - startSeconds) * speedMPerSecond,
    y: 1,
    z: -2,
  });
  setDelta(app.device, (seconds) => Math.min(10, seconds * 100));
  await app.press('Start');
  await app.advance(1000);
  return app;
}

function getPointCount() {
  const status = screen.getByText(/^(Ready|Scanning|Paused) · /).props.children;
  return Number(status.replace(/\D/g, ''));
}

const getScans = (app) => app.stores.scans.store.getState().entries;

describe('the camera', () => {
  it('acceptance check 12: when denied, shows the message and Open Settings', async () => {
    const app = await openArField('denied');
    expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
    await app.press('Open Settings');
    expect(app.device.systemSettingsOpenCount).toBe(1);
  });

  it('is checked again on return from Settings', async () => {
    const app = await openArField('denied');
    app.device.arPose.permission = 'granted';
    await app.run(() => app.device.suspend(5000));
    expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
  });

  it('starts only after the user has allowed it', async () => {
    const app = await openArField('undetermined');
    expect(app.device.arPose.sessionStartSeconds).toBeNull();
    await app.press('Continue');
    expect(app.device.arPose.sessionStartSeconds).not.toBeNull();
  });

  it('is not requested on a device without ARKit', async () => {
    const device = createDevice();
    device.arPose.hasArKit = false;
    await renderApp('/ar', device);
    expect(screen.getByText('AR isn’t supported here')).toBeOnTheScreen();
  });
});

it('keeps the screen awake only while it has focus', async () => {
  const app = await openArField();
  expect(app.device.keepAwakeTags.size).toBe(1);
  await app.press('Back');
  expect(app.device.keepAwakeTags.size).toBe(0);
});

it('shows the tracking banner when tracking is still limited after starting', async () => {
  const app = await openArField();
  app.device.arPose.tracking = 'limited';
  await app.advance(2000);
  expect(screen.getByText(/^Starting…/)).toBeOnTheScreen();
  await app.advance(4000);
  expect(screen.getByText('Limited tracking – move slowly')).toBeOnTheScreen();
});

describe('sampling', () => {
  it('acceptance check 6: a weak field adds no points at 100 µT, and adds some at 2 µT', async () => {
    const app = await startScan({ arThresholdUt: 100 });
    expect(getPointCount()).toBe(0);
    expect(screen.getByText(/^Nothing above the threshold/)).toBeOnTheScreen();

    app.adjust('Record changes from', -10);
    await app.advance(1000);

    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: '2.0 microtesla' });
    expect(getPointCount()).toBeGreaterThan(5);
  });

  it('acceptance check 7: points keep the sampling position when the camera moves on', async () => {
    const app = await startScan();
    await app.press('Pause');
    app.device.arPose.getPosition = () => ({ x: -7, y: 3, z: 5 });
    await app.advance(1000);
    const { spheres } = app.device.arPose;
    await app.press('Back');

    const points = readScanPoints(app.device.services.documents, getScans(app)[0]);
    // Poses are 2 cm apart, so every third one is at least 5 cm from the last point.
    const expectedPositions = points.map((_, index) => ({
      x: expect.closeTo(points[0].x + index * 0.06, 3),
      y: 1,
      z: -2,
    }));
    expect(points.length).toBeGreaterThan(5);
    expect(points[0].x).toBeLessThan(0.06);
    expect(points).toMatchObject(expectedPositions);
    expect(spheres).toMatchObject(expectedPositions);
  });

  it('acceptance check 8: Pause freezes the count, Resume raises it, Reset zeroes it', async () => {
    const app = await startScan();
    await app.press('Pause');
    const pausedCount = getPointCount();
    await app.advance(1000);
    expect(getPointCount()).toBe(pausedCount);

    await app.press('Resume');
    await app.advance(1000);
    expect(getPointCount()).toBeGreaterThan(pausedCount);

    await app.press('Reset');
    await app.chooseAction('Reset');
    expect(getPointCount()).toBe(0);
    expect([app.device.arPose.spheres, getScans(app)]).toEqual([[], []]);
  });

  it.each([
    ['limited', 'Limited tracking – move slowly'],
    ['notAvailable', 'Tracking lost'],
  ])('stores no point while tracking is %s, and shows the banner', async (tracking, banner) => {
    const app = await startScan();
    app.device.arPose.tracking = tracking;
    await app.advance(250);
    const pointCount = getPointCount();
    await app.advance(1000);
    expect(screen.getByText(banner)).toBeOnTheScreen();
    expect(getPointCount()).toBe(pointCount);
  });

  it('keeps scanning after a double tap on Resume', async () => {
    const app = await startScan();
    await app.press('Pause');
    await app.advance(1000);
    await app.press('Resume');
    await app.advance(150);
    await app.press('Pause');
    expect(screen.getByText(/^Scanning/)).toBeOnTheScreen();
  });

  it('takes a new colour range before a scan', async () => {
    const app = await openArField();
    await app.press(/^Colour scale/);
    await app.chooseAction(/^500/);
    expect(screen.getByRole('button', { name: /red is 500 microtesla/ })).toBeOnTheScreen();
  });

  it('stops at 5,000 points with a toast', async () => {
    const app = await startScan({}, 2);
    await app.advance(168_000, 4000);
    await app.run(() => app.device.clock.advance(2000));
    expect(getPointCount()).toBe(5000);
    expect(app.device.announcements).toContain(
      'Scanning stopped. A scan holds up to 5,000 points.',
    );
  });
});

describe('saving', () => {
  it('saves the scan on leaving, and says where it is', async () => {
    const app = await startScan();
    await app.press('Back');
    expect(screen.getByText('Find it in Sessions, under AR scans.')).toBeOnTheScreen();
    expect(getScans(app)).toMatchObject([{ name: 'Scan 1', state: 'saved' }]);
  });

  it('removes the toast at the next navigation', async () => {
    const app = await startScan();
    await app.press('Back');
    await app.advance(1000);
    await app.press(/^Sessions/);
    expect(screen.queryByText('Find it in Sessions, under AR scans.')).toBeNull();
  });

  it('saves the scan and stops the camera when a recording covers the screen', async () => {
    const app = await startScan();
    await app.run(() => app.stores.recorder.start(''));
    await app.press(/^Recording in progress/);
    expect(getScans(app)).toMatchObject([{ state: 'saved' }]);
    expect(app.device.arPose.sessionStartSeconds).toBeNull();
  });

  it('starts a new AR session with "Save and start a new scan"', async () => {
    const app = await startScan();
    await app.press('Save and start a new scan');
    const { arPose, clock } = app.device;
    expect(getScans(app)).toMatchObject([{ state: 'saved' }]);
    expect(arPose.sessionStartSeconds).toBe(clock.getUptimeSeconds());
  });

  it('opens the saved scan with Finish', async () => {
    const app = await startScan();
    await app.press('Finish');
    expect(app.getPathname()).toBe(`/scans/${getScans(app)[0].id}`);
  });

  it('saves the scan when the AR session fails, and offers a new one', async () => {
    const app = await startScan();
    app.device.arPose.failSession();
    await app.advance(250);
    expect(getScans(app)).toMatchObject([{ state: 'saved' }]);
    await app.press('Start a new scan');
    expect(getPointCount()).toBe(0);
  });

  it('asks before a new baseline ends a scan that has points', async () => {
    const app = await startScan();
    await app.press('Set baseline');
    expect(getScans(app)).toMatchObject([{ state: 'recording' }]);

    await app.chooseAction('Save and set baseline');

    expect(getScans(app)).toMatchObject([{ state: 'saved' }]);
    expect(screen.getByText(/^Calibrating…/)).toBeOnTheScreen();
  });

  it('pauses and says why when a write fails', async () => {
    const app = await startScan();
    app.device.disk.freeByteCount = 0;
    await app.advance(1000);
    expect(screen.getByText('Points can’t be saved')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Resume' })).toBeOnTheScreen();
  });
});
