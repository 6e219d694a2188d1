import { getFieldRgb } from '@/measurement/colorScale';
import {
  flushPromises,
  getEntries,
  getNotices,
  launchApp,
  listDocuments,
  readCsvRows,
  readDocument,
  relaunchApp,
  sendPose,
  sendPoses,
  setMagnitude,
  startScan,
} from '@dev/testing/headlessApp';

import { MAXIMUM_POINT_COUNT } from './Scanner';

let app;
beforeEach(async () => {
  app = await launchApp();
  startScan(app);
});

const getState = () => app.scanner.store.getState();
const readStoredXs = () => readCsvRows(app, getEntries(app.scans)[0]).map((row) => Number(row.x_m));

async function drawNewPoints() {
  const spheres = [];
  await app.scanner.drawNewPoints(async (points) => void spheres.push(...points));
  return spheres;
}

describe('a point', () => {
  it('is stored at its pose, wherever the camera moves afterwards', () => {
    sendPose(app, 0.12345, -1.5, 2);
    setMagnitude(app, () => 48);
    app.device.clock.advance(100);
    sendPose(app, 9, 9, 9);
    app.scanner.save();
    expect(readDocument(app, getEntries(app.scans)[0].filePath)).toBe(
      'timestamp_iso,t_ms,x_m,y_m,z_m,magnitude_ut,delta_ut\n' +
        '2026-06-15T12:00:01.600Z,1781524801600,0.1235,-1.5000,2.0000,78.000,30.000\n',
    );
  });

  it('is sent to the view once, at its pose and in its colour', async () => {
    sendPose(app, 1, 2, 3);
    expect(await drawNewPoints()).toEqual([{ x: 1, y: 2, z: 3, ...getFieldRgb(0.3) }]);
    expect(await drawNewPoints()).toEqual([]);
  });

  it('is sent again, in order, if the view rejects it', async () => {
    sendPose(app, 1);
    const rejectedDraw = app.scanner.drawNewPoints(() => Promise.reject(new Error('No view.')));
    sendPose(app, 2);
    await rejectedDraw;
    expect(await drawNewPoints()).toMatchObject([{ x: 1 }, { x: 2 }]);
  });

  it('is not sent to the view of the next scan', async () => {
    sendPose(app, 1);
    const rejectedDraw = app.scanner.drawNewPoints(() => Promise.reject(new Error('No view.')));
    app.scanner.save();
    await rejectedDraw;
    expect(await drawNewPoints()).toEqual([]);
  });
});

describe('tracking', () => {
  it.each(['limited', 'notAvailable'])('gives no point while it is %s', (state) => {
    app.scanner.handleTrackingState(state);
    sendPoses(app, 3);
    expect(app.scanner.pointCount).toBe(0);
  });

  it('gives points again once it is normal', () => {
    app.scanner.handleTrackingState('limited');
    app.scanner.handleTrackingState('normal');
    sendPoses(app, 3);
    expect(app.scanner.pointCount).toBe(3);
  });

  it('counts as starting until it is first normal', () => {
    app.scanner.save();
    app.scanner.handleTrackingState('limited');
    expect(getState().tracking).toBe('starting');
  });
});

describe('pausing', () => {
  it('freezes the count', () => {
    sendPoses(app, 3);
    app.scanner.pause();
    sendPoses(app, 3);
    expect([getState().status, app.scanner.pointCount]).toEqual(['paused', 3]);
  });

  it('drops a pose that still waits for its reading', () => {
    const timestampSeconds = app.device.clock.getUptimeSeconds() + 0.01;
    app.scanner.handlePose({ x: 0, y: 0, z: 0, timestampSeconds });
    app.scanner.pause();
    app.device.clock.advance(100);
    expect(app.scanner.pointCount).toBe(0);
  });

  it('resumes the same scan', () => {
    sendPoses(app, 3);
    app.scanner.pause();
    app.scanner.start();
    sendPoses(app, 2);
    app.scanner.save();
    expect(getEntries(app.scans)).toMatchObject([{ rowCount: 5 }]);
  });
});

