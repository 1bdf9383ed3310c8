import { LIMITS } from '@fillway/core';
import { ValidationError } from '../../errors';
import { quoteValue } from '../importErrors';
import {
  assertRowCount,
  assertWithinLimit,
  type Column,
  isJsonObject,
  MAX_COLUMN_COUNT,
  SAMPLE_ROW_COUNT,
  type Table,
} from './table';

/** A GeoJSON point has four objects and arrays: feature, properties, geometry and coordinates. */
const NESTED_VALUES_PER_ROW = 4;
const OPENING_BRACE = 0x7b;
const OPENING_BRACKET = 0x5b;
const decoder = new TextDecoder();

/** JSON.parse allocates about 60 bytes for each "{}", so the row limit is also estimated before parsing. */
function estimateRowCount(bytes: Uint8Array): number {
  let nestedValueCount = 0;
  for (let index = 0; index < bytes.length; index++) {
    if (bytes[index] === OPENING_BRACE || bytes[index] === OPENING_BRACKET) nestedValueCount++;
  }
  return nestedValueCount / NESTED_VALUES_PER_ROW;
}

function parseJson(bytes: Uint8Array): unknown {
  if (bytes.length > LIMITS.ingestRowCount) assertRowCount(estimateRowCount(bytes));
  try {
    return JSON.parse(decoder.decode(bytes));
  } catch (error) {
    if (!(error instanceof SyntaxError)) throw error;
    throw new ValidationError(`The body is not valid JSON: ${error.message}`);
  }
}

function flattenFeature(record: unknown): unknown {
  if (!isJsonObject(record) || !('geometry' in record && 'properties' in record)) return record;
  const row: Record<string, unknown> = isJsonObject(record.properties) ? record.properties : {};
  row.geometry = record.geometry;
  if (record.id !== undefined) row['feature.id'] = record.id;
  return row;
}

function listColumns(records: unknown[]): Column[] {
  const names = new Set<string>();
  for (const record of records) {
    if (!isJsonObject(record)) continue;
    for (const name in record) names.add(name);
    assertWithinLimit(names.size, MAX_COLUMN_COUNT, 'columns');
  }
  return [...names].map((name) => ({ name, key: name }));
}

function createTable(records: unknown[], isItemList: boolean): Table {
  return {
    columns: listColumns(records),
    sampleRows: records.slice(0, SAMPLE_ROW_COUNT).filter(isJsonObject),
    isItemList,
    forEachRow(visitRow) {
      records.forEach((record, index) => {
        if (isJsonObject(record)) visitRow(record, index + 1);
        else visitRow({}, index + 1, `Expected an object, received ${quoteValue(record)}.`);
      });
    },
  };
}

/** Reads `{items}`, an array of flat objects, or a GeoJSON FeatureCollection. */
export function readJsonTable(bytes: Uint8Array): Table {
  const body = parseJson(bytes);
  const isItemList = isJsonObject(body) && 'items' in body;
  const records = isJsonObject(body) ? body[isItemList ? 'items' : 'features'] : body;
  if (!Array.isArray(records)) {
    throw new ValidationError(
      'Expected {"items": [...]}, an array of objects or a GeoJSON FeatureCollection with "features".',
      { field: 'items', value: quoteValue(records) },
    );
  }
  if (isItemList) {
    assertWithinLimit(records.length, LIMITS.ingestItemCount, 'items');
    return createTable(records, true);
  }
  assertRowCount(records.length);
  return createTable(records.map(flattenFeature), false);
}
