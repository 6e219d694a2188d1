import type { MagnetSample } from '@/services/MagnetSource';
import { findMinimum } from '@/utils/math';

import { GAP_THRESHOLD_MS, TIME_TOLERANCE_MS } from './Reading';

const SYNCHRONIZATION_DURATION_MS = 100;

export interface ReceivedSample {
  readonly sample: MagnetSample;
  readonly arrivalTimeMs: number;
}

/** Returns the true offset plus the delivery latency of this sample. */
function getApparentOffsetMs({ sample, arrivalTimeMs }: ReceivedSample): number {
  return arrivalTimeMs - sample.timestampSeconds * 1000;
}

/**
 * Queued samples can span the duration in sensor time, as a burst, or in arrival time, on a busy
 * thread, so both must have passed. The arrival interval is negative if the clock was set back.
 */
function spansSynchronizationDuration(first: ReceivedSample, last: ReceivedSample): boolean {
  const sensorIntervalMs = (last.sample.timestampSeconds - first.sample.timestampSeconds) * 1000;
  const arrivalIntervalMs = Math.abs(last.arrivalTimeMs - first.arrivalTimeMs);
  const intervalMs = Math.min(sensorIntervalMs, arrivalIntervalMs);
  return intervalMs >= SYNCHRONIZATION_DURATION_MS - TIME_TOLERANCE_MS;
}

/**
 * Maps sensor time, which stops while the phone sleeps, to epoch time. After `resynchronize` it
 * buffers 100 ms of samples and takes the offset from the one with the lowest latency, because
 * samples queued before a suspension arrive on resume.
 */
export class TimestampMapper {
  private offsetMs: number | null = null;
  private isSynchronized = false;
  private pendingSamples: ReceivedSample[] = [];
  private lastTimestampMs = -Infinity;

  /** `processSample` returns false for a rejected sample, which then bounds no later timestamp. */
  constructor(
    private readonly processSample: (received: ReceivedSample, timestampMs: number) => boolean,
  ) {}

  add(received: ReceivedSample): void {
    if (!Number.isFinite(received.sample.timestampSeconds)) return;
    if (this.isSynchronized && this.offsetMs !== null) {
      this.emit(received, this.offsetMs);
      return;
    }
    this.pendingSamples.push(received);
    if (spansSynchronizationDuration(this.pendingSamples[0] ?? received, received)) {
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
    const reference = findMinimum(samples, getApparentOffsetMs);
    if (reference === undefined) return;
    this.pendingSamples = [];

    const measuredOffsetMs = getApparentOffsetMs(reference);
    const previousOffsetMs = this.offsetMs ?? measuredOffsetMs;
    const wasClockSetBack = reference.arrivalTimeMs < this.lastTimestampMs;
    const offsetMs = wasClockSetBack ? previousOffsetMs : measuredOffsetMs;
    this.offsetMs = offsetMs;

    for (const received of samples) {
      const latencyMs = getApparentOffsetMs(received) - measuredOffsetMs;
      const wasQueuedBeforeSuspension = latencyMs > GAP_THRESHOLD_MS;
      this.emit(received, wasQueuedBeforeSuspension ? previousOffsetMs : offsetMs);
    }
  }

  private emit(received: ReceivedSample, offsetMs: number): void {
    const mappedTimeMs = Math.round(received.sample.timestampSeconds * 1000 + offsetMs);
    const timestampMs = Math.max(this.lastTimestampMs, mappedTimeMs);
    if (this.processSample(received, timestampMs)) this.lastTimestampMs = timestampMs;
  }
}
