import { isUtf8 } from 'node:buffer';
import {
  type AddressItem,
  type ContainerItem,
  IMPORT_FIELDS,
  type ImportKind,
  type ImportQuery,
  type ImportSummary,
  LIMITS,
  type SensorMessage,
  type ZoneItem,
} from '@fillway/core';
import { ValidationError } from '../errors';
import { BATCH_SIZES, sortMessages, splitIntoBatches } from './batches';
import { type ColumnMapping, createHeaderScorer, mapColumns } from './columnMapping';
import { readCsvTable } from './formats/csvTable';
import { readJsonTable } from './formats/jsonTable';
import { assertRowCount, type Table } from './formats/table';
import { readXlsxTable } from './formats/xlsxTable';
import { OptionRequiredError, RowRejection } from './importErrors';
import { createAddressRowParser } from './rows/addressRows';
import { createContainerRowParser } from './rows/containerRows';
import { assertDataRow, refuseUnitRow } from './rows/dataRows';
import { createReadingRowParser } from './rows/readingRows';
import type { NumberedItem, RowParser, RowSource } from './rows/rowFields';
import { createZoneRowParser } from './rows/zoneRows';

export interface ItemsByKind {
  containers: ContainerItem;
  readings: SensorMessage;
  addresses: AddressItem;
  zones: ZoneItem;
}

export type UploadFormat = 'csv' | 'json' | 'xlsx';

export interface Upload<Kind extends ImportKind = ImportKind> {
  kind: Kind;
  format: UploadFormat;
  bytes: Buffer;
  query: ImportQuery;
  organizationTimeZone: string;
}

export interface ParsedUpload<Item> {
  summary: ImportSummary;
  /** The valid rows, in groups that each take one short transaction. Can be iterated repeatedly. */
  batches: Iterable<NumberedItem<Item>[]>;
  /** With `removeMissing`: the externalId of each rejected row that has a readable one. */
  rejectedIds: string[];
  /** The rejected rows whose externalId is unreadable or uncertain. */
  unidentifiedRowCount: number;
}

const ROW_PARSERS: { [Kind in ImportKind]: (source: RowSource) => RowParser<ItemsByKind[Kind]> } = {
  containers: createContainerRowParser,
  readings: createReadingRowParser,
  addresses: createAddressRowParser,
  zones: createZoneRowParser,
};
const PREVIEW_ROW_COUNT = 10;

async function readTable({ kind, format, bytes, query }: Upload): Promise<Table> {
  if (bytes.length === 0) throw new ValidationError('The upload is empty.');
  if (format === 'xlsx') return readXlsxTable(bytes, createHeaderScorer(kind, query), query.sheet);
  if (!isUtf8(bytes))
    throw new ValidationError('The file is not UTF-8 text. Save it with the UTF-8 encoding.');
  return format === 'csv' ? readCsvTable(bytes, createHeaderScorer(kind, query)) : readJsonTable(bytes);
}

function describeMapping(
  table: Table,
  kind: ImportKind,
  mapping: ColumnMapping | undefined,
): Pick<ImportSummary, 'columns' | 'availableColumns'> {
  return {
    columns: Object.fromEntries(
      IMPORT_FIELDS[kind].map((field) => [field, mapping?.get(field)?.name ?? null]),
    ),
    availableColumns: table.columns.map(({ name }) => name),
  };
}

function createPreview(items: ItemsByKind[ImportKind][]): ImportSummary['preview'] {
  return items.slice(0, PREVIEW_ROW_COUNT).map((item) => {
    if ('zonePolygon' in item) return { ...item, zonePolygon: item.zonePolygon.type };
    if (!('atMs' in item)) return item;
    const { atMs, ...values } = item;
    return { ...values, at: new Date(atMs).toISOString() };
  });
}

function parseRows<Kind extends ImportKind>(kind: Kind, source: RowSource): ParsedUpload<ItemsByKind[Kind]> {
  const { table, mapping, query } = source;
  refuseUnitRow(source);
  const parseRow = ROW_PARSERS[kind](source);
  const summary: ImportSummary = {
    rowCount: 0,
    rejectedCount: 0,
    errors: [],
    ...describeMapping(table, kind, mapping),
  };
  const items: NumberedItem<ItemsByKind[Kind]>[] = [];
  const rejectedIds: string[] = [];
  let unidentifiedRowCount = 0;

  table.forEachRow((row, rowNumber, syntaxError) => {
    assertRowCount(++summary.rowCount);
    try {
      assertDataRow(source, row, syntaxError);
      items.push(parseRow(row, rowNumber));
    } catch (error) {
      if (error instanceof OptionRequiredError) error.message = `Row ${rowNumber}: ${error.message}`;
      if (!(error instanceof RowRejection)) throw error;
      const { field, message, externalId } = error;
      if (summary.rejectedCount++ < LIMITS.ingestErrorCount)
        summary.errors.push({ rowNumber, field, message });
      if (query.removeMissing && externalId !== undefined) rejectedIds.push(externalId);
      if (externalId === undefined || syntaxError !== undefined) unidentifiedRowCount++;
    }
  });

  if (query.dryRun) summary.preview = createPreview(items);
  if (kind === 'readings') sortMessages(items as unknown[] as SensorMessage[]);
  return { summary, batches: splitIntoBatches(items, BATCH_SIZES[kind]), rejectedIds, unidentifiedRowCount };
}

/** Parses and validates a whole upload without touching the database. Throws an ApiError to refuse it. */
export async function parseUpload<Kind extends ImportKind>(
  upload: Upload<Kind>,
): Promise<ParsedUpload<ItemsByKind[Kind]>> {
  const { kind, query, organizationTimeZone } = upload;
  const table = await readTable(upload);
  let mapping: ColumnMapping | undefined;
  try {
    mapping = mapColumns(table, kind, query);
    return parseRows(kind, { table, mapping, query, organizationTimeZone });
  } catch (error) {
    if (!(error instanceof OptionRequiredError)) throw error;
    throw new ValidationError(error.message, { ...error.details, ...describeMapping(table, kind, mapping) });
  }
}
