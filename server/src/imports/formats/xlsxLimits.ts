import yauzl from 'yauzl';
import { assertWithinLimit } from './table';

const MAX_EXPANDED_MEGABYTES = 150;
const MAX_CELL_COUNT = 20_000_000;
/** The parser copies its row list for every chunk of XML, so its time grows quadratically beyond this. */
const MAX_SHEET_ROW_COUNT = 250_000;
/** A `<row>` or `<c>` tag: its name, its attributes, and the slash of an element without content. */
const TAG_PATTERN = /<(?:\w+:)?(row|c)\b([^<>]*?)(\/?)>/g;
const REFERENCE_PATTERN = /\sr=["']([A-Z]*)(\d+)/;

function parseColumnLetters(letters: string): number {
  return [...letters].reduce((columnNumber, letter) => columnNumber * 26 + letter.charCodeAt(0) - 64, 0);
}

/** Returns the area from A1 to the last row and the last filled column, which the parser allocates in full. */
async function countGridCells(xmlChunks: AsyncIterable<Buffer>): Promise<number> {
  let lastRowNumber = 0;
  const filledColumns = new Set<string>();
  for await (const chunk of xmlChunks) {
    for (const [, tagName, attributes, closingSlash] of chunk.toString('latin1').matchAll(TAG_PATTERN)) {
      const [, letters = '', digits = 0] = REFERENCE_PATTERN.exec(attributes) ?? [];
      lastRowNumber = Math.max(tagName === 'row' ? lastRowNumber + 1 : lastRowNumber, Number(digits));
      if (closingSlash === '') filledColumns.add(letters);
    }
    assertWithinLimit(lastRowNumber, MAX_SHEET_ROW_COUNT, 'rows in a sheet (CSV allows more)');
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
