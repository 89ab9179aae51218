import { idSchema } from '@cuebook/core/ids';
import { z } from 'zod';
import type { TaskDefinition } from '../../ports/taskQueue';

/** `requestedAt` identifies the request, so that a task of an earlier one changes nothing. */
const payloadSchema = z.object({ userId: z.string(), sourceId: idSchema, requestedAt: z.number() });
export type DeckTaskPayload = z.infer<typeof payloadSchema>;

export const generateDeckTask: TaskDefinition<DeckTaskPayload> = {
  name: 'generateDeck',
  payloadSchema,
  timeoutSeconds: 1800,
  memory: '1GiB',
  maxAttempts: 3,
  instanceConcurrency: 4,
  maxConcurrentDispatches: 20,
};
