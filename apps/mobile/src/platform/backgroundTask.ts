import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

const TASK_NAME = 'backgroundSync';
/** The shortest interval that the systems allow. They may wait much longer. */
const MINIMUM_INTERVAL_MINUTES = 15;

/** Call it while the entry point loads: the system can start the app without rendering it. */
export function defineBackgroundTask(runTask: () => Promise<void>): void {
  TaskManager.defineTask(TASK_NAME, () =>
    runTask().then(
      () => BackgroundTask.BackgroundTaskResult.Success,
      () => BackgroundTask.BackgroundTaskResult.Failed,
    ),
  );
}

export function startBackgroundTask(): Promise<void> {
  return BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
}

export function stopBackgroundTask(): Promise<void> {
  return BackgroundTask.unregisterTaskAsync(TASK_NAME);
}
