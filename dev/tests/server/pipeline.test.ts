import { getMediaUrlsEndpoint, retrySourceEndpoint } from '@cuebook/core/api/sources';
import { getSourcePath } from '@cuebook/core/paths';
import { PROCESSING_STEPS } from '@cuebook/core/source';
import { registerDevice } from '@cuebook/functions/modules/notifications/pushDevices';
import { beforeAll, describe, expect, test } from 'vitest';
import { createRecognition, createSentence } from '../support/mockSpeech';
import { usePipelineServer } from '../support/pipelineServer';
import { generateMedia, MUSIC, PICTURE, SILENCE, SPEECH } from '../support/testMedia';
import { createTestS3Storage } from '../support/testS3Storage';

const fixture = usePipelineServer();

let shortAudio, longAudio, video, art, episode;

beforeAll(async () => {
  shortAudio = await generateMedia('short.wav', 8, SPEECH);
  // Three chunks, the last two mostly silent to keep the analysis short.
  longAudio = await generateMedia('long.wav', 95, [
    ...SPEECH,
    '-af',
    "volume=0:enable='gt(mod(t,44),6)'",
  ]);
  video = await generateMedia('video.mp4', 8, [...SPEECH, ...PICTURE, '-pix_fmt', 'yuv420p']);
  art = await generateMedia('art.jpg', 0.5, PICTURE);
  const episodeOptions = [...SPEECH, '-i', 'art.jpg', '-map', '0', '-map', '1', '-c:v', 'copy'];
  episode = await generateMedia('episode.mp3', 8, episodeOptions, { 'art.jpg': art });
});

describe('a file', () => {
  test('becomes a ready source with a transcript, speakers and cited notes', async () => {
    const source = await fixture.client.processFile(shortAudio);

    const { segments, speakers, notes } = await fixture.client.readContent(source.id);
    expect(source).toMatchObject({
      status: 'ready',
      durationSec: 8,
      sourceLang: 'en',
      speakerCount: 1,
      transcriptProgress: 1,
      stepsDone: PROCESSING_STEPS,
    });
    expect(segments.map(({ text, speakerId }) => ({ text, speakerId }))).toEqual([
      { text: createSentence(0), speakerId: speakers[0].id },
      { text: createSentence(1), speakerId: speakers[0].id },
    ]);
    expect(segments.map(({ id }) => id)).toContain(notes.summary.keyPoints[0].segmentIds[0]);
    expect(await fixture.client.listObjects(source.id)).toEqual(['original']);
  });

  test('is charged by its probed duration, not the one that the phone states', async () => {
    await fixture.client.addFile(longAudio, { durationSec: 5 });

    await fixture.taskQueue.runNextTask();

    expect(await fixture.client.readUsedMinutes()).toBe(2);
  });

  test('shows provisional text after the first chunk', async () => {
    const sourceId = await fixture.client.addFile(longAudio);
    await fixture.runUntilStep('chunk');

    await fixture.taskQueue.runNextTask();

    const source = await fixture.client.readSource(sourceId);
    const { segments } = await fixture.client.readContent(sourceId);
    expect(source.status).toBe('processing');
    expect(source.transcriptProgress).toBeCloseTo(0.3, 1);
    expect(segments[0]).toMatchObject({ text: createSentence(0), speakerId: null });
  });

  test('has its language detected once', async () => {
    await fixture.client.processFile(longAudio);

    const { calls } = fixture.context.speechRecognizer.recognizeSpeech.mock;
    expect(calls.map(([, language]) => language)).toEqual(['auto', 'en', 'en']);
  });

  test('gets its language from the text when the recognizer names none', async () => {
    fixture.context.speechRecognizer.recognizeSpeech.mockImplementation(async (samples) => ({
      ...createRecognition(samples),
      language: null,
    }));

    expect(await fixture.client.processFile(shortAudio)).toMatchObject({
      status: 'ready',
      sourceLang: 'en',
    });
  });

  test('has an ordered transcript when chunks finish in reverse order', async () => {
    const sourceId = await fixture.client.addFile(longAudio, { sourceLang: 'en' });
    await fixture.runUntilStep('chunk');

    fixture.taskQueue.pendingTasks.reverse();
    await fixture.taskQueue.runAllTasks();

    const startTimes = (await fixture.client.readContent(sourceId)).segments.map(
      ({ startMs }) => startMs,
    );
    expect(startTimes).toEqual([...new Set(startTimes)].sort((first, second) => first - second));
    expect(startTimes.at(-1)).toBeGreaterThan(88_000);
  });

  test('keeps a title that the user changes during processing', async () => {
    const { client, context, taskQueue } = fixture;
    const sourceId = await client.addFile(shortAudio);
    context.speechRecognizer.recognizeSpeech.mockImplementation(async (samples) => {
      await context.firestore
        .doc(getSourcePath({ ...client, sourceId }))
        .update({ title: 'Deltas' });
      return createRecognition(samples);
    });

    await taskQueue.runAllTasks();

    expect(await client.readSource(sourceId)).toMatchObject({ status: 'ready', title: 'Deltas' });
  });

  test('is translated into its target language once ready', async () => {
    const source = await fixture.client.processFile(shortAudio, { targetLang: 'es' });

    const { translationPages, segments } = await fixture.client.readContent(source.id);
    expect(translationPages[0].textBySegmentId[segments[0].id]).toBe(`es: ${createSentence(0)}`);
  });

  test('drops a target language that turns out to be the spoken one', async () => {
    const source = await fixture.client.processFile(shortAudio, { targetLang: 'en' });

    expect(source).toMatchObject({ status: 'ready', targetLang: null });
  });

  test("notifies the owner's device once", async () => {
    const { client, context } = fixture;
    await registerDevice(context, client, { platform: 'android', token: 'android-device-token' });

    const source = await client.processFile(shortAudio);
    await fixture.taskQueue.deliverTask(fixture.taskQueue.deliveredTasks.at(-1));

    expect(context.pushSender.sentPushes.map(({ message }) => message.sourceId)).toEqual([
      source.id,
    ]);
  });

  test('has linked frames and a cover when it is a video', async () => {
    const source = await fixture.client.processFile(video);

    const { frames, segments } = await fixture.client.readContent(source.id);
    expect(frames[0].segmentIds).toContain(segments[0].id);
    expect(await fixture.context.storage.getObjectSize(source.coverKey)).toBeGreaterThan(0);
    expect(await fixture.context.storage.getObjectSize(frames[0].imageKey)).toBeGreaterThan(0);
  });

  test('is ready without frames when its video stream is damaged', async () => {
    const options = [...SPEECH, ...PICTURE, '-pix_fmt', 'yuv420p', '-bsf:v', 'noise=1'];

    const source = await fixture.client.processFile(await generateMedia('damaged.mp4', 4, options));

    expect(source.status).toBe('ready');
    expect((await fixture.client.readContent(source.id)).frames).toEqual([]);
  });

  test('has its embedded art as the cover when it is audio', async () => {
    const source = await fixture.client.processFile(episode);

    expect(source.mimeType).toBe('audio/mpeg');
    expect(await fixture.context.storage.getObjectSize(source.coverKey)).toBeGreaterThan(0);
    expect((await fixture.client.readContent(source.id)).frames).toEqual([]);
  });

  test('is ready without a cover when its embedded art is damaged', async () => {
    const artOffset = episode.indexOf(art);
    const damagedEpisode = Buffer.from(episode).fill(1, artOffset, artOffset + art.length);

    expect(await fixture.client.processFile(damagedEpisode)).toMatchObject({
      status: 'ready',
      coverKey: null,
    });
  });

  test('is served with the type of its content, whatever the phone declared', async () => {
    const sourceId = await fixture.client.addFile(video, { mimeType: 'audio/mpeg' });

    await fixture.taskQueue.runNextTask();

    const source = await fixture.client.readSource(sourceId);
    const { urls } = await fixture.client.callApi(getMediaUrlsEndpoint, {
      mediaKeys: [source.mediaKey],
    });
    const response = await fetch(urls[0]);
    expect(source.mimeType).toBe('video/mp4');
    expect(response.headers.get('Content-Type')).toBe('video/mp4');
  });

  test.runIf(process.env.STORAGE_TEST_URL)('is uploaded to, and processed from, S3', async () => {
    fixture.context.storage = createTestS3Storage();

    const source = await fixture.client.processFile(video, { kind: 'recording' });

    const objects = await fixture.client.listObjects(source.id);
    expect(source.status).toBe('ready');
    expect(objects.filter((key) => !key.startsWith('images/'))).toEqual([
      'original',
      'rendition.m4a',
    ]);
  });

  test('plays from an M4A rendition when it is a recording', async () => {
    const recording = await generateMedia('recording.aac', 8, SPEECH);

    const source = await fixture.client.processFile(recording, {
      kind: 'recording',
      mimeType: 'audio/aac',
    });

    const rendition = Buffer.from(await fixture.context.storage.getObject(source.mediaKey));
    expect(source).toMatchObject({ status: 'ready', mimeType: 'audio/mp4', durationSec: 8 });
    expect(rendition.toString('latin1', 4, 11)).toBe('ftypM4A');
  });
});

