import { createStore } from 'zustand/vanilla';

import type { MagnetSample } from '@/services/MagnetSource';
import type { Services } from '@/services/Services';
import type { Subscription } from '@/services/Subscription';
import type { SettingsStore } from '@/settings/SettingsStore';
import { combineSubscriptions } from '@/utils/combineSubscriptions';
import { Emitter } from '@/utils/Emitter';

import { type Hint, HintDetector } from './HintDetector';
import type { Baseline, Reading } from './Reading';
import { ReadingCalculator } from './ReadingCalculator';
import { ReadingHistory } from './ReadingHistory';
import { type ReceivedSample, TimestampMapper } from './TimestampMapper';

/** Just over 100 ms, so that no second contains more than 10 React commits. */
const SNAPSHOT_INTERVAL_MS = 110;
const BASELINE_EXPIRY_MS = 5 * 60_000;
const STALE_READING_AGE_MS = 1000;

export interface MeasurementSnapshot {
  /** `null` unless the sensor is delivering valid samples. */
  readonly reading: Reading | null;
  readonly baseline: Baseline | null;
  readonly isCalibrating: boolean;
  readonly peak: number;
  readonly hint: Hint | null;
}

/** Owns the one sensor subscription, which runs while the app is on screen and has a listener. */
export class Measurement {
  readonly history = new ReadingHistory();
  readonly availabilityStore = createStore(() => ({ isAvailable: true }));
  /** Emits with each snapshot. Stores that publish here share the snapshot's React commit. */
  readonly snapshots = new Emitter<MeasurementSnapshot>();
  private readonly hintDetector = new HintDetector();
  readonly raisedHints = this.hintDetector.raisedHints;

  private readonly readings = new Emitter<Reading>();
  private readonly calculator = new ReadingCalculator();
  private readonly timestampMapper = new TimestampMapper((received, timestampMs) =>
    this.processSample(received, timestampMs),
  );
  private sensorSubscription: Subscription | null = null;
  private lastArrivalTimeMs = -Infinity;
  private readonly baselineOwners = new Set<symbol>();
  private baselineReleaseTimeMs = Infinity;

  readonly store = createStore<MeasurementSnapshot>(() => this.createSnapshot(null));

  constructor(
    private readonly services: Pick<Services, 'magnetSource' | 'clock' | 'lifecycle'>,
    private readonly settings: SettingsStore,
  ) {
    services.lifecycle.subscribe(() => this.updateSensorSubscription());
    settings.store.subscribe((current, previous) => {
      if (current.sampleRateHz === previous.sampleRateHz) return;
      this.stopSensor();
      // The spectrum needs evenly spaced samples, and a restart is too short to count as a gap.
      this.history.clear();
      this.updateSensorSubscription();
    });
  }

  get isSensorActive(): boolean {
    return this.sensorSubscription !== null;
  }

  async checkAvailability(): Promise<void> {
    const isAvailable = await this.services.magnetSource.isAvailable().catch(() => false);
    this.availabilityStore.setState({ isAvailable });
    this.updateSensorSubscription();
  }

  /** Keeps the sensor running, and calls `listener` with every reading. */
  subscribe(listener: (reading: Reading) => void = () => {}): Subscription {
    const subscription = this.readings.subscribe(listener);
    this.updateSensorSubscription();
    return {
      remove: () => {
        if (this.readings.listenerCount === 1) this.timestampMapper.resynchronize();
        subscription.remove();
        this.updateSensorSubscription();
      },
    };
  }

  /** The baseline expires after 5 minutes in which no subscription, recording or scan retains it. */
  retainBaseline(): Subscription {
    const { clock } = this.services;
    const unusedDurationMs = clock.getTimeMs() - this.baselineReleaseTimeMs;
    if (this.baselineOwners.size === 0 && unusedDurationMs >= BASELINE_EXPIRY_MS) {
      this.calculator.baselineEstimator.clear();
    }
    const owner = Symbol();
    this.baselineOwners.add(owner);
    return {
      remove: () => {
        if (this.baselineOwners.delete(owner)) this.baselineReleaseTimeMs = clock.getTimeMs();
      },
    };
  }

