import { STREAMS, type Stream } from '@fillway/core';
import { useSuspenseQuery } from '@tanstack/react-query';
import { teamsQuery } from '../api/queries';
import { useSearchParam } from './useSearchParam';

interface ScopeParams {
  stream: Stream | undefined;
  setStream: (stream: Stream | undefined) => void;
  teamId: string | undefined;
  setTeamId: (teamId: string | undefined) => void;
}

/** The stream and zone to which the URL limits a page. */
export function useScopeParams(): ScopeParams {
  const teamIds = useSuspenseQuery(teamsQuery).data.map(({ id }) => id);
  const [stream, setStream] = useSearchParam('stream', STREAMS);
  const [teamId, setTeamId] = useSearchParam('teamId', teamIds);
  return { stream, setStream, teamId, setTeamId };
}
