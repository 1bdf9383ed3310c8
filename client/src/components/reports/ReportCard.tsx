import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { REPORT_TYPE_APPEARANCE } from '../../constants/appearance';
import { spacing } from '../../constants/theme';
import { useFailureMessage } from '../../hooks/useFailureMessage';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import type { ReportEntry } from '../../hooks/useReports';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { CardHeader } from '../CardHeader';
import { IconTile } from '../IconTile';
import { FailedItemActions } from '../sync/FailedItemActions';
import { Touchable } from '../Touchable';
import { ReportBadges } from './ReportBadges';

interface ReportCardProps {
  report: ReportEntry;
  /** Makes the card a list row, with a shortened description. */
  onPress?: () => void;
  onDiscarded?: () => void;
}

export function ReportCard({ report, onPress, onDiscarded }: ReportCardProps) {
  const { t } = useTranslation();
  const { formatAge } = useFormatters();
  const now = useNow();
  const getFailureMessage = useFailureMessage();
  const { queueItem } = report;

  const summary = (
    <>
      <CardHeader
        leading={<IconTile {...REPORT_TYPE_APPEARANCE[report.type]} />}
        title={`${t(`common.reportType.${report.type}`)} · ${report.containerLabel}`}
        subtitle={`${report.userName} · ${formatAge(report.createdAt, now)}`}
      />
      <AppText numberOfLines={onPress && 2}>{report.description}</AppText>
      <ReportBadges report={report} />
    </>
  );

  if (!queueItem?.failure) return <Card onPress={onPress}>{summary}</Card>;
  return (
    <Card>
      {onPress ? (
        <Touchable onPress={onPress} style={styles.summary}>
          {summary}
        </Touchable>
      ) : (
        summary
      )}
      <AppText variant="label" color="danger">
        {getFailureMessage(queueItem.failure)}
      </AppText>
      <FailedItemActions item={queueItem} onDiscarded={onDiscarded} />
    </Card>
  );
}

const styles = StyleSheet.create({ summary: { gap: spacing.md } });
