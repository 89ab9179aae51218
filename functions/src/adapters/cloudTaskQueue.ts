import type { Functions } from 'firebase-admin/functions';
import { createHash } from 'node:crypto';
import type { TaskQueue } from '../ports/taskQueue';

/** Firebase names a function of an exported group `<groupName>-<name>`. */
export function createCloudTaskQueue(functions: Functions, groupName: string): TaskQueue {
  return {
    async enqueueTask(task, payload, deduplicationKey) {
      try {
        await functions.taskQueue(`${groupName}-${task.name}`).enqueue(
          { payload },
          {
            id: createHash('sha256').update(deduplicationKey).digest('hex'),
            dispatchDeadlineSeconds: task.timeoutSeconds,
          },
        );
      } catch (error) {
        const isDuplicate =
          error instanceof Error &&
          'code' in error &&
          error.code === 'functions/task-already-exists';
        if (!isDuplicate) throw error;
      }
    },
  };
}
