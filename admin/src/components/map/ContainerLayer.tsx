import type { Container, ContainerStatus } from '@fillway/core';
import { useMemo, useState } from 'react';
import { ACCENT_COLORS, type Tone } from '../../constants/colors';
import { STATUS_DISPLAYS, STREAM_DISPLAYS } from '../../constants/displays';
import type { Shape } from '../../constants/shapes';
import { formatAddress, formatPercent } from '../../utils/format';
import { Badge } from '../Badge';
import { Summary } from '../Summary';
import type { Dot } from './dotDrawing';
import { DotLayer } from './DotLayer';
import { MapPopup } from './MapPopup';

interface StatusSymbol {
  label: string;
  statuses: ContainerStatus[];
  tone: Tone;
  shape: Shape;
  extraRadiusPx: number;
}

/** Most urgent first. Shape and size repeat the colour, for users who cannot tell red from green. */
export const STATUS_SYMBOLS: StatusSymbol[] = [
  { label: 'Overflow', statuses: ['overflow'], tone: 'red', shape: 'triangle', extraRadiusPx: 2.5 },
  { label: 'Due', statuses: ['due'], tone: 'amber', shape: 'square', extraRadiusPx: 0.6 },
  {
    label: 'OK or collected',
    statuses: ['ok', 'collected'],
    tone: 'green',
    shape: 'circle',
    extraRadiusPx: 0,
  },
  { label: 'Offline', statuses: ['offline'], tone: 'grey', shape: 'ring', extraRadiusPx: 0.3 },
];
/** Containers often stand side by side, where no zoom level separates them. */
const MAX_POPUP_CONTAINER_COUNT = 3;

/** The most urgent dots come last, so they are drawn on top. */
function createStatusDots(containers: Container[]): Dot[] {
  return STATUS_SYMBOLS.toReversed().flatMap(({ statuses, tone, shape, extraRadiusPx }) =>
    containers
      .filter(({ status }) => statuses.includes(status))
      .map(({ id, lat, lng }) => ({ id, lat, lng, color: ACCENT_COLORS[tone], shape, extraRadiusPx })),
  );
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
