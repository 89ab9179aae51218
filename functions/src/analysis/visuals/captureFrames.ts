import type { FrameKind } from '@cuebook/core/visuals';
import { execa } from 'execa';
import type { MediaPrograms } from '../../context';

export interface TimeInterval {
  startMs: number;
  endMs: number;
}

export interface CapturedFrame {
  /** Start of the first interval; unique within a video. */
  timeMs: number;
  /** Presentation time of `image`. */
  imageTimeMs: number;
  /** When the slide is on screen, in order. */
  intervals: TimeInterval[];
  /** JPEG, `width` by `height` pixels. */
  image: Uint8Array;
  /** JPEG. */
  thumbnail: Uint8Array;
  width: number;
  height: number;
  kind: FrameKind;
  /** Empty when OCR found no title. */
  caption: string;
  text: string;
}

export interface CaptureOptions {
  programs: MediaPrograms;
  /** Must support range requests: it is read more than once. */
  inputUrl: string;
  durationMs: number;
}

/** Yields the frames to keep, ordered by `timeMs`. */
export async function* captureFrames(options: CaptureOptions): AsyncIterable<CapturedFrame> {
  const { default: sharp } = await import('sharp');
  const { stdout: image } = await execa(
    options.programs.ffmpegPath,
    ['-v', 'error', '-i', options.inputUrl, '-frames:v', '1', '-f', 'mjpeg', '-'],
    { encoding: 'buffer' },
  );
  const { width, height } = await sharp(image).metadata();
  const thumbnail = await sharp(image).resize(480).jpeg().toBuffer();
  const intervals = [{ startMs: 0, endMs: options.durationMs }];
  yield {
    timeMs: 0,
    imageTimeMs: 0,
    intervals,
    image,
    thumbnail,
    width,
    height,
    kind: 'frame',
    caption: '',
    text: '',
  };
}
