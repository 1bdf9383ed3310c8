import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useFailureMessage } from '../../hooks/useFailureMessage';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import type { QueueItem } from '../../stores/queueStore';
import { AppText } from '../AppText';
import { SyncBadge } from '../Badge';
import { Card } from '../Card';
import { FailedItemActions } from './FailedItemActions';

export function QueueItemCard({ item }: { item: QueueItem }) {
  const { t } = useTranslation();
  const { formatRecentTime } = useFormatters();
  const now = useNow();
  const getFailureMessage = useFailureMessage();

  return (
    <Card>
      <View accessible style={styles.summary}>
        <View style={styles.heading}>
          <AppText variant="strong" style={styles.label}>
            {item.containerLabel}
          </AppText>
          <SyncBadge syncState={item.syncState} />
        </View>
        <AppText variant="detail" color="secondary">
          {t(`sync.kind.${item.kind}`)} · {formatRecentTime(item.queuedAt, now)}
        </AppText>
        {item.failure !== null && (
          <AppText variant="label" color="danger">
            {getFailureMessage(item.failure)}
          </AppText>
        )}
        {item.failure === null && item.attemptCount > 0 && (
          <AppText variant="detail" color="warning">
            {t('sync.attempts', { count: item.attemptCount })}
          </AppText>
        )}
      </View>
      {item.syncState === 'failed' && <FailedItemActions item={item} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 2 },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  label: { flexGrow: 1, flexBasis: 170 },
});
