import type { Layer, Map as LeafletMap } from 'leaflet';
import { createContext, useContext, useEffect } from 'react';

export const MapContext = createContext<LeafletMap | null>(null);

export function useMap(): LeafletMap {
  const map = useContext(MapContext);
  if (map === null) throw new Error('useMap must be called below a MapView');
  return map;
}

/** Shows a memoised `layer` while the calling component is mounted. */
export function useLayer(layer: Layer): void {
  const map = useMap();
  useEffect(() => {
    layer.addTo(map);
    return () => {
      layer.remove();
    };
  }, [map, layer]);
}
