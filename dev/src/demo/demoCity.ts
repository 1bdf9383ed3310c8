import type { Container, User } from '@fillway/core';
import type { AppContext, UserContext } from '../../../server/src/context';

/** What the seeding steps share. */
export interface DemoCity {
  context: AppContext;
  supervisor: User;
  collectors: User[];
  containers: Container[];
  getRandom: () => number;
}

/** The context of a request that `user` would have sent at `atMs`. */
export function createPastContext({ context }: DemoCity, user: User, atMs: number): UserContext {
  return { ...context, clock: () => new Date(atMs), orgId: user.orgId, user, sessionId: '', apiKeyId: null };
}
