import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';

import { readScanPoints } from '@/scan/scanCsv';
import { readMarkers } from '@/sessions/markers';
import { SessionReader } from '@/sessions/SessionReader';
import { FakeDevice } from '@dev/fakes/FakeDevice';
import {
  getDocumentUri,
  getEntries,
  launchApp,
  readDocument,
  readLastSharedText,
} from '@dev/testing/headlessApp';

// Users' phones hold data like this. Never regenerate it: a new format gets a new directory.
const FIXTURE_DIRECTORY = join(__dirname, '../../dev/fixtures/v1');

function createFixtureDevice(hasIndexes) {
  const device = new FakeDevice(Date.UTC(2027, 0, 1));
  for (const directory of ['sessions', 'scans']) {
    const sourceDirectory = join(FIXTURE_DIRECTORY, 'documents', directory);
    for (const fileName of readdirSync(sourceDirectory)) {
      const bytes = Uint8Array.from(readFileSync(join(sourceDirectory, fileName)));
      device.disk.setContent(getDocumentUri(`${directory}/${fileName}`), bytes);
    }
  }
  const fileNames = hasIndexes ? readdirSync(join(FIXTURE_DIRECTORY, 'key-value')) : [];
  for (const fileName of fileNames) {
    const text = readFileSync(join(FIXTURE_DIRECTORY, 'key-value', fileName), 'utf8');
    device.keyValueStorage.values.set(basename(fileName, '.json'), text);
  }
  return device;
}

describe('the key-value data of version 1', () => {
  it('gives the settings', async () => {
    const app = await launchApp(createFixtureDevice(true));
    expect(app.settings.store.getState()).toMatchObject({
      sampleRateHz: 20,
      rangeUt: 200,
      audioEnabled: true,
      audioMaxVolume: 0.8,
      arThresholdUt: 10,
      limitsAcknowledged: true,
      appearance: 'dark',
      hapticsEnabled: false,
      csvFormat: 'semicolon',
    });
  });

  it.each([
    ['sessions', 'mqf5v9c0-1', 'Küche 🧲'],
    ['scans', 'mqf5v9c0-2', 'Scan 1'],
  ])('gives the index of %s without the metadata files', async (catalogName, id, name) => {
    const device = createFixtureDevice(true);
    device.services.documents.deleteFile(`${catalogName}/${id}.meta.jsonl`);
    device.services.documents.deleteFile(`${catalogName}/${id}.dirty`);
    expect((await launchApp(device))[catalogName].getEntry(id).name).toBe(name);
  });
});

describe.each([
  ['with', true],
  ['without', false],
])('the files of version 1, %s their indexes,', (_, hasIndexes) => {
  let app;
  let interrupted;
  let saved;
  let scan;
  beforeAll(async () => {
    app = await launchApp(createFixtureDevice(hasIndexes));
    [interrupted, saved] = getEntries(app.sessions);
    [scan] = getEntries(app.scans);
  });

  it('give the saved session', () => {
    expect(saved).toMatchObject({
      name: 'Küche 🧲',
      state: 'saved',
      startedAt: '2026-06-15T12:00:00.080Z',
      endedAt: '2026-06-15T12:00:03.000Z',
      rowCount: 147,
      rateHz: 50,
      baselineMagnitude: 52,
    });
  });

  it('give its statistics from its summary', () => {
    const initialReadByteCount = app.device.disk.readByteCount;
    expect(new SessionReader(app.services.documents, saved).total).toMatchObject({
      rowCount: 147,
      gapCount: 0,
      magnitudeSum: 13_494,
      minMagnitude: 52,
      maxMagnitude: 130,
      minBx: 12,
      maxBx: 30,
      minBy: -40,
      maxBy: -16,
      minBz: 48,
      maxBz: 120,
    });
    expect(app.device.disk.readByteCount - initialReadByteCount).toBeLessThan(1000);
  });

  it('give its rows', () => {
    expect(new SessionReader(app.services.documents, saved).readFirstRows(1)).toEqual([
      { timestampMs: 1_781_524_800_080, bx: 12, by: -16, bz: 48, magnitude: 52, delta: null },
    ]);
  });

  it('give its relabelled marker, and not its deleted one', () => {
    expect(readMarkers(app.services.documents, saved.id)).toMatchObject([
      { number: 1, label: '5 cm', timestampMs: 1_781_524_802_600, magnitude: 130, delta: 78 },
    ]);
  });

  it('give the interrupted session', () => {
    expect(interrupted).toMatchObject({
      name: 'Cable',
      state: 'failed',
      endedAt: '2026-06-15T12:02:05.920Z',
      rowCount: 20,
      rateHz: 20,
    });
  });

  it('export the interrupted session without its partial line', async () => {
    await app.device.clock.waitFor(app.exporter.shareCsv(interrupted, 'standard'));
    expect(readDocument(app, interrupted.filePath)).toBe(
      `${readLastSharedText(app)}2026-06-15T12:02:05.970Z,1781524925970,0.000,0.0`,
    );
  });

  it('give the scan, with the name that its index lacks', () => {
    expect(scan).toMatchObject({ name: 'Speaker', rowCount: 3, strongestDeltaUt: 100 });
  });

  it('give the points of the scan', () => {
    expect(readScanPoints(app.services.documents, scan)).toEqual([
      { timestampMs: 1_781_524_864_600, x: 0, y: 0, z: 0, magnitude: 78, delta: 30 },
      { timestampMs: 1_781_524_864_640, x: 0.1, y: 0.25, z: -0.5, magnitude: 78, delta: 30 },
      { timestampMs: 1_781_524_864_780, x: -1.2345, y: 0.5, z: -1, magnitude: 148, delta: 100 },
    ]);
  });
});
