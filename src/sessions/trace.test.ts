import { launchApp, recordSession, setMagnitude } from '@dev/testing/headlessApp';

let app;
beforeEach(async () => {
  app = await launchApp();
});

describe('the trace of a session', () => {
  // At 14.6 s and 122.3 s a column is just longer than one summary record.
  it.each([200, 2000, 14_600, 122_300])('has no empty column after %i gapless ms', async (ms) => {
    expect((await recordSession(app, 'Wall', ms)).trace).not.toContain(null);
  });

  it.each([900, 5])('shows a one-sample spike to %i µT', async (spikeUt) => {
    setMagnitude(app, (seconds) => (Math.abs(seconds - 20) < 0.01 ? spikeUt : 48));
    const { trace } = await recordSession(app, 'Wall', 40_000);
    expect(trace.filter((value) => value !== 48)).toEqual([spikeUt]);
  });

  it('has empty columns in a gap', () => {
    app.recorder.start('Wall');
    app.device.clock.advance(5000);
    app.device.suspend(10_000);
    app.device.clock.advance(5000);
    expect(app.recorder.stop().trace.slice(13, 35)).toEqual(new Array(22).fill(null));
  });

  it('has one column for one row', async () => {
    expect(await recordSession(app, 'Wall', 90)).toMatchObject({ rowCount: 1, trace: [48] });
  });
});
