import type { AskRequest } from '@cuebook/core/api/chat';
import type { ChatScope } from '@cuebook/core/chat';
import { getUserMessage, hasErrorCode } from '@cuebook/core/errors';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { showToast } from '../../components/Toast';
import { useSources } from '../library/SourcesProvider';
import type { LiveData } from '../offline/useLiveData';
import { buildExchanges, type Exchange } from './exchanges';
import { useAskMutation, useMessages } from './queries';

export interface Conversation extends LiveData<Exchange[]> {
  isAnswering: boolean;
  askQuestion(question: string): void;
  /** Asks again, after a failure or for a different answer. */
  repeatQuestion(exchange: Exchange): void;
}

export function openChatPaywall(): void {
  router.push({ pathname: '/paywall', params: { reason: 'chat_limit_reached' } });
}

/** `restoreDraft` receives a question that the daily limit kept from being sent. */
export function useConversation(
  threadId: string,
  scope: ChatScope,
  restoreDraft: (question: string) => void,
): Conversation {
  const messages = useMessages(threadId);
  const sources = useSources().data;
  const { mutate, reset, variables: request, isPending, error } = useAskMutation();
  const latestRequest = request?.threadId === threadId ? { request, isPending, error } : null;
  const exchanges = buildExchanges(messages.data, sources, latestRequest);

  // Once the server's messages show the question, they alone describe it, also when they are deleted.
  const isRequestStored = !isPending && messages.data.some(({ id }) => id === request?.questionId);
  useEffect(() => {
    if (isRequestStored) reset();
  }, [isRequestStored, reset]);

  function sendRequest(
    fields: Pick<AskRequest, 'questionId' | 'question' | 'shouldRegenerate'>,
  ): void {
    const isStored = messages.data.some(({ id }) => id === fields.questionId);
    mutate(
      { threadId, scope, ...fields },
      {
        onError(failure) {
          if (hasErrorCode(failure, 'chat_limit_reached')) {
            reset();
            if (!isStored) restoreDraft(fields.question);
            openChatPaywall();
          } else if (isStored) {
            showToast(getUserMessage(failure), 'error');
          }
        },
      },
    );
  }

  return {
    ...messages,
    data: exchanges,
    isAnswering: latestRequest?.isPending ?? false,
    askQuestion: (question) =>
      sendRequest({ questionId: randomUUID(), question, shouldRegenerate: false }),
    repeatQuestion: ({ questionId, question, status }) =>
      sendRequest({ questionId, question, shouldRegenerate: status !== 'failed' }),
  };
}
