import { fireEvent, screen } from '@testing-library/react-native';

import { COLORS } from '@/design/tokens';
import { launchStores } from '@dev/fakes/launchStores';
import { renderApp } from '@dev/testing/renderApp';

it('applies the sample rate to the sensor', async () => {
  const app = await renderApp('/settings');
  await app.press('100 Hz', 'radio');
  await app.press('Back');
  await app.press('Vision');
  expect(app.device.magnetSource.requestedRateHz).toBe(100);
});

it('keeps the default range and the volume cap for the next launch', async () => {
  const app = await renderApp('/settings');
  app.adjust('Default range', 2);
  app.adjust('Audio volume cap', -4);
  await app.run();

  const { settings } = await launchStores(app.device.restart());

  expect(settings.store.getState()).toMatchObject({ rangeUt: 500, audioMaxVolume: 0.3 });
});

it('switches to the dark theme', async () => {
  const app = await renderApp('/settings');
  await app.press('Dark', 'radio');
  expect(screen.getByText('Settings')).toHaveStyle({ color: COLORS.dark.textPrimary });
});

it('applies the appearance to what iOS draws', async () => {
  const app = await renderApp('/settings');
  await app.press('Dark', 'radio');
  expect(app.device.systemAppearance).toBe('dark');
});

it('plays no haptic once haptics are off', async () => {
  const app = await renderApp('/settings');
  await app.press('20 Hz', 'radio');
  fireEvent(screen.getByLabelText('Haptics'), 'valueChange', false);
  await app.press('100 Hz', 'radio');
  expect(app.device.playedHaptics).toEqual(['selection']);
});

it('disables the sample rate during a recording', async () => {
  const app = await renderApp('/settings');
  await app.run(() => app.stores.recorder.start(''));
  expect(screen.getByRole('radio', { name: '100 Hz' })).toBeDisabled();
  expect(screen.getByText('Stop the recording to change the rate.')).toBeOnTheScreen();
});

it('says so when a setting cannot be saved', async () => {
  const app = await renderApp('/settings');
  app.device.disk.freeByteCount = 0;
  await app.press('20 Hz', 'radio');
  expect(screen.getByText('Couldn’t save your settings')).toBeOnTheScreen();
});

it('opens the limits from About, and returns', async () => {
  const app = await renderApp('/settings');
  await app.press('What it can and can’t measure');
  expect(screen.getByText('Repeat your pass')).toBeOnTheScreen();
  await app.press('I understand');
  expect(app.getPathname()).toBe('/settings');
});
