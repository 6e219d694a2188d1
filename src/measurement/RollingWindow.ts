import { TIME_TOLERANCE_MS } from './Reading';

const COMPACTION_THRESHOLD = 1024;

/** Statistics of the values in (t − durationMs, t], in amortized constant time per value. */
export class RollingWindow {
  count = 0;
  private readonly timesMs: number[] = [];
  private readonly values: number[] = [];
  private startIndex = 0;
  private sum = 0;
  private sumOfSquares = 0;

  constructor(private readonly durationMs: number) {}

  get mean(): number {
    return this.sum / this.count;
  }

  get rootMeanSquare(): number {
    return Math.sqrt(Math.max(0, this.sumOfSquares / this.count));
  }

  get standardDeviation(): number {
    return Math.sqrt(Math.max(0, this.sumOfSquares / this.count - this.mean ** 2));
  }

  add(timeMs: number, value: number): void {
    const { timesMs, values } = this;
    timesMs.push(timeMs);
    values.push(value);
    this.sum += value;
    this.sumOfSquares += value * value;

    const expiryTimeMs = timeMs - this.durationMs + TIME_TOLERANCE_MS;
    while ((timesMs[this.startIndex] ?? timeMs) <= expiryTimeMs) {
      const expiredValue = values[this.startIndex] ?? 0;
      this.sum -= expiredValue;
      this.sumOfSquares -= expiredValue * expiredValue;
      this.startIndex += 1;
    }
    this.count = values.length - this.startIndex;
    if (this.startIndex >= COMPACTION_THRESHOLD) this.compact();
  }

  /** Frees expired entries and recomputes the sums, so that rounding error cannot accumulate. */
  private compact(): void {
    this.timesMs.splice(0, this.startIndex);
    this.values.splice(0, this.startIndex);
    this.startIndex = 0;
    this.sum = this.values.reduce((sum, value) => sum + value, 0);
    this.sumOfSquares = this.values.reduce((sum, value) => sum + value * value, 0);
  }
}
