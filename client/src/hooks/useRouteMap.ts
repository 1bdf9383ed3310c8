import { useMemo } from 'react';
import { useStore } from 'zustand';
import { computeCameraBounds } from '../components/map/mapBounds';
import type { MapMarker, MapViewProps } from '../components/map/mapTypes';
import { accentColors } from '../constants/theme';
import type { RouteStop } from '../stores/routeStore';
import { useUserServices } from './useServices';

function buildMarker({ id, lat, lng, label, containerId }: RouteStop, index: number): MapMarker {
  return {
    id,
    lat,
    lng,
    label,
    icon: containerId === null ? { kind: 'disposal' } : { kind: 'stop', stopNumber: index + 1 },
  };
}

/** A line from the device through `stops`, which must not be empty. */
export function useRouteMap(stops: RouteStop[]): MapViewProps {
  const { position } = useUserServices();
  const fix = useStore(position.store, (state) => state.fix);

  const { markers, cameraBounds } = useMemo(() => {
    // The camera moves when the stops change, and not with every fix.
    const origin = position.store.getState().fix ?? stops[0];
    return {
      // Later markers are drawn over earlier ones, and the next stop must stay visible.
      markers: stops.map(buildMarker).reverse(),
      cameraBounds: computeCameraBounds([origin, ...stops]),
    };
  }, [position, stops]);

  const path = fix === null ? stops : [fix, ...stops];
  return {
    cameraBounds,
    markers,
    lines: [{ id: 'route', path, color: accentColors.primary }],
    userPosition: fix,
  };
}
