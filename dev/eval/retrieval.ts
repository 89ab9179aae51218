import { buildSearchDocument, type SearchDocument } from '@cuebook/core/search/document';
import type { Retrieval } from '@cuebook/functions/analysis/retrieval/passage';
import type { Moment } from '@cuebook/functions/analysis/retrieval/rankPassages';
import { createExtractiveAnswerGenerator } from '@cuebook/functions/adapters/extractiveAnswerGenerator';
import {
  retrievePassages,
  type SourceScope,
} from '@cuebook/functions/modules/chat/retrievePassages';
import type { LibraryIndex } from '@cuebook/functions/modules/search/indexReader';
import type { AnswerGenerator, AnswerParagraph } from '@cuebook/functions/ports/answerGenerator';
import type { Evaluation } from './evaluation';
import { createInMemoryIndex } from './inMemoryIndex';
import { readMeetings, type Meeting } from './qmsum';
import { computeRate, isInRelevantSpan, isSpeakerNamed } from './retrievalMetrics';

const PASSAGE_COUNT = 5;
const MAX_PASSAGE_WORD_COUNT = 120;
const MAX_CITATION_COUNT = 3;
const OPPOSITE_DOMAINS: Record<string, string> = { committee: 'product', product: 'committee' };

/** The transcript alone, under a title that says nothing about it. */
function buildMeetingDocument({ id, speakers, segments }: Meeting): SearchDocument {
  return buildSearchDocument(
    { id, title: id, sourceLang: 'en', targetLang: null },
    {
      sourceId: id,
      speakers,
      segmentPages: [{ id: 'page', segments }],
      notes: null,
      frames: [],
      translations: [],
      translationPages: [],
      podcast: null,
    },
    [],
  );
}

/** The start of every sentence of the first five passages. */
function getPassageMoments({ passages }: Retrieval): Moment[] {
  return passages.slice(0, PASSAGE_COUNT).flatMap(({ sourceId, sentences }) => {
    const wordCount = sentences.flatMap(({ text }) => text.split(/\s+/)).length;
    if (wordCount > MAX_PASSAGE_WORD_COUNT) {
      throw new Error(
        `A passage of ${sourceId} has ${wordCount} words, more than ${MAX_PASSAGE_WORD_COUNT}`,
      );
    }
    return sentences.map(({ startMs }) => ({ sourceId, startMs }));
  });
}

interface Answer {
  retrieval: Retrieval;
  text: string;
  citations: Moment[];
}

async function askQuestion(
  generator: AnswerGenerator,
  index: LibraryIndex,
  scope: SourceScope,
  question: string,
): Promise<Answer> {
  const conversation = { question, history: [] };
  const retrieval = await retrievePassages(
    index,
    scope,
    await generator.resolveQuestion(conversation),
  );
  let paragraphs: AnswerParagraph[] = [];
  for await (paragraphs of generator.generateAnswer(conversation, retrieval));
  return {
    retrieval,
    text: paragraphs.map(({ text }) => text).join('\n'),
    citations: paragraphs
      .flatMap(({ citations }) => citations)
      .map(({ passage, startMs }) => ({ sourceId: passage.sourceId, startMs })),
  };
}

export async function evaluateRetrieval(
  dataDirectory: string,
  generator: AnswerGenerator = createExtractiveAnswerGenerator(),
): Promise<Evaluation> {
  const meetings = await readMeetings(dataDirectory);
  const index = createInMemoryIndex(meetings.map(buildMeetingDocument));
  const askMeeting = ({ id }: Meeting, question: string): Promise<Answer> =>
    askQuestion(generator, index, { sourceIds: [id], isWholeLibrary: false }, question);
  const libraryScope = { sourceIds: meetings.map(({ id }) => id), isWholeLibrary: true };

  const answers = [];
  const refusals = [];
  for (const meeting of meetings) {
    const speakerNames = meeting.turns.map(({ speaker }) => speaker);
    for (const query of meeting.queries) {
      const isRelevant = (moment: Moment): boolean => isInRelevantSpan(meeting, query, moment);
      const { retrieval, text, citations } = await askMeeting(meeting, query.query);
      const libraryAnswer = await askQuestion(generator, index, libraryScope, query.query);
      answers.push({
        meetingId: meeting.id,
        query: query.query,
        text,
        citations,
        isSourceHit: getPassageMoments(retrieval).some(isRelevant),
        isLibraryHit: getPassageMoments(libraryAnswer.retrieval).some(isRelevant),
        isAnswered: citations.slice(0, MAX_CITATION_COUNT).some(isRelevant),
      });

      if (isSpeakerNamed(query.query, speakerNames)) continue;
      for (const otherMeeting of meetings.filter(
        ({ domain }) => domain === OPPOSITE_DOMAINS[meeting.domain],
      )) {
        const answer = await askMeeting(otherMeeting, query.query);
        refusals.push({ meetingId: otherMeeting.id, query: query.query, text: answer.text });
      }
    }
  }
  return {
    metrics: {
      retrievalHitAt5Source: computeRate(answers.map(({ isSourceHit }) => isSourceHit)),
      retrievalHitAt5Library: computeRate(answers.map(({ isLibraryHit }) => isLibraryHit)),
      answerRate: computeRate(answers.map(({ isAnswered }) => isAnswered)),
      refusalRate: computeRate(refusals.map(({ text }) => text === '')),
    },
    predictions: { answers, refusals },
  };
}
