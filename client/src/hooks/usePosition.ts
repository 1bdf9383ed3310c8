import { computeDistanceMeters, type Position } from '@fillway/core';
import { useStore } from 'zustand';
import { useFormatters } from './useFormatters';
import { useUserServices } from './useServices';

/** Route and Navigate are disabled while this is false. */
export function useHasFix(): boolean {
  return useStore(useUserServices().position.store, ({ fix }) => fix !== null);
}

/** Null without a fix. The caller renders again only when the rounded text changes, not on every fix. */
export function useDistanceText(destination: Position): string | null {
  const { formatDistance } = useFormatters();
  return useStore(
    useUserServices().position.store,
    ({ fix }) => fix && formatDistance(computeDistanceMeters(fix, destination)),
  );
}
