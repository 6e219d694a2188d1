import { FakeDevice } from '@dev/fakes/FakeDevice';
import { launchStores } from '@dev/fakes/launchStores';

const flushPromises = () => new Promise((resolve) => setImmediate(resolve));

/** Returns the app with the tone playing at a delta of 50 µT, which is half of the range. */
async function launchTone(device = new FakeDevice()) {
  const stores = await launchStores(device);
  stores.settings.update({ audioEnabled: true });
  const activation = stores.tone.activate();

  async function advance(durationMs) {
    await flushPromises();
    device.clock.advance(durationMs);
  }
  async function applyDelta(deltaUt) {
    device.magnetSource.getField = () => ({ x: 0, y: 0, z: 48 + deltaUt });
    await advance(300);
  }
  await advance(2000);
  await applyDelta(50);
  return { ...stores, device, player: device.tonePlayer, activation, advance, applyDelta };
}

describe('pitch and volume', () => {
  it.each([
    [0, 200],
    [100, 1200],
    [900, 1200],
  ])('plays a delta of %d µT at exactly %d Hz', async (deltaUt, expectedHz) => {
    const { player, applyDelta } = await launchTone();
    await applyDelta(deltaUt);
    expect(player.pitchHz).toBe(expectedHz);
  });

  it.each([
    [0, 0.5, 0],
    [25, 0.5, 0.125],
    [900, 0.8, 0.8],
  ])('plays %d µT with a cap of %d at a volume of %d', async (deltaUt, cap, expected) => {
    const { player, settings, applyDelta } = await launchTone();
    settings.update({ audioMaxVolume: cap });
    await applyDelta(deltaUt);
    expect(player.audibleVolume).toBe(expected);
  });

  it('follows the live range', async () => {
    const { player, settings, advance } = await launchTone();
    settings.setLiveRange(50);
    await advance(300);
    expect([player.pitchHz, player.audibleVolume]).toEqual([1200, 0.5]);
  });

  it.each([20, 50, 100])('changes the rate 5 to 8 times a second at %d Hz', async (rateHz) => {
    const { device, player, settings, advance } = await launchTone();
    settings.update({ sampleRateHz: rateHz });
    device.magnetSource.getField = (time) => ({ x: 0, y: 0, z: 48 + ((time * 270) % 100) });
    player.rateChangeCount = 0;
    await advance(10_000);
    expect(player.rateChangeCount).toBeGreaterThanOrEqual(50);
    expect(player.rateChangeCount).toBeLessThanOrEqual(80);
  });

  it('does not change the rate in a steady field', async () => {
    const { player, advance } = await launchTone();
    player.rateChangeCount = 0;
    await advance(2000);
    expect(player.rateChangeCount).toBe(0);
  });
});

describe('silence', () => {
  it.each([
    ['the screen is left', ({ activation }) => activation.remove()],
    ['audio is switched off', ({ settings }) => settings.update({ audioEnabled: false })],
    ['the app is inactive', ({ device }) => device.setLifecycleState('inactive')],
    ['the app is in the background', ({ device }) => device.setLifecycleState('background')],
  ])('pauses at a volume of 0 when %s', async (_, act) => {
    const app = await launchTone();
    app.measurement.subscribe();
    act(app);
    await app.advance(500);
    expect(app.player).toMatchObject({ isPlaying: false, volume: 0 });
  });

  it.each(['stalled', 'uncalibrated'])('is silent while the sensor is %s', async (condition) => {
    const { device, player, advance } = await launchTone();
    device.magnetSource.condition = condition;
    await advance(1200);
    expect(player.audibleVolume).toBe(0);
  });

  it('is silent without a baseline', async () => {
    const { player, measurement, advance } = await launchTone();
    measurement.reset();
    await advance(200);
    expect(player.audibleVolume).toBe(0);
  });

  it('does not start if the screen is left during the load', async () => {
    const { player, tone, activation, advance } = await launchTone();
    activation.remove();
    tone.activate().remove();
    await advance(500);
    expect(player.isPlaying).toBe(false);
  });

  it('releases the sensor when the screen is left', async () => {
    const { device, activation } = await launchTone();
    activation.remove();
    expect(device.magnetSource.subscriptionCount).toBe(0);
  });
});

describe('return', () => {
  it('restores the pitch and the volume after the background', async () => {
    const { device, player, advance } = await launchTone();
    const { pitchHz } = player;
    device.suspend(60_000);
    player.setPlaybackRate(1);
    await advance(500);
    expect([player.pitchHz, player.audibleVolume]).toEqual([pitchHz, 0.25]);
  });

  it('restores the volume after a stall', async () => {
    const { device, player, advance } = await launchTone();
    device.magnetSource.condition = 'stalled';
    await advance(4000);
    device.magnetSource.condition = 'normal';
    await advance(300);
    expect(player.audibleVolume).toBe(0.25);
  });

  it('keeps playing if a screen activates it before the previous one releases it', async () => {
    const { player, tone, activation, advance } = await launchTone();
    tone.activate();
    activation.remove();
    await advance(300);
    expect(player.audibleVolume).toBe(0.25);
  });
});

describe('failure', () => {
  function createFailingDevice() {
    const device = new FakeDevice();
    device.tonePlayer.shouldFailToLoad = true;
    return device;
  }

  it('switches audio off with one notice if the load fails', async () => {
    const { settings, noticeStore } = await launchTone(createFailingDevice());
    expect(settings.store.getState().audioEnabled).toBe(false);
    expect(noticeStore.getState().notices).toEqual([{ kind: 'audio-failed' }]);
  });

  it('loads again when audio is switched back on', async () => {
    const { player, settings, advance } = await launchTone(createFailingDevice());
    player.shouldFailToLoad = false;
    settings.update({ audioEnabled: true });
    await advance(300);
    expect(player.isPlaying).toBe(true);
  });

  it('switches audio off if the audio session cannot be activated', async () => {
    const device = new FakeDevice();
    device.tonePlayer.play = () => {
      throw new Error('Session activation failed.');
    };
    const { settings } = await launchTone(device);
    expect(settings.store.getState().audioEnabled).toBe(false);
  });
});
