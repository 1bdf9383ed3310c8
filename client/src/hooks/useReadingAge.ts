import { isSensorOffline } from '@fillway/core';
import { useStore } from 'zustand';
import { useFormatters } from './useFormatters';
import { useSensorTimeoutHours, useServices } from './useServices';

interface ReadingAge {
  /** Null when the container has never had a reading. */
  ageText: string | null;
  /** The reading is older than the organisation's sensor timeout. */
  isStale: boolean;
}

/** The caller renders again only when the result changes, not on every clock tick. */
export function useReadingAge(lastReadingAt: string | null): ReadingAge {
  const { clock } = useServices();
  const { formatAge } = useFormatters();
  const timeoutHours = useSensorTimeoutHours();
  const ageText = useStore(clock.store, ({ now }) => lastReadingAt && formatAge(lastReadingAt, now));
  const isStale = useStore(
    clock.store,
    ({ now }) => lastReadingAt !== null && isSensorOffline(lastReadingAt, timeoutHours, now),
  );
  return { ageText, isStale };
}
