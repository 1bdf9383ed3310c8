import type { PublishedRoute } from '@fillway/core';
import { useStore } from 'zustand';
import { useUserServices } from './useServices';

/** The route that a supervisor published for the user, and whether the open route follows it. */
export function useOwnPublishedRoute(): { publishedRoute: PublishedRoute | null; isFollowed: boolean } {
  const { route, publishedRoute } = useStore(useUserServices().route.store);
  const isFollowed =
    route?.source.type === 'published' && route.source.publishedRouteId === publishedRoute?.id;
  return { publishedRoute, isFollowed };
}
