import type { ReadingImportResult, SensorMessage } from '@fillway/core';
import { commitReadingBatches, commitReadings, previewReadingBatches } from '../../services/readingService';
import { BATCH_SIZES } from '../batches';
import { type ImportJob, mergeRowErrors, trackBatches } from './importJob';

function applyBatches(job: ImportJob<SensorMessage>): ReturnType<typeof commitReadings> {
  const { context, query, progress } = job;
  if (query.dryRun) return previewReadingBatches(context, context.orgId, trackBatches(job));
  if (progress.totalCount > BATCH_SIZES.readings)
    return commitReadingBatches(context, context.orgId, trackBatches(job));
  // A single batch commits together with its notifications.
  return commitReadings(context, context.orgId, [...job.batches].flat());
}

export async function applyReadingUpload(job: ImportJob<SensorMessage>): Promise<ReadingImportResult> {
  const { summary } = job;
  const result = await applyBatches(job);
  return {
    ...result,
    ...summary,
    rejectedCount: summary.rejectedCount + result.rejectedCount,
    errors: mergeRowErrors(summary.errors, result.errors),
  };
}
