import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import type { Page, PageQuery } from '@fillway/core';
import { z } from 'zod';
import { ValidationError } from '../errors';
import { prepareStatement, type Database } from './connection';

interface PagedSelect<Row> {
  /** A SELECT with named parameters, and without ORDER BY or LIMIT. */
  sql: string;
  parameters: object;
  /** Non-null result columns that order the rows and are unique in combination. */
  keyColumns: (keyof Row & string)[];
  direction: 'ASC' | 'DESC';
}

const SCAN_PAGE_SIZE = 500;
const keySchema = z.array(z.union([z.string(), z.number()]));

function encodeCursor(key: unknown[]): string {
  return Buffer.from(JSON.stringify(key)).toString('base64url');
}

export function decodeCursor(cursor: string, keyLength: number): (string | number)[] {
  try {
    return keySchema.length(keyLength).parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    const details = { field: 'cursor', value: cursor };
    throw new ValidationError(
      `Invalid cursor ${JSON.stringify(cursor)}: Expected a nextCursor of this list`,
      details,
    );
  }
}

/** `rows` were selected with `limit + 1`: the extra row shows that another page follows. */
export function buildPage<Row>(rows: Row[], limit: number, getKey: (row: Row) => unknown[]): Page<Row> {
  if (rows.length <= limit) return { items: rows, nextCursor: null };
  return { items: rows.slice(0, limit), nextCursor: encodeCursor(getKey(rows[limit - 1])) };
}

/** Keyset pagination: the cost of a page is independent of its offset, and inserts shift no rows. */
export function queryPage<Row>(
  database: Database,
  { sql, parameters, keyColumns, direction }: PagedSelect<Row>,
  { cursor, limit }: PageQuery,
): Page<Row> {
  const cursorKey = cursor === undefined ? [] : decodeCursor(cursor, keyColumns.length);
  const operator = direction === 'ASC' ? '>' : '<';
  const placeholders = keyColumns.map(() => '?').join();
  const condition = cursor === undefined ? '' : `WHERE (${keyColumns.join()}) ${operator} (${placeholders})`;
  const order = keyColumns.map((column) => `${column} ${direction}`).join();

  const pageSql = `SELECT * FROM (${sql}) ${condition} ORDER BY ${order} LIMIT ? + 1`;
  const rows = prepareStatement<Row>(database, pageSql).all(parameters, ...cursorKey, limit);
  return buildPage(rows, limit, (row) => keyColumns.map((column) => row[column]));
}

export function mapPage<Row, Item>({ items, nextCursor }: Page<Row>, mapRow: (row: Row) => Item): Page<Item> {
  return { items: items.map((row) => mapRow(row)), nextCursor };
}

/** Yields the rows of each page, and lets other requests run between pages. */
export async function* scanPages<Row>(listPage: (query: PageQuery) => Page<Row>): AsyncGenerator<Row[]> {
  let cursor: string | undefined;
  do {
    const { items, nextCursor } = listPage({ cursor, limit: SCAN_PAGE_SIZE });
    yield items;
    cursor = nextCursor ?? undefined;
    await yieldToEventLoop();
  } while (cursor !== undefined);
}
