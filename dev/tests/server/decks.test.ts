import { requestDecksEndpoint } from '@cuebook/core/api/study';
import { getSourcePath } from '@cuebook/core/paths';
import { deckSchema } from '@cuebook/core/study';
import { DAY_MS } from '@cuebook/core/time';
import { createExtractiveCardGenerator } from '@cuebook/functions/adapters/extractiveCardGenerator';
import { studyModule } from '@cuebook/functions/modules/study/module';
import { afterAll, beforeAll, beforeEach, expect, test, vi } from 'vitest';
import { buildSlide } from '../support/noteFixtures';
import { VOLCANO_SENTENCES } from '../support/topicSentences';
import { buildSource, saveSource } from '../support/seedSource';
import { startTestServer } from '../support/testServer';

const FAILING_GENERATOR = { draftCards: () => Promise.reject(new Error('Model server is down')) };

let server;
let account;

beforeAll(async () => {
  server = await startTestServer([studyModule]);
  account = await server.createAccount();
});
afterAll(() => server.stop());
beforeEach(() => {
  Object.assign(server.context, {
    cardGenerator: createExtractiveCardGenerator(),
    getNowMs: Date.now,
  });
  server.taskQueue.pendingTasks.length = 0;
});

async function addSource(sourceFields) {
  const fixture = buildSource(account.userId, VOLCANO_SENTENCES, sourceFields);
  fixture.content.frames = [buildSlide('Kinds of lava', fixture.segments.slice(2, 3))];
  await saveSource(server.context.firestore, fixture);
  return fixture.source.id;
}

const requestDecks = (...sourceIds) => account.callApi(requestDecksEndpoint, { sourceIds });

async function generateDeck(sourceId) {
  await requestDecks(sourceId);
  await server.taskQueue.runAllTasks();
  return readDeck(sourceId);
}

async function readDeck(sourceId) {
  const snapshot = await server.context.firestore
    .doc(`users/${account.userId}/decks/${sourceId}`)
    .get();
  return snapshot.exists ? deckSchema.parse(snapshot.data()) : null;
}

test("gives a free user's card its time and its slide", async () => {
  const deck = await generateDeck(await addSource());
  expect(deck.status).toBe('ready');
  expect(deck.cards.find(({ answer }) => answer === 'Basalt')).toMatchObject({
    startMs: 12_000,
    slide: { caption: 'Kinds of lava' },
  });
});

test('starts one task per source for repeated requests', async () => {
  const sourceIds = [await addSource(), await addSource()];
  await requestDecks(...sourceIds);
  await requestDecks(...sourceIds);
  expect(server.taskQueue.pendingTasks).toHaveLength(2);
});

test('never replaces a ready deck', async () => {
  const sourceId = await addSource();
  const deck = await generateDeck(sourceId);
  server.context.cardGenerator = { draftCards: async () => [] };
  await server.taskQueue.deliverTask(server.taskQueue.deliveredTasks.at(-1));
  expect(await generateDeck(sourceId)).toEqual(deck);
});

test('marks the deck failed after the last attempt', async () => {
  server.context.cardGenerator = FAILING_GENERATOR;
  expect(await generateDeck(await addSource())).toMatchObject({ status: 'failed', cards: [] });
});

test('generates a failed deck again on request', async () => {
  const sourceId = await addSource();
  server.context.cardGenerator = FAILING_GENERATOR;
  await generateDeck(sourceId);
  server.context.cardGenerator = createExtractiveCardGenerator();
  expect((await generateDeck(sourceId)).status).toBe('ready');
});

test('generates a deck again whose task was lost', async () => {
  const sourceId = await addSource();
  await requestDecks(sourceId);
  server.taskQueue.pendingTasks.length = 0;
  server.context.getNowMs = () => Date.now() + DAY_MS;
  expect((await generateDeck(sourceId)).status).toBe('ready');
});

test('marks the deck failed when its task cannot be queued', async () => {
  const sourceId = await addSource();
  vi.spyOn(server.taskQueue, 'enqueueTask').mockRejectedValueOnce(new Error('Queue is down'));
  await expect(requestDecks(sourceId)).rejects.toMatchObject({ code: 'processing_failed' });
  expect((await readDeck(sourceId)).status).toBe('failed');
});

test('stores no cards for a source that is deleted during generation', async () => {
  const sourceId = await addSource();
  const { firestore, cardGenerator } = server.context;
  server.context.cardGenerator = {
    async draftCards(transcript) {
      await firestore.doc(getSourcePath({ userId: account.userId, sourceId })).delete();
      return cardGenerator.draftCards(transcript);
    },
  };
  expect((await generateDeck(sourceId)).cards).toEqual([]);
});

test('refuses a source that is not ready and still serves the others', async () => {
  const [processingId, readyId] = [await addSource({ status: 'processing' }), await addSource()];
  await expect(requestDecks(processingId, readyId)).rejects.toMatchObject({ code: 'not_ready' });
  expect([await readDeck(processingId), await readDeck(readyId)]).toMatchObject([
    null,
    { status: 'generating' },
  ]);
});

test("refuses another user's source", async () => {
  const otherAccount = await server.createAccount();
  await expect(
    otherAccount.callApi(requestDecksEndpoint, { sourceIds: [await addSource()] }),
  ).rejects.toMatchObject({ code: 'not_found' });
});

test('refuses more than 50 sources', async () => {
  await expect(requestDecks(...Array(51).fill('source'))).rejects.toMatchObject({
    code: 'invalid_request',
  });
});
