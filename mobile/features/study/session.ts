import type { Review } from '@cuebook/core/study';

/** Short enough to finish in one sitting. Further due cards make the next session. */
const MAX_SESSION_CARD_COUNT = 20;

export interface Session {
  cardIds: string[];
  /** The reviews of this session, oldest first. Undo removes the last. */
  reviews: Review[];
}

export function createSession(dueCards: { id: string }[]): Session {
  return { cardIds: dueCards.slice(0, MAX_SESSION_CARD_COUNT).map(({ id }) => id), reviews: [] };
}

/** The cards still to be shown, in order. A forgotten card returns at the end. */
export function getPendingCardIds({ cardIds, reviews }: Session): string[] {
  return reviews.reduce((pendingIds, { cardId, grade }) => {
    const otherIds = pendingIds.filter((id) => id !== cardId);
    return grade === 'again' ? [...otherIds, cardId] : otherIds;
  }, cardIds);
}

/** The number of distinct cards reviewed, and how many of them were never forgotten. */
export function summarizeSession({ reviews }: Session): {
  cardCount: number;
  recalledCount: number;
} {
  const countCards = (items: Review[]): number => new Set(items.map(({ cardId }) => cardId)).size;
  const cardCount = countCards(reviews);
  return {
    cardCount,
    recalledCount: cardCount - countCards(reviews.filter(({ grade }) => grade === 'again')),
  };
}
