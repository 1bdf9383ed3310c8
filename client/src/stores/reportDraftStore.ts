import { positionSchema, REPORT_TYPES } from '@fillway/core';
import { z } from 'zod';

const reportDraftSchema = z.object({
  /** Becomes the report's id, so a draft that is submitted twice gives one report. */
  id: z.string(),
  type: z.enum(REPORT_TYPES),
  description: z.string(),
  newPosition: positionSchema.nullable(),
  photoFileNames: z.array(z.string()),
});
export type ReportDraft = z.infer<typeof reportDraftSchema>;
export type ReportDraftFields = Pick<ReportDraft, 'type' | 'description' | 'newPosition'>;

export const reportDraftStateSchema = z.object({
  draftsByContainerId: z.record(z.string(), reportDraftSchema),
});
export type ReportDraftState = z.infer<typeof reportDraftStateSchema>;
