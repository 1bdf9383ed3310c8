import { tz } from '@date-fns/tz';
import type { Collection, SensorReading } from '@fillway/core';
import { eachDayOfInterval, format } from 'date-fns';
import { Area, AreaChart, CartesianGrid, ReferenceLine, Tooltip, XAxis, YAxis } from 'recharts';
import { AXIS_PROPS, CHART_PROPS, GRID_PROPS, TOOLTIP_PROPS } from '../../constants/charts';
import { ACCENT_COLORS } from '../../constants/colors';
import { useNow } from '../../hooks/useNow';
import { useOrganization } from '../../hooks/useOrganization';
import { formatCount, formatDateTime } from '../../utils/format';

interface FillChartProps {
  /** Newest first. */
  readings: SensorReading[];
  collections: Collection[];
  dueThresholdPct: number;
  fromMs: number;
}

export default function FillChart({ readings, collections, dueThresholdPct, fromMs }: FillChartProps) {
  const { timeZone } = useOrganization();
  const toMs = useNow().getTime();
  const inTimeZone = { in: tz(timeZone) };
  const points = readings.map(({ at, fillPct }) => ({ atMs: Date.parse(at), fillPct })).reverse();
  const midnights = eachDayOfInterval({ start: fromMs, end: toMs }, inTimeZone).slice(1);

  return (
    <AreaChart
      {...CHART_PROPS}
      data={points}
      aria-label={`Fill level, with ${formatCount(collections.length, 'collection')} marked`}
    >
      <CartesianGrid {...GRID_PROPS} />
      <XAxis
        {...AXIS_PROPS}
        dataKey="atMs"
        type="number"
        domain={[fromMs, toMs]}
        ticks={midnights.map(Number)}
        minTickGap={24}
        tickFormatter={(atMs) => format(atMs, 'd MMM', inTimeZone)}
      />
      <YAxis {...AXIS_PROPS} domain={[0, 100]} unit="%" width={44} />
      <Tooltip {...TOOLTIP_PROPS} labelFormatter={(atMs) => formatDateTime(Number(atMs), timeZone)} />
      <Area
        dataKey="fillPct"
        name="Fill"
        unit="%"
        stroke={ACCENT_COLORS.blue}
        strokeWidth={2}
        fill={ACCENT_COLORS.blue}
        fillOpacity={0.1}
        isAnimationActive={false}
      />
      <ReferenceLine
        y={dueThresholdPct}
        stroke={ACCENT_COLORS.amber}
        strokeWidth={1.5}
        strokeDasharray="6 4"
      />
      {collections.map(({ id, at }) => (
        <ReferenceLine
          key={id}
          x={Date.parse(at)}
          ifOverflow="extendDomain"
          stroke={ACCENT_COLORS.green}
          strokeWidth={2}
          label={{ value: '✓', position: 'top', fill: 'var(--green)' }}
        />
      ))}
    </AreaChart>
  );
}