describe('ending a scan', () => {
  it('saves it and reports its name', () => {
    sendPoses(app, 3);
    app.scanner.save();
    expect(getEntries(app.scans)).toMatchObject([
      { state: 'saved', rowCount: 3, baselineMagnitude: 48, strongestDeltaUt: 30 },
    ]);
    expect(getNotices(app)).toEqual([{ kind: 'scan-saved', name: 'Scan 1', lostPointCount: 0 }]);
  });

  it.each(['save', 'discard'])('by %s starts a new AR session', (method) => {
    sendPoses(app, 3);
    app.scanner[method]();
    expect(getState()).toMatchObject({ status: 'idle', pointCount: 0, worldId: 1 });
  });

  it('without points leaves no file and no notice', async () => {
    app.scanner.save();
    await flushPromises();
    expect([listDocuments(app), getNotices(app)]).toEqual([[], []]);
  });

  it('by Reset deletes its files', async () => {
    sendPoses(app, 30);
    app.scanner.discard();
    await flushPromises();
    expect([listDocuments(app), getEntries(app.scans)]).toEqual([[], []]);
  });

  it('by Reset works even if its files cannot be deleted', () => {
    jest.spyOn(app.services.documents, 'deleteFile').mockImplementation(() => {
      throw new Error('The file is locked.');
    });
    app.scanner.discard();
    expect([getState().status, getEntries(app.scans)]).toEqual(['idle', []]);
  });

  it('by a failed AR session saves it, and prevents a start in that session', () => {
    sendPoses(app, 3);
    app.scanner.handleSessionFailure();
    app.scanner.start();
    expect(getEntries(app.scans)).toMatchObject([{ state: 'saved', rowCount: 3 }]);
    expect(getState()).toMatchObject({ status: 'idle', tracking: 'failed' });
  });

  it('by a kill keeps the points up to the last flush', async () => {
    sendPoses(app, 40);
    app = await relaunchApp(app);
    expect(getEntries(app.scans)).toMatchObject([{ state: 'failed', rowCount: 35 }]);
  });

  it('leaves a recording running, without a lost row', () => {
    app.recorder.start('Wall');
    sendPoses(app, 25);
    app.scanner.save();
    app.device.clock.advance(1000);
    expect(app.recorder.stop().rowCount).toBe(100);
  });
});

describe('a write error', () => {
  beforeEach(() => {
    app.device.disk.freeByteCount = 300;
    sendPoses(app, 15);
  });

  it('pauses the scan', () => {
    expect(getState()).toMatchObject({ status: 'paused', hasWriteError: true, pointCount: 10 });
  });

  it('prevents resuming while the disk is full', () => {
    app.scanner.start();
    expect(getState()).toMatchObject({ status: 'paused', hasWriteError: true });
  });

  it('loses no point, and repeats none, once there is space', () => {
    app.device.disk.freeByteCount = Infinity;
    app.scanner.start();
    sendPoses(app, 2);
    app.scanner.save();
    expect(readStoredXs()).toEqual(Array.from({ length: 12 }, (_, index) => index / 10));
  });

  it('is reported on saving, with the number of lost points', () => {
    app.scanner.save();
    expect(getNotices(app)).toEqual([{ kind: 'scan-saved', name: 'Scan 1', lostPointCount: 6 }]);
  });

  it('prevents a new scan', () => {
    app.scanner.save();
    app.scanner.start();
    expect(getState()).toMatchObject({ status: 'idle', hasWriteError: true });
  });
});

describe('the point limit', () => {
  it('stops sampling at 5,000 points permanently, with one notice', () => {
    sendPoses(app, MAXIMUM_POINT_COUNT + 5);
    app.scanner.start();
    sendPoses(app, 5);
    expect(getState()).toMatchObject({ status: 'paused', pointCount: 5000 });
    expect(getNotices(app)).toEqual([{ kind: 'scan-full' }]);
  });

  it('is reached without reading the file or writing a byte twice', () => {
    const appendBytes = jest.spyOn(app.services.documents, 'appendBytes');
    sendPoses(app, MAXIMUM_POINT_COUNT);
    const byteLengths = appendBytes.mock.calls.map(([, bytes]) => bytes.length);
    expect(Math.max(...byteLengths)).toBeLessThan(2000);
    expect(app.device.disk.readByteCount).toBe(0);
  });
});
