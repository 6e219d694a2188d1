import { fireEvent, screen } from '@testing-library/react-native';

import { DOCUMENTS_URI } from '@dev/fakes/FakeDevice';
import { createDeviceWith, recordDelta, renderApp } from '@dev/testing/renderApp';

async function openWithSessions(names, path = '/sessions') {
  const device = await createDeviceWith((stores, first) =>
    names.forEach((name) => recordDelta(stores, first, name, 500)),
  );
  return renderApp(path, device);
}

const getRows = (role = 'button') => screen.queryAllByRole(role, { name: /rows$/ });

function performDeleteAction(name) {
  fireEvent(screen.getByRole('button', { name }), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
}

it('lists the newest recording first, with its time, duration and row count', async () => {
  await openWithSessions(['Older', 'Newer']);
  expect(getRows().map(({ props }) => props.accessibilityLabel)).toEqual([
    expect.stringMatching(/^Newer, Today \d\d:\d\d · 0:0[01] · 2\d\srows$/),
    expect.stringMatching(/^Older, /),
  ]);
});

it('shows the count on Home', async () => {
  await openWithSessions(['First', 'Second'], '/');
  expect(screen.getByText('2 recordings')).toBeOnTheScreen();
});

it('renders only the visible rows of a long list', async () => {
  await openWithSessions(Array.from({ length: 100 }, (_, index) => `Wall ${index}`));
  expect(getRows().length).toBeLessThan(20);
});

it('acceptance check 11: a confirmed delete removes the row and its files', async () => {
  const app = await openWithSessions(['Wall']);

  performDeleteAction(/^Wall/);
  await app.chooseAction('Delete');

  expect(getRows()).toEqual([]);
  expect([...app.device.disk.files.keys()]).toEqual([]);
});

it('keeps the recording when the delete is cancelled', async () => {
  const app = await openWithSessions(['Wall']);
  performDeleteAction(/^Wall/);
  await app.chooseAction('Cancel');
  expect(getRows()).toHaveLength(1);
});

it('offers no delete action for the active recording', async () => {
  const app = await openWithSessions([]);
  await app.run(() => app.stores.recorder.start('Live'));
  const row = screen.getByRole('button', { name: /^Live, Recording/ });
  expect(row.props.accessibilityActions).toBeUndefined();
});

it('shows a recording that a kill ended as interrupted', async () => {
  const device = await createDeviceWith(({ recorder }, first) => {
    recorder.start('Wall');
    first.clock.advance(2500);
  });
  await renderApp('/sessions', device);
  expect(screen.getByRole('button', { name: /^Wall, Interrupted/ })).toBeOnTheScreen();
  expect(screen.getByText('“Wall” was interrupted')).toBeOnTheScreen();
});

it('marks an entry whose file is missing', async () => {
  const device = await createDeviceWith((stores, first) => {
    first.disk.files.delete(`${DOCUMENTS_URI}/${recordDelta(stores, first, 'Wall').filePath}`);
  });
  const app = await renderApp('/sessions', device);
  await app.press(/^Wall, File missing/);
  expect(screen.getByText('The file is missing')).toBeOnTheScreen();
});

describe('selecting passes', () => {
  it('needs two recordings', async () => {
    const app = await openWithSessions(['First', 'Second']);
    await app.press('Compare');
    await app.press(/^First/, 'checkbox');
    expect(screen.getByRole('button', { name: 'Select 2 to 5 recordings' })).toBeDisabled();
  });

  it('does not count the active recording', async () => {
    const app = await openWithSessions(['First']);
    await app.run(() => app.stores.recorder.start('Live'));
    expect(screen.queryByRole('button', { name: 'Compare' })).toBeNull();
  });

  it('allows five recordings at most', async () => {
    const app = await openWithSessions(['A', 'B', 'C', 'D', 'E', 'F']);
    await app.press('Compare');
    for (const name of 'ABCDE') await app.press(new RegExp(`^${name},`), 'checkbox');
    expect(screen.getByRole('checkbox', { name: /^F,/ })).toBeDisabled();
  });
});
