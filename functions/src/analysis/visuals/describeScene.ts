import type { FrameKind } from '@cuebook/core/visuals';
import { classifyFrame } from './classifyFrame';
import type { DetectedScene } from './detectScenes';
import { findShapes } from './findShapes';
import { findTitle } from './findTitle';
import { createInkImage, encodeInkImage } from './inkImage';
import { hasPlainBackground } from './plainBackground';
import type { TextRecognizer } from './textRecognizer';

/** Keeps the visuals document of a 5-hour source under Firestore's 1 MiB limit. */
const MAX_TEXT_LENGTH = 1200;

/** A photograph with fewer rows of letters skips OCR, which is slow. */
const MIN_READABLE_TEXT_SHARE = 0.05;
/** OCR reads stray characters in logos, arrows and photographs. */
const WORD_OR_NUMBER = /\p{L}{3}|\d{2}|\d[.,%]/u;

export interface SceneDescription {
  kind: FrameKind;
  /** The slide's title. Empty for a photographic frame and where OCR read none. */
  caption: string;
  /** OCR output, line by line. */
  text: string;
}

export async function describeScene(
  { image, view }: DetectedScene,
  recognizer: Pick<TextRecognizer, 'recognizeLines'>,
): Promise<SceneDescription> {
  const shapes = await findShapes(image, view.mask);
  const isPlain = hasPlainBackground(view.sample);
  if (!isPlain && shapes.textShare < MIN_READABLE_TEXT_SHARE)
    return { kind: 'frame', caption: '', text: '' };

  const inkImage = await createInkImage(image);
  const lines = await recognizer.recognizeLines(await encodeInkImage(inkImage));
  const title = findTitle(lines, inkImage.height);
  const kind = classifyFrame({
    hasPlainBackground: isPlain,
    lines,
    title,
    textImageSize: inkImage,
    shapes,
  });
  return {
    kind,
    caption: kind === 'frame' ? '' : (title?.text ?? ''),
    text: lines
      .map(({ text }) => text)
      .filter((text) => WORD_OR_NUMBER.test(text))
      .join('\n')
      .slice(0, MAX_TEXT_LENGTH),
  };
}
