import { deleteSourceEndpoint, retrySourceEndpoint } from '@cuebook/core/api/sources';
import { CuebookError } from '@cuebook/core/errors';
import { PROCESSING_STEPS } from '@cuebook/core/source';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@cuebook/core/time';
import { createOpenAiSpeechRecognizer } from '@cuebook/functions/adapters/openAiSpeechRecognizer';
import { getAccountTombstonePath } from '@cuebook/functions/modules/content/tombstones';
import { Router } from 'express';
import { Readable } from 'node:stream';
import { beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { startModelApi } from '../../standIns/modelApi';
import { createRecognition, createSentence } from '../support/mockSpeech';
import { listDocumentPaths, usePipelineServer } from '../support/pipelineServer';
import { generateMedia, SPEECH } from '../support/testMedia';

const STEPS = ['prepare', 'split', 'visuals', 'rendition', 'chunk', 'speakers', 'notes', 'publish'];

const fixture = usePipelineServer();

let recording;

beforeAll(async () => {
  recording = await generateMedia('recording.aac', 3.5, SPEECH);
});

/** A recording passes through every step. */
const addRecording = (fields) =>
  fixture.client.addFile(recording, { kind: 'recording', ...fields });

/** Calls `intercept` before each write to Firestore, storage or the queue. Returns the undo function. */
function interceptWrites(intercept) {
  const { firestore, storage, taskQueue } = fixture.context;
  const spies = [
    [firestore, 'runTransaction'],
    [storage, 'putObject'],
    [storage, 'deletePrefix'],
    [taskQueue, 'enqueueTask'],
  ].map(([target, method]) => {
    const write = target[method].bind(target);
    return vi.spyOn(target, method).mockImplementation(async (...parameters) => {
      await intercept();
      return write(...parameters);
    });
  });
  return () => spies.forEach((spy) => spy.mockRestore());
}

/** Runs the next task, and `interrupt` once the task has read its input but written nothing. */
async function interruptNextTask(interrupt) {
  const restoreWrites = interceptWrites(() => {
    restoreWrites();
    return interrupt();
  });
  await fixture.taskQueue.runNextTask();
}

async function expectReadyOnce(sourceId) {
  const { client } = fixture;
  const { segments, speakers, notes } = await client.readContent(sourceId);
  expect(await client.readSource(sourceId)).toMatchObject({
    status: 'ready',
    stepsDone: PROCESSING_STEPS,
  });
  expect(segments).toMatchObject([{ text: createSentence(0), speakerId: speakers[0].id }]);
  expect(notes).not.toBeNull();
  expect(await client.readUsedMinutes()).toBe(1);
  expect(await client.listObjects(sourceId)).toEqual(['original', 'rendition.m4a']);
}

async function expectFailedAndRefunded(sourceId, errorCode = 'processing_failed') {
  expect(await fixture.client.readSource(sourceId)).toMatchObject({ status: 'failed', errorCode });
  expect(await fixture.client.readUsedMinutes()).toBe(0);
}

async function retrySource(sourceId) {
  await fixture.client.callApi(retrySourceEndpoint, { sourceId });
  await fixture.taskQueue.runAllTasks();
}

describe('delivery', () => {
  test('ends ready when every step crashes before each of its writes in turn', async () => {
    const { taskQueue } = fixture;
    const sourceId = await addRecording({ targetLang: 'es' });
    let crashCount = 0;

    while (taskQueue.pendingTasks.length > 0) {
      const task = taskQueue.pendingTasks.shift();
      for (let allowedWriteCount = 0, isDelivered = false; !isDelivered; allowedWriteCount += 1) {
        let writeCount = 0;
        const restoreWrites = interceptWrites(() => {
          if ((writeCount += 1) > allowedWriteCount) throw new Error('Crash');
        });
        isDelivered = await taskQueue.deliverTask(task).then(
          () => true,
          () => false,
        );
        crashCount += isDelivered ? 0 : 1;
        restoreWrites();
      }
    }

    expect(crashCount).toBeGreaterThan(2 * STEPS.length);
    await expectReadyOnce(sourceId);
    expect((await fixture.client.readContent(sourceId)).translations).toMatchObject([
      { status: 'ready' },
    ]);
  });

  test('ends ready when a duplicate of every task overtakes it', async () => {
    const { taskQueue } = fixture;
    const sourceId = await addRecording();

    while (taskQueue.pendingTasks.length > 0) {
      const [task] = taskQueue.pendingTasks;
      await interruptNextTask(() => taskQueue.deliverTask(task));
    }

    await expectReadyOnce(sourceId);
  });

  test('changes nothing when every task is delivered again after the end', async () => {
    const source = await fixture.client.processFile(recording, { kind: 'recording' });

    for (const task of fixture.taskQueue.deliveredTasks) await fixture.taskQueue.deliverTask(task);

    expect(await fixture.client.readSource(source.id)).toEqual(source);
    await expectReadyOnce(source.id);
  });
});

describe.each(STEPS)('during %s', (step) => {
  test('a task that outlives its stalled attempt leaves the retry unchanged', async () => {
    const sourceId = await addRecording();
    await fixture.runUntilStep(step);
    let retriedSource;

    await interruptNextTask(async () => {
      await fixture.sweepAfter(HOUR_MS);
      await expectFailedAndRefunded(sourceId);
      await retrySource(sourceId);
      retriedSource = await fixture.client.readSource(sourceId);
    });

    expect(await fixture.client.readSource(sourceId)).toEqual(retriedSource);
    await expectReadyOnce(sourceId);
  });

  test('deletion leaves no document and no object', async () => {
    const { client, context } = fixture;
    const sourceId = await addRecording();
    await fixture.runUntilStep(step);

    await interruptNextTask(() => client.callApi(deleteSourceEndpoint, { sourceId }));
    await fixture.taskQueue.runAllTasks();

    expect(await listDocumentPaths(context.firestore.doc(`users/${client.userId}`))).toEqual([]);
    expect(await client.listObjects(sourceId)).toEqual([]);
    // Cancelling is free until the transcript is final.
    expect(await client.readUsedMinutes()).toBe(['notes', 'publish'].includes(step) ? 1 : 0);
  });
});

test('a task stores nothing once the account is deleted', async () => {
  const { client, context } = fixture;
  const sourceId = await addRecording();
  await fixture.runUntilStep('chunk');

  await interruptNextTask(() =>
    context.firestore.doc(getAccountTombstonePath(client.userId)).set({}),
  );
  await fixture.taskQueue.runAllTasks();

  expect((await client.readContent(sourceId)).segments).toEqual([]);
});

describe('a failing dependency', () => {
  test.each([
    ['down', (response) => response.sendStatus(503)],
    ['slow', () => {}],
    ['wrong', (response) => response.json({ error: 'failed to read audio' })],
  ])('fails and refunds when the recognizer is %s', async (_name, respond) => {
    const router = Router().use((_request, response) => void respond(response));
    const recognizerServer = await startModelApi(router, { host: '127.0.0.1', port: 0 });
    onTestFinished(() => recognizerServer.stop());
    fixture.context.speechRecognizer = createOpenAiSpeechRecognizer({
      url: recognizerServer.url,
      model: 'test',
      languages: ['en'],
      autoLanguageValue: null,
      timeoutMs: 30,
      initialBackoffMs: 1,
      maxConcurrentRequests: 1,
    });

    const source = await fixture.client.processFile(recording);

    await expectFailedAndRefunded(source.id);
  });

  test('stores no text from a recognizer that loops', async () => {
    const segments = [{ startMs: 0, endMs: 4000, text: 'Thank you for watching. '.repeat(20) }];
    fixture.context.speechRecognizer.recognizeSpeech.mockResolvedValue({
      language: 'en',
      segments,
    });

    const source = await fixture.client.processFile(recording);

    await expectFailedAndRefunded(source.id);
    expect((await fixture.client.readContent(source.id)).segments).toEqual([]);
  });

  test('ends ready when the recognizer fails once', async () => {
    fixture.context.speechRecognizer.recognizeSpeech.mockRejectedValueOnce(new Error('Overloaded'));

    await expectReadyOnce((await fixture.client.processFile(recording)).id);
  });

  test('keeps the transcript when the language model fails, so that a retry does not repeat it', async () => {
    const { context } = fixture;
    const draftNotes = vi
      .spyOn(context.noteGenerator, 'draftNotes')
      .mockRejectedValue(new Error('Down'));
    const source = await fixture.client.processFile(recording);
    await expectFailedAndRefunded(source.id);

    draftNotes.mockRestore();
    await retrySource(source.id);

    await expectReadyOnce(source.id);
    expect(context.speechRecognizer.recognizeSpeech).toHaveBeenCalledTimes(1);
  });

  test('repeats only the unfinished chunks on retry', async () => {
    const { recognizeSpeech } = fixture.context.speechRecognizer;
    const audio = await generateMedia('talk.wav', 36, [
      ...SPEECH,
      '-af',
      "volume=0:enable='between(t,4,31)'",
    ]);
    recognizeSpeech.mockImplementationOnce(async (samples) => createRecognition(samples));
    for (let index = 0; index < 4; index += 1)
      recognizeSpeech.mockRejectedValueOnce(new Error('Down'));
    const source = await fixture.client.processFile(audio);
    await expectFailedAndRefunded(source.id);
    recognizeSpeech.mockClear();

    await retrySource(source.id);

    const { segments } = await fixture.client.readContent(source.id);
    expect(recognizeSpeech).toHaveBeenCalledTimes(1);
    expect(segments[0].startMs).toBeLessThan(1000);
    expect(segments.at(-1).startMs).toBeGreaterThan(30_000);
    expect(await fixture.client.readUsedMinutes()).toBe(1);
  });

  test('fails and refunds when storage goes down, and recovers on retry', async () => {
    const sourceId = await addRecording();
    await fixture.runUntilStep('split');
    fixture.storageServer.faults.refusalStatus = 503;
    await fixture.taskQueue.runAllTasks();
    await expectFailedAndRefunded(sourceId);

    fixture.storageServer.faults.refusalStatus = null;
    await retrySource(sourceId);

    await expectReadyOnce(sourceId);
  });

  test('fails with site_blocked, refunds and keeps no media when a download breaks off', async () => {
    async function* generateChunks() {
      yield recording;
      throw new CuebookError('site_blocked', 'HTTP Error 429');
    }
    fixture.context.videoSite.downloadTrack.mockImplementation(() =>
      Readable.from(generateChunks()),
    );
    const source = await fixture.client.addLink();

    await fixture.taskQueue.runAllTasks();

    await expectFailedAndRefunded(source.id, 'site_blocked');
    expect(await fixture.client.listObjects(source.id)).toEqual([]);
  });
});

describe('the sweeper', () => {
  test('leaves an attempt alone while it makes progress', async () => {
    const sourceId = await addRecording();

    await fixture.sweepAfter(50 * MINUTE_MS);
    await fixture.taskQueue.runNextTask();
    await fixture.sweepAfter(50 * MINUTE_MS);

    expect((await fixture.client.readSource(sourceId)).status).toBe('processing');
  });

  test('starts a source whose first task was never enqueued', async () => {
    vi.spyOn(fixture.taskQueue, 'enqueueTask').mockRejectedValueOnce(new Error('Queue is down'));
    await expect(addRecording()).rejects.toThrow();

    await fixture.sweepAfter(10 * MINUTE_MS);

    expect(fixture.taskQueue.pendingTasks).toMatchObject([{ payload: { step: 'prepare' } }]);
  });

  test("does not refund last month's charge to this month", async () => {
    const { client, context } = fixture;
    const sourceId = await addRecording();
    await fixture.taskQueue.runNextTask();
    const usageMonth = new Date(Date.now() + 31 * DAY_MS).toISOString().slice(0, 7);
    await context.firestore
      .doc(`users/${client.userId}`)
      .update({ usageMonth, minutesUsedThisMonth: 30 });

    await fixture.sweepAfter(31 * DAY_MS);

    expect((await client.readSource(sourceId)).status).toBe('failed');
    expect(await client.readUsedMinutes()).toBe(30);
  });
});
