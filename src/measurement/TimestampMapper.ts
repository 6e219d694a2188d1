import type { MagnetSample } from '@/services/MagnetSource';

import { GAP_THRESHOLD_MS } from './Reading';

const SYNCHRONIZATION_DURATION_MS = 100;

interface PendingSample {
  readonly sample: MagnetSample;
  readonly arrivalTimeMs: number;
  /** Arrival time minus sensor time: the true offset plus this sample's delivery latency. */
  readonly apparentOffsetMs: number;
}

/**
 * Maps sensor time, which stops while the phone sleeps, to epoch time. After `resynchronize` it
 * buffers 100 ms of arrivals and takes the offset from the one with the lowest latency, because
 * samples queued before a suspension arrive in a burst on resume.
 */
export class TimestampMapper {
  private offsetMs: number | null = null;
  private isSynchronized = false;
  private pendingSamples: PendingSample[] = [];
  private lastTimestampMs = -Infinity;

  constructor(private readonly onSample: (sample: MagnetSample, timestampMs: number) => void) {}

  add(sample: MagnetSample, arrivalTimeMs: number): void {
    if (!Number.isFinite(sample.timestampSeconds)) return;
    if (this.isSynchronized && this.offsetMs !== null) {
      this.emit(sample, this.offsetMs);
      return;
    }
    const apparentOffsetMs = arrivalTimeMs - sample.timestampSeconds * 1000;
    this.pendingSamples.push({ sample, arrivalTimeMs, apparentOffsetMs });
    const firstArrivalTimeMs = this.pendingSamples[0]?.arrivalTimeMs ?? arrivalTimeMs;
    if (arrivalTimeMs - firstArrivalTimeMs >= SYNCHRONIZATION_DURATION_MS) {
      this.isSynchronized = true;
      this.flush();
    }
  }

  /** Emits the buffered samples, and takes a new offset from the next ones. */
  resynchronize(): void {
    this.flush();
    this.isSynchronized = false;
  }

  private flush(): void {
    const samples = this.pendingSamples;
    const newest = samples.at(-1);
    if (newest === undefined) return;
    this.pendingSamples = [];

    const measuredOffsetMs = Math.min(...samples.map((pending) => pending.apparentOffsetMs));
    const previousOffsetMs = this.offsetMs ?? measuredOffsetMs;
    const wasClockSetBack =
      newest.sample.timestampSeconds * 1000 + measuredOffsetMs < this.lastTimestampMs;
    const offsetMs = wasClockSetBack ? previousOffsetMs : measuredOffsetMs;
    this.offsetMs = offsetMs;

    for (const { sample, apparentOffsetMs } of samples) {
      const wasQueuedBeforeSuspension = apparentOffsetMs - measuredOffsetMs > GAP_THRESHOLD_MS;
      this.emit(sample, wasQueuedBeforeSuspension ? previousOffsetMs : offsetMs);
    }
  }

  private emit(sample: MagnetSample, offsetMs: number): void {
    const timestampMs = Math.round(sample.timestampSeconds * 1000 + offsetMs);
    this.lastTimestampMs = Math.max(this.lastTimestampMs, timestampMs);
    this.onSample(sample, this.lastTimestampMs);
  }
}
