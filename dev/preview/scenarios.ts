import { SETTINGS_KEY } from '@/settings/SettingsStore';
import { FakeDevice } from '@dev/fakes/FakeDevice';

import { recordLongSession, recordSampleLibrary, recordUnusualLibrary } from './sampleData';

/** Each one stores data in an earlier run of the app. */
const STORED_DATA_SCENARIOS: Record<string, (device: FakeDevice) => Promise<FakeDevice>> = {
  library: recordSampleLibrary,
  'unusual-library': recordUnusualLibrary,
  'long-recording': recordLongSession,
};

const DEVICE_SCENARIOS: Record<string, (device: FakeDevice) => void> = {
  empty: () => {},
  'first-launch': (device) => device.keyValueStorage.values.delete(SETTINGS_KEY),
  'no-magnetometer': (device) => (device.magnetSource.isPresent = false),
  'camera-granted': (device) => (device.arPose.permission = 'granted'),
  'camera-denied': (device) => (device.arPose.permission = 'denied'),
  'ar-unsupported': (device) => (device.arPose.hasArKit = false),
  'corrupt-storage': ({ keyValueStorage: { values } }) =>
    values.forEach((_, key) => values.set(key, '{"trunc')),
};

export const SCENARIO_NAMES = Object.keys({ ...DEVICE_SCENARIOS, ...STORED_DATA_SCENARIOS });

/** Returns a new device, past the limits screen, with the named scenarios applied. */
export async function createScenarioDevice(names: readonly string[]): Promise<FakeDevice> {
  const unknownName = names.find((name) => !SCENARIO_NAMES.includes(name));
  if (unknownName !== undefined) {
    throw new Error(`The scenario "${unknownName}" is not one of ${SCENARIO_NAMES.join(', ')}.`);
  }
  let device = new FakeDevice(Date.now());
  for (const name of names) device = (await STORED_DATA_SCENARIOS[name]?.(device)) ?? device;
  device = device.restart(Date.now());
  device.keyValueStorage.values.set(SETTINGS_KEY, JSON.stringify({ limitsAcknowledged: true }));
  names.forEach((name) => DEVICE_SCENARIOS[name]?.(device));
  return device;
}
