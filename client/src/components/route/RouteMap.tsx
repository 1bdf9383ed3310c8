import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useUserServices } from '../../hooks/useServices';
import { useTheme } from '../../hooks/useTheme';
import type { RouteStop } from '../../stores/routeStore';
import { MapCard } from '../map/MapCard';
import type { MapMarker } from '../map/mapTypes';

const MAP_HEIGHT = 168;

function buildMarker({ id, lat, lng, label, containerId }: RouteStop, index: number): MapMarker {
  return {
    id,
    lat,
    lng,
    label,
    icon: containerId === null ? { kind: 'disposal' } : { kind: 'stop', stopNumber: index + 1 },
  };
}

export function RouteMap({ stops }: { stops: RouteStop[] }) {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const fix = useStore(useUserServices().position.store, (state) => state.fix);
  const markers = useMemo(() => stops.map(buildMarker), [stops]);
  const line = { id: 'route', path: fix === null ? stops : [fix, ...stops], color: tones.primary.accent };
  return (
    <MapCard
      label={t('route.mapLabel')}
      height={MAP_HEIGHT}
      markers={markers}
      lines={[line]}
      userPosition={fix}
    />
  );
}
