import {
  getEntries,
  getNotices,
  launchApp,
  parseCsv,
  readCsvRows,
  relaunchApp,
  setMagnitude,
} from '@dev/testing/headlessApp';

import { createMarkerExport } from './markerCsv';
import { readMarkers, writeMarker } from './markers';

let app;
let session;
beforeEach(async () => {
  app = await launchApp();
  app.recorder.start('Ruler');
  app.device.clock.advance(2000);
  [session] = getEntries(app.sessions);
});

const readStoredMarkers = () => readMarkers(app.services.documents, session.id);
const saveMarker = (marker) => writeMarker(app.services.documents, session.id, marker);

describe('a marker', () => {
  it('holds the mean and the standard deviation of the last second', () => {
    setMagnitude(app, (seconds) => (Math.round(seconds * 50) % 2 === 0 ? 58 : 62));
    app.device.clock.advance(1500);
    expect(app.recorder.addMarker()).toMatchObject({
      bz: -60,
      magnitude: 60,
      delta: 12,
      vectorChange: 12,
      noise: expect.closeTo(2, 6),
    });
  });

  it('survives an immediate kill, with the rows up to it', async () => {
    app.device.clock.advance(700);
    const marker = app.recorder.addMarker();
    app = await relaunchApp(app);
    expect(readStoredMarkers()).toEqual([marker]);
    expect(Number(readCsvRows(app, session).at(-1).t_ms)).toBe(marker.timestampMs);
  });

  it('keeps its position when it is relabelled', () => {
    const [first, second] = [app.recorder.addMarker(), app.recorder.addMarker()];
    saveMarker({ ...first, label: '5 cm' });
    expect(readStoredMarkers()).toEqual([{ ...first, label: '5 cm' }, second]);
  });

  it('keeps its label if the new one is partly written', () => {
    const marker = app.recorder.addMarker();
    app.device.disk.freeByteCount = 80;
    expect(() => saveMarker({ ...marker, label: '5 cm' })).toThrow();
    expect(readStoredMarkers()).toEqual([marker]);
  });

  it('can be deleted without renumbering the others', () => {
    const [first] = [app.recorder.addMarker(), app.recorder.addMarker()];
    saveMarker({ ...first, isDeleted: true });
    expect(readStoredMarkers()).toMatchObject([{ number: 2 }]);
  });

  it('is refused while the sensor is silent', () => {
    app.device.magnetSource.condition = 'stalled';
    app.device.clock.advance(2000);
    expect(app.recorder.addMarker()).toBeNull();
  });

  it('stops the recording if it cannot be written', () => {
    app.device.disk.freeByteCount = 0;
    expect(app.recorder.addMarker()).toBeNull();
    expect(getNotices(app)).toMatchObject([{ kind: 'recording-write-failed' }]);
  });
});

describe('the automatic marker', () => {
  it('is not added for the first baseline', () => {
    expect(readStoredMarkers()).toEqual([]);
  });

  it.each(['requestBaseline', 'reset'])(
    'is added at the first row after %s takes effect',
    (name) => {
      setMagnitude(app, () => 70);
      app.measurement[name]();
      app.device.clock.advance(2000);
      const row = readCsvRows(app, session).find(
        ({ magnitude_ut, delta_ut }) => magnitude_ut === '70.000' && delta_ut === '0.000',
      );
      expect(readStoredMarkers()).toMatchObject([
        { label: 'New baseline', timestampMs: Number(row.t_ms) },
      ]);
    },
  );
});

describe.each([
  ['standard', ',', '-48.000'],
  ['semicolon', ';', '-48,000'],
])('the markers CSV in the %s format', (format, delimiter, expectedBz) => {
  function exportMarker(changes) {
    const marker = { ...app.recorder.addMarker(), ...changes };
    return parseCsv(createMarkerExport('Ruler', [marker], format).text, delimiter);
  }

  it('has the times, the label and the values', () => {
    const zero = expectedBz.replace('-48', '0');
    expect(exportMarker({ label: '5 cm', delta: null })).toEqual([
      {
        timestamp_iso: '2026-06-15T12:00:02.000Z',
        t_ms: '1781524802000',
        label: '5 cm',
        bx_ut: zero,
        by_ut: zero,
        bz_ut: expectedBz,
        magnitude_ut: expectedBz.slice(1),
        delta_ut: '',
        vector_change_ut: zero,
        noise_ut: zero,
      },
    ]);
  });

  it.each(['', '2.5 cm, left; top', 'the "N" pole', 'one\ntwo', 'one\r\ntwo', 'µ 🧲', 'a=b'])(
    'keeps the label %j',
    (label) => {
      expect(exportMarker({ label })).toMatchObject([{ label, bz_ut: expectedBz }]);
    },
  );

  it.each(['=1+1', '+5 cm', '-5 cm', '@A1', ' =1', '=1\n+1', '\t1'])(
    'keeps the label %j as text with an apostrophe',
    (label) => {
      expect(exportMarker({ label })).toMatchObject([{ label: `'${label}` }]);
    },
  );
});

describe('the markers file', () => {
  it('is named after the session', () => {
    expect(createMarkerExport('a/b', [], 'standard').fileName).toBe('a b markers.csv');
  });

  it('starts with a byte order mark for Excel', () => {
    expect(createMarkerExport('Ruler', [], 'standard').text[0]).toBe('\uFEFF');
  });
});
