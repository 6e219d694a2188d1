import { ReadingHistory } from './ReadingHistory';

function createHistory(readingCount, intervalMs) {
  const history = new ReadingHistory();
  for (let index = 0; index < readingCount; index += 1) {
    history.add({ sensorTimeMs: index * intervalMs });
  }
  return history;
}

describe('ReadingHistory', () => {
  it('starts empty', () => {
    const history = new ReadingHistory();
    expect(history.getRecent()).toEqual([]);
    expect(history.findNearest(0, 50)).toBeNull();
  });

  it.each([2047, 2048, 2049, 5000])('returns the last 10 s of %d readings', (readingCount) => {
    expect(createHistory(readingCount, 10).getRecent()).toHaveLength(1000);
  });

  it.each([
    [-50, 0],
    [40, 0],
    [160, 200],
    [450, 400],
    [100, undefined],
    [451, undefined],
  ])('finds the reading within 50 ms of %d ms: %s', (timeMs, expectedMs) => {
    expect(createHistory(3, 200).findNearest(timeMs, 50)?.sensorTimeMs).toBe(expectedMs);
  });
});
