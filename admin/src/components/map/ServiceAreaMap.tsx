import type { Position, ZonePolygon } from '@fillway/core';
import { useSuspenseQueries } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { MdOutlineMap } from 'react-icons/md';
import { containersQuery } from '../../api/containerSync';
import { sitesQuery, teamsQuery } from '../../api/queries';
import { EmptyState } from '../EmptyState';
import { BackdropLayer } from './BackdropLayer';
import { MapView } from './MapView';

function listVertices(polygon: ZonePolygon): Position[] {
  const rings = polygon.type === 'Polygon' ? polygon.coordinates : polygon.coordinates.flat();
  return rings.flat().map(([lng, lat]) => ({ lat, lng }));
}

/** A map that fits all of the organisation's containers, zones and sites. */
export function ServiceAreaMap({ label, children }: { label: string; children: ReactNode }) {
  const [{ data: containerCache }, { data: teams }, { data: sites }] = useSuspenseQueries({
    queries: [containersQuery, teamsQuery, sitesQuery],
  });
  const zoneVertices = teams.flatMap(({ zonePolygon }) => (zonePolygon ? listVertices(zonePolygon) : []));
  const positions = [...containerCache.containersById.values(), ...zoneVertices, ...sites];

  if (positions.length === 0) {
    return (
      <EmptyState
        icon={MdOutlineMap}
        title="No map yet"
        message="The map is drawn from your own data. Import containers or zones first."
      />
    );
  }
  return (
    <MapView label={label} fitPositions={positions} fitKey={positions.length}>
      <BackdropLayer />
      {children}
    </MapView>
  );
}
