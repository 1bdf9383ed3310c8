import type { LoginResult } from '@fillway/core';

export interface ApiClient {
  token: string;
  get<Result>(path: string): Promise<Result>;
  post<Result>(path: string, body?: object): Promise<Result>;
  postFile<Result>(path: string, content: Blob | FormData): Promise<Result>;
}

/** A client for scripts. Every request rejects unless the response is 2xx. */
export function createApiClient(apiUrl: string, token: string): ApiClient {
  async function sendRequest<Result>(method: string, path: string, body?: Blob | FormData): Promise<Result> {
    const response = await fetch(apiUrl + path, {
      method,
      body,
      headers: { Authorization: `Bearer ${token}` },
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    return JSON.parse(text || 'null');
  }

  return {
    token,
    get: (path) => sendRequest('GET', path),
    post: (path, body = {}) =>
      sendRequest('POST', path, new Blob([JSON.stringify(body)], { type: 'application/json' })),
    postFile: (path, content) => sendRequest('POST', path, content),
  };
}

export async function createSignedInClient(
  apiUrl: string,
  email: string,
  password: string,
): Promise<ApiClient> {
  const { token } = await createApiClient(apiUrl, '').post<LoginResult>('/auth/login', { email, password });
  return createApiClient(apiUrl, token);
}
