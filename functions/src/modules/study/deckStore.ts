import { getUserCollectionPath, type SourceAddress } from '@cuebook/core/paths';
import { deckSchema, type Deck } from '@cuebook/core/study';
import type { DocumentReference, Transaction } from 'firebase-admin/firestore';
import type { ServerContext } from '../../context';
import { runSourceTransaction } from '../content/sourceStore';
import type { DeckTaskPayload } from './tasks';

export function getDeckReference(
  context: ServerContext,
  address: SourceAddress,
): DocumentReference {
  return context.firestore
    .collection(getUserCollectionPath(address.userId, 'decks'))
    .doc(address.sourceId);
}

export async function readDeck(
  context: ServerContext,
  address: SourceAddress,
  transaction?: Transaction,
): Promise<Deck | null> {
  const reference = getDeckReference(context, address);
  const snapshot = await (transaction ? transaction.get(reference) : reference.get());
  return snapshot.exists ? deckSchema.parse(snapshot.data()) : null;
}

export function isRequestPending(deck: Deck | null, { requestedAt }: DeckTaskPayload): boolean {
  return deck?.status === 'generating' && deck.requestedAt === requestedAt;
}

/** Stores the outcome of `request`, unless it already has one or a later request replaced it. */
export function finishDeck(
  context: ServerContext,
  request: DeckTaskPayload,
  outcome: Pick<Deck, 'status' | 'cards'>,
): Promise<void> {
  return runSourceTransaction(context, request, async (transaction) => {
    if (!isRequestPending(await readDeck(context, request, transaction), request)) return;
    transaction.update(getDeckReference(context, request), outcome);
  });
}
