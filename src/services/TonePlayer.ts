/** The frequency of the bundled tone at a playback rate of 1. */
export const TONE_FREQUENCY_HZ = 600;

export interface TonePlayer {
  /** Rejects on a load error or timeout. The other methods have no effect until it resolves. */
  load(): Promise<void>;
  /** Loops the tone. Throws if the audio session cannot be activated. */
  play(): void;
  pause(): void;
  /** iOS clamps `rate` to 2. */
  setPlaybackRate(rate: number): void;
  /** `volume` is from 0 to 1. */
  setVolume(volume: number): void;
}
