import { LIMITS, SECOND_MS, type Page } from '@fillway/core';
import axios, { isAxiosError, type AxiosRequestConfig } from 'axios';
import { endSession, getSessionToken } from './session';

export const httpClient = axios.create({ timeout: 60 * SECOND_MS });

httpClient.interceptors.request.use((config) => {
  const token = getSessionToken();
  if (token !== null) config.headers.Authorization = `Bearer ${token}`;
  return config;
});

httpClient.interceptors.response.use(undefined, (error: unknown) => {
  if (isAxiosError(error) && error.status === 401 && getSessionToken() !== null) endSession();
  throw error;
});

export async function fetchResource<Body>(path: string, config?: AxiosRequestConfig): Promise<Body> {
  const response = await httpClient.get<Body>(path, config);
  return response.data;
}

/** Follows `nextCursor` to the last page. */
export async function fetchAllPages<ListPage extends Page<unknown>>(
  path: string,
  params: object = {},
): Promise<ListPage[]> {
  const pages: ListPage[] = [];
  let cursor: string | null = null;
  do {
    const page: ListPage = await fetchResource(path, {
      params: { limit: LIMITS.pageSize, ...params, cursor },
    });
    pages.push(page);
    cursor = page.nextCursor;
  } while (cursor !== null);
  return pages;
}

/** Creates the entity when `id` is undefined, and updates it otherwise. */
export function saveEntity(path: string, id: string | undefined, fields: object): Promise<unknown> {
  return id === undefined ? httpClient.post(path, fields) : httpClient.patch(`${path}/${id}`, fields);
}
