import { formatCount } from '@cuebook/core/plurals';
import type { Source } from '@cuebook/core/source';
import type { Card, CardEdit, Deck, Review } from '@cuebook/core/study';
import { DAY_MS } from '@cuebook/core/time';
import { differenceInCalendarDays, endOfDay, isSameDay } from 'date-fns';
import { formatInterval, replayReviews, type MemoryState } from './schedule';

/** A generated card with the user's edit and reviews applied. */
export interface StudyCard extends Card {
  source: Source;
  isRemoved: boolean;
  /** Null until the first review. */
  memory: MemoryState | null;
}

/** One source, one collection, or the whole library when both are absent. */
export interface StudyScope {
  sourceId?: string;
  collectionId?: string;
}

export function isInScope(source: Source, { sourceId, collectionId }: StudyScope): boolean {
  if (sourceId) return source.id === sourceId;
  return !collectionId || source.collectionId === collectionId;
}

/** By a card's last review. It spares replaying every card's log after each grade. */
const memoryCache = new WeakMap<Review, { reviewIds: string; memory: MemoryState | null }>();

function getMemory(reviews: Review[]): MemoryState | null {
  const lastReview = reviews.at(-1);
  if (!lastReview) return null;
  const reviewIds = reviews.map(({ id }) => id).join();
  const entry = memoryCache.get(lastReview);
  if (entry?.reviewIds === reviewIds) return entry.memory;
  const memory = replayReviews(reviews);
  memoryCache.set(lastReview, { reviewIds, memory });
  return memory;
}

/** The cards of `sources`, oldest source first and in the order in which they were taught. */
export function assembleStudyCards(
  sources: Source[],
  decks: Deck[],
  edits: CardEdit[],
  reviews: Review[],
): StudyCard[] {
  const decksBySourceId = new Map(decks.map((deck) => [deck.sourceId, deck]));
  const editsByCardId = new Map(edits.map((edit) => [edit.id, edit]));
  const reviewsByCardId = new Map<string, Review[]>();
  for (const review of reviews) {
    reviewsByCardId.set(review.cardId, [...(reviewsByCardId.get(review.cardId) ?? []), review]);
  }
  return [...sources]
    .sort((first, second) => first.createdAt - second.createdAt)
    .flatMap((source) =>
      (decksBySourceId.get(source.id)?.cards ?? []).map((card) => {
        const edit = editsByCardId.get(card.id);
        const { question, answer, explanation } = edit ?? card;
        return {
          ...card,
          question,
          answer,
          explanation,
          source,
          isRemoved: edit?.isRemoved ?? false,
          memory: getMemory(reviewsByCardId.get(card.id) ?? []),
        };
      }),
    );
}

/** 0 for a new card. */
export function getDueAt({ memory }: StudyCard): number {
  return memory?.due.getTime() ?? 0;
}

/** A card is due for the whole local day, so one session in the morning covers that day. */
function isDue(card: StudyCard, nowMs: number): boolean {
  return getDueAt(card) <= endOfDay(nowMs).getTime();
}

/** Overdue cards first, then new ones. */
export function selectDueCards(cards: StudyCard[], nowMs: number): StudyCard[] {
  const dueCards = cards.filter((card) => !card.isRemoved && isDue(card, nowMs));
  return [
    ...dueCards
      .filter(({ memory }) => memory)
      .sort((first, second) => getDueAt(first) - getDueAt(second)),
    ...dueCards.filter(({ memory }) => !memory),
  ];
}

/** `today`, `tomorrow` or `in 3 days`. */
export function formatDueDay(dueAt: number, nowMs: number): string {
  const dayCount = differenceInCalendarDays(dueAt, nowMs);
  if (dayCount <= 0) return 'today';
  return dayCount === 1 ? 'tomorrow' : `in ${formatInterval(dayCount * DAY_MS)}`;
}

/** `Next up: 4 cards tomorrow.` */
export function describeNextReview(cards: StudyCard[], nowMs: number): string {
  const dueTimes = cards.filter(({ isRemoved }) => !isRemoved).map(getDueAt);
  const nextDueAt = dueTimes.reduce((earliest, dueAt) => Math.min(earliest, dueAt), Infinity);
  if (nextDueAt === Infinity) return 'No cards are left to review.';
  const cardCount = dueTimes.filter((dueAt) => isSameDay(dueAt, nextDueAt)).length;
  return `Next up: ${formatCount(cardCount, 'card')} ${formatDueDay(nextDueAt, nowMs)}.`;
}
