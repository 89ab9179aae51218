import { idSchema } from '@cuebook/core/ids';
import { z } from 'zod';
import type { TaskDefinition } from '../../ports/taskQueue';

const payloadSchema = z.object({ userId: z.string(), sourceId: idSchema, runId: z.string() });
export type PodcastRunAddress = z.infer<typeof payloadSchema>;

export const generatePodcastTask: TaskDefinition<PodcastRunAddress> = {
  name: 'generatePodcast',
  payloadSchema,
  timeoutSeconds: 1800,
  memory: '1GiB',
  maxAttempts: 3,
  instanceConcurrency: 2,
  maxConcurrentDispatches: 20,
};
