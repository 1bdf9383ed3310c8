import { LIMITS } from '@fillway/core';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { Appearance } from '../../constants/appearance';
import { spacing } from '../../constants/theme';
import { useUserServices } from '../../hooks/useServices';
import type { FinishedStop, Route } from '../../stores/routeStore';
import { AppText } from '../AppText';
import { Banner } from '../Banner';
import { MenuCard, MenuRow } from '../MenuRow';
import { Section } from '../Section';

const OUTCOME_APPEARANCE: Record<FinishedStop['outcome'], Appearance> = {
  done: { icon: 'check', tone: 'primary' },
  skipped: { icon: 'skip-forward', tone: 'warning' },
};

/** The count of later stops, and the latest finished stops, through which a collection can be undone. */
export function RouteListFooter({ route }: { route: Route }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const laterStopCount = useStore(useUserServices().route.store, (state) => state.laterStopCount);
  const recentStops = route.finishedStops.slice(-LIMITS.routeStopCount).reverse();

  return (
    <View style={styles.footer}>
      {laterStopCount > 0 && (
        <Banner
          icon="more-horizontal"
          tone="neutral"
          message={t('route.laterStops', { count: laterStopCount })}
        />
      )}
      {route.pendingStops.length > 1 && (
        <AppText variant="detail" color="secondary" style={styles.hint}>
          {t('route.reorderHint')}
        </AppText>
      )}
      {recentStops.length > 0 && (
        <Section title={t('route.finished')}>
          <MenuCard>
            {recentStops.map(({ id, containerId, label, outcome }) => (
              <MenuRow
                key={id}
                {...OUTCOME_APPEARANCE[outcome]}
                label={label}
                detail={t(`route.outcome.${outcome}`)}
                onPress={
                  containerId === null
                    ? undefined
                    : () => navigation.navigate('ContainerDetail', { containerId })
                }
              />
            ))}
          </MenuCard>
        </Section>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.md, paddingHorizontal: spacing.page, paddingBottom: spacing.page },
  hint: { textAlign: 'center' },
});
