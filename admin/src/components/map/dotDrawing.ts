import type { Position } from '@fillway/core';
import type { Point } from 'leaflet';
import { SHAPE_PATHS, type Shape } from '../../constants/shapes';

const CAPTION_RADIUS_PX = 10;
const MIN_SHAPE_RADIUS_PX = 2;
const MIN_OUTLINE_RADIUS_PX = 3;
const OUTLINE_WIDTH_PX = 1.5;

const pathsByShape = new Map(Object.entries(SHAPE_PATHS).map(([shape, path]) => [shape, new Path2D(path)]));

export interface Dot extends Position {
  id: string;
  color: string;
  shape?: Shape;
  extraRadiusPx?: number;
  /** Up to three characters, drawn inside the dot. */
  caption?: string;
}

export interface ProjectedDot {
  dot: Dot;
  point: Point;
}

/** Dots shrink as more of them share the view, so that a dense district keeps its street pattern. */
function computeRadiusPx(viewSize: Point, dotCount: number, maxRadiusPx: number): number {
  const spacingPx = Math.sqrt((viewSize.x * viewSize.y) / dotCount);
  return Math.min(maxRadiusPx, Math.max(0.8, spacingPx / 9));
}

function drawShape(context: CanvasRenderingContext2D, shape: Shape, center: Point, radiusPx: number): void {
  const path = pathsByShape.get(shape)!;
  context.save();
  context.transform(radiusPx, 0, 0, radiusPx, center.x, center.y);
  context.lineWidth = OUTLINE_WIDTH_PX / radiusPx;
  if (radiusPx >= MIN_OUTLINE_RADIUS_PX) context.stroke(path);
  context.fill(path);
  context.restore();
}

function drawDot(context: CanvasRenderingContext2D, { dot, point }: ProjectedDot, radiusPx: number): void {
  context.fillStyle = dot.color;
  if (radiusPx < MIN_SHAPE_RADIUS_PX) {
    // At this size all shapes look alike, and a rectangle is much cheaper to rasterise.
    context.fillRect(point.x - radiusPx, point.y - radiusPx, 2 * radiusPx, 2 * radiusPx);
    return;
  }
  drawShape(context, dot.shape ?? 'circle', point, radiusPx);
  if (dot.caption) {
    context.fillStyle = 'white';
    context.fillText(dot.caption, point.x, point.y + 0.5);
  }
}

export function drawDots(
  canvas: HTMLCanvasElement,
  viewSize: Point,
  projectedDots: ProjectedDot[],
  maxRadiusPx: number,
): void {
  canvas.width = viewSize.x * devicePixelRatio;
  canvas.height = viewSize.y * devicePixelRatio;
  canvas.style.width = `${viewSize.x}px`;
  const context = canvas.getContext('2d')!;
  context.scale(devicePixelRatio, devicePixelRatio);
  context.strokeStyle = 'white';
  context.lineJoin = 'round';
  context.font = 'bold 10px sans-serif';
  context.textAlign = 'center';
  context.textBaseline = 'middle';

  const radiusPx = computeRadiusPx(viewSize, projectedDots.length, maxRadiusPx);
  for (const projectedDot of projectedDots) {
    const { caption, extraRadiusPx = 0 } = projectedDot.dot;
    drawDot(context, projectedDot, caption ? CAPTION_RADIUS_PX : radiusPx + extraRadiusPx);
  }
}
