import { getLanguageName, LANGUAGE_CODES } from '@cuebook/core/languages';
import { z } from 'zod';
import { splitByTokenBudget } from '../analysis/text/tokenBudget';
import type { LanguageModel } from '../ports/languageModel';
import type { TranslationRequest, Translator } from '../ports/translator';
import { createTranslationPrompt } from './prompts/translationPrompts';
import { mapRequests } from './mapRequests';

/** A translation into Thai or Hindi can take three times the tokens of its input. */
const INPUT_CONTEXT_SHARE = 0.2;
/** Models lose their position in longer lists, whatever their context size. */
const MAX_INPUT_TOKEN_COUNT = 1200;

const replySchema = z.object({ lines: z.array(z.object({ id: z.string(), text: z.string() })) });

type Line = TranslationRequest['segments'][number];

/** The translations in `replyLines` that cannot be the result of a merge or a shift. */
function selectReliableLines(sentLines: Line[], replyLines: Line[]): Line[] {
  const texts = sentLines.map(({ id }) => {
    const [match, duplicate] = replyLines.filter((line) => line.id === id);
    return (!duplicate && match?.text.trim()) || null;
  });
  // A model that merges two lines and keeps counting shifts all later ones, and omits the last ID.
  if (texts.at(-1) === null) return [];
  return sentLines.flatMap(({ id }, index) => {
    const text = texts[index];
    // A missing line may have been merged into either neighbor.
    const hasMissingNeighbor = texts[index - 1] === null || texts[index + 1] === null;
    return text && !hasMissingNeighbor ? { id, text } : [];
  });
}

export function createLanguageModelTranslator(languageModel: LanguageModel): Translator {
  const tokenBudget = Math.min(
    MAX_INPUT_TOKEN_COUNT,
    languageModel.contextTokenCount * INPUT_CONTEXT_SHARE,
  );

  /** Requests unreliable lines again in two halves, down to single lines, which cannot merge. */
  async function translateLines(prompt: string, lines: Line[]): Promise<Line[]> {
    if (lines.length === 0) return [];
    const reply = await languageModel.generateJson({
      messages: [
        { role: 'system', content: prompt },
        { role: 'user', content: JSON.stringify({ lines }) },
      ],
      schemaName: 'translation',
      schema: replySchema.refine(
        (candidate) => lines.length > 1 || selectReliableLines(lines, candidate.lines).length === 1,
        'lines must hold one translation, with the given id',
      ),
    });
    const reliableLines = selectReliableLines(lines, reply.lines);
    const remainingLines = lines.filter(({ id }) => !reliableLines.some((line) => line.id === id));
    const middle = Math.ceil(remainingLines.length / 2);
    return [
      ...reliableLines,
      ...(await translateLines(prompt, remainingLines.slice(0, middle))),
      ...(await translateLines(prompt, remainingLines.slice(middle))),
    ];
  }

  return {
    languages: LANGUAGE_CODES,
    async translateSegments({ segments, sourceLanguage, targetLanguage }) {
      const prompt = createTranslationPrompt(
        getLanguageName(sourceLanguage),
        getLanguageName(targetLanguage),
      );
      const lines = segments.map(({ id, text }) => ({ id, text }));
      const batches = splitByTokenBudget(lines, (line) => JSON.stringify(line), tokenBudget);
      const translatedBatches = await mapRequests(batches, (batch) =>
        translateLines(prompt, batch),
      );
      return Object.fromEntries(translatedBatches.flat().map(({ id, text }) => [id, text]));
    },
  };
}
