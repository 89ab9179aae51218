import { idSchema } from '@cuebook/core/ids';
import type { SourceAddress } from '@cuebook/core/paths';
import { z } from 'zod';
import type { TaskDefinition } from '../../ports/taskQueue';

const addressSchema = z.object({ userId: z.string(), sourceId: idSchema });

/** `requestedAt` identifies the request, so that a task of an earlier one changes nothing. */
const notesRequestSchema = addressSchema.extend({ requestedAt: z.number() });
export type NotesRequest = z.infer<typeof notesRequestSchema>;

export const propagateCorrectionTask: TaskDefinition<SourceAddress> = {
  name: 'propagateCorrection',
  payloadSchema: addressSchema,
  timeoutSeconds: 300,
  memory: '1GiB',
  maxAttempts: 5,
  instanceConcurrency: 4,
  maxConcurrentDispatches: 100,
};

export const updateNotesTask: TaskDefinition<NotesRequest> = {
  ...propagateCorrectionTask,
  name: 'updateNotes',
  payloadSchema: notesRequestSchema,
  timeoutSeconds: 1800,
  maxAttempts: 2,
  maxConcurrentDispatches: 20,
};
