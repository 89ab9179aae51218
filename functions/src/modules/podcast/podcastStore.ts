import { getResultPath, getSourcePath, type SourceAddress } from '@cuebook/core/paths';
import type { Podcast } from '@cuebook/core/podcast';
import type { DocumentReference, Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';
import type { ServerContext } from '../../context';
import { markContentChanged } from '../content/sourceStore';
import { chargeSchema } from '../usage/meters';

/** Holds one document while a podcast is being generated. No client can read it. */
export const PODCAST_RUNS = 'podcastRuns';

export const podcastRunSchema = z.object({
  runId: z.string(),
  charge: chargeSchema,
  /** When the run fails and is refunded, unless it has finished. */
  deadlineAt: z.number(),
});
export type PodcastRun = z.infer<typeof podcastRunSchema>;

export function getPodcastRunReference(
  context: ServerContext,
  address: SourceAddress,
): DocumentReference {
  return context.firestore.doc(`${getSourcePath(address)}/${PODCAST_RUNS}/current`);
}

export async function readPodcastRun(
  context: ServerContext,
  transaction: Transaction,
  address: SourceAddress,
): Promise<PodcastRun | undefined> {
  const snapshot = await transaction.get(getPodcastRunReference(context, address));
  return podcastRunSchema.optional().parse(snapshot.data());
}

/** Replaces the document; omitted fields are empty. */
export function writePodcast(
  context: ServerContext,
  transaction: Transaction,
  address: SourceAddress,
  fields: Pick<Podcast, 'status'> & Partial<Podcast>,
): void {
  const podcast: Podcast = {
    sourceId: address.sourceId,
    script: [],
    audioKey: null,
    durationSec: 0,
    synthesisProgress: null,
    waveform: [],
    ...fields,
  };
  transaction.set(context.firestore.doc(getResultPath(address, 'podcast')), podcast);
  markContentChanged(context, transaction, address);
}
