import type { KeyValueStorage } from '../src/shared/storage';

// Stricter than Android, which cannot read back a value above about 2 MB.
const MAX_READABLE_BYTES = 1_000_000;

export class FakeStorage implements KeyValueStorage {
  /** The number of entries that can still be written before writes fail, as when the app is killed. */
  remainingWriteCount = Infinity;

  constructor(readonly entries = new Map<string, string>()) {}

  async getMany(keys: string[]): Promise<Record<string, string | null>> {
    return Object.fromEntries(keys.map(key => [key, this.readEntry(key)]));
  }

  async setMany(entries: Record<string, string>): Promise<void> {
    for (const [key, value] of Object.entries(entries)) {
      if (this.remainingWriteCount-- <= 0) {
        throw new Error(`Write of ${key} was interrupted`);
      }
      // Native storage holds UTF-8.
      this.entries.set(key, Buffer.from(value).toString());
    }
  }

  async removeMany(keys: string[]): Promise<void> {
    keys.forEach(key => this.entries.delete(key));
  }

  private readEntry(key: string): string | null {
    const value = this.entries.get(key) ?? null;
    if (value !== null && Buffer.byteLength(value) > MAX_READABLE_BYTES) {
      throw new Error(`Value of ${key} exceeds ${MAX_READABLE_BYTES} bytes`);
    }
    return value;
  }
}
