import { useNow } from '../hooks/useNow';
import { useOrganization } from '../hooks/useOrganization';
import { formatAge, formatDateTime } from '../utils/format';

/** In the organisation's time zone, whatever the browser's is. */
export function DateTime({ at }: { at: string }) {
  const { timeZone } = useOrganization();
  return <time dateTime={at}>{formatDateTime(at, timeZone)}</time>;
}

export function RelativeTime({ at }: { at: string | null }) {
  const { timeZone } = useOrganization();
  const now = useNow();
  if (at === null) return <span className="muted">never</span>;
  return (
    <time dateTime={at} title={formatDateTime(at, timeZone)}>
      {formatAge(at, now)}
    </time>
  );
}
