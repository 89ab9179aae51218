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

/** The names under which the app and the script present the two voices. */
export const HOST_NAMES: Record<Voice, string> = { A: 'Ava', B: 'Theo' };

/** A source without this document has the status `none`. */
export const podcastSchema = z.object({
  sourceId: z.string(),
  status: z.enum(['none', 'generating', 'ready', 'failed']),
  script: z.array(podcastLineSchema),
  audioKey: z.string().nullable(),
  durationSec: z.number(),
  /** Null while the script is being written, then the share of its lines that is spoken. */
  synthesisProgress: z.number().nullable(),
  /** The relative loudness of equally long spans of the audio, from 0 to 1. */
  waveform: z.array(z.number()),
});
export type Podcast = z.infer<typeof podcastSchema>;
