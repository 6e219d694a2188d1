import {
  getEntries,
  getNotices,
  launchApp,
  listDocuments,
  parseCsv,
  readCsvRows,
  readDocument,
  readLastSharedText,
  recordSession,
  relaunchApp,
  setMagnitude,
} from '@dev/testing/headlessApp';

import { MAXIMUM_DURATION_MS } from './Recorder';
import { SessionReader } from './SessionReader';

let app;
beforeEach(async () => {
  app = await launchApp();
});

function startRecording(durationMs, name = 'Wall') {
  app.recorder.start(name);
  app.device.clock.advance(durationMs);
  return getEntries(app.sessions)[0];
}

const getProgress = () => app.recorder.store.getState().progress;

describe('the CSV', () => {
  it('starts with the exact header', async () => {
    const session = await recordSession(app);
    expect(readDocument(app, session.filePath).split('\n')[0]).toBe(
      'timestamp_iso,t_ms,bx_ut,by_ut,bz_ut,magnitude_ut,delta_ut,noise_ut,ac_activity',
    );
  });

  it('has one row for each reading', async () => {
    const timestampsMs = [];
    app.measurement.subscribe((reading) => timestampsMs.push(reading.timestampMs));
    const session = await recordSession(app, 'Wall', 10_000);
    expect(readCsvRows(app, session).map((row) => Number(row.t_ms))).toEqual(timestampsMs);
    expect(session.rowCount).toBeCloseTo(500, -1);
  });

  it('has UTC times, three decimals and an empty delta before the baseline', async () => {
    app.device.magnetSource.getField = () => ({ x: 3, y: -4, z: 12 });
    const lines = readDocument(app, (await recordSession(app)).filePath).split('\n');
    expect([lines[1], lines[51]]).toEqual([
      '2026-06-15T12:00:00.080Z,1781524800080,3.000,-4.000,12.000,13.000,,0.000,0.000',
      '2026-06-15T12:00:01.080Z,1781524801080,3.000,-4.000,12.000,13.000,0.000,0.000,0.000',
    ]);
  });

  it('exports 2,691 µT unchanged at a range of 20 µT', async () => {
    app.settings.update({ rangeUt: 20 });
    setMagnitude(app, (seconds) => (seconds < 2 ? 48 : 2691));
    await app.exporter.shareCsv(await recordSession(app), 'standard');
    expect(parseCsv(readLastSharedText(app)).at(-1)).toMatchObject({
      magnitude_ut: '2691.000',
      delta_ut: '2643.000',
    });
  });
});

describe('flushing', () => {
  it('appends once a second', () => {
    const appendBytes = jest.spyOn(app.services.documents, 'appendBytes');
    const { filePath } = startRecording(5500);
    expect(appendBytes.mock.calls.filter(([path]) => path === filePath)).toHaveLength(5);
  });

  it('writes the buffered rows on Stop', async () => {
    const session = await recordSession(app, 'Wall', 400);
    expect(readCsvRows(app, session)).toHaveLength(17);
  });

  it('keeps the samples that still wait for their timestamp offset on Stop', async () => {
    expect((await recordSession(app, 'Wall', 130)).rowCount).toBe(3);
  });

  it.each(['inactive', 'background'])('writes the buffered rows when the app is %s', (state) => {
    const session = startRecording(400);
    app.device.setLifecycleState(state);
    expect(readCsvRows(app, session)).toHaveLength(17);
  });
});

describe('a suspension', () => {
  it('leaves one gap in the same session', () => {
    startRecording(2000);
    app.device.suspend(60_000);
    app.device.clock.advance(2000);
    const { total } = new SessionReader(app.services.documents, app.recorder.stop());
    expect(total.gapCount).toBe(1);
    expect(total.endMs - total.startMs).toBeCloseTo(64_000, -3);
  });

  it('is reported with its duration', () => {
    startRecording(2000);
    app.device.suspend(60_000);
    expect(getNotices(app)).toEqual([{ kind: 'recording-resumed', gapMs: 60_000 }]);
  });

  it('is not reported for Control Centre', () => {
    startRecording(2000);
    app.device.setLifecycleState('inactive');
    app.device.setLifecycleState('active');
    expect(getNotices(app)).toEqual([]);
  });
});

describe('a kill in the middle of a row', () => {
  beforeEach(async () => {
    startRecording(2500);
    app.device.disk.bytesUntilKill = 1000;
    app.device.clock.advance(1000);
    app = await relaunchApp(app);
  });

  it('marks the session as failed', () => {
    expect(getEntries(app.sessions)).toMatchObject([
      { name: 'Wall', state: 'failed', endReason: 'app-terminated' },
    ]);
  });

  it('excludes the partial line from validByteLength', () => {
    const [{ filePath, validByteLength }] = getEntries(app.sessions);
    const text = readDocument(app, filePath);
    expect(validByteLength).toBeLessThan(text.length);
    expect(validByteLength).toBe(text.lastIndexOf('\n') + 1);
  });

  it('restores the row count and the end time', () => {
    const [session] = getEntries(app.sessions);
    const rows = readCsvRows(app, session);
    expect(session).toMatchObject({ rowCount: rows.length, endedAt: rows.at(-1).timestamp_iso });
  });

  it('is reported at the next launch only', async () => {
    expect(getNotices(app)).toEqual([{ kind: 'entry-interrupted', name: 'Wall' }]);
    expect(getNotices(await relaunchApp(app))).toEqual([]);
  });
});

