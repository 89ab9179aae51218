import { idSchema } from '@cuebook/core/ids';
import type { SourceAddress } from '@cuebook/core/paths';
import { z } from 'zod';
import type { TaskDefinition } from '../../ports/taskQueue';

export const propagateCorrectionTask: TaskDefinition<SourceAddress> = {
  name: 'propagateCorrection',
  payloadSchema: z.object({ userId: z.string(), sourceId: idSchema }),
  timeoutSeconds: 300,
  memory: '1GiB',
  maxAttempts: 5,
  instanceConcurrency: 4,
  maxConcurrentDispatches: 100,
};

export const updateNotesTask: TaskDefinition<SourceAddress> = {
  ...propagateCorrectionTask,
  name: 'updateNotes',
  timeoutSeconds: 1800,
  maxAttempts: 2,
  maxConcurrentDispatches: 20,
};
