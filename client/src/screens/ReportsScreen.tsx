import { REPORT_STATUSES, type ReportStatus } from '@fillway/core';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../components/EmptyState';
import { PagedList } from '../components/PagedList';
import { ReportCard } from '../components/reports/ReportCard';
import { ScreenLayout } from '../components/ScreenLayout';
import { SegmentedControl } from '../components/SegmentedControl';
import { useReportList } from '../hooks/useReports';

export function ReportsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [status, setStatus] = useState<ReportStatus | null>(null);
  const { query, reports } = useReportList(status);
  const statusOptions = [
    { value: null, label: t('common.all') },
    ...REPORT_STATUSES.map((value) => ({ value, label: t(`reports.status.${value}`) })),
  ];

  return (
    <ScreenLayout title={t('reports.title')}>
      <PagedList
        query={query}
        items={reports}
        renderItem={(report) => (
          <ReportCard
            report={report}
            onPress={() => navigation.navigate('ReportDetail', { reportId: report.id })}
          />
        )}
        header={
          <SegmentedControl
            label={t('reports.filter')}
            options={statusOptions}
            value={status}
            onChange={setStatus}
          />
        }
        emptyState={
          <EmptyState
            icon="clipboard"
            tone="primary"
            title={t(`reports.emptyTitle.${status ?? 'all'}`)}
            message={t('reports.emptyMessage')}
          />
        }
      />
    </ScreenLayout>
  );
}
