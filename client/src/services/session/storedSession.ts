import type { LoginResult } from '@fillway/core';
import { z } from 'zod';
import { readStoredUser } from '../accountService';
import type { Dependencies } from '../dependencies';
import { CACHE_PREFIX, getCacheKey } from '../storage/storageKeys';
import { listKeys, parseValue, removeKeys, serializeValue } from '../storage/storedValue';

const SESSION_KEY = 'session';

const storedSessionSchema = z.object({ token: z.string(), userId: z.string() });

export function clearStoredSession({ secureStorage }: Dependencies): Promise<void> {
  return secureStorage.removeItem(SESSION_KEY);
}

/** Rejects when a storage cannot be read, as before an iPhone's first unlock. That is not a sign-out. */
export async function readStoredSession(dependencies: Dependencies): Promise<LoginResult | null> {
  const session = parseValue(await dependencies.secureStorage.getItem(SESSION_KEY), storedSessionSchema);
  if (session === null) return null;
  const user = await readStoredUser(dependencies.storage, session.userId);
  if (user !== null) return { token: session.token, user };
  // The iOS keychain survives a reinstall, and the stored user does not.
  await clearStoredSession(dependencies);
  return null;
}

/** Also removes other users' caches, because the storage has room for only one. */
export async function saveSession(
  { secureStorage, storage }: Dependencies,
  { token, user }: LoginResult,
): Promise<void> {
  const cacheKeys = await listKeys(storage, CACHE_PREFIX);
  const otherUsersKeys = cacheKeys.filter((key) => !key.startsWith(getCacheKey(user.id, '')));
  await removeKeys(storage, otherUsersKeys);
  await secureStorage.setItem(SESSION_KEY, serializeValue({ token, userId: user.id }));
}
