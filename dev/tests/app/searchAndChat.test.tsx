import { askEndpoint } from '@cuebook/core/api/chat';
import { searchEndpoint } from '@cuebook/core/api/search';
import { getMediaUrlsEndpoint } from '@cuebook/core/api/sources';
import { getChatMessagesPath, MAX_QUESTION_LENGTH } from '@cuebook/core/chat';
import { getSourcePath, getUserPath } from '@cuebook/core/paths';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { addFile } from '../../stack/addSource';
import { fakePlayers } from './support/fakePlayers';
import { chooseAction, pressButton } from './support/screenActions';
import { backend, createTestAccount } from './support/testBackend';
import { launchApp } from './support/testPhone';

jest.mock('expo-clipboard', () => ({
  ...jest.requireActual('expo-clipboard'),
  setStringAsync: jest.fn(async () => true),
}));

const PLANT_TEXTS = [
  'Welcome to this course on the life of plants.',
  'Leaves hold many pigments.',
  'Chlorophyll absorbs blue light most strongly.',
];
const QUESTION = 'What does chlorophyll absorb?';
const PIPELINE_TIMEOUT_MS = 120_000;

const getButton = (name) => screen.getByRole('button', { name });
const searchOnServer = async (account, query) =>
  (await account.callApi(searchEndpoint, { query })).results;

/** The server indexes a source when it becomes ready. */
async function addIndexedSource(account, title, texts) {
  const { address } = await backend.seedSource(account.userId, texts, {
    title,
    status: 'processing',
  });
  await backend.updateDocument(getSourcePath(address), { status: 'ready' });
  await waitFor(async () => expect(await searchOnServer(account, title)).toHaveLength(1), {
    interval: 300,
  });
}

/** Speaks `text` into a file and has the real pipeline process it. */
async function uploadRecording(account, title, text) {
  const directory = mkdtempSync(join(tmpdir(), 'cuebook-search-'));
  const [mediaPath, subtitlePath] = [join(directory, 'talk.m4a'), join(directory, 'talk.srt')];
  execFileSync('ffmpeg', [
    '-v',
    'error',
    '-f',
    'lavfi',
    '-i',
    `flite=text=${text}:voice=slt`,
    mediaPath,
  ]);
  writeFileSync(subtitlePath, `1\n00:00:00,000 --> 00:00:02,500\n${text}\n`);
  const { id } = await addFile(account, mediaPath, { title, subtitlePath, sourceLang: 'en' });
  rmSync(directory, { recursive: true });
  return waitFor(
    async () => {
      const source = await backend.readDocument(
        getSourcePath({ userId: account.userId, sourceId: id }),
      );
      expect(source.status).toBe('ready');
      return source;
    },
    { timeout: PIPELINE_TIMEOUT_MS, interval: 500 },
  );
}

async function typeQuery(query) {
  fireEvent.changeText(await screen.findByLabelText('Search everything'), query);
}

async function sendQuestion(question) {
  fireEvent.changeText(await screen.findByLabelText('Question'), question);
  await screen.findByRole('button', { name: 'Send', disabled: false });
  fireEvent.press(getButton('Send'));
}

async function createBotanyAccount(userFields) {
  const account = await createTestAccount(userFields);
  await addIndexedSource(account, 'Botany', PLANT_TEXTS);
  return account;
}

test('acceptance 8: a citation in library chat opens its source at the cited time', async () => {
  const account = await createBotanyAccount();
  await addIndexedSource(account, 'Sleep', ['Melatonin signals darkness.']);
  await launchApp({ account });

  await pressButton('Ask');
  await sendQuestion(QUESTION);
  expect(
    await screen.findByText('“Chlorophyll absorbs blue light most strongly.”'),
  ).toBeOnTheScreen();
  await pressButton('Botany. Play from 12 seconds');

  expect(await screen.findByRole('heading', { name: 'Botany' })).toBeOnTheScreen();
  await waitFor(() => expect(fakePlayers.at(-1)).toMatchObject({ currentTime: 12, playing: true }));
});

