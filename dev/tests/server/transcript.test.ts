import { searchEndpoint } from '@cuebook/core/api/search';
import { editTranscriptEndpoint, updateNotesEndpoint } from '@cuebook/core/api/transcript';
import { translateSourceEndpoint } from '@cuebook/core/api/translation';
import { assembleSegments } from '@cuebook/core/content';
import { createExtractiveGenerators } from '@cuebook/functions/modelDependencies';
import { readSource, readSourceContent } from '@cuebook/functions/modules/content/sourceStore';
import { SERVER_MODULES } from '@cuebook/functions/modules/serverModules';
import { afterAll, beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';
import { seedSource } from '../support/seedSource';
import { startTestServer } from '../support/testServer';

const TEXTS = [
  'Juice is a framework that injects the dependencies of a class.',
  'A module binds each interface to the class that implements it.',
];
const CORRECTED_TEXT = 'Guice is a framework that injects the dependencies of a class.';

const translator = {
  languages: ['en', 'es'],
  translateSegments: async ({ segments }) =>
    Object.fromEntries(segments.map(({ id, text }) => [id, `es: ${text}`])),
};

let server;
let account;
let address;
let segments;

beforeAll(async () => {
  server = await startTestServer(SERVER_MODULES, { translator });
});
afterAll(() => server.stop());
beforeEach(async () => {
  Object.assign(server.context, createExtractiveGenerators());
  server.taskQueue.pendingTasks.length = 0;
  account = await server.createAccount();
  ({ address, segments } = await seedSource(server.context.firestore, account.userId, TEXTS));
});

const sendEdit = (edit, caller = account) =>
  caller.callApi(editTranscriptEndpoint, { sourceId: address.sourceId, edit });
const correctSegment = (index, text) =>
  sendEdit({ type: 'correctText', corrections: [{ segmentId: segments[index].id, text }] });
const requestUpdate = () => account.callApi(updateNotesEndpoint, { sourceId: address.sourceId });
const readContent = () => readSourceContent(server.context, address);

describe('transcript edits', () => {
  test('a correction reaches search', async () => {
    await correctSegment(0, CORRECTED_TEXT);
    await server.taskQueue.runAllTasks();

    expect(JSON.stringify(await account.callApi(searchEndpoint, { query: 'guice' }))).toContain(
      CORRECTED_TEXT,
    );
  });

  test('a correction is translated again', async () => {
    await account.callApi(translateSourceEndpoint, { sourceId: address.sourceId, language: 'es' });
    await server.taskQueue.runAllTasks();

    await correctSegment(0, CORRECTED_TEXT);
    await server.taskQueue.runAllTasks();

    expect(assembleSegments(await readContent(), 'es')[0].translatedText).toBe(
      `es: ${CORRECTED_TEXT}`,
    );
  });

  test('concurrent corrections of one page are both kept', async () => {
    await Promise.all([correctSegment(0, 'First.'), correctSegment(1, 'Second.')]);

    expect(assembleSegments(await readContent(), null).map(({ text }) => text)).toEqual([
      'First.',
      'Second.',
    ]);
  });

  test('a merge removes the speaker and updates the count', async () => {
    await sendEdit({ type: 'mergeSpeakers', speakerId: 'speaker2', targetSpeakerId: 'speaker1' });

    expect((await readContent()).speakers.map(({ id }) => id)).toEqual(['speaker1']);
    expect((await readSource(server.context, address)).speakerCount).toBe(1);
  });

  test("a merge moves the user's own action items to the remaining speaker", async () => {
    const reference = server.context.firestore.doc(`users/${account.userId}/actionItemEdits/item`);
    await reference.set({ sourceId: address.sourceId, ownerSpeakerId: 'speaker2' });

    await sendEdit({ type: 'mergeSpeakers', speakerId: 'speaker2', targetSpeakerId: 'speaker1' });

    expect((await reference.get()).get('ownerSpeakerId')).toBe('speaker1');
  });

  test('another account cannot edit the source', async () => {
    const edit = { type: 'renameSpeaker', speakerId: 'speaker1', displayName: 'Host' };

    await expect(sendEdit(edit, await server.createAccount())).rejects.toMatchObject({
      code: 'not_found',
    });
  });

  test('a source that is still processing cannot be edited', async () => {
    ({ address } = await seedSource(server.context.firestore, account.userId, TEXTS, {
      status: 'processing',
    }));

    await expect(correctSegment(0, CORRECTED_TEXT)).rejects.toMatchObject({ code: 'not_ready' });
  });

  test('corrections that are far longer than the recording are refused', async () => {
    ({ address, segments } = await seedSource(
      server.context.firestore,
      account.userId,
      Array(10).fill('Short.'),
    ));
    const corrections = segments.map(({ id }) => ({ segmentId: id, text: 'a'.repeat(2000) }));

    await expect(sendEdit({ type: 'correctText', corrections })).rejects.toMatchObject({
      code: 'invalid_request',
    });
  });

  test('an empty text is refused', async () => {
    await expect(correctSegment(0, '  ')).rejects.toMatchObject({ code: 'invalid_request' });
  });
});

describe('updating notes', () => {
  test('writes the notes from the corrected transcript and charges nothing', async () => {
    await correctSegment(0, CORRECTED_TEXT);

    await requestUpdate();
    await server.taskQueue.runAllTasks();

    expect(JSON.stringify((await readContent()).notes.summary)).toContain('Guice');
    expect((await readSource(server.context, address)).notesUpdate).toBeNull();
    expect((await account.readUser()).minutesUsedThisMonth).toBe(0);
  });

  test('a double tap queues one update', async () => {
    await requestUpdate();
    await requestUpdate();

    expect(server.taskQueue.pendingTasks).toHaveLength(1);
  });

  test('a failure is reported on the source', async () => {
    server.context.noteGenerator = { draftNotes: () => Promise.reject(new Error('Model is down')) };

    await requestUpdate();
    await expect(server.taskQueue.runAllTasks()).rejects.toThrow('Model is down');

    expect(await readSource(server.context, address)).toMatchObject({
      status: 'ready',
      notesUpdate: { status: 'failed' },
    });
  });

  test('a slow update does not replace the notes of a later one', async () => {
    const { context, taskQueue } = server;
    const { noteGenerator } = context;
    context.noteGenerator = {
      ...noteGenerator,
      async draftNotes(input) {
        context.noteGenerator = noteGenerator;
        await correctSegment(0, CORRECTED_TEXT);
        await requestUpdate();
        await taskQueue.runAllTasks();
        return noteGenerator.draftNotes(input);
      },
    };

    await requestUpdate();
    await taskQueue.runAllTasks();

    expect(JSON.stringify((await readContent()).notes.summary)).toContain('Guice');
  });

  test('an update that cannot be queued is reported as failed', async () => {
    vi.spyOn(server.taskQueue, 'enqueueTask').mockRejectedValueOnce(new Error('Queue is down'));

    await expect(requestUpdate()).rejects.toMatchObject({ code: 'processing_failed' });

    expect((await readSource(server.context, address)).notesUpdate.status).toBe('failed');
  });

  test('the 11th update of an hour is refused', async () => {
    for (let index = 0; index < 10; index += 1) {
      await requestUpdate();
      await server.taskQueue.runAllTasks();
    }

    await expect(requestUpdate()).rejects.toMatchObject({
      code: 'invalid_request',
      userMessage: expect.stringContaining('Try again in 60 minutes'),
    });
  });
});
