import { getTileDirectory } from './graphStore';

/** An optional dependency. It is imported by variable so that the project type-checks without it. */
export const VALHALLA_PACKAGE = '@valhallajs/valhallajs';

/** Bounds the memory of one matrix request, which takes about 1 kB a pair. */
export const MAX_MATRIX_PAIR_COUNT = 100_000;

/** The methods of Valhalla's Actor that Fillway calls, with the response fields that it reads. */
export interface ValhallaActor {
  locate(query: object): Promise<{ edges: object[] }[]>;
  matrix(query: object): Promise<{ sources_to_targets: { durations: (number | null)[][] } }>;
  route(query: object): Promise<{ routes: { geometry: { coordinates: [lng: number, lat: number][] } }[] }>;
}

/** The package installs on every platform, and throws on import where it has no binary. */
export async function loadValhalla(): Promise<{ Actor: new (config: object) => ValhallaActor }> {
  try {
    return await import(VALHALLA_PACKAGE);
  } catch (cause) {
    throw new Error(
      `${VALHALLA_PACKAGE} cannot be loaded on ${process.platform}/${process.arch}; ` +
        'roads need it installed on linux/x64, linux/arm64 or darwin/arm64',
      { cause },
    );
  }
}

export function buildTileConfig(graphDirectory: string): object {
  return {
    logging: { type: 'std_out', color: false },
    mjolnir: {
      tile_dir: getTileDirectory(graphDirectory),
      include_bicycle: false,
      include_pedestrian: false,
      // With use_admin_db on and no admin database, tiles assume left-hand traffic.
      data_processing: { use_admin_db: false },
    },
  };
}

/** Valhalla requires every one of these keys, also for the services that Fillway never calls. */
export function buildActorConfig(graphDirectory: string): object {
  return {
    logging: { type: '' },
    mjolnir: { tile_dir: getTileDirectory(graphDirectory) },
    // One Dijkstra search per source is several times faster within a city than the default algorithm.
    thor: { source_to_target_algorithm: 'timedistancematrix' },
    loki: {
      actions: ['locate', 'route', 'sources_to_targets'],
      service_defaults: {
        radius: 0,
        minimum_reachability: 50,
        search_cutoff: 35_000,
        node_snap_tolerance: 5,
        street_side_tolerance: 5,
        street_side_max_distance: 1000,
        heading_tolerance: 60,
        mvt_min_zoom_road_class: [7, 7, 8, 11, 11, 12, 13, 14],
        mvt_cache_min_zoom: 11,
      },
    },
    meili: { default: { breakage_distance: 2000 } },
    service_limits: {
      truck: {
        max_distance: 400_000,
        max_locations: 2,
        max_matrix_distance: 400_000,
        max_matrix_location_pairs: MAX_MATRIX_PAIR_COUNT,
      },
      skadi: { max_shape: 750_000, min_resample: 10 },
      isochrone: {
        max_contours: 4,
        max_time_contour: 120,
        max_distance: 25_000,
        max_locations: 1,
        max_distance_contour: 200,
      },
      trace: {
        max_distance: 200_000,
        max_gps_accuracy: 100,
        max_search_radius: 100,
        max_shape: 16_000,
        max_alternates: 3,
        max_alternates_shape: 100,
      },
      max_exclude_locations: 50,
      max_exclude_polygons_length: 10_000,
      max_reachability: 100,
      max_radius: 200,
      max_alternates: 2,
    },
  };
}
