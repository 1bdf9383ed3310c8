import { expect, test } from 'vitest';
import { en } from '../../src/locales/en';
import { es } from '../../src/locales/es';
import { createI18n } from '../../src/locales/i18n';

/** Replaces each string of `resource` with the sorted names of its placeholders. */
function mapToPlaceholders(resource: object | string): object {
  if (typeof resource === 'string') return [...resource.matchAll(/{{(\w+)/g)].map(([, name]) => name).sort();
  return Object.fromEntries(Object.entries(resource).map(([key, value]) => [key, mapToPlaceholders(value)]));
}

test('every Spanish string has the placeholders of its English string', () => {
  expect(mapToPlaceholders(es)).toEqual(mapToPlaceholders(en));
});

test('a language without a translation gets English', () => {
  expect(createI18n('nl-NL').t('due.containerCount', { count: 2 })).toBe('2 containers');
});
