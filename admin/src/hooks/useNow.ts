import { MINUTE_MS } from '@fillway/core';
import { useEffect, useState } from 'react';

/** The current time, updated once a minute so that statuses and ages advance on an idle page. */
export function useNow(): Date {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const timerId = setInterval(() => setNow(new Date()), MINUTE_MS);
    return () => clearInterval(timerId);
  }, []);
  return now;
}
