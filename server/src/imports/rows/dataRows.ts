import { ValidationError } from '../../errors';
import { normalizeName } from '../cells/quantities';
import { listUnitNames } from '../columnNames';
import { getCell, type Row } from '../formats/table';
import { quoteValue, RowRejection } from '../importErrors';
import { readText, type RowSource } from './rowFields';

const TOTAL_LABEL_PATTERN = /^\s*(?:(?:grand |sub)?totals?|sum):?\s*$/i;

/** Rejecting only a row of units would read the rows below it in the default units. */
export function refuseUnitRow({ table, mapping }: RowSource): void {
  if (table.isItemList || table.sampleRows.length === 0) return;
  for (const [field, column] of mapping) {
    const cell = getCell(table.sampleRows[0], column);
    if (typeof cell !== 'string' || !listUnitNames(field).includes(normalizeName(cell))) continue;
    throw new ValidationError(
      `The row below the header holds units, such as ${quoteValue(cell)} in column ${quoteValue(column.name)}. Move them to the end of the column names.`,
      { field, value: cell },
    );
  }
}

/** Rejects a row that does not fit the header, and a totals row, whose sums could pass as values. */
export function assertDataRow(source: RowSource, row: Row, syntaxError: string | undefined): void {
  const { columns, isItemList } = source.table;
  const firstCell = isItemList || columns.length === 0 ? undefined : getCell(row, columns[0]);
  const isTotalsRow = typeof firstCell === 'string' && TOTAL_LABEL_PATTERN.test(firstCell);
  if (syntaxError === undefined && !isTotalsRow) return;

  const rejection = new RowRejection(
    'row',
    syntaxError ?? `The row starts with ${quoteValue(firstCell)}, so it is a totals row.`,
  );
  rejection.externalId = readText(source, row, 'externalId');
  throw rejection;
}
