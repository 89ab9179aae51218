import { CuebookError } from '@cuebook/core/errors';
import { SECOND_MS } from '@cuebook/core/time';
import { z } from 'zod';
import type { MediaPrograms } from '../context';
import { MediaProgramError, runFfmpeg, runFfprobe } from './ffmpeg';

const streamSchema = z.object({
  index: z.number(),
  codec_type: z.string().optional(),
  codec_name: z.string().optional(),
  codec_tag_string: z.string().optional(),
  pix_fmt: z.string().optional(),
  sample_rate: z.coerce.number().optional(),
  bit_rate: z.coerce.number().optional(),
  disposition: z.object({ default: z.number(), forced: z.number(), attached_pic: z.number() }),
  tags: z.object({ language: z.string().optional() }).optional(),
});
export type MediaStream = z.infer<typeof streamSchema>;

const probeSchema = z.object({
  streams: z.array(streamSchema),
  format: z.object({ format_name: z.string(), duration: z.coerce.number().optional() }),
});

export interface MediaInfo {
  /** The first name of ffmpeg's demuxer: `mov` for MP4 and M4A, `matroska` for WebM. */
  container: string;
  /** Null when it must be measured: the header has none, or one that is often wrong. */
  durationMs: number | null;
  audio: MediaStream | null;
  video: MediaStream | null;
  /** Album or episode art. */
  picture: MediaStream | null;
  /** Text tracks that cover all speech, the default one first. */
  subtitles: MediaStream[];
}

const TEXT_SUBTITLE_CODECS = ['mov_text', 'subrip', 'webvtt', 'ass'];
/** Storage answers the first read of an empty object with status 416. */
const INVALID_CONTENT_PATTERN = /(Invalid data found .*|Invalid argument|End of file)$|error 416/;

async function readProbe(
  programs: MediaPrograms,
  url: string,
): Promise<z.infer<typeof probeSchema>> {
  try {
    return probeSchema.parse(await runFfprobe(programs, url, ['-show_streams', '-show_format']));
  } catch (error) {
    if (!(error instanceof MediaProgramError && INVALID_CONTENT_PATTERN.test(error.log))) {
      throw error;
    }
    throw new CuebookError('unsupported_media', 'ffprobe cannot read the input', { cause: error });
  }
}

/** Judges by content alone. Throws `unsupported_media` when the input has no audio and no video. */
export async function probeMedia(programs: MediaPrograms, url: string): Promise<MediaInfo> {
  const { streams, format } = await readProbe(programs, url);
  const selectStreams = (type: string): MediaStream[] =>
    streams
      .filter((stream) => stream.codec_type === type && stream.codec_name !== undefined)
      .sort((first, second) => second.disposition.default - first.disposition.default);
  const [audio = null] = selectStreams('audio');
  const video = selectStreams('video').find((stream) => !stream.disposition.attached_pic) ?? null;
  if (!audio && !video) {
    throw new CuebookError('unsupported_media', 'Input has no audio or video stream');
  }
  if (audio?.sample_rate === 0) {
    throw new CuebookError('unsupported_media', `No frame of audio stream ${audio.index} decodes`, {
      userMessage: "This file's audio is damaged.",
    });
  }
  const [container = ''] = format.format_name.split(',');
  // Measuring reads the whole file, so the header is trusted where files are large and it is exact.
  const hasExactDuration =
    container === 'wav' || (video && ['mov', 'matroska'].includes(container));
  const durationSec = hasExactDuration ? format.duration : undefined;
  return {
    container,
    durationMs: durationSec ? Math.round(durationSec * SECOND_MS) : null,
    audio,
    video,
    picture: streams.find((stream) => stream.disposition.attached_pic) ?? null,
    subtitles: selectStreams('subtitle').filter(
      (stream) =>
        TEXT_SUBTITLE_CODECS.includes(stream.codec_name ?? '') && !stream.disposition.forced,
    ),
  };
}

/** Throws `no_audio` when `media` has no audio stream. */
export function getAudioStream(media: MediaInfo): MediaStream {
  if (!media.audio) throw new CuebookError('no_audio', 'Input has no audio stream');
  return media.audio;
}

/** Reads every packet of `stream` without decoding it. */
export async function measureDurationMs(
  programs: MediaPrograms,
  url: string,
  stream: MediaStream,
): Promise<number> {
  const progress = await runFfmpeg(programs, {
    input: url,
    outputOptions: [
      '-map',
      `0:${stream.index}`,
      '-c',
      'copy',
      '-progress',
      'pipe:1',
      '-f',
      'null',
      '-',
    ],
  });
  const microseconds = [...progress.toString().matchAll(/^out_time_us=(\d+)$/gm)].at(-1)?.[1];
  return Math.round(Number(microseconds ?? 0) / 1000);
}
