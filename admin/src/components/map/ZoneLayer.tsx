import type { Team, ZonePolygon } from '@fillway/core';
import L from 'leaflet';
import { useMemo } from 'react';
import { ACCENT_COLORS } from '../../constants/colors';
import { useLayer } from './mapContext';
import { MapMarker } from './MapMarker';

const ZONE_STYLE = { color: ACCENT_COLORS.blue, weight: 1.5, opacity: 0.55, fillOpacity: 0.05 };

function Zone({ name, polygon }: { name: string; polygon: ZonePolygon }) {
  const outline = useMemo(() => L.geoJSON(polygon, { style: ZONE_STYLE, interactive: false }), [polygon]);
  useLayer(outline);
  return <MapMarker position={outline.getBounds().getCenter()} label={name} />;
}

export function ZoneLayer({ teams }: { teams: Team[] }) {
  return teams.map(
    ({ id, name, zonePolygon }) => zonePolygon && <Zone key={id} name={name} polygon={zonePolygon} />,
  );
}
