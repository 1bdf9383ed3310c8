import yauzl from 'yauzl';
import { assertRowCount, assertWithinLimit, HEADER_SEARCH_ROW_COUNT } from './table';

const MAX_EXPANDED_MEGABYTES = 150;
const MAX_CELL_COUNT = 20_000_000;
const REFERENCE_PATTERN = /\sr\s*=\s*["']([A-Z]*)(\d+)["'][^<>]*?(\/?)>/g;

function parseColumnLetters(letters: string): number {
  return [...letters].reduce((columnNumber, letter) => columnNumber * 26 + letter.charCodeAt(0) - 64, 0);
}

/** Returns the area from A1 to the last row and the last filled column, which the parser allocates in full. */
async function countGridCells(xmlChunks: AsyncIterable<Buffer>): Promise<number> {
  let lastRowNumber = 0;
  let lastFilledRowNumber = 0;
  const filledColumns = new Set<string>();
  for await (const chunk of xmlChunks) {
    for (const [, letters, digits, selfClosingSlash] of chunk
      .toString('latin1')
      .matchAll(REFERENCE_PATTERN)) {
      lastRowNumber = Math.max(lastRowNumber, Number(digits));
      if (letters === '' || selfClosingSlash !== '') continue;
      lastFilledRowNumber = lastRowNumber;
      filledColumns.add(letters);
    }
    assertRowCount(lastFilledRowNumber - HEADER_SEARCH_ROW_COUNT);
  }
  return lastRowNumber * Math.max(1, ...[...filledColumns].map(parseColumnLetters));
}

/** The parser holds a whole workbook in memory, so its expanded size is measured first, as a stream. */
export async function assertWorkbookLimits(bytes: Buffer): Promise<void> {
  const archive = await yauzl.fromBufferPromise(bytes);
  let expandedBytes = 0;
  let cellCount = 0;
  for await (const entry of archive.eachEntry()) {
    expandedBytes += entry.uncompressedSize;
    assertWithinLimit(expandedBytes / 2 ** 20, MAX_EXPANDED_MEGABYTES, 'MB for an uncompressed workbook');
    // yauzl fails a stream that expands beyond entry.uncompressedSize.
    cellCount += await countGridCells(await archive.openReadStreamPromise(entry));
    assertWithinLimit(cellCount, MAX_CELL_COUNT, 'cells, counted from A1 to the last used row and column');
  }
}
