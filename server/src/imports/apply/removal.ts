import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import type { InventoryImportResult, Page, PageQuery } from '@fillway/core';
import { scanPages } from '../../database/pagination';
import { runTransaction } from '../../database/transaction';
import { OptionRequiredError } from '../importErrors';
import type { ImportJob } from './importJob';

const REMOVAL_BATCH_SIZE = 500;

/** How `removeMissing` compares an upload with the stored rows, and removes those that it lacks. */
export interface RemovalTarget<Item, Id> {
  /** Plural, for messages. */
  entityName: string;
  getKey(item: Item): string | undefined;
  listStoredPage(query: PageQuery): Page<Item & { id: Id }>;
  removeRows(ids: Id[]): void;
}

async function findMissingIds<Item, Id>(
  job: ImportJob<Item>,
  target: RemovalTarget<Item, Id>,
): Promise<{ missingIds: Id[]; storedCount: number }> {
  const idsByKey = new Map<string | undefined, Id>();
  for await (const rows of scanPages(target.listStoredPage)) {
    for (const row of rows) idsByKey.set(target.getKey(row), row.id);
  }
  const storedCount = idsByKey.size;
  for (const key of job.rejectedIds) idsByKey.delete(key);
  for (const batch of job.batches) {
    for (const item of batch) idsByKey.delete(target.getKey(item));
    await yieldToEventLoop();
  }
  return { missingIds: [...idsByKey.values()], storedCount };
}

/** Returns why removing `missingCount` rows may be a mistake, or undefined when nothing suggests one. */
function findRemovalRisk(
  { unidentifiedRowCount }: ImportJob<unknown>,
  missingCount: number,
  storedCount: number,
): string | undefined {
  if (missingCount > storedCount / 2) return 'which is over half; the file may be truncated';
  if (missingCount === 0 || unidentifiedRowCount === 0) return undefined;
  return `which may be among the rejected rows that could not be identified (${unidentifiedRowCount})`;
}

/** Runs `applyUpload` and then `removeMissing`. A missing confirmRemoval is reported before any write. */
export async function applyWithRemoval<Item, Id>(
  job: ImportJob<Item>,
  target: RemovalTarget<Item, Id>,
  applyUpload: () => Promise<InventoryImportResult>,
): Promise<InventoryImportResult> {
  const { removeMissing, confirmRemoval, dryRun } = job.query;
  if (!removeMissing) return applyUpload();

  const { missingIds, storedCount } = await findMissingIds(job, target);
  const removedCount = missingIds.length;
  const risk = confirmRemoval ? undefined : findRemovalRisk(job, removedCount, storedCount);
  if (risk !== undefined && !dryRun) {
    throw new OptionRequiredError(
      'confirmRemoval',
      `removeMissing would remove ${removedCount} of ${storedCount} ${target.entityName}, ${risk}. Set confirmRemoval=true to proceed.`,
      { removedCount, storedCount },
    );
  }

  const result = { ...(await applyUpload()), removedCount, needsRemovalConfirmation: risk !== undefined };
  if (dryRun) return result;
  for (let start = 0; start < removedCount; start += REMOVAL_BATCH_SIZE) {
    runTransaction(job.context, () => target.removeRows(missingIds.slice(start, start + REMOVAL_BATCH_SIZE)));
    await yieldToEventLoop();
  }
  return result;
}
