import type { LoginInput, LoginResult, SsoConfig, SsoInput } from '@fillway/core';
import { createHttpClient, type HttpTransport } from './httpClient';

export async function postLogin(transport: HttpTransport, input: LoginInput): Promise<LoginResult> {
  return (await createHttpClient(transport).post('/auth/login', input)).data;
}

export async function getSsoConfig(transport: HttpTransport, email: string): Promise<SsoConfig> {
  return (await createHttpClient(transport).get('/auth/sso-config', { params: { email } })).data;
}

export async function postSsoLogin(transport: HttpTransport, input: SsoInput): Promise<LoginResult> {
  return (await createHttpClient(transport).post('/auth/sso', input)).data;
}

export async function postLogout(transport: HttpTransport, token: string): Promise<void> {
  await createHttpClient(transport, { token }).post('/auth/logout');
}
