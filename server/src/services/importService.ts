import type { ImportKind, ImportProgress, ImportResult } from '@fillway/core';
import type { RequestContext } from '../context';
import { applyAddresses } from '../imports/apply/applyAddresses';
import { applyContainers } from '../imports/apply/applyContainers';
import { applyReadingUpload } from '../imports/apply/applyReadingUpload';
import { applyZones } from '../imports/apply/applyZones';
import type { ImportJob } from '../imports/apply/importJob';
import { scheduleParsing } from '../imports/parseScheduler';
import type { ItemsByKind, Upload } from '../imports/parseUpload';

const JOB_RUNNERS: { [Kind in ImportKind]: (job: ImportJob<ItemsByKind[Kind]>) => Promise<ImportResult> } = {
  containers: applyContainers,
  readings: applyReadingUpload,
  addresses: applyAddresses,
  zones: applyZones,
};

export function getImportProgress(
  { runningImports, orgId }: RequestContext,
  importId: string,
): ImportProgress {
  const runningImport = [...runningImports].find(
    (entry) => entry.orgId === orgId && entry.importId === importId,
  );
  return runningImport?.progress ?? { phase: 'idle', appliedCount: 0, totalCount: 0 };
}

/** Validates the whole upload, and only then writes its valid rows. */
export async function importUpload<Kind extends ImportKind>(
  context: RequestContext,
  upload: Upload<Kind>,
): Promise<ImportResult> {
  const { kind, query } = upload;
  const progress: ImportProgress = { phase: 'validating', appliedCount: 0, totalCount: 0 };
  const runningImport = { orgId: context.orgId, importId: query.importId, progress };
  context.runningImports.add(runningImport);
  try {
    const parsedUpload = await scheduleParsing(upload);
    progress.totalCount = parsedUpload.summary.rowCount - parsedUpload.summary.rejectedCount;
    return await JOB_RUNNERS[kind]({ ...parsedUpload, context, query, progress });
  } finally {
    context.runningImports.delete(runningImport);
  }
}
