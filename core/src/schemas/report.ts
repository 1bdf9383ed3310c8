import { z } from 'zod';
import { LIMITS } from '../limits';
import {
  idSchema,
  latitudeSchema,
  longitudeSchema,
  pageQuerySchema,
  timestampInputSchema,
  timestampSchema,
} from './common';

export const REPORT_TYPES = ['damaged', 'relocated'] as const;
export type ReportType = (typeof REPORT_TYPES)[number];

export const REPORT_STATUSES = ['open', 'resolved', 'rejected'] as const;
export type ReportStatus = (typeof REPORT_STATUSES)[number];

const descriptionSchema = z.string().trim().min(LIMITS.minDescriptionLength).max(LIMITS.descriptionLength);

/** The fields that the user enters. */
export const reportContentSchema = z
  .object({
    type: z.enum(REPORT_TYPES),
    description: descriptionSchema,
    newLat: latitudeSchema.nullable().default(null),
    newLng: longitudeSchema.nullable().default(null),
  })
  .refine(({ type, newLat, newLng }) => type !== 'relocated' || (newLat !== null && newLng !== null), {
    path: ['newLat'],
    message: 'Expected newLat and newLng for type relocated',
  });

/** Sent as multipart text fields; a null field is omitted. */
export const reportInputSchema = reportContentSchema.safeExtend({
  id: z.guid(),
  containerId: idSchema,
  createdAt: timestampInputSchema,
  isDistanceConfirmed: z.boolean().default(false),
});
export type ReportInput = z.infer<typeof reportInputSchema>;

export const reportSummarySchema = z.object({
  id: idSchema,
  type: z.enum(REPORT_TYPES),
  description: z.string(),
  newLat: z.number().nullable(),
  newLng: z.number().nullable(),
  newAddress: z.string().nullable(),
  createdAt: timestampSchema,
});
export type ReportSummary = z.infer<typeof reportSummarySchema>;

export const reportSchema = reportSummarySchema.extend({
  containerId: idSchema,
  containerLabel: z.string(),
  userId: idSchema,
  userName: z.string(),
  /** Paths on the API that need the bearer token. */
  photoUris: z.array(z.string()),
  status: z.enum(REPORT_STATUSES),
  resolutionNote: z.string().nullable(),
  reviewerName: z.string().nullable(),
  reviewedAt: timestampSchema.nullable(),
  syncState: z.literal('synced'),
});
export type Report = z.infer<typeof reportSchema>;

export const reportQuerySchema = pageQuerySchema.extend({
  status: z.enum(REPORT_STATUSES).optional(),
  containerId: idSchema.optional(),
});
export type ReportQuery = z.infer<typeof reportQuerySchema>;

export const reportReviewSchema = z.object({
  status: z.enum(['resolved', 'rejected']),
  resolutionNote: z.string().trim().max(LIMITS.descriptionLength).nullish(),
});
export type ReportReview = z.infer<typeof reportReviewSchema>;
