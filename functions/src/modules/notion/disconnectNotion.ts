import { getUserPath } from '@cuebook/core/paths';
import type { ServerContext } from '../../context';
import type { NotionSettings } from '../../ports/notion';
import { getConnectionReference, NOTION_STATES, readConnection } from './connectionStore';
import {
  createNotionClient,
  getClientCredentials,
  isGrantRefused,
  throwNotionUnavailable,
} from './notionClient';

async function revokeToken(settings: NotionSettings, token: string): Promise<void> {
  try {
    await createNotionClient(settings, 'interactive').oauth.revoke({
      ...getClientCredentials(settings),
      token,
    });
  } catch (error) {
    const isAlreadyRevoked = isGrantRefused(error);
    if (!isAlreadyRevoked) throwNotionUnavailable(error);
  }
}

/**
 * Revokes the user's token and deletes it. Idempotent, and works after the user document is gone.
 * Throws when Notion is unreachable, and then keeps the token so that a retry can revoke it.
 */
export async function disconnectNotion(context: ServerContext, userId: string): Promise<void> {
  const { firestore } = context;
  const tokens = (await readConnection(context, userId))?.tokens;
  if (tokens && context.notion) await revokeToken(context.notion, tokens.accessToken);
  await firestore.runTransaction(async (transaction) => {
    const user = await transaction.get(firestore.doc(getUserPath(userId)));
    const states = await transaction.get(
      firestore.collection(NOTION_STATES).where('userId', '==', userId),
    );
    for (const state of states.docs) transaction.delete(state.ref);
    transaction.delete(getConnectionReference(context, userId));
    if (user.exists) transaction.update(user.ref, { noteToolConnected: false });
  });
}
