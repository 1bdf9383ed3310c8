import { useStore } from 'zustand';
import { selectContainer, type LocalContainer } from '../stores/containerStore';
import { useUserServices } from './useServices';

/** Undefined for a null `containerId`, before the first sync, and after the container is removed. */
export function useContainer(containerId: string | null): LocalContainer | undefined {
  const { containers } = useUserServices();
  return useStore(containers.store, (state) =>
    containerId === null ? undefined : selectContainer(state, containerId),
  );
}
