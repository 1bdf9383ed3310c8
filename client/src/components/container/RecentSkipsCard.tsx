import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { QUERY_ROOTS } from '../../api/queryRoots';
import { SKIP_REASON_ICONS } from '../../constants/appearance';
import { useUserServices } from '../../hooks/useServices';
import { Card } from '../Card';
import { Section } from '../Section';
import { HistoryEntry } from './HistoryEntry';

const RECENT_SKIP_COUNT = 3;

/** For supervisors. Renders nothing unless a crew has skipped the container. */
export function RecentSkipsCard({ containerId }: { containerId: string }) {
  const { t } = useTranslation();
  const { api } = useUserServices();
  const { data: page } = useQuery({
    queryKey: [QUERY_ROOTS.skips, containerId],
    queryFn: () => api.getSkipPage({ containerId, limit: RECENT_SKIP_COUNT }),
  });
  if (page === undefined || page.items.length === 0) return null;

  return (
    <Section title={t('container.skips')}>
      <Card>
        {page.items.map(({ id, reason, at, userName, note }) => (
          <HistoryEntry
            key={id}
            icon={SKIP_REASON_ICONS[reason]}
            tone="warning"
            title={t(`route.skip.reason.${reason}`)}
            at={at}
            detail={userName}
            note={note}
          />
        ))}
      </Card>
    </Section>
  );
}
