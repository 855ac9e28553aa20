import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import type { BackgroundWork } from '../backgroundWork';

const TASK = 'morning-summary';
const INTERVAL_MINUTES = 30;

export const periodicTask: Pick<BackgroundWork, 'define' | 'register' | 'unregister'> = {
  define(work) {
    defineTask(TASK, async () =>
      (await work()) ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed,
    );
  },
  register: () => registerTaskAsync(TASK, { minimumInterval: INTERVAL_MINUTES }),
  unregister: () => unregisterTaskAsync(TASK),
};
