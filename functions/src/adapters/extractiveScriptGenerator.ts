import type { LanguageCode } from '@cuebook/core/languages';
import { HOST_PHRASES } from '../analysis/podcast/hostPhrases';
import { planEpisode, type EpisodeSection } from '../analysis/podcast/planEpisode';
import { selectEvenly } from '../analysis/selectEvenly';
import { analyzeTranscript } from '../analysis/text/analyzeTranscript';
import { completeSentence } from '../analysis/text/cleanSentence';
import { selectKeySentences } from '../analysis/text/keySentences';
import type { ScriptGenerator, ScriptLine } from '../ports/scriptGenerator';

type Statement = Omit<ScriptLine, 'voice'>;

function insertTitle(phrase: string, title: string): string {
  // A replacer function keeps `$&` in a title literal.
  return phrase.replace('%s', () => title);
}

/** The section's key points, and its other key sentences as far as there are lines left. */
async function selectStatements(
  section: EpisodeSection,
  language: LanguageCode,
): Promise<Statement[]> {
  const { title, segments, points, lineCount } = section;
  const statementCount = lineCount - 1;
  const citedIds = new Set(points.flatMap(({ segmentIds }) => segmentIds));
  const { overview, keyPoints } = selectKeySentences(
    await analyzeTranscript({
      title,
      language,
      speakers: [],
      sections: [{ title, segments, frames: [] }],
    }),
  );
  const otherSentences = [...new Set([...overview, ...keyPoints])].filter(
    ({ segmentIds }) => !segmentIds.some((id) => citedIds.has(id)),
  );
  return [...selectEvenly(points, statementCount), ...otherSentences]
    .slice(0, statementCount)
    .sort((first, second) => first.startMs - second.startMs)
    .map(({ text, segmentIds }) => ({ text: completeSentence(text, language), segmentIds }));
}

/** The hosts take turns to introduce each section and to read its key points. */
export function createExtractiveScriptGenerator(): ScriptGenerator {
  return {
    async generateScript({ title, language, notes, segments }) {
      const phrases = HOST_PHRASES[language];
      const sectionStatements: Statement[] = [];
      for (const [index, section] of planEpisode(notes, segments).entries()) {
        const nextPhrase = phrases.nextSections[(index - 1) % phrases.nextSections.length];
        const introduction = {
          text: insertTitle((index > 0 && nextPhrase) || phrases.firstSection, section.title),
          segmentIds: section.segments.slice(0, 1).map(({ id }) => id),
        };
        sectionStatements.push(introduction, ...(await selectStatements(section, language)));
      }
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
