import { useTranslation } from 'react-i18next';
import type { LocalContainer } from '../../stores/containerStore';
import { MapCard } from '../map/MapCard';
import type { MapMarker } from '../map/mapTypes';
import { Section } from '../Section';
import { findReportedLocation } from './reportedLocation';

export function LocationCard({ container }: { container: LocalContainer }) {
  const { t } = useTranslation();
  const { id, lat, lng, label, address, status } = container;
  const markers: MapMarker[] = [{ id, lat, lng, label, icon: { kind: 'container', status } }];
  const reportedLocation = findReportedLocation(container.openReports);
  if (reportedLocation !== null) {
    markers.push({
      ...reportedLocation,
      id: 'reported',
      label: t('container.reportedPosition'),
      icon: { kind: 'target' },
    });
  }

  return (
    <Section title={t('container.location')} description={address ?? undefined}>
      <MapCard label={t('container.mapLabel', { label })} markers={markers} />
    </Section>
  );
}
