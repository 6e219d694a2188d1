import { launchApp } from '@dev/testing/headlessApp';

import { PointSampler } from './PointSampler';

const THRESHOLD_UT = 5;

let app;
let sampler;
let points;

/** Times are sensor times. The field is a baseline of 48 µT plus `deltaUt`. */
function emitSample(timeMs, deltaUt) {
  app.device.magnetSource.emit({ x: 0, y: 0, z: 48 + deltaUt, timestampSeconds: timeMs / 1000 });
}

function addPose(timeMs, position = {}) {
  sampler.addPose({ x: 0, y: 0, z: 0, ...position, timestampSeconds: timeMs / 1000 });
}

beforeEach(async () => {
  app = await launchApp();
  points = [];
  sampler = new PointSampler(
    app.measurement,
    () => THRESHOLD_UT,
    (point) => points.push(point),
  );
  app.device.magnetSource.condition = 'stalled';
  app.measurement.subscribe(() => sampler.processPendingPoses());
  for (let timeMs = 0; timeMs <= 1900; timeMs += 100) {
    app.device.clock.advance(100);
    emitSample(timeMs, 0);
  }
});

describe('the threshold', () => {
  it.each([
    [4.99, 0],
    [5, 1],
    [-5, 1],
  ])('turns a change of %d µT into %i points', (deltaUt, expectedCount) => {
    emitSample(2000, deltaUt);
    addPose(2000);
    expect(points).toHaveLength(expectedCount);
  });
});

describe('the spacing', () => {
  beforeEach(() => emitSample(2000, 30));

  it.each([
    [{ x: 0.349 }, 1],
    [{ x: 0.35 }, 2],
    [{ x: 0.3, y: 0.03, z: 0.04 }, 2],
  ])('turns poses at x = 0.3 and at %j into %i points', (position, expectedCount) => {
    addPose(2000, { x: 0.3 });
    addPose(2000, position);
    expect(points).toHaveLength(expectedCount);
  });

  it('is measured from the last stored point', () => {
    [0, 0.03, 0.06, 0.09, 0].forEach((x) => addPose(2000, { x }));
    expect(points.map((point) => point.x)).toEqual([0, 0.06, 0]);
  });

  it('ignores a pose that is not finite', () => {
    addPose(2000, { x: NaN });
    expect(points).toEqual([]);
  });
});

describe('pairing', () => {
  it.each([
    [2009, 10],
    [2011, 20],
  ])('gives a pose at %i ms the nearest reading, %i µT', (timeMs, expectedDeltaUt) => {
    emitSample(2000, 10);
    addPose(timeMs);
    emitSample(2020, 20);
    expect(points).toMatchObject([{ delta: expectedDeltaUt }]);
  });

  it.each([
    [2050, 1],
    [2051, 0],
    [2149, 0],
    [2150, 1],
  ])('between readings at 2,000 and 2,200 ms turns %i ms into %i points', (timeMs, count) => {
    emitSample(2000, 10);
    emitSample(2200, 10);
    addPose(timeMs);
    expect(points).toHaveLength(count);
  });

  it('gives no point for the poses of a sensor stall', () => {
    emitSample(2000, 10);
    for (let index = 0; index < 100; index += 1) addPose(2100 + index * 33, { x: index });
    emitSample(6000, 10);
    expect(points).toEqual([]);
  });
});

describe('the baseline', () => {
  it.each([
    ['is missing', 'reset'],
    ['is being replaced', 'requestBaseline'],
  ])('gives no point while it %s', (_, method) => {
    app.measurement[method]();
    emitSample(2000, 30);
    addPose(2000);
    expect(points).toEqual([]);
  });
});
