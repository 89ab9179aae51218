import { MAX_DECK_REQUEST_COUNT, requestDecksEndpoint } from '@cuebook/core/api/study';
import { getUserMessage } from '@cuebook/core/errors';
import { getDeckStatus } from '@cuebook/core/study';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useAccount } from '../../providers/AccountProvider';
import { useIsOnline } from '../offline/useIsOnline';
import { useEnqueueWrite, usePendingWrites } from '../offline/useWrites';
import type { StudyData } from './queries';

export interface DeckRequests {
  /** The number of sources whose cards are being generated. */
  pendingCount: number;
  /** Null unless a request or a generation failed. */
  errorMessage: string | null;
  retry(): void;
}

/**
 * With `isAutomatic`, requests a deck for each ready source that lacks one. A request made
 * offline waits in the write queue, so the cards arrive even when the screen has been left.
 */
export function useDeckRequests(
  { sources, decks, isLoading }: StudyData,
  isAutomatic: boolean,
): DeckRequests {
  const { api } = useAccount();
  const isOnline = useIsOnline();
  const enqueueWrite = useEnqueueWrite();
  const queuedIds = usePendingWrites(requestDecksEndpoint.path).flatMap((write) =>
    write.kind === 'call' ? requestDecksEndpoint.request.parse(write.data).sourceIds : [],
  );
  const request = useMutation({
    mutationFn: (sourceIds: string[]) => api.call(requestDecksEndpoint, { sourceIds }),
  });

  const statuses = new Map(decks.map((deck) => [deck.sourceId, getDeckStatus(deck, Date.now())]));
  const readyIds = sources.filter(({ status }) => status === 'ready').map(({ id }) => id);
  const missingIds = isAutomatic && !isLoading ? readyIds.filter((id) => !statuses.has(id)) : [];
  const failedIds = isAutomatic ? readyIds.filter((id) => statuses.get(id) === 'failed') : [];
  const generatingIds = readyIds.filter((id) => statuses.get(id) === 'generating');

  function requestDecks(candidateIds: string[]): void {
    const sourceIds = candidateIds
      .filter((id) => !queuedIds.includes(id))
      .slice(0, MAX_DECK_REQUEST_COUNT);
    if (sourceIds.length === 0) return;
    if (isOnline) return request.mutate(sourceIds);
    enqueueWrite(
      { kind: 'call', path: requestDecksEndpoint.path, data: { sourceIds } },
      'Make flashcards',
    );
  }

  const requestMissingDecks = useEffectEvent(() => requestDecks(missingIds));
  // Decks beyond one request's limit are requested when the first ones appear.
  const missingBatchCount = Math.ceil(missingIds.length / MAX_DECK_REQUEST_COUNT);
  useEffect(() => {
    if (missingBatchCount > 0) requestMissingDecks();
  }, [missingBatchCount]);

  function getErrorMessage(): string | null {
    if (request.error && missingIds.length + failedIds.length > 0)
      return getUserMessage(request.error);
    const isRetrying = request.isPending || failedIds.some((id) => queuedIds.includes(id));
    return failedIds.length > 0 && !isRetrying
      ? 'Something went wrong on our side. Please try again.'
      : null;
  }

  const errorMessage = getErrorMessage();
  return {
    pendingCount:
      generatingIds.length +
      (request.error ? 0 : missingIds.length) +
      (errorMessage ? 0 : failedIds.length),
    errorMessage,
    retry: () => requestDecks([...missingIds, ...failedIds]),
  };
}
