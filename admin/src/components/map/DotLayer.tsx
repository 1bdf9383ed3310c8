import type { Position } from '@fillway/core';
import L from 'leaflet';
import { useEffect, useEffectEvent } from 'react';
import { useMap } from './mapContext';

const CAPTION_RADIUS_PX = 10;
const HIT_RADIUS_PX = 12;

export interface Dot extends Position {
  id: string;
  color: string;
  /** Multiplies the radius. */
  scale?: number;
  /** Up to three characters, drawn inside the dot. */
  caption?: string;
}

interface ProjectedDot {
  dot: Dot;
  point: L.Point;
}

function projectVisibleDots(map: L.Map, dots: Dot[]): ProjectedDot[] {
  const bounds = map.getBounds().pad(0.05);
  return dots
    .filter((dot) => bounds.contains(dot))
    .map((dot) => ({ dot, point: map.latLngToContainerPoint(dot) }));
}

/** Dots shrink as more of them share the view, so that a dense district keeps its street pattern. */
function computeRadiusPx(viewSize: L.Point, dotCount: number, maxRadiusPx: number): number {
  const spacingPx = Math.sqrt((viewSize.x * viewSize.y) / dotCount);
  return Math.min(maxRadiusPx, Math.max(0.8, spacingPx / 9));
}

function drawDot(context: CanvasRenderingContext2D, { dot, point }: ProjectedDot, radiusPx: number): void {
  context.fillStyle = dot.color;
  if (radiusPx < 2) {
    // At this size a square looks like a circle and is much cheaper to rasterise.
    context.fillRect(point.x - radiusPx, point.y - radiusPx, 2 * radiusPx, 2 * radiusPx);
    return;
  }
  context.beginPath();
  context.arc(point.x, point.y, radiusPx, 0, 2 * Math.PI);
  context.fill();
  if (radiusPx >= 4) context.stroke();
  if (dot.caption) {
    context.fillStyle = 'white';
    context.fillText(dot.caption, point.x, point.y + 0.5);
  }
}

function drawDots(
  canvas: HTMLCanvasElement,
  viewSize: L.Point,
  projectedDots: ProjectedDot[],
  radiusPx: number,
): void {
  canvas.width = viewSize.x * devicePixelRatio;
  canvas.height = viewSize.y * devicePixelRatio;
  canvas.style.width = `${viewSize.x}px`;
  const context = canvas.getContext('2d')!;
  context.scale(devicePixelRatio, devicePixelRatio);
  context.strokeStyle = 'white';
  context.font = 'bold 10px sans-serif';
  context.textAlign = 'center';
  context.textBaseline = 'middle';
  for (const projectedDot of projectedDots) {
    const { caption, scale = 1 } = projectedDot.dot;
    drawDot(context, projectedDot, caption ? CAPTION_RADIUS_PX : radiusPx * scale);
  }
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
      const viewSize = map.getSize();
      drawDots(canvas, viewSize, projectedDots, computeRadiusPx(viewSize, projectedDots.length, maxRadiusPx));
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
