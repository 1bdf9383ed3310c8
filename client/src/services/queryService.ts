import { SECOND_MS } from '@fillway/core';
import { QueryClient } from '@tanstack/react-query';
import { z } from 'zod';
import { QUERY_ROOTS } from '../api/queryRoots';
import { createSerialTask, ignoreError } from './asyncTasks';
import { getCacheKey } from './storage/storageKeys';
import { readValue, serializeValue } from './storage/storedValue';
import type { UserContext } from './userContext';

/** What the screens need on an offline start, most important first. */
const PERSISTED_ROOTS = [
  QUERY_ROOTS.alerts,
  QUERY_ROOTS.reports,
  QUERY_ROOTS.alertRules,
  QUERY_ROOTS.readings,
];
const MAX_PERSISTED_LENGTH = 500_000;
const STALE_TIME_MS = 10 * SECOND_MS;

const storedQueriesSchema = z.array(
  z.object({ queryKey: z.array(z.unknown()), data: z.unknown(), updatedAt: z.number() }),
);
type StoredQueries = z.infer<typeof storedQueriesSchema>;

/** Unlike react-query's dehydration, this keeps the data of a query whose last fetch failed. */
function listPersistedQueries(queryClient: QueryClient): StoredQueries {
  const queries = PERSISTED_ROOTS.flatMap((root) =>
    queryClient
      .getQueryCache()
      .findAll({ queryKey: [root], predicate: ({ state }) => state.data !== undefined })
      .map(({ queryKey, state }) => ({
        queryKey: [...queryKey],
        data: state.data,
        updatedAt: state.dataUpdatedAt,
      }))
      .sort((query, other) => other.updatedAt - query.updatedAt),
  );
  const persistedQueries: StoredQueries = [];
  let freeLength = MAX_PERSISTED_LENGTH;
  for (const query of queries) {
    const { length } = JSON.stringify(query);
    if (length > freeLength) continue;
    freeLength -= length;
    persistedQueries.push(query);
  }
  return persistedQueries;
}

export async function loadQueryClient({ storage, userId, onDispose }: UserContext): Promise<QueryClient> {
  // The services know when the network returns, and invalidate the queries then.
  const options = { networkMode: 'always', retry: false, gcTime: Infinity } as const;
  const queryClient = new QueryClient({
    defaultOptions: { queries: { ...options, staleTime: STALE_TIME_MS }, mutations: options },
  });

  const key = getCacheKey(userId, 'queries');
  for (const { queryKey, data, updatedAt } of (await readValue(storage, key, storedQueriesSchema)) ?? []) {
    queryClient.setQueryData(queryKey, data, { updatedAt });
  }

  const saveQueries = createSerialTask(() =>
    storage.setItem(key, serializeValue(listPersistedQueries(queryClient))).catch(ignoreError),
  );
  onDispose(
    queryClient.getQueryCache().subscribe((event) => {
      const isPersisted = PERSISTED_ROOTS.some((root) => root === event.query.queryKey[0]);
      if (isPersisted && event.type === 'updated' && event.action.type === 'success') void saveQueries();
    }),
  );
  return queryClient;
}
