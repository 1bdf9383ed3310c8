import type { i18n } from 'i18next';
import { createUserApi, type UserApi } from '../api/userApi';
import type { CorrectedClock } from './clockService';
import type { Dependencies } from './dependencies';
import { createScheduler, type Scheduler } from './scheduler';
import { createSessionStorage, type SessionStorage } from './storage/sessionStorage';

/** What exists once per process. */
export interface AppContext {
  dependencies: Dependencies;
  clock: CorrectedClock;
  i18n: i18n;
}

/** What the services of one signed-in user share. */
export interface UserContext extends AppContext {
  userId: string;
  sessionToken: string;
  api: UserApi;
  storage: SessionStorage;
  scheduler: Scheduler;
  /** Signs the user out silently, after the server has refused `sessionToken`. */
  expireSession(): void;
  isDisposed(): boolean;
  onDispose(cleanup: () => void): void;
  dispose(): void;
}

export function createUserContext(
  appContext: AppContext,
  session: Pick<UserContext, 'userId' | 'sessionToken' | 'expireSession'>,
): UserContext {
  const { dependencies } = appContext;
  const scheduler = createScheduler(dependencies.clock);
  const cleanups = [scheduler.dispose];
  let isDisposed = false;

  return {
    ...appContext,
    ...session,
    api: createUserApi(dependencies.http, {
      token: session.sessionToken,
      onUnauthorized: session.expireSession,
    }),
    storage: createSessionStorage(dependencies.storage, () => isDisposed),
    scheduler,
    isDisposed: () => isDisposed,
    onDispose(cleanup) {
      if (isDisposed) cleanup();
      else cleanups.push(cleanup);
    },
    dispose() {
      isDisposed = true;
      for (const cleanup of cleanups.splice(0)) cleanup();
    },
  };
}
