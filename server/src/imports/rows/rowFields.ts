import type { ImportField, ImportQuery } from '@fillway/core';
import type { z } from 'zod';
import { type ColumnMapping, describeColumns } from '../columnMapping';
import { getCell, type Row, type Table } from '../formats/table';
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
