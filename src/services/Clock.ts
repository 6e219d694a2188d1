import type { Subscription } from './Subscription';

export interface Clock {
  /** Milliseconds since the Unix epoch. */
  getTimeMs(): number;
  startTimeout(delayMs: number, callback: () => void): Subscription;
  startInterval(intervalMs: number, callback: () => void): Subscription;
  /** Resolves after pending input and sensor events have run. */
  yieldToEventLoop(): Promise<void>;
}
