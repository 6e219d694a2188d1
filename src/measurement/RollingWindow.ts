import { TIME_TOLERANCE_MS } from './Reading';

const COMPACTION_THRESHOLD = 256;

/** Statistics of the values in (t − durationMs, t], in amortized constant time per value. */
export class RollingWindow {
  private entries: { readonly timeMs: number; readonly value: number }[] = [];
  private startIndex = 0;
  private sum = 0;
  private sumOfSquares = 0;

  constructor(private readonly durationMs: number) {}

  get count(): number {
    return this.entries.length - this.startIndex;
  }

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
    this.entries.push({ timeMs, value });
    this.sum += value;
    this.sumOfSquares += value * value;

    const expiryTimeMs = timeMs - this.durationMs + TIME_TOLERANCE_MS;
    let oldest = this.entries[this.startIndex];
    while (oldest !== undefined && oldest.timeMs <= expiryTimeMs) {
      this.sum -= oldest.value;
      this.sumOfSquares -= oldest.value * oldest.value;
      this.startIndex += 1;
      oldest = this.entries[this.startIndex];
    }
    if (this.startIndex >= COMPACTION_THRESHOLD) this.compact();
  }

  /** Frees expired entries and recomputes the sums, so that rounding error cannot accumulate. */
  private compact(): void {
    this.entries = this.entries.slice(this.startIndex);
    this.startIndex = 0;
    this.sum = this.entries.reduce((sum, { value }) => sum + value, 0);
    this.sumOfSquares = this.entries.reduce((sum, { value }) => sum + value * value, 0);
  }
}
