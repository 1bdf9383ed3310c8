import type { ImportField, Position } from '@fillway/core';
import { type Coordinates, isInDegreeRange, isProjected, parsePoint } from '../cells/points';
import { createProjection } from '../cells/projection';
import type { Row } from '../formats/table';
import { OptionRequiredError, quoteValue, RowRejection } from '../importErrors';
import { readNumber } from './numericFields';
import { createCellRejection, readCell, requireColumn, type RowSource } from './rowFields';

/**
 * Returns the converter from an upload's coordinates to WGS 84 degrees. Refuses the upload when most of
 * `samples` contradict the `epsg` option or its absence; a single outlier only rejects its row.
 */
export function createCoordinateConverter(
  { mapping, query }: RowSource,
  fields: ImportField[],
  samples: Coordinates[],
): (coordinates: Coordinates) => Coordinates {
  const projection = query.epsg === undefined ? undefined : createProjection(query.epsg);
  const columnNames = fields.map((field) => mapping.get(field)?.name);

  function describeMismatch([x, y]: Coordinates): string {
    const subject = `The coordinates ${x}, ${y} in ${columnNames.map(quoteValue).join(' and ')}`;
    return projection === undefined
      ? `${subject} are not degrees. Set epsg to the EPSG code of their coordinate system.`
      : `${subject} are outside the area of ${projection.name}. Correct epsg, or omit it for WGS 84 degrees.`;
  }

  const mismatches = samples.filter((sample) =>
    projection === undefined ? isProjected(sample) : projection.convertCoordinates(sample) === undefined,
  );
  if (mismatches.length > samples.length / 2) {
    const details = { field: fields[0], column: columnNames[0], value: mismatches[0][0] };
    throw new OptionRequiredError('epsg', describeMismatch(mismatches[0]), details);
  }

  return (coordinates) => {
    const degrees = projection === undefined ? coordinates : projection.convertCoordinates(coordinates);
    if (degrees === undefined || isProjected(degrees))
      throw new RowRejection(fields[0], describeMismatch(coordinates));
    return degrees;
  };
}

function readPointColumn(source: RowSource, row: Row): Coordinates | undefined {
  const cell = readCell(source, row, 'position');
  if (cell === undefined) return undefined;
  const coordinates = parsePoint(cell);
  if (coordinates === undefined)
    throw createCellRejection(
      source,
      row,
      'position',
      'is not a WKT or GeoJSON point with numeric coordinates',
    );
  return coordinates;
}

function readAxisColumns(source: RowSource, row: Row): Coordinates | undefined {
  const y = readNumber(source, row, 'lat');
  const x = readNumber(source, row, 'lng');
  if (x !== undefined && y !== undefined) return [x, y];
  if (x === undefined && y === undefined) return undefined;
  throw createCellRejection(source, row, y === undefined ? 'lat' : 'lng', 'is missing');
}

function readCoordinates(source: RowSource, row: Row): Coordinates | undefined {
  const hasPointColumn = source.mapping.has('position');
  const coordinates = hasPointColumn ? readPointColumn(source, row) : readAxisColumns(source, row);
  if (!source.table.isItemList && coordinates?.every((coordinate) => coordinate === 0)) {
    throw new RowRejection(
      hasPointColumn ? 'position' : 'lat',
      'The position 0, 0 is a placeholder for an unknown position.',
    );
  }
  return coordinates;
}

function listSampleCoordinates(source: RowSource): Coordinates[] {
  return source.table.sampleRows.flatMap((row) => {
    try {
      const coordinates = readCoordinates(source, row);
      return coordinates === undefined ? [] : [coordinates];
    } catch {
      // The same error is reported with its row number when the row itself is parsed.
      return [];
    }
  });
}

export function requirePositionColumns(source: RowSource): void {
  requireColumn(source, ['lat', 'position']);
  requireColumn(source, ['lng', 'position']);
}

/** The reader returns undefined for a row that has no position. */
export function createPositionReader(source: RowSource): (row: Row) => Position | undefined {
  const hasPointColumn = source.mapping.has('position');
  const fields: ImportField[] = hasPointColumn ? ['position'] : ['lng', 'lat'];
  const convertCoordinates = createCoordinateConverter(source, fields, listSampleCoordinates(source));

  return (row) => {
    const coordinates = readCoordinates(source, row);
    if (coordinates === undefined) return undefined;
    const [lng, lat] = convertCoordinates(coordinates);
    if (hasPointColumn && !isInDegreeRange([lng, lat])) {
      throw new RowRejection(
        'position',
        `The point ${lng}, ${lat} is not a longitude followed by a latitude.`,
      );
    }
    return { lat, lng };
  };
}
