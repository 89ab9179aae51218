import { SUMMARY_LABELS, type SearchDocument } from '@cuebook/core/search/document';
import { createClauseMatchers } from '@cuebook/core/search/query';
import type { Passage } from './passage';
import { getQuestionClauses, isSubjectTerm, type Question, type QuestionTerm } from './question';
import { findTermIndexes } from './tracks';

const MAX_LINE_COUNT = 10;

/** The subject words of a request for notes that are left to name a source, if any. */
export function getNamingTerms({
  terms,
  notesRequest,
}: Pick<Question, 'terms' | 'notesRequest'>): QuestionTerm[] {
  return terms.filter((term) => isSubjectTerm(term) && !notesRequest?.words.includes(term.word));
}

/** True when the title has every naming term, as in "Summarize the photosynthesis lecture". */
export function isNamedByQuestion(document: SearchDocument, question: Question): boolean {
  const terms = getNamingTerms(question);
  const clauses = createClauseMatchers(
    getQuestionClauses({ ...question, terms }),
    document.languages,
  );
  return new Set(findTermIndexes(document.title, clauses)).size === terms.length;
}

/** One passage per line of the notes with one of `labels`, shared evenly between the documents. */
export function selectNotePassages(documents: SearchDocument[], labels: string[]): Passage[] {
  const lineCount = Math.ceil(MAX_LINE_COUNT / documents.length);
  return documents.flatMap(({ sourceId, title, languages, entries }) => {
    const lines = entries.filter(
      ({ kind, label = '' }) => kind === 'summary' && labels.includes(label),
    );
    const overview = lines.find(({ label }) => label === SUMMARY_LABELS.overview);
    // An extractive overview can repeat key points.
    const otherLines = lines.filter(({ text }) => !overview?.text.includes(text));
    const step = Math.max(1, otherLines.length / (lineCount - Number(overview !== undefined)));
    const spreadLines = otherLines.filter((_, index) => index % step < 1 && Number.isFinite(step));
    return [...(overview ? [overview] : []), ...spreadLines].map(
      ({ text, startMs, label }): Passage => ({
        sourceId,
        sourceTitle: title,
        language: languages[0] ?? 'auto',
        kind: 'summary',
        sentences: [{ text, startMs, label, wordCount: text.split(/\s+/).length, termIndexes: [] }],
        namedSpeakers: [],
        missingWords: [],
        termWeights: [],
        relevance: 1,
      }),
    );
  });
}
