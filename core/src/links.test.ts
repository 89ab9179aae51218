import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { CuebookError } from './errors';
import { getWatchUrl, parseVideoLink } from './links';

const YOUTUBE_VIDEO = { site: 'youtube', videoId: 'aB3-dE_6gH9', part: 1 };
const BILIBILI_VIDEO = { site: 'bilibili', videoId: 'BV17x411w7KC', part: 1 };
const PROPERTY_OPTIONS = { seed: 1, numRuns: 300 };

function getRejection(text) {
  try {
    return parseVideoLink(text);
  } catch (error) {
    return { code: error.code, userMessage: error.userMessage };
  }
}

const videoArbitrary = fc.oneof(
  fc.record({
    site: fc.constant('youtube'),
    videoId: fc.stringMatching(/^[\w-]{11}$/),
    part: fc.constant(1),
  }),
  fc.record({
    site: fc.constant('bilibili'),
    videoId: fc.stringMatching(/^BV1[0-9A-Za-z]{9}$/),
    part: fc.integer({ min: 1, max: 999 }),
  }),
);

describe('parseVideoLink', () => {
  test.each([
    'https://www.youtube.com/watch?v=aB3-dE_6gH9',
    'https://www.youtube.com/watch?app=desktop&v=aB3-dE_6gH9&t=42s',
    'https://www.youtube.com/watch?v=aB3-dE_6gH9&list=PL123&index=4',
    'https://www.youtube.com/watch?feature=share&amp;v=aB3-dE_6gH9',
    'https://www.youtube.com/watch_popup?v=aB3-dE_6gH9',
    'https://youtu.be/aB3-dE_6gH9?si=tracking&utm_source=share',
    'https://youtu.be/aB3-dE_6gH9&t=10',
    'https://youtube.com/shorts/aB3-dE_6gH9?feature=share',
    'https://www.youtube.com/live/aB3-dE_6gH9',
    'https://www.youtube.com/embed/aB3-dE_6gH9?list=PL123',
    'https://www.youtube-nocookie.com/embed/aB3-dE_6gH9',
    'https://www.youtubekids.com/watch?v=aB3-dE_6gH9',
    'http://www.youtube.com/v/aB3-dE_6gH9',
    'https://www.youtube.com/e/aB3-dE_6gH9',
    'https://m.youtube.com/watch?v=aB3-dE_6gH9#t=1m',
    'https://music.youtube.com/watch?v=aB3-dE_6gH9',
    'youtu.be/aB3-dE_6gH9',
    'HTTPS://WWW.YOUTUBE.COM/watch?v=aB3-dE_6gH9',
    '  \u200bYoutu.be/aB3-dE_6gH9\n',
    'Watch "Node.js on youtube.com" (https://youtu.be/aB3-dE_6gH9).',
    'Link:https://youtu.be/aB3-dE_6gH9, see you',
    '[Lecture](https://youtu.be/aB3-dE_6gH9)',
    '<iframe src="https://www.youtube.com/embed/aB3-dE_6gH9"></iframe>',
    'Slides: https://example.org/slides Video: https://youtu.be/aB3-dE_6gH9',
  ])('recognizes the YouTube video in %j', (text) => {
    expect(parseVideoLink(text)).toEqual({ kind: 'video', video: YOUTUBE_VIDEO });
  });

  test.each([
    'https://www.bilibili.com/video/BV17x411w7KC/?spm_id_from=333.1007&vd_source=abc',
    'bilibili.com/video/bv17x411w7KC',
    'https://m.bilibili.com/video/BV17x411w7KC?p=1',
    'https://www.bilibili.com/video/av170001',
    'https://www.bilibili.com/festival/2027?bvid=BV17x411w7KC',
    'https://player.bilibili.com/player.html?aid=170001',
    'https://b23.tv/BV17x411w7KC',
    '【光合作用】https://www.bilibili.com/video/BV17x411w7KC，快来看',
  ])('recognizes the Bilibili video in %j', (text) => {
    expect(parseVideoLink(text)).toEqual({ kind: 'video', video: BILIBILI_VIDEO });
  });

  test('keeps the part of a Bilibili video', () => {
    const { video } = parseVideoLink('https://www.bilibili.com/video/BV17x411w7KC?p=2');
    expect(video.part).toBe(2);
  });

  test('returns the short link in share text without its parameters', () => {
    expect(parseVideoLink('【Title-哔哩哔哩】 http://B23.tv/AbC123?share_medium=ios')).toEqual({
      kind: 'short',
      url: 'https://b23.tv/AbC123',
    });
  });

  test.each([
    'https://vimeo.com/123456',
    'https://youtube.com.example.org/watch?v=aB3-dE_6gH9',
    'youtube.com.example.org',
    'https://youtube.com@example.org/watch?v=aB3-dE_6gH9',
    'youtube.com@example.org',
    'https://notyoutube.com/watch?v=aB3-dE_6gH9',
    'https://youtube.com:8443/watch?v=aB3-dE_6gH9',
    'https://example.org/?next=https://youtu.be/aB3-dE_6gH9',
    'example.org/?next=https://youtu.be/aB3-dE_6gH9',
    'https://www.bilibili.tv/video/123',
  ])('rejects the host of %j', (text) => {
    expect(getRejection(text)).toEqual({
      code: 'unsupported_host',
      userMessage: "This site isn't supported yet.",
    });
  });

  test.each([
    ['https://www.youtube.com/playlist?list=PL123', 'playlist'],
    ['https://www.youtube.com/watch?list=PL123', 'playlist'],
    ['https://www.youtube.com/embed/videoseries?list=PL123', 'playlist'],
    ['https://www.bilibili.com/list/ml123', 'playlist'],
    ['https://www.youtube.com/@biology/videos', 'channel'],
    ['https://www.youtube.com/channel/UC123', 'channel'],
    ['https://space.bilibili.com/123', 'channel'],
    ['https://www.youtube.com/clip/Ugkx123', 'clip'],
    ['https://www.youtube.com/embed/live_stream?channel=UC123', 'live stream'],
    ['https://www.youtube.com/@biology/live', 'live stream'],
    ['https://live.bilibili.com/123', 'live stream'],
    ['https://www.bilibili.com/bangumi/play/ep123', 'series'],
    ['https://www.bilibili.com/cheese/play/ep123', 'courses'],
    ['https://youtu.be/aB3-dE', "Check that it's complete"],
    ['youtube.com', "doesn't point to a video"],
    ['photosynthesis lecture', "doesn't look like a link"],
    ['', "doesn't look like a link"],
  ])('names the cause for %j', (text, cause) => {
    expect(getRejection(text).userMessage).toContain(cause);
  });

  test('rejects text beyond the length limit', () => {
    expect(getRejection('a'.repeat(2001)).userMessage).toContain('too long');
  });

  test('reads back every watch URL from surrounding text', () => {
    const wordsArbitrary = fc.stringMatching(/^[a-z 【】视频]{0,30}$/);
    fc.assert(
      fc.property(videoArbitrary, fc.nat(18_000_000), wordsArbitrary, (video, timeMs, words) => {
        const text = `${words} ${getWatchUrl(video, timeMs)} ${words}`;
        expect(parseVideoLink(text)).toEqual({ kind: 'video', video });
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('rejects arbitrary text and URLs with a CuebookError', () => {
    fc.assert(
      fc.property(fc.oneof(fc.string({ unit: 'binary' }), fc.webUrl()), (text) => {
        expect(() => parseVideoLink(text)).toThrow(CuebookError);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('getWatchUrl', () => {
  test('starts a YouTube video at whole seconds', () => {
    expect(getWatchUrl(YOUTUBE_VIDEO, 252_900)).toBe(
      'https://www.youtube.com/watch?v=aB3-dE_6gH9&t=252s',
    );
  });

  test('names the part of a Bilibili video', () => {
    expect(getWatchUrl({ ...BILIBILI_VIDEO, part: 2 }, 252_000)).toBe(
      'https://www.bilibili.com/video/BV17x411w7KC?p=2&t=252',
    );
  });
});
