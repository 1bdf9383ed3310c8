import { tzOffset } from '@date-fns/tz';
import { DAY_MS, HOUR_MS, type ImportQuery, MINUTE_MS, SECOND_MS } from '@fillway/core';
import { isExists } from 'date-fns/isExists';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';

interface TimestampOptions {
  /** Applies to a time that states no offset. */
  timeZone: string;
  dateOrder: ImportQuery['dateOrder'];
}

/** Milliseconds since the Unix epoch, or the reason why there is no such value. */
type ParseResult = number | 'invalid' | 'ambiguousDateOrder';

/** The form that programs send. It omits the days that Date.parse could roll into the next month. */
const ISO_PATTERN =
  /^\d{4}-(?!02-29|02-3|(?:0[469]|11)-31)\d\d-\d\dT\d\d:\d\d:\d\d(?:\.\d+)?(?:Z|[+-]\d\d:\d\d)$/;
const UNIX_TIME_PATTERN = /^\d+(?:\.\d+)?$/;
const TIME_PATTERN =
  /[T ](\d{1,2}):([0-5]\d)(?::([0-5]\d(?:[.,]\d+)?))? ?(?:([AP])M)? ?(Z|UTC|GMT)?(?:([+-])([01]?\d):?([0-5]\d)?)?$/i;
const YEAR_FIRST_PATTERN = /^(\d{4})[-/.](\d{1,2})[-/.](\d{1,2})$/;
const YEAR_LAST_PATTERN = /^(\d{1,2})[-/.](\d{1,2})[-/.](\d{4})$/;
const MONTH_NAME_FORMATS = ['d MMMM yyyy', 'MMMM d yyyy'];
const MAX_TEXT_LENGTH = 60;

/** An earlier time is an unset sensor clock, a two-digit year or a spreadsheet serial number. */
const MIN_TIMESTAMP_MS = Date.UTC(2000, 0, 1);
const MAX_TIMESTAMP_MS = Date.UTC(3000, 0, 1);

function getDateMs(year: number, month: number, day: number): ParseResult {
  return isExists(year, month - 1, day) ? Date.UTC(year, month - 1, day) : 'invalid';
}

function parseDate(text: string, dateOrder: TimestampOptions['dateOrder']): ParseResult {
  const yearFirst = YEAR_FIRST_PATTERN.exec(text);
  if (yearFirst !== null) return getDateMs(Number(yearFirst[1]), Number(yearFirst[2]), Number(yearFirst[3]));

  const yearLast = YEAR_LAST_PATTERN.exec(text);
  if (yearLast !== null) {
    const [first, second, year] = yearLast.slice(1).map(Number);
    if (dateOrder === undefined && first !== second && first <= 12 && second <= 12)
      return 'ambiguousDateOrder';
    const isDayFirst = dateOrder === undefined ? first > 12 : dateOrder === 'dayFirst';
    return isDayFirst ? getDateMs(year, second, first) : getDateMs(year, first, second);
  }

  const words = text.replace(/[ ./-]+/g, ' ');
  const date = MONTH_NAME_FORMATS.map((format) => parse(words, format, 0)).find(isValid);
  return date === undefined ? 'invalid' : getDateMs(date.getFullYear(), date.getMonth() + 1, date.getDate());
}

/** `wallClockMs` is a local time encoded as if it were UTC. A time that occurs twice takes the first. */
function convertWallClock(wallClockMs: number, timeZone: string): number {
  const offsetBefore = tzOffset(timeZone, new Date(wallClockMs - DAY_MS));
  const offset = tzOffset(timeZone, new Date(wallClockMs - offsetBefore * MINUTE_MS));
  return wallClockMs - offset * MINUTE_MS;
}

function parseDateTime(text: string, { timeZone, dateOrder }: TimestampOptions): ParseResult {
  const time = TIME_PATTERN.exec(text);
  const dateMs = parseDate(text.slice(0, time?.index).replaceAll(',', ''), dateOrder);
  if (typeof dateMs !== 'number') return dateMs;
  if (time === null) return convertWallClock(dateMs, timeZone);

  const [, hours, minutes, seconds = '0', meridiem, utcName, offsetSign, offsetHours, offsetMinutes] = time;
  if (Number(hours) > (meridiem ? 12 : 23)) return 'invalid';
  const hour = meridiem ? (Number(hours) % 12) + (meridiem.toUpperCase() === 'P' ? 12 : 0) : Number(hours);
  const secondsMs = Math.floor(Number(`${seconds.replace(',', '.')}e3`));
  const wallClockMs = dateMs + hour * HOUR_MS + Number(minutes) * MINUTE_MS + secondsMs;
  if (!utcName && !offsetSign) return convertWallClock(wallClockMs, timeZone);

  const offsetMs = Number(offsetHours ?? 0) * HOUR_MS + Number(offsetMinutes ?? 0) * MINUTE_MS;
  return offsetSign === '-' ? wallClockMs + offsetMs : wallClockMs - offsetMs;
}

function parseUnixTime(value: number): number {
  return Math.round(value < MAX_TIMESTAMP_MS / SECOND_MS ? value * SECOND_MS : value);
}

/** A spreadsheet date has no time zone, and is a fraction of a day: 10:15:00 can arrive as 10:14:59.999. */
function formatSheetDate(date: Date): string {
  const roundedDate = new Date(Math.round(date.getTime() / SECOND_MS) * SECOND_MS);
  return isValid(roundedDate) ? roundedDate.toISOString().replace('.000Z', '') : '';
}

function parseCell(cell: unknown, options: TimestampOptions): ParseResult {
  if (typeof cell === 'number') return parseUnixTime(cell);
  if (cell instanceof Date) return parseDateTime(formatSheetDate(cell), options);
  if (typeof cell !== 'string' || cell.length > MAX_TEXT_LENGTH) return 'invalid';
  if (ISO_PATTERN.test(cell)) return Date.parse(cell);
  const text = cell.trim().replace(/\s+/g, ' ');
  return UNIX_TIME_PATTERN.test(text) ? parseUnixTime(Number(text)) : parseDateTime(text, options);
}

/** Parses date text, a spreadsheet date, or Unix time in seconds or milliseconds. */
export function parseTimestamp(cell: unknown, options: TimestampOptions): ParseResult {
  const result = parseCell(cell, options);
  if (typeof result !== 'number') return result;
  return result >= MIN_TIMESTAMP_MS && result < MAX_TIMESTAMP_MS ? result : 'invalid';
}

/** Combines the cells of a date column and a time-of-day column into one value for parseTimestamp. */
export function joinDateAndTime(dateCell: unknown, timeCell: unknown): unknown {
  const date = dateCell instanceof Date ? formatSheetDate(dateCell).split('T')[0] : dateCell;
  const time = timeCell instanceof Date ? formatSheetDate(timeCell).split('T')[1] : timeCell;
  const isDateOnly = typeof date === 'string' && !date.includes(':');
  return isDateOnly && (typeof time === 'string' || typeof time === 'number') ? `${date} ${time}` : dateCell;
}
