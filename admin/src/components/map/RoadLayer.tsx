import type { Roads } from '@fillway/core';
import { useQuery } from '@tanstack/react-query';
import L from 'leaflet';
import { useMemo } from 'react';
import { roadsQuery } from '../../api/queries';
import { ACCENT_COLORS } from '../../constants/colors';
import { useLayer } from './mapContext';

const ATTRIBUTION =
  'Roads © <a href="https://www.openstreetmap.org/copyright" target="_blank" rel="noreferrer">OpenStreetMap</a> contributors';

function createRoadLayer({ majorRoads, minorRoads }: Roads): L.Layer {
  const style = { pane: 'background', color: ACCENT_COLORS.grey, interactive: false };
  const lines = [
    L.polyline(minorRoads, { ...style, weight: 1, opacity: 0.4 }),
    L.polyline(majorRoads, { ...style, weight: 2, opacity: 0.6 }),
  ];
  return L.layerGroup(lines, majorRoads.length + minorRoads.length > 0 ? { attribution: ATTRIBUTION } : {});
}

export function RoadLayer() {
  const { data: roads } = useQuery(roadsQuery);
  useLayer(useMemo(() => (roads ? createRoadLayer(roads) : L.layerGroup()), [roads]));
  return null;
}
