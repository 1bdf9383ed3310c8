import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useFormatters } from '../../hooks/useFormatters';
import { useUserServices } from '../../hooks/useServices';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Sheet } from '../Sheet';

/** Opens by itself when no installed app accepted a destination. */
export function CoordinatesSheet() {
  const { t } = useTranslation();
  const { guidance } = useUserServices();
  const { formatCoordinates } = useFormatters();
  const destination = useStore(guidance.store, (state) => state.unhandledDestination);
  if (destination === null) return null;

  return (
    <Sheet title={t('route.coordinates.title')} onClose={guidance.dismissUnhandledDestination}>
      <AppText color="secondary">{t('route.coordinates.hint')}</AppText>
      <Card>
        <AppText variant="title" selectable style={styles.coordinates}>
          {formatCoordinates(destination)}
        </AppText>
      </Card>
    </Sheet>
  );
}

const styles = StyleSheet.create({ coordinates: { textAlign: 'center' } });
