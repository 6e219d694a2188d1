import type { LifecycleState } from '@/services/AppLifecycle';
import type { HapticKind } from '@/services/Haptics';
import type { Services } from '@/services/Services';
import { Emitter } from '@/utils/Emitter';

import { FakeArPose } from './FakeArPose';
import { FakeDisk } from './FakeDisk';
import { FakeKeyValueStorage } from './FakeKeyValueStorage';
import { FakeMagnetSource } from './FakeMagnetSource';
import { FakeTonePlayer } from './FakeTonePlayer';
import { SimulatedClock } from './SimulatedClock';
import { version } from '../../package.json';

export const DOCUMENTS_URI = 'file:///Documents';
const DEFAULT_START_TIME_MS = Date.UTC(2026, 5, 15, 12);
/** A locked phone stays awake about this long before its uptime stops. */
const AWAKE_DURATION_MS = 5000;

export interface SharedFile {
  readonly fileName: string;
  readonly mimeType: string;
  readonly uri: string;
}

/** One run of the app on a simulated iPhone. Its public fields are the controls and the probes. */
export class FakeDevice {
  readonly clock: SimulatedClock;
  readonly magnetSource: FakeMagnetSource;
  readonly arPose: FakeArPose;
  readonly keyValueStorage: FakeKeyValueStorage;
  readonly tonePlayer = new FakeTonePlayer();
  readonly services: Services;

  readonly keepAwakeTags = new Set<string>();
  readonly playedHaptics: HapticKind[] = [];
  readonly announcements: string[] = [];
  readonly sharedFiles: SharedFile[] = [];
  readonly shares = new Emitter<SharedFile>();
  readonly reduceTransparencyChanges = new Emitter<boolean>();
  isSharingAvailable = true;
  systemSettingsOpenCount = 0;
  systemAppearance = 'system';
  lifecycleState: LifecycleState = 'active';
  private readonly lifecycleChanges = new Emitter<LifecycleState>();
  private idCount = 0;

  constructor(
    startTimeMs = DEFAULT_START_TIME_MS,
    readonly disk = new FakeDisk(),
    storedValues = new Map<string, string>(),
  ) {
    this.clock = new SimulatedClock(startTimeMs);
    this.magnetSource = new FakeMagnetSource(this.clock);
    this.arPose = new FakeArPose(this.clock);
    this.keyValueStorage = new FakeKeyValueStorage(disk, storedValues);
    this.services = this.createServices(startTimeMs);
  }

  setLifecycleState(state: LifecycleState): void {
    this.lifecycleState = state;
    this.lifecycleChanges.emit(state);
  }

  /** Sends the app to the background, and brings it back after `durationMs`. */
  suspend(durationMs: number): void {
    this.setLifecycleState('inactive');
    this.magnetSource.queueSample();
    this.setLifecycleState('background');
    this.clock.skip(durationMs, Math.max(0, durationMs - AWAKE_DURATION_MS));
    this.setLifecycleState('active');
  }

  /** Kills the app, and returns the device for its next run, with the same stored data. */
  restart(startTimeMs = this.clock.getTimeMs() + 1000): FakeDevice {
    this.disk.isKilled = true;
    const disk = new FakeDisk(this.disk.files);
    disk.freeByteCount = this.disk.freeByteCount;
    return new FakeDevice(startTimeMs, disk, this.keyValueStorage.values);
  }

  private createServices(startTimeMs: number): Services {
    return {
      accessibility: {
        announce: (message) => this.announcements.push(message),
        subscribeToReduceTransparency: (listener) =>
          this.reduceTransparencyChanges.subscribe(listener),
      },
      appVersion: version,
      arPose: this.arPose,
      cache: this.disk.createStorage('file:///Caches'),
      clock: this.clock,
      documents: this.disk.createStorage(DOCUMENTS_URI),
      haptics: { play: (kind) => this.playedHaptics.push(kind) },
      keepAwake: {
        activate: (tag) => {
          this.keepAwakeTags.add(tag);
          return { remove: () => this.keepAwakeTags.delete(tag) };
        },
      },
      keyValueStorage: this.keyValueStorage,
      lifecycle: {
        getState: () => this.lifecycleState,
        subscribe: (listener) => this.lifecycleChanges.subscribe(listener),
      },
      magnetSource: this.magnetSource,
      sharing: {
        isAvailable: async () => this.isSharingAvailable,
        shareFile: async (uri, mimeType) => {
          const file = { uri, mimeType, fileName: uri.slice(uri.lastIndexOf('/') + 1) };
          this.sharedFiles.push(file);
          this.shares.emit(file);
        },
      },
      tonePlayer: this.tonePlayer,
      createId: () => `${startTimeMs.toString(36)}-${(this.idCount += 1)}`,
      openSystemSettings: () => (this.systemSettingsOpenCount += 1),
      setSystemAppearance: (appearance) => (this.systemAppearance = appearance),
    };
  }
}
