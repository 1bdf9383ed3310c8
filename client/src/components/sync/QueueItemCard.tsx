import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useFailureMessage } from '../../hooks/useFailureMessage';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { useQueueActions } from '../../hooks/useQueueActions';
import { isRetryable, type QueueItem } from '../../stores/queueStore';
import { AppText } from '../AppText';
import { SyncBadge } from '../Badge';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { Card } from '../Card';

export function QueueItemCard({ item }: { item: QueueItem }) {
  const { t } = useTranslation();
  const { formatRecentTime } = useFormatters();
  const now = useNow();
  const getFailureMessage = useFailureMessage();
  const { retryItem, discardItem } = useQueueActions();
  const kindName = t(`sync.kind.${item.kind}`);
  const title = `${kindName}, ${item.containerLabel}`;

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
          {kindName} · {formatRecentTime(item.queuedAt, now)}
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
      {item.syncState === 'failed' && (
        <ButtonRow>
          <Button
            variant="outlined"
            tone="danger"
            label={t('common.discard')}
            accessibilityLabel={t('sync.discardItem', { title })}
            onPress={() => discardItem(item.id)}
          />
          {isRetryable(item) && (
            <Button
              variant="tinted"
              label={t('common.retry')}
              accessibilityLabel={t('sync.retryItem', { title })}
              onPress={() => retryItem(item.id)}
            />
          )}
        </ButtonRow>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 2 },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  label: { flexGrow: 1, flexBasis: 170 },
});
