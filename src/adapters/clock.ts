import type { Clock } from '@/services/Clock';

export const clock: Clock = {
  getTimeMs: () => Date.now(),

  startTimeout(delayMs, callback) {
    const timeoutId = setTimeout(callback, delayMs);
    return { remove: () => clearTimeout(timeoutId) };
  },

  startInterval(intervalMs, callback) {
    const intervalId = setInterval(callback, intervalMs);
    return { remove: () => clearInterval(intervalId) };
  },

  yieldToEventLoop: () => new Promise((resolve) => setTimeout(resolve, 0)),
};
