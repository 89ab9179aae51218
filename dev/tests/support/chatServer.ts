import { askEndpoint } from '@cuebook/core/api/chat';
import { getAnswerId, getChatMessagesPath } from '@cuebook/core/chat';
import { getSourcePath, getUserCollectionPath, getUserPath } from '@cuebook/core/paths';
import { createExtractiveAnswerGenerator } from '@cuebook/functions/adapters/extractiveAnswerGenerator';
import { chatModule } from '@cuebook/functions/modules/chat/module';
import { removeSourceFromChats } from '@cuebook/functions/modules/chat/removeSourceFromChats';
import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, beforeEach } from 'vitest';
import { seedIndexedSource } from './indexedSource';
import { startTestServer } from './testServer';

const PLANT_TEXTS = ['Welcome to botany.', 'Chlorophyll absorbs blue light most strongly.'];
export const SLEEP_TEXTS = ['Blue light delays melatonin in the evening.'];
export const extractiveGenerator = createExtractiveAnswerGenerator();

export let server;
export let account;
export let plants;

/** Gives each test of the calling file a new `account` with the source `plants`. */
export function setUpChatServer() {
  beforeAll(async () => {
    server = await startTestServer([chatModule]);
  });
  beforeEach(async () => {
    Object.assign(server.context, {
      answerGenerator: extractiveGenerator,
      getNowMs: () => Date.now(),
    });
    account = await server.createAccount();
    plants = await addSource(PLANT_TEXTS);
  });
  afterAll(() => server.stop());
}

/** Continues the test as a new account and returns the previous one. */
export async function switchAccount() {
  const previous = account;
  account = await server.createAccount();
  return previous;
}

export const addSource = (texts, fields) =>
  seedIndexedSource(server.context, account.userId, texts, fields);
export const getDocument = (path) => server.context.firestore.doc(path);
export const getUsedCount = async () => (await account.readUser()).chatMessagesUsedToday;
export const setUserFields = (fields) => getDocument(getUserPath(account.userId)).update(fields);

async function readDocuments(path) {
  return (await server.context.firestore.collection(path).get()).docs.map((document) =>
    document.data(),
  );
}
export const readMessages = ({ userId } = account) => readDocuments(getChatMessagesPath(userId));
export const readThreads = () =>
  readDocuments(getUserCollectionPath(account.userId, 'chatThreads'));

export async function readAnswer(questionId) {
  return (
    await getDocument(`${getChatMessagesPath(account.userId)}/${getAnswerId(questionId)}`).get()
  ).data();
}

export async function askQuestion(question, fields = {}) {
  const request = {
    threadId: 'thread',
    questionId: randomUUID(),
    scope: { scope: 'library' },
    question,
    ...fields,
  };
  await account.callApi(askEndpoint, request);
  return readAnswer(request.questionId);
}

/** Runs `interrupt` after the extractive generator has produced its answer, before it is final. */
export function interruptAnswers(interrupt) {
  server.context.answerGenerator = {
    ...extractiveGenerator,
    async *generateAnswer(conversation, retrieval) {
      yield* extractiveGenerator.generateAnswer(conversation, retrieval);
      await interrupt();
    },
  };
}

export async function deleteSource({ address }) {
  await getDocument(getSourcePath(address)).delete();
  await removeSourceFromChats(server.context, address);
}
