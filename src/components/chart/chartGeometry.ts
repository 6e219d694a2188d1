import type { Point } from '@/analysis/decimate';
import { getRoundStep, type Interval } from '@/utils/math';

/** Keeps sensor noise from filling a chart. */
const MINIMUM_VERTICAL_SPAN_UT = 2;
const TARGET_INTERVAL_COUNT = 3;
const TIME_STEPS_SECONDS = [
  0.02, 0.05, 0.1, 0.2, 0.5, 1, 2, 5, 10, 20, 30, 60, 120, 300, 600, 900, 1800, 3600, 7200, 14_400,
  28_800,
];

export type Lines = readonly (readonly Point[])[];
export type Scale = (value: number) => number;

export function createScale(domain: Interval, start: number, end: number): Scale {
  const factor = (end - start) / (domain.max - domain.min || 1);
  return (value) => start + (value - domain.min) * factor;
}

export function getMultiples(step: number, { min, max }: Interval): number[] {
  const first = Math.ceil(min / step);
  const count = Math.floor(max / step) - first + 1;
  return Array.from({ length: count }, (_, index) => (first + index) * step);
}

/** Returns the step between at most `maximumCount` ticks on a time axis. */
export function getTimeStepMs(durationMs: number, maximumCount: number): number {
  const stepSeconds = TIME_STEPS_SECONDS.find((step) => durationMs / 1000 / step < maximumCount);
  return stepSeconds === undefined ? durationMs : stepSeconds * 1000;
}

/** Returns the extent of the y values and `includedValues`, widened to at least 2 µT. */
export function getVerticalExtent(lines: Lines, includedValues: readonly number[] = []): Interval {
  let min = Math.min(...includedValues);
  let max = Math.max(...includedValues);
  for (const line of lines) {
    for (const { y } of line) {
      if (y < min) min = y;
      if (y > max) max = y;
    }
  }
  if (min > max) return { min: 0, max: MINIMUM_VERTICAL_SPAN_UT };
  const padding = Math.max(0, MINIMUM_VERTICAL_SPAN_UT - (max - min)) / 2;
  return { min: min - padding, max: max + padding };
}

export interface VerticalAxis {
  readonly range: Interval;
  readonly ticks: readonly number[];
}

/** Ends the axis on half steps, so that a live chart rescales only now and then. */
export function createVerticalAxis(extent: Interval): VerticalAxis {
  const step = getRoundStep((extent.max - extent.min) / (TARGET_INTERVAL_COUNT + 1));
  const halfStep = step / 2;
  const range = {
    min: Math.floor(extent.min / halfStep) * halfStep,
    max: Math.ceil(extent.max / halfStep) * halfStep,
  };
  return { range, ticks: getMultiples(step, range) };
}

/** Returns SVG path data. A line of one point becomes a dot, given a round line cap. */
export function createPath(lines: Lines, scaleX: Scale, scaleY: Scale): string {
  const formatPoint = ({ x, y }: Point) => `${scaleX(x).toFixed(1)} ${scaleY(y).toFixed(1)}`;
  return lines
    .map((line) => `M${line.map(formatPoint).join('L')}${line.length === 1 ? 'h0.1' : ''}`)
    .join('');
}
