import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { reportError } from './crashReports';

const TASK_NAME = 'steadwell-catch-up';
const INTERVAL_MINUTES = 30;

/** The system decides when `work` really runs: no sooner than the interval, and on iOS often only overnight. */
export function runPeriodically(work: () => Promise<void>): void {
  defineTask(TASK_NAME, async () => {
    try {
      await work();
      return BackgroundTaskResult.Success;
    } catch (error) {
      reportError(error);
      return BackgroundTaskResult.Failed;
    }
  });
  registerTaskAsync(TASK_NAME, { minimumInterval: INTERVAL_MINUTES }).catch(reportError);
}
