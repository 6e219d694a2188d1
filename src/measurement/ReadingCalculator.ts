import type { MagnetSample } from '@/services/MagnetSource';

import { BaselineEstimator } from './BaselineEstimator';
import { computeDelta, GAP_THRESHOLD_MS, type Reading, TIME_TOLERANCE_MS } from './Reading';
import { RollingWindow } from './RollingWindow';

const WINDOW_DURATION_MS = 1000;
const AC_FULL_SCALE_UT = 5;

/** Converts samples to readings. */
export class ReadingCalculator {
  readonly baselineEstimator = new BaselineEstimator();
  peak = 0;
  private magnitudes = new RollingWindow(WINDOW_DURATION_MS);
  private residuals = new RollingWindow(WINDOW_DURATION_MS);
  // Separate from `magnitudes`, because a reset must not lower the measured rate.
  private readonly sampleTimes = new RollingWindow(WINDOW_DURATION_MS);
  private lastSensorTimeMs = -Infinity;

  /** Returns `null` for a sample that is not finite, is (0, 0, 0), or is repeated or late. */
  process(sample: MagnetSample, timestampMs: number): Reading | null {
    const { x: bx, y: by, z: bz } = sample;
    const sensorTimeMs = sample.timestampSeconds * 1000;
    const magnitude = Math.sqrt(bx * bx + by * by + bz * bz);
    const isValid = Number.isFinite(magnitude + sensorTimeMs) && magnitude > 0;
    if (!isValid || sensorTimeMs <= this.lastSensorTimeMs) return null;

    const isAfterGap = sensorTimeMs - this.lastSensorTimeMs > GAP_THRESHOLD_MS + TIME_TOLERANCE_MS;
    this.lastSensorTimeMs = sensorTimeMs;

    const estimator = this.baselineEstimator;
    if (estimator.isCalibrating) {
      if (isAfterGap) estimator.request();
      estimator.add({ bx, by, bz, magnitude }, sensorTimeMs, timestampMs);
    }
    const delta = computeDelta(magnitude, estimator.baseline);
    this.peak = Math.max(this.peak, delta ?? 0);

    this.sampleTimes.add(sensorTimeMs, 0);
    this.magnitudes.add(sensorTimeMs, magnitude);
    this.residuals.add(sensorTimeMs, magnitude - this.magnitudes.mean);

    return {
      timestampMs,
      sensorTimeMs,
      bx,
      by,
      bz,
      magnitude,
      baseline: estimator.baseline,
      delta,
      noise: this.magnitudes.standardDeviation,
      peak: this.peak,
      rateHz: this.sampleTimes.count,
      acActivity: Math.min(1, this.residuals.rootMeanSquare / AC_FULL_SCALE_UT),
      isAfterGap,
    };
  }

  /** Clears the baseline, the peak and the noise estimate. */
  reset(): void {
    this.baselineEstimator.clear();
    this.peak = 0;
    this.magnitudes = new RollingWindow(WINDOW_DURATION_MS);
    this.residuals = new RollingWindow(WINDOW_DURATION_MS);
  }
}
