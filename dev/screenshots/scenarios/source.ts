import { readSourceContent } from '@cuebook/functions/modules/content/sourceStore';
import { saveSource } from '../../tests/support/seedSource';
import type { ScenarioContext } from '../scenario';

async function captureLecture({ sampleAccount, openPreview }: ScenarioContext): Promise<void> {
  const { page, ...preview } = await openPreview(sampleAccount);
  await preview.navigate(`/source/${sampleAccount.lecture.id}`);
  await page
    .getByRole('button', { name: /^Play from/ })
    .first()
    .click();
  await page.waitForFunction('document.querySelector("video")?.currentTime > 1');
  await preview.capture('summary-full');
  await preview.captureNarrow('summary-full');
  await page.getByRole('button', { name: 'Pause' }).click();
  await page.getByRole('button', { name: 'Chapters' }).click();
  await preview.capture('source-chapters');
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'More options' }).click();
  await preview.capture('source-menu');
  await page.getByRole('button', { name: 'Close' }).click();
  await preview.setOnline(false);
  await preview.capture('summary-offline');
  await preview.setOnline(true);
  await preview.navigate('/source/deleted');
  await page.getByText("This isn't in your library").waitFor();
  await preview.capture('source-missing');
}

async function captureMeeting({ sampleAccount, openPreview }: ScenarioContext): Promise<void> {
  const { page, ...preview } = await openPreview(sampleAccount);
  await preview.navigate(`/source/${sampleAccount.meeting.id}`);
  await page.getByText('Key points').waitFor();
  await preview.capture('summary-audio');
  await page.getByText('Action items').evaluate((heading) => heading.scrollIntoView());
  await preview.capture('summary-scrolled');

  await page.getByRole('tab', { name: 'Transcript' }).click();
  await page
    .getByRole('button', { name: /^Play from/ })
    .nth(2)
    .click();
  await preview.capture('transcript-full');
  await preview.captureNarrow('transcript-full');
  await page.getByRole('button', { name: 'Pause' }).last().click();
  await page.getByRole('button', { name: 'Speakers' }).click();
  await preview.capture('transcript-speakers');
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByPlaceholder('Search this transcript').fill('calendar');
  await page.getByRole('button', { name: 'Next match' }).click();
  await preview.capture('transcript-search');
  await page.getByText('calendar', { exact: true }).first().click();
  await preview.capture('transcript-line-menu');
  await page.getByText('Replace a term everywhere').click();
  await page.getByLabel('Misheard term').fill('calendar');
  await page.getByLabel('Correct term').fill('calendar app');
  await preview.capture('transcript-replace');
}

/** The meeting's real transcript, shown as it is before the summary exists. */
async function captureProcessing({
  client,
  sampleAccount,
  createAccount,
  openPreview,
}: ScenarioContext): Promise<void> {
  const { meeting } = sampleAccount;
  const account = await createAccount();
  const content = await readSourceContent(client, { userId: meeting.userId, sourceId: meeting.id });
  await saveSource(client.firestore, {
    address: { userId: account.userId, sourceId: meeting.id },
    source: {
      ...meeting,
      userId: account.userId,
      status: 'processing',
      stepsDone: ['upload', 'transcript'],
    },
    content: { ...content, notes: null },
    segments: [],
  });
  const preview = await openPreview(account);
  await preview.navigate(`/source/${meeting.id}`);
  await preview.page.getByTestId('transcript-row').first().waitFor();
  await preview.capture('source-processing');
  await preview.captureNarrow('source-processing');
}

export async function captureScreens(context: ScenarioContext): Promise<void> {
  await captureLecture(context);
  await captureMeeting(context);
  await captureProcessing(context);
}
