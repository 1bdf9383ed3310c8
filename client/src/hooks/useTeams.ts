import { useStore } from 'zustand';
import type { AccountState } from '../stores/accountStore';
import { useUserServices } from './useServices';

/** All teams of the organisation. */
export function useTeams(): AccountState['teams'] {
  return useStore(useUserServices().account.store, (state) => state.teams);
}
