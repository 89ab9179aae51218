import { idSchema } from '@cuebook/core/ids';
import { z } from 'zod';
import type { TaskDefinition } from '../../ports/taskQueue';

export const purgeAccountTask: TaskDefinition<{ userId: string }> = {
  name: 'purgeAccount',
  payloadSchema: z.object({ userId: idSchema }),
  timeoutSeconds: 1800,
  memory: '512MiB',
  maxAttempts: 3,
  instanceConcurrency: 4,
  maxConcurrentDispatches: 20,
};
