/** For canvas drawing and charts. styles/base.css holds the text and tint colours of each tone. */
export const ACCENT_COLORS = {
  green: '#22C55E',
  amber: '#F59E0B',
  red: '#EF4444',
  blue: '#3B82F6',
  grey: '#94A3B8',
} as const;

export type Tone = keyof typeof ACCENT_COLORS;

/** None is a status colour, and each carries white text at 4.5:1. */
const ROUTE_COLORS = ['#2563EB', '#9333EA', '#0F766E', '#DB2777', '#4D7C0F', '#0E7490', '#4F46E5', '#A21CAF'];

export function getRouteColor(routeIndex: number): string {
  return ROUTE_COLORS[routeIndex % ROUTE_COLORS.length];
}
