import { CuebookError } from '@cuebook/core/errors';
import { DAY_MS, MINUTE_MS } from '@cuebook/core/time';
import { createOpenAiSpeechRecognizer } from '@cuebook/functions/adapters/openAiSpeechRecognizer';
import { Router } from 'express';
import { Readable } from 'node:stream';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { startModelApi } from '../../standIns/modelApi';
import { useFaultFixture } from '../support/faultFixture';
import { createRecognition } from '../support/mockSpeech';
import { generateMedia, SPEECH } from '../support/testMedia';

const { fixture, addRecording, expectReadyOnce, expectFailedAndRefunded, retrySource } =
  useFaultFixture();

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

    const source = await fixture.client.processFile(fixture.recording);

    await expectFailedAndRefunded(source.id);
  });

  test('stores no text from a recognizer that loops', async () => {
    const segments = [{ startMs: 0, endMs: 4000, text: 'Thank you for watching. '.repeat(20) }];
    fixture.context.speechRecognizer.recognizeSpeech.mockResolvedValue({
      language: 'en',
      segments,
    });

    const source = await fixture.client.processFile(fixture.recording);

    await expectFailedAndRefunded(source.id);
    expect((await fixture.client.readContent(source.id)).segments).toEqual([]);
  });

  test('ends ready when the recognizer fails once', async () => {
    fixture.context.speechRecognizer.recognizeSpeech.mockRejectedValueOnce(new Error('Overloaded'));

    await expectReadyOnce((await fixture.client.processFile(fixture.recording)).id);
  });

  test('keeps the transcript when the language model fails, so that a retry does not repeat it', async () => {
    const { context } = fixture;
    const draftNotes = vi
      .spyOn(context.noteGenerator, 'draftNotes')
      .mockRejectedValue(new Error('Down'));
    const source = await fixture.client.processFile(fixture.recording);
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
      yield fixture.recording;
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
