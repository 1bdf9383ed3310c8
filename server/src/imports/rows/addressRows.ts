import { type AddressItem, addressItemSchema } from '@fillway/core';
import { createPositionReader, requirePositionColumns } from './positionFields';
import { readText, requireColumn, type RowParser, type RowSource, validateItem } from './rowFields';

export function createAddressRowParser(source: RowSource): RowParser<AddressItem> {
  requireColumn(source, ['address']);
  requirePositionColumns(source);
  const readPosition = createPositionReader(source);

  return (row, rowNumber) => {
    const item = { address: readText(source, row, 'address'), ...readPosition(row) };
    return { rowNumber, ...validateItem(source, row, addressItemSchema, item) };
  };
}
