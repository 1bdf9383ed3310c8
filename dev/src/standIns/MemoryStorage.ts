import type { KeyValueStorage } from '../../../client/src/services/dependencies';

const ANDROID_CAPACITY_BYTES = 32 * 1024 * 1024;
const ANDROID_READ_LIMIT_BYTES = 2 * 1024 * 1024;

/** Enforces the limits of AsyncStorage on Android, counting one byte per character. */
export class MemoryStorage implements KeyValueStorage {
  readonly values = new Map<string, string>();
  capacityBytes = ANDROID_CAPACITY_BYTES;
  /** False scripts a keychain that is locked. */
  isReadable = true;

  async getItem(key: string): Promise<string | null> {
    const value = this.values.get(key) ?? null;
    if (!this.isReadable || (value?.length ?? 0) > ANDROID_READ_LIMIT_BYTES) {
      throw new Error(`The value of key "${key}" is unreadable`);
    }
    return value;
  }

  async setItem(key: string, value: string): Promise<void> {
    const sizeBytes = this.getSizeBytes() - (this.values.get(key)?.length ?? 0) + value.length;
    if (sizeBytes > this.capacityBytes) {
      throw new Error(`Writing key "${key}" exceeds capacityBytes ${this.capacityBytes}`);
    }
    this.values.set(key, value);
  }

  async removeItem(key: string): Promise<void> {
    this.values.delete(key);
  }

  async getAllKeys(): Promise<string[]> {
    return [...this.values.keys()];
  }

  getSizeBytes(): number {
    return [...this.values.values()].reduce((sizeBytes, value) => sizeBytes + value.length, 0);
  }
}
