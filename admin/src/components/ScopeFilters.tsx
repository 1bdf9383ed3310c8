import { useSuspenseQuery } from '@tanstack/react-query';
import { teamsQuery } from '../api/queries';
import { STREAM_DISPLAYS } from '../constants/displays';
import { useScopeParams } from '../hooks/useScopeParams';
import { listEntityOptions, listEnumOptions } from '../utils/options';
import { SelectFilter } from './Filters';

/** Edits the stream and zone that useScopeParams returns. */
export function ScopeFilters() {
  const { data: teams } = useSuspenseQuery(teamsQuery);
  const { stream, setStream, teamId, setTeamId } = useScopeParams();
  return (
    <>
      <SelectFilter
        label="Stream"
        allLabel="All streams"
        options={listEnumOptions(STREAM_DISPLAYS)}
        value={stream}
        onChange={setStream}
      />
      <SelectFilter
        label="Zone"
        allLabel="All zones"
        options={listEntityOptions(teams)}
        value={teamId}
        onChange={setTeamId}
      />
    </>
  );
}
