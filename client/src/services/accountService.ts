import { MINUTE_MS, type User } from '@fillway/core';
import { accountSchema, type AccountState } from '../stores/accountStore';
import { createSerialTask, ignoreError } from './asyncTasks';
import type { KeyValueStorage } from './dependencies';
import { loadPersistedStore } from './storage/persistedStore';
import { getUserKey } from './storage/storageKeys';
import { parseValue } from './storage/storedValue';
import type { Store } from './types';
import type { UserContext } from './userContext';

const STORE_NAME = 'account';
/** Teams come with their zones, which is too much to download at every stop. */
const REFRESH_INTERVAL_MS = 15 * MINUTE_MS;

export interface AccountService {
  store: Store<AccountState>;
  /** Fetches the user, organisation and teams unless they are recent. Never rejects. */
  refreshAccount(): Promise<void>;
}

/** Rejects when the storage cannot be read, which does not mean that the user is unknown. */
export async function readStoredUser(storage: KeyValueStorage, userId: string): Promise<User | null> {
  return parseValue(await storage.getItem(getUserKey(userId, STORE_NAME)), accountSchema)?.user ?? null;
}

export async function loadAccountService(context: UserContext, user: User): Promise<AccountService> {
  const { api, scheduler } = context;
  const store = await loadPersistedStore(context, STORE_NAME, accountSchema, {
    user,
    organization: null,
    teams: [],
  });
  store.setState({ user });
  let refreshedAtMs = -Infinity;

  async function fetchAccount(): Promise<void> {
    if (scheduler.getElapsedMs() - refreshedAtMs < REFRESH_INTERVAL_MS) return;
    const [user, organization, teams] = await Promise.all([
      api.getCurrentUser(),
      api.getOrganization(),
      api.listTeams(),
    ]);
    // Parsing strips the fields that the phone does not keep.
    store.setState(accountSchema.parse({ user, organization, teams }));
    refreshedAtMs = scheduler.getElapsedMs();
  }

  return { store, refreshAccount: createSerialTask(() => fetchAccount().catch(ignoreError)) };
}
