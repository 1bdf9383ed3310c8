import type { StatisticsQuery } from '@fillway/core';
import { AsyncBoundary } from '../../components/AsyncBoundary';
import { ScopeFilters } from '../../components/ScopeFilters';
import { useScopeParams } from '../../hooks/useScopeParams';
import '../../styles/statistics.css';
import { Exports } from './Exports';
import { PeriodFilter } from './PeriodFilter';
import { StatisticsReport } from './StatisticsReport';
import { usePeriod } from './usePeriod';

export function StatisticsPage() {
  const [period, setPeriod] = usePeriod();
  const { stream, teamId } = useScopeParams();
  const query: StatisticsQuery = { ...period, teamId, stream };

  return (
    <>
      <div className="statistics-filters">
        <PeriodFilter period={period} onChange={setPeriod} />
        <ScopeFilters />
      </div>
      <AsyncBoundary key={JSON.stringify(query)}>
        <StatisticsReport query={query} />
        <Exports query={query} />
      </AsyncBoundary>
    </>
  );
}
