import { StyleSheet, View } from 'react-native';
import type { Appearance } from '../../constants/appearance';
import { spacing } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { AppText } from '../AppText';
import { IconTile } from '../IconTile';

interface HistoryEntryProps extends Appearance {
  title: string;
  at: string;
  detail?: string | null;
  /** What the author wrote. */
  note: string | null;
}

/** A collection, a skip or a report of one container. */
export function HistoryEntry({ icon, tone, title, at, detail, note }: HistoryEntryProps) {
  const { formatAge } = useFormatters();
  const now = useNow();
  return (
    <View accessible style={styles.entry}>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.text}>
        <AppText variant="strong">{title}</AppText>
        <AppText variant="detail" color="secondary">
          {[formatAge(at, now), detail].filter(Boolean).join(' · ')}
        </AppText>
        {note !== null && <AppText style={styles.note}>{note}</AppText>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1 },
  note: { marginTop: spacing.xs },
});
