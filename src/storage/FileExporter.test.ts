import {
  getEntries,
  launchApp,
  parseCsv,
  readCsvRows,
  readDocument,
  readLastSharedText,
  recordSession,
  relaunchApp,
  setMagnitude,
} from '@dev/testing/headlessApp';

/** At 50 Hz, this duration gives a CSV of three chunks. */
const LONG_DURATION_MS = 70_000;

let app;
beforeEach(async () => {
  app = await launchApp();
  setMagnitude(app, (seconds) => 48 + Math.sin(seconds));
});

const shareCsv = (...parameters) => app.device.clock.waitFor(app.exporter.shareCsv(...parameters));
const listCopies = () => app.services.cache.listFileNames('exports');

describe('the standard format', () => {
  it('is an exact copy', async () => {
    const session = await recordSession(app);
    expect(await shareCsv(session, 'standard')).toBe('shared');
    expect(readLastSharedText(app)).toBe(readDocument(app, session.filePath));
  });

  it('is named after the session', async () => {
    await shareCsv(await recordSession(app, 'a/b: "c"'), 'standard');
    expect(app.device.sharedFiles).toMatchObject([{ fileName: 'a b c.csv', mimeType: 'text/csv' }]);
  });
});

describe('the semicolon format', () => {
  it('has decimal commas and unchanged timestamps in every chunk', async () => {
    const session = await recordSession(app, 'Wall', LONG_DURATION_MS);
    await shareCsv(session, 'semicolon');
    const convertCell = ([column, cell]) => [
      column,
      column === 'timestamp_iso' ? cell : cell.replace('.', ','),
    ];
    expect(parseCsv(readLastSharedText(app), ';')).toEqual(
      readCsvRows(app, session).map((row) =>
        Object.fromEntries(Object.entries(row).map(convertCell)),
      ),
    );
  });

  it('reports its progress after each chunk', async () => {
    const fractions = [];
    const session = await recordSession(app, 'Wall', LONG_DURATION_MS);
    await shareCsv(session, 'semicolon', { onProgress: (fraction) => fractions.push(fraction) });
    expect(fractions).toEqual([0.22, 0.45, 0.67, 0.89, 1].map((value) => expect.closeTo(value)));
  });

  it('stops at a cancellation, and leaves no copy', async () => {
    const controller = new AbortController();
    const onProgress = jest.fn(() => controller.abort());
    const session = await recordSession(app, 'Wall', LONG_DURATION_MS);
    const result = await shareCsv(session, 'semicolon', { signal: controller.signal, onProgress });
    expect(result).toBe('cancelled');
    expect(onProgress).toHaveBeenCalledTimes(1);
    expect([listCopies(), app.device.sharedFiles]).toEqual([[], []]);
  });
});

describe.each([
  ['standard', ','],
  ['semicolon', ';'],
])('an export in the %s format', (format, delimiter) => {
  it('stops at validByteLength', async () => {
    app.recorder.start('Wall');
    app.device.disk.bytesUntilKill = 1000;
    app.device.clock.advance(1000);
    app = await relaunchApp(app);
    const [session] = getEntries(app.sessions);
    await shareCsv(session, format);
    expect(readLastSharedText(app)).toHaveLength(session.validByteLength);
    expect(parseCsv(readLastSharedText(app), delimiter)).toHaveLength(session.rowCount);
  });

  it('fails on a full disk, and leaves no partial copy', async () => {
    const session = await recordSession(app);
    app.device.disk.freeByteCount = 500;
    expect(await shareCsv(session, format)).toBe('failed');
    expect([listCopies(), app.device.sharedFiles]).toEqual([[], []]);
  });

  it('fails if the CSV is missing', async () => {
    const session = await recordSession(app);
    app.services.documents.deleteFile(session.filePath);
    expect(await shareCsv(session, format)).toBe('failed');
  });
});

describe('the share sheet', () => {
  it('is reported as unavailable before anything is copied', async () => {
    app.device.isSharingAvailable = false;
    expect(await shareCsv(await recordSession(app), 'standard')).toBe('sharing-unavailable');
    expect(listCopies()).toEqual([]);
  });

  it('fails the export if it rejects', async () => {
    jest.spyOn(app.services.sharing, 'shareFile').mockRejectedValue(new Error('No window.'));
    expect(await shareCsv(await recordSession(app), 'standard')).toBe('failed');
  });
});

describe('a copy', () => {
  const textExport = { fileName: 'Wall.ply', mimeType: 'text/plain', text: 'ply\n' };

  it('replaces the previous one of the same name', async () => {
    await app.exporter.shareText(textExport);
    await app.exporter.shareText(textExport);
    expect(listCopies()).toHaveLength(1);
    expect(readLastSharedText(app)).toBe('ply\n');
  });

  it('is deleted at the next launch', async () => {
    await app.exporter.shareText(textExport);
    app = await relaunchApp(app);
    expect(listCopies()).toEqual([]);
  });
});
