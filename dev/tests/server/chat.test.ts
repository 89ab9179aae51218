import { ANSWER_TIMEOUT_MS, askEndpoint, deleteThreadEndpoint } from '@cuebook/core/api/chat';
import { getAnswerId, getChatMessagesPath, MAX_QUESTION_LENGTH } from '@cuebook/core/chat';
import { getSourcePath, getUserCollectionPath, getUserPath } from '@cuebook/core/paths';
import { createExtractiveAnswerGenerator } from '@cuebook/functions/adapters/extractiveAnswerGenerator';
import { failExpiredAnswers } from '@cuebook/functions/modules/chat/answerWrites';
import { chatModule } from '@cuebook/functions/modules/chat/module';
import { removeSourceFromChats } from '@cuebook/functions/modules/chat/removeSourceFromChats';
import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { buildNotes, saveIndexedSource, seedIndexedSource } from '../support/indexedSource';
import { startTestServer } from '../support/testServer';

const PLANT_TEXTS = ['Welcome to botany.', 'Chlorophyll absorbs blue light most strongly.'];
const SLEEP_TEXTS = ['Blue light delays melatonin in the evening.'];
const extractiveGenerator = createExtractiveAnswerGenerator();

let server;
let account;
let plants;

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

const addSource = (texts, fields) =>
  seedIndexedSource(server.context, account.userId, texts, fields);
const getDocument = (path) => server.context.firestore.doc(path);
const getUsedCount = async () => (await account.readUser()).chatMessagesUsedToday;
const setUserFields = (fields) => getDocument(getUserPath(account.userId)).update(fields);

async function readDocuments(path) {
  return (await server.context.firestore.collection(path).get()).docs.map((document) =>
    document.data(),
  );
}
const readMessages = () => readDocuments(getChatMessagesPath(account.userId));
const readThreads = () => readDocuments(getUserCollectionPath(account.userId, 'chatThreads'));

async function readAnswer(questionId) {
  return (
    await getDocument(`${getChatMessagesPath(account.userId)}/${getAnswerId(questionId)}`).get()
  ).data();
}

