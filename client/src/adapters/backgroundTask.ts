import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { BackgroundTask } from '../ports/backgroundTask';

const TASK_NAME = 'spokeland-sync';
const MINIMUM_INTERVAL_MINUTES = 30;

/** Call at the top level of the entry point: a background launch mounts no component. */
export function defineBackgroundTask(runTask: () => Promise<void>): void {
  defineTask(TASK_NAME, async () => {
    try {
      await runTask();
      return BackgroundTaskResult.Success;
    } catch {
      return BackgroundTaskResult.Failed;
    }
  });
}

export const backgroundTask: BackgroundTask = {
  register: () => registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }),
  unregister: () => unregisterTaskAsync(TASK_NAME),
};
