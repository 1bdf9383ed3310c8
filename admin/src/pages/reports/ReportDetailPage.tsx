import { positionSchema, type Report, type ReportReview } from '@fillway/core';
import { useSuspenseQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { MdBlock, MdCheck } from 'react-icons/md';
import { Link, useParams } from 'react-router-dom';
import { createResourceQuery } from '../../api/queries';
import { AsyncBoundary } from '../../components/AsyncBoundary';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DetailHeading } from '../../components/DetailHeading';
import { FactList } from '../../components/FactList';
import { DateTime } from '../../components/Time';
import { REPORT_STATUS_DISPLAYS, REPORT_TYPE_DISPLAYS } from '../../constants/displays';
import '../../styles/reports.css';
import { formatAddress } from '../../utils/format';
import { RelocationMap } from './RelocationMap';
import { ReportPhoto } from './ReportPhoto';
import { ReviewModal } from './ReviewModal';

export function ReportDetailPage() {
  const { reportId } = useParams();
  const { data: report } = useSuspenseQuery(createResourceQuery<Report>(`/reports/${reportId}`));
  const [reviewStatus, setReviewStatus] = useState<ReportReview['status'] | null>(null);
  const newPosition = positionSchema.safeParse({ lat: report.newLat, lng: report.newLng }).data;

  return (
    <>
      <DetailHeading
        title={report.containerLabel}
        badges={[REPORT_TYPE_DISPLAYS[report.type], REPORT_STATUS_DISPLAYS[report.status]]}
        description={`Reported by ${report.userName}`}
      >
        {report.status === 'open' && (
          <>
            <Button icon={MdBlock} onClick={() => setReviewStatus('rejected')}>
              Reject
            </Button>
            <Button variant="primary" icon={MdCheck} onClick={() => setReviewStatus('resolved')}>
              Resolve
            </Button>
          </>
        )}
      </DetailHeading>
      <div className="detail-columns">
        <div className="stack">
          <Card title="What the crew found">
            <div className="card-body">
              <p className="report-description">{report.description}</p>
              {report.photoUris.length > 0 && (
                <div className="report-photos">
                  {report.photoUris.map((path, index) => (
                    <AsyncBoundary key={path}>
                      <ReportPhoto path={path} label={`Photo ${index + 1} of ${report.containerLabel}`} />
                    </AsyncBoundary>
                  ))}
                </div>
              )}
            </div>
          </Card>
          {newPosition && (
            <Card
              title="New position"
              description={formatAddress({ ...newPosition, address: report.newAddress })}
            >
              <RelocationMap report={report} newPosition={newPosition} />
            </Card>
          )}
        </div>
        <Card title="Details">
          <FactList
            facts={{
              Container: <Link to={`/containers/${report.containerId}`}>{report.containerLabel}</Link>,
              Reported: <DateTime at={report.createdAt} />,
              Reviewed: report.reviewedAt && <DateTime at={report.reviewedAt} />,
              'Reviewed by': report.reviewerName,
              Note: report.resolutionNote || null,
            }}
          />
        </Card>
      </div>
      {reviewStatus && (
        <ReviewModal report={report} status={reviewStatus} onClose={() => setReviewStatus(null)} />
      )}
    </>
  );
}