async function askQuestion(question, fields = {}) {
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
function interruptAnswers(interrupt) {
  server.context.answerGenerator = {
    ...extractiveGenerator,
    async *generateAnswer(conversation, retrieval) {
      yield* extractiveGenerator.generateAnswer(conversation, retrieval);
      await interrupt();
    },
  };
}

async function deleteSource({ address }) {
  await getDocument(getSourcePath(address)).delete();
  await removeSourceFromChats(server.context, address);
}

describe('answers', () => {
  it('quotes the source and cites the moment', async () => {
    await addSource(SLEEP_TEXTS);
    expect(await askQuestion('What does chlorophyll absorb?')).toMatchObject({
      status: 'complete',
      text: '“Chlorophyll absorbs blue light most strongly.”',
      citations: [{ sourceId: plants.source.id, startMs: 6000, paragraphIndex: 0 }],
    });
  });

  it('declines when nothing is relevant', async () => {
    expect(await askQuestion('Who won the World Cup?')).toMatchObject({
      status: 'declined',
      text: '',
      citations: [],
    });
  });

  it('keeps to the source in scope', async () => {
    await addSource(SLEEP_TEXTS);
    const answer = await askQuestion('What delays melatonin?', {
      scope: { scope: 'source', sourceId: plants.source.id },
    });
    expect(answer.status).toBe('declined');
  });

  it('keeps to the collection in scope', async () => {
    await getDocument(`${getUserCollectionPath(account.userId, 'collections')}/health`).set({
      name: 'Health',
    });
    const { source } = await addSource(SLEEP_TEXTS, { collectionId: 'health' });
    const answer = await askQuestion('Tell me about blue light', {
      scope: { scope: 'collection', collectionId: 'health' },
    });
    expect(answer.sourceIds).toEqual([source.id]);
  });

  it('resolves a follow-up from the saved thread', async () => {
    await addSource(['Rubisco is an enzyme.', 'Rubisco is slow.']);
    await addSource(['My train is slow, slow, slow.']);
    await askQuestion('What is rubisco?');
    expect((await askQuestion('Is it slow?')).text.split('\n')[0]).toContain('Rubisco is slow');
  });

  it('quotes another moment when asked for more', async () => {
    await addSource([
      'Rubisco is an enzyme.',
      'Who found it?',
      'Nobody knows who did?',
      'Most leaves are full of rubisco.',
    ]);
    const first = await askQuestion('What is rubisco?');
    const second = await askQuestion('Tell me more');
    expect([first, second].map(({ citations }) => citations[0].startMs)).toEqual([0, 18_000]);
  });

  it('suggests a question about the next chapter', async () => {
    plants.content.notes = buildNotes(plants, {
      chapters: [
        ['Welcome', 0],
        ['Pigments', 6000],
        ['Sugar', 9000],
      ],
    });
    await saveIndexedSource(server.context, plants);
    expect((await askQuestion('What does chlorophyll absorb?')).followUps).toEqual([
      'Tell me about “Sugar”',
    ]);
  });

  it('gives the same answer again when no other passage has one', async () => {
    const { text } = await askQuestion('What does chlorophyll absorb?', { questionId: 'first' });
    const answer = await askQuestion('What does chlorophyll absorb?', {
      questionId: 'first',
      shouldRegenerate: true,
    });
    expect(answer).toMatchObject({ status: 'complete', text });
  });

  it('shows partial text in the message while the answer is generated', async () => {
    let nowMs = Date.now();
    server.context.getNowMs = () => (nowMs += 1000);
    let partialAnswer;
    interruptAnswers(async () => (partialAnswer = await readAnswer('first')));
    await askQuestion('What does chlorophyll absorb?', { questionId: 'first' });
    expect(partialAnswer).toMatchObject({
      status: 'answering',
      text: expect.stringContaining('blue light'),
    });
  });

  it('writes no partial text within the throttling interval', async () => {
    const nowMs = Date.now();
    server.context.getNowMs = () => nowMs;
    let partialAnswer;
    interruptAnswers(async () => (partialAnswer = await readAnswer('first')));
    await askQuestion('What does chlorophyll absorb?', { questionId: 'first' });
    expect(partialAnswer).toMatchObject({ status: 'answering', text: '' });
  });

  it('refuses a source that is not ready', async () => {
    await getDocument(getSourcePath(plants.address)).update({ status: 'processing' });
    await expect(
      askQuestion('Hello?', { scope: { scope: 'source', sourceId: plants.source.id } }),
    ).rejects.toMatchObject({ code: 'not_ready' });
  });

  it('refuses to change the scope of a thread', async () => {
    await askQuestion('Hello?');
    await expect(
      askQuestion('Hello?', { scope: { scope: 'source', sourceId: plants.source.id } }),
    ).rejects.toMatchObject({ code: 'invalid_request' });
  });
});

describe('limits', () => {
  it('admits only the remaining questions of twenty concurrent requests', async () => {
    await setUserFields({ chatMessagesUsedToday: 15 });
    const outcomes = await Promise.allSettled(
      Array.from({ length: 20 }, () =>
        askQuestion('What does chlorophyll absorb?', { threadId: randomUUID() }),
      ),
    );
    const errorCodes = outcomes.flatMap(({ reason }) => reason?.code ?? []);
    expect(errorCodes).toEqual(Array(15).fill('chat_limit_reached'));
    expect(await getUsedCount()).toBe(20);
    expect(await readMessages()).toHaveLength(10);
  });

  it('starts again on the next day', async () => {
    await setUserFields({ chatMessagesUsedToday: 20, usageDay: '2020-01-01' });
    await askQuestion('Hello?');
    expect(await getUsedCount()).toBe(1);
  });

  it('has no limit on Pro', async () => {
    await setUserFields({ chatMessagesUsedToday: 500, plan: 'pro' });
    expect((await askQuestion('What does chlorophyll absorb?')).status).toBe('complete');
  });

  it('charges a repeated request once', async () => {
    await askQuestion('Hello?', { questionId: 'first' });
    await askQuestion('Hello?', { questionId: 'first' });
    expect(await getUsedCount()).toBe(1);
  });

  it('refunds a question whose answer fails', async () => {
    interruptAnswers(() => Promise.reject(new Error('Model is down')));
    await expect(
      askQuestion('What does chlorophyll absorb?', { questionId: 'first' }),
    ).rejects.toThrow();
    expect(await readAnswer('first')).toMatchObject({ status: 'failed', text: '' });
    expect(await getUsedCount()).toBe(0);
  });

  it('replaces a failed answer on retry', async () => {
    interruptAnswers(() => Promise.reject(new Error('Model is down')));
    await expect(
      askQuestion('What does chlorophyll absorb?', { questionId: 'first' }),
    ).rejects.toThrow();
    server.context.answerGenerator = extractiveGenerator;
    expect(
      (await askQuestion('What does chlorophyll absorb?', { questionId: 'first' })).status,
    ).toBe('complete');
    expect(await readMessages()).toHaveLength(2);
    expect(await getUsedCount()).toBe(1);
  });

  it('fails and refunds an answer that outlives its deadline, and ignores its late result', async () => {
    const startMs = Date.parse('2030-01-01T12:00:00Z');
    server.context.getNowMs = () => startMs;
    interruptAnswers(async () => {
      server.context.getNowMs = () => startMs + ANSWER_TIMEOUT_MS + 1;
      await failExpiredAnswers(server.context);
    });
    expect((await askQuestion('What does chlorophyll absorb?')).status).toBe('failed');
    expect(await getUsedCount()).toBe(0);
  });

  it.each(['', '  \n', 'a'.repeat(MAX_QUESTION_LENGTH + 1)])(
    'refuses an empty or overlong question without a charge (%#)',
    async (question) => {
      await expect(askQuestion(question)).rejects.toMatchObject({ code: 'invalid_request' });
      expect(await getUsedCount()).toBe(0);
    },
  );
});

describe('deletion', () => {
  it("removes a deleted source's quotes and citations and keeps the others", async () => {
    const sleep = await addSource(SLEEP_TEXTS);
    const { id, sourceIds } = await askQuestion('Tell me about blue light');
    expect(sourceIds).toHaveLength(2);
    await deleteSource(plants);
    expect((await readMessages()).find((message) => message.id === id)).toMatchObject({
      text: `“${SLEEP_TEXTS[0]}”`,
      citations: [{ sourceId: sleep.source.id, paragraphIndex: 0 }],
    });
  });

  it('marks an answer whose only source is deleted', async () => {
    await askQuestion('What does chlorophyll absorb?', { questionId: 'first' });
    await deleteSource(plants);
    expect(await readAnswer('first')).toMatchObject({ status: 'removed', text: '', citations: [] });
  });

  it("deletes a source's own threads", async () => {
    await askQuestion('Hello?', { scope: { scope: 'source', sourceId: plants.source.id } });
    await deleteSource(plants);
    expect([await readThreads(), await readMessages()]).toEqual([[], []]);
  });

  it('stores no quote from a source that is deleted during the answer', async () => {
    interruptAnswers(() => deleteSource(plants));
    expect(await askQuestion('What does chlorophyll absorb?')).toMatchObject({
      status: 'removed',
      text: '',
    });
  });

  it('does not bring back a thread that is deleted during the answer', async () => {
    interruptAnswers(() => account.callApi(deleteThreadEndpoint, { threadId: 'thread' }));
    await askQuestion('What does chlorophyll absorb?');
    expect([await readThreads(), await readMessages()]).toEqual([[], []]);
  });
});

describe("another account's IDs", () => {
  let owner;

  beforeEach(async () => {
    owner = account;
    await getDocument(`${getUserCollectionPath(owner.userId, 'collections')}/botany`).set({
      name: 'Botany',
    });
    await askQuestion('What does chlorophyll absorb?', { questionId: 'first' });
    account = await server.createAccount();
  });

  it('name no source or collection', async () => {
    for (const scope of [
      { scope: 'source', sourceId: plants.source.id },
      { scope: 'collection', collectionId: 'botany' },
    ]) {
      await expect(askQuestion('What does chlorophyll absorb?', { scope })).rejects.toMatchObject({
        code: 'not_found',
      });
    }
  });

  it('are refused as paths', async () => {
    const path = `../../${owner.userId}/sources/${plants.source.id}`;
    for (const fields of [
      { scope: { scope: 'source', sourceId: path } },
      { threadId: path },
      { questionId: path },
    ]) {
      await expect(askQuestion('Hello?', fields)).rejects.toMatchObject({
        code: 'invalid_request',
      });
    }
  });

  it('give neither content nor history through a thread or question ID', async () => {
    const answer = await askQuestion('Tell me more about chlorophyll', {
      questionId: 'first',
      userId: owner.userId,
    });
    expect(answer).toMatchObject({ status: 'declined', text: '' });
  });

  it('delete nothing', async () => {
    await account.callApi(deleteThreadEndpoint, { threadId: 'thread' });
    account = owner;
    expect(await readMessages()).toHaveLength(2);
  });
});
