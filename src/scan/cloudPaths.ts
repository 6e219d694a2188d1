import { getFieldColor, normalizeDelta } from '@/measurement/colorScale';
import type { Position } from '@/services/ArPose';
import { clamp, getRoundStep } from '@/utils/math';

import type { PointCloud } from './PointCloud';
import type { Camera, Projection } from './projection';
import type { ScanPoint } from './scanCsv';

const COLOR_COUNT = 24;
const LAYER_COUNT = 4;
const POINT_DIAMETER_M = 0.028;
const DIAMETER_LIMITS = { min: 4, max: 16 };
/** Dot coordinates are integers in these units per screen point: integers format much faster. */
export const PATH_UNITS_PER_POINT = 10;
const MAXIMUM_GRID_CELL_COUNT = 10;
/** Below this pitch the floor would be a line, so the grid stands behind the cloud. */
const WALL_GRID_PITCH_RADIANS = 0.05;

/** The dots of one depth, as round caps of tiny line segments. Lengths are in path units. */
export interface DotLayer {
  readonly diameter: number;
  /** Weakest first, so that strong points are drawn on top. */
  readonly batches: readonly { readonly color: string; readonly path: string }[];
}

/** Returns at most 4 layers of 24 paths, back to front, whatever the number of points. */
export function createDotLayers(
  points: readonly ScanPoint[],
  projection: Projection,
  rangeUt: number,
): DotLayer[] {
  const { width, height, pointsPerMetre } = projection;
  const margin = DIAMETER_LIMITS.max;
  const paths = new Array<string>(LAYER_COUNT * COLOR_COUNT).fill('');
  for (const point of points) {
    const { x, y, depth } = projection.project(point);
    if (x < -margin || x > width + margin || y < -margin || y > height + margin) continue;
    const layer = clamp(Math.floor(((depth + 1) / 2) * LAYER_COUNT), 0, LAYER_COUNT - 1);
    const colorIndex = Math.round(normalizeDelta(point.delta, rangeUt) * (COLOR_COUNT - 1));
    paths[layer * COLOR_COUNT + colorIndex] +=
      `M${Math.round(x * PATH_UNITS_PER_POINT)} ${Math.round(y * PATH_UNITS_PER_POINT)}h1`;
  }

  const diameter = clamp(
    POINT_DIAMETER_M * pointsPerMetre,
    DIAMETER_LIMITS.min,
    DIAMETER_LIMITS.max,
  );
  return Array.from({ length: LAYER_COUNT }, (_, layer) => ({
    // Nearer dots are larger, which is the only depth cue of an orthographic view at rest.
    diameter: diameter * (0.8 + (0.4 * layer) / (LAYER_COUNT - 1)) * PATH_UNITS_PER_POINT,
    batches: paths
      .slice(layer * COLOR_COUNT, (layer + 1) * COLOR_COUNT)
      .flatMap((path, index) =>
        path ? { color: getFieldColor(index / (COLOR_COUNT - 1)), path } : [],
      ),
  }));
}

export function getGridSpacingM({ radiusM }: PointCloud): number {
  return getRoundStep((2 * radiusM) / MAXIMUM_GRID_CELL_COUNT);
}

/** Returns SVG path data, in screen points, of a metric grid below or behind the cloud. */
export function createGridPath(cloud: PointCloud, camera: Camera, projection: Projection): string {
  const { center, size } = cloud;
  const spacingM = getGridSpacingM(cloud);
  const isWall = Math.abs(camera.pitchRadians) < WALL_GRID_PITCH_RADIANS;
  const countHalfCells = (lengthM: number) => Math.max(2, Math.ceil(lengthM / 2 / spacingM));
  const columnLimit = countHalfCells(size.x);
  const rowLimit = countHalfCells(isWall ? size.y : size.z);

  const formatNode = (column: number, row: number) => {
    const x = center.x + column * spacingM;
    const position: Position = isWall
      ? { x, y: center.y + row * spacingM, z: center.z - size.z / 2 }
      : { x, y: center.y - size.y / 2 - POINT_DIAMETER_M, z: center.z + row * spacingM };
    const screenPosition = projection.project(position);
    return `${screenPosition.x.toFixed(1)} ${screenPosition.y.toFixed(1)}`;
  };
  let path = '';
  for (let column = -columnLimit; column <= columnLimit; column += 1) {
    path += `M${formatNode(column, -rowLimit)}L${formatNode(column, rowLimit)}`;
  }
  for (let row = -rowLimit; row <= rowLimit; row += 1) {
    path += `M${formatNode(-columnLimit, row)}L${formatNode(columnLimit, row)}`;
  }
  return path;
}