describe('unusable media', () => {
  test.each([
    [
      'a PDF',
      'unsupported_media',
      async () => Buffer.from(`%PDF-1.7\n${'1 0 obj <<>> endobj\n'.repeat(50)}%%EOF`),
    ],
    ['a video without audio', 'no_audio', () => generateMedia('mute.mp4', 2, PICTURE)],
    ['silence', 'no_speech', () => generateMedia('silence.wav', 5, SILENCE)],
    ['music', 'no_speech', () => generateMedia('music.wav', 5, MUSIC)],
    [
      'more than five hours',
      'duration_exceeded',
      () => generateMedia('long.wav', 18_060, ['-f', 'lavfi', '-i', 'anullsrc=r=10:cl=mono']),
    ],
  ])('%s fails with %s, without text or charge', async (_name, errorCode, generateFile) => {
    const source = await fixture.client.processFile(await generateFile(), {
      mimeType: 'video/mp4',
    });

    expect(source).toMatchObject({ status: 'failed', errorCode });
    expect((await fixture.client.readContent(source.id)).segments).toEqual([]);
    expect(await fixture.client.readUsedMinutes()).toBe(0);
  });

  test('a file longer than the minutes left fails, and succeeds on retry after an upgrade', async () => {
    const client = await fixture.createClient({ minutesUsedThisMonth: 120 - 1 });
    const source = await client.processFile(longAudio);
    expect(source).toMatchObject({ status: 'failed', errorCode: 'quota_exceeded' });

    await fixture.context.firestore.doc(`users/${client.userId}`).update({ plan: 'pro' });
    await client.callApi(retrySourceEndpoint, { sourceId: source.id });
    await fixture.taskQueue.runNextTask();

    expect((await client.readSource(source.id)).status).toBe('processing');
    expect(await client.readUsedMinutes()).toBe(121);
  });
});
