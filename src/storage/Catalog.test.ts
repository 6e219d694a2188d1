import {
  flushPromises,
  getDocumentUri,
  getEntries,
  getNotices,
  launchApp,
  listDocuments,
  recordSession,
  relaunchApp,
} from '@dev/testing/headlessApp';

let app;
let wall;
let cable;
beforeEach(async () => {
  app = await launchApp();
  wall = await recordSession(app, 'Wall');
  cable = await recordSession(app, 'Cable');
});

const getIndex = () => app.device.keyValueStorage.values.get('sessions');
const setIndex = (text) => app.device.keyValueStorage.values.set('sessions', text);
const deleteIndex = () => app.device.keyValueStorage.values.delete('sessions');
const deleteDocument = (path) => app.services.documents.deleteFile(path);
const readEntriesAfterRelaunch = async () => getEntries((await relaunchApp(app)).sessions);

describe('a launch', () => {
  it('lists the entries newest first', async () => {
    expect(await readEntriesAfterRelaunch()).toEqual([cable, wall]);
  });

  it('reads no file if the index is current', async () => {
    expect((await relaunchApp(app)).device.disk.readUris.size).toBe(0);
  });

  it('reads no CSV if the index is lost', async () => {
    deleteIndex();
    const { readUris } = (await relaunchApp(app)).device.disk;
    expect([...readUris].filter((uri) => uri.endsWith('.csv'))).toEqual([]);
  });

  it('reports a directory that cannot be listed', async () => {
    const device = app.device.restart();
    jest.spyOn(device.services.documents, 'listFileNames').mockImplementationOnce(() => {
      throw new Error('The directory is unreadable.');
    });
    expect(getNotices(await launchApp(device))).toEqual([{ kind: 'storage-unreadable' }]);
  });

  it('lists the other entries if one metadata file cannot be read', async () => {
    deleteIndex();
    const device = app.device.restart();
    jest.spyOn(device.services.documents, 'readBytes').mockImplementationOnce(() => {
      throw new Error('The file is unreadable.');
    });
    expect(getEntries((await launchApp(device)).sessions)).toEqual([cable]);
  });
});

describe('a faulty index', () => {
  it.each([
    ['is not JSON', '{"version":1,"entr'],
    ['has another shape', '[1,2]'],
    ['has an unknown version', '{"version":2,"entries":[]}'],
    ['has invalid entries', '{"version":1,"entries":[null,{"id":3}]}'],
    ['lacks entries', '{"version":1,"entries":[]}'],
  ])('loses no entry if it %s', async (_, text) => {
    setIndex(text);
    expect(await readEntriesAfterRelaunch()).toEqual([cable, wall]);
  });

  it('loses no entry if reading it rejects', async () => {
    const device = app.device.restart();
    device.keyValueStorage.readCondition = 'rejecting';
    expect(getEntries((await launchApp(device)).sessions)).toEqual([cable, wall]);
  });

  it('loses no entry if reading it times out', async () => {
    const device = app.device.restart();
    device.keyValueStorage.readCondition = 'hanging';
    const launch = launchApp(device);
    device.clock.advance(2000);
    expect(getEntries((await launch).sessions)).toEqual([cable, wall]);
  });

  it('is written again at launch', async () => {
    deleteIndex();
    await relaunchApp(app);
    expect(JSON.parse(getIndex())).toEqual({ version: 1, entries: [cable, wall] });
  });

  it('does not cost a new name if it is lost', async () => {
    app.sessions.update(wall.id, { name: '壁 🧲' });
    await flushPromises();
    deleteIndex();
    expect((await readEntriesAfterRelaunch())[1].name).toBe('壁 🧲');
  });

  it('does not cost a new name if writing it failed', async () => {
    jest.spyOn(app.services.keyValueStorage, 'setItem').mockRejectedValue(new Error('I/O error'));
    app.sessions.update(wall.id, { name: 'Door' });
    await flushPromises();
    expect((await readEntriesAfterRelaunch())[1].name).toBe('Door');
  });

  it('does not reopen a saved session if it dates from the recording', async () => {
    app.recorder.start('Speaker');
    app.device.clock.advance(2000);
    await flushPromises();
    const staleIndex = getIndex();
    app.sessions.update(app.recorder.stop().id, { name: 'Subwoofer' });
    await flushPromises();
    setIndex(staleIndex);
    expect((await readEntriesAfterRelaunch())[0]).toMatchObject({
      name: 'Subwoofer',
      state: 'saved',
    });
  });
});

