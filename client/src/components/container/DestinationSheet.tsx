import { useTranslation } from 'react-i18next';
import { REPORT_TYPE_APPEARANCE } from '../../constants/appearance';
import { useFormatters } from '../../hooks/useFormatters';
import { useUserServices } from '../../hooks/useServices';
import { MenuCard, MenuRow } from '../MenuRow';
import { Sheet } from '../Sheet';
import type { AddressedPosition } from './reportedLocation';

interface DestinationSheetProps {
  registeredLocation: AddressedPosition;
  reportedLocation: AddressedPosition;
  onClose: () => void;
}

export function DestinationSheet({ registeredLocation, reportedLocation, onClose }: DestinationSheetProps) {
  const { t } = useTranslation();
  const { guidance } = useUserServices();
  const { formatCoordinates } = useFormatters();

  function buildRowProps(location: AddressedPosition) {
    return {
      detail: location.address ?? formatCoordinates(location),
      onPress: () => {
        onClose();
        void guidance.openGuidance(location);
      },
    };
  }

  return (
    <Sheet title={t('container.navigate')} subtitle={t('container.navigateTitle')} onClose={onClose}>
      <MenuCard>
        <MenuRow
          {...REPORT_TYPE_APPEARANCE.relocated}
          label={t('container.reportedPosition')}
          {...buildRowProps(reportedLocation)}
        />
        <MenuRow
          icon="map-pin"
          tone="neutral"
          label={t('container.registeredPosition')}
          {...buildRowProps(registeredLocation)}
        />
      </MenuCard>
    </Sheet>
  );
}
