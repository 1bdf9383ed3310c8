import type { Position } from '@fillway/core';
import L from 'leaflet';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import '../../styles/map.css';
import { MapContext } from './mapContext';
import { RoadLayer } from './RoadLayer';

function createMap(element: HTMLElement): L.Map {
  const map = L.map(element, {
    center: [0, 0],
    zoom: 1,
    maxZoom: 20,
    zoomSnap: 0.25,
    // Leaflet throws when a map is removed during a zoom animation.
    zoomAnimation: false,
    fadeAnimation: false,
    scrollWheelZoom: false,
  });
  map.attributionControl.setPrefix(false);
  map.createPane('background');
  map.createPane('dots');
  L.control.scale({ imperial: false }).addTo(map);
  // The wheel scrolls the page until the map has the focus.
  map.on('focus', () => map.scrollWheelZoom.enable());
  map.on('blur', () => map.scrollWheelZoom.disable());
  return map;
}

interface MapViewProps {
  label: string;
  /** The view fits these on mount and when `fitKey` changes, so live updates never move the map. */
  fitPositions: Position[];
  fitKey?: string | number;
  maxFitZoom?: number;
  children: ReactNode;
}

/** A map with no tiles: its background is the organisation's imported roads. */
export function MapView({ label, fitPositions, fitKey, maxFitZoom = 16, children }: MapViewProps) {
  const elementRef = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<L.Map | null>(null);

  useEffect(() => {
    const element = elementRef.current!;
    const createdMap = createMap(element);
    const resizeObserver = new ResizeObserver(() => createdMap.invalidateSize());
    resizeObserver.observe(element);
    setMap(createdMap);
    return () => {
      resizeObserver.disconnect();
      createdMap.remove();
    };
  }, []);

  const fitView = useEffectEvent(() => {
    if (fitPositions.length === 0) return;
    map?.fitBounds(L.latLngBounds(fitPositions), {
      padding: [28, 28],
      maxZoom: maxFitZoom,
      animate: false,
    });
  });
  useEffect(() => fitView(), [map, fitKey]);

  return (
    <div className="map-frame">
      <div ref={elementRef} className="map" role="application" aria-label={label} />
      {map && (
        <MapContext value={map}>
          <RoadLayer />
          {children}
        </MapContext>
      )}
    </div>
  );
}
