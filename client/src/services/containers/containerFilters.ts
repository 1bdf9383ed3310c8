import { createNormalizedTextMatcher, normalizeTexts } from '@fillway/core';
import type { LocalContainer } from '../../stores/containerStore';
import type { DueFilters } from '../../stores/dueStore';

/** Normalising every label and address at each keystroke would take several frames. */
const normalizedTexts = new WeakMap<LocalContainer, string>();

function getNormalizedText(container: LocalContainer): string {
  let text = normalizedTexts.get(container);
  if (text === undefined) {
    text = normalizeTexts(container.label, container.address);
    normalizedTexts.set(container, text);
  }
  return text;
}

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
  const matchesText = createNormalizedTextMatcher(searchText);
  return matches.filter((container) => matchesText(getNormalizedText(container)));
}

/** The first `maxCount` candidates whose label and address match `searchText`. */
export function searchContainers(
  containers: readonly LocalContainer[],
  searchText: string,
  maxCount: number,
  isCandidate: (container: LocalContainer) => boolean,
): LocalContainer[] {
  const matchesText = createNormalizedTextMatcher(searchText);
  const matches: LocalContainer[] = [];
  for (let index = 0; index < containers.length && matches.length < maxCount; index++) {
    const container = containers[index];
    if (matchesText(getNormalizedText(container)) && isCandidate(container)) matches.push(container);
  }
  return matches;
}
