import { z } from 'zod';
import type { ActionItem } from './notes';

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
 * The owner's version of the action item with the same ID. It repeats the item's fields, so a
 * checked or edited item remains when regenerated notes no longer contain it.
 */
export const actionItemEditSchema = z.object({
  id: z.string(),
  sourceId: z.string(),
  startMs: z.number(),
  text: z.string(),
  ownerSpeakerId: z.string().nullable(),
  dueText: z.string().nullable(),
  isDone: z.boolean(),
  isRemoved: z.boolean(),
});
export type ActionItemEdit = z.infer<typeof actionItemEditSchema>;

/** The action items of `sourceId` as the owner sees them, in time order. */
export function mergeActionItems(
  sourceId: string,
  generatedItems: readonly ActionItem[],
  edits: readonly ActionItemEdit[],
): ActionItemEdit[] {
  const itemsById = new Map<string, ActionItemEdit>();
  for (const { segmentIds, ...item } of generatedItems) {
    itemsById.set(item.id, { ...item, sourceId, isDone: false, isRemoved: false });
  }
  for (const edit of edits) {
    if (edit.sourceId === sourceId) itemsById.set(edit.id, edit);
  }
  return [...itemsById.values()]
    .filter((item) => !item.isRemoved)
    .sort((first, second) => first.startMs - second.startMs);
}
