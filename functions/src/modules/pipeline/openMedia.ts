import type { ServerContext } from '../../context';
import { probeMedia, type MediaInfo } from '../../media/probeMedia';
import type { StepJob } from './commitStep';
import { getOriginalKey, getTrackKey } from './objectKeys';

/** Longer than the task timeout. */
const URL_LIFETIME_SEC = 60 * 60;

export interface OpenedMedia {
  /** ffmpeg reads it with range requests, so no task holds the whole file. */
  url: string;
  media: MediaInfo;
}

async function storeTrack(
  context: ServerContext,
  { address, source }: StepJob,
  track: 'audio' | 'video',
): Promise<string> {
  if (!source.video) return getOriginalKey(address);
  const key = getTrackKey(address, track);
  if ((await context.storage.getObjectSize(key)) === null) {
    const download = context.videoSite.downloadTrack(source.video, track);
    try {
      await context.storage.putObject(key, download, 'application/octet-stream');
    } finally {
      download.destroy();
    }
  }
  return key;
}

/** The uploaded file, or the given track of a linked video, which is downloaded once per attempt. */
export async function openMedia(
  context: ServerContext,
  job: StepJob,
  track: 'audio' | 'video',
): Promise<OpenedMedia> {
  const key = await storeTrack(context, job, track);
  const url = await context.storage.signReadUrl(key, URL_LIFETIME_SEC);
  return { url, media: await probeMedia(context.programs, url) };
}
