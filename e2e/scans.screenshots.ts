import { captureState } from './captureState';

async function runScan(app, durationMs) {
  await app.advance(1500);
  await app.press('Start');
  await app.advance(durationMs);
}

const scanWithTracking = (tracking) => async (app) => {
  await runScan(app, 10_500);
  await app.run(({ device }, value) => (device.arPose.tracking = value), tracking);
  await app.advance(300);
};

async function openScan(app, name) {
  await app.press('AR scans', 'radio');
  await app.press(name);
}

captureState('ar-permission', '/ar', 'empty');
captureState('ar-denied', '/ar', 'camera-denied');
captureState('ar-unsupported', '/ar', 'ar-unsupported');
captureState('ar-calibrating', '/ar', 'camera-granted', (app) => app.advance(300));
captureState('ar-starting', '/ar', 'camera-granted', async (app) => {
  await app.run(({ device }) => (device.arPose.tracking = 'limited'));
  await app.advance(1500);
});
captureState('ar-full', '/ar', 'camera-granted', async (app) => {
  await runScan(app, 0);
  await app.run(({ device, simulator }) => {
    simulator.offsetUt = 8;
    device.arPose.getPosition = (seconds) => ({
      x: 0.45 * Math.sin(seconds * 11),
      y: 0.4 * Math.sin(seconds * 7.3),
      z: 0.3 * Math.sin(seconds * 5.1),
    });
    device.clock.advance(240_000);
  });
  await app.advance(1000);
});
captureState('ar-ready', '/ar', 'camera-granted', (app) => app.advance(1500));
captureState('ar-below-threshold', '/ar', 'camera-granted', (app) => runScan(app, 300));
captureState('ar-scanning', '/ar', 'camera-granted', (app) => runScan(app, 32_500));
captureState('ar-paused', '/ar', 'camera-granted', async (app) => {
  await runScan(app, 21_500);
  await app.press('Pause');
});
captureState('ar-limited', '/ar', 'camera-granted', scanWithTracking('limited'));
captureState('ar-lost', '/ar', 'camera-granted', scanWithTracking('notAvailable'));
captureState('ar-disk-full', '/ar', 'camera-granted', async (app) => {
  await runScan(app, 7500);
  await app.run(({ device }) => (device.disk.freeByteCount = 0));
  await app.advance(3500);
});
captureState('ar-failed', '/ar', 'camera-granted', async (app) => {
  await runScan(app, 6000);
  await app.run(({ device }) => device.arPose.failSession());
  await app.advance(100);
});

captureState('scans-empty', '/sessions', 'empty', (app) => app.press('AR scans', 'radio'));
captureState('scans', '/sessions', 'unusual-library,library', (app) =>
  app.press('AR scans', 'radio'),
);
captureState('scan-3d', '/sessions', 'library', (app) => openScan(app, /^Speaker magnet/));
captureState('scan-front-selected', '/sessions', 'library', async (app) => {
  await openScan(app, /^Speaker magnet/);
  await app.press('Front', 'radio');
  await app.page.getByRole('img', { name: /^Point cloud/ }).tap();
});
captureState('scan-top-long-name', '/sessions', 'unusual-library', async (app) => {
  await openScan(app, /^Behind the bookshelf/);
  await app.press('Top', 'radio');
});
captureState('scan-missing', '/sessions', 'unusual-library', (app) => openScan(app, /^Radiator/));
captureState('scan-unreadable', '/sessions', 'library', async (app) => {
  await app.run(({ device: { disk } }) => {
    const uri = [...disk.files.keys()].find((key) => /scans.*csv$/.test(key));
    disk.setContent(uri, 'damaged');
  });
  await openScan(app, /^Speaker magnet/);
});
