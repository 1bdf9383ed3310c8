import { type ZoneItem, zoneItemSchema } from '@fillway/core';
import { type Coordinates, parseCoordinates } from '../cells/points';
import { isJsonObject } from '../formats/table';
import { createCoordinateConverter } from './positionFields';
import {
  createUniquenessCheck,
  readCell,
  readText,
  requireColumn,
  type RowParser,
  type RowSource,
  validateItem,
} from './rowFields';

/** A MultiPolygon nests polygons, rings and vertices. */
const MAX_NESTING_DEPTH = 3;

/** Leaves a malformed value as it is, for zoneItemSchema to report. */
function convertVertices(value: unknown, convert: (vertex: Coordinates) => Coordinates, depth = 0): unknown {
  const vertex = parseCoordinates(value);
  if (vertex !== undefined) return convert(vertex);
  if (!Array.isArray(value) || depth === MAX_NESTING_DEPTH) return value;
  return value.map((child) => convertVertices(child, convert, depth + 1));
}

function findFirstVertex(geometry: unknown): Coordinates | undefined {
  if (!isJsonObject(geometry) || !Array.isArray(geometry.coordinates)) return undefined;
  const vertexOrRing = geometry.coordinates[0]?.[0];
  return parseCoordinates(vertexOrRing) ?? parseCoordinates(vertexOrRing?.[0]);
}

export function createZoneRowParser(source: RowSource): RowParser<ZoneItem> {
  requireColumn(source, ['name']);
  requireColumn(source, ['zonePolygon']);
  const sampleVertices = source.table.sampleRows
    .map((row) => findFirstVertex(readCell(source, row, 'zonePolygon')))
    .filter((vertex) => vertex !== undefined);
  const convertCoordinates = createCoordinateConverter(source, ['zonePolygon'], sampleVertices);
  const assertUniqueName = createUniquenessCheck(source, 'name');

  return (row, rowNumber) => {
    const geometry = readCell(source, row, 'zonePolygon');
    const item = validateItem(source, row, zoneItemSchema, {
      name: readText(source, row, 'name'),
      zonePolygon: isJsonObject(geometry)
        ? { type: geometry.type, coordinates: convertVertices(geometry.coordinates, convertCoordinates) }
        : geometry,
    });
    assertUniqueName(item.name, rowNumber);
    return { rowNumber, ...item };
  };
}
