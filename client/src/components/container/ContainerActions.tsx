import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { radii, spacing } from '../../constants/theme';
import { useHasFix } from '../../hooks/usePosition';
import { useRouteCreation } from '../../hooks/useRouteCreation';
import { useUserServices } from '../../hooks/useServices';
import { createStylesHook } from '../../hooks/useTheme';
import type { LocalContainer } from '../../stores/containerStore';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { Touchable } from '../Touchable';
import { DestinationSheet } from './DestinationSheet';
import { findReportedLocation } from './reportedLocation';

interface ActionTileProps {
  icon: IconName;
  label: string;
  isDisabled?: boolean;
  onPress: () => void;
}

function ActionTile({ icon, label, isDisabled, onPress }: ActionTileProps) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} disabled={isDisabled} onPress={onPress} style={styles.tile}>
      <Icon name={icon} tone="primary" />
      <AppText variant="caption" color="primary" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

export function ContainerActions({ container }: { container: LocalContainer }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { guidance, route } = useUserServices();
  const { addStop } = useRouteCreation();
  const hasFix = useHasFix();
  const isOnRoute = useStore(route.store, (state) =>
    state.route?.pendingStops.some((stop) => stop.containerId === container.id),
  );
  const [isChoosingDestination, setIsChoosingDestination] = useState(false);
  const reportedLocation = findReportedLocation(container.openReports);

  function handleNavigate() {
    if (reportedLocation === null) void guidance.openGuidance(container);
    else setIsChoosingDestination(true);
  }

  return (
    <View style={styles.row}>
      <ActionTile
        icon="navigation"
        label={t('container.navigate')}
        isDisabled={!hasFix}
        onPress={handleNavigate}
      />
      {isOnRoute ? (
        <ActionTile
          icon="list"
          label={t('due.openRoute')}
          onPress={() => navigation.navigate('Route', undefined, { pop: true })}
        />
      ) : (
        <ActionTile
          icon="plus-circle"
          label={t('container.addToRoute')}
          isDisabled={!hasFix}
          onPress={() => addStop(container)}
        />
      )}
      <ActionTile
        icon="flag"
        label={t('container.reportProblem')}
        onPress={() => navigation.navigate('ReportProblem', { containerId: container.id })}
      />
      {isChoosingDestination && reportedLocation !== null && (
        <DestinationSheet
          registeredLocation={container}
          reportedLocation={reportedLocation}
          onClose={() => setIsChoosingDestination(false)}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ tones }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    minWidth: '28%',
    maxWidth: '100%',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radii.input,
    backgroundColor: tones.primary.tint,
  },
  label: { textAlign: 'center' },
}));
