import { getUserCollectionPath } from '@cuebook/core/paths';
import type { Deck } from '@cuebook/core/study';
import { pressButton } from '../pressButton';
import type { Preview } from '../preview';
import type { ScenarioContext } from '../scenario';

const STUDY_COLLECTIONS = [
  'bookmarks',
  'actionItemEdits',
  'decks',
  'cardEdits',
  'reviews',
] as const;

async function captureSheet(preview: Preview, name: string): Promise<void> {
  await preview.capture(name);
  await preview.captureNarrow(name);
  await pressButton(preview.page, 'Close');
}

/** Other scenarios share the sample account. */
async function clearStudyData({ client, sampleAccount }: ScenarioContext): Promise<void> {
  for (const name of STUDY_COLLECTIONS) {
    await client.firestore.recursiveDelete(
      client.firestore.collection(getUserCollectionPath(sampleAccount.userId, name)),
    );
  }
}

async function captureDeckStates(
  { client, sampleAccount }: ScenarioContext,
  preview: Preview,
): Promise<void> {
  const { page } = preview;
  await preview.navigate('/study');
  await page.getByText('Make cards from').waitFor();
  await preview.capture('study-empty');
  await preview.goBack();

  const sourceId = sampleAccount.interview.id;
  const deckReference = client.firestore
    .collection(getUserCollectionPath(sampleAccount.userId, 'decks'))
    .doc(sourceId);
  const deck: Deck = {
    id: sourceId,
    sourceId,
    status: 'generating',
    cards: [],
    requestedAt: Date.now(),
  };
  await deckReference.set(deck);
  await preview.navigate(`/study?sourceId=${sourceId}`);
  await page.getByText('Making your cards').waitFor();
  await preview.capture('study-loading');
  await preview.setOnline(false);
  await preview.capture('study-offline');
  await preview.setOnline(true);
  await deckReference.update({ status: 'failed' });
  await page.getByText("We couldn't make your cards").waitFor();
  await preview.capture('study-error');
  await preview.goBack();
  await deckReference.delete();
}

async function captureSession({ sampleAccount }: ScenarioContext, preview: Preview): Promise<void> {
  const { page } = preview;
  async function gradeCard(): Promise<void> {
    await pressButton(preview.page, 'Show answer');
    await pressButton(preview.page, /^Good/);
  }

  await preview.navigate(`/study?sourceId=${sampleAccount.lecture.id}`);
  await gradeCard();
  await gradeCard();
  await preview.capture('study-question');
  await pressButton(preview.page, 'Show answer');
  await page.getByRole('img', { name: /^Slide/ }).waitFor();
  await preview.capture('study-answer');
  await preview.captureNarrow('study-answer');
  await pressButton(preview.page, /^Play from/);
  await captureSheet(preview, 'study-replay');
  await pressButton(preview.page, 'Study options');
  await preview.capture('study-menu');
  await pressButton(preview.page, 'Edit this card');
  await page.getByLabel('Question').waitFor();
  await captureSheet(preview, 'study-edit');
  await pressButton(preview.page, 'Study options');
  await pressButton(preview.page, /^All cards/);
  await page
    .getByText(/^Due in/)
    .first()
    .waitFor();
  await preview.capture('cards-full');
  await preview.goBack();
  await preview.goBack();
  await preview.capture('library-due');

  await pressButton(preview.page, /^Study, /);
  await page.getByText(/^Card 1 of/).waitFor();
  while (await page.getByText(/^Card \d+ of/).isVisible()) await gradeCard();
  await preview.capture('study-finished');
  await preview.captureNarrow('study-finished');
  await pressButton(preview.page, 'Done');
  await pressButton(preview.page, 'Study');
  await preview.capture('study-caught-up');
  await preview.goBack();
}

async function captureAnnotations(
  { sampleAccount }: ScenarioContext,
  preview: Preview,
): Promise<void> {
  const { page } = preview;
  await preview.navigate(`/source/${sampleAccount.meeting.id}?tab=transcript`);
  await page
    .getByText(/^We have three things/)
    .last()
    .click();
  await pressButton(preview.page, 'Highlight or add a note');
  await page.getByLabel('Note', { exact: true }).fill('Use this as the agenda for Thursday');
  await preview.capture('bookmark-edit');
  await pressButton(preview.page, 'Save');
  await preview.capture('transcript-bookmark');

  await page.getByRole('tab', { name: 'Summary' }).click();
  await page.getByRole('checkbox').nth(1).click();
  await page.getByText('Action items').evaluate((heading) => heading.scrollIntoView());
  await preview.capture('summary-annotations');
  await pressButton(preview.page, /^Move the calendar step/);
  await captureSheet(preview, 'action-item-edit');
}

export async function captureScreens(context: ScenarioContext): Promise<void> {
  await clearStudyData(context);
  const preview = await context.openPreview(context.sampleAccount);
  await captureDeckStates(context, preview);
  await captureSession(context, preview);
  await captureAnnotations(context, preview);
  await clearStudyData(context);
}
