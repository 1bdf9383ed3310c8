import type { ContainerStatus, Position } from '@fillway/core';

export interface MapBounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

/** A collected container needs no work, so summaries and clusters count it as `ok`. */
export type SummaryStatus = Exclude<ContainerStatus, 'collected'>;

export type MarkerIcon =
  | { kind: 'container'; status: ContainerStatus }
  | { kind: 'cluster'; status: SummaryStatus; containerCount: number }
  | { kind: 'stop'; stopNumber: number }
  | { kind: 'depot' | 'disposal' | 'target' };

export interface MapMarker extends Position {
  id: string;
  /** What a screen reader says for the marker. */
  label: string;
  icon: MarkerIcon;
}

interface MapLine {
  id: string;
  path: Position[];
  color: string;
}

export interface MapViewProps {
  /** The area shown first. The camera moves again whenever a different object is passed. */
  cameraBounds: MapBounds;
  markers: MapMarker[];
  lines?: MapLine[];
  /** Enables panning and zooming. */
  isInteractive?: boolean;
  /** Shows the position of the device. */
  userPosition?: Position | null;
  onMarkerPress?: (markerId: string) => void;
  onMapPress?: (position: Position) => void;
  /** Receives the visible area each time the camera stops. */
  onBoundsChange?: (bounds: MapBounds) => void;
}
