import type { NotionConnection } from '@cuebook/core/api/notion';
import { CuebookError } from '@cuebook/core/errors';
import { getUserPath } from '@cuebook/core/paths';
import { MINUTE_MS } from '@cuebook/core/time';
import { Timestamp, type DocumentReference, type DocumentSnapshot } from 'firebase-admin/firestore';
import { createHash, randomBytes } from 'node:crypto';
import { z } from 'zod';
import type { ServerContext } from '../../context';
import type { NotionSettings } from '../../ports/notion';
import type { Caller } from '../../runtime/serverModule';
import { assertFeatureIncluded, readUser } from '../usage/meters';
import {
  getConnection,
  getConnectionReference,
  getNotionSettings,
  NOTION_STATES,
  readConnection,
  type StoredConnection,
} from './connectionStore';
import {
  createNotionClient,
  getClientCredentials,
  isGrantRefused,
  throwNotionUnavailable,
} from './notionClient';

export const CALLBACK_PATH = '/notion/callback';
const STATE_LIFETIME_MS = 15 * MINUTE_MS;

const storedStateSchema = z.object({
  userId: z.string(),
  returnUrl: z.string(),
  expireAt: z.instanceof(Timestamp),
});
type StoredState = z.infer<typeof storedStateSchema>;

function getStateReference(context: ServerContext, state: string): DocumentReference {
  const stateHash = createHash('sha256').update(state).digest('hex');
  return context.firestore.collection(NOTION_STATES).doc(stateHash);
}

function getRedirectUri(settings: NotionSettings): string {
  return settings.publicApiUrl + CALLBACK_PATH;
}

function createExpiredError(message: string): CuebookError {
  return new CuebookError('invalid_request', message, {
    userMessage: 'That Notion sign-in has expired. Please connect again.',
  });
}

function parseState(snapshot: DocumentSnapshot): StoredState {
  if (!snapshot.exists) throw createExpiredError('Parameter state is unknown or used');
  return storedStateSchema.parse(snapshot.data());
}

export async function startAuthorization(
  context: ServerContext,
  { userId }: Caller,
  { returnUrl }: { returnUrl: string },
): Promise<{ authorizationUrl: string }> {
  assertFeatureIncluded(context, await readUser(context, userId), 'notion');
  const settings = getNotionSettings(context);
  const { protocol } = new URL(returnUrl);
  if (!settings.returnProtocols.includes(protocol)) {
    throw new CuebookError('invalid_request', `returnUrl has the unsupported protocol ${protocol}`);
  }
  const state = randomBytes(32).toString('base64url');
  const expireAt = Timestamp.fromMillis(context.getNowMs() + STATE_LIFETIME_MS);
  await getStateReference(context, state).set({
    userId,
    returnUrl,
    expireAt,
  } satisfies StoredState);
  const query = new URLSearchParams({
    owner: 'user',
    response_type: 'code',
    client_id: settings.clientId,
    redirect_uri: getRedirectUri(settings),
    state,
  });
  return { authorizationUrl: `${settings.apiUrl}/v1/oauth/authorize?${query}` };
}

/**
 * Hands the code to the app instead of redeeming it. The app's authenticated call then proves that
 * the person who consented in Notion holds the account that started the authorization.
 */
export async function forwardCallback(
  context: ServerContext,
  { state, code }: { state: string; code?: string },
): Promise<string> {
  const stored = parseState(await getStateReference(context, state).get());
  const url = new URL(stored.returnUrl);
  url.searchParams.set('state', state);
  if (code) url.searchParams.set('code', code);
  return url.href;
}

function consumeState(context: ServerContext, userId: string, state: string): Promise<void> {
  const reference = getStateReference(context, state);
  return context.firestore.runTransaction(async (transaction) => {
    const stored = parseState(await transaction.get(reference));
    if (stored.userId !== userId) throw createExpiredError('Parameter state is of another user');
    if (stored.expireAt.toMillis() <= context.getNowMs()) {
      throw createExpiredError('Parameter state has expired');
    }
    transaction.delete(reference);
  });
}

export async function completeAuthorization(
  context: ServerContext,
  { userId }: Caller,
  { code, state }: { code: string; state: string },
): Promise<NotionConnection> {
  assertFeatureIncluded(context, await readUser(context, userId), 'notion');
  const settings = getNotionSettings(context);
  await consumeState(context, userId, state);
  const grant = await createNotionClient(settings, 'interactive')
    .oauth.token({
      ...getClientCredentials(settings),
      grant_type: 'authorization_code',
      code,
      redirect_uri: getRedirectUri(settings),
    })
    .catch((error: unknown) => {
      if (isGrantRefused(error)) throw createExpiredError('Notion refused parameter code');
      return throwNotionUnavailable(error);
    });

  await context.firestore.runTransaction(async (transaction) => {
    const previous = await readConnection(context, userId, transaction);
    await readUser(context, userId, transaction);
    const connection: StoredConnection = {
      userId,
      tokens: { accessToken: grant.access_token, refreshToken: grant.refresh_token },
      workspaceId: grant.workspace_id,
      workspaceName: grant.workspace_name,
      parentPage: previous?.workspaceId === grant.workspace_id ? previous.parentPage : null,
    };
    transaction.set(getConnectionReference(context, userId), connection);
    transaction.update(context.firestore.doc(getUserPath(userId)), { noteToolConnected: true });
  });
  return getConnection(context, { userId });
}
