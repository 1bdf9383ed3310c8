import type { ZodType } from 'zod';
import type { KeyValueStorage } from '../dependencies';
import { CACHE_PREFIX } from './storageKeys';

const FORMAT_VERSION = 1;

export function serializeValue(value: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, value });
}

/** Returns null for text that is absent, damaged or of another format version. */
export function parseValue<Value>(text: string | null, schema: ZodType<Value>): Value | null {
  if (text === null) return null;
  try {
    const { version, value } = JSON.parse(text);
    return version === FORMAT_VERSION ? schema.parse(value) : null;
  } catch {
    return null;
  }
}

/** Resolves to null for a value that cannot be read or parsed. */
export async function readValue<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: ZodType<Value>,
): Promise<Value | null> {
  return parseValue(await storage.getItem(key).catch(() => null), schema);
}

export async function listKeys(storage: KeyValueStorage, prefix: string): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

export async function removeKeys(storage: KeyValueStorage, keys: string[]): Promise<void> {
  await Promise.all(keys.map((key) => storage.removeItem(key)));
}

/** When the storage is full, every cache is evicted to make room for a value that is not a cache. */
export async function writeText(storage: KeyValueStorage, key: string, text: string): Promise<void> {
  try {
    await storage.setItem(key, text);
  } catch (error) {
    if (key.startsWith(CACHE_PREFIX)) throw error;
    await removeKeys(storage, await listKeys(storage, CACHE_PREFIX));
    await storage.setItem(key, text);
  }
}
