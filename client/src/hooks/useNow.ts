import { useStore } from 'zustand';
import { useServices } from './useServices';

/** The time by the server's clock. The caller renders again once a minute. */
export function useNow(): Date {
  return useStore(useServices().clock.store, (state) => state.now);
}
