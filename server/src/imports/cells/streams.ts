import { type ImportQuery, type Stream, STREAMS } from '@fillway/core';
import { OptionRequiredError, quoteValue } from '../importErrors';
import { normalizeName } from './quantities';

/** Only synonyms: whether a material such as glass or compost counts as recycling is the city's decision. */
const STREAM_SYNONYMS: Record<Stream, string> = {
  trash: 'trash,garbage,refuse,rubbish,general waste,residual waste,landfill',
  recycling: 'recycling,recycle,recyclable,recyclables,mixed recycling',
};

function splitValues(valueList = ''): string[] {
  return valueList.split(',').map(normalizeName).filter(Boolean);
}

/** The parser returns undefined for a value that names no stream. */
export function createStreamParser(query: ImportQuery): (cell: unknown) => Stream | undefined {
  const trashValues = splitValues(query.trashValues);
  const sharedValue = splitValues(query.recyclingValues).find((value) => trashValues.includes(value));
  if (sharedValue !== undefined) {
    throw new OptionRequiredError(
      'recyclingValues',
      `${quoteValue(sharedValue)} is in both trashValues and recyclingValues.`,
    );
  }

  const streamsByValue = new Map<string, Stream>();
  for (const stream of STREAMS) {
    for (const value of splitValues(STREAM_SYNONYMS[stream])) streamsByValue.set(value, stream);
  }
  for (const stream of STREAMS) {
    for (const value of splitValues(query[`${stream}Values`])) streamsByValue.set(value, stream);
  }
  return (cell) => (typeof cell === 'object' ? undefined : streamsByValue.get(normalizeName(String(cell))));
}
