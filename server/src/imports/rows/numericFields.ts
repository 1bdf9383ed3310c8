import { isProjectedSystem } from '../cells/projection';
import { convertUnit, getDecimalValue, type QuantityText, splitQuantityText } from '../cells/quantities';
import { FIELD_QUANTITIES, type NumericField } from '../columnNames';
import { listSampleValues, type Row } from '../formats/table';
import { OptionRequiredError } from '../importErrors';
import { createCellRejection, describeCell, readCell, type RowSource } from './rowFields';

function canExceedThousand({ query: { epsg } }: RowSource, field: NumericField): boolean {
  if (field === 'lat' || field === 'lng') return epsg !== undefined && isProjectedSystem(epsg);
  return FIELD_QUANTITIES[field] === 'length' || FIELD_QUANTITIES[field] === 'volume';
}

function selectValue(source: RowSource, field: NumericField, cell: unknown, parts: QuantityText): number {
  const { valueWithDecimalPoint, valueWithDecimalComma } = parts;
  const { decimalSeparator } = source.query;
  if (decimalSeparator !== undefined) {
    return decimalSeparator === 'point' ? valueWithDecimalPoint : valueWithDecimalComma;
  }
  if (valueWithDecimalPoint === valueWithDecimalComma || !canExceedThousand(source, field))
    return getDecimalValue(parts);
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
