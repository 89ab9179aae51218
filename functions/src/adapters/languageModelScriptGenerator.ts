import { getLanguageName } from '@cuebook/core/languages';
import { voiceSchema } from '@cuebook/core/podcast';
import { z } from 'zod';
import { planEpisode, type EpisodeSection } from '../analysis/podcast/planEpisode';
import { selectEvenly } from '../analysis/selectEvenly';
import { estimateTokenCount } from '../analysis/text/tokenBudget';
import type { LanguageModel } from '../ports/languageModel';
import type { ScriptGenerator, ScriptLine } from '../ports/scriptGenerator';
import { createDialoguePrompt } from './prompts/podcastPrompts';
import { mapRequests } from './mapRequests';
import {
  getInputTokenBudget,
  keepSupportedItems,
  requireCitations,
  segmentIdsSchema,
} from './transcriptParts';

const MAX_LINE_LENGTH = 600;
/** Lines beyond the requested count that a reply may have, such as a greeting and a goodbye. */
const EXTRA_LINE_COUNT = 2;

interface Material {
  keyPoints: string[];
  lines: [id: string, text: string][];
}

function createDialogueSchema(lineCount: number): z.ZodType<{ lines: ScriptLine[] }> {
  const lineSchema = z.object({
    voice: voiceSchema,
    text: z
      .string()
      .trim()
      .max(MAX_LINE_LENGTH)
      .refine((text) => /[\p{L}\p{N}]/u.test(text), 'text must contain words'),
    segmentIds: segmentIdsSchema,
  });
  return z
    .object({ lines: z.array(lineSchema).max(lineCount + EXTRA_LINE_COUNT) })
    .refine(
      ({ lines }) => new Set(lines.map(({ voice }) => voice)).size === voiceSchema.options.length,
      'Both voices must speak',
    );
}

/** The segments that support the key points, and as even a sample of the others as fits. */
function selectMaterial(section: EpisodeSection, tokenBudget: number): Material {
  let points = selectEvenly(section.points, section.lineCount);
  let sampleCount = section.segments.length;
  for (;;) {
    const selectedIds = new Set([
      ...points.flatMap(({ segmentIds }) => segmentIds),
      ...selectEvenly(section.segments, sampleCount).map(({ id }) => id),
    ]);
    const material: Material = {
      keyPoints: points.map(({ text }) => text),
      lines: section.segments
        .filter(({ id }) => selectedIds.has(id))
        .map(({ id, text }) => [id, text]),
    };
    if (estimateTokenCount(JSON.stringify(material)) <= tokenBudget) return material;
    if (sampleCount > 1) sampleCount = Math.floor(sampleCount * 0.75);
    else if (points.length > 0) points = selectEvenly(points, points.length - 1);
    else return material;
  }
}

/** Asks for the dialogue of each section in a request of its own. */
export function createLanguageModelScriptGenerator(languageModel: LanguageModel): ScriptGenerator {
  const tokenBudget = getInputTokenBudget(languageModel.contextTokenCount);
  return {
    async generateScript({ title, language, notes, segments }) {
      const sections = planEpisode(notes, segments);
      const dialogues = await mapRequests([...sections.entries()], async ([index, section]) => {
        const material = selectMaterial(section, tokenBudget);
        const part = { segmentIds: new Set(material.lines.map(([id]) => id)) };
        const prompt = createDialoguePrompt({
          languageName: getLanguageName(language),
          lineCount: section.lineCount,
          isFirst: index === 0,
          isLast: index === sections.length - 1,
        });
        const content = JSON.stringify({
          recordingTitle: title,
          previousChapter: sections[index - 1]?.title,
          chapter: section.title,
          ...material,
        });
        const { lines } = await languageModel.generateJson({
          messages: [
            { role: 'system', content: prompt },
            { role: 'user', content },
          ],
          schemaName: 'dialogue',
          schema: requireCitations(
            createDialogueSchema(section.lineCount),
            (reply) => reply.lines,
            part,
          ),
        });
        return keepSupportedItems(lines, part);
      });
      return dialogues.flat();
    },
  };
}
