import type { Subscription } from './Subscription';

/** Control Centre, calls and permission prompts give `inactive`; the app keeps running. */
export type LifecycleState = 'active' | 'inactive' | 'background';

export interface AppLifecycle {
  getState(): LifecycleState;
  subscribe(listener: (state: LifecycleState) => void): Subscription;
}