describe('a full disk', () => {
  it('stops the recording as failed, and reports the rows that it keeps', () => {
    const session = startRecording(2500);
    app.device.disk.freeByteCount = 1000;
    app.device.clock.advance(1000);
    const rowCount = readCsvRows(app, session).length;
    expect(getProgress()).toBeNull();
    expect(getEntries(app.sessions)).toMatchObject([{ state: 'failed', rowCount }]);
    expect(getNotices(app)).toEqual([{ kind: 'recording-write-failed', rowCount }]);
  });

  it('fails the session if only the flush on Stop is lost', () => {
    startRecording(2500);
    app.device.disk.freeByteCount = 0;
    expect(app.recorder.stop()).toMatchObject({ state: 'failed', endReason: 'write-error' });
  });

  it.each([0, 40])('refuses to start with %i free bytes, and leaves no entry', (freeByteCount) => {
    app.device.disk.freeByteCount = freeByteCount;
    expect(app.recorder.start('Wall')).toBe(false);
    expect([getProgress(), getEntries(app.sessions)]).toEqual([null, []]);
  });
});

describe('an empty recording', () => {
  beforeEach(() => {
    app.device.magnetSource.condition = 'uncalibrated';
    startRecording(3000);
  });

  it('is discarded with a notice', () => {
    expect(app.recorder.stop()).toBeNull();
    expect(getEntries(app.sessions)).toEqual([]);
    expect(getNotices(app)).toEqual([{ kind: 'recording-empty' }]);
  });

  it('leaves no file after a kill', async () => {
    expect(listDocuments(await relaunchApp(app))).toEqual([]);
  });

  it('ends even if its files cannot be deleted', () => {
    jest.spyOn(app.services.documents, 'deleteFile').mockImplementation(() => {
      throw new Error('The file is locked.');
    });
    app.recorder.stop();
    expect([getProgress(), getEntries(app.sessions)]).toEqual([null, []]);
  });
});

describe('the 24-hour limit', () => {
  it('does not apply a second earlier', () => {
    startRecording(2000);
    app.device.clock.skip(MAXIMUM_DURATION_MS - 4000);
    app.device.clock.advance(1000);
    expect(getProgress()).not.toBeNull();
  });

  it('saves the session and reports it once', () => {
    startRecording(2000);
    app.device.clock.skip(MAXIMUM_DURATION_MS - 3000);
    app.device.clock.advance(2000);
    expect(getEntries(app.sessions)).toMatchObject([
      { state: 'saved', endReason: 'duration-limit' },
    ]);
    expect(getNotices(app)).toEqual([{ kind: 'recording-duration-limit' }]);
  });

  it('adds no row after a suspension that outlasts it', () => {
    const session = startRecording(2000);
    app.device.suspend(MAXIMUM_DURATION_MS);
    app.device.clock.advance(2000);
    expect(readCsvRows(app, session)).toHaveLength(97);
  });

  it('drops no row after the wall clock was set back by days', async () => {
    await recordSession(app);
    app.device.clock.shiftWallClock(-2 * MAXIMUM_DURATION_MS);
    expect((await recordSession(app)).rowCount).toBe(147);
  });
});

describe('while recording', () => {
  it('ignores a second start', () => {
    startRecording(500, 'First');
    startRecording(500, 'Second');
    expect(getEntries(app.sessions)).toMatchObject([{ name: 'First' }]);
  });

  it('ignores a second stop', async () => {
    const session = await recordSession(app);
    expect(app.recorder.stop()).toBeNull();
    expect([getEntries(app.sessions), getNotices(app)]).toEqual([[session], []]);
  });

  it('locks the sample rate until Stop', () => {
    startRecording(500);
    app.settings.update({ sampleRateHz: 100 });
    expect(app.settings.store.getState().sampleRateHz).toBe(50);
    app.recorder.stop();
    app.settings.update({ sampleRateHz: 100 });
    expect(app.settings.store.getState().sampleRateHz).toBe(100);
  });

  it('refuses to delete the session', () => {
    const { id } = startRecording(1500);
    expect(() => app.sessions.delete(id)).toThrow('"recording"');
  });

  it('keeps the phone awake until Stop', () => {
    startRecording(500);
    expect([...app.device.keepAwakeTags]).toEqual(['recording']);
    app.recorder.stop();
    expect([...app.device.keepAwakeTags]).toEqual([]);
  });

  it('publishes the elapsed time and the row count', () => {
    startRecording(2200);
    expect(getProgress()).toMatchObject({ elapsedMs: 2200, rowCount: 107 });
  });
});

describe('the metadata', () => {
  it('stores the first baseline', () => {
    startRecording(2000);
    setMagnitude(app, () => 90);
    app.measurement.requestBaseline();
    app.device.clock.advance(3000);
    expect(app.recorder.stop().baselineMagnitude).toBe(48);
  });

  it('numbers a blank name', async () => {
    await recordSession(app, ' ');
    expect((await recordSession(app, '')).name).toBe('Recording 2');
  });
});
