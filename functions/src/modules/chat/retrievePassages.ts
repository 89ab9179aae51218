import type { SearchDocument } from '@cuebook/core/search/document';
import {
  getNamingTerms,
  isNamedByQuestion,
  selectNotePassages,
} from '../../analysis/retrieval/notePassages';
import type { Retrieval } from '../../analysis/retrieval/passage';
import {
  getQuestionClauses,
  parseQuestion,
  type Question,
  type QuestionText,
} from '../../analysis/retrieval/question';
import { rankPassages, type Moment } from '../../analysis/retrieval/rankPassages';
import { rankCandidates } from '../../analysis/retrieval/shortlist';
import { findCandidates } from '../search/candidates';
import type { LibraryIndex } from '../search/indexReader';

const SHORTLIST_LENGTH = 8;
const PASSAGE_COUNT = 8;
/** A summary of a collection or of the library covers this many of its newest sources. */
export const SUMMARIZED_SOURCE_COUNT = 5;

export interface SourceScope {
  /** Newest first. For the whole library, only the newest `SUMMARIZED_SOURCE_COUNT`. */
  sourceIds: string[];
  isWholeLibrary: boolean;
}

async function shortlistSources(
  index: LibraryIndex,
  scope: SourceScope,
  question: Question,
): Promise<string[]> {
  if (!scope.isWholeLibrary && scope.sourceIds.length <= SHORTLIST_LENGTH) return scope.sourceIds;
  const scopeIds = new Set(scope.sourceIds);
  const candidates = (await findCandidates(index, getQuestionClauses(question))).filter(
    ({ sourceId }) => scope.isWholeLibrary || scopeIds.has(sourceId),
  );
  const sourceCount = scope.isWholeLibrary ? index.sourceCount : scopeIds.size;
  return rankCandidates(question, candidates, sourceCount).slice(0, SHORTLIST_LENGTH);
}

function retrieveNotes(documents: SearchDocument[], labels: string[]): Retrieval {
  return {
    intent: 'notes',
    passages: selectNotePassages(documents.slice(0, SUMMARIZED_SOURCE_COUNT), labels),
  };
}

/** `excludedMoments` are those already cited, for a question that asks for more. */
export async function retrievePassages(
  index: LibraryIndex,
  scope: SourceScope,
  questionText: QuestionText,
  excludedMoments: Moment[] = [],
): Promise<Retrieval> {
  const question = parseQuestion(questionText, index.languages);
  const { notesRequest } = question;
  if (notesRequest && getNamingTerms(question).length === 0) {
    const documents = await index.readDocuments(scope.sourceIds.slice(0, SUMMARIZED_SOURCE_COUNT));
    return retrieveNotes(documents, notesRequest.labels);
  }

  const documents = await index.readDocuments(await shortlistSources(index, scope, question));
  if (notesRequest) {
    const namedDocuments = documents.filter((document) => isNamedByQuestion(document, question));
    if (namedDocuments.length > 0) return retrieveNotes(namedDocuments, notesRequest.labels);
  }
  return {
    intent: question.isOpenEnded ? 'discussion' : 'fact',
    passages: rankPassages(question, documents, PASSAGE_COUNT, excludedMoments),
  };
}
