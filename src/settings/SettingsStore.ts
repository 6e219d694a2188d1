import { createStore } from 'zustand/vanilla';

import type { Services } from '@/services/Services';
import type { Subscription } from '@/services/Subscription';
import { readStoredValue } from '@/storage/readStoredValue';
import type { Notify } from '@/utils/Notice';

import { DEFAULT_SETTINGS, type Settings, settingsSchema } from './settingsSchema';

export const SETTINGS_KEY = 'settings';

export class SettingsStore {
  readonly store = createStore<Settings>(() => DEFAULT_SETTINGS);
  /** The range of the disc, the tone and the spheres. It starts at `Settings.rangeUt`. */
  readonly liveRangeStore = createStore(() => ({ rangeUt: DEFAULT_SETTINGS.rangeUt }));
  private isSampleRateLocked = false;

  constructor(
    private readonly services: Pick<Services, 'keyValueStorage' | 'clock'>,
    private readonly notify: Notify,
  ) {}

  async load(): Promise<void> {
    const settings = await readStoredValue(this.services, SETTINGS_KEY, settingsSchema);
    if (settings === null) return;
    this.store.setState(settings);
    this.setLiveRange(settings.rangeUt);
  }

  update(changes: Partial<Settings>): void {
    if (this.isSampleRateLocked && changes.sampleRateHz !== undefined) return;
    const settings = settingsSchema.parse({ ...this.store.getState(), ...changes });
    this.store.setState(settings);
    if (changes.rangeUt !== undefined) this.setLiveRange(settings.rangeUt);
    this.services.keyValueStorage
      .setItem(SETTINGS_KEY, JSON.stringify(settings))
      .catch(() => this.notify({ kind: 'settings-write-failed' }));
  }

  /** Makes `update` ignore sample rate changes, since a recording has one rate. */
  lockSampleRate(): Subscription {
    this.isSampleRateLocked = true;
    return { remove: () => (this.isSampleRateLocked = false) };
  }

  setLiveRange(rangeUt: number): void {
    this.liveRangeStore.setState({ rangeUt });
  }
}
