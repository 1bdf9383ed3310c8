import type { Position } from '@fillway/core';
import L from 'leaflet';
import { useMemo, useState } from 'react';
import { createPortal } from 'react-dom';
import type { IconType } from 'react-icons';
import { useLayer } from './mapContext';

interface MapMarkerProps {
  position: Position;
  icon?: IconType;
  label?: string;
}

/** React renders the content, because Leaflet would parse a string as HTML. */
export function MapMarker({ position: { lat, lng }, icon: Icon, label }: MapMarkerProps) {
  const [content] = useState(() => document.createElement('div'));
  const marker = useMemo(() => {
    const icon = L.divIcon({ html: content, className: 'map-marker', iconSize: [0, 0] });
    return L.marker([lat, lng], { icon, interactive: false, keyboard: false });
  }, [lat, lng, content]);
  useLayer(marker);

  return createPortal(
    <>
      {Icon && <Icon aria-hidden />}
      {label && <span>{label}</span>}
    </>,
    content,
  );
}
