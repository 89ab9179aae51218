import { chatMessageSchema, getAnswerId, type ChatMessage } from '@cuebook/core/chat';
import { suggestChapterQuestions } from '@cuebook/core/chatSuggestions';
import { SUMMARY_LABELS, type SearchDocument } from '@cuebook/core/search/document';
import type { Moment } from '../../analysis/retrieval/rankPassages';
import type { ServerContext } from '../../context';
import type { Exchange } from '../../ports/answerGenerator';
import { getMessageCollection } from './chatStore';

const MAX_EXCHANGE_COUNT = 6;
const FOLLOW_UP_COUNT = 2;

export interface CitedExchange extends Exchange {
  citations: Moment[];
}

/** The latest exchanges of the thread before `createdAt`, oldest first. */
export async function readHistory(
  context: ServerContext,
  userId: string,
  threadId: string,
  createdAt: number,
): Promise<CitedExchange[]> {
  const snapshot = await getMessageCollection(context, userId)
    .where('threadId', '==', threadId)
    .where('createdAt', '<', createdAt)
    .orderBy('createdAt', 'desc')
    .limit(2 * MAX_EXCHANGE_COUNT)
    .get();
  const messages: ChatMessage[] = snapshot.docs.map((document) =>
    chatMessageSchema.parse(document.data()),
  );
  return messages
    .filter(({ role }) => role === 'user')
    .toReversed()
    .map((question) => {
      const answer = messages.find(({ id }) => id === getAnswerId(question.id));
      return {
        question: question.text,
        answer: answer?.text ?? '',
        citations: answer?.citations ?? [],
      };
    });
}

/** Questions about the chapters of `document` that follow the one at `startMs`, then earlier ones. */
export function suggestFollowUps(
  document: SearchDocument,
  startMs: number,
  askedQuestions: string[],
): string[] {
  const chapters = document.entries.filter(
    ({ kind, label }) => kind === 'summary' && label === SUMMARY_LABELS.chapter,
  );
  const currentIndex = chapters.findLastIndex((chapter) => chapter.startMs <= startMs);
  const otherChapters = [
    ...chapters.slice(currentIndex + 1),
    ...chapters.slice(0, Math.max(0, currentIndex)),
  ];
  return suggestChapterQuestions(otherChapters.map(({ text }) => text))
    .filter((question) => !askedQuestions.includes(question))
    .slice(0, FOLLOW_UP_COUNT);
}
