import { CsvError, type Options, parse } from 'csv-parse/sync';
import { ValidationError } from '../../errors';
import {
  assertRowCount,
  assertWithinLimit,
  createColumns,
  findHeader,
  HEADER_SEARCH_ROW_COUNT,
  type HeaderScorer,
  isBlankCell,
  SAMPLE_ROW_COUNT,
  type Table,
} from './table';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_LINE_BYTES = 1_000_000;
const LINE_FEED = 0x0a;
const CARRIAGE_RETURN = 0x0d;

const PARSER_OPTIONS: Options = {
  bom: true,
  ltrim: true,
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
};

/** Checks the limits on the raw bytes, which takes a fraction of the time that parsing does. */
function assertLineLimits(bytes: Uint8Array): void {
  let lineCount = 0;
  let lineStart = 0;
  for (let index = 0; index <= bytes.length; index++) {
    if (index < bytes.length && bytes[index] !== LINE_FEED && bytes[index] !== CARRIAGE_RETURN) continue;
    if (bytes[index] === CARRIAGE_RETURN && bytes[index + 1] === LINE_FEED) index++;
    assertWithinLimit(index - lineStart, MAX_LINE_BYTES, 'bytes in one line');
    assertRowCount(lineCount - HEADER_SEARCH_ROW_COUNT);
    lineCount++;
    lineStart = index + 1;
  }
}

function parseRecords(bytes: Buffer, options: Options): string[][] {
  try {
    return parse(bytes, { ...PARSER_OPTIONS, ...options });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const rowNumber = Number(error.records) + 1;
    throw new ValidationError(`Row ${rowNumber} is not valid CSV. ${error.message}`, { rowNumber });
  }
}

export function readCsvTable(bytes: Buffer, scoreHeader: HeaderScorer): Table {
  assertLineLimits(bytes);
  // The delimiter is the one that reveals a header: title rows and decimal commas defeat character counts.
  const [{ delimiter, records, header }] = DELIMITERS.map((delimiter) => {
    const records = parseRecords(bytes, { delimiter, to: SAMPLE_ROW_COUNT, skip_records_with_error: true });
    return { delimiter, records, header: findHeader(records, scoreHeader) };
  }).sort((first, second) => second.header.score - first.header.score);
  if (header.score === 0) throw new ValidationError('The file has no header row.');

  const columns = createColumns(records[header.index]);
  const headerLength = records[header.index].length;
  const namedLength = Number(columns[columns.length - 1].key) + 1;

  function findSyntaxError(cells: string[]): string | undefined {
    if (cells.length >= namedLength && cells.slice(headerLength).every(isBlankCell)) return undefined;
    const cause =
      cells.length < namedLength ? 'it is incomplete' : 'put values that contain the delimiter in quotes';
    return `The row has ${cells.length} cells and the header has ${headerLength}; ${cause}.`;
  }

  return {
    columns,
    sampleRows: records.slice(header.index + 1).filter((cells) => findSyntaxError(cells) === undefined),
    isItemList: false,
    forEachRow(visitRow) {
      parseRecords(bytes, {
        delimiter,
        // Returning null discards the record, so memory use does not grow with the unused columns.
        on_record(cells, { records: rowNumber }) {
          const isDataRow = rowNumber > header.index + 1 && !cells.every(isBlankCell);
          if (isDataRow) visitRow(cells, rowNumber, findSyntaxError(cells));
          return null;
        },
      });
    },
  };
}
