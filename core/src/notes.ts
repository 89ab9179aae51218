import { z } from 'zod';
import { languageCodeSchema } from './languages';

/** A statement with the segments that support it. `startMs` is that of the first one. */
export const citedTextSchema = z.object({
  text: z.string(),
  startMs: z.number(),
  segmentIds: z.array(z.string()),
});
export type CitedText = z.infer<typeof citedTextSchema>;

/** `id` derives from the source and the first cited segment, so edits survive regeneration. */
export const actionItemSchema = citedTextSchema.extend({
  id: z.string(),
  ownerSpeakerId: z.string().nullable(),
  /** The deadline as spoken, such as "Friday". */
  dueText: z.string().nullable(),
});
export type ActionItem = z.infer<typeof actionItemSchema>;

export const summarySchema = z.object({
  sourceId: z.string(),
  overview: z.string(),
  keyPoints: z.array(citedTextSchema),
  insights: z.array(citedTextSchema),
  actionItems: z.array(actionItemSchema),
  lang: languageCodeSchema,
  generator: z.enum(['extractive', 'languageModel']),
  generatedAt: z.number(),
});
export type Summary = z.infer<typeof summarySchema>;

/** The app calls a section a chapter. */
export const sectionSchema = z.object({
  id: z.string(),
  title: z.string(),
  startMs: z.number(),
  endMs: z.number(),
});
export type Section = z.infer<typeof sectionSchema>;

export const mindNodeSchema = z.object({
  id: z.string(),
  sourceId: z.string(),
  parentId: z.string().nullable(),
  order: z.number(),
  title: z.string(),
  startMs: z.number(),
  sectionId: z.string(),
});
export type MindNode = z.infer<typeof mindNodeSchema>;

/** Generated together and stored in one document, so that readers never see a mixed state. */
export const notesSchema = z.object({
  summary: summarySchema,
  sections: z.array(sectionSchema),
  mindNodes: z.array(mindNodeSchema),
});
export type Notes = z.infer<typeof notesSchema>;
