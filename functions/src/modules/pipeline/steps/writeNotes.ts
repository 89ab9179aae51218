import { getResultPath } from '@cuebook/core/paths';
import { segmentPageSchema, speakerSchema } from '@cuebook/core/transcript';
import { visualsSchema } from '@cuebook/core/visuals';
import { linkSegments } from '../../../analysis/visuals/linkSegments';
import type { ServerContext } from '../../../context';
import { markContentChanged, readSourceCollection } from '../../content/sourceStore';
import { generateNotes } from '../../notes/generateNotes';
import { commitStep, type StepJob } from '../commitStep';
import { FRAMES_FILE, readWorkFile } from '../workFiles';

/** Links the frames to the transcript, and stores the sections, the summary and the mind map. */
export async function writeNotes(context: ServerContext, job: StepJob): Promise<void> {
  const { address } = job;
  const [speakers, pages, unlinkedFrames] = await Promise.all([
    readSourceCollection(context, address, 'speakers', speakerSchema),
    readSourceCollection(context, address, 'segmentPages', segmentPageSchema),
    readWorkFile(context, address, FRAMES_FILE),
  ]);
  const segments = pages.flatMap((page) => page.segments);
  const visuals = visualsSchema.parse({ frames: linkSegments(unlinkedFrames, segments) });
  const notes = await generateNotes(context, {
    source: job.source,
    speakers: speakers.sort((first, second) => first.index - second.index),
    segments,
    frames: visuals.frames,
    chapters: job.run.chapters,
  });

  await commitStep(context, address, 'notes', (transaction, { source }) => {
    transaction.set(context.firestore.doc(getResultPath(address, 'visuals')), visuals);
    transaction.set(context.firestore.doc(getResultPath(address, 'notes')), notes);
    markContentChanged(context, transaction, address, {
      stepsDone: [...source.stepsDone, 'summary', 'mindMap'],
    });
    return {};
  });
}
