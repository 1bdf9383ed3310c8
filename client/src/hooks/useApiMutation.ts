import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { showToast } from '../components/Toast';
import { useErrorMessage } from './useErrorMessage';

interface ApiMutationOptions<Result, Input> {
  sendRequest: (input: Input) => Promise<Result>;
  /** The QUERY_ROOTS to refetch. The mutation stays pending until they are current. */
  staleRoots?: string[];
  onSuccess?: (result: Result, input: Input) => void;
}

/** A change that needs the server at once, unlike a queued item. A failure is shown as a toast. */
export function useApiMutation<Result, Input = void>({
  sendRequest,
  staleRoots = [],
  onSuccess,
}: ApiMutationOptions<Result, Input>): UseMutationResult<Result, Error, Input> {
  const queryClient = useQueryClient();
  const getErrorMessage = useErrorMessage();

  async function refetchStaleQueries(): Promise<void> {
    await Promise.all(staleRoots.map((root) => queryClient.invalidateQueries({ queryKey: [root] })));
  }

  return useMutation({
    mutationFn: sendRequest,
    async onSuccess(result, input) {
      await refetchStaleQueries();
      onSuccess?.(result, input);
    },
    onError(error) {
      showToast(getErrorMessage(error), { isError: true });
      // A colleague may have changed the entity first, or only the response may have been lost.
      void refetchStaleQueries();
    },
  });
}
