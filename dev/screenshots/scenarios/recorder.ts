import { formatTimestamp, SECOND_MS } from '@cuebook/core/time';
import { execa } from 'execa';
import { readFile } from 'node:fs/promises';
import type { Page } from 'playwright-core';
import { generateSampleLibrary, type Sample } from '../../samples/sampleLibrary';
import { SAMPLE_DIRECTORY } from '../../stack/paths';
import type { TestAccount } from '../../stack/stackClient';
import { pressButton } from '../pressButton';
import type { Preview } from '../preview';
import type { ScenarioContext } from '../scenario';

async function getInterview(): Promise<Sample> {
  const interview = (await generateSampleLibrary(SAMPLE_DIRECTORY)).at(-1);
  if (!interview) throw new Error('The sample library is empty');
  return interview;
}

/** Makes the sample interview the browser's microphone input. */
async function playSampleAsMicrophone(page: Page): Promise<void> {
  const interview = await getInterview();
  const dataUrl = `data:${interview.mimeType};base64,${await readFile(interview.mediaPath, 'base64')}`;
  await page.evaluate(`void (navigator.mediaDevices.getUserMedia = async () => {
    const audio = new Audio(${JSON.stringify(dataUrl)});
    await audio.play();
    return audio.captureStream();
  })`);
}

async function waitForElapsedSeconds(page: Page, seconds: number): Promise<void> {
  const timerText = "document.querySelector('[role=timer]')?.textContent";
  await page.waitForFunction(`${timerText} >= '${formatTimestamp(seconds * SECOND_MS)}'`);
}

async function markMoment(page: Page, note: string): Promise<void> {
  await pressButton(page, 'Mark moment');
  await pressButton(page, /Add a note/);
  await page.getByRole('textbox', { name: 'Note' }).fill(note);
  await pressButton(page, 'Save');
}

async function captureRecording({
  page,
  capture,
  captureNarrow,
  setOnline,
}: Preview): Promise<void> {
  await pressButton(page, 'Record');
  await waitForElapsedSeconds(page, 3);
  await capture('recorder-empty');
  await markMoment(page, 'Why she switched apps');
  await waitForElapsedSeconds(page, 8);
  await markMoment(page, 'Quote for the report');
  await waitForElapsedSeconds(page, 12);
  await pressButton(page, 'Mark moment');
  await capture('recorder-recording');
  await captureNarrow('recorder-recording');
  await setOnline(false);
  await capture('recorder-offline');
  await setOnline(true);
  await pressButton(page, 'Pause');
  await capture('recorder-paused');
  await pressButton(page, 'Resume');
  await pressButton(page, 'Minimize');
  await capture('recorder-minimized');
  await pressButton(page, /Open the recorder/);
  await pressButton(page, 'Stop');
  await page.getByLabel('Recording name').fill('Interview with Priya');
  await capture('recorder-save');
  await captureNarrow('recorder-save');
}

async function captureRefusedUpload({ page, capture, setOnline, goBack }: Preview): Promise<void> {
  await page.route('**/*', (route) =>
    route.request().method() === 'PUT' ? route.fulfill({ status: 403 }) : route.fallback(),
  );
  await setOnline(true);
  await page.getByText('Failed', { exact: true }).click();
  await page.getByText('On this phone').waitFor();
  await capture('upload-error');
  await goBack();
}

/** Recovery measures ADTS, which phones record and browsers do not. */
async function convertRecordingsToAdts(page: Page, { userId }: TestAccount): Promise<void> {
  const input = ['-i', (await getInterview()).mediaPath];
  const { stdout } = await execa('ffmpeg', [...input, '-f', 'adts', '-'], {
    encoding: 'base64',
  });
  await page.evaluate(`(async ({ files }, directory) => {
    const bytes = Uint8Array.from(atob('${stdout}'), (character) => character.charCodeAt(0));
    for (const name of await files.list(directory)) await files.write(directory + '/' + name, bytes);
  })(cuebookPreview.services, 'v1/${userId}/outbox/recordings')`);
}

/** Sign-out leaves the same unsaved recording as a crash. */
async function captureRecovery(
  { page, capture, navigate }: Preview,
  account: TestAccount,
): Promise<void> {
  await pressButton(page, 'Record');
  await waitForElapsedSeconds(page, 3);
  await page.evaluate('cuebookPreview.services.auth.signOut()');
  await page.getByRole('button', { name: 'Email me a code' }).waitFor();
  await convertRecordingsToAdts(page, account);
  await page.evaluate(
    `cuebookPreview.signIn(${JSON.stringify(account.customToken)}).then(() => null)`,
  );
  await page.getByText('We kept your recording').first().waitFor({ state: 'attached' });
  await navigate('/record');
  await capture('recorder-recovered');
}

export async function captureScreens({
  createAccount,
  openPreview,
}: ScenarioContext): Promise<void> {
  const account = await createAccount();
  const preview = await openPreview(account);
  const { page } = preview;
  await preview.navigate('/record');
  await preview.capture('recorder-ready');
  await pressButton(page, 'Record');
  await page.getByText('Turn on the microphone').waitFor();
  await preview.capture('recorder-denied');
  await preview.captureNarrow('recorder-denied');
  await preview.goBack();

  await playSampleAsMicrophone(page);
  await captureRecording(preview);
  await preview.setOnline(false);
  await pressButton(page, 'Save and create notes');
  await page.getByText("Uploads when you're online").waitFor();
  await preview.capture('upload-offline');
  await captureRefusedUpload(preview);
  await captureRecovery(preview, account);

  const spentPreview = await openPreview(await createAccount({ minutesUsedThisMonth: 120 }));
  await playSampleAsMicrophone(spentPreview.page);
  await pressButton(spentPreview.page, 'Record');
  await waitForElapsedSeconds(spentPreview.page, 4);
  await markMoment(spentPreview.page, 'On the exam');
  await pressButton(spentPreview.page, 'Stop');
  await spentPreview.page.getByText('It will stay on this phone').waitFor();
  await spentPreview.capture('recorder-over-limit');
  await pressButton(spentPreview.page, 'Save on this phone');
  await spentPreview.page.getByText('Kept on this phone').click();
  await spentPreview.page.getByText('Needs 1 minute').waitFor();
  await spentPreview.capture('upload-kept');
}
