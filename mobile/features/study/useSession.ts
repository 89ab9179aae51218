import type { Grade } from '@cuebook/core/study';
import { useState } from 'react';
import { useReviewEdits, type StudyData } from './queries';
import { createSession, getPendingCardIds, type Session } from './session';
import { selectDueCards, type StudyCard } from './studyCards';

export interface StudySession {
  /** Null until a card is due. */
  session: Session | null;
  /** Undefined when the session is finished. */
  currentCard: StudyCard | undefined;
  finishedCount: number;
  totalCount: number;
  dueCount: number;
  gradeCard(card: StudyCard, grade: Grade): void;
  /** Null when there is nothing to undo. */
  undoReview: (() => void) | null;
  startSession(): void;
}

export function useSession({ cards, isLoading }: StudyData): StudySession {
  const { addReview, deleteReview } = useReviewEdits();
  const [session, setSession] = useState<Session | null>(null);
  const dueCards = selectDueCards(cards, Date.now());

  // A card can be removed, or its source deleted, during the session.
  const cardsById = new Map(
    cards.filter(({ isRemoved }) => !isRemoved).map((card) => [card.id, card]),
  );
  const pendingCards = (session ? getPendingCardIds(session) : []).flatMap(
    (id) => cardsById.get(id) ?? [],
  );
  const totalCount = session?.cardIds.filter((id) => cardsById.has(id)).length ?? 0;
  const lastReview = session?.reviews.at(-1);
  const isIdle = pendingCards.length === 0 && !lastReview;
  if (isIdle && !isLoading && dueCards.length > 0) setSession(createSession(dueCards));

  return {
    session,
    currentCard: pendingCards[0],
    finishedCount: totalCount - pendingCards.length,
    totalCount,
    dueCount: dueCards.length,
    gradeCard(card, grade) {
      if (session)
        setSession({ ...session, reviews: [...session.reviews, addReview(card, grade)] });
    },
    undoReview:
      session && lastReview
        ? () => {
            deleteReview(lastReview);
            setSession({ ...session, reviews: session.reviews.slice(0, -1) });
          }
        : null,
    startSession: () => setSession(createSession(dueCards)),
  };
}
