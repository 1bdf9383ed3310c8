import { TZDate } from '@date-fns/tz';
import { format, subDays } from 'date-fns';
import { useOrganization } from '../../hooks/useOrganization';
import { useSearchParam } from '../../hooks/useSearchParam';

const DATE_FORMAT = 'yyyy-MM-dd';
const DEFAULT_DAY_COUNT = 30;

/** Both dates are included. */
export interface Period {
  from: string;
  to: string;
}

/** The period that ends today in `timeZone`. */
export function getRecentPeriod(dayCount: number, timeZone: string): Period {
  const today = TZDate.tz(timeZone);
  return { from: format(subDays(today, dayCount - 1), DATE_FORMAT), to: format(today, DATE_FORMAT) };
}

/** The period named in the URL. */
export function usePeriod(): [Period, (period: Period) => void] {
  const defaultPeriod = getRecentPeriod(DEFAULT_DAY_COUNT, useOrganization().timeZone);
  const [from = defaultPeriod.from, setFrom] = useSearchParam('from');
  const [to = defaultPeriod.to, setTo] = useSearchParam('to');

  function setPeriod(period: Period): void {
    setFrom(period.from);
    setTo(period.to);
  }

  return [{ from, to }, setPeriod];
}
