import type { SourceAddress } from '@cuebook/core/paths';
import { z } from 'zod';
import { chargeSchema } from '../usage/meters';

/** The steps that run once per source. Audio chunks are listed apart, in `Run.chunks`. */
export const stepNameSchema = z.enum([
  'prepare',
  'split',
  'rendition',
  'visuals',
  'speakers',
  'notes',
  'publish',
]);
export type StepName = z.infer<typeof stepNameSchema>;

const uploadSchema = z.object({
  /** Null after an abandoned upload has been aborted. */
  uploadId: z.string().nullable(),
  sizeBytes: z.number(),
});
export type PendingUpload = z.infer<typeof uploadSchema>;

/** The server's private processing state of one source. It outlives each attempt. */
export const runSchema = z.object({
  userId: z.string(),
  sourceId: z.string(),
  /** Identifies the attempt in progress; null when there is none. */
  runId: z.string().nullable(),
  /** Orders an account's attempts; null exactly when `runId` is. */
  queuedAt: z.number().nullable(),
  /** False while the attempt waits for earlier ones of the same account. */
  isAdmitted: z.boolean(),
  /** When the sweeper acts, unless there is progress first. */
  deadlineAt: z.number().nullable(),
  /** Null for a link, and once storage holds the whole file. */
  upload: uploadSchema.nullable(),
  /** Non-null from the start of processing until the attempt ends. */
  charge: chargeSchema.nullable(),
  chapters: z.array(z.object({ title: z.string(), startMs: z.number() })),
  hasAttachedSubtitles: z.boolean(),
  /** Null until the media has been probed. */
  durationMs: z.number().nullable(),
  /** True when captions replace speech recognition. */
  hasCaptions: z.boolean(),
  finishedSteps: z.array(stepNameSchema),
  /** Ordered by `startMs`; complete once `split` has finished. */
  chunks: z.array(z.object({ startMs: z.number(), endMs: z.number(), isFinished: z.boolean() })),
});
export type Run = z.infer<typeof runSchema>;

export function createRun({ userId, sourceId }: SourceAddress): Run {
  return {
    userId,
    sourceId,
    runId: null,
    queuedAt: null,
    isAdmitted: false,
    deadlineAt: null,
    upload: null,
    charge: null,
    chapters: [],
    hasAttachedSubtitles: false,
    durationMs: null,
    hasCaptions: false,
    finishedSteps: [],
    chunks: [],
  };
}

export function getDurationMs(run: Run): number {
  if (run.durationMs === null) throw new Error(`Source ${run.sourceId} has not been probed`);
  return run.durationMs;
}
