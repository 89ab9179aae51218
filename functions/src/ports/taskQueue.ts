import type { z } from 'zod';

/** A task's name, payload and resources. Kept apart from its handler so that any module can enqueue it. */
export interface TaskDefinition<Payload> {
  /** The name of the deployed function. */
  name: string;
  payloadSchema: z.ZodType<Payload>;
  timeoutSeconds: number;
  memory: '512MiB' | '1GiB' | '2GiB' | '4GiB';
  maxAttempts: number;
  /** Tasks of this kind that one instance runs at a time. */
  instanceConcurrency: number;
  /** Tasks of this kind that run at a time over all instances. */
  maxConcurrentDispatches: number;
}

export interface TaskQueue {
  /**
   * Delivery is at least once. A repeated `deduplicationKey` of the same task is ignored for up
   * to a day, so the key must include whatever identifies the attempt, such as a run ID.
   */
  enqueueTask<Payload>(
    task: TaskDefinition<Payload>,
    payload: Payload,
    deduplicationKey: string,
  ): Promise<void>;
}
