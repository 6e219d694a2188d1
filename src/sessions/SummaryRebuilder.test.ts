import {
  flushPromises,
  getDocumentUri,
  getEntries,
  launchApp,
  listDocuments,
  readDocument,
  recordSession,
  relaunchApp,
  setMagnitude,
} from '@dev/testing/headlessApp';

import { SessionReader } from './SessionReader';
import { getSummaryPath, getSummaryPaths, SummaryError } from './summaryFile';

let app;
let session;
beforeEach(async () => {
  app = await launchApp();
  setMagnitude(app, (seconds) => 48 + Math.sin(seconds));
  session = await recordSession(app, 'Wall', 70_000);
});

const rebuild = () => app.device.clock.waitFor(app.summaryRebuilder.rebuild(session.id));
const readAllRows = () =>
  new SessionReader(app.services.documents, session).readRows({ min: 0, max: Infinity });
const getLevelUri = (level) => getDocumentUri(getSummaryPath(session.id, level));

function readSummaryFiles() {
  return listDocuments(app)
    .filter((path) => path.includes('.summary-'))
    .map((path) => Buffer.from(app.device.disk.getBytes(getDocumentUri(path))).toString('hex'));
}

function deleteSummary() {
  getSummaryPaths(session.id).forEach((path) => app.services.documents.deleteFile(path));
}

function truncateLevel() {
  app.device.disk.setContent(
    getLevelUri(0),
    app.device.disk.getBytes(getLevelUri(0)).slice(0, 999),
  );
}

function corruptRecord() {
  app.device.disk.getBytes(getLevelUri(1))[8 * 9 + 6] ^= 0x10;
}

describe.each([
  ['missing', deleteSummary],
  ['truncated', truncateLevel],
  ['corrupt', corruptRecord],
])('a %s summary', (_, damageSummary) => {
  it('makes the reader throw SummaryError', () => {
    damageSummary();
    expect(readAllRows).toThrow(SummaryError);
  });

  it('is rebuilt to the recorded bytes', async () => {
    const recordedFiles = readSummaryFiles();
    damageSummary();
    expect(await rebuild()).toBe(true);
    expect(readSummaryFiles()).toEqual(recordedFiles);
  });
});

describe('a rebuild', () => {
  beforeEach(deleteSummary);

  it('publishes its progress after each chunk, and clears it at the end', async () => {
    const fractions = [];
    app.summaryRebuilder.store.subscribe((state) => fractions.push(state[session.id]));
    await rebuild();
    expect(fractions).toEqual([
      ...[0.22, 0.45, 0.67, 0.89].map((value) => expect.closeTo(value)),
      1,
      undefined,
    ]);
  });

  it('leaves the metadata unchanged', async () => {
    await rebuild();
    expect(getEntries(app.sessions)).toEqual([session]);
  });

  it('is shared by concurrent callers', () => {
    const { summaryRebuilder } = app;
    expect(summaryRebuilder.rebuild(session.id)).toBe(summaryRebuilder.rebuild(session.id));
  });

  it('skips a damaged row', async () => {
    const text = readDocument(app, session.filePath).replace(',0.000,', ',#####,');
    app.device.disk.setContent(getDocumentUri(session.filePath), text);
    await rebuild();
    expect(readAllRows()).toHaveLength(session.rowCount - 1);
  });

  it('fails on a full disk, and succeeds once there is space', async () => {
    app.device.disk.freeByteCount = 1000;
    expect(await rebuild()).toBe(false);
    app.device.disk.freeByteCount = Infinity;
    expect(await rebuild()).toBe(true);
  });

  it('leaves no file if the session is deleted meanwhile', async () => {
    const result = rebuild();
    app.sessions.delete(session.id);
    expect(await result).toBe(false);
    await flushPromises();
    expect(listDocuments(app)).toEqual([]);
  });

  it('keeps a session whose CSV was cut to its header', async () => {
    const [header] = readDocument(app, session.filePath).split('\n');
    app.device.disk.setContent(getDocumentUri(session.filePath), `${header}\n`);
    expect(await rebuild()).toBe(false);
    expect(getEntries(app.sessions)).toEqual([session]);
  });

  it('starts at launch for a recovered CSV, and counts its rows', async () => {
    app.services.documents.deleteFile(`sessions/${session.id}.meta.jsonl`);
    app.device.keyValueStorage.values.clear();
    app = await relaunchApp(app);
    expect(app.summaryRebuilder.store.getState()[session.id]).toBeGreaterThan(0);
    await rebuild();
    expect(getEntries(app.sessions)).toMatchObject([{ rowCount: session.rowCount }]);
  });
});
