import { sourceOptionsSchema } from '@cuebook/core/api/sources';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { format } from 'date-fns/format';
import { z } from 'zod';
import type { FileStore } from '../../services/fileStore';
import { getStoragePrefix } from '../offline/storageLayout';
import { markSchema } from '../uploads/upload';
import { measureAdtsDurationMs } from './adtsDuration';

/** Persisted before the first sample is recorded, so that the audio is found again after a crash. */
const recordingDraftSchema = z.object({
  id: z.string(),
  /** Where the microphone writes. */
  capturePath: z.string(),
  title: z.string(),
  options: sourceOptionsSchema,
  marks: z.array(markSchema),
  createdAt: z.number(),
});
export type RecordingDraft = z.infer<typeof recordingDraftSchema>;

export interface RecordedAudio {
  path: string;
  sizeBytes: number;
  durationMs: number;
}

export const RECORDING_MIME_TYPE = 'audio/aac';

function getDraftKey(userId: string): string {
  return `${getStoragePrefix(userId, 'outbox')}/recordingDraft`;
}

export function formatDefaultTitle(createdAt: number): string {
  return format(createdAt, "'Recording,' MMM d 'at' h:mm a");
}

export async function readDraft(userId: string): Promise<RecordingDraft | null> {
  const value = await AsyncStorage.getItem(getDraftKey(userId));
  return value === null ? null : recordingDraftSchema.parse(JSON.parse(value));
}

export function writeDraft(userId: string, draft: RecordingDraft): Promise<void> {
  return AsyncStorage.setItem(getDraftKey(userId), JSON.stringify(draft));
}

export function removeDraft(userId: string): Promise<void> {
  return AsyncStorage.removeItem(getDraftKey(userId));
}

/** A move replaces its destination first, so a second move of the same file would delete the audio. */
let pendingMove: Promise<unknown> = Promise.resolve();

/** Never rejects: after a failure, as on a full disk, the audio is still usable at `sourcePath`. */
function moveFileOnce(files: FileStore, sourcePath: string, path: string): Promise<unknown> {
  const move = pendingMove.then(async () => {
    if ((await files.getSize(sourcePath)) !== null) await files.move(sourcePath, path);
  });
  pendingMove = Promise.allSettled([move]);
  return pendingMove;
}

/** Moves the draft's audio into the account's outbox. Idempotent. Null when nothing was recorded. */
export async function collectAudio(
  files: FileStore,
  userId: string,
  draft: RecordingDraft,
): Promise<RecordedAudio | null> {
  const outboxPath = `${getStoragePrefix(userId, 'outbox')}/recordings/${draft.id}.aac`;
  await moveFileOnce(files, draft.capturePath, outboxPath);
  for (const path of [draft.capturePath, outboxPath]) {
    const sizeBytes = await files.getSize(path);
    if (sizeBytes) return { path, sizeBytes, durationMs: await measureAdtsDurationMs(files, path) };
    if (sizeBytes === 0) await files.remove(path);
  }
  return null;
}
