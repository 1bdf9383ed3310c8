import type { ImportField, ImportQuery } from '@fillway/core';
import { PayloadTooLargeError, ValidationError } from '../errors';

const MAX_QUOTED_LENGTH = 80;

/** Rejects one row; the other rows of the upload are still imported. */
export class RowRejection extends Error {
  /** The id of the rejected container, where it was readable, so that `removeMissing` keeps it. */
  externalId?: string;

  constructor(
    readonly field: ImportField | 'row',
    message: string,
  ) {
    super(message);
  }
}

/** Refuses a whole upload that is ambiguous until the query option `option` is set. */
export class OptionRequiredError extends ValidationError {
  constructor(option: keyof ImportQuery, message: string, details: Record<string, unknown> = {}) {
    super(message, { option, ...details });
  }
}

/** `unitName` is a plural noun phrase, such as "rows". */
export class UploadLimitError extends PayloadTooLargeError {
  constructor(limit: number, unitName: string) {
    const limitText = `${limit.toLocaleString('en-US')} ${unitName}`;
    super(`The upload exceeds the limit of ${limitText}. Split it into smaller uploads.`, { limit });
  }
}

/** Formats a cell for an error message, in bounded length. */
export function quoteValue(value: unknown): string {
  if (value instanceof Date) return '(date cell)';
  if (Array.isArray(value)) return '(array)';
  if (typeof value === 'object' && value !== null) {
    return 'type' in value && typeof value.type === 'string'
      ? `(${quoteValue(value.type)} object)`
      : '(object)';
  }
  if (typeof value !== 'string') return String(value);
  return JSON.stringify(value.length > MAX_QUOTED_LENGTH ? `${value.slice(0, MAX_QUOTED_LENGTH)}…` : value);
}
