import { Bar, BarChart, CartesianGrid, Tooltip, XAxis, YAxis } from 'recharts';
import { AXIS_PROPS, CHART_PROPS, GRID_PROPS, TOOLTIP_PROPS } from '../../constants/charts';
import { ACCENT_COLORS, type Tone } from '../../constants/colors';
import { formatNumber } from '../../utils/format';

interface ColumnChartProps {
  name: string;
  tone: Tone;
  points: { label: string; value: number }[];
}

export default function ColumnChart({ name, tone, points }: ColumnChartProps) {
  return (
    <div className="card-body">
      <BarChart {...CHART_PROPS} height={220} data={points} aria-label={`Chart: ${name}`}>
        <CartesianGrid {...GRID_PROPS} />
        <XAxis {...AXIS_PROPS} dataKey="label" minTickGap={20} />
        <YAxis {...AXIS_PROPS} width={48} allowDecimals={false} tickFormatter={formatNumber} />
        <Tooltip {...TOOLTIP_PROPS} cursor={{ fill: 'var(--grey-tint)' }} />
        <Bar
          dataKey="value"
          name={name}
          fill={ACCENT_COLORS[tone]}
          radius={[4, 4, 0, 0]}
          maxBarSize={56}
          isAnimationActive={false}
        />
      </BarChart>
    </div>
  );
}
