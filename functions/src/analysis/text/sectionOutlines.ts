import type { LanguageCode } from '@cuebook/core/languages';
import { foldText } from '@cuebook/core/search/tokenizer';
import type { SectionDraft, Statement } from '../../ports/noteGenerator';
import type { AnalyzedSection, AnalyzedTranscript } from './analyzeTranscript';
import { capitalizeText } from './cleanSentence';
import { getCuePattern } from './cues';
import { selectDistinctPhrases, type KeyPhrase } from './keyPhrases';
import { getTopicCount } from './noteLengths';

const MAX_TITLE_LENGTH = 44;
const MAX_SLIDE_TITLE_LENGTH = 60;
const FALLBACK_WORD_COUNT = 5;
/** A second phrase joins the title when it scores at least this share of the first. */
const MIN_SECOND_PHRASE_SHARE = 0.4;

const INTRODUCTION_TITLES: Record<LanguageCode, string> = {
  en: 'Introduction',
  zh: '引言',
  ja: 'はじめに',
  ko: '소개',
  es: 'Introducción',
  fr: 'Introduction',
  de: 'Einführung',
  pt: 'Introdução',
  it: 'Introduzione',
  ru: 'Введение',
  ar: 'مقدمة',
  hi: 'परिचय',
  id: 'Pendahuluan',
  ms: 'Pengenalan',
  vi: 'Giới thiệu',
  th: 'บทนำ',
  tr: 'Giriş',
  nl: 'Inleiding',
  pl: 'Wprowadzenie',
  uk: 'Вступ',
  sv: 'Inledning',
  cs: 'Úvod',
};

interface SlideTitle extends Statement {
  timeMs: number;
}

/** The captions that OCR read from the section's slides, as opposed to those from speech. */
function getSlideTitles({ frames, segments }: AnalyzedSection): SlideTitle[] {
  const normalizeText = (text: string): string => foldText(text).replace(/\s+/g, '');
  const sectionSegmentIds = new Set(segments.map(({ id }) => id));
  return frames
    .filter(
      ({ caption, text, kind }) =>
        kind !== 'frame' &&
        caption.length <= MAX_SLIDE_TITLE_LENGTH &&
        /\p{L}{2}/u.test(caption) &&
        normalizeText(text).includes(normalizeText(caption)),
    )
    .map(({ caption, segmentIds, timeMs }) => ({
      text: caption,
      timeMs,
      segmentIds: segmentIds.filter((id) => sectionSegmentIds.has(id)).slice(0, 1),
    }))
    .filter(({ segmentIds }) => segmentIds.length > 0);
}

function createPhraseTitle(phrases: KeyPhrase[], language: LanguageCode): string | null {
  // A title must hold for the whole section, so frequency counts more than it does for a topic.
  const rankedPhrases = phrases
    .map((phrase) => ({ ...phrase, score: phrase.score * phrase.occurrences.length ** 0.15 }))
    .sort((a, b) => b.score - a.score);
  const [first, second] = selectDistinctPhrases(rankedPhrases, 2);
  if (!first) return null;
  if (!second || second.score < MIN_SECOND_PHRASE_SHARE * first.score) return first.text;
  const getStartMs = (phrase: KeyPhrase): number => phrase.occurrences[0]?.sentence.startMs ?? 0;
  const texts = [first, second]
    .sort((a, b) => getStartMs(a) - getStartMs(b))
    .map(({ text }) => text);
  const title = new Intl.ListFormat(language).format(texts);
  return title.length <= MAX_TITLE_LENGTH ? title : first.text;
}

/** True when the first section opens with a greeting and is much shorter than the average. */
function hasIntroduction(sections: AnalyzedSection[], language: LanguageCode): boolean {
  const [first] = sections;
  if (!first) return false;
  const meanDurationMs =
    sections.reduce((sum, { durationMs }) => sum + durationMs, 0) / sections.length;
  const courtesyPattern = getCuePattern('courtesy', language);
  return (
    first.durationMs < 0.7 * meanDurationMs &&
    first.segments.slice(0, 3).some(({ text }) => courtesyPattern.test(text))
  );
}

function getOpeningWords({ sentences, segments }: AnalyzedSection): string {
  const [sentence] = sentences;
  if (!sentence) return segments[0]?.text.slice(0, MAX_TITLE_LENGTH) ?? '';
  return sentence.text.slice(0, sentence.words.slice(0, FALLBACK_WORD_COUNT).at(-1)?.end);
}

/** Cites the occurrence that the most further occurrences closely follow. */
function createPhraseTopic({ text, occurrences }: KeyPhrase, language: LanguageCode): Statement {
  const timesMs = occurrences.map(({ sentence }) => sentence.startMs);
  const densities = timesMs.map((timeMs) =>
    timesMs.reduce(
      (sum, otherMs) => sum + (otherMs >= timeMs ? 0.99 ** ((otherMs - timeMs) / 1000) : 0),
      0,
    ),
  );
  const occurrence = occurrences[densities.indexOf(Math.max(...densities))];
  return {
    text: capitalizeText(text, language),
    segmentIds: occurrence?.sentence.segmentIds ?? [],
  };
}

/** Titles come from the site's chapters, then from slides, then from key phrases. None repeats. */
export function outlineSections({
  sections,
  language,
  title: sourceTitle,
}: AnalyzedTranscript): SectionDraft[] {
  const usedTexts = new Set([foldText(sourceTitle)]);
  const isUnused = ({ text }: { text: string }): boolean => !usedTexts.has(foldText(text));
  const markTextUsed = ({ text }: { text: string }): void => void usedTexts.add(foldText(text));

  return sections.map((section, index) => {
    const slideTitles = getSlideTitles(section);
    const phrases = section.keyPhrases.filter(isUnused);
    const title = capitalizeText(
      section.title ??
        slideTitles.find(isUnused)?.text ??
        (index === 0 && hasIntroduction(sections, language)
          ? INTRODUCTION_TITLES[language]
          : null) ??
        createPhraseTitle(phrases, language) ??
        getOpeningWords(section),
      language,
    );
    markTextUsed({ text: title });

    const topics: Statement[] = [];
    const topicCount = Math.max(getTopicCount(section.durationMs), slideTitles.length - 1);
    const phraseTopics = selectDistinctPhrases(phrases.filter(isUnused), topicCount).map((phrase) =>
      createPhraseTopic(phrase, language),
    );
    for (const { text, segmentIds } of [...slideTitles, ...phraseTopics]) {
      if (topics.length === topicCount || !isUnused({ text })) continue;
      topics.push({ text, segmentIds });
      markTextUsed({ text });
    }
    return { title, topics };
  });
}
