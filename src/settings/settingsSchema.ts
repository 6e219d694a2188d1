import { z } from 'zod/v3';

export const SAMPLE_RATES_HZ = [20, 50, 100] as const;
export const RANGE_STEPS_UT = [20, 50, 100, 200, 500, 1000] as const;
export const AR_THRESHOLD_LIMITS_UT = { min: 0.5, max: 200 } as const;
export const APPEARANCES = ['system', 'light', 'dark'] as const;
export const CSV_FORMATS = ['standard', 'semicolon'] as const;

/** Each invalid or missing field falls back to its own default. */
export const settingsSchema = z.object({
  version: z.literal(1).catch(1),
  sampleRateHz: z.union([z.literal(20), z.literal(50), z.literal(100)]).catch(50),
  rangeUt: z.number().min(20).max(1000).catch(100),
  audioEnabled: z.boolean().catch(false),
  audioMaxVolume: z.number().min(0).max(1).catch(0.5),
  arThresholdUt: z
    .number()
    .min(AR_THRESHOLD_LIMITS_UT.min)
    .max(AR_THRESHOLD_LIMITS_UT.max)
    .catch(5),
  limitsAcknowledged: z.boolean().catch(false),
  appearance: z.enum(APPEARANCES).catch('system'),
  hapticsEnabled: z.boolean().catch(true),
  csvFormat: z.enum(CSV_FORMATS).catch('standard'),
});

export type Settings = Readonly<z.infer<typeof settingsSchema>>;
export type CsvFormat = Settings['csvFormat'];

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});
