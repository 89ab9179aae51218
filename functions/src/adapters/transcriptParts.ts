import { getSpeakerName, type StoredSegment } from '@cuebook/core/transcript';
import { z } from 'zod';
import { getDurationMs } from '../analysis/text/noteLengths';
import { estimateTokenCount, splitByTokenBudget } from '../analysis/text/tokenBudget';
import type { PromptMessage } from '../ports/languageModel';
import type { SectionInput, TranscriptInput } from '../ports/noteGenerator';

/** The instructions, the schema, the title and a correction after a rejected reply. */
const INSTRUCTION_TOKEN_COUNT = 1150;
const OUTPUT_CONTEXT_SHARE = 0.25;
/** Models overlook the middle of longer inputs, whatever their context size. */
const MAX_INPUT_TOKEN_COUNT = 6000;
const SLIDE_INPUT_SHARE = 0.15;
const MAX_TITLE_LENGTH = 100;
/** A reply with a larger share of items without a valid citation is requested again. */
const MAX_UNSUPPORTED_SHARE = 1 / 3;

/** As much of one section as fits into one request. */
export interface TranscriptPart {
  segmentIds: Set<string>;
  durationMs: number;
  /** JSON, so that no spoken text can end the data and pose as an instruction. */
  message: PromptMessage;
}

export const segmentIdsSchema = z.array(z.string()).min(1);

export function getInputTokenBudget(contextTokenCount: number): number {
  const tokenCount = contextTokenCount * (1 - OUTPUT_CONTEXT_SHARE) - INSTRUCTION_TOKEN_COUNT;
  return Math.min(MAX_INPUT_TOKEN_COUNT, Math.floor(tokenCount));
}

/** Consecutive pieces of `text`, each within `tokenBudget`. */
function splitText(text: string, tokenBudget: number): string[] {
  if (estimateTokenCount(text) <= tokenBudget) return [text];
  const characters = Array.from(text);
  if (characters.length === 1) return [text];
  const middle = Math.ceil(characters.length / 2);
  return [characters.slice(0, middle), characters.slice(middle)].flatMap((half) =>
    splitText(half.join(''), tokenBudget),
  );
}

function selectSlideTexts(
  section: SectionInput,
  segmentIds: Set<string>,
  tokenBudget: number,
): string[] {
  const texts = section.frames
    .filter((frame) => frame.text && frame.segmentIds.some((id) => segmentIds.has(id)))
    .map(({ text }) => text.replace(/\s+/g, ' '));
  return texts.map((text) => splitText(text, tokenBudget / texts.length)[0] ?? '');
}

export function splitIntoParts(
  transcript: TranscriptInput,
  section: SectionInput,
  contextTokenCount: number,
): TranscriptPart[] {
  const inputBudget = getInputTokenBudget(contextTokenCount);
  const slideBudget = section.frames.length > 0 ? inputBudget * SLIDE_INPUT_SHARE : 0;
  const lineBudget = inputBudget - slideBudget;
  const speakerNames = new Map<string | null, string>(
    transcript.speakers.map((speaker) => [speaker.id, getSpeakerName(speaker)]),
  );
  const createLine = ({ id, speakerId, text }: StoredSegment): string[] => [
    id,
    speakerNames.get(speakerId) ?? '',
    text,
  ];
  const serializeLine = (segment: StoredSegment): string => JSON.stringify(createLine(segment));
  const segments = section.segments.flatMap((segment) =>
    splitText(segment.text, lineBudget / 2).map((text) => ({ ...segment, text })),
  );

  // The smallest budget that needs no further part makes the parts about equally long.
  let batches = splitByTokenBudget(segments, serializeLine, lineBudget);
  for (let budget = lineBudget * 0.95; budget > lineBudget / 2; budget *= 0.95) {
    const evenBatches = splitByTokenBudget(segments, serializeLine, budget);
    if (evenBatches.length > batches.length) break;
    batches = evenBatches;
  }

  return batches.map((batch) => {
    const segmentIds = new Set(batch.map(({ id }) => id));
    const content = JSON.stringify({
      recordingTitle: transcript.title.slice(0, MAX_TITLE_LENGTH),
      slides: selectSlideTexts(section, segmentIds, slideBudget),
      lines: batch.map(createLine),
    });
    return { segmentIds, durationMs: getDurationMs(batch), message: { role: 'user', content } };
  });
}

/** Removes the IDs that `part` does not contain, and the items that are left without any. */
export function keepSupportedItems<Item extends { segmentIds: string[] }>(
  items: Item[],
  part: Pick<TranscriptPart, 'segmentIds'>,
): Item[] {
  return items
    .map((item) => ({
      ...item,
      segmentIds: item.segmentIds.filter((id) => part.segmentIds.has(id)),
    }))
    .filter(({ segmentIds }) => segmentIds.length > 0);
}

/** Makes `schema` reject a reply with many invented citations, which the adapter then retries. */
export function requireCitations<Output>(
  schema: z.ZodType<Output>,
  getItems: (output: Output) => { segmentIds: string[] }[],
  part: Pick<TranscriptPart, 'segmentIds'>,
): z.ZodType<Output> {
  return schema.refine((output) => {
    const items = getItems(output);
    const unsupportedCount = items.length - keepSupportedItems(items, part).length;
    return unsupportedCount <= MAX_UNSUPPORTED_SHARE * items.length;
  }, 'segmentIds must be copied from the given lines');
}
