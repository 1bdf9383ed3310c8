import { useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { clusterContainers, type MapFilter, type VisibleArea } from '../components/map/containerClusters';
import { computeCameraBounds } from '../components/map/mapBounds';
import type { MapBounds } from '../components/map/mapTypes';
import type { LocalContainer } from '../stores/containerStore';

interface VisibleAreaState {
  /** Null without containers. Covers all of them until the map reports its bounds. */
  area: VisibleArea<LocalContainer> | null;
  setBounds: (bounds: MapBounds) => void;
}

export function useVisibleArea(
  containers: readonly LocalContainer[],
  filter: MapFilter | null,
): VisibleAreaState {
  const widthPx = useWindowDimensions().width;
  const [bounds, setBounds] = useState<MapBounds | null>(null);
  const area = useMemo(() => {
    if (containers.length === 0) return null;
    return clusterContainers(
      containers,
      { bounds: bounds ?? computeCameraBounds(containers), widthPx },
      filter,
    );
  }, [containers, bounds, widthPx, filter]);
  return { area, setBounds };
}
