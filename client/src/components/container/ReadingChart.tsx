import type { SensorReading } from '@fillway/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Polygon, Polyline } from 'react-native-svg';
import { spacing, typography, type Tone } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../AppText';

const HEIGHT = 128;
/** Keeps the line and the marker of the last reading inside the drawing. */
const INSET = 8;

interface ReadingChartProps {
  /** Newest first; at least one. */
  readings: readonly SensorReading[];
  dueThresholdPct: number;
  tone: Tone;
}

function computeY(fillPct: number): number {
  return INSET + (1 - fillPct / 100) * (HEIGHT - 2 * INSET);
}

export function ReadingChart({ readings, dueThresholdPct, tone }: ReadingChartProps) {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const { formatAge, formatPercent } = useFormatters();
  const now = useNow();
  const [width, setWidth] = useState(2 * INSET);
  const newest = readings[0];
  const oldest = readings[readings.length - 1];
  const spanMs = Math.max(1, Date.parse(newest.at) - Date.parse(oldest.at));

  function computeX({ at }: SensorReading) {
    const ageRatio = (Date.parse(newest.at) - Date.parse(at)) / spanMs;
    return width - INSET - ageRatio * (width - 2 * INSET);
  }

  const linePoints = readings.map((reading) => `${computeX(reading)},${computeY(reading.fillPct)}`).join(' ');
  const areaPoints = `${computeX(newest)},${computeY(0)} ${linePoints} ${computeX(oldest)},${computeY(0)}`;
  const summary = t('container.chart.summary', {
    count: readings.length,
    first: formatPercent(oldest.fillPct),
    last: formatPercent(newest.fillPct),
  });
  const gridLevels = [100, 50, 0];

  return (
    <View accessible role="img" aria-label={summary} style={styles.chart}>
      <View style={styles.levelAxis}>
        {gridLevels.map((level) => (
          <AppText
            key={level}
            variant="caption"
            color="secondary"
            maxFontSizeMultiplier={1}
            style={styles.tick}
          >
            {formatPercent(level)}
          </AppText>
        ))}
      </View>
      <View style={styles.plot} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        <Svg width="100%" height={HEIGHT}>
          {gridLevels.map((level) => (
            <Line key={level} x2={width} y1={computeY(level)} y2={computeY(level)} stroke={colors.border} />
          ))}
          <Polygon points={areaPoints} fill={tones[tone].accent} fillOpacity={0.14} />
          <Line
            x2={width}
            y1={computeY(dueThresholdPct)}
            y2={computeY(dueThresholdPct)}
            stroke={colors.secondaryText}
            strokeDasharray="4 4"
          />
          <Polyline
            points={linePoints}
            fill="none"
            stroke={tones[tone].accent}
            strokeWidth={2.5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
          <Circle
            cx={computeX(newest)}
            cy={computeY(newest.fillPct)}
            r={5}
            fill={tones[tone].main}
            stroke={colors.card}
            strokeWidth={2}
          />
        </Svg>
        <View style={styles.timeAxis}>
          <AppText variant="caption" color="secondary" style={styles.tick}>
            {readings.length > 1 && formatAge(oldest.at, now)}
          </AppText>
          <AppText variant="caption" color="secondary" style={styles.tick}>
            {formatAge(newest.at, now)}
          </AppText>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: spacing.sm },
  levelAxis: {
    height: HEIGHT,
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    paddingVertical: INSET - typography.caption.lineHeight / 2,
  },
  plot: { flex: 1 },
  timeAxis: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.sm },
  tick: { flexShrink: 1, fontWeight: '500' },
});
