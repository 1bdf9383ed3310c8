import type { AppContext, AppDependencies } from './context';
import { PlanRunner } from './planning/planRunner';
import { PushHub } from './push/pushHub';
import { TravelTimeClient } from './roads/travelTimeClient';
import { createContainerSyncState } from './services/containerSyncService';

export function createContext(dependencies: AppDependencies): AppContext {
  return {
    ...dependencies,
    pushHub: new PushHub(dependencies),
    containerSync: createContainerSyncState(),
    planRunner: new PlanRunner(),
    travelTimeClient: new TravelTimeClient(),
    runningImports: new Set(),
  };
}
