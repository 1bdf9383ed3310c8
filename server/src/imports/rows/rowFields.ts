import type { ImportField, ImportQuery } from '@fillway/core';
import type { z } from 'zod';
import { convertUnit, getDecimalValue, type QuantityText, splitQuantityText } from '../cells/quantities';
import { type ColumnMapping, describeColumns } from '../columnMapping';
import { FIELD_QUANTITIES, type NumericField } from '../columnNames';
import { getCell, listSampleValues, type Row, type Table } from '../formats/table';
import { OptionRequiredError, quoteValue, RowRejection } from '../importErrors';

/** Everything that is needed to read a field from a row of one upload. */
export interface RowSource {
  table: Table;
  mapping: ColumnMapping;
  query: ImportQuery;
  organizationTimeZone: string;
}

export type NumberedItem<Item> = Item & { rowNumber: number };

/** Throws RowRejection for an invalid row. */
export type RowParser<Item> = (row: Row, rowNumber: number) => NumberedItem<Item>;

const EMPTY_TEXT_PATTERN = /^(?:#?n\/a|null|nan|-)?$/i;
const TRUE_PATTERN = /^(?:true|t|yes|y|1)$/i;
const FALSE_PATTERN = /^(?:false|f|no|n|0)$/i;

/** Returns undefined when the field has no column or the cell is empty. */
export function readCell({ mapping }: RowSource, row: Row, field: ImportField): unknown {
  const column = mapping.get(field);
  const cell = column && getCell(row, column);
  if (typeof cell !== 'string') return cell ?? undefined;
  const text = cell.trim();
  return EMPTY_TEXT_PATTERN.test(text) ? undefined : text;
}

/** Names a cell in an error message: `capacityL "large" in column "Size"`. */
export function describeCell({ mapping }: RowSource, field: ImportField, cell?: unknown): string {
  const columnName = mapping.get(field)?.name ?? field;
  const valueText = cell === undefined ? '' : ` ${quoteValue(cell)}`;
  return `${field}${valueText}${columnName === field ? '' : ` in column ${quoteValue(columnName)}`}`;
}

export function createCellRejection(
  source: RowSource,
  row: Row,
  field: ImportField,
  problem: string,
): RowRejection {
  return new RowRejection(field, `${describeCell(source, field, readCell(source, row, field))} ${problem}.`);
}

/** Refuses a file in which no column serves any of `fields`. An `{items}` body is checked row by row. */
export function requireColumn({ table, mapping }: RowSource, fields: ImportField[]): void {
  if (table.isItemList || table.columns.length === 0 || fields.some((field) => mapping.has(field))) return;
  const options = fields.map((field) => `${field}Column`).join(' or ');
  throw new OptionRequiredError(
    `${fields[0]}Column`,
    `The file has no recognised column for ${fields.join(' or ')}. Set ${options}. ${describeColumns(table)}`,
  );
}

export function readText(source: RowSource, row: Row, field: ImportField): string | undefined {
  const cell = readCell(source, row, field);
  if (cell === undefined) return undefined;
  if (typeof cell === 'object' || typeof cell === 'function')
    throw createCellRejection(source, row, field, 'is not text');
  const text = String(cell);
  if (/^[!-~]+$/.test(text)) return text;
  return (
    text
      .normalize('NFC')
      .replace(/[\s\p{Cc}]+/gu, ' ')
      .trim() || undefined
  );
}

/** Rejects an id that a spreadsheet or JSON has turned into a rounded number, such as 7.0076E+15. */
export function readId(source: RowSource, row: Row, field: 'externalId' | 'sensorId'): string | undefined {
  const cell = readCell(source, row, field);
  const isRounded =
    typeof cell === 'number'
      ? Math.abs(cell) >= 1e15
      : typeof cell === 'string' && /^\d[.,]\d+E\+\d+$/i.test(cell);
  if (isRounded)
    throw createCellRejection(source, row, field, 'may have lost digits as a number; store it as text');
  return cell === undefined ? undefined : readText(source, row, field);
}

export function readBoolean(source: RowSource, row: Row, field: ImportField): boolean | undefined {
  const text = readText(source, row, field);
  if (text === undefined) return undefined;
  if (FALSE_PATTERN.test(text)) return false;
  if (TRUE_PATTERN.test(text)) return true;
  throw createCellRejection(source, row, field, 'is not true, false, yes, no, 1 or 0');
}

function selectValue(source: RowSource, field: NumericField, cell: unknown, parts: QuantityText): number {
  const { valueWithDecimalPoint, valueWithDecimalComma } = parts;
  const { decimalSeparator } = source.query;
  const quantity = FIELD_QUANTITIES[field];
  if (decimalSeparator !== undefined) {
    return decimalSeparator === 'point' ? valueWithDecimalPoint : valueWithDecimalComma;
  }
  const canReachThousands = quantity === 'length' || quantity === 'volume';
  if (valueWithDecimalPoint === valueWithDecimalComma || !canReachThousands) return getDecimalValue(parts);
  throw new OptionRequiredError(
    'decimalSeparator',
    `${describeCell(source, field, cell)} is ambiguous. Set decimalSeparator=point for ${valueWithDecimalPoint}, or decimalSeparator=comma for ${valueWithDecimalComma}.`,
    { field, value: cell },
  );
}

/** Returns the unit of a cell that states none. */
function getDefaultUnit(source: RowSource, field: NumericField, cell: unknown): string | undefined {
  const { mapping, query } = source;
  const columnUnit = mapping.get(field)?.unit;
  if (field === 'fillPct' || field === 'dueThresholdPct') return query.fillUnit ?? columnUnit;
  if (FIELD_QUANTITIES[field] !== 'length') return columnUnit;
  // An option such as distanceMmColumn states the unit in its own name.
  const unit = columnUnit ?? query.distanceUnit ?? (query[`${field}Column`] ? 'mm' : undefined);
  if (unit !== undefined) return unit;
  throw new OptionRequiredError(
    'distanceUnit',
    `${describeCell(source, field, cell)} has no unit. Set distanceUnit to mm, cm, m or in.`,
    { field, value: cell },
  );
}

/** Returns the value in the unit that the field's name states. */
export function readNumber(source: RowSource, row: Row, field: NumericField): number | undefined {
  const cell = readCell(source, row, field);
  if (cell === undefined) return undefined;
  const parts = typeof cell === 'string' ? splitQuantityText(cell) : null;
  const value = parts === null ? cell : selectValue(source, field, cell, parts);
  if (typeof value !== 'number') throw createCellRejection(source, row, field, 'is not a number');

  const quantity = FIELD_QUANTITIES[field];
  const converted = convertUnit(value, quantity, parts?.unit ?? getDefaultUnit(source, field, cell));
  if (converted === null)
    throw createCellRejection(source, row, field, `is not in a known unit of ${quantity}`);
  return converted;
}

/** True for a file's column of values from 0 to 1, which is how a spreadsheet stores cells shown as "45%". */
function hasOnlyFractions({ table, mapping }: RowSource, field: NumericField): boolean {
  const column = mapping.get(field);
  if (table.isItemList || column === undefined || column.unit === 'fraction') return false;
  const values = listSampleValues(table, column)
    .map((cell) => (typeof cell === 'string' ? Number(cell.replace(',', '.')) : cell))
    .filter((value): value is number => Number.isFinite(value));
  return values.every((value) => value <= 1) && values.some((value) => value > 0);
}

export function requireFillUnit(source: RowSource, field: 'fillPct' | 'dueThresholdPct'): void {
  if (source.query.fillUnit !== undefined || !hasOnlyFractions(source, field)) return;
  throw new OptionRequiredError(
    'fillUnit',
    `${describeCell(source, field)} starts with values from 0 to 1 only. Set fillUnit=fraction if 1 means full, or fillUnit=percent.`,
    { field },
  );
}

/** Applies the field rules of `schema` and reports the first violation against its cell. */
export function validateItem<Item>(
  source: RowSource,
  row: Row,
  schema: z.ZodType<Item>,
  item: unknown,
): Item {
  const result = schema.safeParse(item);
  if (result.success) return result.data;
  const [{ path, message }] = result.error.issues;
  const field = path[0] as ImportField;
  const problem = readCell(source, row, field) === undefined ? 'is missing' : `is not valid. ${message}`;
  throw createCellRejection(source, row, field, problem);
}

/** The returned function rejects each row after the first that has a given value in `field`. */
export function createUniquenessCheck(
  source: RowSource,
  field: ImportField,
): (value: string, rowNumber: number) => void {
  const firstRowNumbers = new Map<string, number>();
  return (value, rowNumber) => {
    // Only externalId is case-sensitive in the database.
    const key = field === 'externalId' ? value : value.toLowerCase();
    const firstRowNumber = firstRowNumbers.get(key);
    if (firstRowNumber !== undefined) {
      throw new RowRejection(field, `${describeCell(source, field, value)} repeats row ${firstRowNumber}.`);
    }
    firstRowNumbers.set(key, rowNumber);
  };
}
