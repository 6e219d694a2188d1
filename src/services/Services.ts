import type { Accessibility } from './Accessibility';
import type { AppLifecycle } from './AppLifecycle';
import type { ArPose } from './ArPose';
import type { Clock } from './Clock';
import type { FileSharing } from './FileSharing';
import type { FileStorage } from './FileStorage';
import type { Haptics } from './Haptics';
import type { KeepAwake } from './KeepAwake';
import type { KeyValueStorage } from './KeyValueStorage';
import type { MagnetSource } from './MagnetSource';
import type { TonePlayer } from './TonePlayer';

/** Everything that the app needs from the device. The entry point passes it to `registerApp`. */
export interface Services {
  readonly accessibility: Accessibility;
  readonly appVersion: string;
  readonly arPose: ArPose;
  readonly cache: FileStorage;
  readonly clock: Clock;
  readonly documents: FileStorage;
  readonly haptics: Haptics;
  readonly keepAwake: KeepAwake;
  readonly keyValueStorage: KeyValueStorage;
  readonly lifecycle: AppLifecycle;
  readonly magnetSource: MagnetSource;
  readonly sharing: FileSharing;
  readonly tonePlayer: TonePlayer;
  readonly createId: () => string;
  readonly openSystemSettings: () => void;
  /** Sets the appearance of what iOS draws for the app, such as the share sheet. */
  readonly setSystemAppearance: (appearance: 'system' | 'light' | 'dark') => void;
}
