import { MAX_SUBTITLE_SIZE_BYTES } from '@cuebook/core/limits';
import type { MediaPrograms } from '../context';
import { runFfmpeg, streamFfmpeg } from './ffmpeg';
import type { MediaStream } from './probeMedia';

/** Inserts silence for a late start and for gaps, so that sample positions equal player times. */
export const FILL_GAPS_FILTER = 'aresample=async=1:first_pts=0';

const STILL_WIDTH = 640;

/** Yields s16le mono PCM at 16 kHz. Stops at `durationMs`, even if the stream is longer. */
export function decodeSpeechAudio(
  programs: MediaPrograms,
  url: string,
  stream: MediaStream,
  durationMs: number,
): AsyncIterable<Uint8Array> {
  return streamFfmpeg(programs, {
    input: url,
    outputOptions: [
      ...['-map', `0:${stream.index}`, '-t', `${durationMs}ms`, '-af', FILL_GAPS_FILTER],
      ...['-ac', '1', '-ar', '16000', '-flush_packets', '0', '-f', 's16le', 'pipe:1'],
    ],
  });
}

/** The text track as SRT. Output stops just past the subtitle size limit. */
export async function extractSubtitles(
  programs: MediaPrograms,
  url: string,
  stream: MediaStream,
): Promise<string> {
  const output = await runFfmpeg(programs, {
    input: url,
    outputOptions: [
      ...['-map', `0:${stream.index}`, '-fs', String(MAX_SUBTITLE_SIZE_BYTES + 1)],
      ...['-f', 'srt', 'pipe:1'],
    ],
  });
  return output.toString();
}

/** A JPEG of the frame at `timeMs`; empty when the stream has ended by then. */
export function extractStill(
  programs: MediaPrograms,
  url: string,
  stream: MediaStream,
  timeMs: number,
): Promise<Uint8Array> {
  return runFfmpeg(programs, {
    input: url,
    inputOptions: timeMs > 0 ? ['-ss', `${timeMs}ms`] : [],
    outputOptions: [
      ...['-map', `0:${stream.index}`, '-frames:v', '1', '-vf', `scale=${STILL_WIDTH}:-2`],
      ...['-q:v', '4', '-f', 'mjpeg', 'pipe:1'],
    ],
  });
}
