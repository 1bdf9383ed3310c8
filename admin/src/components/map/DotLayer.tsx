import L from 'leaflet';
import { useEffect, useEffectEvent } from 'react';
import { drawDots, type Dot, type ProjectedDot } from './dotDrawing';
import { useMap } from './mapContext';

const HIT_RADIUS_PX = 12;

function projectVisibleDots(map: L.Map, dots: Dot[]): ProjectedDot[] {
  const bounds = map.getBounds().pad(0.05);
  return dots
    .filter((dot) => bounds.contains(dot))
    .map((dot) => ({ dot, point: map.latLngToContainerPoint(dot) }));
}

/** Nearest first. */
function findDotsAt(projectedDots: ProjectedDot[], target: L.Point): Dot[] {
  return projectedDots
    .filter(({ point }) => point.distanceTo(target) <= HIT_RADIUS_PX)
    .sort((left, right) => left.point.distanceTo(target) - right.point.distanceTo(target))
    .map(({ dot }) => dot);
}

interface DotLayerProps {
  /** Memoised, in drawing order. */
  dots: Dot[];
  maxRadiusPx?: number;
  /** `background` lies below lines and zones, `dots` above them. */
  pane?: 'background' | 'dots';
  /** Receives the dots under a click, nearest first; none for a click on the background. */
  onSelect?: (dots: Dot[]) => void;
}

/** Draws all dots on one canvas. A Leaflet layer per dot is too slow to update for a large city. */
export function DotLayer({ dots, maxRadiusPx = 7, pane = 'dots', onSelect }: DotLayerProps) {
  const map = useMap();
  const isInteractive = onSelect !== undefined;
  const selectDots = useEffectEvent((selectedDots: Dot[]) => onSelect?.(selectedDots));

  useEffect(() => {
    const canvas = L.DomUtil.create('canvas', '', map.getPane(pane));
    let projectedDots: ProjectedDot[] = [];

    function redrawCanvas() {
      projectedDots = projectVisibleDots(map, dots);
      L.DomUtil.setPosition(canvas, map.containerPointToLayerPoint([0, 0]));
      drawDots(canvas, map.getSize(), projectedDots, maxRadiusPx);
    }

    const handlers: L.LeafletEventHandlerFnMap = { moveend: redrawCanvas };
    if (isInteractive) {
      handlers.click = ({ containerPoint }) => selectDots(findDotsAt(projectedDots, containerPoint));
      handlers.mousemove = ({ containerPoint }) => {
        map.getContainer().classList.toggle('over-dot', findDotsAt(projectedDots, containerPoint).length > 0);
      };
    }

    redrawCanvas();
    map.on(handlers);
    return () => {
      map.off(handlers);
      canvas.remove();
    };
  }, [map, dots, maxRadiusPx, pane, isInteractive]);

  return null;
}
