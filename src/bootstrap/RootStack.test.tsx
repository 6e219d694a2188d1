import { screen } from '@testing-library/react-native';

import { FakeDevice } from '@dev/fakes/FakeDevice';
import { createDevice, createDeviceWith, recordDelta, renderApp } from '@dev/testing/renderApp';

describe('first launch', () => {
  it('acceptance check 1: shows the limits, and then an empty Sessions', async () => {
    const app = await renderApp('/', new FakeDevice());
    expect(screen.getByText('Not calibrated equipment')).toBeOnTheScreen();

    await app.press('I understand');
    await app.press(/^Sessions/);

    expect(screen.getByText('No recordings yet – start one from Data')).toBeOnTheScreen();
  });

  it('opens on Home after the limits were acknowledged', async () => {
    const firstRun = await renderApp('/', new FakeDevice());
    await firstRun.press('I understand');
    screen.unmount();

    await renderApp('/', firstRun.device.restart());

    expect(screen.getByRole('button', { name: 'Vision' })).toBeOnTheScreen();
  });

  it('shows the limits before a linked screen', async () => {
    await renderApp('/vision', new FakeDevice());
    expect(screen.getByRole('button', { name: 'I understand' })).toBeOnTheScreen();
  });
});

it('leads from an unknown route to Home', async () => {
  const app = await renderApp('/no/such/route');
  expect(app.getPathname()).toBe('/');
});

it('leads back to Home from a screen that was opened by a link', async () => {
  const app = await renderApp('/settings');
  await app.press('Back');
  expect(app.getPathname()).toBe('/');
});

it('offers a way back to Home when a screen throws', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const app = await renderApp();
  app.device.arPose.isSupported = () => {
    throw new Error('The native module is missing.');
  };

  await app.press('AR Field');
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  await app.press('Back to Home');

  expect(screen.getByRole('button', { name: 'Vision' })).toBeOnTheScreen();
  consoleError.mockRestore();
});

it('shows an error again after a later toast has covered it', async () => {
  const app = await renderApp();
  await app.run(() => app.stores.toasts.show({ title: 'Recording stopped', isError: true }));
  await app.run(() => app.stores.toasts.show({ title: 'Scan 1 saved' }));
  expect(screen.getByText('Scan 1 saved')).toBeOnTheScreen();

  await app.advance(5000);

  expect(screen.getByText('Recording stopped')).toBeOnTheScreen();
});

describe('without a magnetometer', () => {
  it.each(['/', '/vision', '/ar', '/data', '/sessions', '/settings', '/limits'])(
    'says so on %s',
    async (path) => {
      const device = createDevice();
      device.magnetSource.isPresent = false;
      await renderApp(path, device);
      expect(screen.getByText('Magnetometer unavailable')).toBeOnTheScreen();
    },
  );

  it('still shares a saved recording', async () => {
    const device = await createDeviceWith((stores, first) => recordDelta(stores, first, 'Wall'));
    device.magnetSource.isPresent = false;
    const app = await renderApp('/sessions', device);

    await app.press(/^Wall/);
    await app.press('Share CSV');

    expect(device.sharedFiles).toMatchObject([{ fileName: 'Wall.csv' }]);
  });
});
