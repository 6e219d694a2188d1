import type { Position } from '@/services/ArPose';
import { computeExtent } from '@/utils/math';

import type { ScanPoint } from './scanCsv';

const DRAG_POINT_COUNT = 1500;
const DRAG_STRONGEST_COUNT = 500;
/** Keeps a scan of one point from filling the view. */
const MINIMUM_RADIUS_M = 0.15;

export interface PointCloud {
  readonly points: readonly ScanPoint[];
  /** What is drawn during a drag: the strongest points, and an even share of the others. */
  readonly dragPoints: readonly ScanPoint[];
  readonly center: Position;
  /** The lengths of the bounding box, in metres. */
  readonly size: Position;
  /** The radius of the sphere around the bounding box. */
  readonly radiusM: number;
}

function selectDragPoints(points: readonly ScanPoint[]): readonly ScanPoint[] {
  if (points.length <= DRAG_POINT_COUNT) return points;
  const sorted = [...points].sort((first, second) => second.delta - first.delta);
  const stride = Math.ceil(
    (points.length - DRAG_STRONGEST_COUNT) / (DRAG_POINT_COUNT - DRAG_STRONGEST_COUNT),
  );
  return sorted.filter((_, index) => index < DRAG_STRONGEST_COUNT || index % stride === 0);
}

/** `points` must not be empty. */
export function createPointCloud(points: readonly ScanPoint[]): PointCloud {
  const getExtent = (axis: keyof Position) => computeExtent(points.map((point) => point[axis]));
  const [x, y, z] = [getExtent('x'), getExtent('y'), getExtent('z')];
  const size = { x: x.max - x.min, y: y.max - y.min, z: z.max - z.min };
  return {
    points,
    dragPoints: selectDragPoints(points),
    center: { x: x.min + size.x / 2, y: y.min + size.y / 2, z: z.min + size.z / 2 },
    size,
    radiusM: Math.max(MINIMUM_RADIUS_M, Math.hypot(size.x, size.y, size.z) / 2),
  };
}