  /** Returns `null` while a new baseline is being averaged. */
  getSettledBaseline(): Baseline | null {
    const { baseline, isCalibrating } = this.calculator.baselineEstimator;
    return isCalibrating ? null : baseline;
  }

  requestBaseline(): void {
    this.calculator.baselineEstimator.request();
    this.dismissStepChange();
  }

  reset(): void {
    this.calculator.reset();
    this.dismissStepChange();
  }

  dismissStepChange(): void {
    this.hintDetector.dismissStepChange();
    this.publishSnapshot();
  }

  restartSensor(): void {
    this.stopSensor();
    this.updateSensorSubscription();
  }

  private updateSensorSubscription(): void {
    const isNeeded =
      this.readings.listenerCount > 0 &&
      this.availabilityStore.getState().isAvailable &&
      this.services.lifecycle.getState() !== 'background';
    if (isNeeded) this.startSensor();
    else this.stopSensor();
  }

  private startSensor(): void {
    if (this.sensorSubscription !== null) return;
    const { clock, magnetSource } = this.services;
    this.hintDetector.restart(clock.getTimeMs());
    this.sensorSubscription = combineSubscriptions(
      this.retainBaseline(),
      magnetSource.subscribe(this.settings.store.getState().sampleRateHz, (sample) =>
        this.receiveSample(sample),
      ),
      clock.startInterval(SNAPSHOT_INTERVAL_MS, () => {
        this.hintDetector.checkTimeout(clock.getTimeMs());
        this.publishSnapshot();
      }),
    );
    this.publishSnapshot();
  }

  private stopSensor(): void {
    if (this.sensorSubscription === null) return;
    this.sensorSubscription.remove();
    this.sensorSubscription = null;
    this.timestampMapper.resynchronize();
    this.publishSnapshot();
  }

  private receiveSample(sample: MagnetSample): void {
    const arrivalTimeMs = this.services.clock.getTimeMs();
    this.hintDetector.recordEvent(arrivalTimeMs);
    this.timestampMapper.add({ sample, arrivalTimeMs });
  }

  private processSample({ sample, arrivalTimeMs }: ReceivedSample, timestampMs: number): boolean {
    if (sample.x === 0 && sample.y === 0 && sample.z === 0) {
      this.hintDetector.addZeroVector(sample.timestampSeconds * 1000);
    }
    const reading = this.calculator.process(sample, timestampMs);
    if (reading === null) return false;
    this.lastArrivalTimeMs = arrivalTimeMs;
    this.history.add(reading);
    this.hintDetector.addReading(reading);
    this.readings.emit(reading);
    return true;
  }

  private publishSnapshot(): void {
    // The difference is negative if the wall clock was set back.
    const readingAgeMs = Math.abs(this.services.clock.getTimeMs() - this.lastArrivalTimeMs);
    const isLive = this.isSensorActive && readingAgeMs < STALE_READING_AGE_MS;
    const snapshot = this.createSnapshot(isLive ? this.history.getLatest() : null);
    this.store.setState(snapshot);
    this.snapshots.emit(snapshot);
  }

  private createSnapshot(reading: Reading | null): MeasurementSnapshot {
    const { baseline, isCalibrating } = this.calculator.baselineEstimator;
    // After a reset the latest reading still holds the delta from the cleared baseline.
    const hasClearedDelta = reading !== null && reading.baseline !== baseline;
    return {
      reading: hasClearedDelta ? { ...reading, baseline: null, delta: null } : reading,
      baseline,
      isCalibrating,
      peak: this.calculator.peak,
      hint: this.isSensorActive ? this.hintDetector.getHint() : null,
    };
  }
}
