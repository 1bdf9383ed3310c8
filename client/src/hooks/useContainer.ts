import { useStore } from 'zustand';
import { selectContainer, type LocalContainer } from '../stores/containerStore';
import { useIsConnected, useUserServices } from './useServices';

/** Undefined for a null `containerId`, before the first sync, and after the container is removed. */
export function useContainer(containerId: string | null): LocalContainer | undefined {
  const { containers } = useUserServices();
  return useStore(containers.store, (state) =>
    containerId === null ? undefined : selectContainer(state, containerId),
  );
}

/** Whether the absence of a container is a fact (`complete`) or only means that a sync is outstanding. */
export function useContainerLoadState(): 'complete' | 'loading' | 'failed' {
  const isConnected = useIsConnected();
  return useStore(useUserServices().containers.store, ({ isComplete, hasSyncError }) => {
    if (isComplete) return 'complete';
    return hasSyncError || !isConnected ? 'failed' : 'loading';
  });
}