describe('a CSV without metadata', () => {
  it('comes back as a recovered session with its times and rows', async () => {
    deleteIndex();
    deleteDocument(`sessions/${wall.id}.meta.jsonl`);
    expect((await readEntriesAfterRelaunch())[1]).toEqual({
      ...wall,
      name: 'Recovered recording',
      endReason: 'metadata-lost',
      baselineMagnitude: null,
      rateHz: null,
    });
  });

  it('is recovered if its metadata is corrupt', async () => {
    deleteIndex();
    app.device.disk.setContent(getDocumentUri(`sessions/${wall.id}.meta.jsonl`), '\n{"vers');
    expect((await readEntriesAfterRelaunch())[1].name).toBe('Recovered recording');
  });

  it('keeps its name if the index has it', async () => {
    deleteDocument(`sessions/${wall.id}.meta.jsonl`);
    expect(await readEntriesAfterRelaunch()).toEqual([cable, wall]);
  });
});

describe('an entry without a CSV', () => {
  beforeEach(async () => {
    deleteDocument(wall.filePath);
    app = await relaunchApp(app);
  });

  it('stays listed, and is marked as missing', () => {
    expect(app.sessions.store.getState()).toEqual({
      entries: [cable, wall],
      missingFileIds: new Set([wall.id]),
    });
  });

  it('can be deleted on a full disk', async () => {
    app.device.disk.freeByteCount = 0;
    app.sessions.delete(wall.id);
    expect(await readEntriesAfterRelaunch()).toEqual([cable]);
  });
});

describe('update', () => {
  it.each([0, 50])('throws and keeps the old name with %i free bytes', async (freeByteCount) => {
    app.device.disk.freeByteCount = freeByteCount;
    expect(() => app.sessions.update(wall.id, { name: 'Door' })).toThrow();
    expect(app.sessions.getEntry(wall.id)).toEqual(wall);
    expect(await readEntriesAfterRelaunch()).toEqual([cable, wall]);
  });

  it('is readable after a partly written record', async () => {
    app.device.disk.freeByteCount = 50;
    expect(() => app.sessions.update(wall.id, { name: 'Door' })).toThrow();
    app.device.disk.freeByteCount = Infinity;
    app.sessions.update(wall.id, { name: 'Floor' });
    expect((await readEntriesAfterRelaunch())[1].name).toBe('Floor');
  });
});

describe('delete', () => {
  it('removes all files of the entry, and no others', async () => {
    const pathsBefore = listDocuments(app);
    app.recorder.start('Speaker');
    app.device.clock.advance(4000);
    app.recorder.addMarker();
    app.sessions.delete(app.recorder.stop().id);
    await flushPromises();
    expect(listDocuments(app)).toEqual(pathsBefore);
  });

  it('throws and keeps the entry if a file cannot be deleted', () => {
    jest.spyOn(app.services.documents, 'deleteFile').mockImplementation(() => {
      throw new Error('The file is locked.');
    });
    expect(() => app.sessions.delete(wall.id)).toThrow();
    expect(getEntries(app.sessions)).toEqual([cable, wall]);
  });
});

describe('a CSV that is unreadable when its recording stops', () => {
  async function stopWithReadError() {
    const app = await launchApp();
    app.recorder.start('Wall');
    app.device.clock.advance(3000);
    jest.spyOn(app.services.documents, 'readBytes').mockImplementation(() => {
      throw new Error('The file is locked.');
    });
    app.recorder.stop();
    await flushPromises();
    return app;
  }

  it('ends as failed', async () => {
    expect(getEntries((await stopWithReadError()).sessions)).toMatchObject([{ state: 'failed' }]);
  });

  it('has its rows counted at the next launch', async () => {
    const app = await relaunchApp(await stopWithReadError());
    expect(getEntries(app.sessions)).toMatchObject([{ name: 'Wall', rowCount: 147 }]);
  });
});
