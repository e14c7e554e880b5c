import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';

// The system keeps this name between launches and releases.
const TASK = 'resident-check';
// The least that Android allows. The default is 12 hours.
const MINUTES_BETWEEN = 15;

export const backgroundPlatform: 'android' | 'ios' | 'web' = Platform.OS === 'ios' ? 'ios' : 'android';

/** Must run while the bundle loads: the system wakes a closed app without mounting anything. */
export function defineBackgroundTask(run: () => Promise<boolean>): void {
  TaskManager.defineTask(TASK, async () =>
    (await run()) ? BackgroundTask.BackgroundTaskResult.Success : BackgroundTask.BackgroundTaskResult.Failed,
  );
}

/** Safe to repeat. */
export const scheduleBackgroundTask = (isWanted: boolean): Promise<void> =>
  isWanted
    ? BackgroundTask.registerTaskAsync(TASK, { minimumInterval: MINUTES_BETWEEN })
    : BackgroundTask.unregisterTaskAsync(TASK);
