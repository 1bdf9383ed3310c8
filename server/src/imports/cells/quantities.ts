export type Quantity = 'length' | 'volume' | 'temperature' | 'angle' | 'percentage';
type UnitConverter = (value: number) => number;

function defineUnits(converters: Record<string, UnitConverter>): Map<string, UnitConverter> {
  return new Map(
    Object.entries(converters).flatMap(([names, convert]) => names.split(' ').map((name) => [name, convert])),
  );
}

/** Converters to millimetres, litres, degrees Celsius, degrees and percent, by normalised unit name. */
export const UNITS: Record<Quantity, Map<string, UnitConverter>> = {
  length: defineUnits({
    'mm millimeters millimetres': (value) => value,
    'cm centimeters centimetres': (value) => value * 10,
    'm meters metres': (value) => value * 1000,
    'in inch inches': (value) => value * 25.4,
    'ft feet': (value) => value * 304.8,
  }),
  volume: defineUnits({
    'l ltr liter liters litre litres': (value) => value,
    m3: (value) => value * 1000,
    'gal gallon gallons': (value) => value * 3.785411784,
    yd3: (value) => value * 764.554858,
  }),
  temperature: defineUnits({
    'c degc celsius': (value) => value,
    'f degf fahrenheit': (value) => ((value - 32) * 5) / 9,
  }),
  angle: defineUnits({ 'deg degree degrees': (value) => value }),
  percentage: defineUnits({ 'pct percent percentage': (value) => value, fraction: (value) => value * 100 }),
};

const MAX_TEXT_LENGTH = 60;
const QUANTITY_PATTERN = /^([+-]?[.,]?\d[\d.,' ]*(?:e[+-]?\d+)?)\s*([a-z%°][a-z° ]*3?\.?)?$/i;
const DECIMAL_POINT_PATTERN = /^[+-]?([1-9]\d{0,2}([,' ]\d{3})+(\.\d*)?|\d*(\.\d*)?(e[+-]?\d+)?)$/i;
const DECIMAL_COMMA_PATTERN = /^[+-]?([1-9]\d{0,2}([.' ]\d{3})+(,\d*)?|\d*(,\d*)?(e[+-]?\d+)?)$/i;

/** The two values differ only for text such as "1,100" and "1.100". */
export interface QuantityText {
  valueWithDecimalPoint: number;
  valueWithDecimalComma: number;
  unit: string | undefined;
}

/** Reduces a unit or column name to lower-case letters and digits: "Temp (℃)" becomes "tempdegc". */
export function normalizeName(name: string): string {
  return name
    .normalize('NFKD')
    .toLowerCase()
    .replace('%', 'pct')
    .replace('°', 'deg')
    .replace(/[^\p{L}\p{N}]/gu, '');
}

export function splitQuantityText(text: string): QuantityText | null {
  if (text.length > MAX_TEXT_LENGTH) return null;
  const match = QUANTITY_PATTERN.exec(text.normalize('NFKC').replace('−', '-').trim());
  if (match === null) return null;
  const digits = match[1].trim();
  const withPoint = DECIMAL_POINT_PATTERN.test(digits) ? Number(digits.replace(/[,' ]/g, '')) : null;
  const withComma = DECIMAL_COMMA_PATTERN.test(digits)
    ? Number(digits.replace(/[.' ]/g, '').replace(',', '.'))
    : withPoint;
  if (withComma === null) return null;
  return {
    valueWithDecimalPoint: withPoint ?? withComma,
    valueWithDecimalComma: withComma,
    unit: match[2] === undefined ? undefined : normalizeName(match[2]),
  };
}

/** Takes a lone separator as the decimal separator: "1,100" and "1.100" are both 1.1. */
export function getDecimalValue({ valueWithDecimalPoint, valueWithDecimalComma }: QuantityText): number {
  return Math.abs(valueWithDecimalPoint) < Math.abs(valueWithDecimalComma)
    ? valueWithDecimalPoint
    : valueWithDecimalComma;
}

/** Returns null when `unit` does not measure `quantity` or the result is not finite. */
export function convertUnit(value: number, quantity: Quantity, unit: string | undefined): number | null {
  if (unit === undefined) return Number.isFinite(value) ? value : null;
  // Rounding removes binary floating-point residue, as in 0.07 * 100.
  const converted = Math.round((UNITS[quantity].get(unit)?.(value) ?? NaN) * 1e9) / 1e9;
  return Number.isFinite(converted) ? converted : null;
}

/**
 * Parses a number or text such as "254 cm" or "25 ℃" into the base unit of `quantity`. `defaultUnit` applies
 * to a value that names no unit. Returns null for any other value, such as "No Sensor".
 */
export function parseQuantity(value: unknown, quantity: Quantity, defaultUnit?: string): number | null {
  if (typeof value === 'number') return convertUnit(value, quantity, defaultUnit);
  const parts = typeof value === 'string' ? splitQuantityText(value) : null;
  return parts && convertUnit(getDecimalValue(parts), quantity, parts.unit ?? defaultUnit);
}
