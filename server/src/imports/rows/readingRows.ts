import { readingItemSchema, type SensorMessage } from '@fillway/core';
import { normalizeName } from '../cells/quantities';
import { joinDateAndTime, parseTimestamp } from '../cells/timestamps';
import { type Column, getCell, type Row } from '../formats/table';
import { OptionRequiredError, RowRejection } from '../importErrors';
import { readNumber, requireFillUnit } from './numericFields';
import {
  describeCell,
  readBoolean,
  readCell,
  readId,
  requireColumn,
  type RowParser,
  type RowSource,
  validateItem,
} from './rowFields';

/** What sensors report in place of a level. The other values of such a row still count. */
const NO_LEVEL_PATTERN = /^(?:no sensor|invalid reading|no echo)$/i;
const readingValuesSchema = readingItemSchema.omit({ at: true });

function requireReadingColumns(source: RowSource): void {
  requireColumn(source, ['externalId', 'sensorId']);
  requireColumn(source, ['at']);
  // Readings stored without their level would make a corrected import count as duplicates.
  if (source.query.fillPctColumn !== '') requireColumn(source, ['fillPct', 'distanceMm']);
  requireFillUnit(source, 'fillPct');
}

function findTimeOfDayColumn({ table, mapping }: RowSource): Column | undefined {
  const dateName = normalizeName(mapping.get('at')?.name ?? '');
  if (!dateName.endsWith('date')) return undefined;
  return table.columns.find(({ name }) => normalizeName(name) === dateName.replace(/date$/, 'time'));
}

function createTimestampReader(source: RowSource): (row: Row) => number {
  const { mapping, query, organizationTimeZone } = source;
  const timeZone = query.timeZone ?? (mapping.get('at')?.unit === 'utc' ? 'UTC' : organizationTimeZone);
  const options = { timeZone, dateOrder: query.dateOrder };
  const timeColumn = findTimeOfDayColumn(source);

  return (row) => {
    const dateCell = readCell(source, row, 'at');
    if (dateCell === undefined) throw new RowRejection('at', `${describeCell(source, 'at')} is missing.`);
    const cell = timeColumn ? joinDateAndTime(dateCell, getCell(row, timeColumn)) : dateCell;
    const result = parseTimestamp(cell, options);
    if (typeof result === 'number') return result;

    const subject = describeCell(source, 'at', cell);
    if (result === 'ambiguousDateOrder') {
      throw new OptionRequiredError(
        'dateOrder',
        `${subject} is ambiguous, because its day and month could swap. Set dateOrder to dayFirst or monthFirst.`,
        { field: 'at', value: cell },
      );
    }
    throw new RowRejection(
      'at',
      `${subject} is not a date or Unix time from the year 2000 on, such as 2026-03-02T14:30:00Z. Two-digit years and spreadsheet serial numbers are not read.`,
    );
  };
}

function readLevel(source: RowSource, row: Row, field: 'fillPct' | 'distanceMm'): number | undefined {
  const cell = readCell(source, row, field);
  const hasNoLevel = cell === undefined || (typeof cell === 'string' && NO_LEVEL_PATTERN.test(cell));
  return hasNoLevel ? undefined : readNumber(source, row, field);
}

export function createReadingRowParser(source: RowSource): RowParser<SensorMessage> {
  requireReadingColumns(source);
  const readTimestamp = createTimestampReader(source);

  return (row, rowNumber) => {
    const message = {
      rowNumber,
      externalId: readId(source, row, 'externalId'),
      sensorId: readId(source, row, 'sensorId'),
      atMs: readTimestamp(row),
      fillPct: readLevel(source, row, 'fillPct'),
      distanceMm: readLevel(source, row, 'distanceMm'),
      overflow: readBoolean(source, row, 'overflow'),
      temperatureC: readNumber(source, row, 'temperatureC'),
      tiltDeg: readNumber(source, row, 'tiltDeg'),
      batteryPct: readNumber(source, row, 'batteryPct'),
      rodentEvent: readBoolean(source, row, 'rodentEvent'),
    };
    if (message.externalId === undefined && message.sensorId === undefined) {
      throw new RowRejection('externalId', 'The row has neither an externalId nor a sensorId.');
    }
    validateItem(source, row, readingValuesSchema, message);
    return message;
  };
}
