import type { Subscription } from './Subscription';

export interface KeepAwake {
  /** Tags are not reference-counted, so each owner needs its own `tag`. */
  activate(tag: string): Subscription;
}
