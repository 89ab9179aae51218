import type { MediaPrograms } from '../context';
import { FILL_GAPS_FILTER } from './extractStreams';
import { runFfmpeg } from './ffmpeg';
import { getAudioStream, type MediaInfo, type MediaStream } from './probeMedia';

export const RENDITION_MIME_TYPE = 'audio/mp4';

/** Bounds the temporary file of a 5-hour rendition to 360 MB. */
const MAX_COPIED_BIT_RATE = 160_000;
const ENCODER_OPTIONS = [
  '-c:a',
  'aac',
  '-aac_coder',
  'fast',
  '-b:a',
  '64k',
  '-ac',
  '1',
  '-ar',
  '32000',
];

/** Phones decode H.264 only in 8-bit 4:2:0, and iOS plays HEVC only under the `hvc1` tag. */
function isPlayableVideo(video: MediaStream): boolean {
  if (video.codec_name === 'h264') return /^yuvj?420p$/.test(video.pix_fmt ?? '');
  return video.codec_name === 'hevc' && video.codec_tag_string === 'hvc1';
}

/** Every constant MP3 bit rate is a multiple of 8 kbit/s; the average of a variable one rarely is. */
function hasConstantBitRate(audio: MediaStream): boolean {
  return audio.bit_rate !== undefined && audio.bit_rate % 8000 === 0;
}

/** The MIME type to serve, or null when iOS or Android cannot play `media` or seek in it exactly. */
export function getPlayableMimeType(media: MediaInfo): string | null {
  const audio = getAudioStream(media);
  switch (`${media.container}/${audio.codec_name}`) {
    case 'mov/aac':
      if (!media.video) return 'audio/mp4';
      return isPlayableVideo(media.video) ? 'video/mp4' : null;
    case 'mp3/mp3':
      return hasConstantBitRate(audio) ? 'audio/mpeg' : null;
    case 'wav/pcm_s16le':
      return 'audio/wav';
    default:
      return null;
  }
}

/** Writes the audio of `media` as a fast-start M4A, which needs a seekable output. */
export async function writeRendition(
  programs: MediaPrograms,
  input: { url: string; media: MediaInfo; durationMs: number },
  outputPath: string,
): Promise<void> {
  const audio = getAudioStream(input.media);
  const canCopy = audio.codec_name === 'aac' && (audio.bit_rate ?? Infinity) <= MAX_COPIED_BIT_RATE;
  await runFfmpeg(programs, {
    input: input.url,
    outputOptions: [
      ...['-map', `0:${audio.index}`, '-t', `${input.durationMs}ms`],
      ...['-map_metadata', '-1', '-map_chapters', '-1'],
      ...(canCopy ? ['-c:a', 'copy'] : ['-af', FILL_GAPS_FILTER, ...ENCODER_OPTIONS]),
      ...['-movflags', '+faststart', '-f', 'ipod', outputPath],
    ],
  });
}
