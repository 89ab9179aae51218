import { analyzeTranscript } from '../analysis/text/analyzeTranscript';
import { createClozeCards } from '../analysis/text/clozeCards';
import type { CardGenerator } from '../ports/cardGenerator';

/** Makes cloze cards from the source's own sentences, without a language model. */
export function createExtractiveCardGenerator(): CardGenerator {
  return {
    draftCards: async (transcript) => createClozeCards(await analyzeTranscript(transcript)),
  };
}
