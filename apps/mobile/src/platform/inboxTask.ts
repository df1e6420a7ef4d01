import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

const TASK_NAME = 'inboxCheck';
/** The shortest interval that the systems allow. They may wait much longer. */
const MINIMUM_INTERVAL_MINUTES = 15;

/** Call it while the entry point loads: the system can start the app without rendering it. */
export function defineInboxTask(checkInbox: () => Promise<void>): void {
  TaskManager.defineTask(TASK_NAME, () =>
    checkInbox().then(
      () => BackgroundTask.BackgroundTaskResult.Success,
      () => BackgroundTask.BackgroundTaskResult.Failed,
    ),
  );
}

export function startInboxTask(): Promise<void> {
  return BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
}

export function stopInboxTask(): Promise<void> {
  return BackgroundTask.unregisterTaskAsync(TASK_NAME);
}
