import { getSourcePath, getUserCollectionPath, getUserPath } from '@cuebook/core/paths';
import { join } from 'node:path';
import type { Page } from 'playwright-core';
import { generateSampleLibrary } from '../../samples/sampleLibrary';
import { addSample, waitUntilProcessed } from '../../stack/addSource';
import { OUTPUT_DIRECTORY, SAMPLE_DIRECTORY } from '../../stack/paths';
import type { Preview } from '../preview';
import type { ScenarioContext } from '../scenario';

function pressButtonContaining(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name }).last().click();
}

/** Keeps the shared file in `dev/output/exports/`, to be looked at like the screenshots. */
async function exportFile(page: Page, buttonName: string): Promise<void> {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButtonContaining(page, buttonName),
  ]);
  await download.saveAs(join(OUTPUT_DIRECTORY, 'exports', download.suggestedFilename()));
}

async function captureFileExport({ page, capture, setOnline }: Preview): Promise<void> {
  await page.getByRole('radio', { name: 'Word', exact: true }).click();
  await capture('export-pro');
  await setOnline(false);
  await capture('export-offline');
  await setOnline(true);

  await page.route('**/exports/render', () => undefined);
  await pressButtonContaining(page, 'Export Word');
  await capture('export-progress');
  await pressButtonContaining(page, 'Cancel');

  await page.route('**/exports/render', (route) => route.abort());
  await pressButtonContaining(page, 'Export Word');
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await capture('export-error');
  await page.unroute('**/exports/render');

  await exportFile(page, 'Retry');
  await setOnline(false);
  await page.getByRole('button', { name: 'Share last Word file' }).waitFor();
  await capture('export-offline-cached');
  await setOnline(true);
}

async function captureObsidian({ page, capture }: Preview): Promise<void> {
  // Headless Chromium shows no directory dialog, so the vault is in the origin's private storage.
  await page.evaluate(`globalThis.showDirectoryPicker = async () => {
    const vault = await (await navigator.storage.getDirectory()).getDirectoryHandle('My vault', { create: true });
    await vault.getDirectoryHandle('.obsidian', { create: true });
    return vault;
  }; null`);
  await pressButtonContaining(page, 'Save to Obsidian');
  await capture('obsidian-intro');
  await pressButtonContaining(page, 'Choose vault folder');
  await page.getByRole('heading', { name: 'Saved' }).waitFor();
  await capture('obsidian-saved');
  await pressButtonContaining(page, 'Done');
}

/** Answers the app's requests to `path` with `body`, for states that only a fault produces. */
async function stubResponse(page: Page, path: string, body: object): Promise<void> {
  await page.route(`**${path}`, (route) =>
    route.fulfill({ json: body, headers: { 'Access-Control-Allow-Origin': '*' } }),
  );
}

async function captureNotion(preview: Preview): Promise<void> {
  const { page, capture, captureNarrow, setOnline, navigate, goBack } = preview;
  await pressButtonContaining(page, 'Send to Notion');
  await page.getByRole('heading', { name: 'Your notes, in Notion' }).waitFor();
  await capture('notion-disconnected');
  await captureNarrow('notion-disconnected');

  const popup = page.waitForEvent('popup');
  await pressButtonContaining(page, 'Connect Notion');
  await (await popup).getByRole('link', { name: 'Allow access' }).click();
  await page.getByRole('radio', { name: 'Course notes' }).waitFor();
  await capture('notion-pages');
  await page.getByRole('searchbox', { name: 'Search pages' }).fill('Recipes');
  await page.getByText('No page matches').waitFor();
  await capture('notion-pages-empty');
  await pressButtonContaining(page, 'Clear search');
  await page.getByRole('radio', { name: 'Course notes' }).click();
  await page.getByRole('searchbox', { name: 'Search pages' }).waitFor({ state: 'hidden' });
  await capture('notion-ready');

  const sync = { status: 'sending', progress: 0.42, failure: null, pageUrl: null, sentAt: null };
  await stubResponse(page, '/notion/sync', { sync });
  await pressButtonContaining(page, 'Send to Notion');
  await page.getByText('Sending 42%').waitFor();
  await capture('notion-sending');
  await page.unroute('**/notion/sync');
  await page.getByRole('button', { name: 'Open in Notion' }).waitFor();
  await capture('notion-sent');
  await captureNarrow('notion-sent');
  await setOnline(false);
  await capture('notion-offline');
  await stubResponse(page, '/notion/sync', {
    sync: { ...sync, status: 'failed', failure: 'interrupted' },
  });
  await setOnline(true);
  await page.getByText('Not finished').waitFor();
  await capture('notion-failed');
  await goBack();

  await navigate('/notion');
  await page.getByText("You're connected").waitFor();
  await capture('notion-connected');
  await pressButtonContaining(page, 'Disconnect Notion');
  await capture('notion-disconnect');
  await pressButtonContaining(page, /^Disconnect$/);
  await page.getByRole('heading', { name: 'Your notes, in Notion' }).waitFor();
  await goBack();
}

async function captureConnectionProblems({
  page,
  capture,
  navigate,
  goBack,
}: Preview): Promise<void> {
  await page.route('**/notion/connection', (route) => route.abort());
  await navigate('/notion');
  await capture('notion-loading');
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await capture('notion-error');
  await goBack();

  for (const [state, title] of Object.entries({
    revoked: 'Reconnect to Notion',
    unavailable: "Notion isn't available",
  })) {
    await stubResponse(page, '/notion/connection', {
      state,
      workspaceName: null,
      parentPage: null,
    });
    await navigate('/notion');
    await page.getByRole('heading', { name: title }).waitFor();
    await capture(`notion-${state}`);
    await goBack();
  }
}

export async function captureScreens(context: ScenarioContext): Promise<void> {
  const { firestore } = context.client;
  // The shared sample account must keep its plan and stay disconnected, so this one is separate.
  const account = await context.createAccount();
  const { userId } = account;
  const [lecture] = await generateSampleLibrary(SAMPLE_DIRECTORY);
  if (!lecture) throw new Error('The sample library is empty');
  const { id: sourceId } = await addSample(account, lecture);
  await waitUntilProcessed(firestore, { userId, sourceId });
  const collection = { id: 'biology', name: 'Biology 101', createdAt: Date.now() };
  await firestore
    .collection(getUserCollectionPath(userId, 'collections'))
    .doc(collection.id)
    .set(collection);

  const preview = await context.openPreview(account);
  const { page, capture, captureNarrow, navigate, goBack } = preview;
  await navigate(`/export?collectionId=${collection.id}`);
  await page.getByText('Nothing to export').waitFor();
  await capture('export-empty');
  await firestore.doc(getSourcePath({ userId, sourceId })).update({ collectionId: collection.id });
  await page.getByRole('button', { name: 'Export PDF' }).waitFor();
  await capture('export-collection');
  await goBack();

  await navigate(`/source/${sourceId}`);
  await navigate(`/export?sourceId=${sourceId}`);
  await page.getByRole('button', { name: 'Export PDF' }).waitFor();
  await capture('export-free');
  await captureNarrow('export-free');
  for (const format of ['PDF', 'Markdown']) {
    await page.getByRole('radio', { name: format }).click();
    await exportFile(page, `Export ${format}`);
  }

  await firestore.doc(getUserPath(userId)).update({ plan: 'pro' });
  await captureFileExport(preview);
  await captureObsidian(preview);
  await captureNotion(preview);
  await captureConnectionProblems(await context.openPreview(account));
}
