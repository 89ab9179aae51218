import type { Endpoint } from '@cuebook/core/api/endpoint';
import { CuebookError } from '@cuebook/core/errors';
import type { DocumentData } from 'firebase-admin/firestore';
import { z } from 'zod';
import type { ServerContext } from '../context';
import type { TaskDefinition } from '../ports/taskQueue';

export interface Caller {
  userId: string;
}

export interface AnonymousCaller {
  ipAddress: string;
}

export type Route =
  | {
      kind: 'authenticated';
      path: string;
      handle(context: ServerContext, caller: Caller, body: unknown): Promise<unknown>;
    }
  | {
      kind: 'anonymous';
      path: string;
      handle(context: ServerContext, caller: AnonymousCaller, body: unknown): Promise<unknown>;
    }
  | {
      kind: 'redirect';
      path: string;
      handle(context: ServerContext, query: unknown): Promise<string>;
    };

export interface TaskAttempt {
  /** True when the queue will not deliver the task again after an error. */
  isFinal: boolean;
}

export interface TaskHandler {
  task: Omit<TaskDefinition<unknown>, 'payloadSchema'>;
  handle(context: ServerContext, payload: unknown, attempt: TaskAttempt): Promise<void>;
}

export interface ScheduledJob {
  name: string;
  /** In Cloud Scheduler's syntax, such as `every 10 minutes`. */
  schedule: string;
  handle(context: ServerContext): Promise<void>;
}

export interface DocumentChange {
  params: Record<string, string>;
  before: DocumentData | undefined;
  after: DocumentData | undefined;
}

/** Runs on every write to `documentPattern`. Delivery is at least once and unordered. */
export interface DocumentTrigger {
  name: string;
  documentPattern: string;
  handle(context: ServerContext, change: DocumentChange): Promise<void>;
}

/** The entry points of one subject. */
export interface ServerModule {
  routes?: Route[];
  taskHandlers?: TaskHandler[];
  scheduledJobs?: ScheduledJob[];
  documentTriggers?: DocumentTrigger[];
}

function parseRequest<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input);
  if (!result.success) throw new CuebookError('invalid_request', z.prettifyError(result.error));
  return result.data;
}

type UseCase<Identity, Request extends z.ZodType, Response extends z.ZodType> = (
  context: ServerContext,
  caller: Identity,
  request: z.output<Request>,
) => Promise<z.input<Response>>;

/** A call that requires a valid ID token. */
export function defineRoute<Request extends z.ZodType, Response extends z.ZodType>(
  endpoint: Endpoint<Request, Response>,
  useCase: UseCase<Caller, Request, Response>,
): Route {
  return {
    kind: 'authenticated',
    path: endpoint.path,
    handle: (context, caller, body) =>
      useCase(context, caller, parseRequest(endpoint.request, body)),
  };
}

/** A call made before sign-in. */
export function defineAnonymousRoute<Request extends z.ZodType, Response extends z.ZodType>(
  endpoint: Endpoint<Request, Response>,
  useCase: UseCase<AnonymousCaller, Request, Response>,
): Route {
  return {
    kind: 'anonymous',
    path: endpoint.path,
    handle: (context, caller, body) =>
      useCase(context, caller, parseRequest(endpoint.request, body)),
  };
}

/** A GET request from a browser, such as an OAuth callback. `useCase` returns the redirect URL. */
export function defineRedirectRoute<Query extends z.ZodType>(
  path: string,
  querySchema: Query,
  useCase: (context: ServerContext, query: z.output<Query>) => Promise<string>,
): Route {
  return {
    kind: 'redirect',
    path,
    handle: (context, query) => useCase(context, parseRequest(querySchema, query)),
  };
}

export function defineTaskHandler<Payload>(
  task: TaskDefinition<Payload>,
  useCase: (context: ServerContext, payload: Payload, attempt: TaskAttempt) => Promise<void>,
): TaskHandler {
  return {
    task,
    handle: (context, payload, attempt) =>
      useCase(context, task.payloadSchema.parse(payload), attempt),
  };
}
