/** A longer interval between accepted samples is a gap. */
export const GAP_THRESHOLD_MS = 500;

/** Subtracted from window lengths, so that floating-point error adds no sample at the boundary. */
export const TIME_TOLERANCE_MS = 0.001;

export const FIELD_COMPONENTS = ['bx', 'by', 'bz'] as const;

/** A field vector and its magnitude, in µT. */
export interface Field {
  readonly bx: number;
  readonly by: number;
  readonly bz: number;
  readonly magnitude: number;
}

export interface TimedField extends Field {
  /** Integer milliseconds since the Unix epoch. It never decreases. */
  readonly timestampMs: number;
}

/** The mean of each component, and the mean of the magnitudes, over one second. */
export interface Baseline extends Field {
  readonly setAt: string;
  readonly sampleCount: number;
}

export interface Reading extends TimedField {
  /** Milliseconds since boot. All windows use this time. */
  readonly sensorTimeMs: number;
  /** The baseline in force for this sample. */
  readonly baseline: Baseline | null;
  /** |magnitude − baseline.magnitude| in µT, or `null` without a baseline. */
  readonly delta: number | null;
  /** The population standard deviation of the magnitude over the last second, in µT. */
  readonly noise: number;
  /** The maximum delta since the last reset, in µT. */
  readonly peak: number;
  readonly rateHz: number;
  /** From 0 to 1. */
  readonly acActivity: number;
  readonly isAfterGap: boolean;
}

/** Returns the length of (field − baseline) in µT. */
export function computeVectorChange(field: Field, baseline: Baseline | null): number | null {
  if (baseline === null) return null;
  return Math.hypot(field.bx - baseline.bx, field.by - baseline.by, field.bz - baseline.bz);
}

export function computeMeanField(fields: readonly Field[]): Field {
  const sum = { bx: 0, by: 0, bz: 0, magnitude: 0 };
  for (const field of fields) {
    sum.bx += field.bx;
    sum.by += field.by;
    sum.bz += field.bz;
    sum.magnitude += field.magnitude;
  }
  const count = fields.length;
  return {
    bx: sum.bx / count,
    by: sum.by / count,
    bz: sum.bz / count,
    magnitude: sum.magnitude / count,
  };
}

export function computeDelta(magnitude: number, baseline: Baseline | null): number | null {
  return baseline === null ? null : Math.abs(magnitude - baseline.magnitude);
}
