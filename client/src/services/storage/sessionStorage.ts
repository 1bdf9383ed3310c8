import { ignoreError } from '../asyncTasks';
import type { KeyValueStorage } from '../dependencies';
import { writeText } from './storedValue';

export interface SessionStorage extends KeyValueStorage {
  /** Resolves when every earlier write has settled. */
  flushWrites(): Promise<void>;
}

/**
 * Serialises writes, so a write that is repeated after an eviction cannot overwrite a later one, and refuses
 * them once the session's services are disposed, so a late response cannot overwrite the next session's data.
 */
export function createSessionStorage(storage: KeyValueStorage, isDisposed: () => boolean): SessionStorage {
  let lastWrite = Promise.resolve();

  async function enqueueWrite(key: string, write: () => Promise<void>): Promise<void> {
    if (isDisposed()) throw new Error(`Cannot write key "${key}" after the session has ended`);
    const result = lastWrite.then(write);
    lastWrite = result.catch(ignoreError);
    await result;
  }

  return {
    capacityBytes: storage.capacityBytes,
    getItem: (key) => storage.getItem(key),
    getAllKeys: () => storage.getAllKeys(),
    setItem: (key, text) => enqueueWrite(key, () => writeText(storage, key, text)),
    removeItem: (key) => enqueueWrite(key, () => storage.removeItem(key)),
    flushWrites: () => lastWrite,
  };
}
