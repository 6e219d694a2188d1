import { getFieldColor } from '@/measurement/colorScale';

import { createDotLayers, createGridPath, getGridSpacingM } from './cloudPaths';
import { createPointCloud } from './PointCloud';
import { CAMERA_PRESETS, createProjection } from './projection';

const { front, orbit, top } = CAMERA_PRESETS;
const VIEW_SIZE = { width: 400, height: 400 };
const SPIRAL_POINTS = Array.from({ length: 5000 }, (_, index) => ({
  x: Math.sin(index),
  y: index / 5000,
  z: Math.cos(index),
  delta: index % 150,
}));

function createLayers(points, camera = front) {
  const projection = createProjection(createPointCloud(points), camera, VIEW_SIZE);
  return createDotLayers(points, projection, 100);
}

const getBatches = (layers) => layers.flatMap((layer) => layer.batches);
const countDots = (layers) =>
  getBatches(layers).reduce((count, { path }) => count + path.match(/M/g).length, 0);

describe('createDotLayers', () => {
  it('draws each of 5,000 points once, in at most 96 paths', () => {
    const layers = createLayers(SPIRAL_POINTS, orbit);
    expect(countDots(layers)).toBe(5000);
    expect(getBatches(layers).length).toBeLessThanOrEqual(96);
  });

  it('leaves out the points beyond the view', () => {
    expect(countDots(createLayers(SPIRAL_POINTS, { ...front, offsetX: 1000 }))).toBe(0);
  });

  it.each([
    ['a strong point over a weak one at the same depth', [0, 0], [0, 1].map(getFieldColor)],
    ['a near point over a far one', [1, -1], [1, 0].map(getFieldColor)],
  ])('draws %s', (_, [weakZ, strongZ], expectedColors) => {
    const layers = createLayers([
      { x: 0, y: 0, z: strongZ, delta: 500 },
      { x: 0, y: 0, z: weakZ, delta: 0 },
    ]);
    expect(getBatches(layers).map(({ color }) => color)).toEqual(expectedColors);
  });
});

describe('the grid', () => {
  const cloud = createPointCloud(SPIRAL_POINTS);

  it('has a round spacing', () => {
    expect(getGridSpacingM(cloud)).toBe(0.5);
  });

  it.each([
    ['top', top],
    ['front', front],
  ])('has square cells of that spacing in the %s view', (_, camera) => {
    const projection = createProjection(cloud, camera, VIEW_SIZE);
    const lineStarts = [...createGridPath(cloud, camera, projection).matchAll(/M(\S+) ([^L]+)/g)];
    const cellWidth = lineStarts[1][1] - lineStarts[0][1];
    const cellHeight = Math.abs(lineStarts.at(-1)[2] - lineStarts.at(-2)[2]);
    const expectedLength = expect.closeTo(0.5 * projection.pointsPerMetre, 0);
    expect([cellWidth, cellHeight]).toEqual([expectedLength, expectedLength]);
  });
});
