import { isSameScope, toThreadScope, type ChatScope, type ChatThread } from '@cuebook/core/chat';
import { DAY_MS } from '@cuebook/core/time';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import type { LiveData } from '../offline/useLiveData';
import { toChatScope } from './chatScope';

export interface OpenThread {
  threadId: string;
  scope: ChatScope;
  /** True for a thread that was stored before it was opened, whose messages must load first. */
  isResumed: boolean;
  /** True until it is known whether there is a thread to continue. */
  isResolving: boolean;
  /** Continues the scope's thread of the last day, or starts a new one. */
  openScope(scope: ChatScope): void;
  openThread(thread: ChatThread): void;
  startThread(): void;
  /** Keeps the shown thread even if an earlier one loads afterwards. */
  keepThread(): void;
}

type Selection = Pick<OpenThread, 'threadId' | 'scope' | 'isResumed' | 'isResolving'>;

function selectNewThread(scope: ChatScope): Selection {
  return { threadId: randomUUID(), scope, isResumed: false, isResolving: false };
}

function selectStoredThread(thread: ChatThread): Selection {
  return { threadId: thread.id, scope: toChatScope(thread), isResumed: true, isResolving: false };
}

function selectRecentThread(threads: ChatThread[], scope: ChatScope): Selection {
  const thread = threads.find((candidate) => isSameScope(candidate, toThreadScope(scope)));
  return thread && Date.now() - thread.updatedAt < DAY_MS
    ? selectStoredThread(thread)
    : selectNewThread(scope);
}

export function useOpenThread(
  threads: LiveData<ChatThread[]>,
  initialScope: ChatScope,
  shouldResume: boolean,
): OpenThread {
  const [selection, setSelection] = useState(() => ({
    ...selectNewThread(initialScope),
    isResolving: shouldResume,
  }));
  if (selection.isResolving && !threads.isLoading)
    setSelection(selectRecentThread(threads.data, selection.scope));
  return {
    ...selection,
    openScope: (scope) => setSelection(selectRecentThread(threads.data, scope)),
    openThread: (thread) => setSelection(selectStoredThread(thread)),
    startThread: () => setSelection(selectNewThread(selection.scope)),
    keepThread: () => setSelection({ ...selection, isResolving: false }),
  };
}
