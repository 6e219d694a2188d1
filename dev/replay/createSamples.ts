import type { Position } from '@/services/ArPose';

import type { RecordedSample } from './parseRecording';

export interface SampleOptions {
  readonly rateHz?: number;
  readonly startSeconds?: number;
}

/** Generates a recording for a test. A number from `getField` is a field along z, in µT. */
export function createSamples(
  durationSeconds: number,
  getField: (timeSeconds: number) => Position | number,
  { rateHz = 50, startSeconds = 0 }: SampleOptions = {},
): RecordedSample[] {
  return Array.from({ length: Math.round(durationSeconds * rateHz) }, (_, index) => {
    const timeSeconds = startSeconds + index / rateHz;
    const value = getField(timeSeconds);
    const field = typeof value === 'number' ? { x: 0, y: 0, z: value } : value;
    return { timeSeconds, field, position: undefined };
  });
}
