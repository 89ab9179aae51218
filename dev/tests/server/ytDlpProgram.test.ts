import { createYtDlpVideoSite } from '@cuebook/functions/adapters/ytDlp/ytDlpVideoSite';
import { execa } from 'execa';
import express from 'express';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

const VIDEO = { site: 'youtube', videoId: 'aB3-dE_6gH9', part: 1 };
const isInstalled = !(await execa('yt-dlp', ['--version'], { reject: false })).failed;

/** Replaces the trailing `-- <url>` with an info file, so that yt-dlp contacts loopback only. */
const WRAPPER_PROGRAM = `#!/usr/bin/env bash
if [ "\${*: -2:1}" = -- ]; then set -- "\${@:1:$#-2}" --load-info-json "$(dirname "$0")/info.json"; fi
exec yt-dlp --proxy '' "$@"
`;

describe.skipIf(!isInstalled)('the adapter with the installed yt-dlp', () => {
  let directory, server, site;

  /** Each format's body is its ID. The file has no `webpage_url`, which yt-dlp would fall back to. */
  async function writeInfo(mediaDirectory = 'media') {
    const origin = `http://127.0.0.1:${server.address().port}`;
    const createFormat = (id, fields) => ({
      format_id: id,
      url: `${origin}/${mediaDirectory}/${id}`,
      ext: 'mp4',
      ...fields,
    });
    const audio = { vcodec: 'none', acodec: 'mp4a.40.2' };
    const video = { vcodec: 'avc1.4d401f', acodec: 'none' };
    const info = {
      id: VIDEO.videoId,
      extractor: 'youtube',
      title: 'Photosynthesis',
      duration: 600,
      chapters: [{ title: 'Light', start_time: 0, end_time: 600 }],
      formats: [
        createFormat('audio-original', { ...audio, abr: 128, language_preference: 10 }),
        createFormat('audio-dubbed', { ...audio, abr: 96, language_preference: -1 }),
        createFormat('360p', { ...video, width: 640, height: 360 }),
        createFormat('720p', { ...video, width: 1280, height: 720 }),
        createFormat('720p-av1', { ...video, vcodec: 'av01.0.05M.08', width: 1280, height: 720 }),
        createFormat('2160p', { ...video, width: 3840, height: 2160 }),
      ],
      subtitles: {
        'zh-Hans': [{ ext: 'srt', data: '1\n00:00:01,000 --> 00:00:02,000\n你好。\n' }],
      },
      automatic_captions: { 'en-orig': [{ ext: 'vtt', url: `${origin}/captions` }] },
    };
    await writeFile(join(directory, 'info.json'), JSON.stringify(info));
  }

  beforeAll(async () => {
    server = express()
      .get('/media/:id', (request, response) => response.send(request.params.id))
      .get('/limited/:id', (_request, response) => response.sendStatus(429))
      .get('/captions', (_request, response) =>
        response.send('WEBVTT\n\n00:01.000 --> 00:02.000\nHello.\n'),
      )
      .listen(0, '127.0.0.1');
    await once(server, 'listening');
    directory = await mkdtemp(join(tmpdir(), 'yt-dlp-'));
    const ytDlpPath = join(directory, 'wrapper');
    await writeFile(ytDlpPath, WRAPPER_PROGRAM, { mode: 0o755 });
    site = createYtDlpVideoSite({ ytDlpPath });
  });

  afterAll(async () => {
    server.close();
    await rm(directory, { recursive: true });
  });

  test('reads metadata', async () => {
    await writeInfo();
    expect(await site.getMetadata(VIDEO)).toMatchObject({
      durationSec: 600,
      chapters: [{ title: 'Light', startMs: 0 }],
    });
  });

  test.each([
    ['auto', 'Hello.'],
    ['zh', '你好。'],
  ])('downloads the captions for the language %s', async (language, expectedText) => {
    await writeInfo();
    expect((await site.getCaptions(VIDEO, language)).sentences[0].text).toBe(expectedText);
  });

  test.each([
    ['audio', 'audio-original'],
    ['video', '720p'],
  ])('selects the %s format %s', async (track, formatId) => {
    await writeInfo();
    expect(await text(site.downloadTrack(VIDEO, track))).toBe(formatId);
  });

  test('reports HTTP 429 during a download as site_blocked', async () => {
    await writeInfo('limited');
    await expect(text(site.downloadTrack(VIDEO, 'audio'))).rejects.toMatchObject({
      code: 'site_blocked',
    });
  });
});
