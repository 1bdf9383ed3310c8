import { MINUTE_MS, SECOND_MS } from '@fillway/core';
import { ApiError } from '../../api/apiError';
import type { QueueFailure, QueueItem } from '../../stores/queueStore';
import { computeBackoffMs } from '../asyncTasks';
import type { UserContext } from '../userContext';

const MAX_ATTEMPT_COUNT = 5;
/** The four delays before an item fails add up to between 3.75 and 7.5 minutes. */
const BASE_RETRY_DELAY_MS = 15 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 4 * MINUTE_MS;

function sendItem({ api, dependencies }: UserContext, item: QueueItem): Promise<unknown> {
  switch (item.kind) {
    case 'collection':
      return api.createCollection(item.input);
    case 'skip':
      return api.createSkip(item.input);
    case 'undo':
      return api.undoCollection(item.input.collectionId, { at: item.input.at });
    case 'report': {
      const { photoFiles } = dependencies;
      // Android reports a missing file as a network error, which would fail the report on every attempt.
      const photos = item.photoFileNames
        .filter((name) => photoFiles.hasFile(name))
        .map((name) => ({ uri: photoFiles.getUri(name), name, type: 'image/jpeg' }));
      return api.createReport(item.input, photos);
    }
  }
}

function describeRefusal({ httpStatus, details, message }: ApiError): QueueFailure {
  return httpStatus === 409 && typeof details.userName === 'string'
    ? { reason: 'duplicate', userName: details.userName }
    : { reason: 'rejected', httpStatus: Number(httpStatus), message };
}

function applyError({ dependencies }: UserContext, item: QueueItem, error: ApiError): QueueItem {
  const isUnauthorized = error.httpStatus === 401;
  if (error.kind === 'refused' && !isUnauthorized) {
    return { ...item, syncState: 'failed', nextAttemptAt: null, failure: describeRefusal(error) };
  }

  const isCounted = dependencies.network.isConnected() && !isUnauthorized && error.kind !== 'intercepted';
  const attemptCount = isCounted ? item.attemptCount + 1 : item.attemptCount;
  if (attemptCount >= MAX_ATTEMPT_COUNT) {
    // A reverse proxy answers 502 or 504 while the server behind it is down.
    const isUnreachable =
      error.kind === 'unreachable' || error.httpStatus === 502 || error.httpStatus === 504;
    const reason = isUnreachable ? 'unreachable' : 'server_error';
    return { ...item, syncState: 'failed', attemptCount, nextAttemptAt: null, failure: { reason } };
  }

  const delayMs = computeBackoffMs(BASE_RETRY_DELAY_MS, Math.max(attemptCount, 1));
  const nextAttemptAt = new Date(dependencies.clock.getTimeMs() + delayMs).toISOString();
  return { ...item, attemptCount, nextAttemptAt };
}

/** Zero or negative when `item` can be sent. */
export function computeRemainingDelayMs({ nextAttemptAt }: QueueItem, deviceTimeMs: number): number {
  const delayMs = nextAttemptAt === null ? 0 : Date.parse(nextAttemptAt) - deviceTimeMs;
  // A longer delay means that the device's clock was set back after the last attempt.
  return delayMs > MAX_RETRY_DELAY_MS ? 0 : delayMs;
}

/** Sends `item` once and resolves to its next state. */
export async function attemptItem(context: UserContext, item: QueueItem): Promise<QueueItem> {
  try {
    await sendItem(context, item);
    return { ...item, syncState: 'synced', nextAttemptAt: null };
  } catch (error) {
    const apiError = error instanceof ApiError ? error : new ApiError('unreachable', String(error));
    return applyError(context, item, apiError);
  }
}
