const MINIMUM_STEP_UT = 5;
const MINIMUM_STEP_RATIO = 8;
const NEIGHBOR_COUNT = 5;
const WINDOW_LENGTH = 2 * NEIGHBOR_COUNT + 1;

/** Detects a one-sample jump in magnitude, which is how an iOS recalibration appears. */
export class StepDetector {
  private changes: number[] = [];
  private lastMagnitude: number | null = null;

  /** Returns true on the fifth sample after a step. */
  add(magnitude: number, isAfterGap: boolean): boolean {
    if (isAfterGap || this.lastMagnitude === null) this.changes = [];
    else this.changes.push(Math.abs(magnitude - this.lastMagnitude));
    this.lastMagnitude = magnitude;
    if (this.changes.length > WINDOW_LENGTH) this.changes.shift();

    const step = this.changes[NEIGHBOR_COUNT] ?? 0;
    return (
      this.changes.length === WINDOW_LENGTH &&
      step >= MINIMUM_STEP_UT &&
      this.changes.every(
        (change, index) => index === NEIGHBOR_COUNT || step >= MINIMUM_STEP_RATIO * change,
      )
    );
  }
}
