import { importQuerySchema } from '@fillway/core';
import { expect, onTestFinished, test, vi } from 'vitest';
import { scheduleParsing } from '../../src/imports/parseScheduler';

/** A workbook of any size is parsed on a worker. */
const WORKBOOK_UPLOAD = {
  kind: 'containers',
  format: 'xlsx',
  bytes: Buffer.from('PK'),
  query: importQuerySchema.parse({}),
  organizationTimeZone: 'UTC',
} as const;

function expireTimeoutsImmediately() {
  const spy = vi.spyOn(AbortSignal, 'timeout').mockReturnValue(AbortSignal.abort());
  onTestFinished(() => spy.mockRestore());
}

test('an upload whose worker times out gets a 413 that names the limit', async () => {
  expireTimeoutsImmediately();

  await expect(scheduleParsing(WORKBOOK_UPLOAD)).rejects.toMatchObject({
    status: 413,
    message: expect.stringContaining('300 seconds'),
  });
});

test('an upload behind one running and ten queued uploads gets 429', async () => {
  expireTimeoutsImmediately();

  const statuses = await Promise.all(
    Array.from({ length: 12 }, () => scheduleParsing(WORKBOOK_UPLOAD).catch(({ status }) => status)),
  );

  expect(statuses.indexOf(429)).toBe(11);
});
