import { IMPORT_FIELDS, type ImportField, type ImportKind, type ImportQuery } from '@fillway/core';
import { parsePoint } from './cells/points';
import { normalizeName } from './cells/quantities';
import { createStreamParser } from './cells/streams';
import { findColumnUnit, getVerticalAxisName, matchColumnName } from './columnNames';
import { type Column, type HeaderScorer, listSampleValues, type Table } from './formats/table';
import { OptionRequiredError, quoteValue } from './importErrors';

interface MappedColumn extends Column {
  /** The unit that the column's name states. */
  unit: string | undefined;
}
export type ColumnMapping = Map<ImportField, MappedColumn>;

/** The columns that serve no field yet, with their normalised names. */
type UnusedColumns = Map<Column, string>;

export function createHeaderScorer(kind: ImportKind, query: ImportQuery): HeaderScorer {
  return (cells) => {
    const names = cells.map((cell) => normalizeName(String(cell)));
    const servedFields = IMPORT_FIELDS[kind].filter((field) => {
      const requestedName = query[`${field}Column`];
      return requestedName
        ? names.includes(normalizeName(requestedName))
        : names.some((name) => matchColumnName(field, name));
    });
    const hasAxisPair = names.map(getVerticalAxisName).some((name) => name && names.includes(name));
    return servedFields.length + (hasAxisPair ? 2 : 0);
  };
}

function getOnlyColumn(field: ImportField, columns: Column[]): Column | undefined {
  if (columns.length <= 1) return columns[0];
  const names = columns.map(({ name }) => quoteValue(name)).join(' and ');
  throw new OptionRequiredError(
    `${field}Column`,
    `The columns ${names} fit ${field} equally. Set ${field}Column, or rename one of them.`,
  );
}

function findRequestedColumn(table: Table, field: ImportField, requestedName: string): Column {
  const exactMatches = table.columns.filter(({ name }) => name === requestedName);
  const looseMatches = table.columns.filter(
    ({ name }) => normalizeName(name) === normalizeName(requestedName),
  );
  const column = getOnlyColumn(field, exactMatches) ?? getOnlyColumn(field, looseMatches);
  if (column !== undefined) return column;
  throw new OptionRequiredError(
    `${field}Column`,
    `${field}Column is ${quoteValue(requestedName)}, but the file has no such column. ${describeColumns(table)}`,
    { field: `${field}Column`, value: requestedName },
  );
}

function findColumnByName(
  table: Table,
  unusedColumns: UnusedColumns,
  field: ImportField,
): Column | undefined {
  const matches: { column: Column; rank: number }[] = [];
  for (const [column, name] of unusedColumns) {
    const match = matchColumnName(field, name);
    if (match !== undefined) matches.push({ column, rank: column.name === field ? -1 : match.rank });
  }
  if (matches.length <= 1) return matches[0]?.column;
  // GIS exports include every column of their schema, also those that nobody has filled.
  const filledMatches = matches.filter(({ column }) => listSampleValues(table, column).length > 0);
  const candidates = filledMatches.length > 0 ? filledMatches : matches;
  const bestRank = Math.min(...candidates.map(({ rank }) => rank));
  const bestColumns = candidates.filter(({ rank }) => rank === bestRank).map(({ column }) => column);
  return getOnlyColumn(field, bestColumns);
}

/** Returns the columns in which `parseCell` understands most of the sampled values. */
function filterColumnsByValues(
  table: Table,
  columns: Column[],
  parseCell: (cell: unknown) => unknown,
): Column[] {
  return columns.filter((column) => {
    const values = listSampleValues(table, column);
    return values.filter((value) => parseCell(value) !== undefined).length > values.length / 2;
  });
}

