import { CuebookError } from '@cuebook/core/errors';
import { getSourceCollectionPath } from '@cuebook/core/paths';
import { segmentPageSchema } from '@cuebook/core/transcript';
import { assignSpeakers } from '../../../analysis/speakers/assignSpeakers';
import type { ServerContext } from '../../../context';
import { markContentChanged, readSourceCollection } from '../../content/sourceStore';
import { commitStep, type StepJob } from '../commitStep';
import { getVoiceFeaturesKey } from '../objectKeys';
import { getPageReference, paginateSegments, writePages } from '../segmentPages';
import { CAPTIONS_FILE, readWorkFile } from '../workFiles';

async function* readVoiceFeatures(
  context: ServerContext,
  { address, run }: StepJob,
): AsyncGenerator<Uint8Array> {
  for (const chunk of run.chunks) {
    yield await context.storage.getObject(getVoiceFeaturesKey(address, chunk.startMs));
  }
}

/** Replaces the provisional pages with the final transcript, in one transaction. */
export async function labelSpeakers(context: ServerContext, job: StepJob): Promise<void> {
  const { address } = job;
  const provisionalPages = await readSourceCollection(
    context,
    address,
    'segmentPages',
    segmentPageSchema,
  );
  const sentences = job.run.hasCaptions
    ? await readWorkFile(context, address, CAPTIONS_FILE)
    : provisionalPages.flatMap((page) => page.segments);
  if (sentences.length === 0) throw new CuebookError('no_speech', 'No chunk contains speech');

  const { speakers, segments } = await assignSpeakers({
    sentences,
    voiceFeatures: readVoiceFeatures(context, job),
    speakerCount: job.source.speakerCount,
  });
  const pages = paginateSegments(segments);
  const replacedPages = provisionalPages.filter(({ id }) => !pages.some((page) => page.id === id));
  const speakerCollection = context.firestore.collection(
    getSourceCollectionPath(address, 'speakers'),
  );

  await commitStep(context, address, 'speakers', (transaction, { source }) => {
    for (const { id } of replacedPages) transaction.delete(getPageReference(context, address, id));
    writePages(context, transaction, address, pages);
    for (const speaker of speakers) {
      transaction.set(speakerCollection.doc(speaker.id), { ...speaker, sourceId: source.id });
    }
    markContentChanged(context, transaction, address, {
      speakerCount: speakers.length,
      transcriptProgress: 1,
      stepsDone: [...source.stepsDone, 'transcript'],
    });
    return {};
  });
}
