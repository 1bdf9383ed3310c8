import { DAY_MS } from '@fillway/core';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { runTransaction } from '../src/database/transaction';
import { ChangeThrottle } from '../src/push/changeThrottle';
import { notifyUsers } from '../src/services/notificationService';
import { buildCollection } from './support/fieldWork';
import { connectPush, openPushSocket } from './support/pushClient';
import { startTestServer } from './support/testServer';

async function startCollectorSession() {
  const server = await startTestServer();
  const { context } = server;
  const sendSummary = (alertCount: number, userId = server.collector.id) =>
    runTransaction(context, () =>
      notifyUsers(context, [userId], { type: 'alert_summary', data: { alertCount } }),
    );
  return { server, client: await server.signIn('collector'), sendSummary };
}

describe('the push socket', () => {
  test("delivers a teammate's collection", async () => {
    const { server, client } = await startCollectorSession();
    server.addContainer({ id: 'a', label: 'Harvard Square' });
    const push = await connectPush(server, client.token);
    const supervisor = await server.signIn('supervisor');

    const { body } = await supervisor.post('/collections').send(buildCollection('a'));

    expect(await push.waitForNotifications()).toEqual([
      {
        id: 1,
        type: 'collection',
        at: '2026-03-02T12:00:00.000Z',
        data: {
          collectionId: body.id,
          containerId: 'a',
          containerLabel: 'Harvard Square',
          userName: 'Sam Supervisor',
        },
      },
    ]);
  });

  test('signals a change of a container', async () => {
    const { server, client } = await startCollectorSession();
    const push = await connectPush(server, client.token);

    server.addContainer();

    expect(await push.waitForMessages('containers_changed')).toEqual([{ type: 'containers_changed' }]);
  });

  test('resumes a long backlog after afterId, in order and without repeats', async () => {
    const { server, client, sendSummary } = await startCollectorSession();
    for (let index = 0; index < 500; index += 1) sendSummary(6);

    const push = await connectPush(server, client.token, 50);
    sendSummary(7);

    const ids = (await push.waitForNotifications(451)).map(({ id }) => id);
    expect(ids).toEqual(Array.from({ length: 451 }, (_, index) => 51 + index));
  });

  test.each([null, 99])('starts from now when afterId is %s', async (afterId) => {
    const { server, client, sendSummary } = await startCollectorSession();
    sendSummary(6);

    const push = await connectPush(server, client.token, afterId);
    sendSummary(7);

    await push.waitForNotifications();
    expect(push.messages).toMatchObject([{ type: 'subscribed', lastId: 1 }, { notification: { id: 2 } }]);
  });

  test("omits another user's notification", async () => {
    const { server, client, sendSummary } = await startCollectorSession();
    const push = await connectPush(server, client.token);

    sendSummary(6, server.supervisor.id);
    sendSummary(7);

    expect(await push.waitForNotifications()).toMatchObject([{ data: { alertCount: 7 } }]);
  });

  test('omits a notification that was rolled back', async () => {
    const { server, client, sendSummary } = await startCollectorSession();
    const push = await connectPush(server, client.token);
    const failAfterNotifying = () => {
      sendSummary(6);
      throw new Error('Write failed');
    };

    expect(() => runTransaction(server.context, failAfterNotifying)).toThrow('Write failed');
    sendSummary(7);

    expect(await push.waitForNotifications()).toMatchObject([{ data: { alertCount: 7 } }]);
  });

  test.each([
    [4401, 'an invalid token', JSON.stringify({ type: 'subscribe', sessionToken: 'abc' })],
    [1008, 'text that is not JSON', 'hello'],
    [1008, 'another message type', '{"type":"heartbeat"}'],
    [1009, 'an oversized message', 'x'.repeat(5000)],
  ])('closes with %i after %s', async (expectedCode, _title, message) => {
    const push = await openPushSocket(await startTestServer());

    push.socket.send(message);

    expect(await push.closeCode).toBe(expectedCode);
  });
});

describe('the periodic jobs', () => {
  beforeEach(() => void vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] }));
  afterEach(() => void vi.useRealTimers());

  test('send a heartbeat after 25 s', async () => {
    const { server, client } = await startCollectorSession();
    const push = await connectPush(server, client.token);

    vi.advanceTimersByTime(25_000);

    expect(await push.waitForMessages('heartbeat')).toEqual([{ type: 'heartbeat' }]);
  });

  test('close the socket of an expired session', async () => {
    const { server, client } = await startCollectorSession();
    const push = await connectPush(server, client.token);

    server.advanceTime(30 * DAY_MS);
    vi.advanceTimersByTime(1000);

    expect(await push.closeCode).toBe(4401);
  });
});

test('GET /notifications lists those after afterId, oldest first', async () => {
  const { client, sendSummary } = await startCollectorSession();
  for (const alertCount of [6, 7, 8]) sendSummary(alertCount);

  const { body } = await client.get('/notifications?afterId=1');

  expect(body).toMatchObject({ items: [{ id: 2 }, { id: 3 }], nextCursor: null, lastId: 3 });
});

test('a device is registered until its session ends', async () => {
  const { server, client } = await startCollectorSession();
  const listTokens = () => server.database.prepare('SELECT token FROM devices').pluck().all();

  await client.post('/devices').send({ token: 'device-1', platform: 'ios' }).expect(201);
  expect(listTokens()).toEqual(['device-1']);

  await client.post('/auth/logout');
  expect(listTokens()).toEqual([]);
});

describe('ChangeThrottle', () => {
  beforeEach(() => void vi.useFakeTimers({ now: 0 }));
  afterEach(() => void vi.useRealTimers());

  function addRecordingListener(throttle: ChangeThrottle) {
    const callTimesMs: number[] = [];
    const listener = () => callTimesMs.push(Date.now());
    throttle.addListener(listener);
    return { listener, callTimesMs };
  }

  test('reports continuous changes every 5 s, and the last one too', () => {
    const throttle = new ChangeThrottle();
    const { callTimesMs } = addRecordingListener(throttle);

    for (let second = 0; second < 7; second += 1) {
      throttle.signalChange();
      vi.advanceTimersByTime(1000);
    }
    vi.runAllTimers();

    expect(callTimesMs).toEqual([0, 5000, 10_000]);
  });

  test('staggers its listeners', () => {
    const throttle = new ChangeThrottle();
    const recordings = [1, 2, 3].map(() => addRecordingListener(throttle));

    throttle.signalChange();
    vi.runAllTimers();

    expect(recordings.map(({ callTimesMs }) => callTimesMs)).toEqual([[0], [19], [38]]);
  });

  test('does not call a removed listener', () => {
    const throttle = new ChangeThrottle();
    const { listener, callTimesMs } = addRecordingListener(throttle);

    throttle.signalChange();
    throttle.removeListener(listener);
    vi.runAllTimers();

    expect(callTimesMs).toEqual([]);
  });
});
