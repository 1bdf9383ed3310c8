import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { spacing } from '../../constants/theme';
import { useRouteCreation } from '../../hooks/useRouteCreation';
import { useUser, useUserServices } from '../../hooks/useServices';
import { AppText } from '../AppText';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

export function DueFooter() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useUser();
  const { route, trip } = useUserServices();
  const hasRoute = useStore(route.store, (state) => state.route !== null);
  const arrivedCount = useStore(trip.store, (state) => state.arrivedStops.length);
  const { canRouteAll, routeAllDue } = useRouteCreation();

  const openRoute = () => navigation.navigate('Route');

  return (
    <>
      {arrivedCount > 0 && (
        <Banner
          icon="map-pin"
          tone="primary"
          message={t('route.arrived', { count: arrivedCount })}
          onPress={openRoute}
        />
      )}
      <View style={styles.footer}>
        {role === 'supervisor' && (
          <Touchable
            aria-label={t('due.plans')}
            onPress={() => navigation.navigate('Plans')}
            style={styles.plansButton}
          >
            <Icon name="truck" tone="primary" />
            <AppText variant="caption" color="primary" maxFontSizeMultiplier={1.3}>
              {t('due.plans')}
            </AppText>
          </Touchable>
        )}
        <View style={styles.routeButtons}>
          <ButtonRow>
            <Button
              size="large"
              variant={hasRoute ? 'outlined' : 'filled'}
              icon={hasRoute ? undefined : 'navigation'}
              label={t('due.routeAll')}
              isDisabled={!canRouteAll}
              onPress={routeAllDue}
            />
            {hasRoute && <Button size="large" label={t('due.openRoute')} onPress={openRoute} />}
          </ButtonRow>
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', gap: spacing.sm },
  plansButton: { alignItems: 'center', justifyContent: 'center', gap: 2 },
  routeButtons: { flex: 1 },
});
