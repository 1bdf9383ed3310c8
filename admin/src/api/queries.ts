import type {
  AlertPage,
  AlertRule,
  IngestStatus,
  Organization,
  Page,
  PublishedRoute,
  Report,
  Roads,
  Site,
  Team,
  User,
  Vehicle,
} from '@fillway/core';
import type { QueryKey } from '@tanstack/react-query';
import { fetchAllPages, fetchResource } from './httpClient';

interface ResourceQuery<Body> {
  /** Starts with the request path, so `[path]` invalidates the resource under all its parameters. */
  queryKey: QueryKey;
  queryFn: () => Promise<Body>;
}

export function createResourceQuery<Body>(path: string, params: object = {}): ResourceQuery<Body> {
  return { queryKey: [path, params], queryFn: () => fetchResource<Body>(path, { params }) };
}

/** Reads every page of a list. */
export function createListQuery<Item>(path: string, params: object = {}): ResourceQuery<Item[]> {
  return {
    queryKey: [path, params, 'all'],
    queryFn: async () => (await fetchAllPages<Page<Item>>(path, params)).flatMap((page) => page.items),
  };
}

export const currentUserQuery = createResourceQuery<User>('/me');
export const organizationQuery = createResourceQuery<Organization>('/organization');
export const usersQuery = createListQuery<User>('/users');
export const teamsQuery = createListQuery<Team>('/teams');
export const sitesQuery = createListQuery<Site>('/sites');
export const vehiclesQuery = createListQuery<Vehicle>('/vehicles');
export const alertRulesQuery = createListQuery<AlertRule>('/alert-rules');
export const publishedRoutesQuery = createListQuery<PublishedRoute>('/routes');
export const unreadAlertsQuery = createResourceQuery<AlertPage>('/alerts', { limit: 1 });
export const openReportsQuery = createListQuery<Report>('/reports', { status: 'open' });
export const roadsQuery = { ...createResourceQuery<Roads>('/roads'), staleTime: 'static' } as const;

// A message from an unknown or uncalibrated device changes no container, so no push announces it.
export const ingestStatusQuery = {
  ...createResourceQuery<IngestStatus>('/ingest/status'),
  refetchInterval: 15_000,
};
