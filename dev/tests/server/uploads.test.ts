import {
  completeUploadEndpoint,
  listMissingPartsEndpoint,
  reportRefusedUploadEndpoint,
  retrySourceEndpoint,
} from '@cuebook/core/api/sources';
import { MAX_FILE_SIZE_BYTES, UPLOAD_PART_SIZE_BYTES } from '@cuebook/core/limits';
import { DAY_MS } from '@cuebook/core/time';
import { randomBytes } from 'node:crypto';
import { describe, expect, test, vi } from 'vitest';
import { usePipelineServer } from '../support/pipelineServer';
import { seedSource } from '../support/seedSource';
import { formatSrt } from '../support/testMedia';

const fixture = usePipelineServer();

const SUBTITLES = formatSrt([[50, 58, 'Das ist das Ende.']]);

describe('starting an upload', () => {
  test.each([
    ['an empty file', { sizeBytes: 0 }, 'unsupported_media'],
    ['more than 2 GB', { sizeBytes: MAX_FILE_SIZE_BYTES + 1 }, 'file_size_exceeded'],
    ['more than five hours', { durationSec: 18_060 }, 'duration_exceeded'],
    ['more minutes than the plan has', { durationSec: 121 * 60 }, 'quota_exceeded'],
    ['a language that the recognizer lacks', { sourceLang: 'de' }, 'language_unsupported'],
    ['a target that the translator lacks', { targetLang: 'de' }, 'language_unsupported'],
    ['the same source and target', { sourceLang: 'en', targetLang: 'en' }, 'language_unsupported'],
    ['text that is not subtitles', { subtitles: 'Meeting notes' }, 'invalid_subtitles'],
    ['subtitles of other media', { subtitles: SUBTITLES, durationSec: 20 }, 'invalid_subtitles'],
    ['a blank title', { title: '  ' }, 'invalid_request'],
    ['a title of 301 characters', { title: 'a'.repeat(301) }, 'invalid_request'],
    ['an ID with a slash', { sourceId: 'a/b' }, 'invalid_request'],
  ])('refuses %s and stores nothing', (_name, fields, code) =>
    fixture.client.expectRefusal(fixture.client.startUpload(fields), code),
  );

  test('refuses ten minutes when 115 of 120 are used', async () => {
    const client = await fixture.createClient({ minutesUsedThisMonth: 115 });

    await client.expectRefusal(client.startUpload({ durationSec: 600 }), 'quota_exceeded');
  });

  test('admits an unknown duration while a minute is left', async () => {
    const client = await fixture.createClient({ minutesUsedThisMonth: 119 });

    expect((await client.startUpload({ durationSec: null })).source.status).toBe('uploading');
  });

  test('refuses an unknown duration when no minute is left', async () => {
    const client = await fixture.createClient({ minutesUsedThisMonth: 120 });

    await client.expectRefusal(client.startUpload({ durationSec: null }), 'quota_exceeded');
  });

  test('counts the minutes of sources that are still waiting', async () => {
    await fixture.client.startUpload({ durationSec: 100 * 60 });

    await expect(fixture.client.startUpload({ durationSec: 21 * 60 })).rejects.toMatchObject({
      code: 'quota_exceeded',
      userMessage: expect.stringContaining('100 minutes'),
    });
  });

  test('refuses a file while fifty failed uploads are stored', async () => {
    const { client, context } = fixture;
    await Promise.all(
      Array.from({ length: 50 }, () =>
        seedSource(context.firestore, client.userId, [], { status: 'failed' }),
      ),
    );

    await expect(client.startUpload()).rejects.toMatchObject({ code: 'invalid_request' });
  });

  test('admits a file at both limits, with the overrun of a recorder', async () => {
    const client = await fixture.createClient({ plan: 'pro' });

    const { source } = await client.startUpload({
      sizeBytes: MAX_FILE_SIZE_BYTES,
      durationSec: 18_002,
    });

    expect(source.durationSec).toBe(18_000);
  });

  test('admits any language when subtitles are attached', async () => {
    const { source } = await fixture.client.startUpload({ sourceLang: 'de', subtitles: SUBTITLES });

    expect(source.status).toBe('uploading');
  });

  test('answers a repeated request with the same source', async () => {
    const fields = { sourceId: 'lecture', durationSec: 100 * 60 };

    expect(await fixture.client.startUpload(fields)).toEqual(
      await fixture.client.startUpload(fields),
    );
  });

  test.each([
    ['Audio/WebM; codecs=opus', 'audio/webm'],
    ['text/html', 'application/octet-stream'],
    ['audio/mp4\r\nSet-Cookie: a=b', 'audio/mp4'],
  ])('stores the declared type %j as %s', async (mimeType, expectedType) => {
    expect((await fixture.client.startUpload({ mimeType })).source.mimeType).toBe(expectedType);
  });

  test('files the source in a collection only if that exists', async () => {
    const { client, context } = fixture;
    await context.firestore
      .doc(`users/${client.userId}/collections/geology`)
      .set({ name: 'Geology' });

    expect((await client.startUpload({ collectionId: 'geology' })).source.collectionId).toBe(
      'geology',
    );
    expect((await client.startUpload({ collectionId: 'deleted' })).source.collectionId).toBeNull();
  });
});

