import { getSentenceSeparator } from '@cuebook/core/languages';
import { findActionItems } from '../analysis/text/actionItems';
import { analyzeTranscript } from '../analysis/text/analyzeTranscript';
import { completeSentence } from '../analysis/text/cleanSentence';
import { selectKeySentences } from '../analysis/text/keySentences';
import { outlineSections } from '../analysis/text/sectionOutlines';
import type { Sentence } from '../analysis/text/sentences';
import type { NoteGenerator, Statement } from '../ports/noteGenerator';

/** Writes notes from the source's own sentences and phrases, without a language model. */
export function createExtractiveNoteGenerator(): NoteGenerator {
  return {
    kind: 'extractive',
    async draftNotes(input) {
      const { language, speakers } = input;
      const transcript = await analyzeTranscript(input);
      const { overview, keyPoints, insights } = selectKeySentences(transcript);
      const createStatement = ({ text, segmentIds }: Sentence): Statement => ({
        text: completeSentence(text, language),
        segmentIds,
      });
      const overviewText = overview
        .map(({ text }) => completeSentence(text, language))
        .join(getSentenceSeparator(language));
      return {
        // Cleaning leaves nothing of a source that holds only fillers.
        overview: overviewText || (input.sections[0]?.segments[0]?.text ?? ''),
        keyPoints: keyPoints.map(createStatement),
        insights: insights.map(createStatement),
        actionItems: findActionItems(transcript.sentences, speakers, language),
        sections: outlineSections(transcript),
      };
    },
  };
}
