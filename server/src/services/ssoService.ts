import { hash } from 'node:crypto';
import { emailSchema, SECOND_MS, type LoginResult, type SsoConfig, type SsoInput } from '@fillway/core';
import jwt from 'jsonwebtoken';
import { JwksClient, SigningKeyNotFoundError } from 'jwks-rsa';
import { z } from 'zod';
import type { AppContext } from '../context';
import { runTransaction } from '../database/transaction';
import { ConflictError, ServiceUnavailableError, UnauthorizedError } from '../errors';
import {
  deleteExpiredIdTokens,
  deleteSsoConfigs,
  findSsoConfig,
  insertSsoConfig,
  markIdTokenUsed,
  type OrganizationSsoConfig,
} from '../models/ssoModel';
import { findUserByEmail } from '../models/userModel';
import { startSession, toEpochSeconds } from './sessionService';

const ISSUER_TIMEOUT_MS = 5 * SECOND_MS;
const SIGNING_ALGORITHMS: jwt.Algorithm[] = ['RS256', 'RS384', 'RS512', 'PS256', 'ES256', 'ES384'];

const discoverySchema = z.object({ jwks_uri: z.url() });

const idTokenSchema = z.object({
  header: z.object({ kid: z.string().optional() }),
  // Microsoft Entra ID omits email_verified.
  payload: z.looseObject({ email: emailSchema, email_verified: z.literal(true).optional(), exp: z.uint32() }),
});

export function getEmailDomain(email: string): string {
  return email.slice(email.lastIndexOf('@') + 1);
}

/** The result is unverified. */
function decodeIdToken(idToken: string): z.infer<typeof idTokenSchema> {
  try {
    return idTokenSchema.parse(jwt.decode(idToken, { complete: true }));
  } catch {
    throw new UnauthorizedError('idToken is not a JWT with an expiry and a verified email claim');
  }
}

/** Sign-ins are rare, so keys are not cached and a key rotation takes effect at once. */
async function fetchPublicKey(
  { logger }: AppContext,
  issuer: string,
  keyId: string | undefined,
): Promise<string> {
  try {
    const discoveryUrl = `${issuer.replace(/\/$/, '')}/.well-known/openid-configuration`;
    const response = await fetch(discoveryUrl, { signal: AbortSignal.timeout(ISSUER_TIMEOUT_MS) });
    const { jwks_uri: jwksUri } = discoverySchema.parse(await response.json());
    const key = await new JwksClient({ jwksUri, cache: false, timeout: ISSUER_TIMEOUT_MS }).getSigningKey(
      keyId,
    );
    return key.getPublicKey();
  } catch (error) {
    if (error instanceof SigningKeyNotFoundError)
      throw new UnauthorizedError(`idToken is not signed by ${issuer}`);
    logger.warn({ err: error, issuer }, 'Fetching the signing key failed');
    throw new ServiceUnavailableError(`The signing keys of ${issuer} cannot be fetched`);
  }
}

function verifyIdToken(
  { idToken, nonce }: SsoInput,
  publicKey: string,
  { issuer, clientId }: SsoConfig,
  now: Date,
): void {
  try {
    jwt.verify(idToken, publicKey, {
      algorithms: SIGNING_ALGORITHMS,
      issuer,
      audience: clientId,
      nonce,
      clockTimestamp: toEpochSeconds(now),
    });
  } catch (error) {
    throw new UnauthorizedError(`idToken was refused: ${(error as Error).message}`);
  }
}

export async function signInWithIdToken(context: AppContext, input: SsoInput): Promise<LoginResult> {
  const { database, clock } = context;
  const { header, payload } = decodeIdToken(input.idToken);

  // The e-mail domain selects an issuer that the operator configured. No URL from the token is ever fetched.
  const emailDomain = getEmailDomain(payload.email);
  const config = findSsoConfig(database, emailDomain);
  if (config === undefined)
    throw new UnauthorizedError(`Single sign-on is not configured for ${emailDomain}`);
  verifyIdToken(input, await fetchPublicKey(context, config.issuer, header.kid), config, clock());

  return runTransaction(context, () => {
    const user = findUserByEmail(database, payload.email);
    if (user?.orgId !== config.orgId)
      throw new UnauthorizedError(`The organisation has no user ${payload.email}`);
    const claimsHash = hash('sha256', JSON.stringify(payload));
    if (!markIdTokenUsed(database, claimsHash, new Date(payload.exp * SECOND_MS))) {
      throw new UnauthorizedError('idToken was already used');
    }
    deleteExpiredIdTokens(database, clock());
    return startSession(context, user);
  });
}

/** Replaces the organisation's issuer and e-mail domains. */
export function configureSso(
  context: AppContext,
  config: OrganizationSsoConfig,
  emailDomains: string[],
): void {
  const { database } = context;
  runTransaction(context, () => {
    deleteSsoConfigs(database, config.orgId);
    for (const emailDomain of new Set(emailDomains)) {
      if (findSsoConfig(database, emailDomain) !== undefined) {
        throw new ConflictError(`emailDomain ${emailDomain} belongs to another organisation`);
      }
      insertSsoConfig(database, emailDomain, config);
    }
  });
}
