import { previewLinkEndpoint } from '@cuebook/core/api/sources';
import { CuebookError } from '@cuebook/core/errors';
import { describe, expect, test } from 'vitest';
import { usePipelineServer, VIDEO_URL } from '../support/pipelineServer';

const fixture = usePipelineServer();

describe('adding a link', () => {
  const mockMetadata = (fields) =>
    fixture.context.videoSite.getMetadata.mockResolvedValue({
      title: 'Rivers',
      channel: null,
      thumbnailUrl: null,
      durationSec: 600,
      chapters: [],
      ...fields,
    });

  test('previews the video without creating a source', async () => {
    const preview = await fixture.client.callApi(previewLinkEndpoint, { text: VIDEO_URL });

    expect(preview).toMatchObject({
      title: 'How rivers build land',
      durationSec: 8,
      existingSourceId: null,
    });
    expect(await fixture.client.listSources()).toEqual([]);
  });

  test('queues it under its canonical URL', async () => {
    const source = await fixture.client.addLink({ text: 'youtu.be/Rivers00001?si=tracking' });

    expect(source).toMatchObject({ status: 'queued', kind: 'link', url: VIDEO_URL });
  });

  test('charges ten minutes for ten minutes and a few milliseconds', async () => {
    mockMetadata({ durationSec: 600.04 });

    await fixture.client.addLink();
    await fixture.taskQueue.runNextTask();

    expect(await fixture.client.readUsedMinutes()).toBe(10);
  });

  test('resolves a short link to its part', async () => {
    fixture.context.videoSite.resolveShortLink.mockResolvedValue(
      'https://www.bilibili.com/video/BV1xx411c7mD?p=2',
    );

    const source = await fixture.client.addLink({
      text: '【河流-哔哩哔哩】 https://b23.tv/AbC123',
    });

    expect(source.video).toEqual({ site: 'bilibili', videoId: 'BV1xx411c7mD', part: 2 });
  });

  test('answers another form of the same link with the existing source', async () => {
    const source = await fixture.client.addLink();

    const duplicate = await fixture.client.addLink({
      text: 'https://m.youtube.com/shorts/Rivers00001',
    });

    expect(duplicate.id).toBe(source.id);
    expect(fixture.taskQueue.pendingTasks).toHaveLength(1);
  });

  test('creates one source for two simultaneous requests', async () => {
    await Promise.all([fixture.client.addLink(), fixture.client.addLink()]);

    expect(await fixture.client.listSources()).toHaveLength(1);
  });

  test('offers the existing source in the preview, even if the site has removed the video', async () => {
    const source = await fixture.client.addLink();
    fixture.context.videoSite.getMetadata.mockRejectedValue(
      new CuebookError('source_unavailable', 'Removed'),
    );

    const preview = await fixture.client.callApi(previewLinkEndpoint, { text: VIDEO_URL });

    expect(preview.existingSourceId).toBe(source.id);
  });

  test('refuses the 121st lookup of an hour without asking the site', async () => {
    const { client, context } = fixture;
    await client.callApi(previewLinkEndpoint, { text: VIDEO_URL });
    await context.firestore
      .doc(`users/${client.userId}/limits/linkLookups`)
      .update({ requestCount: 120 });

    await client.expectRefusal(client.addLink(), 'rate_limited');

    expect(context.videoSite.getMetadata).toHaveBeenCalledTimes(1);
  });

  test('shortens a long title between characters', async () => {
    mockMetadata({ title: `${'a'.repeat(299)}🌊🌊` });

    expect((await fixture.client.addLink()).title).toBe('a'.repeat(299));
  });

  test.each([
    [
      'another site',
      { text: 'https://youtube.com.example.org/watch?v=Rivers00001' },
      {},
      'unsupported_host',
    ],
    ['more than five hours', {}, { durationSec: 6 * 3600 }, 'duration_exceeded'],
    ['more minutes than are left', {}, { durationSec: 121 * 60 }, 'quota_exceeded'],
    ['a language without recognizer or captions', { sourceLang: 'de' }, {}, 'language_unsupported'],
  ])('refuses %s', (_name, fields, metadata, code) => {
    mockMetadata(metadata);
    return fixture.client.expectRefusal(fixture.client.addLink(fields), code);
  });

  test.each(['source_unavailable', 'site_blocked'])("passes on the site's %s", (code) => {
    fixture.context.videoSite.getMetadata.mockRejectedValue(new CuebookError(code, 'Refused'));
    return fixture.client.expectRefusal(fixture.client.addLink(), code);
  });

  test('admits a language that the recognizer lacks when the video has captions', async () => {
    fixture.context.videoSite.getCaptions.mockResolvedValue({ language: 'de', sentences: [] });

    expect((await fixture.client.addLink({ sourceLang: 'de' })).status).toBe('queued');
  });
});
