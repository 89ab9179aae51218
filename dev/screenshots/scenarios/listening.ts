import {
  getResultPath,
  getSourceCollectionPath,
  getSourcePath,
  getUserPath,
  type SourceAddress,
} from '@cuebook/core/paths';
import { podcastSchema } from '@cuebook/core/podcast';
import { FieldValue, type Firestore } from 'firebase-admin/firestore';
import { generateSampleLibrary } from '../../samples/sampleLibrary';
import { addSample, waitUntilProcessed } from '../../stack/addSource';
import { SAMPLE_DIRECTORY } from '../../stack/paths';
import { pressButton } from '../pressButton';
import type { Preview } from '../preview';
import type { ScenarioContext } from '../scenario';

interface Scene extends Preview {
  address: SourceAddress;
  firestore: Firestore;
}

/** Holds a state that the server passes through too quickly, or only after a fault. */
async function overwriteContent(
  { firestore, address }: Scene,
  path: string,
  fields: object,
): Promise<void> {
  await firestore.doc(path).set(fields, { merge: true });
  await firestore.doc(getSourcePath(address)).update({ contentVersion: FieldValue.increment(1) });
}

async function captureOffline({ setOnline, capture }: Scene, name: string): Promise<void> {
  await setOnline(false);
  await capture(name);
  await setOnline(true);
}

async function captureTranslation(scene: Scene): Promise<void> {
  const { page, capture, address } = scene;
  await pressButton(scene.page, 'Translate');
  await page.getByText('Not available').first().waitFor();
  await page.getByRole('radio', { name: /^Spanish/ }).click();
  await capture('translate-full');
  await captureOffline(scene, 'translate-offline');
  await page.route('**/translation/start', (route) => route.abort());
  await pressButton(scene.page, 'Translate into Spanish');
  await page.getByText(/^We can't reach/).waitFor();
  await capture('translate-error');
  await scene.captureNarrow('translate-error');
  await page.unroute('**/translation/start');

  await pressButton(scene.page, 'Translate into Spanish');
  await page
    .getByText(/fotosíntesis/i)
    .first()
    .waitFor();
  await page.getByLabel('Translation progress').waitFor({ state: 'hidden' });
  await capture('translation-ready');
  const path = `${getSourceCollectionPath(address, 'translations')}/es`;
  await overwriteContent(scene, path, {
    status: 'translating',
    translatedPageCount: 2,
    pageCount: 5,
  });
  await page.getByLabel('Translation progress').waitFor();
  await capture('translation-progress');
  await overwriteContent(scene, path, { status: 'failed' });
  await page.getByText(/^The translation stopped/).waitFor();
  await capture('translation-error');
  await pressButton(scene.page, 'Retry');
  await pressButton(scene.page, 'Change the translation language');
  await page.getByText('Ready', { exact: true }).last().waitFor();
  await capture('translate-existing');
  await pressButton(scene.page, 'Close');
}

async function capturePodcast(scene: Scene): Promise<void> {
  const { page, capture, captureNarrow, address, firestore } = scene;
  await page.getByRole('tab', { name: 'Podcast' }).click();
  await page.getByText(/free podcasts left/).waitFor();
  await capture('podcast-empty');
  await captureNarrow('podcast-empty');
  await captureOffline(scene, 'podcast-offline');

  const path = getResultPath(address, 'podcast');
  const podcast = podcastSchema.parse({
    sourceId: address.sourceId,
    status: 'generating',
    script: [],
    audioKey: null,
    durationSec: 0,
    synthesisProgress: 0.4,
    waveform: [],
  });
  await overwriteContent(scene, path, podcast);
  await page.getByText('Making your podcast').waitFor();
  await capture('podcast-loading');
  await overwriteContent(scene, path, { status: 'failed' });
  await page.getByText("The podcast didn't finish").waitFor();
  await capture('podcast-error');

  await pressButton(scene.page, 'Try again');
  await pressButton(scene.page, /^Let's start with/);
  await pressButton(scene.page, 'Pause podcast');
  await capture('podcast-full');
  await pressButton(scene.page, /^That brings us to/);
  await capture('podcast-following');
  await pressButton(scene.page, 'Pause podcast');

  const title =
    'How photosynthesis turns light, water and thin air into nearly all the food on Earth';
  await firestore.doc(getSourcePath(address)).update({ title });
  await page.getByText(/^With Ava/).scrollIntoViewIfNeeded();
  await captureNarrow('podcast-full');
}

export async function captureScreens(context: ScenarioContext): Promise<void> {
  const { firestore } = context.client;
  // A Free account of its own shows the podcast allowance and leaves the shared samples unchanged.
  const account = await context.createAccount();
  const [lecture] = await generateSampleLibrary(SAMPLE_DIRECTORY);
  if (!lecture) throw new Error('The sample library is empty');
  const address = { userId: account.userId, sourceId: (await addSample(account, lecture)).id };
  await waitUntilProcessed(firestore, address);
  await firestore.doc(getUserPath(account.userId)).update({ podcastsUsedThisMonth: 1 });

  const scene = { ...(await context.openPreview(account)), address, firestore };
  await scene.navigate(`/source/${address.sourceId}`);
  await captureTranslation(scene);
  await capturePodcast(scene);
}
