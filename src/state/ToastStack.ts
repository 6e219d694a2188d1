import { createStore } from 'zustand/vanilla';

import type { ToastMessage } from '@/constants/noticeText';
import type { Clock } from '@/services/Clock';

/** A newer toast belongs to the current action, as when leaving AR Field saves the scan. */
const MINIMUM_VISIBILITY_TIME_MS = 700;

/** One toast shows at a time: the last. An error that a later toast covers returns after it. */
export class ToastStack {
  readonly store = createStore<{ readonly toasts: readonly ToastMessage[] }>(() => ({
    toasts: [],
  }));
  private showTimeMs = -Infinity;

  constructor(private readonly clock: Clock) {}

  /** Toasts that arrive together show one after the other. */
  show(...newToasts: readonly ToastMessage[]): void {
    this.showTimeMs = this.clock.getTimeMs();
    const toastsByTitle = new Map(
      [...this.getErrors(), ...newToasts].map((toast) => [toast.title, toast]),
    );
    this.store.setState({ toasts: [...toastsByTitle.values()] });
  }

  dismiss(toast: ToastMessage): void {
    this.store.setState(({ toasts }) => ({ toasts: toasts.filter((other) => other !== toast) }));
  }

  /** Removes all but the errors, unless they have only just appeared. */
  clearOldInformation(): void {
    if (this.clock.getTimeMs() - this.showTimeMs < MINIMUM_VISIBILITY_TIME_MS) return;
    this.store.setState({ toasts: this.getErrors() });
  }

  /** For a new attempt, which makes the error of the previous one obsolete. */
  clear(): void {
    this.store.setState({ toasts: [] });
  }

  private getErrors(): ToastMessage[] {
    return this.store.getState().toasts.filter((toast) => toast.isError);
  }
}
