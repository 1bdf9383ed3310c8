import { TZDate } from '@date-fns/tz';
import { format } from 'date-fns/format';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { parseQuantity } from '../../src/imports/cells/quantities';
import { parseTimestamp } from '../../src/imports/cells/timestamps';

const BERLIN_OPTIONS = { timeZone: 'Europe/Berlin', dateOrder: undefined };

describe('parseQuantity', () => {
  test.each([
    ['254 cm', 'length', 2540],
    ['2799mm', 'length', 2799],
    ['1,25 m', 'length', 1250],
    ['1 234,5', 'length', 1234.5],
    ['1,234.5', 'length', 1234.5],
    ['1.200E+03', 'length', 1200],
    ['1.1 m³', 'volume', 1100],
    ['25 ℃', 'temperature', 25],
    ['-4 °F', 'temperature', -20],
    ['3°', 'angle', 3],
    ['45%', 'percentage', 45],
  ] as const)('reads %s as a %s of %d', (text, quantity, expectedValue) => {
    expect(parseQuantity(text, quantity)).toBe(expectedValue);
  });

  test.each(['No Sensor', '', '3570 mV', '0x10', '1.2.3', '12-', '1e999', true, null])(
    'finds no length in %j',
    (value) => {
      expect(parseQuantity(value, 'length')).toBeNull();
    },
  );

  test('prefers the unit in the text to defaultUnit', () => {
    expect(parseQuantity('450 mm', 'length', 'cm')).toBe(450);
  });
});

describe('parseTimestamp', () => {
  test.each([
    '2026-01-31T13:05:00Z',
    '2026-01-31T08:05:00.000-05:00',
    '2026-01-31T18:35+0530',
    '2026/01/31 13:05:00+00',
    '2026-01-31 13:05:00 UTC',
    '2026-01-31 14:05',
    '31.01.2026, 14:05:00',
    '1/31/2026 2:05 PM',
    '31-Jan-2026 14:05',
    'January 31, 2026 2:05 pm',
    '1769864700',
    1_769_864_700_000,
    new Date('2026-01-31T14:04:59.999Z'),
  ])('reads %j', (cell) => {
    expect(parseTimestamp(cell, BERLIN_OPTIONS)).toBe(Date.parse('2026-01-31T13:05:00Z'));
  });

  test.each([
    '2026-02-29T10:00:00Z',
    '2026-04-31T10:00:00Z',
    '2026-01-31 25:00',
    '2026-01-31 14:05 EST',
    '31/01/26',
    '31 Jan 26',
    '14:05',
    46053.5,
    0,
  ])('finds %j invalid', (cell) => {
    expect(parseTimestamp(cell, BERLIN_OPTIONS)).toBe('invalid');
  });

  test('needs no dateOrder when day and month are equal', () => {
    expect(parseTimestamp('03/03/2026 12:00 AM', BERLIN_OPTIONS)).toBe(Date.parse('2026-03-02T23:00:00Z'));
  });

  test.each([
    ['2026-03-29 03:30', '2026-03-29T01:30:00Z'],
    ['2026-10-25 02:30', '2026-10-25T00:30:00Z'],
    ['2026-10-25 03:00', '2026-10-25T02:00:00Z'],
  ])('reads %s beside a clock change as %s', (text, expectedTime) => {
    expect(parseTimestamp(text, BERLIN_OPTIONS)).toBe(Date.parse(expectedTime));
  });

  test('reads back any local time in any supported spelling', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: Date.parse('2020-01-01'), max: Date.parse('2030-01-01') }),
        fc.constantFrom('America/New_York', 'Asia/Kolkata', 'Pacific/Auckland'),
        fc.constantFrom('yyyy-MM-dd HH:mm:ss.SSS', 'd.M.yyyy H:mm', 'MMM d, yyyy h:mm:ss a'),
        (timeMs, timeZone, pattern) => {
          const text = format(new TZDate(timeMs, timeZone), pattern);

          const parsedMs = Number(parseTimestamp(text, { timeZone, dateOrder: 'dayFirst' }));

          expect(format(new TZDate(parsedMs, timeZone), pattern)).toBe(text);
        },
      ),
      { seed: 1 },
    );
  });
});
