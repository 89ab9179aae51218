import { getLanguageName } from '@cuebook/core/languages';
import { MAX_NAME_LENGTH } from '@cuebook/core/limits';
import { foldText } from '@cuebook/core/search/tokenizer';
import { getSpeakerName, type Speaker } from '@cuebook/core/transcript';
import { z } from 'zod';
import {
  getDurationMs,
  getInsightCount,
  getKeyPointCount,
  getOverviewSentenceCount,
  getPartCount,
  getTopicCount,
} from '../analysis/text/noteLengths';
import { splitByTokenBudget } from '../analysis/text/tokenBudget';
import type { LanguageModel } from '../ports/languageModel';
import type {
  ActionItemDraft,
  NoteDraft,
  NoteGenerator,
  SectionInput,
  Statement,
  TranscriptInput,
} from '../ports/noteGenerator';
import { createCondensePrompt, createPartNotesPrompt } from './prompts/notePrompts';
import { mapRequests } from './mapRequests';
import {
  getInputTokenBudget,
  keepSupportedItems,
  requireCitations,
  segmentIdsSchema,
  splitIntoParts,
  type TranscriptPart,
} from './transcriptParts';

const MAX_PART_ACTION_ITEM_COUNT = 8;

const labelSchema = z.string().trim().min(1).max(80);
const statementSchema = z.object({
  text: z.string().trim().min(1).max(500),
  segmentIds: segmentIdsSchema,
});
const digestSchema = z.object({ title: labelSchema, gist: z.string().trim().min(1).max(1500) });

const partNotesSchema = digestSchema.extend({
  keyPoints: z.array(statementSchema),
  topics: z.array(statementSchema.extend({ text: labelSchema })),
  insights: z.array(statementSchema),
  actionItems: z.array(
    statementSchema.extend({
      owner: z.string().nullable(),
      due: z.string().trim().max(MAX_NAME_LENGTH).nullable(),
    }),
  ),
});

type Digest = z.infer<typeof digestSchema>;
type PartNotes = z.infer<typeof partNotesSchema>;

interface NoteJob {
  languageModel: LanguageModel;
  transcript: TranscriptInput;
  durationMs: number;
}

function removeRepeats<Item extends Statement>(items: Item[]): Item[] {
  const texts = items.map(({ text }) => foldText(text));
  return items.filter((_, index) => texts.indexOf(texts[index] ?? '') === index);
}

/** At most `count` items at even intervals, always with the last. */
function selectEvenlyWithLast<Item>(items: Item[], count: number): Item[] {
  const getBucket = (index: number): number => Math.floor((index * count) / items.length);
  return items.filter((_, index) => getBucket(index + 1) > getBucket(index));
}

async function draftPartNotes(
  job: NoteJob,
  section: SectionInput,
  part: TranscriptPart,
): Promise<PartNotes> {
  const sectionDurationMs = getDurationMs(section.segments);
  const keyPointCount = getPartCount(
    getKeyPointCount(job.durationMs),
    part.durationMs,
    job.durationMs,
  );
  const topicCount = getPartCount(
    getTopicCount(sectionDurationMs),
    part.durationMs,
    sectionDurationMs,
  );
  const languageName = getLanguageName(job.transcript.language);
  const notes = await job.languageModel.generateJson({
    messages: [
      {
        role: 'system',
        content: createPartNotesPrompt({ languageName, keyPointCount, topicCount }),
      },
      part.message,
    ],
    schemaName: 'partNotes',
    schema: requireCitations(
      partNotesSchema,
      (reply) => [...reply.keyPoints, ...reply.topics, ...reply.insights, ...reply.actionItems],
      part,
    ),
  });
  // Models exceed requested counts; a margin keeps what a dense part needs.
  return {
    ...notes,
    keyPoints: selectEvenlyWithLast(keepSupportedItems(notes.keyPoints, part), keyPointCount + 2),
    topics: selectEvenlyWithLast(keepSupportedItems(notes.topics, part), topicCount + 1),
    insights: keepSupportedItems(notes.insights, part).slice(0, 1),
    actionItems: keepSupportedItems(notes.actionItems, part).slice(0, MAX_PART_ACTION_ITEM_COUNT),
  };
}

/** Merges digests level by level, so that any number of them fits the context. */
async function condenseDigests(
  job: NoteJob,
  digests: Digest[],
  sentenceCount: number,
): Promise<Digest> {
  const [firstDigest] = digests;
  if (firstDigest && digests.length === 1) return firstDigest;
  const gists = digests.map(({ title, gist }) => `${title}: ${gist}`);
  const tokenBudget = getInputTokenBudget(job.languageModel.contextTokenCount);
  const batches = splitByTokenBudget(gists, (gist) => gist, tokenBudget);
  // Gists that fit only one at a time would never become fewer.
  const mergedBatches =
    batches.length < gists.length
      ? batches
      : [gists.map((gist) => gist.slice(0, tokenBudget / gists.length))];
  const prompt = createCondensePrompt(getLanguageName(job.transcript.language), sentenceCount);
  const condensedDigests = await mapRequests(mergedBatches, (batch) =>
    job.languageModel.generateJson({
      messages: [
        { role: 'system', content: prompt },
        { role: 'user', content: JSON.stringify({ gists: batch }) },
      ],
      schemaName: 'digest',
      schema: digestSchema,
    }),
  );
  return condenseDigests(job, condensedDigests, sentenceCount);
}

function createActionItem(
  { text, segmentIds, owner, due }: PartNotes['actionItems'][number],
  speakers: Speaker[],
): ActionItemDraft {
  const ownerName = foldText(owner ?? '').trim();
  const speaker = speakers.find((candidate) => foldText(getSpeakerName(candidate)) === ownerName);
  return { text, segmentIds, ownerSpeakerId: speaker?.id ?? null, dueText: due || null };
}

async function draftNotes(job: NoteJob): Promise<NoteDraft> {
  const { transcript, languageModel, durationMs } = job;
  const requests = transcript.sections.flatMap((section) =>
    splitIntoParts(transcript, section, languageModel.contextTokenCount).map((part) => ({
      section,
      part,
    })),
  );
  const parts = await mapRequests(requests, async ({ section, part }) => ({
    section,
    ...(await draftPartNotes(job, section, part)),
  }));
  const sections = await mapRequests(transcript.sections, async (section) => {
    const sectionParts = parts.filter((part) => part.section === section);
    const { title, gist } = await condenseDigests(job, sectionParts, 2);
    const topics = removeRepeats(sectionParts.flatMap((part) => part.topics));
    return { title: section.title ?? title, gist, topics };
  });
  const overview = await condenseDigests(job, sections, getOverviewSentenceCount(durationMs) + 1);
  const insights = removeRepeats(parts.flatMap((part) => part.insights));
  return {
    overview: overview.gist,
    keyPoints: removeRepeats(parts.flatMap((part) => part.keyPoints)),
    insights: selectEvenlyWithLast(insights, getInsightCount(durationMs)),
    actionItems: removeRepeats(parts.flatMap((part) => part.actionItems)).map((item) =>
      createActionItem(item, transcript.speakers),
    ),
    sections: sections.map(({ title, topics }) => ({ title, topics })),
  };
}

/** Writes notes for each part of each section, then condenses them into titles and an overview. */
export function createLanguageModelNoteGenerator(languageModel: LanguageModel): NoteGenerator {
  return {
    kind: 'languageModel',
    draftNotes(transcript) {
      const durationMs = getDurationMs(transcript.sections.flatMap(({ segments }) => segments));
      return draftNotes({ languageModel, transcript, durationMs });
    },
  };
}
