import { createPointCloud } from './PointCloud';
import {
  CAMERA_PRESETS,
  createProjection,
  orbitCamera,
  panCamera,
  pickPoint,
  zoomCamera,
} from './projection';

const { front, orbit, top } = CAMERA_PRESETS;
/** A radius of 3 m in this view gives 64 screen points a metre. */
const VIEW_SIZE = { width: 432, height: 600 };
const CLOUD = createPointCloud([
  { x: -1, y: -2, z: -2 },
  { x: 0, y: 0, z: 0 },
  { x: 0.25, y: 0, z: 0 },
  { x: 1, y: 2, z: 2 },
]);
const POSITION = { x: 1, y: 2, z: -1.5 };

const project = (camera, position) => createProjection(CLOUD, camera, VIEW_SIZE).project(position);
const createPositionMatcher = (x, y) => ({ x: expect.closeTo(x), y: expect.closeTo(y) });

describe('the projection', () => {
  it('has x to the right and y up in the front view', () => {
    expect(project(front, POSITION)).toEqual({ ...createPositionMatcher(280, 172), depth: -0.5 });
  });

  it('has x to the right and forward up in the top view', () => {
    expect(project(top, POSITION)).toMatchObject(createPositionMatcher(280, 204));
  });

  it('preserves distances at any angle', () => {
    const { x, y, depth } = project(orbit, POSITION);
    const distanceM = Math.hypot((x - 216) / 64, (y - 300) / 64, depth * CLOUD.radiusM);
    expect(distanceM).toBeCloseTo(Math.hypot(1, 2, 1.5));
  });
});

describe('the camera', () => {
  it('moves the near side with a drag', () => {
    const { x, y } = project(orbitCamera(front, 10, 10), { x: 0, y: 0, z: 2 });
    expect([x > 216, y > 300]).toEqual([true, true]);
  });

  it('stops orbiting straight above the cloud', () => {
    expect(orbitCamera(front, 0, 9999).pitchRadians).toBe(Math.PI / 2);
  });

  it('pans by screen points', () => {
    const position = project(panCamera(front, 5, -7), POSITION);
    expect(position).toMatchObject(createPositionMatcher(285, 165));
  });

  it.each([3, 9999])('keeps the focal point in position for a zoom factor of %i', (factor) => {
    const position = project(zoomCamera(front, factor, 64, -128), POSITION);
    expect(position).toMatchObject(createPositionMatcher(280, 172));
  });
});

describe('pickPoint', () => {
  const pickAt = (x) =>
    pickPoint(CLOUD.points, createProjection(CLOUD, front, VIEW_SIZE), { x, y: 300 });

  it('returns the nearest point', () => {
    expect([pickAt(223).x, pickAt(225).x]).toEqual([0, 0.25]);
  });

  it('returns null beyond 22 screen points', () => {
    expect(pickAt(193)).toBeNull();
  });
});
