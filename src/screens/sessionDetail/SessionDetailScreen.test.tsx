import { fireEvent, screen } from '@testing-library/react-native';

import { getSummaryPath } from '@/sessions/summaryFile';
import { DOCUMENTS_URI } from '@dev/fakes/FakeDevice';
import { createDeviceWith, recordDelta, renderApp, setDelta } from '@dev/testing/renderApp';

const getSpike = (seconds) => (Math.abs(seconds - 2) < 0.005 ? 40 : 0);

async function openSession(record = (stores, device) => recordDelta(stores, device, 'Wall')) {
  const app = await renderApp('/sessions', await createDeviceWith(record));
  await app.press(/^Wall/);
  return app;
}

const openLongSession = () =>
  openSession((stores, device) => recordDelta(stores, device, 'Wall', 120_000, getSpike));

const getSharedText = ({ device }) => device.disk.getText(device.sharedFiles.at(-1).uri);
const getCursorText = () =>
  screen.getByRole('adjustable', { name: 'Cursor' }).props['aria-valuetext'];

describe('content', () => {
  it('shows the first 20 rows', async () => {
    await openSession();
    expect(screen.getAllByRole('row')).toHaveLength(20);
  });

  it('starts with the cursor on a one-sample spike of a long recording', async () => {
    await openLongSession();
    expect(getCursorText()).toMatch(/^88\.0 microtesla at 1\.9\d\ss$/);
  });

  it('zooms down to single samples', async () => {
    const app = await openLongSession();
    while (!screen.getByRole('button', { name: 'Zoom in' }).props.accessibilityState.disabled) {
      await app.press('Zoom in');
    }
    // Five samples in 100 ms, and one beyond each edge.
    expect(screen.getByTestId('chart-line').props.d.split('L').length).toBeLessThanOrEqual(8);
  });

  it('gives the statistics of the visible part', async () => {
    const app = await openLongSession();
    expect(screen.getByText('88.0')).toBeOnTheScreen();
    await app.press('Zoom in');
    await app.press('Later');
    expect(screen.queryByText('88.0')).toBeNull();
  });

  it('returns to the whole recording with "Show all"', async () => {
    const app = await openLongSession();
    await app.press('Zoom in');
    await app.press('Show all');
    expect(screen.getByRole('button', { name: 'Zoom out' })).toBeDisabled();
  });

  it('draws one line for each axis', async () => {
    const app = await openSession();
    await app.press('X Y Z', 'radio');
    expect(screen.getAllByTestId('chart-line')).toHaveLength(3);
  });

  it('names the part of the recording that the spectrum covers', async () => {
    const app = await openLongSession();
    await app.press('Spectrum', 'radio');
    expect(screen.getByText(/^Spectrum of 57\.\d s to 1:02\.\d$/)).toBeOnTheScreen();
  });

  it('rebuilds a missing summary, with progress, and then shows the chart', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
    const app = await openSession((stores, device) => {
      const { id } = recordDelta(stores, device, 'Wall', 120_000, getSpike);
      device.disk.files.delete(`${DOCUMENTS_URI}/${getSummaryPath(id, 0)}`);
    });
    expect(screen.getByRole('progressbar')).toBeOnTheScreen();

    await app.advance(2000);

    expect(getCursorText()).toMatch(/^88\.0 microtesla/);
    consoleError.mockRestore();
  });
});

describe('actions', () => {
  it('renames the recording', async () => {
    const app = await openSession();
    await app.press('Rename');
    await app.enterName('Name', '  Стена 🧲 ', 'Save');
    expect(screen.getByRole('heading', { name: 'Стена 🧲' })).toBeOnTheScreen();
  });

  it('rejects a blank name beside the field', async () => {
    const app = await openSession();
    await app.press('Rename');
    await app.enterName('Name', '  ', 'Save');
    expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
  });

  it('returns to Sessions after a delete', async () => {
    const app = await openSession();
    await app.press('Delete');
    await app.chooseAction('Delete');
    expect(screen.getByText('No recordings yet – start one from Data')).toBeOnTheScreen();
  });
});

describe('sharing', () => {
  it('acceptance check 10: offers a .csv file', async () => {
    const app = await openSession();
    await app.press('Share CSV');
    expect(app.device.sharedFiles).toMatchObject([{ fileName: 'Wall.csv', mimeType: 'text/csv' }]);
  });

  it('remembers the semicolon format', async () => {
    const app = await openSession();
    await app.press('Choose format');
    await app.chooseAction('semicolons');
    await app.advance(500);

    await app.press('Share CSV (semicolons)');
    await app.advance(500);

    expect(app.device.sharedFiles).toHaveLength(2);
    expect(getSharedText(app)).toContain(';0,000;0,000;-48,000;48,000;');
  });

  it('shares nothing when a conversion is cancelled', async () => {
    const app = await openLongSession();
    await app.press('Choose format');
    await app.chooseAction('semicolons');

    await app.press('Cancel');
    await app.advance(2000);

    expect(app.device.sharedFiles).toEqual([]);
    expect(screen.queryByRole('progressbar')).toBeNull();
  });

  it('shows an error when sharing is unavailable', async () => {
    const app = await openSession();
    app.device.isSharingAvailable = false;
    await app.press('Share CSV');
    expect(screen.getByText('Sharing isn’t available')).toBeOnTheScreen();
  });

  it('shows an error when the copy fails', async () => {
    const app = await openSession();
    app.device.disk.freeByteCount = 100;
    await app.press('Share CSV');
    expect(screen.getByText('Couldn’t prepare the file')).toBeOnTheScreen();
  });
});

describe('markers', () => {
  const openWithMarker = () =>
    openSession(({ recorder }, device) => {
      recorder.start('Wall');
      device.clock.advance(1500);
      setDelta(device, 12);
      device.clock.advance(1500);
      recorder.addMarker();
      recorder.stop();
    });

  it('shares a labelled marker as a table', async () => {
    const app = await openWithMarker();
    await app.press(/Add a label/);
    await app.enterName('Label', '5 cm', 'Save');

    await app.press('Share markers');
    await app.chooseAction('standard');

    expect(getSharedText(app)).toContain(',"5 cm",0.000,0.000,-60.000,60.000,12.000,12.000,0.000');
  });

  it('deletes a marker after a confirmation', async () => {
    const app = await openWithMarker();
    await app.press(/Add a label/);
    fireEvent.press(screen.getByRole('button', { name: 'Delete marker' }));
    await app.chooseAction('Delete');
    expect(screen.queryByText('Markers')).toBeNull();
  });
});