function findAxisColumns(unusedColumns: UnusedColumns): { x: Column; y: Column } | undefined {
  // The shortest names come first, so X and Y are preferred to MAPX and MAPY.
  const entries = [...unusedColumns].sort(([, first], [, second]) => first.length - second.length);
  for (const [x, xName] of entries) {
    const yName = getVerticalAxisName(xName);
    const yEntry = entries.find(([, name]) => name === yName);
    if (yEntry !== undefined) return { x, y: yEntry[0] };
  }
  return undefined;
}

/** A GeoJSON geometry outranks lat and lng columns, which outrank any other column of points. */
function findPointColumn(
  table: Table,
  unusedColumns: UnusedColumns,
  hasDegreeColumns: boolean,
): Column | undefined {
  const pointColumns = filterColumnsByValues(table, [...unusedColumns.keys()], parsePoint);
  const geometryColumn = pointColumns.find(({ name }) => name === 'geometry');
  if (geometryColumn !== undefined || hasDegreeColumns) return geometryColumn;
  if (pointColumns.length > 0 || findAxisColumns(unusedColumns)) return pointColumns[0];
  // Its cells are not points, and using it lets each row's error say so.
  return findColumnByName(table, unusedColumns, 'position');
}

export function describeColumns(table: Table): string {
  return `Its columns are: ${table.columns.map(({ name }) => quoteValue(name)).join(', ')}.`;
}

/** An `{items}` body is written against the API, so a property that names no field is ignored, not interpreted. */
function listCandidateColumns(table: Table, kind: ImportKind): Column[] {
  if (!table.isItemList) return table.columns;
  const fieldNames = IMPORT_FIELDS[kind].map(normalizeName);
  return table.columns.filter(({ name }) => fieldNames.includes(normalizeName(name)));
}

/** Assigns columns to fields: by `<field>Column` option, then by name, then by their values. */
export function mapColumns(table: Table, kind: ImportKind, query: ImportQuery): ColumnMapping {
  const mapping: ColumnMapping = new Map();
  if (table.columns.length === 0) return mapping;
  const unusedColumns: UnusedColumns = new Map(
    listCandidateColumns(table, kind).map((column) => [column, normalizeName(column.name)]),
  );
  const openFields = new Set<ImportField>(IMPORT_FIELDS[kind]);

  function assignColumn(field: ImportField, column: Column | undefined): void {
    if (column === undefined) return;
    mapping.set(field, { name: column.name, key: column.key, unit: findColumnUnit(field, column.name) });
    unusedColumns.delete(column);
    openFields.delete(field);
  }

  for (const field of openFields) {
    const requestedName = query[`${field}Column`];
    if (requestedName) assignColumn(field, findRequestedColumn(table, field, requestedName));
    else if (requestedName === '') openFields.delete(field);
  }
  for (const field of openFields) {
    if (field !== 'position') assignColumn(field, findColumnByName(table, unusedColumns, field));
  }

  if (openFields.has('position') && !query.latColumn && !query.lngColumn) {
    const hasDegreeColumns = mapping.has('lat') && mapping.has('lng');
    assignColumn('position', findPointColumn(table, unusedColumns, hasDegreeColumns));
  }
  if (mapping.has('position')) {
    mapping.delete('lat');
    mapping.delete('lng');
  } else if (openFields.has('lat') && openFields.has('lng')) {
    const axisColumns = findAxisColumns(unusedColumns);
    assignColumn('lng', axisColumns?.x);
    assignColumn('lat', axisColumns?.y);
  }

  if (openFields.has('stream')) {
    const streamColumns = filterColumnsByValues(table, [...unusedColumns.keys()], createStreamParser(query));
    assignColumn('stream', getOnlyColumn('stream', streamColumns));
  }
  // Beside a sensor column, a plain "id" numbers the readings and does not name a container.
  const isReadingId = kind === 'readings' && mapping.has('sensorId') && !query.externalIdColumn;
  if (isReadingId && /^(id|uuid|guid|globalid|objectid|fid)$/i.test(mapping.get('externalId')?.name ?? '')) {
    mapping.delete('externalId');
  }
  return mapping;
}
