import { createRequire } from 'node:module';
import proj4 from 'proj4';
import { OptionRequiredError } from '../importErrors';
import { type Coordinates, isInDegreeRange } from './points';

interface EpsgEntry {
  name: string;
  proj4: string | null;
  wkt: string | null;
  bbox: [north: number, west: number, south: number, east: number];
}

export interface Projection {
  name: string;
  /** Returns WGS 84 degrees, or undefined when the coordinates cannot belong to this system. */
  convertCoordinates(coordinates: Coordinates): Coordinates | undefined;
}

/** Countries extend a grid zone beyond its nominal area, as Germany does with UTM zone 32. */
const AREA_MARGIN_DEGREES = 4;
const require = createRequire(import.meta.url);

function findEpsgEntry(epsg: number): EpsgEntry | undefined {
  try {
    return require(`epsg-index/s/${epsg}.json`) as EpsgEntry;
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'MODULE_NOT_FOUND') return undefined;
    throw error;
  }
}

/** Returns undefined when proj4 lacks the projection method or the datum shift. */
function createConverter(entry: EpsgEntry): proj4.Converter | undefined {
  // Grid shift files are not installed. From WKT, proj4 uses its own Helmert parameters for the datum.
  const needsGridFile = /\+nadgrids=[^@]/.test(entry.proj4 ?? '');
  const definition = needsGridFile ? entry.wkt : entry.proj4;
  if (!definition) return undefined;
  try {
    const source = new proj4.Proj(definition);
    return needsGridFile && !('datum_params' in source.datum) ? undefined : proj4(source, 'WGS84');
  } catch {
    return undefined;
  }
}

function isInArea([lng, lat]: Coordinates, [north, west, south, east]: EpsgEntry['bbox']): boolean {
  const isEastOfWestEdge = lng >= west - AREA_MARGIN_DEGREES;
  const isWestOfEastEdge = lng <= east + AREA_MARGIN_DEGREES;
  // west > east where the area crosses the antimeridian.
  const isInLongitude =
    west <= east ? isEastOfWestEdge && isWestOfEastEdge : isEastOfWestEdge || isWestOfEastEdge;
  return isInLongitude && lat >= south - AREA_MARGIN_DEGREES && lat <= north + AREA_MARGIN_DEGREES;
}

export function createProjection(epsg: number): Projection {
  const entry = findEpsgEntry(epsg);
  const converter = entry && createConverter(entry);
  if (entry === undefined || converter === undefined) {
    throw new OptionRequiredError(
      'epsg',
      `epsg ${epsg} is not a coordinate system that Fillway can convert. Check the code, or export the file in WGS 84.`,
      { field: 'epsg', value: epsg },
    );
  }
  const isGeographic = Boolean(entry.proj4?.includes('+proj=longlat'));
  return {
    name: `EPSG:${epsg} (${entry.name})`,
    convertCoordinates(coordinates) {
      if (isInDegreeRange(coordinates) !== isGeographic) return undefined;
      const degrees = converter.forward(coordinates);
      return isInArea(degrees, entry.bbox) ? degrees : undefined;
    },
  };
}
