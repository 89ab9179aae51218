import { transcriptEditSchema } from '../transcriptEdits';
import { defineEndpoint, emptySchema } from './endpoint';
import { sourceRequestSchema } from './sources';

export const editTranscriptEndpoint = defineEndpoint(
  '/transcript/edit',
  sourceRequestSchema.extend({ edit: transcriptEditSchema }),
  emptySchema,
);

/** Queues the regeneration of the summary, sections and mind map. Costs no minutes. */
export const updateNotesEndpoint = defineEndpoint(
  '/notes/update',
  sourceRequestSchema,
  emptySchema,
);
