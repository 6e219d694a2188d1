import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import type { TonePlayer } from '@/services/TonePlayer';

const LOAD_TIMEOUT_MS = 5000;
/** The native player stores its rate as a 32-bit float. */
const RATE_TOLERANCE = 0.001;

/** A load failure arrives only as `error` on a status event, and can also not arrive at all. */
function waitUntilLoaded(player: AudioPlayer): Promise<void> {
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(
      () => settle(new Error(`The tone did not load within ${LOAD_TIMEOUT_MS} ms.`)),
      LOAD_TIMEOUT_MS,
    );
    const subscription = player.addListener('playbackStatusUpdate', (status) => {
      if (status.error) settle(new Error(status.error));
      else if (status.isLoaded) settle(null);
    });
    function settle(error: Error | null): void {
      clearTimeout(timeoutId);
      subscription.remove();
      if (error === null) resolve();
      else reject(error);
    }
    if (player.isLoaded) settle(null);
  });
}

export class ExpoTonePlayer implements TonePlayer {
  private player: AudioPlayer | null = null;
  private loading: Promise<void> | null = null;
  private rate = 1;
  private shouldPlay = false;

  load(): Promise<void> {
    this.loading ??= this.createPlayer().catch((error: unknown) => {
      this.loading = null;
      throw error;
    });
    return this.loading;
  }

  play(): void {
    this.player?.play();
    this.shouldPlay = true;
  }

  pause(): void {
    this.shouldPlay = false;
    this.player?.pause();
  }

  setPlaybackRate(rate: number): void {
    this.rate = rate;
    this.player?.setPlaybackRate(rate);
  }

  setVolume(volume: number): void {
    if (this.player !== null) this.player.volume = volume;
  }

  private async createPlayer(): Promise<void> {
    await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
    const player = createAudioPlayer(require('../../assets/tone.wav'));
    try {
      await waitUntilLoaded(player);
    } catch (error) {
      player.release();
      throw error;
    }
    this.configureLoop(player);
    player.addListener('playbackStatusUpdate', ({ mediaServicesDidReset }) => {
      // A reset replaces the native items with ones that correct the pitch.
      if (mediaServicesDidReset) this.configureLoop(player);
      this.correctPlayback(player);
    });
    this.player = player;
  }

  /** `setPlaybackRate` selects the pitch algorithm, and switching `loop` on then copies it. */
  private configureLoop(player: AudioPlayer): void {
    player.loop = false;
    player.shouldCorrectPitch = false;
    player.setPlaybackRate(this.rate);
    player.loop = true;
  }

  /**
   * After an interruption or the background, expo-audio resumes by itself at a rate of 1. This
   * reads the player, because the status in an event can predate the last rate change.
   */
  private correctPlayback(player: AudioPlayer): void {
    if (!player.playing) return;
    const hasWrongRate = Math.abs(player.playbackRate - this.rate) > RATE_TOLERANCE;
    if (!this.shouldPlay) player.pause();
    else if (hasWrongRate) player.setPlaybackRate(this.rate);
  }
}
