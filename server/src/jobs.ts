import { HEARTBEAT_INTERVAL_MS, HOUR_MS, SECOND_MS } from '@fillway/core';
import { deleteExpiredSessions } from './models/sessionModel';
import type { PeriodicJob, Task } from './scheduler';

/** Run in order before the server listens. */
export const STARTUP_TASKS: Task[] = [];

export const PERIODIC_JOBS: PeriodicJob[] = [
  {
    name: 'push heartbeat',
    intervalMs: HEARTBEAT_INTERVAL_MS,
    run: ({ pushHub }) => pushHub.sendHeartbeats(),
  },
  // Finds the sessions that expire, or that the CLI revokes from another process.
  { name: 'socket revocation', intervalMs: SECOND_MS, run: ({ pushHub }) => pushHub.closeEndedSessions() },
  {
    name: 'session cleanup',
    intervalMs: HOUR_MS,
    run: ({ database, clock }) => deleteExpiredSessions(database, clock()),
  },
];

/** Run in order after the last request, while the database is still open. */
export const SHUTDOWN_TASKS: Task[] = [];
