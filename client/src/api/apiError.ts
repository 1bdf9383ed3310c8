import { errorResponseSchema } from '@fillway/core';
import type { AxiosResponse } from 'axios';

/**
 * - `unreachable`: a timeout or a network error.
 * - `intercepted`: something other than the API answered, such as a captive portal.
 * - `unavailable`: 429 or 5xx; the same request may succeed later.
 * - `refused`: any other 4xx from the API.
 */
type ApiErrorKind = 'unreachable' | 'intercepted' | 'unavailable' | 'refused';

export class ApiError extends Error {
  override name = 'ApiError';
  readonly kind: ApiErrorKind;
  readonly httpStatus: number | null;
  readonly details: Record<string, unknown>;

  constructor(kind: ApiErrorKind, message: string, httpStatus: number | null = null, details = {}) {
    super(message);
    this.kind = kind;
    this.httpStatus = httpStatus;
    this.details = details;
  }
}

/** True when the request did not reach the API. */
export function isConnectionError(error: unknown): boolean {
  return error instanceof ApiError && (error.kind === 'unreachable' || error.kind === 'intercepted');
}

const NETWORK_AUTHENTICATION_REQUIRED = 511;

/** Returns null for a successful response of the API. */
export function findResponseError({ status, headers, data }: AxiosResponse<unknown>): ApiError | null {
  const isJson = String(headers['content-type']).startsWith('application/json') && typeof data === 'object';
  if (status === 204 || (status < 300 && isJson)) return null;

  const body = errorResponseSchema.safeParse(data).data?.error;
  const message = body?.message ?? `Unexpected response with HTTP status ${status}`;
  if (status === 429 || (status >= 500 && status !== NETWORK_AUTHENTICATION_REQUIRED)) {
    return new ApiError('unavailable', message, status);
  }
  // A reverse proxy enforces its body limit with its own 413 page, and repeating the request cannot succeed.
  if (body !== undefined || status === 413) return new ApiError('refused', message, status, body?.details);
  return new ApiError('intercepted', message);
}
