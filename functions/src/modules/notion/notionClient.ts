import { CuebookError } from '@cuebook/core/errors';
import { getUserPath } from '@cuebook/core/paths';
import { MINUTE_MS, SECOND_MS } from '@cuebook/core/time';
import { APIErrorCode, Client, isHTTPResponseError, LogLevel } from '@notionhq/client';
import type { ServerContext } from '../../context';
import type { NotionSettings } from '../../ports/notion';
import { readUser } from '../usage/meters';
import {
  getConnectionReference,
  getNotionSettings,
  readConnection,
  type Tokens,
} from './connectionStore';

const NOTION_VERSION = '2026-03-11';

/** A user waits for an interactive call. A background call honors a long `Retry-After`. */
const CLIENT_OPTIONS = {
  interactive: {
    timeoutMs: 15 * SECOND_MS,
    retry: { maxRetries: 2, maxRetryDelayMs: 3 * SECOND_MS },
  },
  background: { timeoutMs: MINUTE_MS, retry: { maxRetries: 6, maxRetryDelayMs: 5 * MINUTE_MS } },
};
type CallMode = keyof typeof CLIENT_OPTIONS;

/** The user has no connection, or Notion no longer accepts its tokens. */
export class ConnectionLostError extends CuebookError {
  constructor(userId: string) {
    super('not_ready', `User ${userId} has no valid Notion token`, {
      userMessage: 'Cuebook no longer has access to your Notion workspace. Reconnect to continue.',
    });
  }
}

export function createNotionClient(
  settings: NotionSettings,
  mode: CallMode,
  auth?: string,
): Client {
  return new Client({
    ...CLIENT_OPTIONS[mode],
    auth,
    baseUrl: settings.apiUrl,
    notionVersion: NOTION_VERSION,
    // The client's warnings quote Notion's error messages, which can quote the user's text.
    logLevel: LogLevel.ERROR,
  });
}

export function getClientCredentials(settings: NotionSettings): {
  client_id: string;
  client_secret: string;
} {
  return { client_id: settings.clientId, client_secret: settings.clientSecret };
}

export function hasNotionErrorCode(error: unknown, ...codes: APIErrorCode[]): boolean {
  return isHTTPResponseError(error) && codes.some((code) => code === error.code);
}

/** OAuth endpoints refuse a used, expired or revoked grant with status 400 and no API error code. */
export function isGrantRefused(error: unknown): boolean {
  return isHTTPResponseError(error) && error.status === 400;
}

/** Null when Notion refuses the refresh token. */
async function refreshTokens(settings: NotionSettings, tokens: Tokens): Promise<Tokens | null> {
  if (tokens.refreshToken === null) return null;
  try {
    const response = await createNotionClient(settings, 'interactive').oauth.token({
      ...getClientCredentials(settings),
      grant_type: 'refresh_token',
      refresh_token: tokens.refreshToken,
    });
    return { accessToken: response.access_token, refreshToken: response.refresh_token };
  } catch (error) {
    if (isGrantRefused(error)) return null;
    throw error;
  }
}

/** Returns the stored tokens, which are newer than `newTokens` after a concurrent refresh. */
function replaceTokens(
  context: ServerContext,
  userId: string,
  rejectedTokens: Tokens,
  newTokens: Tokens | null,
): Promise<Tokens | null> {
  return context.firestore.runTransaction(async (transaction) => {
    await readUser(context, userId, transaction);
    const connection = await readConnection(context, userId, transaction);
    if (!connection) return null;
    const { tokens } = connection;
    if (tokens && tokens.accessToken !== rejectedTokens.accessToken) return tokens;
    transaction.update(getConnectionReference(context, userId), { tokens: newTokens });
    transaction.update(context.firestore.doc(getUserPath(userId)), {
      noteToolConnected: newTokens !== null,
    });
    return newTokens;
  });
}

/**
 * Runs `operation` as the user. When the access token has expired, it is refreshed and `operation`
 * runs a second time, so `operation` must be repeatable.
 */
export async function callNotion<Result>(
  context: ServerContext,
  userId: string,
  mode: CallMode,
  operation: (client: Client) => Promise<Result>,
): Promise<Result> {
  const settings = getNotionSettings(context);
  const tokens = (await readConnection(context, userId))?.tokens;
  if (!tokens) throw new ConnectionLostError(userId);
  try {
    return await operation(createNotionClient(settings, mode, tokens.accessToken));
  } catch (error) {
    if (!hasNotionErrorCode(error, APIErrorCode.Unauthorized)) throw error;
  }
  const refreshedTokens = await refreshTokens(settings, tokens);
  const currentTokens = await replaceTokens(context, userId, tokens, refreshedTokens);
  if (!currentTokens) throw new ConnectionLostError(userId);
  return operation(createNotionClient(settings, mode, currentTokens.accessToken));
}

/** For `catch` in an API call: names Notion, not Cuebook, as the service that failed. */
export function throwNotionUnavailable(error: unknown): never {
  if (error instanceof CuebookError) throw error;
  throw new CuebookError('service_unavailable', 'Notion request failed', {
    userMessage: "We can't reach Notion right now. Try again in a moment.",
    cause: error,
  });
}
