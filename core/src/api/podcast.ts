import { z } from 'zod';
import { idSchema } from '../ids';
import { defineEndpoint, emptySchema } from './endpoint';

/** Does nothing, and charges nothing, when the podcast is ready or being generated. */
export const generatePodcastEndpoint = defineEndpoint(
  '/podcast/generate',
  z.object({ sourceId: idSchema }),
  emptySchema,
);
