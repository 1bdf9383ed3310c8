import type { ContainerStatus, Position, Stream } from '@fillway/core';
import Supercluster from 'supercluster';
import type { MapBounds, SummaryStatus } from './mapTypes';

/** Native maps slow down above this many markers. */
export const MAX_MARKER_COUNT = 200;

/** Most urgent first. A cluster takes the first status that one of its containers has. */
const STATUS_PRIORITY: SummaryStatus[] = ['overflow', 'due', 'ok', 'offline'];

const TILE_SIZE_PX = 256;
const CLUSTER_RADIUS_PX = 40;
const CELL_SIZE_PX = 16;
const MAX_ZOOM = 22;

interface MapContainer extends Position {
  stream: Stream;
  status: ContainerStatus;
}

export interface ContainerCluster<Item> extends Position {
  containers: Item[];
  status: SummaryStatus;
}

export type MapFilter = SummaryStatus | Stream;
export type AreaCounts = Record<MapFilter, number>;

export interface VisibleArea<Item> {
  clusters: ContainerCluster<Item>[];
  counts: AreaCounts;
}

interface Viewport {
  bounds: MapBounds;
  widthPx: number;
}

interface GridCell<Item> {
  containers: Item[];
  priorityIndex: number;
}

function computeZoom({ bounds, widthPx }: Viewport): number {
  const zoom = Math.floor(Math.log2((360 * widthPx) / ((bounds.east - bounds.west) * TILE_SIZE_PX)));
  return Math.max(0, Math.min(MAX_ZOOM, zoom));
}

/** Merges neighbouring cells, at a lower zoom if that is needed to respect MAX_MARKER_COUNT. */
function mergeCells<Item extends MapContainer>(
  cells: GridCell<Item>[],
  zoom: number,
): ContainerCluster<Item>[] {
  const options = { minZoom: zoom, maxZoom: zoom, radius: CLUSTER_RADIUS_PX, extent: TILE_SIZE_PX };
  const index = new Supercluster<GridCell<Item>, object>(options).load(
    cells.map((cell) => ({
      type: 'Feature',
      properties: cell,
      geometry: { type: 'Point', coordinates: [cell.containers[0].lng, cell.containers[0].lat] },
    })),
  );
  const features = index.getClusters([-180, -90, 180, 90], zoom);
  if (features.length > MAX_MARKER_COUNT) return mergeCells(cells, zoom - 1);

  return features.map(({ geometry, properties }) => {
    const members =
      'cluster' in properties
        ? index.getLeaves(properties.cluster_id, Infinity).map((leaf) => leaf.properties)
        : [properties];
    return {
      lng: geometry.coordinates[0],
      lat: geometry.coordinates[1],
      containers: members.flatMap((cell) => cell.containers),
      status: STATUS_PRIORITY[Math.min(...members.map((cell) => cell.priorityIndex))],
    };
  });
}

/**
 * Counts the containers in the viewport, and clusters those whose status or stream equals `filter`.
 * One pass bins them into small grid cells and Supercluster receives only the cells, because indexing
 * every container at every zoom blocks a runtime without a JIT after each sync.
 */
export function clusterContainers<Item extends MapContainer>(
  containers: readonly Item[],
  viewport: Viewport,
  filter: MapFilter | null = null,
): VisibleArea<Item> {
  const { south, west, north, east } = viewport.bounds;
  const zoom = computeZoom(viewport);
  const columnCount = (TILE_SIZE_PX * 2 ** zoom) / CELL_SIZE_PX;
  const cellsPerDegree = columnCount / 360;
  const counts = { ok: 0, due: 0, overflow: 0, offline: 0, trash: 0, recycling: 0 };
  const cells = new Map<number, GridCell<Item>>();

  for (const container of containers) {
    const { lat, lng } = container;
    if (lat < south || lat > north || lng < west || lng > east) continue;
    const status = container.status === 'collected' ? 'ok' : container.status;
    counts[status] += 1;
    counts[container.stream] += 1;
    if (filter !== null && filter !== status && filter !== container.stream) continue;

    const cellKey = Math.floor(lat * cellsPerDegree) * columnCount + Math.floor(lng * cellsPerDegree);
    const priorityIndex = STATUS_PRIORITY.indexOf(status);
    const cell = cells.get(cellKey);
    if (cell === undefined) {
      cells.set(cellKey, { containers: [container], priorityIndex });
    } else {
      cell.containers.push(container);
      if (priorityIndex < cell.priorityIndex) cell.priorityIndex = priorityIndex;
    }
  }

  return { clusters: mergeCells([...cells.values()], zoom), counts };
}
