import type { KeyValueStorage } from '@/services/KeyValueStorage';

import type { FakeDisk } from './FakeDisk';

/** Writes are asynchronous and atomic, and fail on a full disk, as async-storage's are. */
export class FakeKeyValueStorage implements KeyValueStorage {
  readCondition: 'normal' | 'rejecting' | 'hanging' = 'normal';

  constructor(
    private readonly disk: FakeDisk,
    readonly values = new Map<string, string>(),
  ) {}

  async getItem(key: string): Promise<string | null> {
    if (this.readCondition === 'rejecting') throw new Error(`The key ${key} cannot be read.`);
    if (this.readCondition === 'hanging') await new Promise(() => {});
    return this.values.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    await Promise.resolve();
    this.disk.countCall();
    if (value.length > this.disk.freeByteCount) throw new Error(`No space is left for ${key}.`);
    this.values.set(key, value);
  }
}
