import type { AskRequest } from '@cuebook/core/api/chat';
import type { CitedParagraph } from '@cuebook/core/chat';
import { isContinuation } from '../../analysis/retrieval/followUp';
import type { ServerContext } from '../../context';
import type { AnswerParagraph } from '../../ports/answerGenerator';
import type { Caller } from '../../runtime/serverModule';
import { openLibraryIndex } from '../search/indexReader';
import { failAnswer, finishAnswer, savePartialAnswer, type AnswerAttempt } from './answerWrites';
import { readHistory, suggestFollowUps } from './conversation';
import { resolveScope } from './resolveScope';
import { retrievePassages, type SourceScope } from './retrievePassages';
import { startAnswer, type StartedAnswer } from './startAnswer';

/** Firestore takes bursts well above its guideline of one write a second per document. */
const STREAM_WRITE_INTERVAL_MS = 400;

function toCitedParagraphs(paragraphs: AnswerParagraph[]): CitedParagraph[] {
  return paragraphs.map(({ text, citations }) => ({
    text,
    citations: citations.map(({ passage, startMs }) => ({ sourceId: passage.sourceId, startMs })),
  }));
}

/** Saves the growing answer at intervals and returns its last state. Stops when the attempt is obsolete. */
async function streamAnswer(
  context: ServerContext,
  attempt: AnswerAttempt,
  states: AsyncIterable<AnswerParagraph[]>,
): Promise<CitedParagraph[]> {
  let paragraphs: CitedParagraph[] = [];
  let lastWriteMs = context.getNowMs();
  for await (const state of states) {
    paragraphs = toCitedParagraphs(state);
    if (paragraphs.length === 0 || context.getNowMs() - lastWriteMs < STREAM_WRITE_INTERVAL_MS)
      continue;
    if (!(await savePartialAnswer(context, attempt, paragraphs))) break;
    lastWriteMs = context.getNowMs();
  }
  return paragraphs;
}

async function answerQuestion(
  context: ServerContext,
  { threadId, question }: AskRequest,
  scope: SourceScope,
  { attempt, createdAt, replacedCitations }: StartedAnswer,
): Promise<void> {
  const { answerGenerator } = context;
  const [history, index] = await Promise.all([
    readHistory(context, attempt.userId, threadId, createdAt),
    openLibraryIndex(context, attempt.userId),
  ]);
  const conversation = { question, history };
  const questionText = await answerGenerator.resolveQuestion(conversation);
  const shownMoments = isContinuation(question)
    ? history.flatMap(({ citations }) => citations)
    : [];
  const generateParagraphs = async (
    excludedMoments: CitedParagraph['citations'],
  ): Promise<CitedParagraph[]> => {
    const retrieval = await retrievePassages(index, scope, questionText, excludedMoments);
    return streamAnswer(context, attempt, answerGenerator.generateAnswer(conversation, retrieval));
  };

  // Asking again looks at other passages first, since the same ones would give the same answer.
  let paragraphs = await generateParagraphs([...shownMoments, ...replacedCitations]);
  if (paragraphs.length === 0 && replacedCitations.length > 0)
    paragraphs = await generateParagraphs(shownMoments);

  const firstCitation = paragraphs[0]?.citations[0];
  const [document] = firstCitation ? await index.readDocuments([firstCitation.sourceId]) : [];
  const askedQuestions = [...history.map((exchange) => exchange.question), question];
  const followUps =
    document && firstCitation
      ? suggestFollowUps(document, firstCitation.startMs, askedQuestions)
      : [];
  await finishAnswer(context, attempt, paragraphs, followUps);
}

export async function askQuestion(
  context: ServerContext,
  { userId }: Caller,
  request: AskRequest,
): Promise<Record<string, never>> {
  const scope = await resolveScope(context, userId, request.scope);
  const startedAnswer = await startAnswer(context, userId, request);
  if (!startedAnswer) return {};
  try {
    await answerQuestion(context, request, scope, startedAnswer);
  } catch (error) {
    await failAnswer(context, startedAnswer.attempt);
    throw error;
  }
  return {};
}
