import { CONTAINER_STATUSES, LIMITS, type ContainerStatus } from '@fillway/core';
import type { MarkerIcon, SummaryStatus } from '../../../client/src/components/map/mapTypes';
import { CLUSTER_SIZES } from '../../../client/src/components/map/markerIcons';

export const PIXEL_DENSITY = 3;
const DARK_COLOR = '#0F172A';

/** In points. */
export const MARKER_SIZES: Record<MarkerIcon['kind'], { width: number; height: number }> = {
  container: { width: 32, height: 40 },
  target: { width: 32, height: 40 },
  cluster: { width: 48, height: 48 },
  stop: { width: 28, height: 28 },
  depot: { width: 32, height: 32 },
  disposal: { width: 32, height: 32 },
};

const STATUS_STYLES: Record<ContainerStatus, { accent: string; text: string; glyphPath: string }> = {
  ok: { accent: '#22C55E', text: '#15803D', glyphPath: 'M-4 0.2L-1.2 3L4 -2.8' },
  collected: {
    accent: '#22C55E',
    text: '#15803D',
    glyphPath: 'M-5.4 0.4L-3.4 2.6L0.4 -2.6M1.6 2.6L5.4 -2.6',
  },
  due: { accent: '#F59E0B', text: '#B45309', glyphPath: 'M-0.4 -4.8V0.4L3.4 2.6' },
  overflow: { accent: '#EF4444', text: '#B91C1C', glyphPath: 'M0 -4.4V0.6M0 4.3V4.4' },
  offline: { accent: '#94A3B8', text: '#475569', glyphPath: 'M-3.1 -3.1L3.1 3.1M3.1 -3.1L-3.1 3.1' },
};

const TARGET_STYLE = { accent: '#3B82F6', text: '#1D4ED8', glyphPath: 'M0 -4V4M-4 0H4' };

const SITE_GLYPH_PATHS = {
  depot: 'M-6.5 6.5V-1.5L0 -7L6.5 -1.5V6.5H2.2V1.2H-2.2V6.5Z',
  disposal: 'M0 -7V2M-3.8 -1.6L0 2.2L3.8 -1.6M-6.8 2.5V6.5H6.8V2.5',
};

function drawGlyph(path: string, color: string, strokeWidth = 2.5): string {
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${strokeWidth}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

function drawLabel(label: string, color: string, fontSize: number): string {
  return `<text y="${fontSize * 0.36}" text-anchor="middle" font-family="Roboto, Arial, sans-serif" font-weight="bold" font-size="${fontSize}" fill="${color}">${label}</text>`;
}

function drawPin({ accent, text, glyphPath }: typeof TARGET_STYLE): string {
  const outline = 'M0 23C-4 17 -14.5 10 -14.5 0A14.5 14.5 0 0 1 14.5 0C14.5 10 4 17 0 23Z';
  const body = `<path d="${outline}" fill="${accent}" stroke="#fff" stroke-width="2" stroke-linejoin="round"/>`;
  return `${body}<circle r="8.8" fill="#fff"/>${drawGlyph(glyphPath, text)}`;
}

function formatClusterSize(size: number): string {
  if (size >= 1000) return `${size / 1000}k+`;
  return CLUSTER_SIZES.includes(size + 1) ? String(size) : `${size}+`;
}

function drawCluster(status: SummaryStatus, size: number): string {
  const { accent, text, glyphPath } = STATUS_STYLES[status];
  const label = formatClusterSize(size);
  const radius = 12 + label.length * 1.7;
  const disc = `<circle r="${radius + 4.5}" fill="${accent}" opacity="0.3"/><circle r="${radius}" fill="#fff" stroke="${accent}" stroke-width="3.5"/>`;
  const badgeOffset = radius * 0.85;
  const badge = `<g transform="translate(${badgeOffset} ${-badgeOffset}) scale(0.8)"><circle r="8.6" fill="${text}" stroke="#fff" stroke-width="1.6"/>${drawGlyph(glyphPath, '#fff', 2.2)}</g>`;
  return disc + drawLabel(label, DARK_COLOR, 12.5) + (status === 'ok' ? '' : badge);
}

function drawIcon(icon: MarkerIcon): string {
  switch (icon.kind) {
    case 'container':
      return drawPin(STATUS_STYLES[icon.status]);
    case 'target':
      return drawPin(TARGET_STYLE);
    case 'cluster':
      return drawCluster(icon.status, icon.containerCount);
    case 'stop': {
      const disc = '<circle r="12.5" fill="#15803D" stroke="#fff" stroke-width="2"/>';
      return disc + drawLabel(String(icon.stopNumber), '#fff', 13.5);
    }
    default: {
      const square = `<rect x="-14" y="-14" width="28" height="28" rx="9" fill="${DARK_COLOR}" stroke="#fff" stroke-width="2"/>`;
      return square + drawGlyph(SITE_GLYPH_PATHS[icon.kind], '#fff', 2);
    }
  }
}

/** Returns an SVG document. */
export function drawMarker(icon: MarkerIcon): string {
  const { width, height } = MARKER_SIZES[icon.kind];
  const size = `width="${width * PIXEL_DENSITY}" height="${height * PIXEL_DENSITY}"`;
  const viewBox = `${-width / 2} ${-width / 2} ${width} ${height}`;
  return `<svg xmlns="http://www.w3.org/2000/svg" ${size} viewBox="${viewBox}">${drawIcon(icon)}</svg>`;
}

export function listMarkerIcons(): MarkerIcon[] {
  const icons: MarkerIcon[] = [{ kind: 'target' }, { kind: 'depot' }, { kind: 'disposal' }];
  for (const status of CONTAINER_STATUSES) {
    icons.push({ kind: 'container', status });
    if (status === 'collected') continue;
    for (const containerCount of CLUSTER_SIZES) icons.push({ kind: 'cluster', status, containerCount });
  }
  for (let stopNumber = 1; stopNumber <= LIMITS.routeStopCount; stopNumber++)
    icons.push({ kind: 'stop', stopNumber });
  return icons;
}
