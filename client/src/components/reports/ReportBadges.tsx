import type { ReportStatus } from '@fillway/core';
import { useTranslation } from 'react-i18next';
import type { Appearance } from '../../constants/appearance';
import type { ReportEntry } from '../../hooks/useReports';
import { useUser } from '../../hooks/useServices';
import { Badge, BadgeRow, SyncBadge } from '../Badge';

export const REPORT_STATUS_APPEARANCE: Record<ReportStatus, Appearance> = {
  open: { icon: 'circle', tone: 'info' },
  resolved: { icon: 'check-circle', tone: 'primary' },
  rejected: { icon: 'x-circle', tone: 'neutral' },
};

export function ReportBadges({
  report: { status, syncState, userId, photoSources },
}: {
  report: ReportEntry;
}) {
  const { t } = useTranslation();
  const isOwnReport = useUser().id === userId;
  return (
    <BadgeRow>
      {syncState === 'synced' && (
        <Badge label={t(`reports.status.${status}`)} {...REPORT_STATUS_APPEARANCE[status]} />
      )}
      {isOwnReport && <SyncBadge syncState={syncState} />}
      {photoSources.length > 0 && (
        <Badge icon="camera" tone="neutral" label={t('reports.photoCount', { count: photoSources.length })} />
      )}
    </BadgeRow>
  );
}
