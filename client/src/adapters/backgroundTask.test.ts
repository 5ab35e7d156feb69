import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { backgroundTask, defineBackgroundTask } from './backgroundTask';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));

function defineTestTask(runTask) {
  defineBackgroundTask(runTask);
  const [taskName, executeTask] = defineTask.mock.calls[0];
  return { taskName, executeTask };
}

test('registers and unregisters the task that it defined', async () => {
  const { taskName } = defineTestTask(jest.fn());

  await backgroundTask.register();
  await backgroundTask.unregister();

  expect(registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 30 });
  expect(unregisterTaskAsync).toHaveBeenCalledWith(taskName);
});

test('reports success to the system when the task resolves', async () => {
  const { executeTask } = defineTestTask(jest.fn().mockResolvedValue(undefined));

  expect(await executeTask()).toBe(BackgroundTaskResult.Success);
});

test('reports failure to the system when the task rejects', async () => {
  const { executeTask } = defineTestTask(jest.fn().mockRejectedValue(new Error('timeout')));

  expect(await executeTask()).toBe(BackgroundTaskResult.Failed);
});
