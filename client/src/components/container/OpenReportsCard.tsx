import type { ReportSummary } from '@fillway/core';
import { useTranslation } from 'react-i18next';
import { REPORT_TYPE_APPEARANCE } from '../../constants/appearance';
import { useFormatters } from '../../hooks/useFormatters';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Section } from '../Section';
import { HistoryEntry } from './HistoryEntry';
import { getReportLocation } from './reportedLocation';

export function OpenReportsCard({ reports }: { reports: readonly ReportSummary[] }) {
  const { t } = useTranslation();
  const { formatCoordinates } = useFormatters();

  function formatNewLocation(report: ReportSummary) {
    const location = getReportLocation(report);
    return (
      location && t('container.reportedAt', { location: location.address ?? formatCoordinates(location) })
    );
  }

  return (
    <Section title={t('container.openReports')}>
      <Card>
        {reports.length === 0 && <AppText color="secondary">{t('container.noOpenReports')}</AppText>}
        {reports.map((report) => (
          <HistoryEntry
            key={report.id}
            {...REPORT_TYPE_APPEARANCE[report.type]}
            title={t(`common.reportType.${report.type}`)}
            at={report.createdAt}
            detail={formatNewLocation(report)}
            note={report.description}
          />
        ))}
      </Card>
    </Section>
  );
}
