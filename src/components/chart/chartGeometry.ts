import type { Point } from '@/measurement/decimate';
import { clamp, getRoundStep, type Interval } from '@/utils/math';

/** Keeps sensor noise from filling a chart. */
const MINIMUM_VERTICAL_SPAN_UT = 2;
const MAXIMUM_INTERVAL_COUNT = 4;
/** An estimate at the axis font size, since labels are positioned before they are measured. */
const CHARACTER_WIDTH = 6.5;
const LABEL_PADDING = 4;
const MAXIMUM_LABEL_DISTANCE = 6;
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

/** Returns the extent of the y values, widened to at least `minimumSpanUt`. */
export function getVerticalExtent(
  lines: Lines,
  minimumSpanUt = MINIMUM_VERTICAL_SPAN_UT,
): Interval {
  let min = Infinity;
  let max = -Infinity;
  for (const line of lines) {
    for (const { y } of line) {
      if (y < min) min = y;
      if (y > max) max = y;
    }
  }
  if (min > max) return { min: 0, max: minimumSpanUt };
  const padding = Math.max(0, minimumSpanUt - (max - min)) / 2;
  return { min: min - padding, max: max + padding };
}

export interface VerticalAxis {
  readonly range: Interval;
  readonly ticks: readonly number[];
}

/** Ends the axis on half steps, so that a live chart rescales only now and then. */
export function createVerticalAxis(extent: Interval): VerticalAxis {
  const step = getRoundStep((extent.max - extent.min) / MAXIMUM_INTERVAL_COUNT);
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

export interface AxisLabel {
  readonly value: number;
  readonly text: string;
}

export interface PositionedLabel {
  readonly text: string;
  readonly left: number;
  readonly width: number;
  readonly textAlign: 'left' | 'center' | 'right';
}

/**
 * Centres each label on its value, or shifts it to fit the plot and its right neighbour. A label
 * that would then no longer reach its value is left out. `labels` are in ascending order.
 */
export function positionLabels(
  labels: readonly AxisLabel[],
  scaleX: Scale,
  plotWidth: number,
): PositionedLabel[] {
  const positionedLabels: PositionedLabel[] = [];
  let freeWidth = plotWidth;
  for (const { value, text } of [...labels].reverse()) {
    const width = text.length * CHARACTER_WIDTH + LABEL_PADDING;
    const x = scaleX(value);
    if (freeWidth < width || freeWidth < x - MAXIMUM_LABEL_DISTANCE) continue;
    const left = clamp(x - width / 2, 0, freeWidth - width);
    const textAlign = left === 0 ? 'left' : left === plotWidth - width ? 'right' : 'center';
    positionedLabels.unshift({ text, left, width, textAlign });
    freeWidth = left;
  }
  return positionedLabels;
}
