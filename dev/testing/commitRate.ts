import { router } from 'expo-router';

import { createDevice, renderApp, setDelta } from './renderApp';

const SAMPLE_INTERVAL_MS = 10;
const SAMPLES_PER_SECOND = 100;
const SAMPLE_COUNT = 250;

/** Each screen in its busiest state. */
export const LIVE_SCREENS = [
  { name: 'Vision', path: '/vision', prepare: (app) => app.press('Audio', 'switch') },
  { name: 'Data', path: '/data', prepare: (app) => app.run(() => app.stores.recorder.start('')) },
  {
    name: 'Data with the spectrum',
    path: '/data',
    prepare: (app) => app.press('Spectrum', 'radio'),
  },
  { name: 'AR Field', path: '/ar', prepare: (app) => app.press('Start') },
];

async function openLiveScreen({ path, prepare }) {
  const device = createDevice({ sampleRateHz: 100 });
  device.arPose.permission = 'granted';
  device.arPose.getPosition = (seconds) => ({ x: seconds % 1000, y: 0, z: 0 });
  const app = await renderApp(path, device);
  await app.advance(1500);
  setDelta(device, (seconds) => 20 + 8 * Math.sin(seconds * 3));
  await prepare(app);
  await app.advance(1000);
  return app;
}

/** Returns the number of React commits after each sample interval. */
async function countCommits(app) {
  const counts = [];
  for (let index = 0; index < SAMPLE_COUNT; index += 1) {
    app.onCommit.mockClear();
    await app.advance(SAMPLE_INTERVAL_MS);
    counts.push(app.onCommit.mock.calls.length);
  }
  return counts;
}

const computeSum = (values) => values.reduce((total, value) => total + value, 0);

/** Returns the highest number of commits in any one second. */
export async function measureCommitRate(liveScreen) {
  const counts = await countCommits(await openLiveScreen(liveScreen));
  return Math.max(
    ...counts.map((_, index) => computeSum(counts.slice(index, index + SAMPLES_PER_SECOND))),
  );
}

/** Returns the number of commits while the sensor runs and a static screen is on top. */
export async function measureCoveredCommitCount(liveScreen) {
  const app = await openLiveScreen(liveScreen);
  await app.run(() => {
    // The recording bar of the screen on top would commit.
    app.stores.recorder.stop();
    app.stores.measurement.subscribe();
    router.push('/limits');
  });
  // Lets the toast of a saved scan disappear.
  await app.advance(8000);
  return computeSum(await countCommits(app));
}
