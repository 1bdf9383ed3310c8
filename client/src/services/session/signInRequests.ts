import type { LoginInput, LoginResult } from '@fillway/core';
import { ApiError, isConnectionError } from '../../api/apiError';
import { getSsoConfig, postLogin, postSsoLogin } from '../../api/authApi';
import type { Dependencies } from '../dependencies';
import type { SignInOutcome } from '../types';

/** A session, or the reason that there is none. */
export type SignInResponse = LoginResult | Exclude<SignInOutcome, 'signed_in'>;

type ResponsesByHttpStatus = Partial<Record<number, SignInResponse>>;

const PASSWORD_REFUSALS: ResponsesByHttpStatus = {
  401: 'wrong_credentials',
  403: 'account_disabled',
  422: 'wrong_credentials',
  429: 'rate_limited',
};

const SSO_REFUSALS: ResponsesByHttpStatus = {
  401: 'sso_refused',
  403: 'account_disabled',
  404: 'sso_not_configured',
  422: 'sso_not_configured',
  429: 'rate_limited',
};

function describeError(error: unknown, refusals: ResponsesByHttpStatus): SignInResponse {
  if (isConnectionError(error)) return 'offline';
  return (error instanceof ApiError && refusals[Number(error.httpStatus)]) || 'failed';
}

export function requestPasswordSession({ http }: Dependencies, input: LoginInput): Promise<SignInResponse> {
  return postLogin(http, input).catch((error) => describeError(error, PASSWORD_REFUSALS));
}

export async function requestSsoSession(
  { http, ssoBrowser }: Dependencies,
  email: string,
): Promise<SignInResponse> {
  try {
    const input = await ssoBrowser.authorizeUser(await getSsoConfig(http, email), email);
    return input === null ? 'cancelled' : await postSsoLogin(http, input);
  } catch (error) {
    return describeError(error, SSO_REFUSALS);
  }
}
