import type { ImportField } from '@fillway/core';
import { normalizeName, type Quantity, UNITS } from './cells/quantities';

function combineWords(prefixes: string, suffixes: string): string {
  return prefixes
    .split(' ')
    .flatMap((prefix) => suffixes.split(' ').map((suffix) => prefix + suffix))
    .join(' ');
}

const CONTAINER_NOUNS = 'container bin litterbin basket barrel can receptacle dumpster asset';
/** GIS exports renumber these columns, so any other id is preferred. */
const ROW_NUMBER_NAMES = 'objectid fid featureid';

/** Space-separated normalised column names, in order of preference. A unit may follow: "depth_cm". */
const COLUMN_NAMES: Record<ImportField, string> = {
  externalId: `externalid ${combineWords(CONTAINER_NOUNS, 'id no nr number code ref')} container bin globalid guid uuid gisid id identifier ${ROW_NUMBER_NAMES}`,
  sensorId: 'sensorid deveui deviceeui eui deviceid sensorserial',
  label: `label ${combineWords(CONTAINER_NOUNS, 'label name')} name nombre nom bezeichnung`,
  stream: 'stream wastestream wastetype wastekind storedwastekind wastefraction',
  lat: 'lat latitude latitud breitengrad',
  lng: 'lng lon long longitude longitud langengrad',
  position: 'geometry wkt thegeom geom point',
  address: 'address fulladdress fulladdr streetaddress addr direccion adresse adres locationdescription',
  capacityL: 'capacity volume capacidad volumen',
  dueThresholdPct: 'duethreshold threshold',
  emptyDistanceMm: 'emptydistance depth containerdepth bindepth',
  fullDistanceMm: 'fulldistance',
  at: 'at timestamp datetime measuredat observedat recordedat readingtime receivedat unixtime date time ts',
  fillPct: 'fill filllevel fullness percentfull pctfull',
  distanceMm: 'distance ullage',
  overflow: 'overflow isoverflow overflowing',
  temperatureC: 'temperature temp',
  tiltDeg: 'tilt tiltangle angle',
  rodentEvent: 'rodentevent rodent',
  // A column named only "battery" holds volts as often as percent.
  batteryPct: 'batterypct batterypercent batterypercentage batterylevel',
  name: `name ${combineWords('zone team district neighborhood neighbourhood ward area', 'name')} nombre nom label zone team district neighborhood neighbourhood ward`,
  zonePolygon: 'zonepolygon geometry',
};

export const FIELD_QUANTITIES = {
  lat: 'angle',
  lng: 'angle',
  capacityL: 'volume',
  dueThresholdPct: 'percentage',
  emptyDistanceMm: 'length',
  fullDistanceMm: 'length',
  fillPct: 'percentage',
  distanceMm: 'length',
  temperatureC: 'temperature',
  tiltDeg: 'angle',
  batteryPct: 'percentage',
} as const satisfies Partial<Record<ImportField, Quantity>>;
export type NumericField = keyof typeof FIELD_QUANTITIES;

export function listUnitNames(field: ImportField): string[] {
  if (field === 'at') return ['utc', 'ms'];
  return field in FIELD_QUANTITIES ? [...UNITS[FIELD_QUANTITIES[field as NumericField]].keys()] : [];
}

interface NameMatch {
  /** Lower is preferred. */
  rank: number;
  unit: string | undefined;
}

function indexColumnNames(field: ImportField): Map<string, NameMatch> {
  const units = [undefined, ...listUnitNames(field)];
  const names = COLUMN_NAMES[field].split(' ');
  return new Map(names.flatMap((name, rank) => units.map((unit) => [name + (unit ?? ''), { rank, unit }])));
}

const NAME_INDEXES = new Map(
  (Object.keys(COLUMN_NAMES) as ImportField[]).map((field) => [field, indexColumnNames(field)]),
);

export function matchColumnName(field: ImportField, normalizedName: string): NameMatch | undefined {
  return NAME_INDEXES.get(field)?.get(normalizedName);
}

/** Returns the unit at the end of a column name: "ullage_cm", "Level (cm)", "levelCm", "DISTANCECM". */
export function findColumnUnit(field: ImportField, columnName: string): string | undefined {
  const match = matchColumnName(field, normalizeName(columnName));
  if (match !== undefined) return match.unit;
  const words = columnName.split(/[\s_([/-]+|(?<=[a-z])(?=[A-Z])/);
  const lastWord = normalizeName(words[words.length - 1]);
  return words.length > 1 && listUnitNames(field).includes(lastWord) ? lastWord : undefined;
}

/** Returns the name of the column that would pair with a horizontal axis: "irishx" gives "irishy". */
export function getVerticalAxisName(normalizedName: string): string | undefined {
  const pairedName = normalizedName.replace(/x(?=(coord|coordinate)?$)/, 'y').replace('easting', 'northing');
  return pairedName === normalizedName ? undefined : pairedName;
}
