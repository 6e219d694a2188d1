import { fireEvent, screen } from '@testing-library/react-native';

import { DOCUMENTS_URI } from '@dev/fakes/FakeDevice';
import { createDevice, renderApp, setDelta } from '@dev/testing/renderApp';

async function openData(settings = {}) {
  const app = await renderApp('/', createDevice(settings));
  await app.press('Data');
  await app.advance(1500);
  return app;
}

async function startRecording(name = 'Wall') {
  const app = await openData();
  await app.press('Start recording');
  await app.enterName('Name (optional)', name, 'Start');
  return app;
}

const getSessions = (app) => app.stores.sessions.store.getState().entries;

describe('values', () => {
  it('shows each value of a reading', async () => {
    const app = await openData();
    app.device.magnetSource.getField = () => ({ x: 30, y: -40, z: 0 });
    await app.advance(2500);

    const labels = screen.getAllByHintText('Explains this value');
    expect(labels.map(({ props }) => props.accessibilityLabel)).toEqual([
      'Total field |B|, 50.0 microtesla',
      'Bx, 30.0 microtesla',
      'By, −40.0 microtesla',
      'Bz, 0.0 microtesla',
      'Delta, 2.0 µT',
      expect.stringContaining('Vector change, 69.3 µT'),
      'Peak, 2.0 µT',
      'Noise σ, 0.00 µT',
      'Sample rate, 50 Hz',
      expect.stringContaining('AC activity, 0.00, experimental, Indicative only.'),
      'Baseline, 48.0 µT',
    ]);
  });

  it.each([
    [20, /50\sHz mains is unreliable and 60\sHz mains is invisible/],
    [50, /At this rate 50\sHz mains is invisible\./],
    [100, /At this rate 50\sHz mains is unreliable\./],
  ])('names the mains that AC activity misses at %i Hz', async (sampleRateHz, expectedText) => {
    await openData({ sampleRateHz });
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('names the same mains while the measured rate is still climbing', async () => {
    const app = await renderApp('/data');
    await app.advance(500);
    expect(screen.getByText(/At this rate 50\sHz mains is invisible\./)).toBeOnTheScreen();
  });

  it('explains a value when it is tapped', async () => {
    const app = await openData();
    await app.press(/^Noise σ/);
    expect(screen.getByText(/as a standard deviation/)).toBeOnTheScreen();
  });

  it('breaks the trace at a gap', async () => {
    const app = await openData();
    await app.run(() => app.device.suspend(2000));
    await app.advance(1000);
    expect(screen.getByTestId('chart-line').props.d.match(/M/g)).toHaveLength(2);
  });
});

describe('the spectrum', () => {
  it('shows 60 Hz mains at 40 Hz after the rate is changed to 100 Hz', async () => {
    const app = await openData();
    setDelta(app.device, (seconds) => 5 * Math.sin(2 * Math.PI * 60 * seconds));
    await app.press('Spectrum', 'radio');
    await app.press('100 Hz', 'radio');
    await app.advance(6000);
    expect(screen.getByText(/^4\.\d\d µT at 40\.0 Hz$/)).toBeOnTheScreen();
  });

  it('marks both mains frequencies', async () => {
    const app = await openData({ sampleRateHz: 100 });
    await app.press('Spectrum', 'radio');
    await app.advance(500);
    expect(screen.getAllByText(/^Mains [56]0$/)).toHaveLength(2);
  });
});

describe('recording', () => {
  it('acceptance check 9: 10 s at 50 Hz give about 500 rows under the exact header', async () => {
    const app = await startRecording();
    await app.advance(10_000);
    await app.press(/^Stop · 0:10 · \d+\srows$/);

    const [session] = getSessions(app);
    const [header, ...rows] = app.device.disk
      .getText(`${DOCUMENTS_URI}/${session.filePath}`)
      .trimEnd()
      .split('\n');
    expect(header).toBe(
      'timestamp_iso,t_ms,bx_ut,by_ut,bz_ut,magnitude_ut,delta_ut,noise_ut,ac_activity',
    );
    expect(rows.length).toBeCloseTo(500, -1);
    expect(app.getPathname()).toBe(`/sessions/${session.id}`);
  });

  it('gives a blank name a numbered default', async () => {
    const app = await startRecording('   ');
    expect(getSessions(app)).toMatchObject([{ name: 'Recording 1' }]);
  });

  it('does not start with a name of 61 characters, and says why', async () => {
    const app = await startRecording('🧲'.repeat(61));
    expect(screen.getByText('Use 60 characters or fewer.')).toBeOnTheScreen();
    expect(getSessions(app)).toEqual([]);
  });

  it('keeps the typed name when the disk is full', async () => {
    const app = await openData();
    app.device.disk.freeByteCount = 0;
    await app.press('Start recording');
    await app.enterName('Name (optional)', 'Wall', 'Start');
    expect(screen.getByText(/^Couldn’t save\./)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Wall')).toBeOnTheScreen();
  });

  it('carries on when the second tap of a double tap on Start lands on Stop', async () => {
    const app = await startRecording();
    await app.advance(150);
    await app.press(/^Stop/);
    expect(getSessions(app)).toMatchObject([{ state: 'recording' }]);
  });

  it('discards an empty recording with a toast', async () => {
    const app = await startRecording();
    app.device.magnetSource.condition = 'stalled';
    await app.advance(1000);
    await app.press(/^Stop/);
    expect(screen.getByText('Nothing was recorded')).toBeOnTheScreen();
    expect(getSessions(app)).toEqual([]);
  });

  it('shows on another screen, which leads back to it', async () => {
    const app = await startRecording();
    await app.press('Back');
    await app.advance(2000);
    expect(screen.getByText(/^Recording · 0:02 · \d+ rows$/)).toBeOnTheScreen();

    await app.press(/^Recording in progress/);

    expect(app.getPathname()).toBe('/data');
  });

  it('tells the user about the gap after the background', async () => {
    const app = await startRecording();
    await app.run(() => app.device.suspend(42_000));
    expect(screen.getByText(/there is a gap of 0:42/)).toBeOnTheScreen();
  });

  it('shows a write error until it is dismissed', async () => {
    const app = await startRecording();
    await app.advance(2000);
    app.device.disk.freeByteCount = 0;
    await app.advance(10_000, 1000);
    expect(screen.getByText('Recording stopped')).toBeOnTheScreen();
  });

  it('removes the write error when a new recording starts', async () => {
    const app = await startRecording();
    await app.advance(2000);
    app.device.disk.freeByteCount = 0;
    await app.advance(1000);
    app.device.disk.freeByteCount = Infinity;

    await app.press('Start recording');
    await app.press('Start');

    expect(screen.queryByText('Recording stopped')).toBeNull();
  });

  it('adds a marker with one tap', async () => {
    const app = await startRecording();
    await app.advance(1000);
    await app.press('Add marker');
    expect(screen.getByText('Marker 1 · 48.0 µT · σ 0.00 µT')).toBeOnTheScreen();
  });

  it('adds one marker for a double tap', async () => {
    const app = await startRecording();
    await app.advance(1000);
    await app.press('Add marker');
    await app.advance(150);
    await app.press('Add marker');
    expect(screen.getByText(/^Marker 1 /)).toBeOnTheScreen();
  });

  it('says when the field was still changing at a marker', async () => {
    const app = await startRecording();
    setDelta(app.device, (seconds) => 50 * seconds);
    await app.advance(1000);
    await app.press('Add marker');
    expect(screen.getByText(/^Marker 1 · field still changing/)).toBeOnTheScreen();
  });

  it('makes one session of a double tap on Stop', async () => {
    const app = await startRecording();
    await app.advance(1000);
    const stopButton = screen.getByRole('button', { name: /^Stop/ });
    await app.run(() => [fireEvent.press(stopButton), fireEvent.press(stopButton)]);
    expect(getSessions(app)).toMatchObject([{ state: 'saved' }]);
  });

  it('returns from Session detail with the name of the next pass', async () => {
    const app = await startRecording();
    await app.advance(1000);
    await app.press(/^Stop/);

    await app.press('Record another pass');

    expect(app.getPathname()).toBe('/data');
    expect(screen.getByDisplayValue('Wall, pass 2')).toBeOnTheScreen();
  });
});
