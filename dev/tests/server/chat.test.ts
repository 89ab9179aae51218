import { deleteThreadEndpoint } from '@cuebook/core/api/chat';
import { getSourcePath, getUserCollectionPath } from '@cuebook/core/paths';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  account,
  addSource,
  askQuestion,
  deleteSource,
  getDocument,
  interruptAnswers,
  plants,
  readAnswer,
  readMessages,
  readThreads,
  server,
  setUpChatServer,
  SLEEP_TEXTS,
  switchAccount,
} from '../support/chatServer';
import { buildNotes, saveIndexedSource } from '../support/indexedSource';

setUpChatServer();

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
    await getDocument(`${getUserCollectionPath(account.userId, 'collections')}/botany`).set({
      name: 'Botany',
    });
    await askQuestion('What does chlorophyll absorb?', { questionId: 'first' });
    owner = await switchAccount();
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
    expect(await readMessages(owner)).toHaveLength(2);
  });
});
