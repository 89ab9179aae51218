import { z } from 'zod';
import { HOUR_MS } from './time';

/** Stands for the answer in the question of a cloze card. */
export const CLOZE_BLANK = '_____';

/** The text around the first blank, which users may type as any run of three or more underscores. */
export function splitCloze(question: string): { before: string; after: string } | null {
  const blank = /_{3,}/.exec(question);
  return (
    blank && {
      before: question.slice(0, blank.index),
      after: question.slice(blank.index + blank[0].length),
    }
  );
}

/** `id` starts with the source's ID, so it is unique within an account. */
export const cardSchema = z.object({
  id: z.string(),
  question: z.string(),
  answer: z.string(),
  explanation: z.string(),
  startMs: z.number(),
  sectionTitle: z.string(),
  /** Selects the section's color, as in the mind map. */
  sectionIndex: z.number(),
  /** The slide on screen at `startMs`. */
  slide: z
    .object({
      imageKey: z.string(),
      thumbnailKey: z.string(),
      width: z.number(),
      height: z.number(),
      caption: z.string(),
    })
    .nullable(),
});
export type Card = z.infer<typeof cardSchema>;

/** The cards of one source, written by the server. `id` equals `sourceId`. */
export const deckSchema = z.object({
  id: z.string(),
  sourceId: z.string(),
  status: z.enum(['generating', 'ready', 'failed']),
  cards: z.array(cardSchema),
  requestedAt: z.number(),
});
export type Deck = z.infer<typeof deckSchema>;

/** The owner's version of the card with the same ID. */
export const cardEditSchema = z.object({
  id: z.string(),
  sourceId: z.string(),
  question: z.string(),
  answer: z.string(),
  explanation: z.string(),
  isRemoved: z.boolean(),
});
export type CardEdit = z.infer<typeof cardEditSchema>;

export const GRADES = ['again', 'hard', 'good', 'easy'] as const;
export type Grade = (typeof GRADES)[number];

/**
 * One entry of an append-only log, from which phones compute the schedule. The phone generates
 * `id`, so a repeated write stores nothing new and reviews from several phones never conflict.
 */
export const reviewSchema = z.object({
  id: z.string(),
  sourceId: z.string(),
  cardId: z.string(),
  grade: z.enum(GRADES),
  reviewedAt: z.number(),
});
export type Review = z.infer<typeof reviewSchema>;

/** Longer than all attempts of the generation task together. */
const GENERATION_TIMEOUT_MS = 2 * HOUR_MS;

/** A deck whose task was lost counts as failed, so that it can be requested again. */
export function getDeckStatus(deck: Deck, nowMs: number): Deck['status'] {
  const hasTimedOut = nowMs - deck.requestedAt > GENERATION_TIMEOUT_MS;
  return deck.status === 'generating' && hasTimedOut ? 'failed' : deck.status;
}
