import type { Container, ContainerStatus } from '@fillway/core';
import { useMemo, useState } from 'react';
import { ACCENT_COLORS } from '../../constants/colors';
import { STATUS_DISPLAYS, STREAM_DISPLAYS } from '../../constants/displays';
import { formatAddress, formatPercent } from '../../utils/format';
import { Badge } from '../Badge';
import { Summary } from '../Summary';
import { DotLayer, type Dot } from './DotLayer';
import { MapPopup } from './MapPopup';

/** The most urgent status is drawn last, on top. */
const DRAWING_ORDER: ContainerStatus[] = ['offline', 'ok', 'collected', 'due', 'overflow'];
/** Size repeats what colour says, for users who cannot tell red from green. */
const DOT_SCALES: Partial<Record<ContainerStatus, number>> = { due: 1.3, overflow: 1.7 };
/** Containers often stand side by side, where no zoom level separates them. */
const MAX_POPUP_CONTAINER_COUNT = 3;

function createStatusDots(containers: Container[]): Dot[] {
  return DRAWING_ORDER.flatMap((status) => {
    const color = ACCENT_COLORS[STATUS_DISPLAYS[status].tone];
    return containers
      .filter((container) => container.status === status)
      .map(({ id, lat, lng }) => ({ id, lat, lng, color, scale: DOT_SCALES[status] }));
  });
}

export function ContainerLayer({ containers }: { containers: Container[] }) {
  const dots = useMemo(() => createStatusDots(containers), [containers]);
  const [selectedDots, setSelectedDots] = useState<Dot[]>([]);
  const selectedContainers = selectedDots
    .slice(0, MAX_POPUP_CONTAINER_COUNT)
    .flatMap((dot) => containers.find(({ id }) => id === dot.id) ?? []);

  return (
    <>
      <DotLayer dots={dots} onSelect={setSelectedDots} />
      {selectedContainers.length > 0 && (
        <MapPopup position={selectedContainers[0]} onClose={() => setSelectedDots([])}>
          {selectedContainers.map((container) => (
            <div key={container.id} className="map-popup-item">
              <Summary
                title={container.label}
                to={`/containers/${container.id}`}
                subtitle={formatAddress(container)}
              />
              <div className="actions">
                <Badge {...STATUS_DISPLAYS[container.status]} />
                <Badge {...STREAM_DISPLAYS[container.stream]} />
                <strong>{formatPercent(container.fillPct)}</strong>
              </div>
            </div>
          ))}
        </MapPopup>
      )}
    </>
  );
}
