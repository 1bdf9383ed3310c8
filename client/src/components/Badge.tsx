import type { ContainerStatus, Stream } from '@fillway/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { STATUS_APPEARANCE, STREAM_APPEARANCE, SYNC_APPEARANCE } from '../constants/appearance';
import { radii, spacing, type Tone } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export function Badge({ label, tone, icon }: BadgeProps) {
  const { tones } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: tones[tone].tint }]}>
      {icon && <Icon name={icon} size={13} tone={tone} />}
      <AppText variant="caption" color={tone} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

export function StatusBadge({ status }: { status: ContainerStatus }) {
  const { t } = useTranslation();
  return <Badge label={t(`common.status.${status}`)} {...STATUS_APPEARANCE[status]} />;
}

export function StreamBadge({ stream }: { stream: Stream }) {
  const { t } = useTranslation();
  return <Badge label={t(`common.stream.${stream}`)} {...STREAM_APPEARANCE[stream]} />;
}

export function SyncBadge({ syncState }: { syncState: keyof typeof SYNC_APPEARANCE }) {
  const { t } = useTranslation();
  return <Badge label={t(`common.syncState.${syncState}`)} {...SYNC_APPEARANCE[syncState]} />;
}

export function BadgeRow({ children }: { children: ReactNode }) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.badge,
  },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
