import { screen } from '@testing-library/react-native';

import { createDevice, renderApp, setDelta } from '@dev/testing/renderApp';

async function openCalibrated(settings = {}) {
  const app = await renderApp('/', createDevice(settings));
  await app.press('Vision');
  await app.advance(1500);
  return app;
}

async function holdDelta(app, deltaUt) {
  setDelta(app.device, deltaUt);
  await app.advance(500);
}

const getDisc = (part) => screen.getByTestId(`disc-${part}`, { includeHiddenElements: true });

describe('the disc', () => {
  it('acceptance check 2: turns from blue to full red as the delta reaches the range', async () => {
    const app = await openCalibrated({ rangeUt: 50 });
    expect(getDisc('color')).toHaveAnimatedStyle({ backgroundColor: 'rgb(37, 106, 244)' });

    await holdDelta(app, 60);

    expect(screen.getByLabelText('Change from baseline, 60.0 microtesla')).toBeOnTheScreen();
    expect(getDisc('color')).toHaveAnimatedStyle({ backgroundColor: 'rgb(244, 37, 37)' });
    expect(getDisc('size')).toHaveAnimatedStyle({ transform: [{ scale: 1 }] });
  });

  it('acceptance check 3: turns bluer when the range changes from 50 to 500', async () => {
    const app = await openCalibrated({ rangeUt: 50 });
    await holdDelta(app, 25);
    expect(getDisc('color')).toHaveAnimatedStyle({ backgroundColor: 'rgb(71, 244, 37)' });

    app.adjust('Range', 3);
    await app.advance(250);

    expect(screen.getByText('Range 500 µT')).toBeOnTheScreen();
    expect(getDisc('color')).toHaveAnimatedStyle({ backgroundColor: 'rgb(37, 144, 244)' });
  });

  it('suggests a lower range until the field has changed visibly', async () => {
    const app = await openCalibrated();
    expect(screen.getByText(/lower the range/)).toBeOnTheScreen();
    setDelta(app.device, (seconds) => 20 * seconds);
    await app.advance(1000);
    expect(screen.queryByText(/lower the range/)).toBeNull();
  });

  it('leaves the default range unchanged when its slider moves', async () => {
    const app = await openCalibrated();
    app.adjust('Range', 1);
    expect(app.stores.settings.store.getState().rangeUt).toBe(100);
  });
});

describe('the baseline', () => {
  it('shows "Calibrating…" and no delta during the first second', async () => {
    const app = await renderApp('/vision');
    await app.advance(500);
    expect(screen.getByText(/^Calibrating…/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Change from baseline, no reading')).toBeOnTheScreen();
  });

  it('is replaced by "Set baseline", which keeps the peak', async () => {
    const app = await openCalibrated();
    await holdDelta(app, 4);

    await app.press('Set baseline');
    await app.advance(1250);

    expect(screen.getByText('Baseline 52.0 µT')).toBeOnTheScreen();
    expect(screen.getByLabelText('Peak, 4.0 microtesla')).toBeOnTheScreen();
  });

  it('acceptance check 4: Reset clears the peak, calibrates and sets a new baseline', async () => {
    const app = await openCalibrated();
    await holdDelta(app, 30);

    await app.press('Reset');
    await app.chooseAction('Reset');
    expect(screen.getByLabelText('Peak, 0.0 microtesla')).toBeOnTheScreen();
    expect(screen.getByText(/^Calibrating…/)).toBeOnTheScreen();

    await app.advance(1250);
    expect(screen.getByText('Baseline 78.0 µT')).toBeOnTheScreen();
  });

  it('survives a cancelled Reset', async () => {
    const app = await openCalibrated();
    await app.press('Reset');
    await app.chooseAction('Cancel');
    expect(screen.getByText('Baseline 48.0 µT')).toBeOnTheScreen();
  });
});

describe('audio', () => {
  it('acceptance check 5: pitch and volume rise with the delta, and leaving silences', async () => {
    const app = await openCalibrated();
    const { tonePlayer } = app.device;
    await app.press('Audio', 'switch');
    await holdDelta(app, 20);
    expect(tonePlayer.pitchHz).toBeCloseTo(400, -1);
    expect(tonePlayer.audibleVolume).toBeCloseTo(0.1);

    await holdDelta(app, 100);
    expect(tonePlayer.pitchHz).toBeCloseTo(1200);
    expect(tonePlayer.audibleVolume).toBeCloseTo(0.5);

    await app.press('Back');
    expect(tonePlayer.isPlaying).toBe(false);
  });

  it('is silent while Data covers the screen, and resumes on return', async () => {
    const app = await openCalibrated({ audioEnabled: true });
    await holdDelta(app, 100);

    await app.press('Open Data');
    expect(app.device.tonePlayer.audibleVolume).toBe(0);

    await app.press('Back');
    await app.advance(500);
    expect(app.device.tonePlayer.audibleVolume).toBeCloseTo(0.5);
  });

  it('switches off with a toast when the tone fails to load', async () => {
    const app = await openCalibrated();
    app.device.tonePlayer.shouldFailToLoad = true;
    await app.press('Audio', 'switch');
    expect(screen.getByRole('switch', { name: 'Audio' })).not.toBeChecked();
    expect(screen.getByText('Couldn’t play the tone')).toBeOnTheScreen();
  });
});

describe('hints', () => {
  it('asks for a figure-8 instead of calibrating forever on zero vectors', async () => {
    const device = createDevice();
    device.magnetSource.condition = 'uncalibrated';
    const app = await renderApp('/vision', device);
    await app.advance(1500);
    expect(screen.getByText('Wave phone in a figure-8')).toBeOnTheScreen();
    expect(screen.queryByText(/^Calibrating…/)).toBeNull();
  });

  it('shows no stale value when the sensor stops', async () => {
    const app = await openCalibrated();
    await holdDelta(app, 3);
    app.device.magnetSource.condition = 'stalled';
    await app.advance(3250);
    expect(screen.getByText('The sensor stopped')).toBeOnTheScreen();
    expect(screen.getByLabelText('Change from baseline, no reading')).toBeOnTheScreen();
  });

  it('subscribes again on Retry', async () => {
    const app = await openCalibrated();
    const { magnetSource, clock } = app.device;
    magnetSource.condition = 'stalled';
    await app.advance(3250);
    await app.press('Retry');
    expect(magnetSource.subscriptionStartSeconds).toBe(clock.getUptimeSeconds());
  });

  it('offers to dismiss a one-sample step', async () => {
    const app = await openCalibrated();
    await holdDelta(app, 17);
    expect(screen.getByText('The reading jumped')).toBeOnTheScreen();
    await app.press('Dismiss');
    expect(screen.queryByText('The reading jumped')).toBeNull();
  });
});

it('holds the sensor and keeps the screen awake only while it has focus', async () => {
  const app = await openCalibrated();
  const { keepAwakeTags, magnetSource } = app.device;
  expect([keepAwakeTags.size, magnetSource.subscriptionCount]).toEqual([1, 1]);
  await app.press('Back');
  expect([keepAwakeTags.size, magnetSource.subscriptionCount]).toEqual([0, 0]);
});

it('speaks a changing delta in words at most every 3 s', async () => {
  const app = await openCalibrated();
  setDelta(app.device, (seconds) => seconds * 10);
  await app.advance(7500);
  expect(app.device.announcements).toEqual([
    expect.stringMatching(/^\d microtesla, low$/),
    expect.stringMatching(/^3\d microtesla, medium$/),
    expect.stringMatching(/^6\d microtesla, (medium|high)$/),
  ]);
});
