import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { toast } from 'react-toastify';
import { getErrorMessage } from '../api/errors';

/** A request started by one click. It has no form to show a failure in, so it uses a toast. */
export function useAction<Variables = void>(
  sendRequest: (variables: Variables) => Promise<unknown>,
): UseMutationResult<unknown, Error, Variables> {
  return useMutation({ mutationFn: sendRequest, onError: (error) => toast.error(getErrorMessage(error)) });
}
