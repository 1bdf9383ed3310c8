import { LIMITS } from '@fillway/core';
import { UploadLimitError } from '../importErrors';

/** Cells by `Column.key`: an array for CSV and xlsx, the object itself for JSON. */
export type Row = object;

export interface Column {
  name: string;
  key: string | number;
}

/** `syntaxError` is set when the row cannot be divided into the table's columns. */
type RowVisitor = (row: Row, rowNumber: number, syntaxError?: string) => void;

/** The common form of every upload format. */
export interface Table {
  columns: Column[];
  /** The first data rows, for recognising columns by their values. */
  sampleRows: Row[];
  /** True for an `{items}` body, which a program writes against the API; false for an exported file. */
  isItemList: boolean;
  forEachRow(visitRow: RowVisitor): void;
}

/** Returns how many of `cells` are column names that the import can use. */
export type HeaderScorer = (cells: unknown[]) => number;

const HEADER_SEARCH_ROW_COUNT = 30;
export const SAMPLE_ROW_COUNT = 200;
export const MAX_COLUMN_COUNT = 1000;

export function getCell(row: Row, column: Column): unknown {
  return (row as Record<Column['key'], unknown>)[column.key];
}

export function isBlankCell(cell: unknown): boolean {
  return cell === undefined || cell === null || (typeof cell === 'string' && cell.trim() === '');
}

export function isJsonObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

export function listSampleValues(table: Table, column: Column): unknown[] {
  return table.sampleRows.map((row) => getCell(row, column)).filter((cell) => !isBlankCell(cell));
}

export function assertWithinLimit(count: number, limit: number, unitName: string): void {
  if (count > limit) throw new UploadLimitError(limit, unitName);
}

export function assertRowCount(rowCount: number): void {
  assertWithinLimit(rowCount, LIMITS.ingestRowCount, 'rows');
}

/**
 * Finds the header below any title rows: the first row with the most usable names or, among equals, the most
 * filled cells. `score` orders candidates in the same way, and is 0 when every row is blank.
 */
export function findHeader(rows: unknown[][], scoreHeader: HeaderScorer): { index: number; score: number } {
  const scores = rows.slice(0, HEADER_SEARCH_ROW_COUNT).map((cells) => {
    const filledCells = cells.filter((cell) => !isBlankCell(cell)).slice(0, MAX_COLUMN_COUNT);
    return scoreHeader(filledCells) + filledCells.length / (MAX_COLUMN_COUNT + 1);
  });
  const score = Math.max(0, ...scores);
  return { index: scores.indexOf(score), score };
}

export function createColumns(headerCells: unknown[]): Column[] {
  assertWithinLimit(headerCells.length, MAX_COLUMN_COUNT, 'columns');
  return headerCells.flatMap((cell, index) =>
    isBlankCell(cell) ? [] : [{ name: String(cell).trim(), key: index }],
  );
}
