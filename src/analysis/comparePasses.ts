import { computeExtent, computeMean } from '@/utils/math';

export const MINIMUM_PASS_COUNT = 2;
export const MAXIMUM_PASS_COUNT = 5;

const MAXIMUM_SHIFT = 10;
const MINIMUM_SIGNAL_SPAN_UT = 2;
const MAXIMUM_SPAN_RATIO = 2;
const HIGH_CORRELATION = 0.8;
const MODERATE_CORRELATION = 0.6;
/** Below this sum of squares, in µT², a series differs from a constant only by rounding. */
const CONSTANT_TOLERANCE = 1e-12;

export type Comparison =
  | { readonly result: 'no-signal' }
  | {
      readonly result: 'high-correlation' | 'moderate-correlation' | 'low-correlation';
      /** From −1 to 1. */
      readonly repeatability: number;
      /** True if the largest span is more than twice the smallest. */
      readonly hasUnequalSpans: boolean;
    };

/** Returns the Pearson correlation of two series of equal length, or 0 if one is constant. */
function computeCorrelation(first: readonly number[], second: readonly number[]): number {
  const firstMean = computeMean(first);
  const secondMean = computeMean(second);
  let productSum = 0;
  let firstSquareSum = 0;
  let secondSquareSum = 0;
  first.forEach((value, index) => {
    const firstResidual = value - firstMean;
    const secondResidual = (second[index] ?? secondMean) - secondMean;
    productSum += firstResidual * secondResidual;
    firstSquareSum += firstResidual * firstResidual;
    secondSquareSum += secondResidual * secondResidual;
  });
  if (Math.min(firstSquareSum, secondSquareSum) < CONSTANT_TOLERANCE) return 0;
  return productSum / Math.sqrt(firstSquareSum * secondSquareSum);
}

/** Shifts whole traces only: warping or aligning peaks would manufacture agreement. */
function computeBestCorrelation(first: readonly number[], second: readonly number[]): number {
  let best = computeCorrelation(first, second);
  for (let shift = 1; shift <= MAXIMUM_SHIFT; shift += 1) {
    best = Math.max(
      best,
      computeCorrelation(first.slice(shift), second.slice(0, -shift)),
      computeCorrelation(first.slice(0, -shift), second.slice(shift)),
    );
  }
  return best;
}

/** Returns the maximum minus the minimum, in µT. */
export function computeSpanUt(pass: readonly number[]): number {
  const { min, max } = computeExtent(pass);
  return max - min;
}

/** `passes` are two or more results of `resamplePass`. */
export function comparePasses(passes: readonly (readonly number[])[]): Comparison {
  const spans = computeExtent(passes.map(computeSpanUt));
  if (spans.max < MINIMUM_SIGNAL_SPAN_UT) return { result: 'no-signal' };

  const repeatability = computeMean(
    passes.flatMap((first, index) =>
      passes.slice(index + 1).map((second) => computeBestCorrelation(first, second)),
    ),
  );
  const hasUnequalSpans = spans.max > MAXIMUM_SPAN_RATIO * spans.min;
  const score = { repeatability, hasUnequalSpans };
  if (repeatability < MODERATE_CORRELATION) return { result: 'low-correlation', ...score };
  const isHigh = repeatability >= HIGH_CORRELATION && !hasUnequalSpans;
  return { result: isHigh ? 'high-correlation' : 'moderate-correlation', ...score };
}
