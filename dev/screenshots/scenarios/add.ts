import { addLinkEndpoint } from '@cuebook/core/api/sources';
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { extname } from 'node:path';
import type { Page } from 'playwright-core';
import { generateSampleLibrary, SAMPLE_VIDEO_ID, type Sample } from '../../samples/sampleLibrary';
import { SAMPLE_DIRECTORY } from '../../stack/paths';
import type { Preview } from '../preview';
import type { ScenarioContext } from '../scenario';

const SAMPLE_LINK = `youtu.be/${SAMPLE_VIDEO_ID}`;

interface FilePayload {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

async function pickFiles(page: Page, buttonName: string, files: FilePayload[]): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName }).first().click();
  await (await chooser).setFiles(files);
}

async function readMedia({ title, mediaPath, mimeType }: Sample): Promise<FilePayload> {
  return { name: title + extname(mediaPath), mimeType, buffer: await readFile(mediaPath) };
}

async function readSubtitles({ title, subtitlePath }: Sample): Promise<FilePayload> {
  return { name: `${title}.vtt`, mimeType: 'text/vtt', buffer: await readFile(subtitlePath) };
}

async function captureLinks({ page, capture, captureNarrow, setOnline }: Preview): Promise<void> {
  const field = page.getByLabel('Video link');
  await field.waitFor();
  await capture('add-empty');
  await setOnline(false);
  await capture('add-offline');
  await setOnline(true);

  await field.fill('https://vimeo.com/123456');
  await page.getByText("This site isn't supported yet.").waitFor();
  await capture('add-unsupported');

  const blockedResponse = { status: 503, json: { errorCode: 'site_blocked', message: 'HTTP 429' } };
  await page.route('**/links/preview', (route) => route.fulfill(blockedResponse));
  await field.fill(SAMPLE_LINK);
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await capture('add-error');
  await page.getByRole('button', { name: 'Clear link' }).click();

  await page.route('**/links/preview', () => undefined);
  await field.fill(SAMPLE_LINK);
  await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
  await capture('add-loading');
  await page.getByRole('button', { name: 'Clear link' }).click();
  await page.unroute('**/links/preview');

  await field.fill(SAMPLE_LINK);
  await page.getByText(/^Uses \d+ minutes/).waitFor();
  await capture('add-link');
  await captureNarrow('add-link');
  await page.getByRole('button', { name: /Translate to/ }).click();
  await capture('add-languages');
  await page.getByRole('radio', { name: /Spanish/ }).click();
}

async function captureFiles({ page, capture, captureNarrow }: Preview): Promise<void> {
  const [lecture, meeting, interview] = await generateSampleLibrary(SAMPLE_DIRECTORY);
  if (!lecture || !meeting || !interview) throw new Error('The sample library is incomplete');
  await page.getByRole('tab', { name: 'File' }).click();
  await capture('add-file-empty');

  await pickFiles(page, 'Choose audio or video', [
    await readMedia(meeting),
    await readMedia(interview),
  ]);
  await pickFiles(page, 'Add subtitles', [await readSubtitles(meeting)]);
  await page.getByRole('button', { name: /Remove subtitles/ }).waitFor();
  await capture('add-files');
  await captureNarrow('add-files');

  await pickFiles(page, 'Add subtitles', [await readSubtitles(lecture)]);
  await pickFiles(page, 'Add more files', [
    { name: 'Voice memo.m4a', mimeType: 'audio/mp4', buffer: Buffer.alloc(0) },
  ]);
  await page.getByText(/This file is empty/).waitFor();
  await capture('add-files-error');
}

export async function captureScreens({
  createAccount,
  openPreview,
}: ScenarioContext): Promise<void> {
  const account = await createAccount({ minutesUsedThisMonth: 24 });
  const preview = await openPreview(account);
  await preview.navigate('/add');
  await captureLinks(preview);
  await captureFiles(preview);
  await preview.goBack();

  const options = {
    sourceLang: 'auto',
    targetLang: null,
    speakerCount: null,
    collectionId: null,
  } as const;
  await account.callApi(addLinkEndpoint, { ...options, sourceId: randomUUID(), text: SAMPLE_LINK });
  await preview.navigate('/add');
  await preview.page.getByLabel('Video link').fill(SAMPLE_LINK);
  await preview.page.getByText('Already in your Library').waitFor();
  await preview.capture('add-duplicate');

  const overLimitPreview = await openPreview(await createAccount({ minutesUsedThisMonth: 115 }));
  await overLimitPreview.navigate('/add');
  await overLimitPreview.page.getByLabel('Video link').fill(SAMPLE_LINK);
  await overLimitPreview.page.getByText('Only 5 left this month').waitFor();
  await overLimitPreview.capture('add-over-limit');
}
