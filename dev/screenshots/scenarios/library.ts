import { getSourcePath, getUserCollectionPath } from '@cuebook/core/paths';
import type { Source } from '@cuebook/core/source';
import { DAY_MS } from '@cuebook/core/time';
import { buildSource } from '../../tests/support/seedSource';
import type { ScenarioContext } from '../scenario';

const LONG_TITLE =
  'Week 7: Oxidative phosphorylation, the proton-motive force and why mitochondria have two membranes';

/** States that the pipeline passes through too quickly to capture. */
const STATUS_EXAMPLES: Partial<Source>[] = [
  {
    title: 'Bayes’ theorem, explained',
    kind: 'link',
    video: { site: 'youtube', videoId: 'bayesLesson', part: 1 },
    status: 'processing',
    stepsDone: ['upload', 'transcript'],
    durationSec: 1130,
  },
  {
    title: 'Pricing workshop',
    mimeType: 'video/mp4',
    status: 'queued',
    stepsDone: ['upload'],
    durationSec: 3360,
  },
  { title: LONG_TITLE, kind: 'recording', durationSec: 5460 },
  {
    title: 'Cell respiration, part 2',
    kind: 'link',
    video: { site: 'youtube', videoId: 'respiration', part: 1 },
    status: 'failed',
    errorCode: 'source_unavailable',
    stepsDone: [],
    durationSec: 0,
  },
  { title: 'Customer interview 4', kind: 'recording', durationSec: 1420 },
];

async function captureSampleLibrary({
  sampleAccount,
  openPreview,
}: ScenarioContext): Promise<void> {
  const { page, ...preview } = await openPreview(sampleAccount);
  await page.getByText(sampleAccount.lecture.title).waitFor();
  await page.locator('img[src^="blob:"]').first().waitFor();
  await preview.capture('library-full');
  await preview.setOnline(false);
  await preview.capture('library-offline');
  await preview.setOnline(true);
  await page.getByPlaceholder('Search your library').fill('chlorophyll');
  await preview.capture('library-no-match');
}

async function captureStatuses({
  client,
  createAccount,
  openPreview,
}: ScenarioContext): Promise<void> {
  const account = await createAccount();
  const { page, ...preview } = await openPreview(account);
  await page.getByText('Add your first video or recording').waitFor();
  await preview.capture('library-empty');
  await preview.captureNarrow('library-empty');

  for (const [index, fields] of STATUS_EXAMPLES.entries()) {
    const { address, source } = buildSource(account.userId, [], {
      ...fields,
      createdAt: Date.now() - index * 1000 - (index < 3 ? 0 : DAY_MS),
    });
    await client.firestore.doc(getSourcePath(address)).set(source);
  }
  await client.firestore
    .collection(getUserCollectionPath(account.userId, 'collections'))
    .doc('biology')
    .set({ id: 'biology', name: 'Biology 101', createdAt: Date.now() });
  await page.getByText('Customer interview 4').waitFor();
  await preview.capture('library-statuses');
  await preview.captureNarrow('library-statuses');

  await page.getByText('Cell respiration, part 2').click();
  await page.getByText('No minutes were used.').waitFor();
  await preview.capture('source-failed');
  await preview.goBack();

  await page.getByRole('button', { name: 'Collections' }).click();
  await preview.capture('library-collections');
  await page.getByRole('radio', { name: 'Biology 101' }).click();
  await page.getByText('This collection is empty').waitFor();
  await preview.capture('library-empty-collection');
  await page.getByRole('button', { name: 'Choose sources to move' }).click();
  await page.getByText('Pricing workshop').click();
  await page.getByText(LONG_TITLE).click();
  await preview.capture('library-selection');
  await page.getByRole('button', { name: 'Delete selected' }).click();
  await preview.capture('library-delete');
}

async function captureLoading({
  client,
  createAccount,
  openPreview,
}: ScenarioContext): Promise<void> {
  const account = await createAccount();
  const preview = await openPreview(account);
  await preview.page.route(new RegExp(`:${client.addresses.firestorePort}/`), () => undefined);
  await preview.page.reload();
  await preview.page.getByRole('progressbar', { name: 'Loading' }).waitFor();
  await preview.capture('library-loading');
  await preview.page.getByRole('tab', { name: 'Settings' }).click();
  await preview.capture('settings-loading');
  await preview.navigate('/source/unknown');
  await preview.capture('source-loading');
}

export async function captureScreens(context: ScenarioContext): Promise<void> {
  await captureSampleLibrary(context);
  await captureStatuses(context);
  await captureLoading(context);
}
