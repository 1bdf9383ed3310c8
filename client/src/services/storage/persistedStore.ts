import type { ZodType } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { ignoreError } from '../asyncTasks';
import type { UserContext } from '../userContext';
import { getUserKey } from './storageKeys';
import { readValue, serializeValue } from './storedValue';

/** Starts from the user's stored state, if it is valid, and stores every change. */
export async function loadPersistedStore<State>(
  { storage, userId }: UserContext,
  name: string,
  schema: ZodType<State>,
  initialState: State,
): Promise<StoreApi<State>> {
  const key = getUserKey(userId, name);
  const storedState = await readValue(storage, key, schema);
  const store = createStore<State>(() => storedState ?? initialState);
  store.subscribe((state) => storage.setItem(key, serializeValue(state)).catch(ignoreError));
  return store;
}
