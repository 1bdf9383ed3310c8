import { expect, test } from 'vitest';
import { createTextMatcher } from '../src';

test.each([
  ['', true],
  ['CORDOBA', true],
  ['avenida t-12', true],
  ['avenida t-13', false],
  ['null', false],
])('the search text %j matches: %s', (searchText, expectedMatch) => {
  expect(createTextMatcher(searchText)('T-12', null, 'Avenida Córdoba')).toBe(expectedMatch);
});
