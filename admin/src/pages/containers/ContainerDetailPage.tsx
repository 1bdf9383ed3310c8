import { computeStatus, isUnconfirmed, listActiveAlertTypes, type Container } from '@fillway/core';
import { useSuspenseQueries } from '@tanstack/react-query';
import { useState } from 'react';
import { MdTune } from 'react-icons/md';
import { Link, useParams } from 'react-router-dom';
import { createResourceQuery, teamsQuery } from '../../api/queries';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DetailHeading } from '../../components/DetailHeading';
import { FactList } from '../../components/FactList';
import { FillLevel } from '../../components/FillLevel';
import { MapMarker } from '../../components/map/MapMarker';
import { MapView } from '../../components/map/MapView';
import { BackdropLayer } from '../../components/map/BackdropLayer';
import { Notice } from '../../components/Notice';
import { RelativeTime } from '../../components/Time';
import {
  EVENT_DISPLAYS,
  REPORT_TYPE_DISPLAYS,
  STATUS_DISPLAYS,
  STREAM_DISPLAYS,
} from '../../constants/displays';
import { useNow } from '../../hooks/useNow';
import { useOrganization } from '../../hooks/useOrganization';
import { formatAddress, formatLiters, formatNumber, formatPercent } from '../../utils/format';
import { findEntityName } from '../../utils/options';
import { FillHistory } from './FillHistory';
import { ThresholdModal } from './ThresholdModal';
import { useForecastText } from './useForecastText';
import { CollectionHistory, SkipHistory } from './VisitHistory';

export function ContainerDetailPage() {
  const { containerId } = useParams();
  const [{ data: storedContainer }, { data: teams }] = useSuspenseQueries({
    queries: [createResourceQuery<Container>(`/containers/${containerId}`), teamsQuery],
  });
  const { sensorTimeoutHours } = useOrganization();
  const now = useNow();
  const describeForecast = useForecastText();
  const [isEditing, setIsEditing] = useState(false);
  const container = { ...storedContainer, status: computeStatus(storedContainer, sensorTimeoutHours, now) };
  const alertLabels = listActiveAlertTypes(container, now).map(
    (eventType) => EVENT_DISPLAYS[eventType].label,
  );

  return (
    <>
      <DetailHeading
        title={container.label}
        badges={[STATUS_DISPLAYS[container.status], STREAM_DISPLAYS[container.stream]]}
        description={formatAddress(container)}
      >
        <Button variant="primary" icon={MdTune} onClick={() => setIsEditing(true)}>
          Set threshold
        </Button>
      </DetailHeading>
      {isUnconfirmed(container, sensorTimeoutHours, now) && (
        <Notice tone="amber">
          The sensor has not confirmed the last collection. The container may still be full, or its sensor
          blocked.
        </Notice>
      )}
      {container.openReports.map((report) => (
        <Notice key={report.id} tone="amber">
          {REPORT_TYPE_DISPLAYS[report.type].label}: {report.description}{' '}
          <Link to={`/reports/${report.id}`}>Open the report</Link>
        </Notice>
      ))}
      <div className="detail-columns">
        <div className="stack">
          <FillHistory container={container} />
          <Card title="Collections">
            <CollectionHistory containerId={container.id} />
          </Card>
          <SkipHistory containerId={container.id} />
        </div>
        <div className="stack">
          <Card title="Details">
            <FactList
              facts={{
                Fill: <FillLevel container={container} />,
                Forecast: describeForecast(container),
                'Active alerts': alertLabels.length > 0 ? alertLabels.join(', ') : null,
                'Last reading': <RelativeTime at={container.lastReadingAt} />,
                Threshold: formatPercent(container.dueThresholdPct),
                Capacity: formatLiters(container.capacityL),
                Zone: findEntityName(teams, container.teamId),
                Temperature:
                  container.temperatureC === null ? null : `${formatNumber(container.temperatureC)} °C`,
                Battery: container.batteryPct === null ? null : formatPercent(container.batteryPct),
                'Container ID': container.externalId,
                'Sensor ID': container.sensorId,
              }}
            />
          </Card>
          <Card>
            <MapView label={`Map around ${container.label}`} fitPositions={[container]}>
              <BackdropLayer />
              <MapMarker position={container} icon={STREAM_DISPLAYS[container.stream].icon} />
            </MapView>
          </Card>
        </div>
      </div>
      {isEditing && (
        <ThresholdModal
          subject={container.label}
          containerIds={[container.id]}
          dueThresholdPct={container.dueThresholdPct}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
