import { hasErrorCode } from '@cuebook/core/errors';
import type { SourceAddress } from '@cuebook/core/paths';
import { foldText } from '@cuebook/core/search/tokenizer';
import type { Card } from '@cuebook/core/study';
import { findIndexAtTime } from '@cuebook/core/time';
import type { VisualFrame } from '@cuebook/core/visuals';
import { groupIntoSections } from '../../analysis/text/sections';
import type { ServerContext } from '../../context';
import { logError } from '../../runtime/log';
import type { TaskAttempt } from '../../runtime/serverModule';
import { readSource, readSourceContent } from '../content/sourceStore';
import { assignTimeIds, createCitationResolver } from '../notes/citations';
import { getNoteLanguage } from '../notes/generateNotes';
import { finishDeck, isRequestPending, readDeck } from './deckStore';
import type { DeckTaskPayload } from './tasks';

/** Frames of a video without slides show the speaker, which helps no one remember. */
function findSlide(frames: VisualFrame[], segmentIds: string[]): Card['slide'] {
  const frame = frames.find(
    (candidate) => candidate.kind !== 'frame' && candidate.segmentIds.includes(segmentIds[0] ?? ''),
  );
  if (!frame) return null;
  const { imageKey, thumbnailKey, width, height, caption } = frame;
  return { imageKey, thumbnailKey, width, height, caption };
}

async function generateCards(context: ServerContext, address: SourceAddress): Promise<Card[]> {
  const [source, { segmentPages, speakers, frames, notes }] = await Promise.all([
    readSource(context, address),
    readSourceContent(context, address),
  ]);
  const segments = segmentPages.flatMap((page) => page.segments);
  const sections = notes?.sections ?? [{ title: source.title, startMs: 0 }];
  const drafts = await context.cardGenerator.draftCards({
    title: source.title,
    language: getNoteLanguage(source),
    speakers,
    sections: groupIntoSections(sections, segments, frames),
  });
  const draftsByQuestion = new Map(drafts.map((draft) => [foldText(draft.question), draft]));
  const cards = createCitationResolver(segments)([...draftsByQuestion.values()]).map(
    ({ segmentIds, ...card }) => {
      const sectionIndex = Math.max(0, findIndexAtTime(sections, card.startMs));
      const sectionTitle = sections[sectionIndex]?.title ?? source.title;
      return { ...card, sectionIndex, sectionTitle, slide: findSlide(frames, segmentIds) };
    },
  );
  return assignTimeIds(`${source.id}-c`, cards);
}

async function completeRequest(
  context: ServerContext,
  request: DeckTaskPayload,
  attempt: TaskAttempt,
): Promise<void> {
  try {
    await finishDeck(context, request, {
      status: 'ready',
      cards: await generateCards(context, request),
    });
  } catch (error) {
    if (!attempt.isFinal || hasErrorCode(error, 'not_found')) throw error;
    logError('Card generation failed', error, { sourceId: request.sourceId });
    await finishDeck(context, request, { status: 'failed', cards: [] });
  }
}

export async function generateDeck(
  context: ServerContext,
  request: DeckTaskPayload,
  attempt: TaskAttempt,
): Promise<void> {
  if (!isRequestPending(await readDeck(context, request), request)) return;
  try {
    await completeRequest(context, request, attempt);
  } catch (error) {
    // The source was deleted meanwhile; its purge removes the deck.
    if (!hasErrorCode(error, 'not_found')) throw error;
  }
}
