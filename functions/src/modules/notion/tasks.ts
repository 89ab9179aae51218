import { exportOptionsSchema } from '@cuebook/core/export/options';
import { z } from 'zod';
import type { TaskDefinition } from '../../ports/taskQueue';

const payloadSchema = z.object({
  userId: z.string(),
  sourceId: z.string(),
  runId: z.string(),
  options: exportOptionsSchema,
});
export type SyncPayload = z.infer<typeof payloadSchema>;

export const syncNotionPageTask: TaskDefinition<SyncPayload> = {
  name: 'syncNotionPage',
  payloadSchema,
  timeoutSeconds: 1800,
  memory: '1GiB',
  maxAttempts: 5,
  instanceConcurrency: 8,
  maxConcurrentDispatches: 200,
};
