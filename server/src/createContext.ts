import type { AppContext, AppDependencies } from './context';
import { PushHub } from './push/pushHub';
import { createContainerSyncState } from './services/containerSyncService';

export function createContext(dependencies: AppDependencies): AppContext {
  return {
    ...dependencies,
    pushHub: new PushHub(dependencies),
    containerSync: createContainerSyncState(),
  };
}
