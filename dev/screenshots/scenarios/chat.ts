import { askEndpoint, deleteThreadEndpoint } from '@cuebook/core/api/chat';
import { MAX_QUESTION_LENGTH } from '@cuebook/core/chat';
import { getUserCollectionPath } from '@cuebook/core/paths';
import type { Preview } from '../preview';
import type { ScenarioContext } from '../scenario';

const ASK_URL = `**${askEndpoint.path}`;

async function askQuestion(
  { page }: Preview,
  question: string,
  expectedText: RegExp,
): Promise<void> {
  await page.getByRole('textbox', { name: 'Question' }).fill(question);
  await page.getByRole('button', { name: 'Send' }).click();
  await page.getByText(expectedText).last().waitFor();
}

async function captureConversations(preview: Preview, lectureId: string): Promise<void> {
  const { page } = preview;
  const startThread = (): Promise<void> => page.getByRole('button', { name: 'New chat' }).click();

  await preview.navigate(`/chat?sourceId=${lectureId}`);
  await page.getByRole('button', { name: 'Summarize this' }).waitFor();
  await preview.capture('chat-start-source');
  await preview.captureNarrow('chat-start-source');
  await page.getByRole('button', { name: 'Summarize this' }).click();
  await page.getByText('From this source').waitFor();
  await preview.capture('chat-summary');
  await startThread();
  await askQuestion(preview, 'When should I stop drinking coffee?', /Nothing found/);
  await preview.capture('chat-declined');

  await page.getByRole('tab', { name: 'Whole library' }).click();
  await page.getByRole('button', { name: 'What are the action items?' }).waitFor();
  await preview.capture('chat-start-library');
  await askQuestion(preview, 'What does blue light do?', /of your sources/);
  await preview.capture('chat-full');
  await preview.captureNarrow('chat-full');

  await startThread();
  await page.getByRole('button', { name: 'Your chats' }).click();
  await page.getByText('What does blue light do?').waitFor();
  await preview.capture('chat-history');
  await page.getByText('What does blue light do?').click();
  await page.getByRole('heading', { name: 'Your chats' }).waitFor({ state: 'hidden' });

  let failRequest = (): void => undefined;
  await page.route(ASK_URL, (route) => (failRequest = () => void route.abort()));
  await askQuestion(preview, 'How long should a nap be?', /Looking through/);
  await preview.capture('chat-loading');
  failRequest();
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await preview.capture('chat-error');

  await startThread();
  await page
    .getByRole('textbox', { name: 'Question' })
    .fill('Why is the sky blue? '.repeat(MAX_QUESTION_LENGTH / 20));
  await preview.capture('chat-too-long');
  await page.getByRole('textbox', { name: 'Question' }).fill('');
  await preview.setOnline(false);
  await preview.capture('chat-offline');
}

export async function captureScreens({
  client,
  sampleAccount,
  createAccount,
  openPreview,
}: ScenarioContext): Promise<void> {
  const threads = await client.firestore
    .collection(getUserCollectionPath(sampleAccount.userId, 'chatThreads'))
    .get();
  for (const { id } of threads.docs)
    await sampleAccount.callApi(deleteThreadEndpoint, { threadId: id });
  await captureConversations(await openPreview(sampleAccount), sampleAccount.lecture.id);

  const preview = await openPreview(await createAccount({ chatMessagesUsedToday: 20 }));
  await preview.navigate('/chat');
  await preview.page.getByText('Nothing to ask about yet').waitFor();
  await preview.capture('chat-empty-limit');
}