test(
  'acceptance 12: a deleted source leaves the Library, Search and chat, and its files are gone',
  async () => {
    const account = await createTestAccount();
    await addIndexedSource(account, 'Sleep', ['Melatonin signals darkness.']);
    const source = await uploadRecording(account, 'Botany', PLANT_TEXTS[2]);
    const { urls } = await account.callApi(getMediaUrlsEndpoint, { mediaKeys: [source.mediaKey] });
    await account.callApi(askEndpoint, {
      threadId: 'thread',
      questionId: 'first',
      scope: { scope: 'library' },
      question: QUESTION,
    });
    const readChatText = async () =>
      JSON.stringify(await backend.readCollection(getChatMessagesPath(account.userId)));
    expect((await fetch(urls[0])).status).toBe(200);
    expect(await readChatText()).toContain('blue light');
    await launchApp({ account, url: '/search' });
    await typeQuery('chlorophyll');

    await pressButton(/^Botany, \d+ found/);
    await pressButton('More options');
    await chooseAction('Delete');
    await pressButton('Delete for good');

    expect(await screen.findByText('No results')).toBeOnTheScreen();
    fireEvent.press(screen.getByRole('tab', { name: 'Library' }));
    expect(await screen.findByText('Sleep')).toBeOnTheScreen();
    expect(screen.queryByText('Botany')).toBeNull();
    await waitFor(async () => expect((await fetch(urls[0])).status).toBe(404), { interval: 300 });
    expect(await searchOnServer(account, 'chlorophyll')).toEqual([]);
    await waitFor(
      async () => expect(await readChatText()).not.toMatch(new RegExp(`blue light|${source.id}`)),
      { interval: 300 },
    );
  },
  2 * PIPELINE_TIMEOUT_MS,
);

describe('Search', () => {
  let account;

  beforeAll(async () => {
    account = await createBotanyAccount();
  });

  test("plays a hit for the Library's query from its moment", async () => {
    await launchApp({ account, url: '/search?query=blue%20lig' });

    await pressButton(/Chlorophyll absorbs blue light.* Play from 12 seconds/);

    await waitFor(() =>
      expect(fakePlayers.at(-1)).toMatchObject({ currentTime: 12, playing: true }),
    );
  });

  test('offers to drop a filter that has no results', async () => {
    await launchApp({ account, url: '/search' });
    await typeQuery('pigments');

    await pressButton('Slides');
    await pressButton('Search everything');

    expect(await screen.findByRole('button', { name: 'All 1' })).toBeOnTheScreen();
  });

  test('keeps a submitted search under Recent', async () => {
    await launchApp({ account, url: '/search' });
    await typeQuery('pigments');
    fireEvent(screen.getByLabelText('Search everything'), 'submitEditing');

    await pressButton('Clear search');

    expect(await screen.findByRole('button', { name: 'pigments' })).toBeOnTheScreen();
  });

  test('searches the cached sources offline and says so', async () => {
    const phone = await launchApp({ account, url: '/search?query=pigments' });
    await pressButton(/Leaves hold many pigments/);
    await screen.findByText(PLANT_TEXTS[0]);
    await pressButton('Back');
    await phone.setOnline(false);

    await typeQuery('absorbing');

    expect(
      await screen.findByRole('button', { name: /Chlorophyll absorbs.* Play from 12 seconds/ }),
    ).toBeOnTheScreen();
    expect(screen.getByText('Searched 1 source saved on this phone.')).toBeOnTheScreen();
  });
});

describe('Chat', () => {
  test('copies an answer with its source and time', async () => {
    await launchApp({ account: await createBotanyAccount(), url: '/chat' });
    await sendQuestion(QUESTION);

    await pressButton('Copy answer');

    expect(await screen.findByText('Answer copied')).toBeOnTheScreen();
    expect(setStringAsync).toHaveBeenCalledWith(`“${PLANT_TEXTS[2]}” (Botany, 00:12)`);
  });

  test('reopens a saved thread', async () => {
    await launchApp({ account: await createBotanyAccount(), url: '/chat' });
    await sendQuestion('Who won the World Cup?');
    await screen.findByText('Nothing found');
    await pressButton('New chat');
    expect(screen.queryByText('Nothing found')).toBeNull();

    await pressButton('Your chats');
    await pressButton(/^Who won the World Cup/);

    expect(await screen.findByText('Nothing found')).toBeOnTheScreen();
  });

  test('opens the paywall at the daily limit and keeps the question', async () => {
    const account = await createBotanyAccount({ chatMessagesUsedToday: 20 });
    await launchApp({ account, url: '/chat' });

    await sendQuestion(QUESTION);

    expect(await screen.findByText("You've asked today's 20 free questions.")).toBeOnTheScreen();
    expect(screen.getByLabelText('Question', { includeHiddenElements: true })).toHaveDisplayValue(
      QUESTION,
    );
    expect((await backend.readDocument(getUserPath(account.userId))).chatMessagesUsedToday).toBe(
      20,
    );
  });

  test('says by how much a question is too long', async () => {
    await launchApp({ account: await createTestAccount(), url: '/chat' });

    fireEvent.changeText(
      await screen.findByLabelText('Question'),
      'a'.repeat(MAX_QUESTION_LENGTH + 7),
    );

    expect(
      screen.getByText('Questions can have up to 1,000 characters. Remove 7.'),
    ).toBeOnTheScreen();
  });
});
