import type { ReadingImportResult, SensorMessage } from '@fillway/core';
import { applyReadingBatches, applyReadings } from '../../services/readingService';
import { BATCH_SIZES } from '../parseUpload';
import { type ImportJob, mergeRowErrors, trackBatches } from './importJob';

export async function applyReadingUpload(job: ImportJob<SensorMessage>): Promise<ReadingImportResult> {
  const { context, query, summary, progress } = job;
  // A single batch commits together with its notifications.
  const result =
    progress.totalCount <= BATCH_SIZES.readings && !query.dryRun
      ? applyReadings(context, context.orgId, [...job.batches][0] ?? [])
      : await applyReadingBatches(context, context.orgId, trackBatches(job), { isDryRun: query.dryRun });
  return {
    ...result,
    ...summary,
    rejectedCount: summary.rejectedCount + result.rejectedCount,
    errors: mergeRowErrors(summary.errors, result.errors),
  };
}
