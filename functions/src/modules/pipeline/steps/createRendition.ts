import { createReadStream } from 'node:fs';
import { join } from 'node:path';
import type { ServerContext } from '../../../context';
import { RENDITION_MIME_TYPE, writeRendition } from '../../../media/playback';
import { withTemporaryDirectory } from '../../../media/temporaryDirectory';
import { commitStep, type StepJob } from '../commitStep';
import { getRenditionKey } from '../objectKeys';
import { openMedia } from '../openMedia';
import { getDurationMs } from '../run';
import { updateSource } from '../runStore';

/** Stores an M4A that phones can play and seek in, and makes it the source's media. */
export async function createRendition(context: ServerContext, job: StepJob): Promise<void> {
  const mediaKey = getRenditionKey(job.address);
  const input = await openMedia(context, job, 'audio');
  await withTemporaryDirectory(async (directory) => {
    const path = join(directory, 'rendition.m4a');
    await writeRendition(context.programs, { ...input, durationMs: getDurationMs(job.run) }, path);
    await context.storage.putObject(mediaKey, createReadStream(path), RENDITION_MIME_TYPE);
  });
  await commitStep(context, job.address, 'rendition', (transaction) => {
    updateSource(context, transaction, job.address, { mediaKey, mimeType: RENDITION_MIME_TYPE });
    return {};
  });
}
