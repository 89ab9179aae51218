import type { startUploadEndpoint } from '@cuebook/core/api/sources';
import { CuebookError } from '@cuebook/core/errors';
import { MAX_FILE_SIZE_BYTES } from '@cuebook/core/limits';
import type { SourceAddress } from '@cuebook/core/paths';
import type { Source } from '@cuebook/core/source';
import { fitSubtitles, parseSubtitles } from '@cuebook/core/subtitles';
import type { z } from 'zod';
import type { ServerContext } from '../../context';
import type { Caller } from '../../runtime/serverModule';
import { getOriginalKey } from '../pipeline/objectKeys';
import { assertLanguageRecognizable, normalizeDurationSec } from '../pipeline/requirements';
import { createRun } from '../pipeline/run';
import { ATTACHED_SUBTITLES_FILE, writeWorkFile } from '../pipeline/workFiles';
import {
  assertFailedUploadsWithinLimit,
  assertMinutesAvailable,
  assertTranslationAvailable,
} from './admission';
import { buildSource, findCreatedSource, saveNewSource } from './createSource';
import { UPLOAD_TIMEOUT_MS } from './uploads';

type StartUploadRequest = z.output<typeof startUploadEndpoint.request>;

function assertSizeAllowed(sizeBytes: number): void {
  if (sizeBytes === 0) {
    throw new CuebookError('unsupported_media', 'sizeBytes is 0', {
      userMessage: 'This file is empty. Choose one such as MP3, M4A, WAV, MP4 or MOV.',
    });
  }
  if (sizeBytes > MAX_FILE_SIZE_BYTES) {
    throw new CuebookError(
      'file_size_exceeded',
      `sizeBytes ${sizeBytes} exceeds ${MAX_FILE_SIZE_BYTES}`,
    );
  }
}

/** The value becomes a response header of storage, so it may name only audio or video. */
function sanitizeMimeType(mimeType: string): string {
  const mediaType = /^(audio|video)\/[\w.+-]+/.exec(mimeType.trim().toLowerCase())?.[0];
  return mediaType ?? 'application/octet-stream';
}

async function createUploadSource(
  context: ServerContext,
  address: SourceAddress,
  request: StartUploadRequest,
): Promise<Source> {
  const { kind, title, sizeBytes } = request;
  assertSizeAllowed(sizeBytes);
  const durationSec = request.durationSec ? normalizeDurationSec(request.durationSec) : 0;
  assertTranslationAvailable(context, request);
  const sentences = request.subtitles === null ? null : parseSubtitles(request.subtitles);
  if (sentences === null) assertLanguageRecognizable(context, request.sourceLang);
  else if (durationSec > 0) fitSubtitles(sentences, durationSec);
  await assertMinutesAvailable(context, address.userId, durationSec);
  await assertFailedUploadsWithinLimit(context, address.userId);

  if (sentences) await writeWorkFile(context, address, ATTACHED_SUBTITLES_FILE, sentences);
  const mediaKey = getOriginalKey(address);
  const mimeType = sanitizeMimeType(request.mimeType);
  const { uploadId } = await context.storage.createUpload(mediaKey, mimeType);
  const details = { kind, title, mediaKey, mimeType, durationSec, status: 'uploading' } as const;
  return saveNewSource(context, buildSource(context, address, request, details), {
    ...createRun(address),
    upload: { uploadId, sizeBytes },
    hasAttachedSubtitles: sentences !== null,
    deadlineAt: context.getNowMs() + UPLOAD_TIMEOUT_MS,
  });
}

/** Makes every refusal that needs no media, so that a refused file is never uploaded. */
export async function startUpload(
  context: ServerContext,
  { userId }: Caller,
  request: StartUploadRequest,
): Promise<{ source: Source; mediaKey: string }> {
  const address = { userId, sourceId: request.sourceId };
  const source =
    (await findCreatedSource(context, address)) ??
    (await createUploadSource(context, address, request));
  return { source, mediaKey: getOriginalKey(address) };
}
