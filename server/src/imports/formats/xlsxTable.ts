import readWorkbook, { type Sheet } from 'read-excel-file/node';
import { ApiError, ValidationError } from '../../errors';
import { OptionRequiredError, quoteValue } from '../importErrors';
import {
  createColumns,
  findHeader,
  type HeaderScorer,
  isBlankCell,
  SAMPLE_ROW_COUNT,
  type Table,
} from './table';
import { assertWorkbookLimits } from './xlsxLimits';

async function readSheets(bytes: Buffer): Promise<Sheet[]> {
  try {
    await assertWorkbookLimits(bytes);
    return await readWorkbook(bytes);
  } catch (error) {
    if (error instanceof ApiError || !(error instanceof Error)) throw error;
    throw new ValidationError(`The file is not a readable .xlsx workbook: ${error.message}`);
  }
}

/** Without `sheetName`, returns the sheets whose header has the most usable column names. */
function listCandidateSheets(sheets: Sheet[], scoreHeader: HeaderScorer, sheetName?: string): Sheet[] {
  if (sheetName !== undefined) {
    return sheets.filter(({ sheet }) => sheet.trim().toLowerCase() === sheetName.toLowerCase());
  }
  const nameCounts = sheets.map(({ data }) => Math.floor(findHeader(data, scoreHeader).score));
  const maxNameCount = Math.max(...nameCounts);
  return sheets.filter((_sheet, index) => nameCounts[index] === maxNameCount);
}

export async function readXlsxTable(
  bytes: Buffer,
  scoreHeader: HeaderScorer,
  sheetName?: string,
): Promise<Table> {
  const sheets = (await readSheets(bytes)).filter(({ data }) => findHeader(data, scoreHeader).score > 0);
  if (sheets.length === 0) throw new ValidationError('The workbook has no header row.');

  const candidates = listCandidateSheets(sheets, scoreHeader, sheetName);
  if (candidates.length !== 1) {
    const availableSheets = sheets.map(({ sheet }) => sheet);
    const cause =
      sheetName === undefined ? 'several sheets that fit' : `no filled sheet named ${quoteValue(sheetName)}`;
    throw new OptionRequiredError(
      'sheet',
      `The workbook has ${cause}. Set sheet to one of: ${availableSheets.join(', ')}.`,
      { availableSheets },
    );
  }

  const rows = candidates[0].data;
  const headerIndex = findHeader(rows, scoreHeader).index;
  return {
    columns: createColumns(rows[headerIndex]),
    sampleRows: rows.slice(headerIndex + 1, SAMPLE_ROW_COUNT),
    isItemList: false,
    forEachRow(visitRow) {
      rows.forEach((cells, index) => {
        if (index > headerIndex && !cells.every(isBlankCell)) visitRow(cells, index + 1);
      });
    },
  };
}
