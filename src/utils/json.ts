import type { z } from 'zod/v3';

export type Schema<Value> = z.ZodType<Value, z.ZodTypeDef, unknown>;

/** Returns `null` if `text` is not JSON or does not match `schema`. */
export function parseJson<Value>(text: string, schema: Schema<Value>): Value | null {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}
