import type { Position } from '@fillway/core';
import { useTranslation } from 'react-i18next';
import type { MapMarker } from '../components/map/mapTypes';
import type { LocalContainer } from '../stores/containerStore';

/** The registered and the reported position of a container, as far as each is known. */
export function useRelocationMarkers(
  container: LocalContainer | undefined,
  newPosition: Position | null,
): MapMarker[] {
  const { t } = useTranslation();
  const markers: MapMarker[] = [];
  if (container) {
    const { id, lat, lng, label, status } = container;
    markers.push({ id, lat, lng, label, icon: { kind: 'container', status } });
  }
  if (newPosition)
    markers.push({
      ...newPosition,
      id: 'new-position',
      label: t('reports.newPosition'),
      icon: { kind: 'target' },
    });
  return markers;
}
