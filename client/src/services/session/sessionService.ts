import type { LoginResult } from '@fillway/core';
import { createStore } from 'zustand/vanilla';
import { postLogout } from '../../api/authApi';
import { createSerialTask, ignoreError } from '../asyncTasks';
import type { SessionService, SessionState, SignInOutcome } from '../types';
import { createUserContext, type AppContext, type UserContext } from '../userContext';
import { requestPasswordSession, requestSsoSession, type SignInResponse } from './signInRequests';
import { clearStoredSession, readStoredSession, saveSession } from './storedSession';
import { startUserRuntime, type UserRuntime } from './userRuntime';

interface SessionManager extends SessionService {
  /** Restores the stored session once. Resolves to null while signed out; rejects while it is unreadable. */
  loadRuntime(): Promise<UserRuntime | null>;
  dispose(): void;
}

export function createSessionManager(appContext: AppContext): SessionManager {
  const { dependencies, clock } = appContext;
  const store = createStore<SessionState>(() => ({ isRestoring: true, userServices: null }));
  let context: UserContext | null = null;
  let runtime: UserRuntime | null = null;
  let isRestored = false;
  let isDisposed = false;

  async function startSession({ token, user }: LoginResult): Promise<void> {
    await clock.loadOffset();
    if (isDisposed) return;
    context?.dispose();
    const newContext = createUserContext(appContext, {
      userId: user.id,
      sessionToken: token,
      expireSession() {
        // A late 401 for an earlier session must not end the current one.
        if (!newContext.isDisposed()) void endSession();
      },
    });
    context = newContext;
    const newRuntime = await startUserRuntime(newContext, user);
    if (newContext.isDisposed()) return;
    runtime = newRuntime;
    store.setState({ isRestoring: false, userServices: runtime.services });
    dependencies.backgroundSync.setEnabled(true).catch(ignoreError);
  }

  async function endSession(): Promise<void> {
    // endShift writes to the storage, which dispose closes.
    const shiftEnd = runtime?.services.shift.endShift();
    context?.dispose();
    runtime = null;
    store.setState({ userServices: null });
    await Promise.allSettled([
      shiftEnd,
      clearStoredSession(dependencies),
      dependencies.backgroundSync.setEnabled(false),
      dependencies.notifications.dismissAllNotifications(),
    ]);
  }

  const restoreSession = createSerialTask(async () => {
    if (isRestored) return;
    try {
      const session = await readStoredSession(dependencies);
      if (session !== null) await startSession(session);
      isRestored = true;
    } finally {
      store.setState({ isRestoring: false });
    }
  });

  async function completeSignIn(response: SignInResponse): Promise<SignInOutcome> {
    if (typeof response === 'string') return response;
    isRestored = true;
    try {
      await saveSession(dependencies, response);
      await startSession(response);
      return 'signed_in';
    } catch {
      return 'failed';
    }
  }

  return {
    store,
    signIn: async (input) => completeSignIn(await requestPasswordSession(dependencies, input)),
    signInWithSso: async (email) => completeSignIn(await requestSsoSession(dependencies, email)),

    async signOut() {
      // Signing out must work offline. The server's session then stays until it expires, with no copy of its token.
      if (context !== null) postLogout(dependencies.http, context.sessionToken).catch(ignoreError);
      await endSession();
    },

    async loadRuntime() {
      await restoreSession();
      return runtime;
    },

    dispose() {
      isDisposed = true;
      context?.dispose();
    },
  };
}
