import { z } from 'zod';
import type { MediaPrograms } from '../../context';
import { runFfprobe } from '../../media/ffmpeg';
import type { Size } from './types';

/** Non-reference frames come in runs of about three, which last 200 ms at this rate. */
const MIN_SKIPPABLE_FRAME_RATE = 15;
const FRAME_RATE_TOLERANCE = 0.1;

export interface VideoInput {
  programs: MediaPrograms;
  /** A URL that supports range requests, or a file path. It is read more than once. */
  inputUrl: string;
  durationMs: number;
}

export interface VideoStream extends VideoInput {
  codec: string;
  /** As a player shows it: after rotation, with square pixels. */
  displaySize: Size;
  /** False at low or variable frame rates, where one frame can be a slide's only picture. */
  canSkipFrames: boolean;
}

/** `30000/1001` or `4:3`. Unknown values, such as `0/0` and `0:1`, become null. */
const ratioSchema = z
  .string()
  .default('')
  .transform((text) => {
    const [numerator, denominator] = text.split(/[/:]/).map(Number);
    return numerator && denominator ? numerator / denominator : null;
  });

const probeSchema = z.object({
  streams: z.array(
    z.object({
      codec_name: z.string(),
      width: z.number().positive(),
      height: z.number().positive(),
      sample_aspect_ratio: ratioSchema,
      r_frame_rate: ratioSchema,
      avg_frame_rate: ratioSchema,
      side_data_list: z.array(z.object({ rotation: z.number().optional() })).default([]),
    }),
  ),
});

/** Null when `input` has no video stream. Cover art is not a video stream. */
export async function probeVideoStream(input: VideoInput): Promise<VideoStream | null> {
  const options = ['-select_streams', 'V:0', '-show_streams'];
  const [stream] = probeSchema.parse(
    await runFfprobe(input.programs, input.inputUrl, options),
  ).streams;
  if (!stream) return null;

  const width = stream.width * (stream.sample_aspect_ratio ?? 1);
  const isSideways = stream.side_data_list.some(
    ({ rotation = 0 }) => Math.abs(rotation) % 180 === 90,
  );
  const averageFrameRate = stream.avg_frame_rate ?? 0;
  const minConstantFrameRate = (stream.r_frame_rate ?? Infinity) * (1 - FRAME_RATE_TOLERANCE);
  return {
    ...input,
    codec: stream.codec_name,
    displaySize: isSideways
      ? { width: stream.height, height: width }
      : { width, height: stream.height },
    canSkipFrames: averageFrameRate >= Math.max(MIN_SKIPPABLE_FRAME_RATE, minConstantFrameRate),
  };
}
