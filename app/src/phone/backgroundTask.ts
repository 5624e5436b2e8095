import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'refresh-sightings';
const MINIMUM_INTERVAL_MIN = 12 * 60;

/** Must be called as the bundle loads, since the system may start the app for this task alone. */
export function runInBackground(work: () => Promise<void>): void {
  defineTask(TASK_NAME, () =>
    work().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
  void registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MIN });
}
