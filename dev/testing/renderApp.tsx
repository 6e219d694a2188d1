import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { Profiler } from 'react';
import { ActionSheetIOS } from 'react-native';

import { AppProviders } from '@/bootstrap/AppProviders';
import { SETTINGS_KEY } from '@/settings/SettingsStore';
import { createFakeArView } from '@dev/fakes/createFakeArView';
import { FakeDevice } from '@dev/fakes/FakeDevice';
import { launchStores } from '@dev/fakes/launchStores';

const BASELINE_UT = 48;
const STEP_MS = 250;

/** Returns a device on which the limits have been acknowledged. */
export function createDevice(settings = {}) {
  const device = new FakeDevice();
  const stored = { limitsAcknowledged: true, ...settings };
  device.keyValueStorage.values.set(SETTINGS_KEY, JSON.stringify(stored));
  return device;
}

/** Makes the sensor read `getDeltaUt(seconds since this call)` above the default field. */
export function setDelta(device, deltaUt) {
  const startSeconds = device.clock.getUptimeSeconds();
  const getDeltaUt = typeof deltaUt === 'function' ? deltaUt : () => deltaUt;
  device.magnetSource.getField = (seconds) => ({
    x: 0,
    y: 0,
    z: -BASELINE_UT - getDeltaUt(seconds - startSeconds),
  });
}

/** Runs `store(stores, device)` in one run of the app, and returns the device for the next. */
export async function createDeviceWith(store) {
  const device = createDevice();
  await store(await launchStores(device), device);
  return device.restart();
}

/** Records a session in which the sensor reads `deltaUt`, as `setDelta` takes it. */
export function recordDelta({ recorder }, device, name, durationMs = 3000, deltaUt = 0) {
  setDelta(device, deltaUt);
  recorder.start(name);
  device.clock.advance(durationMs);
  return recorder.stop();
}

/** Renders the whole app, with its real routes, on a fake device. */
export async function renderApp(initialUrl = '/', device = createDevice()) {
  const actionSheet = jest.spyOn(ActionSheetIOS, 'showActionSheetWithOptions');
  actionSheet.mockReset().mockImplementation(() => {});
  device.arPose.View = createFakeArView(device.arPose);
  const stores = await launchStores(device);
  const onCommit = jest.fn();
  const wrapper = ({ children }) => (
    <Profiler id="app" onRender={onCommit}>
      <AppProviders stores={stores}>{children}</AppProviders>
    </Profiler>
  );
  const { getPathname } = renderRouter('./app', { initialUrl, wrapper });

  /** Advances the device and React Native's own timers. React commits after each `stepMs`. */
  async function advance(durationMs, stepMs = STEP_MS) {
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += stepMs) {
      const currentStepMs = Math.min(stepMs, durationMs - elapsedMs);
      await act(async () => {
        device.clock.advance(currentStepMs);
        jest.advanceTimersByTime(currentStepMs);
      });
    }
  }

  /** Runs `operation`, and then the promises that it started. */
  const run = (operation = () => {}) => act(async () => void (await operation()));
  await run();

  const press = (name, role = 'button') =>
    run(() => fireEvent.press(screen.getByRole(role, { name })));

  return {
    device,
    stores,
    onCommit,
    getPathname,
    advance,
    run,
    press,

    getActionSheet: () => actionSheet.mock.lastCall?.[0],

    chooseAction(label) {
      const [{ options }, onSelect] = actionSheet.mock.lastCall;
      const index = options.findIndex((option) => option.match(label));
      expect(index).not.toBe(-1);
      return run(() => onSelect(index));
    },

    async enterName(fieldLabel, name, submitLabel) {
      fireEvent.changeText(screen.getByLabelText(fieldLabel), name);
      await press(submitLabel);
    },

    /** Moves a slider as VoiceOver does, one step at a time. */
    adjust(label, stepCount) {
      const actionName = stepCount > 0 ? 'increment' : 'decrement';
      for (let step = 0; step < Math.abs(stepCount); step += 1) {
        fireEvent(screen.getByRole('adjustable', { name: label }), 'accessibilityAction', {
          nativeEvent: { actionName },
        });
      }
    },
  };
}
