import { HEARTBEAT_INTERVAL_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@fillway/core';
import { failInterruptedPlans } from './models/planModel';
import { deleteExpiredSessions } from './models/sessionModel';
import type { PeriodicJob, Task } from './scheduler';
import { applyRetention, expireUnknownDevices } from './services/retentionService';
import { raiseSensorTimeoutAlerts } from './services/sensorTimeoutService';

/** Run in order before the server listens. */
export const STARTUP_TASKS: Task[] = [({ database }) => failInterruptedPlans(database)];

export const PERIODIC_JOBS: PeriodicJob[] = [
  { name: 'sensor timeout', intervalMs: MINUTE_MS, run: raiseSensorTimeoutAlerts },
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
  { name: 'retention', intervalMs: HOUR_MS, run: applyRetention },
  { name: 'unknown device expiry', intervalMs: HOUR_MS, run: expireUnknownDevices },
];

/** Run in order after the last request, while the database is still open. */
export const SHUTDOWN_TASKS: Task[] = [
  ({ planRunner }) => planRunner.abortAllPlans(),
  ({ travelTimeClient }) => travelTimeClient.close(),
];
