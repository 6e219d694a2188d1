import type { Position } from '@/services/ArPose';
import { clamp, findMinimum } from '@/utils/math';

import type { PointCloud } from './PointCloud';
import type { ScanPoint } from './scanCsv';

const ZOOM_LIMITS = { min: 0.5, max: 30 };
const RADIANS_PER_POINT = 0.01;
/** The margin between the unzoomed cloud and the nearest edges of the view, in screen points. */
const FIT_MARGIN = 24;
/** Half a touch target. */
const PICK_RADIUS = 22;

export interface Camera {
  readonly yawRadians: number;
  /** Positive looks down from above. */
  readonly pitchRadians: number;
  readonly zoom: number;
  /** The screen position of the cloud's centre, relative to the centre of the view. */
  readonly offsetX: number;
  readonly offsetY: number;
}

const UNZOOMED = { zoom: 1, offsetX: 0, offsetY: 0 };

/** `front` looks the way that the phone did when the scan began. */
export const CAMERA_PRESETS = {
  orbit: { ...UNZOOMED, yawRadians: -0.55, pitchRadians: 0.35 },
  top: { ...UNZOOMED, yawRadians: 0, pitchRadians: Math.PI / 2 },
  front: { ...UNZOOMED, yawRadians: 0, pitchRadians: 0 },
} satisfies Record<string, Camera>;

export function orbitCamera(camera: Camera, changeX: number, changeY: number): Camera {
  return {
    ...camera,
    yawRadians: camera.yawRadians + changeX * RADIANS_PER_POINT,
    pitchRadians: clamp(
      camera.pitchRadians + changeY * RADIANS_PER_POINT,
      -Math.PI / 2,
      Math.PI / 2,
    ),
  };
}

export function panCamera(camera: Camera, changeX: number, changeY: number): Camera {
  return { ...camera, offsetX: camera.offsetX + changeX, offsetY: camera.offsetY + changeY };
}

/** Keeps the focal point, which is relative to the centre of the view, in position. */
export function zoomCamera(camera: Camera, factor: number, focalX: number, focalY: number): Camera {
  const zoom = clamp(camera.zoom * factor, ZOOM_LIMITS.min, ZOOM_LIMITS.max);
  const ratio = zoom / camera.zoom;
  return {
    ...camera,
    zoom,
    offsetX: focalX + (camera.offsetX - focalX) * ratio,
    offsetY: focalY + (camera.offsetY - focalY) * ratio,
  };
}

export interface ScreenPosition {
  readonly x: number;
  readonly y: number;
  /** From −1 at the back of the cloud to 1 at the front. */
  readonly depth: number;
}

export interface Projection {
  readonly width: number;
  readonly height: number;
  readonly pointsPerMetre: number;
  project(position: Position): ScreenPosition;
}

/** The projection is orthographic, so that the grid measures the same at every depth. */
export function createProjection(
  { center, radiusM }: PointCloud,
  camera: Camera,
  { width, height }: Pick<Projection, 'width' | 'height'>,
): Projection {
  const pointsPerMetre = (camera.zoom * (Math.min(width, height) / 2 - FIT_MARGIN)) / radiusM;
  const [yawSine, yawCosine] = [Math.sin(camera.yawRadians), Math.cos(camera.yawRadians)];
  const [pitchSine, pitchCosine] = [Math.sin(camera.pitchRadians), Math.cos(camera.pitchRadians)];
  const [originX, originY] = [width / 2 + camera.offsetX, height / 2 + camera.offsetY];

  function project(position: Position): ScreenPosition {
    const x = position.x - center.x;
    const y = position.y - center.y;
    const z = position.z - center.z;
    const forwardM = z * yawCosine - x * yawSine;
    return {
      x: originX + (x * yawCosine + z * yawSine) * pointsPerMetre,
      y: originY - (y * pitchCosine - forwardM * pitchSine) * pointsPerMetre,
      depth: (y * pitchSine + forwardM * pitchCosine) / radiusM,
    };
  }
  return { width, height, pointsPerMetre, project };
}

/** Returns the point nearest to a touch, if it is within `PICK_RADIUS`. */
export function pickPoint(
  points: readonly ScanPoint[],
  projection: Projection,
  touch: Pick<ScreenPosition, 'x' | 'y'>,
): ScanPoint | null {
  const getDistance = (point: ScanPoint) => {
    const { x, y } = projection.project(point);
    return Math.hypot(x - touch.x, y - touch.y);
  };
  const nearest = findMinimum(points, getDistance);
  return nearest !== undefined && getDistance(nearest) <= PICK_RADIUS ? nearest : null;
}
