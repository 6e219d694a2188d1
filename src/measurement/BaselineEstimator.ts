import { type Baseline, computeMeanField, type Field, TIME_TOLERANCE_MS } from './Reading';

const AVERAGING_DURATION_MS = 1000;

/** Averages the samples in [t0, t0 + 1 s), where t0 is the first sample after a request. */
export class BaselineEstimator {
  baseline: Baseline | null = null;
  isCalibrating = true;
  private fields: Field[] = [];
  private startTimeMs = 0;

  /** The current baseline stays in force until the new one exists. */
  request(): void {
    this.isCalibrating = true;
    this.fields = [];
  }

  clear(): void {
    this.baseline = null;
    this.request();
  }

  /** Call only while `isCalibrating`. The sample that ends the second is not part of the mean. */
  add(field: Field, sensorTimeMs: number, timestampMs: number): void {
    if (this.fields.length === 0) this.startTimeMs = sensorTimeMs;
    if (sensorTimeMs - this.startTimeMs < AVERAGING_DURATION_MS - TIME_TOLERANCE_MS) {
      this.fields.push(field);
      return;
    }
    this.baseline = {
      ...computeMeanField(this.fields),
      setAt: new Date(timestampMs).toISOString(),
      sampleCount: this.fields.length,
    };
    this.isCalibrating = false;
  }
}
