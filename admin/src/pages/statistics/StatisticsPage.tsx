import { STREAMS, type StatisticsQuery } from '@fillway/core';
import { useSuspenseQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { teamsQuery } from '../../api/queries';
import { AsyncBoundary } from '../../components/AsyncBoundary';
import { SelectFilter } from '../../components/Filters';
import { STREAM_DISPLAYS } from '../../constants/displays';
import { useOrganization } from '../../hooks/useOrganization';
import { useSearchParam } from '../../hooks/useSearchParam';
import '../../styles/statistics.css';
import { listEntityOptions, listEnumOptions } from '../../utils/options';
import { Exports } from './Exports';
import { getRecentPeriod, PeriodFilter } from './PeriodFilter';
import { StatisticsReport } from './StatisticsReport';

export function StatisticsPage() {
  const { timeZone } = useOrganization();
  const { data: teams } = useSuspenseQuery(teamsQuery);
  const [period, setPeriod] = useState(() => getRecentPeriod(30, timeZone));
  const [stream, setStream] = useSearchParam('stream', STREAMS);
  const [teamId, setTeamId] = useSearchParam(
    'teamId',
    teams.map(({ id }) => id),
  );
  const query: StatisticsQuery = { ...period, teamId, stream };

  return (
    <>
      <div className="statistics-filters">
        <PeriodFilter period={period} onChange={setPeriod} />
        <SelectFilter
          label="Zone"
          allLabel="All zones"
          options={listEntityOptions(teams)}
          value={teamId}
          onChange={setTeamId}
        />
        <SelectFilter
          label="Stream"
          allLabel="All streams"
          options={listEnumOptions(STREAM_DISPLAYS)}
          value={stream}
          onChange={setStream}
        />
      </div>
      <AsyncBoundary key={JSON.stringify(query)}>
        <StatisticsReport query={query} />
        <Exports query={query} />
      </AsyncBoundary>
    </>
  );
}
