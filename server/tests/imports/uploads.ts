import { type ImportKind, importQuerySchema } from '@fillway/core';
import writeWorkbook from 'write-excel-file/node';
import { parseUpload, type UploadFormat } from '../../src/imports/parseUpload';

type SheetRows = (string | number | Date | null)[][];

export async function parseFile<Kind extends ImportKind>(
  kind: Kind,
  format: UploadFormat,
  content: string | Buffer,
  query = {},
) {
  const { summary, batches } = await parseUpload({
    kind,
    format,
    bytes: Buffer.from(content),
    query: importQuerySchema.parse(query),
    organizationTimeZone: 'Europe/Berlin',
  });
  return { ...summary, items: [...batches].flat() };
}

export function parseCsv<Kind extends ImportKind>(kind: Kind, lines: string[], query = {}) {
  return parseFile(kind, 'csv', lines.join('\n'), query);
}

export function buildWorkbook(rowsBySheetName: Record<string, SheetRows>): Promise<Buffer> {
  const sheets = Object.entries(rowsBySheetName).map(([sheet, rows]) => ({
    sheet,
    data: rows,
    dateFormat: 'yyyy-mm-dd hh:mm',
  }));
  return writeWorkbook(sheets).toBuffer();
}

export function buildFeatureCollection(...features: { properties: object; geometry: object; id?: number }[]) {
  return JSON.stringify({
    type: 'FeatureCollection',
    features: features.map((feature) => ({ type: 'Feature', ...feature })),
  });
}
