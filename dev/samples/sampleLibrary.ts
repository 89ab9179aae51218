import type { SourceKind } from '@cuebook/core/source';
import type { Chapter } from '@cuebook/functions/ports/videoSite';
import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { interviewScript } from './interviewScript';
import { lectureScript } from './lectureScript';
import { meetingScript } from './meetingScript';
import { renderConversation, renderLecture, type RenderedMedia } from './renderMedia';

export const SAMPLE_VIDEO_ID = 'CuebookDemo';

export interface Sample {
  title: string;
  kind: SourceKind;
  /** The lecture is an MP4 with video and audio, its index at the start. */
  mediaPath: string;
  mimeType: string;
  /** WebVTT; the meeting and the interview name their speakers. */
  subtitlePath: string;
  durationSec: number;
  /** What the sample site reports. Null unless `kind` is `link`. */
  video: { videoId: string; channel: string; thumbnailPath: string; chapters: Chapter[] } | null;
}

/**
 * Calls `render` unless a directory for the same `script` exists. The directory appears by an
 * atomic rename, so an interrupted or concurrent run never leaves a partial sample.
 */
async function renderSampleOnce<Script>(
  outputDirectory: string,
  script: Script,
  render: (script: Script, directory: string) => Promise<RenderedMedia>,
): Promise<RenderedMedia & { directory: string }> {
  const scriptHash = createHash('sha256').update(JSON.stringify(script)).digest('hex');
  const directory = resolve(outputDirectory, scriptHash.slice(0, 12));
  if (!existsSync(directory)) {
    const temporaryDirectory = await mkdtemp(`${directory}-`);
    try {
      const media = await render(script, temporaryDirectory);
      await writeFile(join(temporaryDirectory, 'media.json'), JSON.stringify(media));
      if (!existsSync(directory)) await rename(temporaryDirectory, directory);
    } finally {
      await rm(temporaryDirectory, { recursive: true, force: true });
    }
  }
  const media: RenderedMedia = JSON.parse(await readFile(join(directory, 'media.json'), 'utf8'));
  return { ...media, directory };
}

function getMediaFields(
  media: RenderedMedia & { directory: string },
): Pick<Sample, 'mediaPath' | 'mimeType' | 'subtitlePath' | 'durationSec'> {
  return {
    mediaPath: join(media.directory, media.mediaFileName),
    mimeType: media.mimeType,
    subtitlePath: join(media.directory, media.subtitleFileName),
    durationSec: media.durationSec,
  };
}

/** Returns the lecture, the meeting and the interview, in this order. */
export async function generateSampleLibrary(outputDirectory: string): Promise<Sample[]> {
  await mkdir(outputDirectory, { recursive: true });
  const [lecture, meeting, interview] = await Promise.all([
    renderSampleOnce(outputDirectory, lectureScript, renderLecture),
    renderSampleOnce(outputDirectory, meetingScript, renderConversation),
    renderSampleOnce(outputDirectory, interviewScript, renderConversation),
  ]);
  const video = {
    videoId: SAMPLE_VIDEO_ID,
    channel: 'Cuebook Samples',
    thumbnailPath: join(lecture.directory, 'thumbnail.jpg'),
    chapters: lecture.chapters,
  };
  return [
    { title: lectureScript.title, kind: 'link', ...getMediaFields(lecture), video },
    { title: meetingScript.title, kind: 'recording', ...getMediaFields(meeting), video: null },
    { title: interviewScript.title, kind: 'file', ...getMediaFields(interview), video: null },
  ];
}
