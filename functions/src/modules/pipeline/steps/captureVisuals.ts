import { createTimeId } from '@cuebook/core/ids';
import { getResultPath, type SourceAddress } from '@cuebook/core/paths';
import { visualsSchema, type VisualFrame } from '@cuebook/core/visuals';
import { captureFrames, type CapturedFrame } from '../../../analysis/visuals/captureFrames';
import type { ServerContext } from '../../../context';
import { extractStill } from '../../../media/extractStreams';
import { MediaProgramError, MediaReadError } from '../../../media/ffmpeg';
import { logError } from '../../../runtime/log';
import { markContentChanged } from '../../content/sourceStore';
import { commitStep, type StepJob } from '../commitStep';
import { getImageKey } from '../objectKeys';
import { openMedia, type OpenedMedia } from '../openMedia';
import { renderPictureCover, renderSlideCover } from '../renderCover';
import { getDurationMs } from '../run';
import { FRAMES_FILE, writeWorkFile } from '../workFiles';

/** Past the opening titles and fades. */
const COVER_POSITION_SHARE = 0.1;

type StoredFrame = VisualFrame & Pick<CapturedFrame, 'intervals'>;

async function storeImage(
  context: ServerContext,
  address: SourceAddress,
  name: string,
  image: Uint8Array,
): Promise<string> {
  const key = getImageKey(address, name);
  await context.storage.putObject(key, image, 'image/jpeg');
  return key;
}

async function storeFrame(
  context: ServerContext,
  address: SourceAddress,
  frame: CapturedFrame,
): Promise<StoredFrame> {
  const { timeMs, intervals, width, height, kind, caption, text } = frame;
  const id = createTimeId('f', timeMs);
  const [imageKey, thumbnailKey] = await Promise.all([
    storeImage(context, address, id, frame.image),
    storeImage(context, address, `${id}-thumbnail`, frame.thumbnail),
  ]);
  const identity = { id, sourceId: address.sourceId, imageKey, thumbnailKey };
  return { ...identity, timeMs, intervals, width, height, kind, caption, text, segmentIds: [] };
}

/** For a source without frames: a still of its video, or the art of an audio file. */
async function renderStillCover(
  context: ServerContext,
  { address, run }: StepJob,
  { url, media }: OpenedMedia,
): Promise<Uint8Array | null> {
  const stream = media.video ?? media.picture;
  if (!stream) return null;
  const timeMs = media.video ? Math.round(getDurationMs(run) * COVER_POSITION_SHARE) : 0;
  try {
    return await renderPictureCover(await extractStill(context.programs, url, stream, timeMs));
  } catch (error) {
    // Damaged art must not cost the user their notes.
    logError('Cover was not rendered', error, { ...address });
    return null;
  }
}

function renderFrameCover({ kind, image }: CapturedFrame): Promise<Uint8Array> {
  return kind === 'frame' ? renderPictureCover(image) : renderSlideCover(image);
}

/** Yields nothing for a video that ffmpeg cannot decode, or not in time: its audio still gives notes. */
async function* captureDecodableFrames(
  context: ServerContext,
  { address, run }: StepJob,
  { url, media }: OpenedMedia,
): AsyncGenerator<CapturedFrame> {
  if (!media.video) return;
  try {
    const durationMs = getDurationMs(run);
    yield* captureFrames({ programs: context.programs, inputUrl: url, durationMs });
  } catch (error) {
    if (!(error instanceof MediaProgramError) || error instanceof MediaReadError) throw error;
    logError('Video was not decoded', error, { ...address });
  }
}

/** Stores the frames and the cover. `writeNotes` links the frames to the final segments. */
export async function captureVisuals(context: ServerContext, job: StepJob): Promise<void> {
  const { address } = job;
  const input = await openMedia(context, job, 'video');
  const frames: StoredFrame[] = [];
  let cover: Uint8Array | null = null;
  for await (const frame of captureDecodableFrames(context, job, input)) {
    cover ??= await renderFrameCover(frame);
    frames.push(await storeFrame(context, address, frame));
  }
  cover ??= await renderStillCover(context, job, input);
  const coverKey = cover && (await storeImage(context, address, 'cover', cover));
  await writeWorkFile(context, address, FRAMES_FILE, frames);

  await commitStep(context, address, 'visuals', (transaction, { source }) => {
    const reference = context.firestore.doc(getResultPath(address, 'visuals'));
    transaction.set(reference, visualsSchema.parse({ frames }));
    markContentChanged(context, transaction, address, {
      coverKey,
      stepsDone: [...source.stepsDone, 'visuals'],
    });
    return {};
  });
}
