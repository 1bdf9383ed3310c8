import { useTranslation } from 'react-i18next';
import { useRouteCreation } from '../../hooks/useRouteCreation';
import type { RouteStop } from '../../stores/routeStore';
import { MarkCollectedSheet } from '../container/MarkCollectedSheet';
import { ContainerSearchSheet } from '../ContainerSearchSheet';
import type { RouteSheetState } from './routeSheetState';
import { SkipSheet } from './SkipSheet';
import { StopMenuSheet } from './StopMenuSheet';

interface RouteSheetProps {
  sheet: RouteSheetState;
  pendingStops: readonly RouteStop[];
  onChange: (sheet: RouteSheetState | null) => void;
}

export function RouteSheet({ sheet, pendingStops, onChange }: RouteSheetProps) {
  const { t } = useTranslation();
  const { addStop } = useRouteCreation();
  const closeSheet = () => onChange(null);

  if (sheet.type === 'add') {
    const excludedIds = pendingStops.map((stop) => stop.id);
    return (
      <ContainerSearchSheet
        title={t('route.add.action')}
        excludedIds={excludedIds}
        onSelect={addStop}
        onClose={closeSheet}
      />
    );
  }
  if (sheet.type === 'menu')
    return <StopMenuSheet stop={sheet.stop} onOpenSheet={onChange} onClose={closeSheet} />;
  const ContainerSheet = sheet.type === 'collect' ? MarkCollectedSheet : SkipSheet;
  return <ContainerSheet key={sheet.stop.id} container={sheet.stop} onClose={closeSheet} />;
}
