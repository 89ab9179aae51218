import { planAudioChunks, type AudioChunk } from '../../../analysis/speech/planChunks';
import type { ServerContext } from '../../../context';
import { decodeSpeechAudio } from '../../../media/extractStreams';
import { getAudioStream } from '../../../media/probeMedia';
import { commitProgress, commitStep, type StepJob } from '../commitStep';
import { getChunkAudioKey } from '../objectKeys';
import { openMedia } from '../openMedia';
import { getDurationMs, type Run } from '../run';
import type { RunAddress } from '../runStore';
import { listRunnableSteps } from '../schedule';
import { enqueueSteps } from '../tasks';

function hasChunk(run: Run, startMs: number): boolean {
  return run.chunks.some((chunk) => chunk.startMs === startMs);
}

async function addChunk(
  context: ServerContext,
  address: RunAddress,
  { startMs, endMs, samples }: AudioChunk,
): Promise<void> {
  const bytes = new Uint8Array(samples.buffer, samples.byteOffset, samples.byteLength);
  await context.storage.putObject(
    getChunkAudioKey(address, startMs),
    bytes,
    'application/octet-stream',
  );
  const state = await commitProgress(context, address, 'split', (_transaction, { run }) => {
    if (hasChunk(run, startMs)) return {};
    const chunks = [...run.chunks, { startMs, endMs, isFinished: false }];
    return { chunks: chunks.sort((first, second) => first.startMs - second.startMs) };
  });
  if (listRunnableSteps(state.run, state.source).includes(startMs)) {
    await enqueueSteps(context, address, [startMs]);
  }
}

/**
 * Decodes the audio in one pass and starts each chunk as soon as it is cut. The cuts are
 * deterministic, so a repeated pass adds only the chunks that the run lacks.
 */
export async function splitAudio(context: ServerContext, job: StepJob): Promise<void> {
  const { url, media } = await openMedia(context, job, 'audio');
  const pcm = decodeSpeechAudio(
    context.programs,
    url,
    getAudioStream(media),
    getDurationMs(job.run),
  );
  for await (const chunk of planAudioChunks(pcm)) {
    if (!hasChunk(job.run, chunk.startMs)) await addChunk(context, job.address, chunk);
  }
  await commitStep(context, job.address, 'split', () => ({}));
}
