import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useUserServices } from '../../hooks/useServices';
import type { RouteStop } from '../../stores/routeStore';
import { MenuCard, MenuRow } from '../MenuRow';
import { Sheet } from '../Sheet';
import type { RouteSheetState } from './routeSheetState';

interface StopMenuSheetProps {
  stop: RouteStop;
  onOpenSheet: (sheet: RouteSheetState) => void;
  onClose: () => void;
}

export function StopMenuSheet({ stop, onOpenSheet, onClose }: StopMenuSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { route, trip } = useUserServices();
  const { containerId } = stop;

  function closeAndRun(action: () => unknown) {
    onClose();
    action();
  }

  const removeRow = (
    <MenuRow
      icon="minus-circle"
      tone="danger"
      label={t('route.stop.remove')}
      trailing={null}
      onPress={() => closeAndRun(() => route.removeStop(stop.id))}
    />
  );

  return (
    <Sheet title={stop.label} subtitle={stop.address ?? undefined} onClose={onClose}>
      {containerId === null ? (
        <MenuCard>
          <MenuRow
            icon="check-circle"
            label={t('route.finishDisposal')}
            trailing={null}
            onPress={() => closeAndRun(() => trip.finishDisposalVisit(stop.id))}
          />
          {removeRow}
        </MenuCard>
      ) : (
        <MenuCard>
          <MenuRow
            icon="check-circle"
            label={t('collection.markCollected')}
            onPress={() => onOpenSheet({ type: 'collect', stop })}
          />
          <MenuRow
            icon="skip-forward"
            tone="warning"
            label={t('route.skip.title')}
            onPress={() => onOpenSheet({ type: 'skip', stop })}
          />
          <MenuRow
            icon="info"
            tone="info"
            label={t('route.stop.details')}
            onPress={() => closeAndRun(() => navigation.navigate('ContainerDetail', { containerId }))}
          />
          {removeRow}
        </MenuCard>
      )}
    </Sheet>
  );
}
