import { FakeDevice } from '@dev/fakes/FakeDevice';

import { DEFAULT_SETTINGS } from './settingsSchema';
import { SETTINGS_KEY, SettingsStore } from './SettingsStore';

const CUSTOM_SETTINGS = {
  version: 1,
  sampleRateHz: 100,
  rangeUt: 500,
  audioEnabled: true,
  audioMaxVolume: 0.8,
  arThresholdUt: 20,
  limitsAcknowledged: true,
  appearance: 'dark',
  hapticsEnabled: false,
  csvFormat: 'semicolon',
};

function createSettings(storedText?: string) {
  const device = new FakeDevice();
  if (storedText !== undefined) device.keyValueStorage.values.set(SETTINGS_KEY, storedText);
  const notify = jest.fn();
  return { device, notify, settings: new SettingsStore(device.services, notify) };
}

async function loadSettings(storedText?: string) {
  const { settings } = createSettings(storedText);
  await settings.load();
  return settings;
}

const flushPromises = () => new Promise((resolve) => setImmediate(resolve));

describe('load', () => {
  it('gives the defaults on a fresh install', async () => {
    expect((await loadSettings()).store.getState()).toMatchObject({
      sampleRateHz: 50,
      rangeUt: 100,
      audioEnabled: false,
      audioMaxVolume: 0.5,
      arThresholdUt: 5,
      limitsAcknowledged: false,
    });
  });

  it('starts the live range at the stored range', async () => {
    const settings = await loadSettings(JSON.stringify(CUSTOM_SETTINGS));
    expect(settings.liveRangeStore.getState().rangeUt).toBe(500);
  });

  it.each([
    ['version', 2],
    ['sampleRateHz', 60],
    ['sampleRateHz', '100'],
    ['rangeUt', 19],
    ['rangeUt', 1001],
    ['rangeUt', undefined],
    ['audioEnabled', 1],
    ['audioMaxVolume', -0.1],
    ['audioMaxVolume', 1.1],
    ['arThresholdUt', 0.4],
    ['arThresholdUt', 201],
    ['limitsAcknowledged', 'true'],
    ['appearance', 'sepia'],
    ['hapticsEnabled', null],
    ['csvFormat', {}],
  ])('replaces only %s when it is %j', async (key, value) => {
    const settings = await loadSettings(JSON.stringify({ ...CUSTOM_SETTINGS, [key]: value }));
    expect(settings.store.getState()).toEqual({ ...CUSTOM_SETTINGS, [key]: DEFAULT_SETTINGS[key] });
  });

  it.each(['', '{"rangeUt":5', 'null', '[]', '42'])('gives the defaults for %j', async (text) => {
    expect((await loadSettings(text)).store.getState()).toEqual(DEFAULT_SETTINGS);
  });

  it.each(['rejecting', 'hanging'])('gives the defaults if storage is %s', async (condition) => {
    const { device, settings } = createSettings(JSON.stringify(CUSTOM_SETTINGS));
    device.keyValueStorage.readCondition = condition;
    const loading = settings.load();
    await flushPromises();
    device.clock.advance(2000);
    await loading;
    expect(settings.store.getState()).toEqual(DEFAULT_SETTINGS);
  });
});

describe('update', () => {
  it('persists the change', async () => {
    const { device, settings } = createSettings();
    settings.update(CUSTOM_SETTINGS);
    await flushPromises();
    const reloaded = await loadSettings(device.keyValueStorage.values.get(SETTINGS_KEY));
    expect(reloaded.store.getState()).toEqual(CUSTOM_SETTINGS);
  });

  it('does not persist the live range', async () => {
    const { device, settings } = createSettings();
    settings.setLiveRange(20);
    settings.update({ audioEnabled: true });
    await flushPromises();
    expect(JSON.parse(device.keyValueStorage.values.get(SETTINGS_KEY)).rangeUt).toBe(100);
  });

  it('reports a failed write, and keeps the change for this run', async () => {
    const { device, settings, notify } = createSettings();
    device.disk.freeByteCount = 0;
    settings.update({ rangeUt: 20 });
    await flushPromises();
    expect(notify).toHaveBeenCalledWith({ kind: 'settings-write-failed' });
    expect(settings.store.getState().rangeUt).toBe(20);
  });

  it('ignores the sample rate only while it is locked', () => {
    const { settings } = createSettings();
    const lock = settings.lockSampleRate();
    settings.update({ sampleRateHz: 20 });
    expect(settings.store.getState().sampleRateHz).toBe(50);
    lock.remove();
    settings.update({ sampleRateHz: 20 });
    expect(settings.store.getState().sampleRateHz).toBe(20);
  });
});
