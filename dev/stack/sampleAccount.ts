import { getUserCollectionPath } from '@cuebook/core/paths';
import { sourceSchema, type Source } from '@cuebook/core/source';
import { generateSampleLibrary } from '../samples/sampleLibrary';
import { addSample, waitUntilProcessed } from './addSource';
import { SAMPLE_DIRECTORY } from './paths';
import type { StackClient, TestAccount } from './stackClient';

export const TEST_LOGIN_EMAIL = 'demo@example.com';

/** Processes the samples with the real pipeline when the account's library is empty. Resolves with its sources. */
export async function fillSampleLibrary(
  { firestore }: StackClient,
  account: TestAccount,
): Promise<Source[]> {
  const { userId } = account;
  const { docs } = await firestore.collection(getUserCollectionPath(userId, 'sources')).get();
  if (docs.length > 0) return docs.map((document) => sourceSchema.parse(document.data()));
  const sources: Source[] = [];
  for (const sample of (await generateSampleLibrary(SAMPLE_DIRECTORY)).reverse())
    sources.push(await addSample(account, sample));
  return Promise.all(
    sources.map(({ id }) => waitUntilProcessed(firestore, { userId, sourceId: id })),
  );
}
