import { z } from 'zod';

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
