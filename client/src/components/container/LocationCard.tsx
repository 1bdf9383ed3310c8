import { useTranslation } from 'react-i18next';
import { useRelocationMarkers } from '../../hooks/useRelocationMarkers';
import type { LocalContainer } from '../../stores/containerStore';
import { MapCard } from '../map/MapCard';
import { Section } from '../Section';
import { findReportedLocation } from './reportedLocation';

export function LocationCard({ container }: { container: LocalContainer }) {
  const { t } = useTranslation();
  const { label, address, openReports } = container;
  const markers = useRelocationMarkers(container, findReportedLocation(openReports));

  return (
    <Section title={t('container.location')} description={address ?? undefined}>
      <MapCard label={t('container.mapLabel', { label })} markers={markers} />
    </Section>
  );
}
