import { MINUTE_MS, SECOND_MS } from '@fillway/core';
import { expect, onTestFinished, test, vi } from 'vitest';
import { startTestServer } from '../../../server/tests/support/testServer';
import { ApiError } from '../../src/api/apiError';
import { startPhone } from './support/phone';
import { addDueContainer, listStoredItems } from './support/serverActions';

async function startFailingCollection(error: ApiError) {
  const server = await startTestServer();
  const containerA = addDueContainer(server, 'A', 100);
  const containerB = addDueContainer(server, 'B', 200);
  const phone = await startPhone(server);
  const request = vi.spyOn(phone.services.api, 'createCollection').mockRejectedValue(error);
  await phone.markCollected(containerA);
  return { server, phone, containerB, request };
}

const networkError = new ApiError('unreachable', 'Network Error');
const serverError = new ApiError('unavailable', 'Internal error', 500);

async function startWithLongestDelay() {
  const scenario = await startFailingCollection(networkError);
  await scenario.phone.runRetries(2);
  const randomSpy = vi.spyOn(Math, 'random').mockReturnValue(1 - Number.EPSILON);
  onTestFinished(() => randomSpy.mockRestore());
  await scenario.phone.runRetries(1);
  return scenario;
}

test('waits between 15 and 30 seconds before the second attempt', async () => {
  const { phone, request } = await startFailingCollection(networkError);

  await phone.advanceTime(15 * SECOND_MS - 1);
  expect(request).toHaveBeenCalledTimes(1);
  await phone.advanceTime(15 * SECOND_MS + 1);
  expect(request).toHaveBeenCalledTimes(2);
});

test('sends no item 1 ms before its nextAttemptAt', async () => {
  const { phone, request } = await startFailingCollection(networkError);
  await phone.advanceTime(Date.parse(phone.queueItems[0].nextAttemptAt) - phone.clock.getTimeMs() - 1);

  await phone.setForeground(false);

  expect(request).toHaveBeenCalledTimes(1);
});

test('doubles a retry delay at the highest jitter', async () => {
  const { phone } = await startWithLongestDelay();

  expect(Date.parse(phone.queueItems[0].nextAttemptAt) - phone.clock.getTimeMs()).toBe(4 * MINUTE_MS);
});

test.each([
  { clockOffsetMs: 0, expectedCount: 4 },
  { clockOffsetMs: -1, expectedCount: 5 },
])(
  'has made $expectedCount attempts when the clock moves by $clockOffsetMs ms during the longest delay',
  async ({ clockOffsetMs, expectedCount }) => {
    const { phone, request } = await startWithLongestDelay();

    phone.clock.adjustTime(clockOffsetMs);
    await phone.setForeground(false);

    expect(request).toHaveBeenCalledTimes(expectedCount);
  },
);

test('keeps the attempt count across a restart', async () => {
  const { phone } = await startFailingCollection(serverError);
  await phone.setNetwork('offline');

  await phone.restartApp();

  expect(phone.queueItems).toMatchObject([{ attemptCount: 1 }]);
});

test('syncs no containers after an attempt that leaves its item pending', async () => {
  const { phone } = await startFailingCollection(serverError);
  phone.requests.length = 0;

  await phone.runRetries(1);

  expect(phone.listRequests('GET /containers')).toEqual([]);
});

test('waits at least 2 minutes before the fifth attempt', async () => {
  const { phone } = await startFailingCollection(networkError);

  await phone.runRetries(3);

  const delayMs = Date.parse(phone.queueItems[0].nextAttemptAt) - phone.clock.getTimeMs();
  expect(delayMs).toBeGreaterThanOrEqual(2 * MINUTE_MS);
});

test('fails an item at its fifth failed attempt', async () => {
  const { phone } = await startFailingCollection(serverError);

  await phone.runRetries(6);

  expect(phone.queueItems).toMatchObject([
    { syncState: 'failed', attemptCount: 5, failure: { reason: 'server_error' } },
  ]);
});

test('counts no attempt for a 401', async () => {
  const { phone } = await startFailingCollection(new ApiError('refused', 'Unauthorized', 401));

  expect(phone.queueItems).toMatchObject([{ syncState: 'pending', attemptCount: 0 }]);
});

