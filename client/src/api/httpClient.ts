import { SECOND_MS } from '@fillway/core';
import axios, { type AxiosInstance, type CreateAxiosDefaults } from 'axios';
import { ApiError, findResponseError } from './apiError';

const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;

export interface FilePart {
  uri: string;
  name: string;
  type: string;
}

export type MultipartEntry = [fieldName: string, value: string | FilePart];

export interface HttpTransport {
  apiUrl: string;
  adapter: CreateAxiosDefaults['adapter'];
  /** Builds the `FormData` that `adapter` can send. */
  createMultipartBody(entries: MultipartEntry[]): unknown;
}

export interface HttpSession {
  token: string;
  onUnauthorized?(): void;
}

/** Every failed request rejects with an ApiError. */
export function createHttpClient(transport: HttpTransport, session?: HttpSession): AxiosInstance {
  const client = axios.create({
    baseURL: transport.apiUrl,
    adapter: transport.adapter,
    timeout: REQUEST_TIMEOUT_MS,
    headers: session && { Authorization: `Bearer ${session.token}` },
    validateStatus: null,
  });
  client.interceptors.response.use(
    (response) => {
      const error = findResponseError(response);
      if (error === null) return response;
      if (error.httpStatus === 401) session?.onUnauthorized?.();
      throw error;
    },
    (error: Error) => {
      throw new ApiError('unreachable', error.message);
    },
  );
  return client;
}
