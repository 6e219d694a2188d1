import fc from 'fast-check';

import { SessionReader } from '@/sessions/SessionReader';
import { tryRun } from '@/utils/tryRun';
import {
  flushPromises,
  getEntries,
  launchApp,
  listDocuments,
  readCsvRows,
  readDocument,
  readLastSharedText,
  recordSession,
  relaunchApp,
  removePartialLine,
  sendPoses,
  setMagnitude,
  startScan,
} from '@dev/testing/headlessApp';

const PARAMETERS = { seed: 20_260_615, numRuns: 120 };
const STEP_MS = 40;
/** The flush interval, plus the step in which the fault occurs. */
const MAXIMUM_LOSS_MS = 1000 + STEP_MS;

/** `counter` is the `FakeDisk` field whose running out causes the fault. */
function createFaultArbitrary(maximumByteCount, maximumCallCount) {
  const createArbitrary = (counter, max) =>
    fc.record({ counter: fc.constant(counter), count: fc.noBias(fc.nat(max)) });
  return fc.oneof(
    createArbitrary('bytesUntilKill', maximumByteCount),
    createArbitrary('freeByteCount', maximumByteCount),
    createArbitrary('callsUntilKill', maximumCallCount),
  );
}

/** Returns the time of the fault, or of the last step if there was none. */
async function runUntilFault({ device }, stepCount, runStep, hasWriteError) {
  for (let step = 0; step < stepCount && !device.disk.isKilled && !hasWriteError(); step += 1) {
    runStep(step);
    await flushPromises();
  }
  return device.clock.getTimeMs();
}

/** Relaunches, checks that the complete rows are listed and exported, and returns them. */
async function expectRowsToSurvive(killedApp, catalogName, name) {
  const filePath = listDocuments(killedApp).find((path) => path.endsWith('.csv'));
  const writtenText = removePartialLine(readDocument(killedApp, filePath));
  const rows = readCsvRows(killedApp, { filePath });
  const app = await relaunchApp(killedApp);
  const entries = getEntries(app[catalogName]);
  if (rows.length === 0) {
    expect(entries).toEqual([]);
    return { app, rows };
  }
  expect(entries).toMatchObject([
    { name, rowCount: rows.length, endedAt: rows.at(-1).timestamp_iso },
  ]);
  app.device.disk.freeByteCount = Infinity;
  await app.device.clock.waitFor(app.exporter.shareCsv(entries[0], 'standard'));
  expect(readLastSharedText(app)).toBe(writtenText);
  return { app, rows };
}

describe('a kill or a full disk at any byte or storage call', () => {
  it('keeps every written row of a recording, and loses at most its last second', async () => {
    const property = fc.asyncProperty(createFaultArbitrary(20_000, 28), async (fault) => {
      const app = await launchApp();
      const { clock, disk } = app.device;
      const timestampsMs = [];
      app.measurement.subscribe((reading) => timestampsMs.push(reading.timestampMs));
      setMagnitude(app, (seconds) => 48 + 30 * Math.sin(7 * seconds));
      disk[fault.counter] = fault.count;
      app.recorder.start('Wall');
      const faultTimeMs = await runUntilFault(
        app,
        90,
        (step) => {
          clock.advance(STEP_MS);
          if (step === 60) app.recorder.addMarker();
        },
        () => app.recorder.store.getState().progress === null,
      );
      app.recorder.stop();
      await flushPromises();

      const { app: nextApp, rows } = await expectRowsToSurvive(app, 'sessions', 'Wall');
      expect(rows.map((row) => Number(row.t_ms))).toEqual(timestampsMs.slice(0, rows.length));
      expect(faultTimeMs - (timestampsMs[rows.length] ?? Infinity)).toBeLessThan(MAXIMUM_LOSS_MS);
      for (const session of getEntries(nextApp.sessions)) {
        const reader = new SessionReader(nextApp.services.documents, session);
        expect(reader.readRows({ min: 0, max: Infinity })).toHaveLength(rows.length);
      }
    });
    await fc.assert(property, PARAMETERS);
  });

  it('keeps every written point of a scan, and loses at most its last second', async () => {
    const property = fc.asyncProperty(createFaultArbitrary(6500, 14), async (fault) => {
      const app = await launchApp();
      startScan(app);
      app.device.disk[fault.counter] = fault.count;
      await runUntilFault(
        app,
        70,
        () => sendPoses(app, 1),
        () => app.scanner.store.getState().hasWriteError,
      );
      const { pointCount } = app.scanner;
      app.scanner.save();
      await flushPromises();

      const { rows } = await expectRowsToSurvive(app, 'scans', 'Scan 1');
      expect(rows.map((row) => Number(row.x_m))).toEqual(rows.map((_, index) => index / 10));
      expect((pointCount - rows.length) * STEP_MS).toBeLessThanOrEqual(MAXIMUM_LOSS_MS);
    });
    await fc.assert(property, PARAMETERS);
  });
});

describe.each(Array.from({ length: 12 }, (_, count) => count))('a kill after %i calls', (count) => {
  async function killDuring(operation) {
    const app = await launchApp();
    const session = await recordSession(app, 'Wall', 500);
    app.device.disk.callsUntilKill = count;
    const isComplete = tryRun(() => operation(app.sessions, session.id));
    await flushPromises();
    return { app: await relaunchApp(app), session, isComplete };
  }

  it('of a rename keeps the new name if the rename returned, and else the old one', async () => {
    const { app, session, isComplete } = await killDuring((sessions, id) =>
      sessions.update(id, { name: 'Door' }),
    );
    expect(getEntries(app.sessions)).toEqual([{ ...session, name: isComplete ? 'Door' : 'Wall' }]);
  });

  it('of a deletion lists the session only if one of its files remains', async () => {
    const { app } = await killDuring((sessions, id) => sessions.delete(id));
    const expectedNames = listDocuments(app).length > 0 ? ['Wall'] : [];
    expect(getEntries(app.sessions).map(({ name }) => name)).toEqual(expectedNames);
  });
});
