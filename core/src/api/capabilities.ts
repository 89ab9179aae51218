import { z } from 'zod';
import { languageCodeSchema } from '../languages';
import { defineEndpoint, emptySchema } from './endpoint';

const capabilitiesSchema = z.object({
  recognitionLanguages: z.array(languageCodeSchema),
  /** Any two different languages of this list form a supported pair. */
  translationLanguages: z.array(languageCodeSchema),
  voiceLanguages: z.array(languageCodeSchema),
});
export type Capabilities = z.infer<typeof capabilitiesSchema>;

export const getCapabilitiesEndpoint = defineEndpoint(
  '/capabilities/get',
  emptySchema,
  capabilitiesSchema,
);
