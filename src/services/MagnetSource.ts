import type { Subscription } from './Subscription';

/** The field along the phone's axes, in µT. It is (0, 0, 0) while the sensor is uncalibrated. */
export interface MagnetSample {
  readonly x: number;
  readonly y: number;
  readonly z: number;
  /** Seconds since boot. Samples can arrive in bursts and out of order. */
  readonly timestampSeconds: number;
}

export interface MagnetSource {
  isAvailable(): Promise<boolean>;
  /** `sampleRateHz` is a request: the sensor can deliver fewer samples. */
  subscribe(sampleRateHz: number, listener: (sample: MagnetSample) => void): Subscription;
}
