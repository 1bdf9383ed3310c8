import { z } from 'zod';
import { LIMITS } from '../limits';
import { idSchema, positionSchema, streamSchema, timestampSchema } from './common';

const travelTimeSourceSchema = z.enum(['road', 'estimate']);
export type TravelTimeSource = z.infer<typeof travelTimeSourceSchema>;

export const travelTimesInputSchema = z.object({
  points: z
    .array(positionSchema)
    .min(1)
    .max(LIMITS.routeStopCount + 1),
});
export const travelTimesSchema = z.object({
  travelTimeSource: travelTimeSourceSchema,
  durationsSeconds: z.array(z.array(z.number())),
});
export type TravelTimes = z.infer<typeof travelTimesSchema>;

export const planInputSchema = z.object({
  vehicleIds: z.array(idSchema).min(1).max(LIMITS.planVehicleCount),
  containerIds: z.array(idSchema).min(1).max(LIMITS.planStopCount).optional(),
  /** Limits the containers that the server selects to these teams' zones. */
  teamIds: z.array(idSchema).min(1).max(LIMITS.pageSize).optional(),
  /** Adds the containers that are forecast to be due within this many hours. */
  dueWithinHours: z.int().min(1).max(168).optional(),
  /** Adds the containers that have not been collected for this many days. */
  uncollectedDays: z.int().min(1).max(365).optional(),
  serviceSeconds: z.int().min(0).max(3600).default(90),
  disposalSeconds: z.int().min(0).max(7200).default(900),
  timeLimitSeconds: z.number().positive().max(LIMITS.planSeconds).optional(),
  seed: z.int().default(1),
});
export type PlanRequest = z.input<typeof planInputSchema>;
export type PlanInput = z.infer<typeof planInputSchema>;

const planStopSchema = positionSchema.extend({
  kind: z.enum(['container', 'disposal']),
  /** The id of the container or of the disposal site. */
  id: idSchema,
  label: z.string(),
  address: z.string().nullable(),
  arrivalSeconds: z.number(),
  /** The vehicle's load after the stop. */
  loadL: z.number(),
  /** Always `pending` before publishing. A disposal visit is `collected` once the crew has gone past it. */
  state: z.enum(['pending', 'collected', 'skipped']),
});
export type PlanStop = z.infer<typeof planStopSchema>;

const planRouteSchema = z.object({
  vehicleId: idSchema,
  vehicleName: z.string(),
  stream: streamSchema,
  capacityL: z.int(),
  driverUserId: idSchema.nullable(),
  driverName: z.string().nullable(),
  depot: positionSchema.extend({ name: z.string() }),
  durationSeconds: z.number(),
  drivingSeconds: z.number(),
  stops: z.array(planStopSchema),
});
export type PlanRoute = z.infer<typeof planRouteSchema>;

const UNASSIGNED_REASONS = [
  'no_vehicle',
  'no_disposal_site',
  'over_capacity',
  'shift_full',
  'off_road_network',
] as const;

const PLAN_STATUSES = ['running', 'ready', 'published', 'cancelled', 'failed'] as const;
export type PlanStatus = (typeof PLAN_STATUSES)[number];

export const planSummarySchema = z.object({
  id: idSchema,
  status: z.enum(PLAN_STATUSES),
  progressPct: z.int(),
  failureReason: z.string().nullable(),
  travelTimeSource: travelTimeSourceSchema,
  vehicleCount: z.int(),
  containerCount: z.int(),
  drivingSeconds: z.number().nullable(),
  baselineDrivingSeconds: z.number().nullable(),
  createdAt: timestampSchema,
});
export type PlanSummary = z.infer<typeof planSummarySchema>;

export const planSchema = planSummarySchema.extend({
  routes: z.array(planRouteSchema),
  unassignedContainers: z.array(
    z.object({ containerId: idSchema, label: z.string(), reason: z.enum(UNASSIGNED_REASONS) }),
  ),
});
export type Plan = z.infer<typeof planSchema>;

/** The line that each route follows: along roads, or straight between stops for an estimate. */
export const planPathsSchema = z.object({
  items: z.array(z.object({ vehicleId: idSchema, path: z.array(positionSchema) })),
});
export type PlanPaths = z.infer<typeof planPathsSchema>;

export const publishedRouteSchema = planRouteSchema.extend({
  id: idSchema,
  planId: idSchema,
  travelTimeSource: travelTimeSourceSchema,
  publishedAt: timestampSchema,
  expiresAt: timestampSchema,
});
export type PublishedRoute = z.infer<typeof publishedRouteSchema>;

export const publishedRouteChangesSchema = z.object({ driverUserId: idSchema });

/** Empty until an operator imports roads. Each line is a list of [lat, lng] pairs. */
export const roadsSchema = z.object({
  majorRoads: z.array(z.array(z.tuple([z.number(), z.number()]))),
  minorRoads: z.array(z.array(z.tuple([z.number(), z.number()]))),
});
export type Roads = z.infer<typeof roadsSchema>;
