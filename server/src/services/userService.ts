import type { PasswordChange, User, UserChanges } from '@fillway/core';
import type { AppContext, UserContext } from '../context';
import type { Database } from '../database/connection';
import { createId } from '../database/ids';
import { runTransaction } from '../database/transaction';
import { ConflictError, ValidationError } from '../errors';
import { listLastCollectedContainerIds } from '../models/collectionModel';
import { deleteUserSessions } from '../models/sessionModel';
import { getTeam } from '../models/teamModel';
import {
  findUserByEmail,
  getUser,
  insertUser,
  listUserIdsByRole,
  updatePasswordHash,
  updateUser,
} from '../models/userModel';
import { touchContainers } from './containerSyncService';
import { hashPassword } from './passwordService';
import { findUserByCredentials } from './sessionService';

function validateUser(database: Database, { id, orgId, email, teamIds }: User): void {
  for (const teamId of teamIds) getTeam(database, orgId, teamId);
  const emailOwner = findUserByEmail(database, email);
  if (emailOwner !== undefined && emailOwner.id !== id) {
    throw new ConflictError(`${email} already has an account`, { field: 'email', value: email });
  }
}

export function createUser(
  context: AppContext,
  profile: Omit<User, 'id' | 'isDisabled'>,
  passwordHash: string,
): User {
  const { database } = context;
  const user = { ...profile, id: createId(), isDisabled: false };
  return runTransaction(context, () => {
    validateUser(database, user);
    insertUser(database, user, passwordHash);
    return getUser(database, user.orgId, user.id);
  });
}

/** Also revokes every session of the user except `keptSessionId`. */
export function replacePassword(
  context: AppContext,
  user: User,
  passwordHash: string,
  keptSessionId: string | null,
): void {
  runTransaction(context, () => {
    updatePasswordHash(context.database, user.orgId, user.id, passwordHash);
    deleteUserSessions(context.database, user.id, keptSessionId);
  });
}

export async function changeUser(
  context: UserContext,
  id: string,
  { password, ...changes }: UserChanges,
): Promise<User> {
  const { database, config, orgId, pushHub } = context;
  const passwordHash = password === undefined ? undefined : await hashPassword(password, config.bcryptCost);

  runTransaction(context, () => {
    const previousUser = getUser(database, orgId, id);
    const user = { ...previousUser, ...changes };
    validateUser(database, user);
    updateUser(database, user);
    if (listUserIdsByRole(database, orgId, 'supervisor').length === 0) {
      throw new ConflictError(`${user.name} is the last supervisor. Add another supervisor first.`);
    }
    if (passwordHash !== undefined) replacePassword(context, user, passwordHash, context.sessionId);
    if (user.isDisabled) deleteUserSessions(database, id, null);
    if (user.name !== previousUser.name) {
      touchContainers(context, orgId, listLastCollectedContainerIds(database, orgId, id));
    }
  });
  pushHub.closeEndedSessions();
  return getUser(database, orgId, id);
}

export async function changeOwnPassword(
  context: UserContext,
  { currentPassword, newPassword }: PasswordChange,
): Promise<void> {
  const { config, pushHub, sessionId } = context;
  // Hashing comes first, so that no reset can occur between the check and the write.
  const passwordHash = await hashPassword(newPassword, config.bcryptCost);
  const user = await findUserByCredentials(context, { email: context.user.email, password: currentPassword });
  // A 401 would sign the phone out.
  if (user === undefined)
    throw new ValidationError('The current password is wrong', { field: 'currentPassword' });
  replacePassword(context, user, passwordHash, sessionId);
  pushHub.closeEndedSessions();
}
