import type { LanguageCode } from '@cuebook/core/languages';
import { HOST_PHRASES } from '../analysis/podcast/hostPhrases';
import { planEpisode, type EpisodeSection } from '../analysis/podcast/planEpisode';
import { selectEvenly } from '../analysis/selectEvenly';
import { completeSentence, createSentenceCleaner } from '../analysis/text/cleanSentence';
import type { ScriptGenerator, ScriptLine } from '../ports/scriptGenerator';

type Statement = Omit<ScriptLine, 'voice'>;

function insertTitle(phrase: string, title: string): string {
  // A replacer function keeps `$&` in a title literal.
  return phrase.replace('%s', () => title);
}

/** A section without key points is represented by its longest sentence. */
function selectStatements(section: EpisodeSection, language: LanguageCode): Statement[] {
  if (section.points.length > 0) {
    return selectEvenly(section.points, section.lineCount - 1).map(({ text, segmentIds }) => ({
      text,
      segmentIds,
    }));
  }
  const { id, text } = section.segments.reduce((longest, segment) =>
    segment.text.length > longest.text.length ? segment : longest,
  );
  const cleanedText = createSentenceCleaner(language)(text) || text;
  return [{ text: completeSentence(cleanedText, language), segmentIds: [id] }];
}

/** The hosts take turns to introduce each section and to read its key points. */
export function createExtractiveScriptGenerator(): ScriptGenerator {
  return {
    async generateScript({ title, language, notes, segments }) {
      const phrases = HOST_PHRASES[language];
      const sectionStatements = planEpisode(notes, segments).flatMap((section, index) => {
        const nextPhrase = phrases.nextSections[(index - 1) % phrases.nextSections.length];
        const introduction = {
          text: insertTitle((index > 0 && nextPhrase) || phrases.firstSection, section.title),
          segmentIds: section.segments.slice(0, 1).map(({ id }) => id),
        };
        return [introduction, ...selectStatements(section, language)];
      });
      const segmentIds = segments.map(({ id }) => id);
      const statements = [
        { text: insertTitle(phrases.welcome, title), segmentIds: segmentIds.slice(0, 1) },
        ...sectionStatements,
        { text: phrases.farewell, segmentIds: segmentIds.slice(-1) },
      ];
      return statements.map((statement, index) => ({
        ...statement,
        voice: index % 2 === 0 ? 'A' : 'B',
      }));
    },
  };
}