describe('an upload in progress', () => {
  const file = randomBytes(UPLOAD_PART_SIZE_BYTES + 1000);

  async function sendFirstPart() {
    const { client } = fixture;
    const { source, mediaKey } = await client.startUpload({ sizeBytes: file.length });
    const { parts } = await client.callApi(listMissingPartsEndpoint, { mediaKey });
    await client.sendPart(file, parts[0]);
    return { sourceId: source.id, mediaKey };
  }

  async function finishUpload(mediaKey) {
    await fixture.client.sendMissingParts(mediaKey, file);
    await fixture.client.callApi(completeUploadEndpoint, { mediaKey });
  }

  test('resumes at the missing part and is stored byte for byte', async () => {
    const { sourceId, mediaKey } = await sendFirstPart();

    await finishUpload(mediaKey);

    expect(fixture.storageServer.receivedPartNumbers).toEqual([1, 2]);
    expect(file.equals(await fixture.context.storage.getObject(mediaKey))).toBe(true);
    expect(await fixture.client.readSource(sourceId)).toMatchObject({
      status: 'queued',
      stepsDone: ['upload'],
    });
  });

  test('cannot be completed while a part is missing', async () => {
    const { sourceId, mediaKey } = await sendFirstPart();

    await expect(
      fixture.client.callApi(completeUploadEndpoint, { mediaKey }),
    ).rejects.toMatchObject({ code: 'not_ready' });

    expect((await fixture.client.readSource(sourceId)).status).toBe('uploading');
  });

  test('is queued once when it is completed twice', async () => {
    const { mediaKey } = await sendFirstPart();

    await finishUpload(mediaKey);
    await finishUpload(mediaKey);

    expect(fixture.taskQueue.pendingTasks).toHaveLength(1);
  });

  test('is queued when an earlier request failed after storage had joined the parts', async () => {
    const { sourceId, mediaKey } = await sendFirstPart();
    await fixture.client.sendMissingParts(mediaKey, file);
    vi.spyOn(fixture.context.firestore, 'runTransaction').mockRejectedValueOnce(
      new Error('Unavailable'),
    );
    await expect(fixture.client.callApi(completeUploadEndpoint, { mediaKey })).rejects.toThrow();

    await finishUpload(mediaKey);

    expect((await fixture.client.readSource(sourceId)).status).toBe('queued');
  });

  test('fails when storage refuses it', async () => {
    const { client } = fixture;
    const { sourceId, mediaKey } = await sendFirstPart();

    await client.callApi(reportRefusedUploadEndpoint, { mediaKey });
    expect(await client.readSource(sourceId)).toMatchObject({
      status: 'failed',
      errorCode: 'upload_refused',
    });
  });

  test('returns to uploading when the phone resumes after a refusal', async () => {
    const { client } = fixture;
    const { sourceId, mediaKey } = await sendFirstPart();
    await client.callApi(reportRefusedUploadEndpoint, { mediaKey });

    await client.callApi(listMissingPartsEndpoint, { mediaKey });
    expect(await client.readSource(sourceId)).toMatchObject({
      status: 'uploading',
      errorCode: null,
    });
  });

  test('ignores a refusal that is reported after completion', async () => {
    const { sourceId, mediaKey } = await sendFirstPart();
    await finishUpload(mediaKey);

    await fixture.client.callApi(reportRefusedUploadEndpoint, { mediaKey });

    expect((await fixture.client.readSource(sourceId)).status).toBe('queued');
  });

  test('tells a retry from another phone that parts are missing', async () => {
    const { sourceId, mediaKey } = await sendFirstPart();
    await fixture.client.callApi(reportRefusedUploadEndpoint, { mediaKey });

    await expect(fixture.client.callApi(retrySourceEndpoint, { sourceId })).rejects.toMatchObject({
      userMessage: expect.stringContaining('the phone that added it'),
    });
  });

  test('keeps its parts for a week', async () => {
    const { sourceId } = await sendFirstPart();

    await fixture.sweepAfter(6 * DAY_MS);

    expect((await fixture.client.readSource(sourceId)).status).toBe('uploading');
    expect(await fixture.client.listObjects(sourceId)).toEqual(['original']);
  });

  test('loses its parts when abandoned, and can then start over', async () => {
    const { sourceId, mediaKey } = await sendFirstPart();

    await fixture.sweepAfter(8 * DAY_MS);
    expect((await fixture.client.readSource(sourceId)).errorCode).toBe('upload_refused');
    expect(await fixture.client.listObjects(sourceId)).toEqual([]);

    await finishUpload(mediaKey);
    expect(file.equals(await fixture.context.storage.getObject(mediaKey))).toBe(true);
  });

  test('starts over after storage has aborted it', async () => {
    const { mediaKey } = await sendFirstPart();
    await fixture.context.storage.deletePrefix('users/');
    await expect(finishUpload(mediaKey)).rejects.toMatchObject({ code: 'processing_failed' });

    await finishUpload(mediaKey);

    expect(file.equals(await fixture.context.storage.getObject(mediaKey))).toBe(true);
  });

  test.each([listMissingPartsEndpoint, completeUploadEndpoint, reportRefusedUploadEndpoint])(
    'is hidden from another user at $path',
    async (endpoint) => {
      const { mediaKey } = await fixture.client.startUpload();
      const otherClient = await fixture.createClient();

      await expect(otherClient.callApi(endpoint, { mediaKey })).rejects.toMatchObject({
        code: 'not_found',
      });
    },
  );
});
