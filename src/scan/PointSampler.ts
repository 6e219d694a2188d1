import type { Measurement } from '@/measurement/Measurement';
import { type Reading, TIME_TOLERANCE_MS } from '@/measurement/Reading';
import type { CameraPose, Position } from '@/services/ArPose';

import type { ScanPoint } from './scanCsv';

const MAXIMUM_PAIRING_INTERVAL_MS = 50;
const MINIMUM_SPACING_M = 0.05;
/** Keeps a step of exactly 5 cm from failing by floating-point error. */
const SPACING_TOLERANCE_M = 1e-9;
/** About a second of poses. Beyond that the sensor has stalled. */
const MAXIMUM_PENDING_POSE_COUNT = 30;

function computeDistanceM(first: Position, second: Position): number {
  return Math.hypot(first.x - second.x, first.y - second.y, first.z - second.z);
}

/** Pairs poses with readings, and applies the threshold and the spacing. */
export class PointSampler {
  private readonly pendingPoses: CameraPose[] = [];
  private lastPoint: ScanPoint | null = null;

  constructor(
    private readonly measurement: Measurement,
    private readonly getThresholdUt: () => number,
    private readonly onPoint: (point: ScanPoint, reading: Reading) => void,
  ) {}

  addPose(pose: CameraPose): void {
    this.pendingPoses.push(pose);
    this.processPendingPoses();
  }

  /** A pose waits until a reading at or after it has arrived: only then is the nearest known. */
  processPendingPoses(): void {
    const latestTimeMs = this.measurement.history.getLatest()?.sensorTimeMs ?? -Infinity;
    for (let pose = this.pendingPoses[0]; pose !== undefined; pose = this.pendingPoses[0]) {
      const isWaiting = pose.timestampSeconds * 1000 > latestTimeMs;
      if (isWaiting && this.pendingPoses.length <= MAXIMUM_PENDING_POSE_COUNT) return;
      this.pendingPoses.shift();
      this.samplePose(pose);
    }
  }

  discardPendingPoses(): void {
    this.pendingPoses.length = 0;
  }

  private samplePose({ x, y, z, timestampSeconds }: CameraPose): void {
    const reading = this.measurement.history.findNearest(
      timestampSeconds * 1000,
      MAXIMUM_PAIRING_INTERVAL_MS + TIME_TOLERANCE_MS,
    );
    if (reading === null || reading.delta === null) return;
    // A scan has one baseline, so the one that is being replaced gives no points.
    if (reading.baseline !== this.measurement.getSettledBaseline()) return;
    if (reading.delta < this.getThresholdUt() || !Number.isFinite(x + y + z)) return;

    const { timestampMs, magnitude, delta } = reading;
    const point = { x, y, z, timestampMs, magnitude, delta };
    const distanceM = this.lastPoint === null ? Infinity : computeDistanceM(point, this.lastPoint);
    if (distanceM < MINIMUM_SPACING_M - SPACING_TOLERANCE_M) return;
    this.lastPoint = point;
    this.onPoint(point, reading);
  }
}
