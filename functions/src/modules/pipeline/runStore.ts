import { CuebookError } from '@cuebook/core/errors';
import { getSourcePath, getUserPath, type SourceAddress } from '@cuebook/core/paths';
import type { Source } from '@cuebook/core/source';
import type {
  CollectionReference,
  DocumentReference,
  DocumentSnapshot,
  Transaction,
} from 'firebase-admin/firestore';
import type { ServerContext } from '../../context';
import type { Chapter } from '../../ports/videoSite';
import { readSource, runSourceTransaction } from '../content/sourceStore';
import { runSchema, type Run } from './run';

export const RUNS = 'runs';

export interface RunAddress extends SourceAddress {
  runId: string;
}

export interface SourceState {
  source: Source;
  run: Run;
}

export function getRunCollection(context: ServerContext, userId: string): CollectionReference {
  return context.firestore.collection(`${getUserPath(userId)}/${RUNS}`);
}

export function getRunReference(context: ServerContext, address: SourceAddress): DocumentReference {
  return getRunCollection(context, address.userId).doc(address.sourceId);
}

function parseRun(snapshot: DocumentSnapshot): Run {
  if (!snapshot.exists) throw new CuebookError('not_found', `Source ${snapshot.id} has no run`);
  return runSchema.parse(snapshot.data());
}

/** Throws `not_found` when the source does not exist. */
export async function readSourceState(
  context: ServerContext,
  address: SourceAddress,
): Promise<SourceState> {
  // The run is read first: a step that it lists as finished is then also visible in the source.
  const run = parseRun(await getRunReference(context, address).get());
  return { run, source: await readSource(context, address) };
}

/** Throws `not_found` once the source or its account is deleted. */
export function runStateTransaction<Result>(
  context: ServerContext,
  address: SourceAddress,
  update: (transaction: Transaction, state: SourceState) => Promise<Result> | Result,
): Promise<Result> {
  return runSourceTransaction(context, address, async (transaction, source) => {
    const run = parseRun(await transaction.get(getRunReference(context, address)));
    return update(transaction, { source, run });
  });
}

export function updateRun(
  context: ServerContext,
  transaction: Transaction,
  address: SourceAddress,
  fields: Partial<Run>,
): void {
  transaction.update(getRunReference(context, address), fields);
}

/** Writes only `fields`, so the owner's own changes, such as a new title, are kept. */
export function updateSource(
  context: ServerContext,
  transaction: Transaction,
  address: SourceAddress,
  fields: Partial<Source>,
): void {
  transaction.update(context.firestore.doc(getSourcePath(address)), {
    ...fields,
    updatedAt: context.getNowMs(),
  });
}

/** The chapters that the video site lists; empty for files and recordings. */
export async function readChapters(
  context: ServerContext,
  address: SourceAddress,
): Promise<Chapter[]> {
  const snapshot = await getRunReference(context, address).get();
  return snapshot.exists ? parseRun(snapshot).chapters : [];
}
