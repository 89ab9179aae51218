import type { AskRequest } from '@cuebook/core/api/chat';
import { getAnswerId, splitParagraphs, type ChatMessage } from '@cuebook/core/chat';
import { getUserMessage } from '@cuebook/core/errors';
import type { Source } from '@cuebook/core/source';
import { formatTimestamp } from '@cuebook/core/time';

export interface ShownCitation {
  source: Source;
  startMs: number;
}

export interface ShownParagraph {
  text: string;
  citations: ShownCitation[];
}

/** One question with the state of its answer. */
export interface Exchange {
  questionId: string;
  question: string;
  status: ChatMessage['status'];
  paragraphs: ShownParagraph[];
  followUps: string[];
  errorMessage: string | null;
}

/** The phone's latest request, which the server's messages may not reflect yet. */
export interface LatestRequest {
  request: AskRequest;
  isPending: boolean;
  error: Error | null;
}

const FAILED_ANSWER_MESSAGE = "That answer didn't come through. It didn't use up a question.";

/** Leaves out what cites a source that is deleted on the phone but not yet on the server. */
function resolveParagraphs(answer: ChatMessage, sources: Source[]): ShownParagraph[] {
  return splitParagraphs(answer).flatMap(({ text, citations }) => {
    const shownCitations = citations.flatMap(({ sourceId, startMs }) => {
      const source = sources.find(({ id }) => id === sourceId);
      return source ? [{ source, startMs }] : [];
    });
    return shownCitations.length === citations.length ? [{ text, citations: shownCitations }] : [];
  });
}

function createOpenExchange(questionId: string, question: string): Exchange {
  return {
    questionId,
    question,
    status: 'answering',
    paragraphs: [],
    followUps: [],
    errorMessage: null,
  };
}

function createExchange(
  question: ChatMessage,
  answer: ChatMessage | undefined,
  sources: Source[],
): Exchange {
  const exchange = createOpenExchange(question.id, question.text);
  if (!answer) return exchange;
  const paragraphs = resolveParagraphs(answer, sources);
  const isRemoved = answer.status === 'complete' && paragraphs.length === 0;
  return {
    ...exchange,
    status: isRemoved ? 'removed' : answer.status,
    paragraphs,
    followUps: isRemoved ? [] : answer.followUps,
    errorMessage: answer.status === 'failed' ? FAILED_ANSWER_MESSAGE : null,
  };
}

function applyRequest(
  stored: Exchange | undefined,
  { request, isPending, error }: LatestRequest,
): Exchange {
  const openExchange = createOpenExchange(request.questionId, request.question);
  if (!stored)
    return error
      ? { ...openExchange, status: 'failed', errorMessage: getUserMessage(error) }
      : openExchange;
  // A retry shows as running before the server has reset the answer.
  if (isPending && stored.status === 'failed') return openExchange;
  return stored;
}

/** The thread in order. `latestRequest` must belong to the thread of `messages`. */
export function buildExchanges(
  messages: ChatMessage[],
  sources: Source[],
  latestRequest: LatestRequest | null,
): Exchange[] {
  const exchanges = messages
    .filter(({ role }) => role === 'user')
    .sort((first, second) => first.createdAt - second.createdAt)
    .map((question) =>
      createExchange(
        question,
        messages.find(({ id }) => id === getAnswerId(question.id)),
        sources,
      ),
    );
  if (!latestRequest) return exchanges;
  const index = exchanges.findIndex(
    ({ questionId }) => questionId === latestRequest.request.questionId,
  );
  exchanges[index === -1 ? exchanges.length : index] = applyRequest(
    exchanges[index],
    latestRequest,
  );
  return exchanges;
}

/** Odd parts are bold. */
export function splitBoldParts(text: string): string[] {
  return text.split('**');
}

/** The answer as plain text for the clipboard and the share sheet. */
export function formatAnswer(paragraphs: ShownParagraph[]): string {
  return paragraphs
    .map(({ text, citations }) => {
      const references = citations.map(
        ({ source, startMs }) => `${source.title}, ${formatTimestamp(startMs)}`,
      );
      return `${splitBoldParts(text).join('')} (${references.join('; ')})`;
    })
    .join('\n\n');
}
