import {
  DAY_MS,
  LIMITS,
  type Collection,
  type Container,
  type Page,
  type SensorReading,
} from '@fillway/core';
import { useSuspenseQueries } from '@tanstack/react-query';
import { startOfHour } from 'date-fns';
import { lazy, useDeferredValue, useState } from 'react';
import { MdShowChart } from 'react-icons/md';
import { createListQuery, createResourceQuery } from '../../api/queries';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { SegmentedFilter } from '../../components/Filters';
import { Legend } from '../../components/Legend';
import { useNow } from '../../hooks/useNow';

const FillChart = lazy(() => import('./FillChart'));

const DAY_COUNT_OPTIONS = ['2', '7', '30'].map((value) => ({ value, label: `${value} days` }));

function Readings({ container, fromMs }: { container: Container; fromMs: number }) {
  const from = new Date(fromMs).toISOString();
  const [{ data: readings }, { data: collections }] = useSuspenseQueries({
    queries: [
      createListQuery<SensorReading>(`/containers/${container.id}/readings`, { from }),
      createResourceQuery<Page<Collection>>('/collections', {
        containerId: container.id,
        limit: LIMITS.pageSize,
      }),
    ],
  });
  if (readings.length === 0) {
    return (
      <EmptyState
        icon={MdShowChart}
        title="No readings in this period"
        message="Choose a longer period, or check the sensor feed under API keys."
      />
    );
  }
  return (
    <div className="card-body">
      <FillChart
        readings={readings}
        collections={collections.items.filter(({ at, undoneAt }) => undoneAt === null && at >= from)}
        dueThresholdPct={container.dueThresholdPct}
        fromMs={fromMs}
      />
      <Legend
        items={[
          { label: 'Fill level', tone: 'blue' },
          { label: 'Due threshold', tone: 'amber' },
          { label: 'Collection', tone: 'green' },
        ]}
      />
    </div>
  );
}

export function FillHistory({ container }: { container: Container }) {
  const [dayCount, setDayCount] = useState('7');
  // Rounded so that the query key changes hourly; deferred so that the old chart stays while the new one loads.
  const fromMs = useDeferredValue(startOfHour(useNow()).getTime() - Number(dayCount) * DAY_MS);
  return (
    <Card
      title="Fill history"
      actions={
        <SegmentedFilter label="Period" options={DAY_COUNT_OPTIONS} value={dayCount} onChange={setDayCount} />
      }
    >
      <Readings container={container} fromMs={fromMs} />
    </Card>
  );
}
