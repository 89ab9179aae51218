import type { Chapter } from '@cuebook/functions/ports/videoSite';
import { execa } from 'execa';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { formatWebVtt, narrateSentences, SAMPLE_RATE_HZ, splitSentences } from './narration';
import type { ConversationScript, LectureScript } from './script';

const SUBTITLE_FILE_NAME = 'captions.vtt';
const PCM_INPUT = ['-f', 's16le', '-ar', String(SAMPLE_RATE_HZ), '-ac', '1', '-i', 'pipe:0'];
const AAC_OUTPUT = ['-c:a', 'aac', '-aac_coder', 'fast', '-b:a', '40k', '-movflags', '+faststart'];
/** Slides are still, so two frames a second suffice and encode quickly. */
const SLIDE_OUTPUT = '-vf format=yuv420p,fps=2 -c:v libx264 -preset ultrafast -crf 20 -g 20'.split(
  ' ',
);
const AUDIO_FORMATS = {
  m4a: { mimeType: 'audio/mp4', outputOptions: AAC_OUTPUT },
  mp3: { mimeType: 'audio/mpeg', outputOptions: ['-b:a', '40k'] },
};

/** File names are relative to the directory that was rendered into. */
export interface RenderedMedia {
  mediaFileName: string;
  mimeType: string;
  subtitleFileName: string;
  durationSec: number;
  chapters: Chapter[];
}

async function encodeMedia(directory: string, pcm: Buffer, options: string[]): Promise<void> {
  await execa('ffmpeg', ['-v', 'error', ...PCM_INPUT, ...options], { cwd: directory, input: pcm });
}

export async function renderConversation(
  script: ConversationScript,
  directory: string,
): Promise<RenderedMedia> {
  const narration = await narrateSentences(
    script.turns.flatMap(([{ role, voice }, turnText]) =>
      splitSentences(turnText).map((text) => ({ text, voice, speakerName: role })),
    ),
  );
  const { mimeType, outputOptions } = AUDIO_FORMATS[script.format];
  const mediaFileName = `audio.${script.format}`;
  await encodeMedia(directory, narration.pcm, [...outputOptions, mediaFileName]);
  await writeFile(join(directory, SUBTITLE_FILE_NAME), formatWebVtt(narration.sentences));
  return {
    mediaFileName,
    mimeType,
    subtitleFileName: SUBTITLE_FILE_NAME,
    durationSec: narration.durationMs / 1000,
    chapters: [],
  };
}

/** Also writes the first slide as `thumbnail.jpg`. */
export async function renderLecture(
  script: LectureScript,
  directory: string,
): Promise<RenderedMedia> {
  const scenes = script.chapters.flatMap((chapter) => chapter.scenes);
  const narration = await narrateSentences(
    scenes.flatMap((scene) =>
      splitSentences(scene.narration).map((text) => ({ text, voice: script.voice, scene })),
    ),
    script.durationSec * 1000,
  );
  const getStartMs = (scene: (typeof scenes)[number] | undefined): number =>
    narration.sentences.find((sentence) => sentence.scene === scene)?.startMs ??
    narration.durationMs;

  const playlist = [];
  for (const [index, scene] of scenes.entries()) {
    await sharp(Buffer.from(scene.svg)).toFile(join(directory, `scene${index}.png`));
    const durationMs = getStartMs(scenes[index + 1]) - getStartMs(scene);
    playlist.push(`file scene${index}.png`, `duration ${durationMs}ms`);
  }
  // The concat demuxer applies a duration only to an entry that has a successor.
  playlist.push(`file scene${scenes.length - 1}.png`);
  await writeFile(join(directory, 'scenes.txt'), playlist.join('\n'));

  const mediaFileName = 'video.mp4';
  await encodeMedia(directory, narration.pcm, [
    ...['-f', 'concat', '-i', 'scenes.txt', ...SLIDE_OUTPUT, ...AAC_OUTPUT],
    ...['-t', String(script.durationSec), mediaFileName],
  ]);
  await sharp(join(directory, 'scene0.png')).resize(640).toFile(join(directory, 'thumbnail.jpg'));
  await writeFile(join(directory, SUBTITLE_FILE_NAME), formatWebVtt(narration.sentences));
  return {
    mediaFileName,
    mimeType: 'video/mp4',
    subtitleFileName: SUBTITLE_FILE_NAME,
    durationSec: script.durationSec,
    chapters: script.chapters.map((chapter) => ({
      title: chapter.title,
      startMs: getStartMs(chapter.scenes[0]),
    })),
  };
}
