import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { LIMITS, MINUTE_MS, type RowError, type SensorMessage } from '@fillway/core';
import type { AppContext } from '../context';
import type { Database } from '../database/connection';
import { runTransaction, runWithRollback } from '../database/transaction';
import { hasAlertBetween } from '../models/alertModel';
import { listEnabledAlertRules } from '../models/alertRuleModel';
import { recordKeyActivity, recordUnknownDevice } from '../models/ingestStatusModel';
import { findLowestFillPct } from '../models/readingModel';
import {
  findStateByExternalId,
  findStateBySensorId,
  type SensorState,
  updateSensorState,
} from '../models/sensorStateModel';
import { AlertDispatcher } from './alertService';
import { issueUpdatedAt } from './containerSyncService';
import { applySensorMessage, type MessageContext } from './sensorMessageService';

const MAX_FUTURE_MINUTES = 10;

type IngestContext = AppContext & { apiKeyId?: string | null };

interface ReadingResult {
  acceptedCount: number;
  duplicateCount: number;
  missingFillCount: number;
  rejectedCount: number;
  errors: RowError[];
}

/** What the batches of one request accumulate. */
interface ReadingRequest {
  context: IngestContext;
  orgId: string;
  result: ReadingResult;
  alerts: AlertDispatcher;
}

function createRequest(context: IngestContext, orgId: string): ReadingRequest {
  const result = { acceptedCount: 0, duplicateCount: 0, missingFillCount: 0, rejectedCount: 0, errors: [] };
  return { context, orgId, result, alerts: new AlertDispatcher(context) };
}

function rejectMessage(result: ReadingResult, error: RowError): void {
  result.rejectedCount += 1;
  if (result.errors.length < LIMITS.ingestErrorCount) result.errors.push(error);
}

/** Returns the same object for every message of one container, so that each message sees the previous one's changes. */
function createSensorFinder(
  database: Database,
  orgId: string,
): (message: SensorMessage) => SensorState | null {
  const sensorByMessageKey = new Map<string, SensorState | null>();
  const sensorById = new Map<string, SensorState>();

  function loadSensor({ externalId, sensorId }: SensorMessage): SensorState | null {
    let sensor = externalId ? findStateByExternalId(database, orgId, externalId) : null;
    if (sensor === null && sensorId) sensor = findStateBySensorId(database, orgId, sensorId);
    if (sensor === null) return null;
    sensor = sensorById.get(sensor.id) ?? sensor;
    sensorById.set(sensor.id, sensor);
    return sensor;
  }

  return (message) => {
    const key = `${message.externalId ?? ''}\n${message.sensorId ?? ''}`;
    if (!sensorByMessageKey.has(key)) sensorByMessageKey.set(key, loadSensor(message));
    return sensorByMessageKey.get(key) ?? null;
  };
}

function rejectUnknownDevice({ context, orgId, result }: ReadingRequest, message: SensorMessage): void {
  const field = message.externalId ? 'externalId' : 'sensorId';
  const deviceId = message[field] ?? '';
  recordUnknownDevice(context.database, orgId, deviceId, context.clock());
  rejectMessage(result, {
    rowNumber: message.rowNumber,
    field,
    message: `No container has ${field} ${JSON.stringify(deviceId)}`,
  });
}

function rejectFutureTime({ result }: ReadingRequest, { rowNumber, atMs }: SensorMessage): void {
  const message = `at "${new Date(atMs).toISOString()}" is more than ${MAX_FUTURE_MINUTES} minutes in the future`;
  rejectMessage(result, { rowNumber, field: 'at', message });
}

function createMessageContext({ context, orgId, alerts }: ReadingRequest): MessageContext {
  const { database } = context;
  return {
    database,
    alerts,
    rules: listEnabledAlertRules(database, orgId),
    history: {
      findLowestFillPct: (...parameters) => findLowestFillPct(database, ...parameters),
      hasAlert: (...parameters) => hasAlertBetween(database, ...parameters),
    },
    changedSensors: new Set(),
  };
}

/** Call it inside a transaction, with each device's messages in time order. */
function storeBatch(request: ReadingRequest, messages: SensorMessage[]): void {
  const { context, orgId, result } = request;
  const { database, apiKeyId } = context;
  const now = context.clock();
  const messageContext = createMessageContext(request);
  const findSensor = createSensorFinder(database, orgId);

  for (const message of messages) {
    const sensor = findSensor(message);
    if (sensor === null) rejectUnknownDevice(request, message);
    else if (message.atMs > now.getTime() + MAX_FUTURE_MINUTES * MINUTE_MS)
      rejectFutureTime(request, message);
    else result[`${applySensorMessage(messageContext, sensor, message)}Count`] += 1;
  }

  if (messageContext.changedSensors.size > 0) {
    const updatedAt = issueUpdatedAt(context, orgId);
    for (const sensor of messageContext.changedSensors) updateSensorState(database, sensor, updatedAt);
  }
  request.alerts.notifyOfFires();
  if (apiKeyId) recordKeyActivity(database, apiKeyId, now);
}

/** Stores a short list of messages, in any order, with its alerts and notifications. Call it inside a transaction. */
function storeReadings(context: IngestContext, orgId: string, messages: SensorMessage[]): ReadingResult {
  const request = createRequest(context, orgId);
  storeBatch(
    request,
    messages.toSorted((first, second) => first.atMs - second.atMs),
  );
  request.alerts.notifyRecipients();
  return request.result;
}

/** Resolves when the result of storeReadings is durable. */
export function commitReadings(
  context: IngestContext,
  orgId: string,
  messages: SensorMessage[],
): Promise<ReadingResult> {
  return context.groupCommitter.commitOperation(() => storeReadings(context, orgId, messages));
}

/** Commits each batch by itself and serves other requests between them. Each device's messages are in time order. */
export async function commitReadingBatches(
  context: IngestContext,
  orgId: string,
  batches: Iterable<SensorMessage[]>,
): Promise<ReadingResult> {
  const request = createRequest(context, orgId);
  try {
    for (const messages of batches) {
      runTransaction(context, () => storeBatch(request, messages));
      await yieldToEventLoop();
    }
  } finally {
    // After a failed batch, the alerts of the committed ones are still pushed.
    request.alerts.discardNewAlerts();
    runTransaction(context, () => request.alerts.notifyRecipients());
  }
  return request.result;
}

/** Returns the counts that commitReadingBatches would, and stores nothing. */
export async function previewReadingBatches(
  context: IngestContext,
  orgId: string,
  batches: Iterable<SensorMessage[]>,
): Promise<ReadingResult> {
  const request = createRequest(context, orgId);
  let previousMessages: SensorMessage[] = [];
  for (const messages of batches) {
    runWithRollback(context.database, () => {
      // The first message of a batch may repeat the last one of the previous batch.
      storeReadings(context, orgId, previousMessages.slice(-1));
      // A dispatcher remembers the ids of rows that the rollback removes, so each batch gets a new one.
      storeBatch({ ...request, alerts: new AlertDispatcher(context) }, messages);
    });
    previousMessages = messages;
    await yieldToEventLoop();
  }
  return request.result;
}
