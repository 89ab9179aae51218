import type { ChatScope, ChatThread } from '@cuebook/core/chat';
import { idSchema } from '@cuebook/core/ids';
import type { Source } from '@cuebook/core/source';
import { z } from 'zod';

export const LIBRARY_SCOPE: ChatScope = { scope: 'library' };

export const SCOPE_ICONS = {
  source: 'document',
  collection: 'collection',
  library: 'library',
} as const;

/** An invalid parameter is ignored, since a deep link can set them. */
const paramsSchema = z.object({
  sourceId: idSchema.optional().catch(undefined),
  collectionId: idSchema.optional().catch(undefined),
  question: z.string().catch(''),
});

export function toChatScope({
  sourceId,
  collectionId,
}: Partial<Pick<ChatThread, 'sourceId' | 'collectionId'>>): ChatScope {
  if (sourceId) return { scope: 'source', sourceId };
  return collectionId ? { scope: 'collection', collectionId } : LIBRARY_SCOPE;
}

export function parseChatParams(params: unknown): {
  initialScope: ChatScope;
  initialDraft: string;
} {
  const { question, ...ids } = paramsSchema.parse(params);
  return { initialScope: toChatScope(ids), initialDraft: question };
}

/** The ready sources that a question in `scope` can be answered from. */
export function filterScopeSources(sources: Source[], scope: ChatScope): Source[] {
  return sources.filter(({ id, collectionId, status }) => {
    if (status !== 'ready') return false;
    if (scope.scope === 'source') return id === scope.sourceId;
    return scope.scope === 'library' || collectionId === scope.collectionId;
  });
}
