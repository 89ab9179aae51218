import { notionPageSchema, type NotionConnection } from '@cuebook/core/api/notion';
import { CuebookError } from '@cuebook/core/errors';
import type { DocumentReference, Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';
import type { ServerContext } from '../../context';
import type { NotionSettings } from '../../ports/notion';
import type { Caller } from '../../runtime/serverModule';

// Both collections are outside `users/`, and the rules deny them to every client.
const NOTION_CONNECTIONS = 'notionConnections';
export const NOTION_STATES = 'notionStates';

const tokensSchema = z.object({ accessToken: z.string(), refreshToken: z.string().nullable() });
export type Tokens = z.infer<typeof tokensSchema>;

const storedConnectionSchema = z.object({
  userId: z.string(),
  /** Null once Notion has rejected them. */
  tokens: tokensSchema.nullable(),
  workspaceId: z.string(),
  workspaceName: z.string().nullable(),
  parentPage: notionPageSchema.nullable(),
});
export type StoredConnection = z.infer<typeof storedConnectionSchema>;

export function getNotionSettings(context: ServerContext): NotionSettings {
  if (!context.notion) {
    throw new CuebookError('invalid_request', 'No Notion integration is configured', {
      userMessage: "Notion isn't available right now. Export a file instead.",
    });
  }
  return context.notion;
}

export function getConnectionReference(context: ServerContext, userId: string): DocumentReference {
  return context.firestore.collection(NOTION_CONNECTIONS).doc(userId);
}

export async function readConnection(
  context: ServerContext,
  userId: string,
  transaction?: Transaction,
): Promise<StoredConnection | null> {
  const reference = getConnectionReference(context, userId);
  const snapshot = await (transaction ? transaction.get(reference) : reference.get());
  return snapshot.exists ? storedConnectionSchema.parse(snapshot.data()) : null;
}

function getConnectionState(
  context: ServerContext,
  connection: StoredConnection | null,
): NotionConnection['state'] {
  if (!context.notion) return 'unavailable';
  if (!connection) return 'disconnected';
  return connection.tokens ? 'connected' : 'revoked';
}

/** The connection without its tokens. */
export async function getConnection(
  context: ServerContext,
  { userId }: Caller,
): Promise<NotionConnection> {
  const connection = await readConnection(context, userId);
  return {
    state: getConnectionState(context, connection),
    workspaceName: connection?.workspaceName ?? null,
    parentPage: connection?.parentPage ?? null,
  };
}
