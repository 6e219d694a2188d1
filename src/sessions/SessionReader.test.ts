import fc from 'fast-check';

import { computeExtent, computeMean } from '@/utils/math';
import { getEntries, launchApp, readCsvRows, relaunchApp } from '@dev/testing/headlessApp';

import { createSeriesLines, findRowNear, getFullRange, readVisibleSpans } from './chartData';
import { SessionReader } from './SessionReader';
import { getMeanMagnitude } from './Span';
import { LEVEL_ROW_COUNTS } from './summaryFile';

const SPIKE_UT = 2691;
const SPIKE_SAMPLE_NUMBER = 43_211;
/** The 6 MB session stands in for one of any length, so the limit is a third of the 1 MB target. */
const MAXIMUM_READ_BYTE_COUNT = 333_000;
const ZOOM_WIDTHS_MS = [100, 1000, 10_000, 19_000, 20_000, 160_000, 170_000, 600_000];

let app;
let session;
let rows;
let reader;
let recoveryReadByteCount;

// One interrupted 100 Hz session with a gap, a spike and records at every summary level.
beforeAll(async () => {
  const killedApp = await launchApp();
  const { device } = killedApp;
  let sampleNumber = 0;
  device.magnetSource.getField = (seconds) => {
    sampleNumber += 1;
    if (sampleNumber === SPIKE_SAMPLE_NUMBER) return { x: 0, y: 0, z: SPIKE_UT };
    return { x: 20 * Math.sin(seconds), y: 9 * Math.sin(seconds * 31), z: -40 - (seconds % 17) };
  };
  killedApp.settings.update({ sampleRateHz: 100 });
  killedApp.recorder.start('Motor');
  device.clock.advance(200_000);
  device.suspend(30_000);
  device.clock.advance(551_300);

  app = await relaunchApp(killedApp);
  recoveryReadByteCount = app.device.disk.readByteCount;
  [session] = getEntries(app.sessions);
  rows = readCsvRows(app, session).map((row) => ({
    timeMs: Number(row.t_ms),
    magnitude: Number(row.magnitude_ut),
    bx: Number(row.bx_ut),
    by: Number(row.by_ut),
    bz: Number(row.bz_ut),
  }));
  reader = new SessionReader(app.services.documents, session);
});

const getRangeAround = (timeMs, widthMs) => ({
  min: timeMs - widthMs / 2,
  max: timeMs + widthMs / 2,
});
const findSpikeRow = () => rows.find((row) => row.magnitude === SPIKE_UT);

function computeNaiveSpan(spanRows) {
  const [magnitude, bx, by, bz] = ['magnitude', 'bx', 'by', 'bz'].map((column) =>
    computeExtent(spanRows.map((row) => row[column])),
  );
  const isAfterGap = (row, index) => index > 0 && row.timeMs - spanRows[index - 1].timeMs > 500;
  return {
    startMs: spanRows[0].timeMs,
    endMs: spanRows.at(-1).timeMs,
    gapCount: spanRows.filter(isAfterGap).length,
    minMagnitude: magnitude.min,
    maxMagnitude: magnitude.max,
    minBx: bx.min,
    maxBx: bx.max,
    minBy: by.min,
    maxBy: by.max,
    minBz: bz.min,
    maxBz: bz.max,
  };
}

function countReadBytes(operation) {
  const initialCount = app.device.disk.readByteCount;
  operation();
  return app.device.disk.readByteCount - initialCount;
}

describe('the total', () => {
  it('counts every row, through all summary levels', () => {
    expect(reader.total.rowCount).toBe(rows.length);
    expect(rows.length).toBeGreaterThan(LEVEL_ROW_COUNTS.at(-1));
  });

  it('has the extremes, the times and the gap of the rows', () => {
    expect(reader.total).toMatchObject({ ...computeNaiveSpan(rows), gapCount: 1 });
  });

  it('has the mean of the rows', () => {
    const expectedMean = computeMean(rows.map((row) => row.magnitude));
    expect(getMeanMagnitude(reader.total)).toBeCloseTo(expectedMean, 8);
  });
});

