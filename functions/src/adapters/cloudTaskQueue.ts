import { FirebaseFunctionsError, type Functions } from 'firebase-admin/functions';
import { createHash } from 'node:crypto';
import type { TaskQueue } from '../ports/taskQueue';

export function createCloudTaskQueue(functions: Functions): TaskQueue {
  return {
    async enqueueTask(task, payload, deduplicationKey) {
      try {
        await functions.taskQueue(task.name).enqueue(
          { payload },
          {
            id: createHash('sha256').update(deduplicationKey).digest('hex'),
            dispatchDeadlineSeconds: task.timeoutSeconds,
          },
        );
      } catch (error) {
        const isDuplicate =
          error instanceof FirebaseFunctionsError && error.code === 'functions/task-already-exists';
        if (!isDuplicate) throw error;
      }
    },
  };
}
