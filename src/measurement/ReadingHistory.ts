import { findMinimum } from '@/utils/math';

import { GAP_THRESHOLD_MS, type Reading, TIME_TOLERANCE_MS } from './Reading';

export const HISTORY_DURATION_MS = 10_000;
const COMPACTION_THRESHOLD = 2048;

/** The readings of the last 10 s. */
export class ReadingHistory {
  private readings: Reading[] = [];

  getLatest(): Reading | null {
    return this.readings.at(-1) ?? null;
  }

  /** Returns the readings in (t − durationMs, t], oldest first, where t is the latest reading. */
  getRecent(durationMs: number = HISTORY_DURATION_MS): Reading[] {
    const expiryTimeMs = (this.getLatest()?.sensorTimeMs ?? 0) - durationMs + TIME_TOLERANCE_MS;
    const expiredIndex = this.readings.findLastIndex(
      (reading) => reading.sensorTimeMs <= expiryTimeMs,
    );
    return this.readings.slice(expiredIndex + 1);
  }

  /** Returns `undefined` while the count is still climbing, in the sensor's first second. */
  getSettledRateHz(): number | undefined {
    const rateHz = this.getLatest()?.rateHz ?? Infinity;
    const hasEarlierReading = this.getRecent(1000 + GAP_THRESHOLD_MS).length > rateHz;
    return hasEarlierReading ? rateHz : undefined;
  }

  /** Returns the reading nearest to `sensorTimeMs`, if one lies within `toleranceMs`. */
  findNearest(sensorTimeMs: number, toleranceMs: number): Reading | null {
    const getDistanceMs = (reading: Reading) => Math.abs(reading.sensorTimeMs - sensorTimeMs);
    const index = this.readings.findLastIndex((reading) => reading.sensorTimeMs <= sensorTimeMs);
    const nearest = findMinimum(this.readings.slice(Math.max(0, index), index + 2), getDistanceMs);
    return nearest !== undefined && getDistanceMs(nearest) <= toleranceMs ? nearest : null;
  }

  clear(): void {
    this.readings = [];
  }

  add(reading: Reading): void {
    this.readings.push(reading);
    if (this.readings.length % COMPACTION_THRESHOLD === 0) this.readings = this.getRecent();
  }
}
