import { z } from 'zod';

/** Written by the owner. `segmentId` is set when the bookmark highlights a segment. */
export const bookmarkSchema = z.object({
  id: z.string(),
  sourceId: z.string(),
  startMs: z.number(),
  segmentId: z.string().nullable(),
  note: z.string(),
  createdAt: z.number(),
});
export type Bookmark = z.infer<typeof bookmarkSchema>;

/**
 * The owner's state of the action item with the same ID. It repeats the item's text and time,
 * so a checked or edited item remains when regenerated notes no longer contain it.
 */
export const actionItemEditSchema = z.object({
  id: z.string(),
  sourceId: z.string(),
  startMs: z.number(),
  text: z.string(),
  isDone: z.boolean(),
});
export type ActionItemEdit = z.infer<typeof actionItemEditSchema>;
