import type { Services } from '@/services/Services';
import { parseJson, type Schema } from '@/utils/json';

const READ_TIMEOUT_MS = 2000;

/** Resolves to `null` if the value is missing, invalid or unreadable, or if the read times out. */
export function readStoredValue<Value>(
  { keyValueStorage, clock }: Pick<Services, 'keyValueStorage' | 'clock'>,
  key: string,
  schema: Schema<Value>,
): Promise<Value | null> {
  return new Promise((resolve) => {
    const timeout = clock.startTimeout(READ_TIMEOUT_MS, () => resolve(null));
    keyValueStorage
      .getItem(key)
      .then((text) => resolve(text === null ? null : parseJson(text, schema)))
      .catch(() => resolve(null))
      .finally(() => timeout.remove());
  });
}
