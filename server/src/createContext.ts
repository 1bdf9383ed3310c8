import type { AppContext, AppDependencies } from './context';
import { GroupCommitter } from './database/groupCommitter';
import { PlanRunner } from './planning/planRunner';
import { PushHub } from './push/pushHub';
import { TravelTimeClient } from './roads/travelTimeClient';
import { SyncState } from './sync/syncState';

export function createContext(dependencies: AppDependencies): AppContext {
  const { database } = dependencies;
  const pushHub = new PushHub(dependencies);
  return {
    ...dependencies,
    pushHub,
    groupCommitter: new GroupCommitter({ database, pushHub }),
    syncState: new SyncState(database),
    planRunner: new PlanRunner(),
    travelTimeClient: new TravelTimeClient(),
    runningImports: new Set(),
  };
}
