import { positionSchema, streamSchema, type PublishedRoute } from '@fillway/core';
import { z } from 'zod';
import { dueFiltersSchema } from './dueStore';

const routeStopSchema = positionSchema.extend({
  /** Unique within a route. For a container it equals `containerId`. */
  id: z.string(),
  /** Null for a disposal visit. */
  containerId: z.string().nullable(),
  label: z.string(),
  address: z.string().nullable(),
  stream: streamSchema,
  /** An earlier collection of the container does not complete the stop. */
  earliestCollectionMs: z.number(),
});
export type RouteStop = z.infer<typeof routeStopSchema>;

const finishedStopSchema = routeStopSchema.extend({ outcome: z.enum(['done', 'skipped']) });
export type FinishedStop = z.infer<typeof finishedStopSchema>;

export const routeSchema = z.object({
  source: z.discriminatedUnion('type', [
    z.object({ type: z.literal('due'), filters: dueFiltersSchema }),
    z.object({ type: z.literal('published'), publishedRouteId: z.string() }),
    z.object({ type: z.literal('manual') }),
  ]),
  /** The current leg in visiting order: at most 25 stops, the next one first. */
  pendingStops: z.array(routeStopSchema),
  /** From all legs, oldest first. */
  finishedStops: z.array(finishedStopSchema),
  /** The user's own edits, which a refresh of the route's source must not reverse. */
  addedStopIds: z.array(z.string()),
  removedStopIds: z.array(z.string()),
  /** This many leading `pendingStops` keep their order when the route is recomputed. */
  fixedStopCount: z.int(),
  isStarted: z.boolean(),
});
export type Route = z.infer<typeof routeSchema>;

export interface RouteState {
  route: Route | null;
  /** The route that a supervisor published for this user, whether or not `route` follows it. */
  publishedRoute: PublishedRoute | null;
  /** Stops that wait for a later leg. */
  laterStopCount: number;
}
