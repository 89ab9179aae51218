import { z } from 'zod';
import { idSchema } from '../ids';
import { languageCodeSchema } from '../languages';
import { defineEndpoint, emptySchema } from './endpoint';

/** Makes `language` the source's target and translates the segments that lack a translation. */
export const translateSourceEndpoint = defineEndpoint(
  '/translation/start',
  z.object({ sourceId: idSchema, language: languageCodeSchema }),
  emptySchema,
);
