import { captureState, scrollToEnd } from './captureState';

async function startRecording(app) {
  await app.press('Start recording');
  await app.enterName('Hallway wall', 'Start');
  await app.advance(12_400);
}

async function setSensorCondition(app, condition) {
  await app.run(({ device }, value) => (device.magnetSource.condition = value), condition);
  await app.advance(3500);
}

async function showMagnet(app, distanceM) {
  await app.advance(1400);
  for (const factor of [3, 2, 1.5, 1.2, 1]) {
    await app.setMagnetDistance(distanceM * factor);
    await app.advance(40);
  }
  await app.advance(300);
}

captureState('limits-first-launch', '/', 'first-launch');
captureState('limits-from-about', '/limits', 'empty');
captureState('home-empty', '/', 'empty');
captureState('home', '/', 'library');
captureState('home-no-magnetometer', '/', 'library,no-magnetometer');
captureState('home-recording', '/data', 'empty', async (app) => {
  await startRecording(app);
  await app.press('Back');
});
captureState('crash', '/', 'empty', async (app) => {
  await app.run(({ device }) => (device.arPose.isSupported = undefined));
  await app.press('AR Field');
});
captureState('settings', '/settings', 'empty');
captureState('settings-end', '/settings', 'empty', scrollToEnd);

captureState('vision-calibrating', '/vision', 'empty', (app) => app.advance(500));
captureState('vision-idle', '/vision', 'empty', (app) => app.advance(1400));
captureState('vision-weak', '/vision', 'empty', (app) => showMagnet(app, 0.125));
captureState('vision-medium', '/vision', 'empty', (app) => showMagnet(app, 0.066));
captureState('vision-strong', '/vision', 'empty', async (app) => {
  await app.press('Audio', 'switch');
  await showMagnet(app, 0.058);
});
captureState('vision-extreme', '/vision', 'empty', (app) => showMagnet(app, 0.019));
captureState('vision-figure-8', '/vision', 'empty', (app) =>
  setSensorCondition(app, 'uncalibrated'),
);
captureState('vision-sensor-timeout', '/vision', 'empty', (app) =>
  setSensorCondition(app, 'stalled'),
);
captureState('vision-step-change', '/vision', 'empty', async (app) => {
  await app.advance(1400);
  await app.run(({ simulator }) => (simulator.offsetUt = 17));
  await app.advance(400);
});
captureState('vision-audio-failed', '/vision', 'empty', async (app) => {
  await app.run(({ device }) => (device.tonePlayer.shouldFailToLoad = true));
  await app.advance(1400);
  await app.press('Audio', 'switch');
});
captureState('vision-reset', '/vision', 'empty', (app) => app.press('Reset'));
captureState('vision-no-magnetometer', '/vision', 'no-magnetometer');

captureState('data', '/data', 'empty', (app) => app.advance(12_400));
captureState('data-extreme', '/data', 'empty', (app) => showMagnet(app, 0.019));
captureState('data-sensor-timeout', '/data', 'empty', (app) => setSensorCondition(app, 'stalled'));
captureState('data-explanation', '/data', 'empty', async (app) => {
  await app.advance(12_400);
  await app.press(/^Vector change/);
});
captureState('data-name', '/data', 'empty', (app) => app.press('Start recording'));
captureState('data-name-too-long', '/data', 'empty', async (app) => {
  await app.press('Start recording');
  await app.page.getByRole('textbox').fill('A very long name '.repeat(4));
});
captureState('data-recording', '/data', 'empty', async (app) => {
  await startRecording(app);
  await app.press('Add marker');
});
captureState('data-disk-full', '/data', 'empty', async (app) => {
  await startRecording(app);
  await app.run(({ device }) => (device.disk.freeByteCount = 0));
  await app.advance(1000);
});
captureState('data-spectrum', '/data', 'empty', async (app) => {
  await app.setMagnetDistance(1);
  await app.run(({ simulator }) => (simulator.mainsAmplitudeUt = 5));
  await app.press('Spectrum', 'radio');
  await app.press('100 Hz', 'radio');
  await app.advance(8000);
});
captureState('data-spectrum-collecting', '/data', 'empty', (app) => app.press('Spectrum', 'radio'));
