import {
  ANSWER_TIMEOUT_MS,
  askEndpoint,
  deleteThreadEndpoint,
  type AskRequest,
} from '@cuebook/core/api/chat';
import {
  chatMessageSchema,
  chatThreadSchema,
  getChatMessagesPath,
  type ChatMessage,
  type ChatThread,
} from '@cuebook/core/chat';
import { suggestLibraryQuestions, suggestSourceQuestions } from '@cuebook/core/chatSuggestions';
import { getUserCollectionPath } from '@cuebook/core/paths';
import type { Source } from '@cuebook/core/source';
import { useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';
import { collection, limit, orderBy, query, where, type Query } from 'firebase/firestore';
import { useEffect, useMemo, useState } from 'react';
import type { z } from 'zod';
import { useAccount } from '../../providers/AccountProvider';
import { watchQuery } from '../offline/queries';
import type { LiveData } from '../offline/useLiveData';
import { loadContent } from '../source/contentCache';

const MAX_THREAD_COUNT = 100;
const SUGGESTED_SOURCE_COUNT = 3;

/** Live and in memory only: a copy on disk would keep quotes from sources that are deleted later. */
function useWatchedDocuments<Document>(
  firestoreQuery: Query,
  schema: z.ZodType<Document>,
): LiveData<Document[]> {
  const [result, setResult] = useState<{ query: Query; data: Document[]; error: Error | null }>();
  const [attemptCount, setAttemptCount] = useState(0);
  useEffect(
    () =>
      watchQuery(
        firestoreQuery,
        schema,
        (data) => setResult({ query: firestoreQuery, data, error: null }),
        (error) => setResult({ query: firestoreQuery, data: [], error }),
      ),
    [firestoreQuery, schema, attemptCount],
  );
  const current = result?.query === firestoreQuery ? result : undefined;
  return {
    data: current?.data ?? [],
    isLoading: !current,
    error: current?.error ?? null,
    retry() {
      setResult(undefined);
      setAttemptCount(attemptCount + 1);
    },
  };
}

/** Most recently used first. */
export function useThreads(): LiveData<ChatThread[]> {
  const { firestore, userId } = useAccount();
  const threadQuery = useMemo(() => {
    const threads = collection(firestore, getUserCollectionPath(userId, 'chatThreads'));
    return query(threads, orderBy('updatedAt', 'desc'), limit(MAX_THREAD_COUNT));
  }, [firestore, userId]);
  return useWatchedDocuments(threadQuery, chatThreadSchema);
}

export function useMessages(threadId: string): LiveData<ChatMessage[]> {
  const { firestore, userId } = useAccount();
  const messageQuery = useMemo(
    () =>
      query(collection(firestore, getChatMessagesPath(userId)), where('threadId', '==', threadId)),
    [firestore, userId, threadId],
  );
  return useWatchedDocuments(messageQuery, chatMessageSchema);
}

export function useAskMutation(): UseMutationResult<unknown, Error, AskRequest> {
  const { api } = useAccount();
  return useMutation({
    mutationFn: (request: AskRequest) =>
      api.call(askEndpoint, request, { timeoutMs: ANSWER_TIMEOUT_MS }),
  });
}

export function useDeleteThread(): UseMutationResult<unknown, Error, string> {
  const { api } = useAccount();
  return useMutation({
    mutationFn: (threadId: string) => api.call(deleteThreadEndpoint, { threadId }),
  });
}

/** Opening questions drawn from the notes of the newest of `sources`. */
export function useSuggestedQuestions(sources: Source[], isSingleSource: boolean): string[] {
  const account = useAccount();
  const newestSources = sources.slice(0, SUGGESTED_SOURCE_COUNT);
  const { data } = useQuery({
    queryKey: [
      account.userId,
      'suggestedQuestions',
      isSingleSource,
      newestSources.map(({ id, title, contentVersion }) => [id, title, contentVersion]),
    ],
    async queryFn() {
      const notedSources = await Promise.all(
        newestSources.map(async (source) => ({
          title: source.title,
          notes: (await loadContent(account, source)).notes,
        })),
      );
      const notes = notedSources[0]?.notes;
      return isSingleSource && notes
        ? suggestSourceQuestions(notes)
        : suggestLibraryQuestions(notedSources);
    },
    enabled: newestSources.length > 0,
  });
  return data ?? [];
}
