import type { SourceAddress } from '@cuebook/core/paths';
import { getDeckStatus, type Deck } from '@cuebook/core/study';
import type { ServerContext } from '../../context';
import type { Caller } from '../../runtime/serverModule';
import { assertSourceReady, runSourceTransaction } from '../content/sourceStore';
import { finishDeck, getDeckReference, readDeck } from './deckStore';
import { generateDeckTask } from './tasks';

async function requestDeck(context: ServerContext, address: SourceAddress): Promise<void> {
  const { sourceId } = address;
  const requestedAt = context.getNowMs();
  const isNewRequest = await runSourceTransaction(context, address, async (transaction, source) => {
    assertSourceReady(source);
    const existingDeck = await readDeck(context, address, transaction);
    // A ready deck is never replaced: reviews and edits refer to its cards.
    if (existingDeck && getDeckStatus(existingDeck, requestedAt) !== 'failed') return false;
    const deck: Deck = { id: sourceId, sourceId, status: 'generating', cards: [], requestedAt };
    transaction.set(getDeckReference(context, address), deck);
    return true;
  });
  if (!isNewRequest) return;

  const request = { ...address, requestedAt };
  try {
    await context.taskQueue.enqueueTask(
      generateDeckTask,
      request,
      `${address.userId}/${sourceId}/${requestedAt}`,
    );
  } catch (error) {
    await finishDeck(context, request, { status: 'failed', cards: [] });
    throw error;
  }
}

/** A source that is refused does not keep the others from getting their decks. */
export async function requestDecks(
  context: ServerContext,
  { userId }: Caller,
  { sourceIds }: { sourceIds: string[] },
): Promise<Record<string, never>> {
  const results = await Promise.allSettled(
    [...new Set(sourceIds)].map((sourceId) => requestDeck(context, { userId, sourceId })),
  );
  const failure = results.find((result) => result.status === 'rejected');
  if (failure) throw failure.reason;
  return {};
}
