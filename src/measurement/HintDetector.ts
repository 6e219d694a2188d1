import { Emitter } from '@/utils/Emitter';

import { type Baseline, type Reading, TIME_TOLERANCE_MS } from './Reading';
import { StepDetector } from './StepDetector';

const HINTS_BY_PRIORITY = ['sensor-timeout', 'calibration-required', 'step-change'] as const;
export type Hint = (typeof HINTS_BY_PRIORITY)[number];

const SENSOR_TIMEOUT_MS = 3000;
const NOISE_THRESHOLD_UT = 10;
const NOISE_DURATION_MS = 3000;
const ZERO_VECTOR_DURATION_MS = 1000;
const STEP_HINT_DURATION_MS = 10_000;

function hasLasted(startTimeMs: number | null, timeMs: number, durationMs: number): boolean {
  return startTimeMs !== null && timeMs - startTimeMs >= durationMs - TIME_TOLERANCE_MS;
}

export class HintDetector {
  /** Emits each time a hint is raised, also while one of higher priority is showing. */
  readonly raisedHints = new Emitter<Hint>();
  private readonly activeHints = new Set<Hint>();
  private readonly stepDetector = new StepDetector();
  private lastEventTimeMs = 0;
  private baseline: Baseline | null = null;
  // These three are sensor times.
  private noiseStartTimeMs: number | null = null;
  private zeroVectorStartTimeMs: number | null = null;
  private stepTimeMs: number | null = null;

  getHint(): Hint | null {
    return HINTS_BY_PRIORITY.find((hint) => this.activeHints.has(hint)) ?? null;
  }

  /** Clears all hints and starts the timeout, for a new subscription. */
  restart(timeMs: number): void {
    this.activeHints.clear();
    this.noiseStartTimeMs = null;
    this.zeroVectorStartTimeMs = null;
    this.lastEventTimeMs = timeMs;
  }

  /** Call for every sensor event, accepted or not. */
  recordEvent(timeMs: number): void {
    this.lastEventTimeMs = timeMs;
    this.setActive('sensor-timeout', false);
  }

  checkTimeout(timeMs: number): void {
    this.setActive('sensor-timeout', timeMs - this.lastEventTimeMs >= SENSOR_TIMEOUT_MS);
  }

  addZeroVector(sensorTimeMs: number): void {
    this.zeroVectorStartTimeMs ??= sensorTimeMs;
    if (hasLasted(this.zeroVectorStartTimeMs, sensorTimeMs, ZERO_VECTOR_DURATION_MS)) {
      this.setActive('calibration-required', true);
    }
  }

  addReading({ sensorTimeMs, magnitude, noise, baseline, isAfterGap }: Reading): void {
    this.zeroVectorStartTimeMs = null;
    if (isAfterGap || noise <= NOISE_THRESHOLD_UT) this.noiseStartTimeMs = null;
    else this.noiseStartTimeMs ??= sensorTimeMs;
    const isNoisy = hasLasted(this.noiseStartTimeMs, sensorTimeMs, NOISE_DURATION_MS);
    this.setActive('calibration-required', isNoisy);

    const hasStepExpired = hasLasted(this.stepTimeMs, sensorTimeMs, STEP_HINT_DURATION_MS);
    if (hasStepExpired || baseline !== this.baseline) this.dismissStepChange();
    this.baseline = baseline;
    if (this.stepDetector.add(magnitude, isAfterGap)) {
      this.stepTimeMs = sensorTimeMs;
      this.raise('step-change');
    }
  }

  dismissStepChange(): void {
    this.stepTimeMs = null;
    this.setActive('step-change', false);
  }

  private setActive(hint: Hint, isActive: boolean): void {
    if (!isActive) this.activeHints.delete(hint);
    else if (!this.activeHints.has(hint)) this.raise(hint);
  }

  private raise(hint: Hint): void {
    this.activeHints.add(hint);
    this.raisedHints.emit(hint);
  }
}
