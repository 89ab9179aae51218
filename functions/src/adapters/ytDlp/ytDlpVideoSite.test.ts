import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { createYtDlpVideoSite } from './ytDlpVideoSite';

const VIDEO = { site: 'youtube', videoId: '-B3-dE_6gH9', part: 1 };
const INFO = {
  id: VIDEO.videoId,
  title: 'Photosynthesis',
  channel: 'Open Biology',
  duration: 600,
  live_status: 'not_live',
  availability: 'public',
  age_limit: 0,
  chapters: null,
  subtitles: {},
  automatic_captions: { 'en-orig': [{ ext: 'vtt', url: 'https://captions.invalid' }] },
};

/** Records its arguments, writes `captions` into the `--paths` directory, and replays the rest. */
const FAKE_PROGRAM = `#!/bin/sh
cd "$(dirname "$0")"
printf '%s\\n' "$@" > arguments
while [ $# -gt 0 ]; do
  if [ "$1" = --paths ]; then cat > /dev/null; cp captions "$2/captions.vtt"; exit; fi
  shift
done
cat stdout; cat stderr >&2; exit "$(cat exitCode)"
`;

let directory;
beforeEach(async () => {
  directory = await mkdtemp(join(tmpdir(), 'fake-yt-dlp-'));
});
afterEach(() => rm(directory, { recursive: true }));

async function createSite(output = {}) {
  const files = { stdout: JSON.stringify(INFO), stderr: '', exitCode: 0, captions: '', ...output };
  for (const [name, content] of Object.entries(files)) {
    await writeFile(join(directory, name), String(content));
  }
  const ytDlpPath = join(directory, 'yt-dlp');
  await writeFile(ytDlpPath, FAKE_PROGRAM, { mode: 0o755 });
  return createYtDlpVideoSite({ ytDlpPath });
}

test('reads metadata', async () => {
  const site = await createSite();
  expect(await site.getMetadata(VIDEO)).toEqual({
    title: 'Photosynthesis',
    channel: 'Open Biology',
    thumbnailUrl: null,
    durationSec: 600,
    chapters: [],
  });
});

test('requests the part of a Bilibili video by its canonical URL', async () => {
  const site = await createSite();
  await site.getMetadata({ site: 'bilibili', videoId: 'BV17x411w7KC', part: 2 });
  expect(await readFile(join(directory, 'arguments'), 'utf8')).toContain(
    '\n--\nhttps://www.bilibili.com/video/BV17x411w7KC?p=2\n',
  );
});

test.each([
  ["Private video. Sign in if you've been granted access to this video", 'source_unavailable'],
  ['Sign in to confirm your age. This video may be inappropriate', 'source_unavailable'],
  ['Video unavailable. This video has been removed by the uploader', 'source_unavailable'],
  ['The uploader has not made this video available in your country', 'source_unavailable'],
  ['This live event will begin in 3 hours.', 'source_unavailable'],
  ['This video may be deleted or geo-restricted.', 'source_unavailable'],
  ['This is a supporter-only video', 'source_unavailable'],
  ['This video is for premium members only', 'source_unavailable'],
  ['Sign in to confirm you’re not a bot.', 'site_blocked'],
  ["Video unavailable. This content isn't available, try again later.", 'site_blocked'],
  ['Unable to download webpage: HTTP Error 412: Precondition Failed', 'site_blocked'],
  ['Unable to download webpage: HTTP Error 429: Too Many Requests', 'site_blocked'],
  ['You have exceeded the rate limit.', 'site_blocked'],
])('classifies "%s" as %s', async (message, code) => {
  const site = await createSite({ stderr: `ERROR: [site] id: ${message}`, exitCode: 1 });
  await expect(site.getMetadata(VIDEO)).rejects.toMatchObject({ code });
});

test('classifies by the error, not by earlier warnings', async () => {
  const stderr = 'WARNING: HTTP Error 429. Retrying\nERROR: [youtube] id: Private video';
  const site = await createSite({ stderr, exitCode: 1 });
  await expect(site.getMetadata(VIDEO)).rejects.toMatchObject({ code: 'source_unavailable' });
});

test('does not report source_unavailable for a format that yt-dlp cannot get', async () => {
  const stderr = 'ERROR: [youtube] id: Requested format is not available.';
  const site = await createSite({ stderr, exitCode: 1 });
  await expect(site.getMetadata(VIDEO)).rejects.toMatchObject({ name: 'ExecaError' });
});

test('rejects a video of which only the preview is served', async () => {
  const stderr = 'WARNING: This is a supporter-only video, only the preview will be extracted';
  const site = await createSite({ stderr });
  await expect(site.getMetadata(VIDEO)).rejects.toMatchObject({ code: 'source_unavailable' });
});

test('returns captions as sentences', async () => {
  const site = await createSite({ captions: 'WEBVTT\n\n00:01.000 --> 00:02.000\nHello.' });
  expect(await site.getCaptions(VIDEO, 'auto')).toEqual({
    language: 'en',
    sentences: [{ startMs: 1000, endMs: 2000, text: 'Hello.' }],
  });
});

test('returns no captions when the site serves an empty track', async () => {
  const site = await createSite({ captions: '' });
  expect(await site.getCaptions(VIDEO, 'auto')).toBeNull();
});

test('streams a track', async () => {
  const site = await createSite({ stdout: 'media bytes' });
  expect(await text(site.downloadTrack(VIDEO, 'audio'))).toBe('media bytes');
});

test('fails the stream when a download is interrupted', async () => {
  const site = await createSite({ stdout: 'media', stderr: 'ERROR: HTTP Error 429', exitCode: 1 });
  await expect(text(site.downloadTrack(VIDEO, 'video'))).rejects.toMatchObject({
    code: 'site_blocked',
  });
});
