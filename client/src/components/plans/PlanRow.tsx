import type { PlanStatus, PlanSummary } from '@fillway/core';
import { useTranslation } from 'react-i18next';
import type { Appearance } from '../../constants/appearance';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { MenuRow } from '../MenuRow';

const PLAN_STATUS_APPEARANCE: Record<PlanStatus, Appearance> = {
  running: { icon: 'loader', tone: 'warning' },
  ready: { icon: 'map', tone: 'info' },
  published: { icon: 'send', tone: 'primary' },
  cancelled: { icon: 'x-circle', tone: 'neutral' },
  failed: { icon: 'alert-circle', tone: 'danger' },
};

export function PlanRow({ plan, onPress }: { plan: PlanSummary; onPress: () => void }) {
  const { t } = useTranslation();
  const { formatRecentTime } = useFormatters();
  const now = useNow();
  return (
    <MenuRow
      {...PLAN_STATUS_APPEARANCE[plan.status]}
      label={t(`plans.status.${plan.status}`)}
      detail={`${formatRecentTime(plan.createdAt, now)} · ${t('plans.containerCount', { count: plan.containerCount })}`}
      onPress={onPress}
    />
  );
}
