import { createTextMatcher } from '@fillway/core';
import type { LocalContainer } from '../../stores/containerStore';
import type { DueFilters } from '../../stores/dueStore';

/** An unset filter costs no pass over `containers`, which are filtered at every position update. */
export function filterContainers(
  containers: readonly LocalContainer[],
  { stream, teamId, alertType, searchText }: DueFilters,
): readonly LocalContainer[] {
  let matches = containers;
  if (stream !== null) matches = matches.filter((container) => container.stream === stream);
  if (teamId !== null) matches = matches.filter((container) => container.teamId === teamId);
  if (alertType !== null) matches = matches.filter((container) => container.alertTypes.includes(alertType));
  if (searchText === '') return matches;
  const matchesText = createTextMatcher(searchText);
  return matches.filter(({ label, address }) => matchesText(label, address));
}
