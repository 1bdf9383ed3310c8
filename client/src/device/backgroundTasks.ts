import * as BackgroundTask from 'expo-background-task';
import type { LocationObject } from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import type { Dependencies } from '../services/dependencies';
import type { Services } from '../services/types';
import { convertToFix, SHIFT_TASK_NAME } from './location';

const SYNC_TASK_NAME = 'fillway-sync';
/** The shortest interval that the system accepts. It may wait much longer. */
const SYNC_INTERVAL_MINUTES = 15;

/** Call while the entry file loads: the system unregisters a task that is undefined when its event arrives. */
export function defineBackgroundTasks(services: Services): void {
  TaskManager.defineTask<{ locations?: LocationObject[] } | null>(SHIFT_TASK_NAME, async ({ data }) => {
    // An error event, such as a lost GPS signal, has no locations.
    const latestLocation = data?.locations?.at(-1);
    if (latestLocation) await services.handleShiftFix(convertToFix(latestLocation));
  });

  TaskManager.defineTask(SYNC_TASK_NAME, async () => {
    await services.runBackgroundSync();
    return BackgroundTask.BackgroundTaskResult.Success;
  });
}

export const backgroundSync: Dependencies['backgroundSync'] = {
  setEnabled: (isEnabled) =>
    isEnabled
      ? BackgroundTask.registerTaskAsync(SYNC_TASK_NAME, { minimumInterval: SYNC_INTERVAL_MINUTES })
      : BackgroundTask.unregisterTaskAsync(SYNC_TASK_NAME),
};
