import { computeDistanceMeters, type Position, type Report } from '@fillway/core';
import { useSuspenseQuery } from '@tanstack/react-query';
import { MdDeleteOutline, MdPlace } from 'react-icons/md';
import { containersQuery } from '../../api/containerSync';
import { BackdropLayer } from '../../components/map/BackdropLayer';
import { MapMarker } from '../../components/map/MapMarker';
import { MapView } from '../../components/map/MapView';
import { formatNumber, joinDetails } from '../../utils/format';

export function RelocationMap({ report, newPosition }: { report: Report; newPosition: Position }) {
  const { containersById } = useSuspenseQuery(containersQuery).data;
  // Resolving moves the container, so its stored position is then no longer the old one.
  const oldPosition = report.status === 'resolved' ? undefined : containersById.get(report.containerId);
  const distanceText =
    oldPosition && `${formatNumber(Math.round(computeDistanceMeters(oldPosition, newPosition)))} m away`;

  return (
    <MapView
      label="Map of the new position"
      fitPositions={[newPosition, oldPosition ?? newPosition]}
      maxFitZoom={18}
    >
      <BackdropLayer />
      {oldPosition && <MapMarker position={oldPosition} icon={MdDeleteOutline} label="On record" />}
      <MapMarker position={newPosition} icon={MdPlace} label={joinDetails('Reported', distanceText)} />
    </MapView>
  );
}
