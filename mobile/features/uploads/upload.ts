import { sourceOptionsSchema } from '@cuebook/core/api/sources';
import { errorCodeSchema } from '@cuebook/core/errors';
import { getBillableMinutes } from '@cuebook/core/plans';
import type { Source } from '@cuebook/core/source';
import { z } from 'zod';

/** A moment marked while recording. It becomes a bookmark once the source is uploaded. */
export const markSchema = z.object({ id: z.string(), startMs: z.number(), note: z.string() });
export type Mark = z.infer<typeof markSchema>;

export const uploadSchema = z.object({
  id: z.string(),
  /** Equals `id` until a retry has to replace a source that was deleted. */
  sourceId: z.string(),
  kind: z.enum(['file', 'recording']),
  title: z.string(),
  /** The queue's own copy in the `FileStore`. */
  path: z.string(),
  subtitlePath: z.string().nullable(),
  mimeType: z.string(),
  sizeBytes: z.number(),
  durationSec: z.number().nullable(),
  options: sourceOptionsSchema,
  marks: z.array(markSchema),
  createdAt: z.number(),
  /** Null until the server has created the source. */
  mediaKey: z.string().nullable(),
  /** A cancelled upload has no file; it remains until the server has deleted its source. */
  state: z.enum(['pending', 'failed', 'cancelled']),
  failure: z.object({ code: errorCodeSchema, userMessage: z.string() }).nullable(),
});
export type Upload = z.infer<typeof uploadSchema>;

export function needsMinutes(upload: Upload): boolean {
  return upload.failure?.code === 'quota_exceeded';
}

/** The server charges whole seconds. Media of unknown duration needs at least one minute. */
export function getRequiredMinutes({ durationSec }: { durationSec: number | null }): number {
  return Math.max(1, getBillableMinutes(Math.round(durationSec ?? 0)));
}

function convertToSource(upload: Upload, userId: string): Source {
  return {
    ...upload.options,
    id: upload.sourceId,
    userId,
    title: upload.title,
    kind: upload.kind,
    url: null,
    video: null,
    mediaKey: upload.mediaKey,
    mimeType: upload.mimeType,
    coverKey: null,
    durationSec: upload.durationSec ?? 0,
    status: upload.failure && !needsMinutes(upload) ? 'failed' : 'uploading',
    stepsDone: [],
    transcriptProgress: 0,
    errorCode: upload.failure?.code ?? null,
    errorMessage: upload.failure?.userMessage ?? null,
    contentVersion: 0,
    createdAt: upload.createdAt,
    updatedAt: upload.createdAt,
  };
}

/** `sources` with the uploads that the server does not know yet and without cancelled ones, newest first. */
export function mergeUploads(sources: Source[], uploads: Upload[], userId: string): Source[] {
  if (uploads.length === 0) return sources;
  const sourcesById = new Map(sources.map((source) => [source.id, source]));
  for (const upload of uploads) {
    if (upload.state === 'cancelled') sourcesById.delete(upload.sourceId);
    else if (!sourcesById.has(upload.sourceId)) {
      sourcesById.set(upload.sourceId, convertToSource(upload, userId));
    }
  }
  return [...sourcesById.values()].sort((first, second) => second.createdAt - first.createdAt);
}
