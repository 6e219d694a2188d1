import { createPointCloud } from './PointCloud';

const createPoints = (count) =>
  Array.from({ length: count }, (_, index) => ({
    x: index,
    y: 0,
    z: 0,
    delta: (index * 7919) % count,
  }));

describe('createPointCloud', () => {
  it('measures the bounding box', () => {
    const points = [
      { x: 1, y: -2, z: 0 },
      { x: 3, y: 2, z: 4 },
    ];
    expect(createPointCloud(points)).toMatchObject({
      center: { x: 2, y: 0, z: 2 },
      size: { x: 2, y: 4, z: 4 },
      radiusM: 3,
    });
  });

  it('gives a single point a radius', () => {
    expect(createPointCloud(createPoints(1)).radiusM).toBe(0.15);
  });
});

describe('the points drawn during a drag', () => {
  it('are all points of a small cloud', () => {
    expect(createPointCloud(createPoints(1500)).dragPoints).toHaveLength(1500);
  });

  it.each([1501, 2500, 3500, 5000])('are at most 1,500 of %i', (count) => {
    expect(createPointCloud(createPoints(count)).dragPoints.length).toBeLessThanOrEqual(1500);
  });

  it('include the 500 strongest', () => {
    const { dragPoints } = createPointCloud(createPoints(5000));
    expect(dragPoints.filter(({ delta }) => delta >= 4500)).toHaveLength(500);
  });

  it('include a share of the weakest', () => {
    const { dragPoints } = createPointCloud(createPoints(5000));
    expect(dragPoints.filter(({ delta }) => delta < 500)).toHaveLength(100);
  });
});
