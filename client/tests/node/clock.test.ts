import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@fillway/core';
import { describe, expect, test } from 'vitest';
import { startTestServer } from '../../../server/tests/support/testServer';
import { offsetFromCenter, startPhone } from './support/phone';
import { startWithDueContainer } from './support/scenarios';
import { addDueContainer, listStoredItems } from './support/serverActions';

describe('a phone whose clock is 2 hours fast', () => {
  async function startScenario() {
    const server = await startTestServer();
    const container = addDueContainer(server, 'A', 100, {
      fillPct: 40,
      lastReadingAt: '2026-03-02T07:00:00.000Z',
    });
    const phone = await startPhone(server, { clockErrorMs: 2 * HOUR_MS });
    await phone.setNetwork('offline');
    await phone.restartApp();
    return { server, container, phone };
  }

  test("computes statuses and ages by the server's time, also after an offline start", async () => {
    const { phone, container } = await startScenario();

    expect(phone.findContainer(container).status).toBe('ok');
    expect(phone.app.clock.store.getState().now.toISOString()).toBe('2026-03-02T12:00:00.000Z');
  });

  test("dates a collection by the server's time", async () => {
    const { server, phone, container } = await startScenario();
    await phone.markCollected(container);
    await phone.advanceTime(3 * HOUR_MS);

    await phone.setNetwork('online');

    expect(await listStoredItems(server, '/collections')).toMatchObject([{ at: '2026-03-02T12:00:00.000Z' }]);
  });
});

describe('a clock that is set back by 2 hours', () => {
  const startScenario = () => startWithDueContainer({ clockErrorMs: 2 * HOUR_MS });

  test('does not backdate a collection that is made offline', async () => {
    const { phone, container } = await startScenario();
    await phone.setNetwork('offline');

    phone.clock.adjustTime(-2 * HOUR_MS);
    await phone.markCollected(container);

    expect(phone.queueItems).toMatchObject([{ input: { at: '2026-03-02T12:00:00.000Z' } }]);
  });

  test('is compensated once when a sync is the first to read it', async () => {
    const { phone } = await startScenario();

    phone.clock.adjustTime(-2 * HOUR_MS);
    await phone.services.containers.syncContainers();

    expect(phone.app.clock.getNow().toISOString()).toBe('2026-03-02T12:00:00.000Z');
  });

  test('does not delay a retry', async () => {
    const { server, phone, container } = await startScenario();
    await phone.setForeground(false);
    await phone.setNetwork('unreachable');
    await phone.markCollected(container);
    await phone.setNetwork('online');

    phone.clock.adjustTime(-2 * HOUR_MS);
    await phone.advanceTime(30 * SECOND_MS);

    expect(await listStoredItems(server, '/collections')).toHaveLength(1);
  });

  test('does not delay a container sync', async () => {
    const { phone } = await startScenario();
    phone.device.fakePush.emitEvent({ type: 'containers_changed' });
    await phone.waitUntilIdle();
    phone.requests.length = 0;

    phone.clock.adjustTime(-2 * HOUR_MS);
    phone.device.fakePush.emitEvent({ type: 'containers_changed' });
    await phone.advanceTime(15 * SECOND_MS);

    expect(phone.listRequests('GET /containers')).toHaveLength(1);
  });

  test('does not delay the replacement of a silent socket while timers are frozen', async () => {
    const { phone } = await startScenario();
    await phone.services.shift.startShift();
    await phone.setForeground(false);
    phone.clock.areTimersFrozen = true;

    phone.clock.adjustTime(-2 * HOUR_MS);
    await phone.device.location.moveDevice(offsetFromCenter(10));
    await phone.advanceTime(MINUTE_MS);
    await phone.device.location.moveDevice(offsetFromCenter(20));

    expect(phone.subscriptionCount).toBe(2);
  });
});

test('a clock that is set forward by 2 hours does not shorten the shift', async () => {
  const phone = await startPhone(await startTestServer());
  await phone.services.shift.startShift();

  phone.clock.adjustTime(2 * HOUR_MS);
  await phone.services.containers.syncContainers();
  await phone.advanceTime(11 * HOUR_MS);
  await phone.device.location.moveDevice(offsetFromCenter(10));

  expect(phone.device.location.isShiftTaskRunning).toBe(true);
});
