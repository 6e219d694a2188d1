import { TONE_FREQUENCY_HZ, type TonePlayer } from '@/services/TonePlayer';
import { Emitter } from '@/utils/Emitter';

const MAXIMUM_RATE = 2;

export class FakeTonePlayer implements TonePlayer {
  shouldFailToLoad = false;
  isPlaying = false;
  volume = 1;
  rateChangeCount = 0;
  readonly changes = new Emitter();
  private rate = 1;

  get pitchHz(): number {
    return TONE_FREQUENCY_HZ * this.rate;
  }

  get audibleVolume(): number {
    return this.isPlaying ? this.volume : 0;
  }

  async load(): Promise<void> {
    if (this.shouldFailToLoad) throw new Error('The tone failed to load.');
  }

  play(): void {
    this.isPlaying = true;
    this.changes.emit();
  }

  pause(): void {
    this.isPlaying = false;
    this.changes.emit();
  }

  setPlaybackRate(rate: number): void {
    this.rate = Math.min(rate, MAXIMUM_RATE);
    this.rateChangeCount += 1;
    this.changes.emit();
  }

  setVolume(volume: number): void {
    this.volume = volume;
    this.changes.emit();
  }
}
