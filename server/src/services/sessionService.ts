import { createSecretKey, type KeyObject } from 'node:crypto';
import { DAY_MS, SECOND_MS, type LoginInput, type LoginResult, type User } from '@fillway/core';
import jwt from 'jsonwebtoken';
import type { AppContext, UserContext } from '../context';
import { createId } from '../database/ids';
import { AccountDisabledError } from '../errors';
import { deleteSession, insertSession } from '../models/sessionModel';
import { findPasswordHash, findUserByEmail, findUserBySession } from '../models/userModel';
import { verifyPassword } from './passwordService';

const SESSION_DURATION_MS = 30 * DAY_MS;

export interface Session {
  id: string;
  user: User;
}

/** Given a string, jsonwebtoken first tries to parse it as a PEM key, which costs more than the signature. */
function getSigningKey({ config }: AppContext): KeyObject {
  return createSecretKey(config.jwtSecret, 'utf8');
}

export function toEpochSeconds(date: Date): number {
  return Math.floor(date.getTime() / SECOND_MS);
}

export function startSession(context: AppContext, user: User): LoginResult {
  if (user.isDisabled) throw new AccountDisabledError();
  const id = createId();
  const now = context.clock();
  const expiresAt = new Date(now.getTime() + SESSION_DURATION_MS);
  insertSession(context.database, id, user.id, expiresAt);
  const claims = { jti: id, sub: user.id, iat: toEpochSeconds(now), exp: toEpochSeconds(expiresAt) };
  return { token: jwt.sign(claims, getSigningKey(context), { algorithm: 'HS256' }), user };
}

function readSessionId(context: AppContext, token: string): string | undefined {
  try {
    const clockTimestamp = toEpochSeconds(context.clock());
    const claims = jwt.verify(token, getSigningKey(context), { algorithms: ['HS256'], clockTimestamp });
    return (claims as jwt.JwtPayload).jti;
  } catch {
    return undefined;
  }
}

/** Returns undefined when `token` is invalid, expired or revoked. */
export function findSession(context: AppContext, token: string): Session | undefined {
  const id = readSessionId(context, token);
  if (id === undefined) return undefined;
  const user = findUserBySession(context.database, id);
  return user && { id, user };
}

export function endSession({ database, pushHub, sessionId }: UserContext): void {
  deleteSession(database, sessionId);
  pushHub.closeEndedSessions();
}

export async function findUserByCredentials(
  { database, config }: AppContext,
  { email, password }: LoginInput,
): Promise<User | undefined> {
  const passwordHash = findPasswordHash(database, email);
  const isMatch = await verifyPassword(password, passwordHash, config.bcryptCost);
  // The password may have been reset during the comparison.
  const isCurrent = passwordHash === findPasswordHash(database, email);
  return isMatch && isCurrent ? findUserByEmail(database, email) : undefined;
}
