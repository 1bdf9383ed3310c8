import { LIMITS, SECOND_MS, type Page } from '@fillway/core';
import axios, { isAxiosError, type AxiosRequestConfig } from 'axios';
import { endSession, getSessionToken } from './session';

export const httpClient = axios.create({ timeout: 60 * SECOND_MS });

httpClient.interceptors.request.use((config) => {
  const token = getSessionToken();
  if (token !== null) config.headers.Authorization = `Bearer ${token}`;
  return config;
});

/** False for the late response to a request of an earlier session. */
function isSessionRejected(error: unknown): boolean {
  if (!isAxiosError(error) || error.status !== 401) return false;
  return error.config?.headers.Authorization === `Bearer ${getSessionToken()}`;
}

httpClient.interceptors.response.use(undefined, (error: unknown) => {
  if (isSessionRejected(error)) endSession();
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

/** A PATCH of only these keeps what another supervisor has meanwhile saved in the other fields. */
export function pickChangedFields(originalFields: object, fields: object): object {
  const originalValues = new Map(Object.entries(originalFields));
  return Object.fromEntries(
    Object.entries(fields).filter(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(originalValues.get(name)),
    ),
  );
}

/** Creates an entity when `original` is undefined, and otherwise sends the fields that differ from it. */
export function saveEntity(
  path: string,
  original: { id: string } | undefined,
  fields: object,
): Promise<unknown> {
  if (original === undefined) return httpClient.post(path, fields);
  return httpClient.patch(`${path}/${original.id}`, pickChangedFields(original, fields));
}
