import { describe, expect, test } from 'vitest';
import { convertToMetadata, selectCaptionTrack } from './videoInfo';

const VTT = [{ ext: 'json3' }, { ext: 'vtt' }];
const INFO = { title: 'Photosynthesis', duration: 600 };

describe('convertToMetadata', () => {
  test('reads a Bilibili video, which has no live status', () => {
    const info = { ...INFO, uploader: '生物课', thumbnail: 'http://i0.hdslb.com/cover.jpg' };
    expect(convertToMetadata(info)).toMatchObject({
      channel: '生物课',
      thumbnailUrl: 'https://i0.hdslb.com/cover.jpg',
    });
  });

  test('omits the placeholder chapter', () => {
    const chapters = [
      { title: '<Untitled Chapter 1>', start_time: 0 },
      { title: 'Light', start_time: 61.5 },
    ];
    expect(convertToMetadata({ ...INFO, chapters }).chapters).toEqual([
      { title: 'Light', startMs: 61_500 },
    ]);
  });

  test('accepts the recording of a finished stream', () => {
    expect(convertToMetadata({ ...INFO, live_status: 'was_live' }).durationSec).toBe(600);
  });

  test.each(['is_live', 'is_upcoming', 'post_live'])('rejects a stream that %s', (status) => {
    expect(() => convertToMetadata({ ...INFO, live_status: status })).toThrow(
      expect.objectContaining({ userMessage: expect.stringContaining("hasn't ended") }),
    );
  });

  test.each([{ age_limit: 18 }, { availability: 'subscriber_only' }])('rejects %j', (fields) => {
    expect(() => convertToMetadata({ ...INFO, ...fields })).toThrow(
      expect.objectContaining({ code: 'source_unavailable' }),
    );
  });
});

describe('selectCaptionTrack', () => {
  const automaticCaptions = { de: VTT, en: VTT, 'en-orig': VTT };

  test("prefers the uploader's track in the spoken language", () => {
    const subtitles = { es: VTT, 'en-GB': VTT };
    const info = { ...INFO, subtitles, automatic_captions: automaticCaptions };
    expect(selectCaptionTrack(info, 'auto')?.key).toBe('en-GB');
  });

  test('takes the original among automatic tracks', () => {
    expect(selectCaptionTrack({ ...INFO, automatic_captions: automaticCaptions }, 'auto')).toEqual({
      key: 'en-orig',
      language: 'en',
      isAutomatic: true,
    });
  });

  test("takes the video's language when dubbed tracks have originals too", () => {
    const info = {
      ...INFO,
      language: 'en-US',
      automatic_captions: { 'de-orig': VTT, 'en-orig': VTT },
    };
    expect(selectCaptionTrack(info, 'auto')?.key).toBe('en-orig');
  });

  test('takes no machine translation', () => {
    expect(selectCaptionTrack({ ...INFO, automatic_captions: automaticCaptions }, 'de')).toBeNull();
  });

  test('takes no track while the spoken language is unknown', () => {
    expect(selectCaptionTrack({ ...INFO, subtitles: { zh: VTT } }, 'auto')).toBeNull();
  });

  test("prefers Bilibili's uploaded track to its recognized track and viewer comments", () => {
    const srt = [{ ext: 'srt' }];
    const subtitles = { danmaku: [{ ext: 'xml' }], 'ai-zh': srt, 'zh-Hans': srt };
    expect(selectCaptionTrack({ ...INFO, subtitles }, 'zh')?.key).toBe('zh-Hans');
  });
});
