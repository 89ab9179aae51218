import { getSentenceSeparator } from '@cuebook/core/languages';
import { SUMMARY_LABELS } from '@cuebook/core/search/document';
import { resolveFollowUp } from '../analysis/retrieval/followUp';
import {
  weighSentence,
  type Passage,
  type PassageSentence,
  type Retrieval,
} from '../analysis/retrieval/passage';
import { selectQuote } from '../analysis/retrieval/quote';
import { createSentenceCleaner } from '../analysis/text/cleanSentence';
import type { AnswerGenerator, AnswerParagraph } from '../ports/answerGenerator';

const MAX_QUOTE_COUNT = 3;
/** One of the best passages must reach this relevance, or the question is declined. */
const MIN_ANSWER_RELEVANCE = 0.5;
/** A further passage about the same subject can have fewer of its words. */
const MIN_ADDED_RELEVANCE = 0.2;
/** Leaves out a remark such as "Let's talk about coffee." */
const MIN_ADDED_WORD_COUNT = 6;
/** A further quote about one fact needs this share of the first quote's term weight. */
const MIN_FACT_WEIGHT_RATIO = 0.8;
const UNNAMED_SPEAKER_PATTERN = /^Speaker \d+$/;
const KIND_LABELS: Partial<Record<Passage['kind'], string>> = {
  slide: 'On a slide',
  bookmark: 'Your bookmark',
};

interface Quote {
  passage: Passage;
  sentences: PassageSentence[];
}

function weighQuote({ passage, sentences }: Quote): number {
  return weighSentence(
    { termIndexes: sentences.flatMap(({ termIndexes }) => termIndexes) },
    passage.termWeights,
  );
}

function isOnSubject(quote: Quote): boolean {
  return (
    weighQuote(quote) > 0 || quote.passage.namedSpeakers.includes(quote.sentences[0]?.label ?? '')
  );
}

function selectQuotes({ intent, passages }: Retrieval): Quote[] {
  const quotes = passages
    .map((passage) => ({ passage, sentences: selectQuote(passage) }))
    .filter(isOnSubject);
  const bestQuote = quotes
    .slice(0, MAX_QUOTE_COUNT)
    .find(({ passage }) => passage.relevance >= MIN_ANSWER_RELEVANCE);
  if (!bestQuote) return [];
  const minWeight = intent === 'fact' ? MIN_FACT_WEIGHT_RATIO * weighQuote(bestQuote) : 0;
  const shouldAddQuote = (quote: Quote): boolean =>
    quote.passage.relevance >= MIN_ADDED_RELEVANCE &&
    weighQuote(quote) >= minWeight &&
    quote.sentences.some(({ wordCount }) => wordCount >= MIN_ADDED_WORD_COUNT);
  return quotes
    .filter((quote) => quote === bestQuote || shouldAddQuote(quote))
    .slice(0, MAX_QUOTE_COUNT);
}

/** `**` in a source's text would switch bold on. */
function removeBoldMarkers(text: string): string {
  return text.replace(/\*{2,}/g, '*');
}

function formatLabel(label: string | undefined): string {
  return label && !UNNAMED_SPEAKER_PATTERN.test(label) ? `**${removeBoldMarkers(label)}:** ` : '';
}

/** One quotation per speaker turn, without fillers and repetitions. */
function formatQuote({ passage, sentences }: Quote): string {
  const kindLabel = KIND_LABELS[passage.kind];
  const cleanText = kindLabel
    ? (text: string) => text.replace(/\s*\n\s*/g, ' · ')
    : createSentenceCleaner(passage.language === 'auto' ? 'en' : passage.language);
  const turns: { label: string | undefined; texts: string[] }[] = [];
  for (const { label = kindLabel, text } of sentences) {
    const turn = turns.at(-1);
    if (turn && turn.label === label) turn.texts.push(text);
    else turns.push({ label, texts: [text] });
  }
  const separator = getSentenceSeparator(passage.language);
  return turns
    .map(({ label, texts }) => ({ label, text: cleanText(texts.join(separator)) }))
    .filter(({ text }) => /[\p{L}\p{N}]/u.test(text))
    .map(({ label, text }) => `${formatLabel(label)}“${removeBoldMarkers(text)}”`)
    .join(' ');
}

/** Names the missing words, so that a partial match is not taken for a full answer. */
function formatCaveat({ missingWords }: Passage): string {
  if (missingWords.length === 0) return '';
  return `**No mention of ${missingWords.map((word) => `“${word}”`).join(' or ')}.** This comes closest: `;
}

function quotePassages(retrieval: Retrieval): AnswerParagraph[] {
  return selectQuotes(retrieval)
    .map((quote) => ({ ...quote, text: formatQuote(quote) }))
    .filter(({ text }) => text !== '')
    .map(({ passage, sentences, text }, index) => ({
      text: index === 0 ? formatCaveat(passage) + text : text,
      citations: [{ passage, startMs: sentences[0]?.startMs ?? 0 }],
    }));
}

function quoteNotes(passage: Passage): AnswerParagraph[] {
  return passage.sentences.map(({ text, label, startMs }) => ({
    text:
      formatLabel(label === SUMMARY_LABELS.overview ? label : undefined) + removeBoldMarkers(text),
    citations: [{ passage, startMs }],
  }));
}

/** Answers only with quotations, so it cannot state anything that the sources do not. */
export function createExtractiveAnswerGenerator(): AnswerGenerator {
  return {
    async resolveQuestion({ question, history }) {
      return resolveFollowUp(
        question,
        history.map((exchange) => exchange.question),
      );
    },

    async *generateAnswer(_conversation, retrieval) {
      yield retrieval.intent === 'notes'
        ? retrieval.passages.flatMap(quoteNotes)
        : quotePassages(retrieval);
    },
  };
}
