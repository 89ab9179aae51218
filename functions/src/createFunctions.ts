import type { App } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { getFunctions } from 'firebase-admin/functions';
import { onDocumentWritten } from 'firebase-functions/firestore';
import { HttpsError, onRequest } from 'firebase-functions/https';
import type { GlobalOptions } from 'firebase-functions/options';
import { onSchedule } from 'firebase-functions/scheduler';
import { onTaskDispatched } from 'firebase-functions/tasks';
import { createCloudTaskQueue } from './adapters/cloudTaskQueue';
import type { Dependencies, ServerContext } from './context';
import { SERVER_MODULES } from './modules/serverModules';
import { createApi } from './runtime/createApi';
import { logError } from './runtime/log';

/** An entry point exports the result of `createFunctions` under this name. */
const GROUP_NAME = 'cuebook';

interface FunctionsOptions {
  app: App;
  /** Called at an instance's first invocation; secrets are not available during deployment. */
  createDependencies(): Dependencies;
  secrets?: GlobalOptions['secrets'];
  /** Lowers every task queue's limit of concurrent tasks. */
  maxConcurrentTasks?: number;
  /** The delay before a task's first retry; it doubles with each further one. */
  taskBackoffSeconds?: number;
  /** Origins that may call the API from a browser. The phone app needs none. */
  corsOrigins?: RegExp[];
}

/** The deployable functions by name. */
export function createFunctions({
  app,
  createDependencies,
  secrets = [],
  maxConcurrentTasks = Infinity,
  taskBackoffSeconds = 20,
  corsOrigins,
}: FunctionsOptions): Record<string, unknown> {
  let context: ServerContext | undefined;
  function getContext(): ServerContext {
    context ??= {
      ...createDependencies(),
      firestore: getFirestore(app),
      auth: getAuth(app),
      taskQueue: createCloudTaskQueue(getFunctions(app), GROUP_NAME),
      getNowMs: Date.now,
    };
    return context;
  }

  const routes = SERVER_MODULES.flatMap((module) => module.routes ?? []);
  const functions: Record<string, unknown> = {
    // Word exports and chat answers run inside a request.
    api: onRequest(
      {
        secrets,
        memory: '2GiB',
        timeoutSeconds: 300,
        concurrency: 40,
        cors: corsOrigins ?? false,
        invoker: 'public',
      },
      createApi(getContext, routes),
    ),
  };

  for (const { task, handle } of SERVER_MODULES.flatMap((module) => module.taskHandlers ?? [])) {
    functions[task.name] = onTaskDispatched<{ payload: unknown }>(
      {
        secrets,
        memory: task.memory,
        timeoutSeconds: task.timeoutSeconds,
        concurrency: task.instanceConcurrency,
        retryConfig: { maxAttempts: task.maxAttempts, minBackoffSeconds: taskBackoffSeconds },
        rateLimits: {
          maxConcurrentDispatches: Math.min(task.maxConcurrentDispatches, maxConcurrentTasks),
        },
      },
      async ({ data, retryCount }) => {
        try {
          await handle(getContext(), data.payload, { isFinal: retryCount + 1 >= task.maxAttempts });
        } catch (error) {
          // The framework would log the original error, whose message can quote a signed URL.
          logError('Task failed', error, { task: task.name, retryCount });
          throw new HttpsError('internal', `Task ${task.name} failed`);
        }
      },
    );
  }

  for (const job of SERVER_MODULES.flatMap((module) => module.scheduledJobs ?? [])) {
    functions[job.name] = onSchedule(
      { secrets, schedule: job.schedule, memory: '512MiB', timeoutSeconds: 540 },
      () => job.handle(getContext()),
    );
  }

  for (const trigger of SERVER_MODULES.flatMap((module) => module.documentTriggers ?? [])) {
    functions[trigger.name] = onDocumentWritten(
      {
        secrets,
        document: trigger.documentPattern,
        // A trigger can index a 5-hour source; the default is 80 at a time within 60 seconds.
        memory: '1GiB',
        concurrency: 8,
        timeoutSeconds: 300,
        retry: true,
      },
      ({ params, data }) =>
        trigger.handle(getContext(), {
          params,
          before: data?.before.data(),
          after: data?.after.data(),
        }),
    );
  }
  return functions;
}