test('counts no attempt when the network disappears during the request', async () => {
  const { phone, request } = await startFailingCollection(networkError);
  request.mockImplementation(async () => {
    phone.device.network.setCondition('offline');
    throw networkError;
  });

  await phone.runRetries(1);

  expect(request).toHaveBeenCalledTimes(2);
  expect(phone.queueItems).toMatchObject([{ syncState: 'pending', attemptCount: 1 }]);
});

test('waits 15 seconds after a request that counted as no attempt', async () => {
  const { phone, request } = await startFailingCollection(new ApiError('intercepted', 'Captive portal'));

  await phone.advanceTime(15 * SECOND_MS - 1);

  expect(request).toHaveBeenCalledTimes(1);
});

test('ends the retry delay when the network returns in the background', async () => {
  const { phone, request } = await startFailingCollection(networkError);
  await phone.setForeground(false);
  await phone.setNetwork('offline');

  await phone.setNetwork('online');

  expect(request).toHaveBeenCalledTimes(2);
});

test('does not restore an item that was discarded during its request', async () => {
  const { phone, request } = await startFailingCollection(networkError);
  request.mockImplementation(async ({ id }) => {
    await phone.services.queue.discardItem(id);
    throw networkError;
  });

  await phone.runRetries(1);

  expect(phone.queueItems).toEqual([]);
});

test('holds later items back only until the first one has failed', async () => {
  const { phone, containerB } = await startFailingCollection(serverError);

  await phone.submitReport(containerB);
  expect(phone.listRequests('POST /reports')).toHaveLength(0);
  await phone.runRetries(4);
  expect(phone.listRequests('POST /reports')).toHaveLength(1);
});

test('keeps a container off the Due list while its failed collection can be retried', async () => {
  const { phone } = await startFailingCollection(serverError);

  await phone.runRetries(4);

  expect(phone.dueLabels).toEqual(['B']);
});

async function failBothCollections(error: ApiError) {
  const { phone, containerB, request } = await startFailingCollection(serverError);
  await phone.markCollected(containerB);
  request.mockRejectedValue(error);
  await phone.runRetries(8);
  request.mockRestore();
  return phone;
}

test('sends only the chosen item on Retry', async () => {
  const phone = await failBothCollections(serverError);

  await phone.services.queue.retryItem(phone.queueItems[1].id);

  expect(await listStoredItems(phone.server, '/collections')).toMatchObject([{ containerLabel: 'B' }]);
});

test('gives an item five new attempts on Retry', async () => {
  const { phone } = await startFailingCollection(serverError);
  await phone.runRetries(4);

  await phone.services.queue.retryAllItems();

  expect(phone.queueItems).toMatchObject([{ syncState: 'pending', attemptCount: 1 }]);
});

test('retries no server error when the network returns', async () => {
  const phone = await failBothCollections(serverError);
  await phone.setNetwork('offline');

  await phone.setNetwork('online');

  expect(phone.listRequests('POST /collections')).toEqual([]);
});

test('does not restore a discarded item at a restart', async () => {
  const { phone } = await startFailingCollection(serverError);
  await phone.setNetwork('offline');
  await phone.services.queue.discardItem(phone.queueItems[0].id);

  await phone.restartApp();

  expect(phone.queueItems).toEqual([]);
});

test('sends every failed item on Retry all', async () => {
  const phone = await failBothCollections(serverError);

  await phone.services.queue.retryAllItems();

  expect(await listStoredItems(phone.server, '/collections')).toHaveLength(2);
});

test('sends no refused item on Retry all', async () => {
  const phone = await failBothCollections(new ApiError('refused', 'Invalid input', 422));

  await phone.services.queue.retryAllItems();

  expect(phone.listRequests('POST /collections')).toEqual([]);
});

test.each([
  { error: networkError, isRetried: true },
  { error: new ApiError('unavailable', 'Bad gateway', 502), isRetried: true },
  { error: new ApiError('unavailable', 'Gateway timeout', 504), isRetried: true },
  { error: serverError, isRetried: false },
])(
  'after $error.message, retries a failed item at the next push connection: $isRetried',
  async ({ error, isRetried }) => {
    const { phone, request } = await startFailingCollection(error);
    await phone.runRetries(4);
    request.mockRestore();

    phone.device.fakePush.emitEvent({ type: 'disconnected', isSessionEnded: false });
    await phone.advanceTime(2 * SECOND_MS);

    expect(phone.listRequests('POST /collections').length > 0).toBe(isRetried);
  },
);
