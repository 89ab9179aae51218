import { z } from 'zod';
import { errorCodeSchema } from './errors';
import { languageCodeSchema, spokenLanguageSchema } from './languages';
import { HOUR_MS } from './time';

export const sourceKindSchema = z.enum(['link', 'file', 'recording']);
export type SourceKind = z.infer<typeof sourceKindSchema>;

export const sourceStatusSchema = z.enum(['uploading', 'queued', 'processing', 'ready', 'failed']);
export type SourceStatus = z.infer<typeof sourceStatusSchema>;

export const PROCESSING_STEPS = ['upload', 'transcript', 'summary', 'visuals', 'mindMap'] as const;
export type ProcessingStep = (typeof PROCESSING_STEPS)[number];

/** The canonical identity of a linked video. `part` is 1-based and always 1 on YouTube. */
export const videoReferenceSchema = z.object({
  site: z.enum(['youtube', 'bilibili']),
  videoId: z.string().regex(/^[0-9A-Za-z_-]{3,20}$/),
  part: z.number().int().min(1),
});
export type VideoReference = z.infer<typeof videoReferenceSchema>;

/** Dates in every document are milliseconds since the Unix epoch, so documents are plain JSON. */
export const sourceSchema = z.object({
  id: z.string(),
  userId: z.string(),
  title: z.string(),
  kind: sourceKindSchema,
  url: z.string().nullable(),
  video: videoReferenceSchema.nullable(),
  /** The object to play: the upload, or its rendition. Null for links. */
  mediaKey: z.string().nullable(),
  mimeType: z.string(),
  coverKey: z.string().nullable(),
  /** 0 until it is known. */
  durationSec: z.number(),
  sourceLang: spokenLanguageSchema,
  targetLang: languageCodeSchema.nullable(),
  /** The user's choice until the transcript step finishes, then the number found. */
  speakerCount: z.number().nullable(),
  collectionId: z.string().nullable(),
  status: sourceStatusSchema,
  stepsDone: z.array(z.enum(PROCESSING_STEPS)),
  /** Share of the audio that is transcribed, from 0 to 1. */
  transcriptProgress: z.number(),
  errorCode: errorCodeSchema.nullable(),
  /** A more specific user message than that of `errorCode`. */
  errorMessage: z.string().nullable(),
  /** Present from a transcript correction or an "Update notes" request until the notes are rewritten. */
  notesUpdate: z
    .object({ status: z.enum(['needed', 'running', 'failed']), changedAt: z.number() })
    .nullish(),
  /** Incremented with every server write to the source's content; the phone's cache compares it. */
  contentVersion: z.number(),
  createdAt: z.number(),
  updatedAt: z.number(),
});
export type Source = z.infer<typeof sourceSchema>;

export const collectionSchema = z.object({
  id: z.string(),
  name: z.string(),
  createdAt: z.number(),
});
export type Collection = z.infer<typeof collectionSchema>;

export const SITE_NAMES = { youtube: 'YouTube', bilibili: 'Bilibili' } as const;

/** `YouTube`, `Bilibili`, `Recording`, `Video file` or `Audio file`. */
export function getSourceTypeLabel(source: Pick<Source, 'kind' | 'video' | 'mimeType'>): string {
  if (source.video) return SITE_NAMES[source.video.site];
  if (source.kind === 'recording') return 'Recording';
  return source.mimeType.startsWith('video/') ? 'Video file' : 'Audio file';
}

/** A task that was killed on its last attempt cannot report it, so an old `running` counts as failed. */
export function getNotesUpdateStatus(
  { notesUpdate }: Source,
  nowMs: number,
): 'needed' | 'running' | 'failed' | null {
  if (!notesUpdate) return null;
  return notesUpdate.status === 'running' && nowMs - notesUpdate.changedAt > HOUR_MS
    ? 'failed'
    : notesUpdate.status;
}
