import { errorResponseSchema, type ErrorResponse } from '@fillway/core';
import { isAxiosError } from 'axios';

/** Null unless `error` is a response in the API's error format. */
export function getApiError(error: unknown): ErrorResponse['error'] | null {
  if (!isAxiosError(error)) return null;
  return errorResponseSchema.safeParse(error.response?.data).data?.error ?? null;
}

export function getErrorMessage(error: unknown): string {
  if (isAxiosError(error)) {
    return (
      getApiError(error)?.message ?? 'The server cannot be reached. Check your connection and try again.'
    );
  }
  return error instanceof Error ? error.message : String(error);
}
