import { z } from 'zod';
import { citedTextSchema } from './notes';

export const voiceSchema = z.enum(['A', 'B']);
export type Voice = z.infer<typeof voiceSchema>;

/** `startMs` is the moment in the original; `audioStartMs` is the moment in the podcast. */
export const podcastLineSchema = citedTextSchema.extend({
  voice: voiceSchema,
  audioStartMs: z.number(),
});
export type PodcastLine = z.infer<typeof podcastLineSchema>;

/** A line before it is spoken. */
export type ScriptLine = Omit<PodcastLine, 'audioStartMs'>;

/** A source without this document has the status `none`. */
export const podcastSchema = z.object({
  sourceId: z.string(),
  status: z.enum(['none', 'generating', 'ready', 'failed']),
  script: z.array(podcastLineSchema),
  audioKey: z.string().nullable(),
  durationSec: z.number(),
});
export type Podcast = z.infer<typeof podcastSchema>;
