import { idSchema } from '@cuebook/core/ids';
import { z } from 'zod';
import type { ServerContext } from '../../context';
import type { TaskDefinition } from '../../ports/taskQueue';
import { stepNameSchema } from './run';
import type { RunAddress } from './runStore';
import type { Step } from './schedule';

const stepPayloadSchema = z.object({
  userId: z.string(),
  sourceId: idSchema,
  runId: idSchema,
  step: z.union([stepNameSchema, z.number()]),
});
export type StepPayload = z.infer<typeof stepPayloadSchema>;

export const processSourceTask: TaskDefinition<StepPayload> = {
  name: 'processSource',
  payloadSchema: stepPayloadSchema,
  timeoutSeconds: 1800,
  memory: '2GiB',
  maxAttempts: 4,
  instanceConcurrency: 1,
  // Cloud Run starts at most 100 instances by default, and each refused dispatch uses an attempt.
  maxConcurrentDispatches: 100,
};

/** A queue of its own, so that a backlog at the recognizer delays no other step. */
export const processChunkTask: TaskDefinition<StepPayload> = {
  ...processSourceTask,
  name: 'processChunk',
  instanceConcurrency: 3,
  // About 1.5 times the recognizer's slots; more requests would time out in the server's own queue.
  maxConcurrentDispatches: 12,
};

/** Enqueuing a step of the same attempt again has no effect. */
export async function enqueueSteps(
  context: ServerContext,
  { userId, sourceId, runId }: RunAddress,
  steps: Step[],
): Promise<void> {
  await Promise.all(
    steps.map((step) =>
      context.taskQueue.enqueueTask(
        typeof step === 'number' ? processChunkTask : processSourceTask,
        { userId, sourceId, runId, step },
        `${runId}:${step}`,
      ),
    ),
  );
}
