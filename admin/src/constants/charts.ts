export const CHART_PROPS = {
  responsive: true,
  width: '100%',
  height: 260,
  margin: { top: 16, right: 12 },
} as const;

export const GRID_PROPS = { vertical: false, stroke: 'var(--border)' };

export const AXIS_PROPS = {
  axisLine: false,
  tickLine: false,
  tick: { fill: 'var(--text-secondary)', fontSize: 12 },
};

export const TOOLTIP_PROPS = {
  isAnimationActive: false,
  separator: ': ',
  contentStyle: { background: 'var(--card)', border: '1px solid var(--border)', borderRadius: 12 },
  itemStyle: { color: 'var(--text)', fontWeight: 700 },
};
