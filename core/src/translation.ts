import { z } from 'zod';
import { languageCodeSchema } from './languages';

/** The state of one target language of a source. The ID is the language code. */
export const translationSchema = z.object({
  id: languageCodeSchema,
  status: z.enum(['translating', 'ready', 'failed']),
  translatedPageCount: z.number(),
  pageCount: z.number(),
});
export type Translation = z.infer<typeof translationSchema>;

/** The translation of one segment page. The ID is `<language>-<pageId>`. */
export const translationPageSchema = z.object({
  id: z.string(),
  language: languageCodeSchema,
  pageId: z.string(),
  textBySegmentId: z.record(z.string(), z.string()),
});
export type TranslationPage = z.infer<typeof translationPageSchema>;
