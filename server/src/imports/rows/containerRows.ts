import { type ContainerItem, containerItemSchema, type Position, type Stream } from '@fillway/core';
import { createStreamParser } from '../cells/streams';
import { getCell, type Row } from '../formats/table';
import { RowRejection } from '../importErrors';
import { readNumber, requireFillUnit } from './numericFields';
import { createPositionReader, requirePositionColumns } from './positionFields';
import {
  createCellRejection,
  createUniquenessCheck,
  readCell,
  readId,
  readText,
  requireColumn,
  type RowParser,
  type RowSource,
  validateItem,
} from './rowFields';

const CLEARABLE_FIELDS = ['address', 'sensorId', 'emptyDistanceMm', 'fullDistanceMm'] as const;
/** A smaller number is a volume in cubic metres or yards. */
const MIN_CAPACITY_L = 10;
/** "T/K" means "to come". */
const PLACEHOLDER_ADDRESS_PATTERN = /^unknown$|\b(?:tbd|t\/k)$/i;

function requireContainerColumns(source: RowSource): void {
  const { mapping, query } = source;
  // A sheet of sensor settings needs no position, but a file that serves only an id has an unrecognised one.
  const isUpdateSheet = mapping.size > 1 && (mapping.has('externalId') || mapping.has('sensorId'));
  if (!isUpdateSheet || mapping.has('lat') || mapping.has('lng')) requirePositionColumns(source);
  if (query.removeMissing) requireColumn(source, ['externalId', 'lat', 'position']);
  if (query.trashValues || query.recyclingValues) requireColumn(source, ['stream']);
  requireFillUnit(source, 'dueThresholdPct');
}

/** Several containers can share a position, so the id includes the occurrence index. */
function createPositionIdGenerator(): (position: Position) => string {
  const occurrenceCounts = new Map<string, number>();
  return ({ lat, lng }) => {
    const key = `${lat.toFixed(6)},${lng.toFixed(6)}`;
    const occurrenceCount = (occurrenceCounts.get(key) ?? 0) + 1;
    occurrenceCounts.set(key, occurrenceCount);
    return `${key}#${occurrenceCount}`;
  };
}

function createStreamReader(source: RowSource): (row: Row) => Stream | undefined {
  const parseStream = createStreamParser(source.query);
  return (row) => {
    const cell = readCell(source, row, 'stream');
    if (cell === undefined) return undefined;
    const stream = parseStream(cell);
    if (stream !== undefined) return stream;
    throw createCellRejection(
      source,
      row,
      'stream',
      'is not trash or recycling; list it in trashValues or recyclingValues',
    );
  };
}

function readAddress(source: RowSource, row: Row): string | undefined {
  const address = readText(source, row, 'address');
  return address !== undefined && PLACEHOLDER_ADDRESS_PATTERN.test(address) ? undefined : address;
}

function readCapacity(source: RowSource, row: Row): number | undefined {
  const capacityL = readNumber(source, row, 'capacityL');
  if (capacityL === undefined) return undefined;
  if (capacityL < MIN_CAPACITY_L) {
    const problem = `is under ${MIN_CAPACITY_L} litres; add the unit if it is another one, as in "5 m3"`;
    throw createCellRejection(source, row, 'capacityL', problem);
  }
  // Gallons convert to fractions of a litre.
  return Math.round(capacityL);
}

/** In an exported file null is an empty cell; only in `{items}` does it ask to clear a field. */
function copyExplicitNulls({ table, mapping }: RowSource, row: Row, item: ContainerItem): void {
  if (!table.isItemList) return;
  for (const field of CLEARABLE_FIELDS) {
    const column = mapping.get(field);
    if (column !== undefined && getCell(row, column) === null) item[field] = null;
  }
}

export function createContainerRowParser(source: RowSource): RowParser<ContainerItem> {
  requireContainerColumns(source);
  const readPosition = createPositionReader(source);
  const readStream = createStreamReader(source);
  const generatePositionId = createPositionIdGenerator();
  const assertUniqueExternalId = createUniquenessCheck(source, 'externalId');
  const assertUniqueSensorId = createUniquenessCheck(source, 'sensorId');

  /** Returns undefined for a row that only its sensorId identifies. */
  function readExternalId(row: Row): string | undefined {
    if (!source.mapping.has('externalId') && !source.table.isItemList) {
      const position = readPosition(row);
      if (position !== undefined) return generatePositionId(position);
      // removeMissing compares externalIds, so it would retire the container of such a row.
      if (!source.query.removeMissing && readCell(source, row, 'sensorId') !== undefined) return undefined;
      throw new RowRejection(
        'externalId',
        'The row has no externalId, and no position from which to derive one.',
      );
    }
    const externalId = readId(source, row, 'externalId');
    if (externalId === undefined) throw createCellRejection(source, row, 'externalId', 'is missing');
    return externalId;
  }

  return (row, rowNumber) => {
    const externalId = readExternalId(row);
    try {
      const item = validateItem(source, row, containerItemSchema, {
        externalId,
        label: readText(source, row, 'label'),
        stream: readStream(row),
        address: readAddress(source, row),
        capacityL: readCapacity(source, row),
        dueThresholdPct: readNumber(source, row, 'dueThresholdPct'),
        sensorId: readId(source, row, 'sensorId'),
        emptyDistanceMm: readNumber(source, row, 'emptyDistanceMm'),
        fullDistanceMm: readNumber(source, row, 'fullDistanceMm'),
        ...readPosition(row),
      });
      copyExplicitNulls(source, row, item);
      if (externalId !== undefined) assertUniqueExternalId(externalId, rowNumber);
      if (item.sensorId) assertUniqueSensorId(item.sensorId, rowNumber);
      return { rowNumber, ...item };
    } catch (error) {
      if (error instanceof RowRejection) error.externalId = externalId;
      throw error;
    }
  };
}
