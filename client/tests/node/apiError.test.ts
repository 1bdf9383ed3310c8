import { expect, test } from 'vitest';
import { findResponseError } from '../../src/api/apiError';

const JSON_TYPE = 'application/json; charset=utf-8';
const ERROR_BODY = { error: { code: 'code', message: 'Message' } };

test.each([
  [200, JSON_TYPE, null, undefined],
  [204, undefined, '', undefined],
  [200, 'text/html', '<html>', 'intercepted'],
  [200, JSON_TYPE, '{"items":[', 'intercepted'],
  [401, 'text/html', '<html>', 'intercepted'],
  [511, 'text/html', '<html>', 'intercepted'],
  [422, JSON_TYPE, ERROR_BODY, 'refused'],
  [413, 'text/html', '<html>', 'refused'],
  [429, JSON_TYPE, ERROR_BODY, 'unavailable'],
  [500, JSON_TYPE, ERROR_BODY, 'unavailable'],
  [502, 'text/html', '<html>', 'unavailable'],
])('classifies status %i with type %s and body %j as %s', (status, contentType, data, expectedKind) => {
  expect(findResponseError({ status, headers: { 'content-type': contentType }, data })?.kind).toBe(
    expectedKind,
  );
});
