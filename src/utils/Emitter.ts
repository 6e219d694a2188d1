import type { Subscription } from '@/services/Subscription';

export class Emitter<Value = void> {
  // Replaced on each change, so a listener can unsubscribe during `emit`.
  private listeners: readonly { readonly callback: (value: Value) => void }[] = [];

  get listenerCount(): number {
    return this.listeners.length;
  }

  subscribe(callback: (value: Value) => void): Subscription {
    const listener = { callback };
    this.listeners = [...this.listeners, listener];
    return {
      remove: () => {
        this.listeners = this.listeners.filter((other) => other !== listener);
      },
    };
  }

  emit(value: Value): void {
    for (const listener of this.listeners) listener.callback(value);
  }
}
