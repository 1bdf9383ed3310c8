import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@fillway/core';
import { describe, expect, test, vi } from 'vitest';
import { ApiError } from '../../src/api/apiError';
import { startPhone } from './support/phone';
import { startWithDueContainer } from './support/scenarios';
import { collectAsTeammate, postReading } from './support/serverActions';

describe('a collection', () => {
  const refusal = new ApiError('refused', 'Container was not found', 404);

  test('never returns to the Due list between the tap and the next sync', async () => {
    const { phone, container } = await startWithDueContainer();
    const dueCounts = new Set();
    phone.services.due.store.subscribe(({ dueContainers }) => dueCounts.add(dueContainers.length));

    await phone.markCollected(container);

    expect([...dueCounts]).toEqual([0]);
    expect(phone.services.queue.store.getState()).toEqual({ items: [], syncedItems: [] });
  });

  test('is confirmed as queued when the server has not answered after 3 seconds', async () => {
    const { phone, container } = await startWithDueContainer();
    vi.spyOn(phone.services.api, 'createCollection').mockReturnValue(new Promise(() => {}));
    const handleResult = vi.fn();
    void phone.markCollected(container).then(handleResult);
    await phone.waitUntilIdle();

    await phone.advanceTime(3 * SECOND_MS - 1);
    expect(phone.device.haptics.playedTypes).toEqual([]);
    await phone.advanceTime(1);
    await phone.waitUntilIdle();
    expect(handleResult.mock.calls).toMatchObject([[{ outcome: 'queued' }]]);
  });

  test('returns to the Due list when the server refuses it', async () => {
    const { phone, container } = await startWithDueContainer();
    await phone.setNetwork('offline');
    await phone.markCollected(container);
    vi.spyOn(phone.services.api, 'createCollection').mockRejectedValue(refusal);

    await phone.setNetwork('online');

    expect(phone.queueItems).toMatchObject([
      { failure: { reason: 'rejected', message: 'Container was not found' } },
    ]);
    expect(phone.dueLabels).toEqual(['A']);
  });

  test('causes a notification when it is refused in the background', async () => {
    const { phone, container } = await startWithDueContainer();
    await phone.setNetwork('offline');
    await phone.markCollected(container);
    vi.spyOn(phone.services.api, 'createCollection').mockRejectedValue(refusal);
    await phone.setForeground(false);

    await phone.setNetwork('online');

    expect(phone.notificationTitles).toEqual(['Not sent: A']);
  });

  test.each([
    [79, 'ok'],
    [80, 'collected'],
  ])(
    'that is still queued, with a later reading of %i percent, gives the status %s',
    async (fillPct, expectedStatus) => {
      const { server, phone, container } = await startWithDueContainer();
      vi.spyOn(phone.services.api, 'createCollection').mockRejectedValue(
        new ApiError('intercepted', 'Portal'),
      );
      await phone.markCollected(container);
      await phone.advanceTime(MINUTE_MS);

      await postReading(server, container, { fillPct });
      await phone.services.containers.syncContainers();

      expect(phone.findContainer(container)).toMatchObject({
        status: expectedStatus,
        lastCollection: { userName: 'Cleo Collector' },
      });
    },
  );

  test('that is still queued is not confirmed by a reading with the same time', async () => {
    const { server, phone, container } = await startWithDueContainer();
    await phone.advanceTime(MINUTE_MS);
    await postReading(server, container, { fillPct: 10 });
    await phone.services.containers.syncContainers();
    await phone.setNetwork('offline');

    await phone.markCollected(container);

    expect(phone.findContainer(container).status).toBe('collected');
  });

  test("that is still queued does not hide a teammate's later collection", async () => {
    const { server, phone, container } = await startWithDueContainer();
    vi.spyOn(phone.services.api, 'createCollection').mockRejectedValue(new ApiError('intercepted', 'Portal'));
    await phone.markCollected(container);
    await phone.advanceTime(HOUR_MS);

    await collectAsTeammate(server, [container]);
    await phone.services.containers.syncContainers();

    expect(phone.findContainer(container).lastCollection.userName).toBe('Sam Supervisor');
  });

  test('rejects and changes nothing when it cannot be persisted', async () => {
    const { phone, container } = await startWithDueContainer();
    phone.device.storage.capacityBytes = 0;

    await expect(phone.markCollected(container)).rejects.toThrow('exceeds capacityBytes');

    expect(phone.dueLabels).toEqual(['A']);
  });
});

describe('duplicates', () => {
  test('names the first crew when two crews collected offline five minutes apart', async () => {
    const { server, phone: firstPhone, container } = await startWithDueContainer();
    const secondPhone = await startPhone(server, { user: server.addUser() });
    await firstPhone.setNetwork('offline');
    await secondPhone.setNetwork('offline');
    await firstPhone.markCollected(container);
    await secondPhone.advanceTime(5 * MINUTE_MS);
    await secondPhone.markCollected(container);

    await firstPhone.setNetwork('online');
    await secondPhone.advanceTime(3 * HOUR_MS);
    await secondPhone.setNetwork('online');

    expect(secondPhone.queueItems).toMatchObject([
      { syncState: 'failed', attemptCount: 0, failure: { reason: 'duplicate', userName: 'Cleo Collector' } },
    ]);
  });

  test("returns the server's refusal to the sheet and leaves nothing to discard", async () => {
    const { server, phone, container } = await startWithDueContainer();
    await collectAsTeammate(server, [container]);

    const result = await phone.markCollected(container);

    expect(result).toEqual({
      outcome: 'refused',
      failure: { reason: 'duplicate', userName: 'Sam Supervisor' },
    });
    expect(phone.queueItems).toEqual([]);
  });

  test('refuses offline a duplicate that the cache shows', async () => {
    const { server, phone, container } = await startWithDueContainer();
    await collectAsTeammate(server, [container]);
    await phone.services.containers.syncContainers();
    await phone.setNetwork('offline');

    expect(await phone.markCollected(container)).toMatchObject({ failure: { userName: 'Sam Supervisor' } });
  });
});
