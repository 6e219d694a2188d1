import { createStore } from 'zustand/vanilla';

import type { ToastMessage } from '@/constants/noticeText';

/** One toast shows at a time: the last. An error that a later toast covers returns after it. */
export class ToastStack {
  readonly store = createStore<{ readonly toasts: readonly ToastMessage[] }>(() => ({
    toasts: [],
  }));

  /** Toasts that arrive together show one after the other. */
  show(...newToasts: readonly ToastMessage[]): void {
    const errors = this.store.getState().toasts.filter((toast) => toast.isError);
    const toastsByTitle = new Map([...errors, ...newToasts].map((toast) => [toast.title, toast]));
    this.store.setState({ toasts: [...toastsByTitle.values()] });
  }

  dismiss(toast: ToastMessage): void {
    this.store.setState(({ toasts }) => ({ toasts: toasts.filter((other) => other !== toast) }));
  }

  /** For a new attempt, which makes the error of the previous one obsolete. */
  clear(): void {
    this.store.setState({ toasts: [] });
  }
}
