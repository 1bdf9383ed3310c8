import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import {
  type ImportProgress,
  type ImportQuery,
  type InventoryImportResult,
  LIMITS,
  type RowError,
} from '@fillway/core';
import type { RequestContext } from '../../context';
import { runTransaction } from '../../database/transaction';
import { RowRejection } from '../importErrors';
import type { ParsedUpload } from '../parseUpload';
import type { NumberedItem } from '../rows/rowFields';

/** A validated upload that is about to be written. With `query.dryRun` it is counted, but not written. */
export interface ImportJob<Item> extends ParsedUpload<Item> {
  context: RequestContext;
  query: ImportQuery;
  progress: ImportProgress;
}

export type ItemOutcome = 'created' | 'updated' | 'unchanged';

/** Yields the batches of `job`, and counts each as applied when the next one is requested. */
export function* trackBatches<Item>({ batches, progress }: ImportJob<Item>): Generator<NumberedItem<Item>[]> {
  progress.phase = 'applying';
  for (const batch of batches) {
    yield batch;
    progress.appliedCount += batch.length;
  }
}

export function mergeRowErrors(parseErrors: RowError[], applyErrors: RowError[]): RowError[] {
  return [...parseErrors, ...applyErrors]
    .sort((first, second) => first.rowNumber - second.rowNumber)
    .slice(0, LIMITS.ingestErrorCount);
}

/**
 * Applies each batch in its own transaction, and lets other requests run between them. `beginBatch` runs
 * inside that transaction; the function that it returns applies one item or throws a RowRejection.
 */
export async function applyItems<Item>(
  job: ImportJob<Item>,
  beginBatch: () => (item: Item) => ItemOutcome,
): Promise<InventoryImportResult> {
  const result: InventoryImportResult = {
    createdCount: 0,
    updatedCount: 0,
    unchangedCount: 0,
    removedCount: 0,
    ...job.summary,
    defaultCounts: {},
    needsRemovalConfirmation: false,
  };
  const errors: RowError[] = [];

  function applyBatch(batch: NumberedItem<Item>[]): void {
    const applyItem = beginBatch();
    for (const item of batch) {
      try {
        result[`${applyItem(item)}Count`]++;
      } catch (error) {
        if (!(error instanceof RowRejection)) throw error;
        const { field, message } = error;
        result.rejectedCount++;
        if (errors.length < LIMITS.ingestErrorCount)
          errors.push({ rowNumber: item.rowNumber, field, message });
      }
    }
  }

  for (const batch of trackBatches(job)) {
    runTransaction(job.context, () => applyBatch(batch));
    await yieldToEventLoop();
  }
  return { ...result, errors: mergeRowErrors(result.errors, errors) };
}
