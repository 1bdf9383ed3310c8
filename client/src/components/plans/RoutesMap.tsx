import { LIMITS, type PlanRoute, type PlanStop } from '@fillway/core';
import { useTranslation } from 'react-i18next';
import { usePlanPaths } from '../../hooks/usePlans';
import { MAX_MARKER_COUNT } from '../map/containerClusters';
import { MapCard } from '../map/MapCard';
import type { MapMarker } from '../map/mapTypes';

const MAP_HEIGHT = 240;

/** Visible on light and dark maps. Amber, red and grey are reserved for statuses. */
const ROUTE_COLORS = ['#3B82F6', '#A855F7', '#14B8A6', '#EC4899', '#65A30D', '#6366F1', '#06B6D4', '#D946EF'];

export function getRouteColor(routeIndex: number): string {
  return ROUTE_COLORS[routeIndex % ROUTE_COLORS.length];
}

function listSiteMarkers(routes: PlanRoute[]): MapMarker[] {
  const markersById = new Map<string, MapMarker>();
  for (const { depot, stops } of routes) {
    markersById.set(depot.name, { ...depot, id: depot.name, label: depot.name, icon: { kind: 'depot' } });
    for (const stop of stops) {
      if (stop.kind === 'disposal') markersById.set(stop.id, { ...stop, icon: { kind: 'disposal' } });
    }
  }
  return [...markersById.values()];
}

/** A stop's number on the map is its position in this list. */
export function listPendingContainerStops({ stops }: PlanRoute): PlanStop[] {
  return stops.filter(({ kind, state }) => kind === 'container' && state === 'pending');
}

function listNextStopMarkers(route: PlanRoute): MapMarker[] {
  return listPendingContainerStops(route)
    .slice(0, LIMITS.routeStopCount)
    .map((stop, index) => ({ ...stop, icon: { kind: 'stop', stopNumber: index + 1 } }));
}

/** Draws straight lines until the plan's paths have loaded. A single route also shows its next stops. */
export function RoutesMap({ planId, routes }: { planId: string; routes: PlanRoute[] }) {
  const { t } = useTranslation();
  const paths = usePlanPaths(planId);
  const lines = routes.map(({ vehicleId, depot, stops }, routeIndex) => ({
    id: vehicleId,
    path: paths?.items.find((item) => item.vehicleId === vehicleId)?.path ?? [depot, ...stops, depot],
    color: getRouteColor(routeIndex),
  }));
  const stopMarkers = routes.length === 1 ? listNextStopMarkers(routes[0]) : [];
  const markers = [...stopMarkers, ...listSiteMarkers(routes)].slice(0, MAX_MARKER_COUNT);
  return <MapCard label={t('plans.mapLabel')} height={MAP_HEIGHT} markers={markers} lines={lines} />;
}
