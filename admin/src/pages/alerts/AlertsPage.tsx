import { EVENT_TYPES, type Alert, type EventType } from '@fillway/core';
import { useQuery } from '@tanstack/react-query';
import { MdDone, MdDoneAll, MdFiberManualRecord, MdNotificationsNone, MdTune } from 'react-icons/md';
import { httpClient } from '../../api/httpClient';
import { unreadAlertsQuery } from '../../api/queries';
import { Badge } from '../../components/Badge';
import { Button, IconButton, LinkButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { SelectFilter } from '../../components/Filters';
import { IconTile } from '../../components/IconTile';
import { LoadMoreButton } from '../../components/LoadMoreButton';
import { PageToolbar } from '../../components/PageToolbar';
import { Summary } from '../../components/Summary';
import { Table, type Column } from '../../components/Table';
import { RelativeTime } from '../../components/Time';
import { EVENT_DISPLAYS } from '../../constants/displays';
import { useAction } from '../../hooks/useAction';
import { usePagedList } from '../../hooks/usePagedList';
import { useSearchParam } from '../../hooks/useSearchParam';
import { formatPercent } from '../../utils/format';
import { listEnumOptions } from '../../utils/options';
import { describeAlert } from './alertText';

function AlertFeed({ eventType }: { eventType?: EventType }) {
  const alerts = usePagedList<Alert>('/alerts', { eventType });
  const markRead = useAction((alertId: string) => httpClient.patch(`/alerts/${alertId}/read`));
  if (alerts.items.length === 0) {
    return (
      <EmptyState
        icon={MdNotificationsNone}
        title="No alerts"
        message="An alert appears here as soon as a rule fires."
      />
    );
  }

  const columns: Column<Alert>[] = [
    {
      title: 'Alert',
      renderCell: (alert) => (
        <Summary
          leading={<IconTile {...EVENT_DISPLAYS[alert.eventType]} />}
          title={describeAlert(alert)}
          subtitle={`Rule: ${alert.ruleName}`}
        />
      ),
    },
    {
      title: 'Container',
      renderCell: ({ containerId, containerLabel, containerAddress }) => (
        <Summary title={containerLabel} to={`/containers/${containerId}`} subtitle={containerAddress} />
      ),
    },
    { title: 'Fill now', kind: 'number', renderCell: ({ currentFillPct }) => formatPercent(currentFillPct) },
    { title: 'Time', kind: 'number', renderCell: ({ at }) => <RelativeTime at={at} /> },
    {
      title: 'Unread',
      kind: 'control',
      renderCell: ({ id, read }) =>
        !read && (
          <>
            <Badge label="New" tone="blue" icon={MdFiberManualRecord} />{' '}
            <IconButton icon={MdDone} label="Mark read" onClick={() => markRead.mutate(id)} />
          </>
        ),
    },
  ];

  return (
    <>
      <Table label="Alerts" columns={columns} rows={alerts.items} getRowKey={({ id }) => id} />
      <LoadMoreButton list={alerts} />
    </>
  );
}

export function AlertsPage() {
  const [eventType, setEventType] = useSearchParam('eventType', EVENT_TYPES);
  const unreadCount = useQuery(unreadAlertsQuery).data?.unreadCount;
  const markAllRead = useAction(() => httpClient.post('/alerts/read-all'));

  return (
    <>
      <PageToolbar description="What the sensors report, as it happens. Rules decide who is notified.">
        <LinkButton to="rules" icon={MdTune}>
          Alert rules
        </LinkButton>
        <Button
          variant="primary"
          icon={MdDoneAll}
          disabled={!unreadCount}
          isBusy={markAllRead.isPending}
          onClick={() => markAllRead.mutate()}
        >
          Mark all read
        </Button>
      </PageToolbar>
      <Card>
        <div className="filter-bar">
          <SelectFilter
            label="Event"
            allLabel="All events"
            options={listEnumOptions(EVENT_DISPLAYS)}
            value={eventType}
            onChange={setEventType}
          />
        </div>
        <AlertFeed eventType={eventType} />
      </Card>
    </>
  );
}
