import { z } from 'zod';
import { idSchema } from '../ids';
import { languageCodeSchema, spokenLanguageSchema } from '../languages';
import {
  MAX_LINK_TEXT_LENGTH,
  MAX_SPEAKER_COUNT,
  MAX_SUBTITLE_SIZE_BYTES,
  MAX_TITLE_LENGTH,
} from '../limits';
import { sourceSchema, videoReferenceSchema } from '../source';
import { defineEndpoint, emptySchema } from './endpoint';

export const sourceRequestSchema = z.object({ sourceId: idSchema });

export const sourceOptionsSchema = z.object({
  sourceLang: spokenLanguageSchema,
  targetLang: languageCodeSchema.nullable(),
  speakerCount: z.number().int().min(1).max(MAX_SPEAKER_COUNT).nullable(),
  collectionId: idSchema.nullable(),
});
export type SourceOptions = z.infer<typeof sourceOptionsSchema>;

/** The phone generates `sourceId`, which makes a repeated creation request idempotent. */
const newSourceSchema = sourceOptionsSchema.extend({ sourceId: idSchema });

const linkTextSchema = z.string().max(MAX_LINK_TEXT_LENGTH);

export const previewLinkEndpoint = defineEndpoint(
  '/links/preview',
  z.object({ text: linkTextSchema }),
  z.object({
    video: videoReferenceSchema,
    title: z.string(),
    channel: z.string().nullable(),
    thumbnailUrl: z.string().nullable(),
    durationSec: z.number(),
    existingSourceId: z.string().nullable(),
  }),
);

/** Answers with the existing source when the video is already in the library. */
export const addLinkEndpoint = defineEndpoint(
  '/links/add',
  newSourceSchema.extend({ text: linkTextSchema }),
  z.object({ source: sourceSchema }),
);

export const startUploadEndpoint = defineEndpoint(
  '/uploads/start',
  newSourceSchema.extend({
    kind: z.enum(['file', 'recording']),
    title: z.string().trim().min(1).max(MAX_TITLE_LENGTH),
    mimeType: z.string().max(200),
    sizeBytes: z.number().int().min(0),
    /** Null when the phone's player cannot read it. */
    durationSec: z.number().min(0).nullable(),
    /** The text of an attached SRT or VTT file. */
    subtitles: z.string().max(MAX_SUBTITLE_SIZE_BYTES).nullable(),
  }),
  z.object({ source: sourceSchema, mediaKey: z.string() }),
);

const mediaKeySchema = z.string().max(500);
const mediaRequestSchema = z.object({ mediaKey: mediaKeySchema });

/**
 * Lists the parts that storage lacks, each with a signed PUT URL; part numbers start at 1.
 * Empty once the upload is complete. Returns a source with a refused upload to `uploading`.
 */
export const listMissingPartsEndpoint = defineEndpoint(
  '/uploads/missing-parts',
  mediaRequestSchema,
  z.object({ parts: z.array(z.object({ partNumber: z.number(), url: z.string() })) }),
);

/** Idempotent. Success confirms that storage holds the whole file, and queues processing. */
export const completeUploadEndpoint = defineEndpoint(
  '/uploads/complete',
  mediaRequestSchema,
  emptySchema,
);

/** Marks the source `failed` with `upload_refused`. */
export const reportRefusedUploadEndpoint = defineEndpoint(
  '/uploads/refused',
  mediaRequestSchema,
  emptySchema,
);

export const MAX_MEDIA_URL_COUNT = 100;

/** Signs GET URLs for the caller's own objects, in the order of `mediaKeys`. */
export const getMediaUrlsEndpoint = defineEndpoint(
  '/media/urls',
  z.object({ mediaKeys: z.array(mediaKeySchema).max(MAX_MEDIA_URL_COUNT) }),
  z.object({ urls: z.array(z.string()), expiresAt: z.number() }),
);

export const retrySourceEndpoint = defineEndpoint(
  '/sources/retry',
  sourceRequestSchema,
  emptySchema,
);

/** Idempotent. Also cancels an unfinished upload. */
export const deleteSourceEndpoint = defineEndpoint(
  '/sources/delete',
  sourceRequestSchema,
  emptySchema,
);
