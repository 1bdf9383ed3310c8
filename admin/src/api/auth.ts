import type { LoginInput, LoginResult } from '@fillway/core';
import { httpClient } from './httpClient';
import { endSession, startSession } from './session';

export const SUPERVISORS_ONLY_MESSAGE =
  'The console is for supervisors. Collectors sign in on the Fillway phone app.';

export async function signIn(credentials: LoginInput): Promise<void> {
  const { data } = await httpClient.post<LoginResult>('/auth/login', credentials);
  if (data.user.role !== 'supervisor') {
    await httpClient.post('/auth/logout', undefined, { headers: { Authorization: `Bearer ${data.token}` } });
    throw new Error(SUPERVISORS_ONLY_MESSAGE);
  }
  startSession(data.token);
}

/** Removes the token from the browser even when the server cannot be reached to revoke it. */
export function signOut(): Promise<void> {
  return httpClient.post('/auth/logout').then(endSession, endSession);
}
