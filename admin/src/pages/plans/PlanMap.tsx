import type { Plan, PlanPaths, PlanRoute, Position } from '@fillway/core';
import { useSuspenseQuery } from '@tanstack/react-query';
import L from 'leaflet';
import { useMemo } from 'react';
import { createResourceQuery } from '../../api/queries';
import { BackdropLayer } from '../../components/map/BackdropLayer';
import type { Dot } from '../../components/map/dotDrawing';
import { DotLayer } from '../../components/map/DotLayer';
import { useLayer } from '../../components/map/mapContext';
import { MapMarker } from '../../components/map/MapMarker';
import { MapView } from '../../components/map/MapView';
import { getRouteColor } from '../../constants/colors';
import { SITE_KIND_DISPLAYS } from '../../constants/displays';

function RouteLine({ path, color }: { path?: Position[]; color: string }) {
  useLayer(
    useMemo(
      () => L.polyline(path ?? [], { color, weight: 2.5, opacity: 0.8, interactive: false }),
      [path, color],
    ),
  );
  return null;
}

function createStopDots(route: PlanRoute, color: string, isNumbered: boolean): Dot[] {
  return route.stops
    .map((stop, stopIndex) => ({ ...stop, color, caption: isNumbered ? String(stopIndex + 1) : undefined }))
    .filter(({ kind }) => kind === 'container');
}

/** One marker per position, however many routes visit it. */
function SiteMarkers({ routes }: { routes: PlanRoute[] }) {
  const sites = routes.flatMap(({ depot, stops }) => [
    ...stops
      .filter(({ kind }) => kind === 'disposal')
      .map((stop) => ({ ...stop, icon: SITE_KIND_DISPLAYS.disposal.icon })),
    { ...depot, label: depot.name, icon: SITE_KIND_DISPLAYS.depot.icon },
  ]);
  const sitesByPosition = new Map(sites.map((site) => [`${site.lat} ${site.lng}`, site]));
  return Array.from(sitesByPosition, ([key, site]) => (
    <MapMarker key={key} position={site} icon={site.icon} label={site.label} />
  ));
}

/** Shows all routes, or only `selectedRoute` with its stops numbered. */
export function PlanMap({ plan: { id, routes }, selectedRoute }: { plan: Plan; selectedRoute?: PlanRoute }) {
  const { data: paths } = useSuspenseQuery({
    ...createResourceQuery<PlanPaths>(`/plans/${id}/paths`),
    staleTime: 'static',
  });
  const visibleRoutes = useMemo(() => (selectedRoute ? [selectedRoute] : routes), [routes, selectedRoute]);
  const dots = useMemo(
    () =>
      visibleRoutes.flatMap((route) =>
        createStopDots(route, getRouteColor(routes.indexOf(route)), route === selectedRoute),
      ),
    [routes, visibleRoutes, selectedRoute],
  );

  return (
    <MapView
      label="Map of the routes"
      fitPositions={visibleRoutes.flatMap(({ depot, stops }) => [depot, ...stops])}
      fitKey={selectedRoute?.vehicleId}
    >
      <BackdropLayer />
      {visibleRoutes.map((route) => (
        <RouteLine
          key={route.vehicleId}
          path={paths.items.find(({ vehicleId }) => vehicleId === route.vehicleId)?.path}
          color={getRouteColor(routes.indexOf(route))}
        />
      ))}
      <DotLayer dots={dots} maxRadiusPx={5} />
      <SiteMarkers routes={visibleRoutes} />
    </MapView>
  );
}
