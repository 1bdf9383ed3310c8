import { isUnconfirmed, type Container, type Skip } from '@fillway/core';
import { useSuspenseQuery } from '@tanstack/react-query';
import { MdCheck } from 'react-icons/md';
import { ingestStatusQuery, openReportsQuery } from '../../api/queries';
import { Badge } from '../../components/Badge';
import { EmptyState } from '../../components/EmptyState';
import { FactList } from '../../components/FactList';
import { FillLevel } from '../../components/FillLevel';
import { LoadMoreButton } from '../../components/LoadMoreButton';
import { Summary } from '../../components/Summary';
import { RelativeTime } from '../../components/Time';
import { REPORT_TYPE_DISPLAYS, SKIP_REASON_LABELS } from '../../constants/displays';
import { useNow } from '../../hooks/useNow';
import { useOrganization } from '../../hooks/useOrganization';
import { usePagedList } from '../../hooks/usePagedList';
import { formatNumber, joinDetails } from '../../utils/format';

const ROW_COUNT = 4;

function RemainderRow({ totalCount }: { totalCount: number }) {
  if (totalCount <= ROW_COUNT) return null;
  return <li className="muted">and {formatNumber(totalCount - ROW_COUNT)} more</li>;
}

export function OpenReports() {
  const reports = useSuspenseQuery(openReportsQuery).data;
  if (reports.length === 0) {
    return (
      <EmptyState
        icon={MdCheck}
        tone="green"
        title="No open reports"
        message="Damaged and moved containers appear here."
      />
    );
  }
  return (
    <ul className="row-list">
      {reports.slice(0, ROW_COUNT).map((report) => (
        <li key={report.id}>
          <Summary title={report.containerLabel} to={`/reports/${report.id}`} subtitle={report.description} />
          <Badge {...REPORT_TYPE_DISPLAYS[report.type]} />
        </li>
      ))}
      <RemainderRow totalCount={reports.length} />
    </ul>
  );
}

export function UnconfirmedCollections({ containers }: { containers: Container[] }) {
  const { sensorTimeoutHours } = useOrganization();
  const now = useNow();
  const unconfirmedContainers = containers.filter((container) =>
    isUnconfirmed(container, sensorTimeoutHours, now),
  );
  if (unconfirmedContainers.length === 0) {
    return (
      <EmptyState
        icon={MdCheck}
        tone="green"
        title="Nothing to check"
        message="Collections that a sensor did not confirm appear here."
      />
    );
  }
  return (
    <ul className="row-list">
      {unconfirmedContainers.slice(0, ROW_COUNT).map((container) => (
        <li key={container.id}>
          <Summary
            title={container.label}
            to={`/containers/${container.id}`}
            subtitle={
              container.lastCollection && (
                <>
                  {container.lastCollection.userName} · <RelativeTime at={container.lastCollection.at} />
                </>
              )
            }
          />
          <FillLevel container={container} />
        </li>
      ))}
      <RemainderRow totalCount={unconfirmedContainers.length} />
    </ul>
  );
}

export function SkippedStops() {
  const skips = usePagedList<Skip>('/skips', { limit: ROW_COUNT });
  if (skips.items.length === 0) {
    return (
      <EmptyState
        icon={MdCheck}
        tone="green"
        title="No skipped stops"
        message="Stops that a crew could not serve appear here."
      />
    );
  }
  return (
    <>
      <ul className="row-list">
        {skips.items.map((skip) => (
          <li key={skip.id}>
            <Summary
              title={skip.containerLabel}
              to={`/containers/${skip.containerId}`}
              subtitle={joinDetails(SKIP_REASON_LABELS[skip.reason], skip.userName, skip.note)}
            />
            <RelativeTime at={skip.at} />
          </li>
        ))}
      </ul>
      <LoadMoreButton list={skips} />
    </>
  );
}

export function SensorFeed() {
  const { data: status } = useSuspenseQuery(ingestStatusQuery);
  const messageTimes = status.apiKeys.flatMap(({ lastMessageAt }) => lastMessageAt ?? []).sort();
  return (
    <FactList
      facts={{
        'Last message': <RelativeTime at={messageTimes.at(-1) ?? null} />,
        'Unknown devices': formatNumber(status.unknownDeviceCount),
        'Uncalibrated sensors': formatNumber(status.uncalibratedSensorCount),
        'Unreliable sensors': formatNumber(status.unusableSensorCount),
      }}
    />
  );
}
