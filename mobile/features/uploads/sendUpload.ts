import type { Bookmark } from '@cuebook/core/annotations';
import { CuebookError } from '@cuebook/core/errors';
import { getUserCollectionPath } from '@cuebook/core/paths';
import type { FileStore } from '../../services/fileStore';
import type { MediaStore } from '../../services/mediaStore';
import type { WriteQueue } from '../offline/writeQueue';
import type { Upload } from './upload';
import type { UploadStore } from './uploadStore';

export interface UploadDependencies {
  userId: string;
  files: FileStore;
  mediaStore: MediaStore;
  writeQueue: Pick<WriteQueue, 'enqueue'>;
}

export async function removeUploadFiles(files: FileStore, upload: Upload): Promise<void> {
  await files.remove(upload.path);
  if (upload.subtitlePath) await files.remove(upload.subtitlePath);
}

async function createSource(
  { files, mediaStore }: UploadDependencies,
  upload: Upload,
): Promise<string> {
  if ((await files.getSize(upload.path)) === null) {
    throw new CuebookError('not_found', `Upload ${upload.id} has no file`, {
      userMessage: 'This file is no longer on your phone. Remove it and add it again.',
    });
  }
  const { sourceId, kind, title, mimeType, sizeBytes, durationSec, subtitlePath } = upload;
  const subtitles = subtitlePath === null ? null : await files.readText(subtitlePath);
  const file = { sourceId, kind, title, mimeType, sizeBytes, durationSec, subtitles };
  return mediaStore.startUpload({ ...upload.options, ...file });
}

async function saveMarks(
  { userId, writeQueue }: UploadDependencies,
  upload: Upload,
): Promise<void> {
  for (const mark of upload.marks) {
    const { sourceId, createdAt } = upload;
    const bookmark: Bookmark = { ...mark, sourceId, segmentId: null, createdAt };
    await writeQueue.enqueue(
      {
        kind: 'set',
        path: `${getUserCollectionPath(userId, 'bookmarks')}/${mark.id}`,
        data: bookmark,
      },
      `Save a marked moment of “${upload.title}”`,
    );
  }
}

/**
 * Takes a pending upload to the server's confirmation, and only then deletes the phone's copy.
 * Every step is idempotent, so a call after a crash continues where the last one ended.
 */
export async function sendUpload(
  dependencies: UploadDependencies,
  uploads: UploadStore,
  upload: Upload,
  signal: AbortSignal,
): Promise<void> {
  const reportProgress = (fraction: number): void =>
    uploads.store.setState({ transfer: { uploadId: upload.id, fraction } });
  reportProgress(0);
  const mediaKey = upload.mediaKey ?? (await createSource(dependencies, upload));
  if (upload.mediaKey === null) await uploads.update(upload.id, { mediaKey });

  const { path, sizeBytes } = upload;
  await dependencies.mediaStore.resume(mediaKey, {
    path,
    sizeBytes,
    signal,
    onProgress: reportProgress,
  });
  if (signal.aborted) return;
  await saveMarks(dependencies, uploads.findUpload(upload.id) ?? upload);
  await removeUploadFiles(dependencies.files, upload);
  await uploads.remove(upload.id);
}
