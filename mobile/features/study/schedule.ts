import { formatCount } from '@cuebook/core/plurals';
import type { Grade, Review } from '@cuebook/core/study';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@cuebook/core/time';
import { createEmptyCard, fsrs, Rating, StrategyMode, type Card as MemoryState } from 'ts-fsrs';

export type { MemoryState };

const RATINGS = {
  again: Rating.Again,
  hard: Rating.Hard,
  good: Rating.Good,
  easy: Rating.Easy,
} as const;

// Without fuzz, every phone computes the same schedule from the same log. Only a forgotten card
// has a learning step, so a card that was remembered does not return within the session.
const scheduler = fsrs({ enable_fuzz: false }).useStrategy(StrategyMode.LEARNING_STEPS, () => ({
  [Rating.Again]: { scheduled_minutes: 1, next_step: 0 },
}));

function applyGrade(state: MemoryState | null, grade: Grade, reviewedAt: number): MemoryState {
  // FSRS rejects negative elapsed time, which a phone with a wrong clock would cause.
  const date = new Date(Math.max(reviewedAt, state?.last_review?.getTime() ?? 0));
  return scheduler.next(state ?? createEmptyCard(date), date, RATINGS[grade]).card;
}

/** Replays the reviews of one card in time order. Null for a card that was never reviewed. */
export function replayReviews(reviews: readonly Review[]): MemoryState | null {
  return [...reviews]
    .sort(
      (first, second) => first.reviewedAt - second.reviewedAt || (first.id < second.id ? -1 : 1),
    )
    .reduce<MemoryState | null>(
      (state, { grade, reviewedAt }) => applyGrade(state, grade, reviewedAt),
      null,
    );
}

/** The time until the card would be due again after `grade`. */
export function getNextIntervalMs(state: MemoryState | null, grade: Grade, nowMs: number): number {
  const { due, last_review: reviewDate } = applyGrade(state, grade, nowMs);
  return due.getTime() - (reviewDate?.getTime() ?? nowMs);
}

/** `1 min`, `3 days`, `2 months` or `1.5 years`. */
export function formatInterval(intervalMs: number): string {
  if (intervalMs < HOUR_MS) return `${Math.max(1, Math.round(intervalMs / MINUTE_MS))} min`;
  const dayCount = Math.max(1, Math.round(intervalMs / DAY_MS));
  if (dayCount < 60) return formatCount(dayCount, 'day');
  if (dayCount < 365) return formatCount(Math.round(dayCount / 30.4), 'month');
  return formatCount(Math.round(dayCount / 36.5) / 10, 'year');
}
