import type { LanguageCode } from '@cuebook/core/languages';
import type { SectionInput, TranscriptInput } from '../../ports/noteGenerator';
import { rankKeyPhrases, type KeyPhrase } from './keyPhrases';
import { getDurationMs } from './noteLengths';
import { loadSentenceParser, type Sentence } from './sentences';

export interface AnalyzedSection extends SectionInput {
  durationMs: number;
  sentences: Sentence[];
  keyPhrases: KeyPhrase[];
}

/** What the extractive generators select from. */
export interface AnalyzedTranscript {
  title: string;
  language: LanguageCode;
  durationMs: number;
  sections: AnalyzedSection[];
  sentences: Sentence[];
}

export async function analyzeTranscript({
  title,
  language,
  sections,
}: TranscriptInput): Promise<AnalyzedTranscript> {
  const parseSentences = await loadSentenceParser(language);
  const sentencesBySection = sections.map(({ segments }) => parseSentences(segments));
  const phrasesBySection = rankKeyPhrases(sentencesBySection, language);
  return {
    title,
    language,
    durationMs: getDurationMs(sections.flatMap(({ segments }) => segments)),
    sections: sections.map((section, index) => ({
      ...section,
      durationMs: getDurationMs(section.segments),
      sentences: sentencesBySection[index] ?? [],
      keyPhrases: phrasesBySection[index] ?? [],
    })),
    sentences: sentencesBySection.flat(),
  };
}
