import { tz } from '@date-fns/tz';
import { DAY_MS, MAX_STATISTICS_DAY_COUNT, type StatisticsQuery, type TimeRange } from '@fillway/core';
import { addDays } from 'date-fns/addDays';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { startOfDay } from 'date-fns/startOfDay';
import { ValidationError } from '../errors';

const DEFAULT_DAY_COUNT = 30;
/** Later times have a six-digit year, which does not sort correctly as text. */
const MAX_TIME_MS = Date.parse('9999-12-31T00:00:00Z');

export interface LocalDay extends TimeRange {
  date: string;
}

/** A missing bound is open. A date in `to` includes that whole day. */
export function parsePeriod({ from, to }: StatisticsQuery, timeZone: string): TimeRange {
  const options = { in: tz(timeZone) };
  const fromMs = from === undefined ? 0 : parseISO(from, options).getTime();
  const toMs =
    to === undefined ? MAX_TIME_MS : addDays(parseISO(to, options), to.includes('T') ? 0 : 1).getTime();
  if (toMs <= fromMs) {
    throw new ValidationError(`Invalid period: to "${to}" is not after from "${from}"`, {
      field: 'to',
      value: to,
    });
  }
  return { fromMs, toMs: Math.min(toMs, MAX_TIME_MS) };
}

/** Like parsePeriod, but by default the period ends with today and lasts 30 days. */
export function parseBoundedPeriod(query: StatisticsQuery, timeZone: string, now: Date): TimeRange {
  const options = { in: tz(timeZone) };
  const to = query.to ?? formatISO(now, { ...options, representation: 'date' });
  const period = parsePeriod({ ...query, to }, timeZone);
  if (query.from === undefined)
    period.fromMs = startOfDay(addDays(period.toMs, -DEFAULT_DAY_COUNT, options)).getTime();
  if (period.toMs - period.fromMs > MAX_STATISTICS_DAY_COUNT * DAY_MS) {
    const message = `Invalid period: from "${query.from}" to "${to}" exceeds the limit of ${MAX_STATISTICS_DAY_COUNT} days`;
    throw new ValidationError(message, { field: 'from', value: query.from });
  }
  return period;
}

/** The first and the last day are cut to the period. */
export function listLocalDays({ fromMs, toMs }: TimeRange, timeZone: string): LocalDay[] {
  const starts = eachDayOfInterval({ start: fromMs, end: toMs - 1 }, { in: tz(timeZone) });
  return starts.map((start, index) => ({
    date: formatISO(start, { representation: 'date' }),
    fromMs: Math.max(fromMs, start.getTime()),
    toMs: starts.at(index + 1)?.getTime() ?? toMs,
  }));
}
