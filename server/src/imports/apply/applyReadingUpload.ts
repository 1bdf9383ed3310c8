import type { ReadingImportResult, SensorMessage } from '@fillway/core';
import { applyReadingBatches } from '../../services/readingService';
import { type ImportJob, mergeRowErrors, trackBatches } from './importJob';

export async function applyReadingUpload(job: ImportJob<SensorMessage>): Promise<ReadingImportResult> {
  const { context, query, summary } = job;
  const result = await applyReadingBatches(context, context.orgId, trackBatches(job), {
    isDryRun: query.dryRun,
  });
  return {
    ...result,
    ...summary,
    rejectedCount: summary.rejectedCount + result.rejectedCount,
    errors: mergeRowErrors(summary.errors, result.errors),
  };
}
