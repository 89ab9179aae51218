import { z } from 'zod';
import { exportOptionsSchema } from '../export/options';
import { idSchema } from '../ids';
import { defineEndpoint, emptySchema } from './endpoint';
import { sourceRequestSchema } from './sources';

export const MAX_NOTION_QUERY_LENGTH = 100;
const MAX_URL_LENGTH = 500;

export const oauthValueSchema = z.string().min(1).max(500);

export const notionPageSchema = z.object({
  id: z.string(),
  title: z.string(),
  emoji: z.string().nullable(),
});
export type NotionPage = z.infer<typeof notionPageSchema>;

const notionConnectionSchema = z.object({
  /** `unavailable`: the server has no Notion integration. `revoked`: the user must reconnect. */
  state: z.enum(['unavailable', 'disconnected', 'connected', 'revoked']),
  workspaceName: z.string().nullable(),
  /** The page under which new pages are created. */
  parentPage: notionPageSchema.nullable(),
});
export type NotionConnection = z.infer<typeof notionConnectionSchema>;

export const notionFailureSchema = z.enum(['revoked', 'parentMissing', 'refused', 'interrupted']);
export type NotionFailure = z.infer<typeof notionFailureSchema>;

export const notionSyncSchema = z.object({
  status: z.enum(['sending', 'sent', 'failed']),
  /** From 0 to 1. */
  progress: z.number(),
  failure: notionFailureSchema.nullable(),
  pageUrl: z.string().nullable(),
  /** When the page was last complete. */
  sentAt: z.number().nullable(),
});
export type NotionSync = z.infer<typeof notionSyncSchema>;

export const getNotionConnectionEndpoint = defineEndpoint(
  '/notion/connection',
  emptySchema,
  notionConnectionSchema,
);

/** The browser arrives at `returnUrl` with `state`, and with `code` unless the user declined. */
export const startNotionAuthorizationEndpoint = defineEndpoint(
  '/notion/authorization/start',
  z.object({ returnUrl: z.url().max(MAX_URL_LENGTH) }),
  z.object({ authorizationUrl: z.string() }),
);

export const completeNotionAuthorizationEndpoint = defineEndpoint(
  '/notion/authorization/complete',
  z.object({ code: oauthValueSchema, state: oauthValueSchema }),
  notionConnectionSchema,
);

export const disconnectNotionEndpoint = defineEndpoint(
  '/notion/disconnect',
  emptySchema,
  notionConnectionSchema,
);

/** The most recently edited pages that the user shared, among those whose title has `query`. */
export const listNotionPagesEndpoint = defineEndpoint(
  '/notion/pages',
  z.object({ query: z.string().max(MAX_NOTION_QUERY_LENGTH) }),
  z.object({ pages: z.array(notionPageSchema) }),
);

export const setNotionParentEndpoint = defineEndpoint(
  '/notion/parent',
  z.object({ pageId: idSchema }),
  notionConnectionSchema,
);

/** Creates the source's page or updates it. Changes nothing while the source is being sent. */
export const sendToNotionEndpoint = defineEndpoint(
  '/notion/send',
  sourceRequestSchema.extend({ options: exportOptionsSchema }),
  z.object({ sync: notionSyncSchema }),
);

/** `sync` is null for a source that was never sent. */
export const getNotionSyncEndpoint = defineEndpoint(
  '/notion/sync',
  sourceRequestSchema,
  z.object({ sync: notionSyncSchema.nullable() }),
);
