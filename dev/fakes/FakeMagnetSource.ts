import type { Position } from '@/services/ArPose';
import type { MagnetSample, MagnetSource } from '@/services/MagnetSource';
import type { Subscription } from '@/services/Subscription';
import { Emitter } from '@/utils/Emitter';

import type { SimulatedClock } from './SimulatedClock';

const INITIAL_ZERO_VECTOR_COUNT = 3;
const BURST_LENGTH = 2;
const ZERO_VECTOR = { x: 0, y: 0, z: 0 };

/** Returns the field in µT at a sensor time, or `null` for no sample. */
export type FieldFunction = (uptimeSeconds: number) => Position | null;

/**
 * Behaves as Core Motion does: it starts with zero vectors, delivers in bursts, and after a
 * suspension first delivers a sample that was queued before it.
 */
export class FakeMagnetSource implements MagnetSource {
  isPresent = true;
  /** `uncalibrated` gives only zero vectors, and `stalled` no events. */
  condition: 'normal' | 'uncalibrated' | 'stalled' = 'normal';
  maximumRateHz = 100;
  requestedRateHz: number | null = null;
  subscriptionStartSeconds = 0;
  getField: FieldFunction = () => ({ x: 0, y: 0, z: -48 });
  private readonly samples = new Emitter<MagnetSample>();
  private burst: MagnetSample[] = [];
  private suspendedSamples: MagnetSample[] = [];

  constructor(private readonly clock: SimulatedClock) {}

  get subscriptionCount(): number {
    return this.samples.listenerCount;
  }

  async isAvailable(): Promise<boolean> {
    return this.isPresent;
  }

  subscribe(sampleRateHz: number, listener: (sample: MagnetSample) => void): Subscription {
    this.requestedRateHz = sampleRateHz;
    this.subscriptionStartSeconds = this.clock.getUptimeSeconds();
    const subscription = this.samples.subscribe(listener);
    this.burst = this.suspendedSamples.splice(0);
    let sampleCount = 0;
    const timer = this.clock.startInterval(
      1000 / Math.min(sampleRateHz, this.maximumRateHz),
      () => {
        sampleCount += 1;
        this.takeSample(sampleCount <= INITIAL_ZERO_VECTOR_COUNT);
      },
    );
    return {
      remove: () => {
        this.burst = [];
        timer.remove();
        subscription.remove();
      },
    };
  }

  /** Leaves a sample in the queue, as a suspension can. */
  queueSample(): void {
    const timestampSeconds = this.clock.getUptimeSeconds() + 0.001;
    const field = this.getField(timestampSeconds);
    if (field !== null && this.subscriptionCount > 0)
      this.suspendedSamples.push({ ...field, timestampSeconds });
  }

  /** Delivers one sample at once, whatever the condition. */
  emit(sample: MagnetSample): void {
    this.samples.emit(sample);
  }

  private takeSample(isStarting: boolean): void {
    if (this.condition === 'stalled') return;
    const timestampSeconds = this.clock.getUptimeSeconds();
    const isZero = isStarting || this.condition === 'uncalibrated';
    const field = isZero ? ZERO_VECTOR : this.getField(timestampSeconds);
    if (field === null) return;
    this.burst.push({ x: field.x, y: field.y, z: field.z, timestampSeconds });
    if (this.burst.length < BURST_LENGTH) return;
    this.burst.splice(0).forEach((sample) => this.emit(sample));
  }
}
