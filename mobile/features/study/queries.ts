import type { Source } from '@cuebook/core/source';
import {
  cardEditSchema,
  deckSchema,
  reviewSchema,
  type CardEdit,
  type Deck,
  type Grade,
  type Review,
} from '@cuebook/core/study';
import { randomUUID } from 'expo-crypto';
import { useMemo } from 'react';
import { useSources } from '../library/SourcesProvider';
import { useUserCollection } from '../offline/queries';
import { useDocumentWrites } from '../offline/useDocumentWrites';
import { assembleStudyCards, isInScope, type StudyCard, type StudyScope } from './studyCards';

export interface StudyData {
  sources: Source[];
  decks: Deck[];
  /** Includes removed cards. */
  cards: StudyCard[];
  isLoading: boolean;
  error: Error | null;
  retry(): void;
}

/** Everything in `scope`, from the phone's cache and with unsent changes applied. */
export function useStudyData({ sourceId, collectionId }: StudyScope): StudyData {
  const allSources = useSources();
  const decks = useUserCollection('decks', deckSchema);
  const edits = useUserCollection('cardEdits', cardEditSchema);
  const reviews = useUserCollection('reviews', reviewSchema);
  const sources = useMemo(
    () => allSources.data.filter((source) => isInScope(source, { sourceId, collectionId })),
    [allSources.data, sourceId, collectionId],
  );
  const cards = useMemo(
    () => assembleStudyCards(sources, decks.data, edits.data, reviews.data),
    [sources, decks.data, edits.data, reviews.data],
  );
  const queries = [allSources, decks, edits, reviews];
  return {
    sources,
    decks: decks.data,
    cards,
    isLoading: queries.some(({ isLoading }) => isLoading),
    error: queries.find(({ error }) => error)?.error ?? null,
    retry: () => queries.forEach((query) => query.retry()),
  };
}

interface ReviewEdits {
  addReview(card: StudyCard, grade: Grade): Review;
  deleteReview(review: Review): void;
}

export function useReviewEdits(): ReviewEdits {
  const { saveDocument, deleteDocument } = useDocumentWrites<Review>('reviews');
  return {
    addReview({ id: cardId, source }, grade) {
      const review = {
        id: randomUUID(),
        sourceId: source.id,
        cardId,
        grade,
        reviewedAt: Date.now(),
      };
      saveDocument(review, `Review a card of “${source.title}”`);
      return review;
    },
    deleteReview: ({ id }) => deleteDocument(id, 'Undo a review'),
  };
}

export function useSaveCard(): (card: StudyCard) => void {
  const { saveDocument } = useDocumentWrites<CardEdit>('cardEdits');
  return ({ id, source, question, answer, explanation, isRemoved }) =>
    saveDocument(
      { id, sourceId: source.id, question, answer, explanation, isRemoved },
      `Change a card of “${source.title}”`,
    );
}
