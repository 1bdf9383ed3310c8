import { eventTypeSchema, streamSchema } from '@fillway/core';
import { z } from 'zod';
import type { LocalContainer } from './containerStore';

export const dueFiltersSchema = z.object({
  stream: streamSchema.nullable(),
  teamId: z.string().nullable(),
  alertType: eventTypeSchema.nullable(),
  searchText: z.string(),
});
export type DueFilters = z.infer<typeof dueFiltersSchema>;

export const EMPTY_FILTERS: DueFilters = { stream: null, teamId: null, alertType: null, searchText: '' };

/** Each list is filtered, and sorted by distance or, without a position, by fill level. */
export interface DueState {
  filters: DueFilters;
  dueContainers: readonly LocalContainer[];
  /** Shown as "Check these". */
  unconfirmedContainers: readonly LocalContainer[];
}
