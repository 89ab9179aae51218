import { EventEmitter, on } from 'node:events';
import { availableParallelism } from 'node:os';
import { streamFfmpeg, type FfmpegCommand } from '../../media/ffmpeg';
import { CELL_SIZE } from './cellGrid';
import type { FrameSample, Size } from './types';
import type { VideoStream } from './videoStream';

/** How many single-threaded ffmpeg processes decode parts of one video at a time. */
export const DECODER_CONCURRENCY = Math.min(4, availableParallelism());

/** The longer side of a sample. Body text on a slide is still about 8 pixels high. */
const SAMPLE_LENGTH = 320;
const MIN_KEY_FRAME_SPACING_MS = 5000;
const RAW_OUTPUT = ['-map', '0:V:0', '-fps_mode', 'passthrough', '-f', 'rawvideo', 'pipe:1'];

/** A whole number of cells on both sides. */
export function getSampleSize({ displaySize }: VideoStream): Size {
  const scale = SAMPLE_LENGTH / Math.max(displaySize.width, displaySize.height);
  const scaleLength = (length: number): number =>
    Math.ceil((length * scale) / CELL_SIZE) * CELL_SIZE;
  return { width: scaleLength(displaySize.width), height: scaleLength(displaySize.height) };
}

function getSampleFilters({ width, height }: Size): string[] {
  return [`scale=${width}:${height}:flags=area`, 'format=gray'];
}

async function* splitFrames(
  chunks: AsyncIterable<Uint8Array>,
  frameSizeBytes: number,
): AsyncGenerator<Uint8Array> {
  let frame = new Uint8Array(frameSizeBytes);
  let filledBytes = 0;
  for await (let chunk of chunks) {
    while (chunk.length > 0) {
      const part = chunk.subarray(0, frameSizeBytes - filledBytes);
      frame.set(part, filledBytes);
      filledBytes += part.length;
      chunk = chunk.subarray(part.length);
      if (filledBytes < frameSizeBytes) continue;
      yield frame;
      frame = new Uint8Array(frameSizeBytes);
      filledBytes = 0;
    }
  }
}

/** ffmpeg's VP9 decoder ignores `-skip_frame`, so a remuxer drops the other packets first. */
function getKeyFrameInput(video: VideoStream): Pick<FfmpegCommand, 'input' | 'inputOptions'> {
  if (video.codec !== 'vp9') {
    return { input: video.inputUrl, inputOptions: ['-skip_frame', 'nokey', '-threads', '1'] };
  }
  const input = streamFfmpeg(video.programs, {
    input: video.inputUrl,
    outputOptions: '-map 0:V:0 -c copy -bsf:v noise=drop=not(key) -f matroska pipe:1'.split(' '),
  });
  return { input, inputOptions: ['-copyts'] };
}

/** Yields key frames that are at least five seconds apart, in one pass over the video. */
export async function* decodeKeyFrames(video: VideoStream): AsyncGenerator<FrameSample> {
  const size = getSampleSize(video);
  const log = new EventEmitter();
  const timestampEvents = on(log, 'timestamp');
  const filters = [
    'settb=1/1000',
    `select='isnan(prev_selected_pts)+gte(pts-prev_selected_pts,${MIN_KEY_FRAME_SPACING_MS})'`,
    ...getSampleFilters(size),
    'showinfo=checksum=0',
  ];
  const output = streamFfmpeg(video.programs, {
    ...getKeyFrameInput(video),
    outputOptions: ['-vf', filters.join(), ...RAW_OUTPUT],
    onLogLine(line) {
      const timestamp = /\[Parsed_showinfo_\d+ @ \w+\] n: *\d+ pts: *(-?\d+)/.exec(line)?.[1];
      if (timestamp) log.emit('timestamp', Number(timestamp));
    },
  });
  for await (const pixels of splitFrames(output, size.width * size.height)) {
    const [timestampMs]: [number] = (await timestampEvents.next()).value;
    const timeMs = Math.max(0, timestampMs);
    yield { ...size, pixels, timeMs, keyFrameTimeMs: timeMs };
  }
}

interface DecodeRequest {
  keyFrameTimeMs: number;
  stepMs: number;
  frameCount: number;
  decoderOptions: string[];
  filters: string[];
}

/** Decodes what is on screen at every `stepMs` from a key frame on, at any frame rate. */
function decodeFromKeyFrame(
  video: VideoStream,
  request: DecodeRequest,
): AsyncGenerator<Uint8Array> {
  const filters = [
    `fps=1000/${request.stepMs}:start_time=0:round=up:eof_action=pass`,
    // A screen recording can end with one frame that stays on screen until the audio ends.
    'tpad=stop_mode=clone:stop=-1',
    ...request.filters,
  ];
  return streamFfmpeg(video.programs, {
    input: video.inputUrl,
    inputOptions: [
      ...['-threads', '1', ...request.decoderOptions],
      ...(video.canSkipFrames ? ['-skip_frame', 'noref'] : []),
      // `keyFrameTimeMs` is rounded; an earlier time would seek to the previous key frame.
      ...['-noaccurate_seek', '-ss', `${request.keyFrameTimeMs + 1}ms`],
    ],
    outputOptions: [
      ...['-filter_threads', '1', '-vf', filters.join()],
      ...['-frames:v', String(request.frameCount), ...RAW_OUTPUT],
    ],
  });
}

/** Samples are a multiple of this apart. */
const SAMPLE_STEP_MS = 500;
/** Bounds memory when key frames are more than five minutes apart. */
const MAX_SAMPLES_PER_GAP = 600;

/** The samples after the key frame at `keyFrameTimeMs` and before `endMs`. */
export async function decodeGap(
  video: VideoStream,
  keyFrameTimeMs: number,
  endMs: number,
): Promise<FrameSample[]> {
  const size = getSampleSize(video);
  const gapMs = endMs - keyFrameTimeMs;
  if (gapMs <= SAMPLE_STEP_MS) return [];
  const stepMs = SAMPLE_STEP_MS * Math.ceil(gapMs / SAMPLE_STEP_MS / MAX_SAMPLES_PER_GAP);
  const output = decodeFromKeyFrame(video, {
    keyFrameTimeMs,
    stepMs,
    frameCount: Math.ceil(gapMs / stepMs),
    decoderOptions: ['-skip_loop_filter', 'all'],
    filters: getSampleFilters(size),
  });
  const samples: FrameSample[] = [];
  for await (const pixels of splitFrames(output, size.width * size.height)) {
    const timeMs = keyFrameTimeMs + samples.length * stepMs;
    samples.push({ ...size, pixels, timeMs, keyFrameTimeMs });
  }
  return samples.slice(1);
}

/** Yields one RGB image of `size` per entry of `timesMs`, the ascending times of one gap's samples. */
export function decodeImages(
  video: VideoStream,
  { keyFrameTimeMs, timesMs }: { keyFrameTimeMs: number; timesMs: number[] },
  size: Size,
): AsyncGenerator<Uint8Array> {
  const conditions = timesMs.map((timeMs) => `eq(n,${(timeMs - keyFrameTimeMs) / SAMPLE_STEP_MS})`);
  const output = decodeFromKeyFrame(video, {
    keyFrameTimeMs,
    stepMs: SAMPLE_STEP_MS,
    frameCount: timesMs.length,
    decoderOptions: [],
    filters: [
      `select='${conditions.join('+')}'`,
      `scale=${size.width}:${size.height}`,
      'format=rgb24',
    ],
  });
  return splitFrames(output, size.width * size.height * 3);
}
