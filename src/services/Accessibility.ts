import type { Subscription } from './Subscription';

export interface Accessibility {
  /** Speaks `message` if VoiceOver is on, after the current speech. */
  announce(message: string): void;
  /** Calls `listener` with the current setting, asynchronously, and after each change. */
  subscribeToReduceTransparency(listener: (isEnabled: boolean) => void): Subscription;
}
