import { computeHoursUntilDue, type Container } from '@fillway/core';
import { useNow } from '../../hooks/useNow';
import { useOrganization } from '../../hooks/useOrganization';
import { formatCount } from '../../utils/format';

/** The returned function gives null for a container that has no forecast. */
export function useForecastText(): (container: Container) => string | null {
  const { sensorTimeoutHours } = useOrganization();
  const now = useNow();
  return (container) => {
    const hours = computeHoursUntilDue(container, sensorTimeoutHours, now);
    if (hours === null) return null;
    return `Due in about ${hours < 48 ? formatCount(hours, 'hour') : formatCount(Math.round(hours / 24), 'day')}`;
  };
}
