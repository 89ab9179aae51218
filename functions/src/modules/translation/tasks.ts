import { idSchema } from '@cuebook/core/ids';
import { languageCodeSchema } from '@cuebook/core/languages';
import { z } from 'zod';
import type { TaskDefinition } from '../../ports/taskQueue';

const payloadSchema = z.object({
  userId: z.string(),
  sourceId: idSchema,
  language: languageCodeSchema,
  step: z.number(),
});
export type TranslationStep = z.infer<typeof payloadSchema>;

export const translatePagesTask: TaskDefinition<TranslationStep> = {
  name: 'translatePages',
  payloadSchema,
  timeoutSeconds: 1800,
  memory: '1GiB',
  maxAttempts: 3,
  instanceConcurrency: 4,
  maxConcurrentDispatches: 20,
};
