import type { Position } from '@fillway/core';
import L from 'leaflet';
import { useEffect, useEffectEvent } from 'react';
import { MdAdd } from 'react-icons/md';
import { useMap } from './mapContext';

/** Reports a clicked position or, on Enter, the centre of the focused map. */
export function PositionPicker({ onPick }: { onPick: (position: Position) => void }) {
  const map = useMap();
  const pickPosition = useEffectEvent((latLng: L.LatLng) => {
    const { lat, lng } = latLng.wrap();
    onPick({ lat: L.Util.formatNum(lat), lng: L.Util.formatNum(lng) });
  });

  useEffect(() => {
    const handlers: L.LeafletEventHandlerFnMap = {
      click: ({ latlng }) => pickPosition(latlng),
      keydown: ({ originalEvent: { key, target } }) => {
        if (key === 'Enter' && target === map.getContainer()) pickPosition(map.getCenter());
      },
    };
    map.on(handlers);
    map.doubleClickZoom.disable();
    return () => {
      map.off(handlers);
    };
  }, [map]);

  return <MdAdd className="map-crosshair" aria-hidden />;
}