describe('readSpans', () => {
  it.each(ZOOM_WIDTHS_MS)('agrees with the rows over any %i ms', (widthMs) => {
    const centers = fc.integer({ min: rows[0].timeMs, max: rows.at(-1).timeMs });
    const property = fc.property(centers, (centerMs) => {
      const rangeMs = getRangeAround(centerMs, widthMs);
      const spans = reader.readSpans(rangeMs, widthMs / 20);
      const firstIndex = rows.findIndex((row) => row.timeMs === spans[0]?.startMs);
      let index = firstIndex;
      for (const span of spans) {
        expect(span).toMatchObject(computeNaiveSpan(rows.slice(index, index + span.rowCount)));
        expect(span.endMs - span.startMs).toBeLessThanOrEqual(widthMs / 20);
        index += span.rowCount;
      }
      const isOmitted = ({ timeMs }, rowIndex) =>
        timeMs >= rangeMs.min &&
        timeMs <= rangeMs.max &&
        (rowIndex < firstIndex || rowIndex >= index);
      expect(rows.some(isOmitted)).toBe(false);
    });
    fc.assert(property, { seed: 1, numRuns: 5 });
  });
});

describe('single rows', () => {
  it('are read across the end of the summary', () => {
    const expectedTimesMs = rows.slice(-200).map((row) => row.timeMs);
    const spans = reader.readRows({ min: expectedTimesMs[0], max: Infinity });
    expect(spans.map((span) => span.startMs)).toEqual(expectedTimesMs);
  });

  it('are read from the start of the file', () => {
    expect(reader.readFirstRows(20).map((row) => row.timestampMs)).toEqual(
      rows.slice(0, 20).map((row) => row.timeMs),
    );
  });

  it('are found by score', () => {
    const row = reader.findRow(reader.total, (span) => -span.maxMagnitude);
    expect(row).toMatchObject({ rowCount: 1, startMs: findSpikeRow().timeMs });
  });
});

describe('the chart', () => {
  const createLines = (rangeMs, series = 'magnitude') =>
    createSeriesLines(readVisibleSpans(reader, rangeMs), series, rangeMs);

  it.each(ZOOM_WIDTHS_MS)('shows a one-sample spike at a width of %i ms', (widthMs) => {
    const points = createLines(getRangeAround(findSpikeRow().timeMs, widthMs), 'bz').flat();
    expect(computeExtent(points.map((point) => point.y)).max).toBe(SPIKE_UT);
  });

  it('breaks its line at the gap', () => {
    expect(createLines(getFullRange(reader.total))).toHaveLength(2);
  });

  it('reaches both edges of the visible range', () => {
    const rangeMs = getRangeAround(rows[5000].timeMs + 3, 100);
    const [points] = createLines(rangeMs);
    expect(points[0].x).toBeLessThan(rangeMs.min);
    expect(points.at(-1).x).toBeGreaterThan(rangeMs.max);
  });

  it('selects the spike for a touch near it, without zooming', () => {
    const spans = readVisibleSpans(reader, getFullRange(reader.total));
    const { timeMs } = findSpikeRow();
    const { startMs, endMs } = spans.find((span) => span.maxMagnitude === SPIKE_UT);
    expect(findRowNear(reader, spans, (startMs + endMs) / 2, 50).startMs).toBe(timeMs);
  });
});

describe('the bytes read', () => {
  it('are bounded for recovery', () => {
    expect(recoveryReadByteCount).toBeLessThan(MAXIMUM_READ_BYTE_COUNT);
  });

  it('are bounded for opening the session', () => {
    const readByteCount = countReadBytes(() => {
      const newReader = new SessionReader(app.services.documents, session);
      readVisibleSpans(newReader, getFullRange(newReader.total));
      newReader.readFirstRows(20);
    });
    expect(readByteCount).toBeLessThan(MAXIMUM_READ_BYTE_COUNT);
  });

  it.each(ZOOM_WIDTHS_MS)('are bounded for a zoom to %i ms', (widthMs) => {
    const rangeMs = getRangeAround(findSpikeRow().timeMs, widthMs);
    const readByteCount = countReadBytes(() => readVisibleSpans(reader, rangeMs));
    expect(readByteCount).toBeLessThan(MAXIMUM_READ_BYTE_COUNT);
  });
});
