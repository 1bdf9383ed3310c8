import { expect, test } from 'vitest';
import { startTestServer } from './support/testServer';

test('an operation that throws loses its own writes and no others', async () => {
  const { context, database, addContainer } = await startTestServer();

  const outcomes = await Promise.allSettled([
    context.groupCommitter.commitOperation(() => addContainer({ id: 'a' })),
    context.groupCommitter.commitOperation(() => {
      addContainer({ id: 'b' });
      throw new Error('Simulated failure');
    }),
    context.groupCommitter.commitOperation(() => addContainer({ id: 'c' })),
  ]);

  expect(outcomes.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
  expect(database.prepare('SELECT id FROM containers ORDER BY id').pluck().all()).toEqual(['a', 'c']);
});

test('an operation resolves after its transaction has ended', async () => {
  const { context, database } = await startTestServer();

  const wasInTransaction = await context.groupCommitter.commitOperation(() => database.inTransaction);

  expect([wasInTransaction, database.inTransaction]).toEqual([true, false]);
});
