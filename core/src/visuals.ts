import { z } from 'zod';
import { findIndexAtTime } from './time';

export const frameKindSchema = z.enum(['slide', 'diagram', 'chart', 'frame']);
export type FrameKind = z.infer<typeof frameKindSchema>;

export const visualFrameSchema = z.object({
  id: z.string(),
  sourceId: z.string(),
  /** When the slide first appears. The image shows it fully built, which can be later. */
  timeMs: z.number(),
  imageKey: z.string(),
  thumbnailKey: z.string(),
  width: z.number(),
  height: z.number(),
  kind: frameKindSchema,
  caption: z.string(),
  /** OCR output. */
  text: z.string(),
  segmentIds: z.array(z.string()),
});
export type VisualFrame = z.infer<typeof visualFrameSchema>;

export const visualsSchema = z.object({ frames: z.array(visualFrameSchema) });

/**
 * Returns a function that gives, for a frame that appears at `timeMs`, the index of the first
 * segment whose midpoint is later. That is `segments.length` when there is none.
 */
export function createFrameLocator(
  segments: readonly { startMs: number; endMs: number }[],
): (timeMs: number) => number {
  const midpoints = segments.map(({ startMs, endMs }) => ({ startMs: (startMs + endMs) / 2 }));
  return (timeMs) => findIndexAtTime(midpoints, timeMs) + 1;
}
