import { computeDistanceMeters, type ReportReview } from '@fillway/core';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { ButtonRow } from '../components/ButtonRow';
import { Card } from '../components/Card';
import { CardHeader } from '../components/CardHeader';
import { getNewPosition } from '../components/container/reportedLocation';
import { IconTile } from '../components/IconTile';
import { MapCard } from '../components/map/MapCard';
import { MenuCard, MenuRow } from '../components/MenuRow';
import { QueryStatus } from '../components/QueryStatus';
import { PhotoRow } from '../components/reports/PhotoRow';
import { REPORT_STATUS_APPEARANCE } from '../components/reports/ReportBadges';
import { ReportCard } from '../components/reports/ReportCard';
import { ReviewSheet } from '../components/reports/ReviewSheet';
import { ScreenLayout } from '../components/ScreenLayout';
import { useContainer } from '../hooks/useContainer';
import { useFormatters } from '../hooks/useFormatters';
import { useRelocationMarkers } from '../hooks/useRelocationMarkers';
import { useReport, type ReportEntry } from '../hooks/useReports';
import { useUser } from '../hooks/useServices';
import type { RootScreenProps } from '../navigation/types';

function ReviewOutcome({
  report: { status, reviewerName, reviewedAt, resolutionNote },
}: {
  report: ReportEntry;
}) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  if (status === 'open' || reviewedAt === null) return null;
  return (
    <Card>
      <CardHeader
        leading={<IconTile {...REPORT_STATUS_APPEARANCE[status]} />}
        title={t(`reports.review.${status}.outcome`, { reviewerName })}
        subtitle={formatDateTime(reviewedAt)}
      />
      {resolutionNote ? <AppText>{resolutionNote}</AppText> : null}
    </Card>
  );
}

function ReportedContainer({ report }: { report: ReportEntry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatCoordinates, formatDistance } = useFormatters();
  const { containerId } = report;
  const container = useContainer(containerId);
  const newPosition = getNewPosition(report);
  // Resolving a relocation moves the container, after which its former position is unknown.
  const formerPosition = report.status === 'resolved' ? undefined : container;
  const markers = useRelocationMarkers(formerPosition, newPosition);

  return (
    <>
      {newPosition && <MapCard label={t('reports.newPosition')} markers={markers} />}
      <MenuCard>
        {newPosition && (
          <MenuRow
            icon="map-pin"
            tone="info"
            label={report.newAddress ?? formatCoordinates(newPosition)}
            detail={
              formerPosition
                ? t('reports.distanceMoved', {
                    distance: formatDistance(computeDistanceMeters(formerPosition, newPosition)),
                  })
                : t('reports.newPosition')
            }
          />
        )}
        <MenuRow
          icon="trash-2"
          label={report.containerLabel}
          detail={container?.address ?? undefined}
          onPress={() => navigation.navigate('ContainerDetail', { containerId })}
        />
      </MenuCard>
    </>
  );
}

export function ReportDetailScreen({ route, navigation }: RootScreenProps<'ReportDetail'>) {
  const { t } = useTranslation();
  const { query, report } = useReport(route.params.reportId);
  const [reviewStatus, setReviewStatus] = useState<ReportReview['status'] | null>(null);
  const canReview =
    useUser().role === 'supervisor' && report?.status === 'open' && report.syncState === 'synced';

  const reviewButtons = canReview && (
    <ButtonRow>
      <Button
        size="large"
        variant="tinted"
        tone="danger"
        label={t('reports.reject')}
        onPress={() => setReviewStatus('rejected')}
      />
      <Button
        size="large"
        icon="check"
        label={t('reports.resolve')}
        onPress={() => setReviewStatus('resolved')}
      />
    </ButtonRow>
  );

  return (
    <ScreenLayout title={t('reports.detailTitle')} isScrollable footer={reviewButtons}>
      {!report?.queueItem && <QueryStatus query={query} />}
      {report && (
        <>
          <ReportCard report={report} onDiscarded={navigation.goBack} />
          <ReviewOutcome report={report} />
          <PhotoRow sources={report.photoSources} />
          <ReportedContainer report={report} />
          {reviewStatus && (
            <ReviewSheet report={report} status={reviewStatus} onClose={() => setReviewStatus(null)} />
          )}
        </>
      )}
    </ScreenLayout>
  );
}
