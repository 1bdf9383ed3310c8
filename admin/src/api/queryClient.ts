import { SECOND_MS } from '@fillway/core';
import { MutationCache, QueryClient } from '@tanstack/react-query';
import { getApiError } from './errors';

export const queryClient: QueryClient = new QueryClient({
  defaultOptions: {
    // In the default networkMode, a request made offline would wait behind a spinner instead of failing.
    queries: {
      networkMode: 'always',
      staleTime: 5 * SECOND_MS,
      retry: (failureCount, error) => failureCount === 0 && getApiError(error) === null,
    },
    mutations: { networkMode: 'always' },
  },
  // One write often changes several resources: a zone reassigns containers, a plan assigns them.
  mutationCache: new MutationCache({ onSuccess: () => queryClient.invalidateQueries() }),
});
