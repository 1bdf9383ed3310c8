import type { LocalContainer } from '../../stores/containerStore';
import type { DueFilters } from '../../stores/dueStore';

/** Search ignores letter case and accents. */
function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Every word of `searchText` must occur in the label or the address. */
export function filterContainers(
  containers: readonly LocalContainer[],
  { stream, teamId, alertType, searchText }: DueFilters,
): readonly LocalContainer[] {
  const words = normalizeText(searchText).match(/\S+/g);
  let matches = containers;
  if (stream !== null) matches = matches.filter((container) => container.stream === stream);
  if (teamId !== null) matches = matches.filter((container) => container.teamId === teamId);
  if (alertType !== null) matches = matches.filter((container) => container.alertTypes.includes(alertType));
  if (words === null) return matches;
  return matches.filter(({ label, address }) => {
    const text = normalizeText(`${label} ${address ?? ''}`);
    return words.every((word) => text.includes(word));
  });
}
