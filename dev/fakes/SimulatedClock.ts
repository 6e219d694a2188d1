import type { Clock } from '@/services/Clock';
import type { Subscription } from '@/services/Subscription';

const INITIAL_UPTIME_MS = 86_400_123.456;

interface Timer {
  dueMs: number;
  readonly intervalMs: number | null;
  readonly callback: () => void;
}

/** A clock that moves only when it is told to. */
export class SimulatedClock implements Clock {
  private elapsedMs = 0;
  private sleptMs = 0;
  private readonly timers = new Set<Timer>();

  constructor(private startTimeMs: number) {}

  get timerCount(): number {
    return this.timers.size;
  }

  getTimeMs(): number {
    return Math.floor(this.startTimeMs + this.elapsedMs);
  }

  /** The sensor's and the camera's clock. It stops while the phone sleeps. */
  getUptimeSeconds(): number {
    return (INITIAL_UPTIME_MS + this.elapsedMs - this.sleptMs) / 1000;
  }

  startTimeout(delayMs: number, callback: () => void): Subscription {
    return this.addTimer({ dueMs: this.elapsedMs + delayMs, intervalMs: null, callback });
  }

  startInterval(intervalMs: number, callback: () => void): Subscription {
    return this.addTimer({ dueMs: this.elapsedMs + intervalMs, intervalMs, callback });
  }

  yieldToEventLoop(): Promise<void> {
    return new Promise((resolve) => this.startTimeout(0, resolve));
  }

  /** Runs the timers that fall due, in order. */
  advance(durationMs: number): void {
    const endMs = this.elapsedMs + durationMs;
    for (let timer = this.findDueTimer(endMs); timer; timer = this.findDueTimer(endMs)) {
      this.elapsedMs = Math.max(this.elapsedMs, timer.dueMs);
      if (timer.intervalMs === null) this.timers.delete(timer);
      else timer.dueMs = this.elapsedMs + timer.intervalMs;
      timer.callback();
    }
    this.elapsedMs = endMs;
  }

  /** Passes time without running timers, as in a suspended app. `sleepMs` of it is not uptime. */
  skip(durationMs: number, sleepMs = 0): void {
    this.elapsedMs += durationMs;
    this.sleptMs += sleepMs;
  }

  /** Changes the wall clock, as the user can in the system settings. */
  shiftWallClock(shiftMs: number): void {
    this.startTimeMs += shiftMs;
  }

  /** Runs the zero-delay timers until `promise` settles. No time passes. */
  async waitFor<Value>(promise: Promise<Value>): Promise<Value> {
    let isSettled = false;
    const markSettled = () => (isSettled = true);
    promise.then(markSettled, markSettled);
    while (!isSettled) {
      await Promise.resolve();
      this.advance(0);
    }
    return promise;
  }

  private addTimer(timer: Timer): Subscription {
    this.timers.add(timer);
    return { remove: () => this.timers.delete(timer) };
  }

  private findDueTimer(endMs: number): Timer | null {
    let earliest: Timer | null = null;
    for (const timer of this.timers) {
      if (timer.dueMs <= endMs && timer.dueMs < (earliest?.dueMs ?? Infinity)) earliest = timer;
    }
    return earliest;
  }
}
