import type { z } from 'zod';
import { ValidationError } from './errors';

const SECRET_FIELD_PATTERN = /password|token|nonce/i;
const MAX_REPORTED_LENGTH = 100;

function getValueAtPath(input: unknown, path: PropertyKey[]): unknown {
  return path.reduce<unknown>((parent, key) => Object(parent)[key], input);
}

/** Bounds the size of the error response, and keeps nested secrets out of it. */
function summarizeValue(value: unknown): unknown {
  if (typeof value === 'string') return value.slice(0, MAX_REPORTED_LENGTH);
  if (Array.isArray(value)) return `[array of ${value.length}]`;
  return typeof value === 'object' && value !== null ? '[object]' : value;
}

/** Throws a ValidationError that names the first invalid field and its value. */
export function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;

  const [{ path, message }] = result.error.issues;
  const field = path.join('.') || 'body';
  const value = SECRET_FIELD_PATTERN.test(field) ? undefined : summarizeValue(getValueAtPath(input, path));
  const subject = value === undefined ? field : `${field} ${JSON.stringify(value)}`;
  throw new ValidationError(`Invalid ${subject}: ${message}`, { field, value });
}

export function omitValues(fields: object, omittedValues: unknown[]): object {
  return Object.fromEntries(Object.entries(fields).filter(([, value]) => !omittedValues.includes(value)));
}

/** Like parseInput, but a parameter with an empty value, as in `?cursor=`, is absent. */
export function parseQuery<Schema extends z.ZodType>(schema: Schema, query: object): z.output<Schema> {
  return parseInput(schema, omitValues(query, ['']));
}

/** Like parseInput, but a null field is absent, because many serialisers write an unset field as null. */
export function parseCreationBody<Schema extends z.ZodType>(
  schema: Schema,
  body: object = {},
): z.output<Schema> {
  return parseInput(schema, omitValues(body, [null]));
}
