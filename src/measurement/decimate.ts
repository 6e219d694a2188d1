import { GAP_THRESHOLD_MS } from './Reading';

export interface Point {
  readonly x: number;
  readonly y: number;
}

/** The extremes of a signal over an interval. For one sample both pairs are equal. */
export interface Envelope {
  readonly startMs: number;
  readonly endMs: number;
  readonly min: number;
  readonly max: number;
}

/** Splits items in time order wherever there is a gap between two of them. */
export function splitAtGaps<Item>(
  items: readonly Item[],
  getIntervalMs: (previous: Item, next: Item) => number,
): Item[][] {
  const runs: Item[][] = [];
  let run: Item[] = [];
  let previous: Item | undefined;
  for (const item of items) {
    if (previous === undefined || getIntervalMs(previous, item) > GAP_THRESHOLD_MS) {
      run = [];
      runs.push(run);
    }
    run.push(item);
    previous = item;
  }
  return runs;
}

export function getIntervalBetweenMs(
  previous: Pick<Envelope, 'endMs'>,
  next: Pick<Envelope, 'startMs'>,
): number {
  return next.startMs - previous.endMs;
}

/** Columns are aligned to absolute time, so that a scrolling line keeps its shape. */
function mergeIntoColumns(envelopes: readonly Envelope[], columnMs: number): Envelope[] {
  const columns: { -readonly [Key in keyof Envelope]: number }[] = [];
  let column: (typeof columns)[number] | undefined;
  let columnEndMs = -Infinity;
  for (const { startMs, endMs, min, max } of envelopes) {
    if (column === undefined || startMs >= columnEndMs) {
      column = { startMs, endMs, min, max };
      columns.push(column);
      columnEndMs = (Math.floor(startMs / columnMs) + 1) * columnMs;
    } else {
      column.endMs = endMs;
      if (min < column.min) column.min = min;
      if (max > column.max) column.max = max;
    }
  }
  return columns;
}

function connectColumns(columns: readonly Envelope[]): Point[] {
  const points: Point[] = [];
  const [first, second] = columns;
  const startsFalling = first && second && second.min + second.max < first.min + first.max;
  let lastY = startsFalling ? Infinity : -Infinity;
  for (const { startMs, endMs, min, max } of columns) {
    // Starting at the extreme nearer to the last point keeps a monotonic signal monotonic.
    const isRising = lastY <= (min + max) / 2;
    lastY = isRising ? max : min;
    if (min !== max || startMs !== endMs) points.push({ x: startMs, y: isRising ? min : max });
    points.push({ x: endMs, y: lastY });
  }
  return points;
}

/**
 * Returns polylines, with x in milliseconds, that break at gaps and have at most two points a
 * column: its minimum and its maximum. So no spike is ever hidden.
 */
export function decimate(envelopes: readonly Envelope[], columnMs: number): Point[][] {
  return splitAtGaps(envelopes, getIntervalBetweenMs).map((run) =>
    connectColumns(mergeIntoColumns(run, columnMs)),
  );
}
