import type { Statistics, StatisticsQuery } from '@fillway/core';
import { useSuspenseQuery } from '@tanstack/react-query';
import { format, parseISO } from 'date-fns';
import { lazy } from 'react';
import {
  MdBarChart,
  MdDoneAll,
  MdHelpOutline,
  MdSchedule,
  MdVerticalAlignTop,
  MdWarningAmber,
} from 'react-icons/md';
import { createResourceQuery } from '../../api/queries';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { StatCard } from '../../components/StatCard';
import { formatCount, formatHours, formatNumber, formatPercent } from '../../utils/format';
import { Rankings } from './Rankings';

const ColumnChart = lazy(() => import('./ColumnChart'));

function Totals({ statistics }: { statistics: Statistics }) {
  return (
    <div className="stat-grid">
      <StatCard
        label="Collections"
        tone="green"
        icon={MdDoneAll}
        value={formatNumber(statistics.collectionCount)}
        caption={`across ${formatCount(statistics.containerCount, 'container')}`}
      />
      <StatCard
        label="Fill at pickup"
        tone="blue"
        icon={MdVerticalAlignTop}
        value={formatPercent(statistics.meanFillAtPickupPct)}
        caption="mean, by the sensors"
      />
      <StatCard
        label="In overflow"
        tone="red"
        icon={MdWarningAmber}
        value={formatHours(statistics.overflowHours)}
        caption="all containers together"
      />
      <StatCard
        label="Due to pickup"
        tone="amber"
        icon={MdSchedule}
        value={formatHours(statistics.medianDueToCollectedHours)}
        caption="median wait"
      />
      <StatCard
        label="Unrecorded"
        tone="grey"
        icon={MdHelpOutline}
        value={formatNumber(statistics.unrecordedEmptyingCount)}
        caption="emptied, but not marked"
      />
    </div>
  );
}

export function StatisticsReport({ query }: { query: StatisticsQuery }) {
  const { data: statistics } = useSuspenseQuery(createResourceQuery<Statistics>('/statistics', query));
  const {
    collectionCount,
    earlyCollectionCount,
    overflowHours,
    unrecordedEmptyingCount,
    days,
    fillAtPickupBands,
  } = statistics;
  if (collectionCount === 0 && overflowHours === 0 && unrecordedEmptyingCount === 0) {
    return (
      <Card>
        <EmptyState
          icon={MdBarChart}
          title="Nothing was collected or overflowed"
          message="Choose another period, zone or stream."
        />
      </Card>
    );
  }

  const listDailyPoints = (field: 'collectionCount' | 'overflowHours') =>
    days.map((day) => ({ label: format(parseISO(day.date), 'd MMM'), value: day[field] }));
  const bandPoints = fillAtPickupBands.map((band) => ({
    label: `${band.fromPct}–${band.toPct}%`,
    value: band.collectionCount,
  }));

  return (
    <>
      <Totals statistics={statistics} />
      <Card title="Collections per day" description={`Days are counted in ${statistics.timeZone} time.`}>
        <ColumnChart name="Collections" tone="green" points={listDailyPoints('collectionCount')} />
      </Card>
      <div className="two-columns">
        <Card title="Hours in overflow per day" description="Summed over all containers.">
          <ColumnChart name="Hours in overflow" tone="red" points={listDailyPoints('overflowHours')} />
        </Card>
        <Card
          title="Collections by fill at pickup"
          description={`${formatNumber(earlyCollectionCount)} were less than half full.`}
        >
          <ColumnChart name="Collections" tone="blue" points={bandPoints} />
        </Card>
        <Rankings statistics={statistics} />
      </div>
    </>
  );
}
