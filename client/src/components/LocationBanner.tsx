import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useHasFix } from '../hooks/usePosition';
import { useServices, useUserServices } from '../hooks/useServices';
import { isLocationAvailable } from '../services/positionService';
import { Banner } from './Banner';

/** Says why distances or arrival detection are unavailable. Renders nothing while they work. */
export function LocationBanner() {
  const { t } = useTranslation();
  const { device } = useServices();
  const { position } = useUserServices();
  const access = useStore(position.store, (state) => state.access);
  const hasFix = useHasFix();

  if (access === null) return null;
  if (!isLocationAvailable(access)) {
    return (
      <Banner
        icon="map-pin"
        tone="info"
        message={t('due.location.enable')}
        onPress={position.enableLocation}
      />
    );
  }
  if (!access.isPrecise) {
    return (
      <Banner
        icon="map-pin"
        tone="info"
        message={t('due.location.approximate')}
        onPress={device.openSettings}
      />
    );
  }
  return hasFix ? null : <Banner icon="crosshair" tone="neutral" message={t('due.location.searching')} />;
}
