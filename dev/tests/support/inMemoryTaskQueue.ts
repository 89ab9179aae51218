import type { ServerContext } from '@cuebook/functions/context';
import type { TaskQueue } from '@cuebook/functions/ports/taskQueue';
import type { TaskAttempt, TaskHandler } from '@cuebook/functions/runtime/serverModule';

interface TaskEntry {
  name: string;
  maxAttempts: number;
  payload: unknown;
}

export interface InMemoryTaskQueue extends TaskQueue {
  pendingTasks: TaskEntry[];
  deliveredTasks: TaskEntry[];
  deliverTask(entry: TaskEntry, attempt?: TaskAttempt): Promise<void>;
  runNextTask(): Promise<void>;
  runAllTasks(): Promise<void>;
}

/**
 * A task queue that delivers only when a test asks, so tests can reorder, repeat and drop
 * deliveries. Like Cloud Tasks, it ignores repeated keys and retries up to `maxAttempts`.
 */
export function createInMemoryTaskQueue(
  getContext: () => ServerContext,
  taskHandlers: TaskHandler[],
): InMemoryTaskQueue {
  const seenKeys = new Set();
  const pendingTasks: TaskEntry[] = [];
  const deliveredTasks: TaskEntry[] = [];

  async function deliverTask(entry: TaskEntry, attempt = { isFinal: false }) {
    const handler = taskHandlers.find(({ task }) => task.name === entry.name);
    if (!handler) throw new Error(`No handler is registered for task ${entry.name}`);
    await handler.handle(getContext(), entry.payload, attempt);
  }

  async function runNextTask() {
    const entry = pendingTasks.shift();
    if (!entry) throw new Error('No task is pending');
    deliveredTasks.push(entry);
    for (let attemptNumber = 1; ; attemptNumber += 1) {
      const isFinal = attemptNumber === entry.maxAttempts;
      try {
        return await deliverTask(entry, { isFinal });
      } catch (error) {
        if (isFinal) throw error;
      }
    }
  }

  return {
    pendingTasks,
    deliveredTasks,
    deliverTask,
    runNextTask,
    async enqueueTask(task, payload, deduplicationKey) {
      const key = `${task.name}:${deduplicationKey}`;
      if (seenKeys.has(key)) return;
      seenKeys.add(key);
      const serializedPayload = JSON.parse(JSON.stringify(payload));
      pendingTasks.push({
        name: task.name,
        maxAttempts: task.maxAttempts,
        payload: serializedPayload,
      });
    },
    async runAllTasks() {
      while (pendingTasks.length > 0) await runNextTask();
    },
  };
}
