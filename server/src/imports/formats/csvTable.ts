import { LIMITS } from '@fillway/core';
import { CsvError, type Info, type Options, parse } from 'csv-parse/sync';
import { ValidationError } from '../../errors';
import {
  assertRowCount,
  assertWithinLimit,
  createColumns,
  findHeader,
  type HeaderScorer,
  isBlankCell,
  MAX_COLUMN_COUNT,
  SAMPLE_ROW_COUNT,
  type Table,
} from './table';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_LINE_BYTES = 1_000_000;
const MAX_BLANK_LINE_COUNT = 2 * LIMITS.ingestRowCount;
const [LINE_FEED, CARRIAGE_RETURN] = Buffer.from('\n\r');
const BLANK_LINE_BYTES = new Set(Buffer.from(` "${DELIMITERS.join('')}`));

const PARSER_OPTIONS: Options = {
  bom: true,
  ltrim: true,
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
};

/** The first records of a file, as one delimiter divides them. */
interface Sample {
  delimiter: string;
  records: string[][];
  /** The line on which each record ends. A quoted cell can span several. */
  endLineNumbers: number[];
  header: ReturnType<typeof findHeader>;
}

/** Scans the raw bytes, so that a file past a limit is refused in a fraction of its parsing time. */
function countFilledLines(bytes: Uint8Array): number {
  let filledLineCount = 0;
  let blankLineCount = 0;
  let lineStart = 0;
  let isFilled = false;
  for (let index = 0; index <= bytes.length; index++) {
    const byte = index < bytes.length ? bytes[index] : LINE_FEED;
    if (byte !== LINE_FEED && byte !== CARRIAGE_RETURN) {
      isFilled ||= !BLANK_LINE_BYTES.has(byte);
      continue;
    }
    if (byte === CARRIAGE_RETURN && bytes[index + 1] === LINE_FEED) index++;
    assertWithinLimit(index - lineStart, MAX_LINE_BYTES, 'bytes in one line');
    if (isFilled) filledLineCount++;
    else assertWithinLimit(++blankLineCount, MAX_BLANK_LINE_COUNT, 'blank lines');
    lineStart = index + 1;
    isFilled = false;
  }
  return filledLineCount;
}

/** Keeps no record, so memory use does not grow with the columns that the import ignores. */
function forEachRecord(
  bytes: Buffer,
  options: Options,
  visitRecord: (cells: string[], info: Info) => void,
): void {
  parse(bytes, {
    ...PARSER_OPTIONS,
    ...options,
    on_record(cells, info) {
      visitRecord(cells, info);
      return null;
    },
  });
}

function readSample(bytes: Buffer, delimiter: string, scoreHeader: HeaderScorer): Sample {
  const records: string[][] = [];
  const endLineNumbers: number[] = [];
  forEachRecord(
    bytes,
    { delimiter, to: SAMPLE_ROW_COUNT, skip_records_with_error: true },
    (cells, { lines }) => {
      records.push(cells.slice(0, MAX_COLUMN_COUNT + 1));
      endLineNumbers.push(lines);
    },
  );
  return { delimiter, records, endLineNumbers, header: findHeader(records, scoreHeader) };
}

function findSyntaxError(cells: string[], headerCells: string[]): string | undefined {
  if (cells.length === headerCells.length) return undefined;
  const isShort = cells.length < headerCells.length;
  const unpairedCells = isShort ? headerCells.slice(cells.length) : cells.slice(headerCells.length);
  if (unpairedCells.every(isBlankCell)) return undefined;
  const advice = isShort ? 'it is incomplete' : 'put values that contain the delimiter in quotes';
  return `The header has ${headerCells.length} cells and the row has ${cells.length}; ${advice}.`;
}

/** relax_quotes allows an inch mark in a cell, but also lets an unclosed quote merge the lines up to the next quote. */
function assertPairedQuotes(multilineRecord: Buffer, delimiter: string): void {
  parse(multilineRecord, { ...PARSER_OPTIONS, delimiter, relax_quotes: false, rtrim: true });
}

export function readCsvTable(bytes: Buffer, scoreHeader: HeaderScorer): Table {
  const filledLineCount = countFilledLines(bytes);
  // The delimiter is the one that reveals a header: title rows and decimal commas defeat character counts.
  const samples = DELIMITERS.map((delimiter) => readSample(bytes, delimiter, scoreHeader));
  samples.sort((first, second) => second.header.score - first.header.score);
  const [{ delimiter, records, endLineNumbers, header }] = samples;
  if (header.score === 0) throw new ValidationError('The file has no header row.');

  const headerCells = records[header.index];
  const titleRowCount = records.slice(0, header.index).filter((cells) => !cells.every(isBlankCell)).length;
  assertRowCount(filledLineCount - titleRowCount - 1);

  return {
    columns: createColumns(headerCells),
    sampleRows: records.slice(header.index + 1).filter((cells) => !findSyntaxError(cells, headerCells)),
    isItemList: false,
    forEachRow(visitRow) {
      // The parser creates an Error for each record whose length differs from the first, so titles are skipped.
      const options = { delimiter, from_line: (endLineNumbers[header.index - 1] ?? 0) + 1 };
      let rowNumber = header.index;
      let previousEnd = { lines: Infinity, bytes: 0 };
      try {
        forEachRecord(bytes, options, (cells, end) => {
          if (end.lines > previousEnd.lines + 1)
            assertPairedQuotes(bytes.subarray(previousEnd.bytes, end.bytes), delimiter);
          previousEnd = end;
          const isDataRow = ++rowNumber > header.index + 1 && !cells.every(isBlankCell);
          if (isDataRow) visitRow(cells, rowNumber, findSyntaxError(cells, headerCells));
        });
      } catch (error) {
        if (!(error instanceof CsvError)) throw error;
        throw new ValidationError(
          `Row ${rowNumber + 1} is not valid CSV (${error.code}). Check that each of its quotes is closed.`,
        );
      }
    },
  };
}
