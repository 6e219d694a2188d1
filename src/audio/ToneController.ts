import { normalizeDelta } from '@/measurement/colorScale';
import type { Measurement } from '@/measurement/Measurement';
import type { Services } from '@/services/Services';
import type { Subscription } from '@/services/Subscription';
import { TONE_FREQUENCY_HZ } from '@/services/TonePlayer';
import type { SettingsStore } from '@/settings/SettingsStore';
import { combineSubscriptions } from '@/utils/combineSubscriptions';
import type { Notify } from '@/utils/Notice';

import { getPitchHz } from './pitch';

const RATE_CHANGE_INTERVAL_MS = 125;
const VOLUME_CHANGE_INTERVAL_MS = 40;

/** Plays the tone while a screen has activated it, audio is enabled and the app is active. */
export class ToneController {
  private readonly owners = new Set<symbol>();
  private playback: Subscription | null = null;
  private pitchHz = 0;
  private rateChangeTimeMs = -Infinity;
  private volumeChangeTimeMs = -Infinity;

  constructor(
    private readonly services: Pick<Services, 'tonePlayer' | 'lifecycle'>,
    private readonly measurement: Measurement,
    private readonly settings: SettingsStore,
    private readonly notify: Notify,
  ) {
    services.lifecycle.subscribe(() => this.updatePlayback());
    settings.store.subscribe(() => this.updatePlayback());
  }

  activate(): Subscription {
    const owner = Symbol();
    this.owners.add(owner);
    this.updatePlayback();
    return {
      remove: () => {
        this.owners.delete(owner);
        this.updatePlayback();
      },
    };
  }

  private get shouldPlay(): boolean {
    return (
      this.owners.size > 0 &&
      this.settings.store.getState().audioEnabled &&
      this.services.lifecycle.getState() === 'active'
    );
  }

  private updatePlayback(): void {
    if (!this.shouldPlay) this.stopPlayback();
    else if (this.playback === null) void this.startPlayback();
  }

  private async startPlayback(): Promise<void> {
    const { tonePlayer } = this.services;
    try {
      await tonePlayer.load();
      if (!this.shouldPlay || this.playback !== null) return;
      this.pitchHz = getPitchHz(0);
      tonePlayer.setVolume(0);
      tonePlayer.setPlaybackRate(this.pitchHz / TONE_FREQUENCY_HZ);
      tonePlayer.play();
    } catch {
      if (!this.shouldPlay) return;
      this.settings.update({ audioEnabled: false });
      this.notify({ kind: 'audio-failed' });
      return;
    }
    this.playback = combineSubscriptions(
      this.measurement.subscribe(({ delta, sensorTimeMs }) => this.updateTone(delta, sensorTimeMs)),
      this.measurement.snapshots.subscribe(({ reading }) => {
        if (reading === null) tonePlayer.setVolume(0);
      }),
    );
  }

  private stopPlayback(): void {
    if (this.playback === null) return;
    this.playback.remove();
    this.playback = null;
    // iOS can resume the player by itself after the background, so it must be silent first.
    this.services.tonePlayer.setVolume(0);
    this.services.tonePlayer.pause();
  }

  private updateTone(deltaUt: number | null, sensorTimeMs: number): void {
    if (sensorTimeMs - this.volumeChangeTimeMs < VOLUME_CHANGE_INTERVAL_MS) return;
    this.volumeChangeTimeMs = sensorTimeMs;
    const { tonePlayer } = this.services;
    const normalizedDelta = normalizeDelta(
      deltaUt,
      this.settings.liveRangeStore.getState().rangeUt,
    );
    tonePlayer.setVolume(normalizedDelta * this.settings.store.getState().audioMaxVolume);

    const pitchHz = getPitchHz(normalizedDelta);
    const canChangeRate = sensorTimeMs - this.rateChangeTimeMs >= RATE_CHANGE_INTERVAL_MS;
    if (pitchHz === this.pitchHz || !canChangeRate) return;
    this.pitchHz = pitchHz;
    this.rateChangeTimeMs = sensorTimeMs;
    tonePlayer.setPlaybackRate(pitchHz / TONE_FREQUENCY_HZ);
  }
}
