import { getLanguageName } from '@cuebook/core/languages';
import { z } from 'zod';
import { getCardCount, getDurationMs, getPartCount } from '../analysis/text/noteLengths';
import type { CardGenerator } from '../ports/cardGenerator';
import type { LanguageModel } from '../ports/languageModel';
import { createCardPrompt } from './prompts/cardPrompts';
import { mapRequests } from './mapRequests';
import {
  keepSupportedItems,
  requireCitations,
  segmentIdsSchema,
  splitIntoParts,
} from './transcriptParts';

const cardsSchema = z.object({
  cards: z.array(
    z.object({
      question: z.string().trim().min(1).max(300),
      answer: z.string().trim().min(1).max(300),
      explanation: z.string().trim().max(500),
      segmentIds: segmentIdsSchema,
    }),
  ),
});

/** Asks for questions on each part of each section. */
export function createLanguageModelCardGenerator(languageModel: LanguageModel): CardGenerator {
  return {
    async draftCards(transcript) {
      const { sections, language } = transcript;
      const durationMs = getDurationMs(sections.flatMap(({ segments }) => segments));
      const parts = sections.flatMap((section) =>
        splitIntoParts(transcript, section, languageModel.contextTokenCount),
      );
      const cardsByPart = await mapRequests(parts, async (part) => {
        const cardCount = getPartCount(getCardCount(durationMs), part.durationMs, durationMs);
        const { cards } = await languageModel.generateJson({
          messages: [
            { role: 'system', content: createCardPrompt(getLanguageName(language), cardCount) },
            part.message,
          ],
          schemaName: 'cards',
          schema: requireCitations(cardsSchema, (reply) => reply.cards, part),
        });
        return keepSupportedItems(cards, part).slice(0, cardCount);
      });
      return cardsByPart.flat();
    },
  };
}
