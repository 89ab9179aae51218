import { setRecordingActive } from './audioFocus';
import { createEmbeddedPage, isPlayerUrl } from './embeddedPage';
import { createPlayback } from './playback';

function createAttachedPlayback() {
  const playback = createPlayback(60_000);
  const controls = { play: jest.fn(), pause: jest.fn(), seekTo: jest.fn(), setRate: jest.fn() };
  playback.attachPlayer(controls);
  return { playback, controls };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => setRecordingActive(false));

describe('playback', () => {
  test('applies commands given before the player was ready', () => {
    const playback = createPlayback(60_000);
    const controls = { play: jest.fn(), pause: jest.fn(), seekTo: jest.fn(), setRate: jest.fn() };
    playback.playFrom(12_000);

    playback.attachPlayer(controls);

    expect(controls.seekTo).toHaveBeenCalledWith(12_000);
    expect(controls.play).toHaveBeenCalled();
  });

  test('ignores the old position that a player reports just after a seek', () => {
    const { playback } = createAttachedPlayback();
    playback.seekTo(30_000);

    playback.reportPosition(2000);

    expect(playback.store.getState().positionMs).toBe(30_000);
  });

  test('limits a skip to the start of the media', () => {
    const { playback, controls } = createAttachedPlayback();

    playback.skipBy(-15_000);

    expect(controls.seekTo).toHaveBeenCalledWith(0);
  });

  test('returns to the start of a repeated range at its end', () => {
    const { playback, controls } = createAttachedPlayback();
    playback.setRepeatRange({ startMs: 6000, endMs: 12_000 });
    jest.advanceTimersByTime(6000);

    playback.reportPosition(12_100);

    expect(controls.seekTo).toHaveBeenCalledWith(6000);
  });

  test('ends the repetition on a seek outside the range', () => {
    const { playback } = createAttachedPlayback();
    playback.setRepeatRange({ startMs: 6000, endMs: 12_000 });

    playback.seekTo(30_000);

    expect(playback.store.getState().repeatRange).toBeNull();
  });

  test('pauses the other player', () => {
    const original = createAttachedPlayback();
    const podcast = createAttachedPlayback();
    original.playback.play();

    podcast.playback.play();

    expect(original.controls.pause).toHaveBeenCalled();
  });

  test('does not play during a recording', () => {
    const { playback, controls } = createAttachedPlayback();
    setRecordingActive(true);

    playback.play();

    expect(controls.play).not.toHaveBeenCalled();
  });
});

describe('embedded page', () => {
  test('opens the linked part of a Bilibili video at the given time', () => {
    const { source } = createEmbeddedPage(
      { site: 'bilibili', videoId: 'BV1xx411c7mD', part: 2 },
      252_000,
    );

    expect(source.uri).toContain('bvid=BV1xx411c7mD&p=2&t=252');
  });

  test.each([
    'https://www.youtube.com/watch?v=abcdefghijk',
    'https://player.bilibili.com.example.org/',
    'https://app.cuebook.example.org',
    'intent://open',
  ])('refuses navigation to %s', (url) => {
    expect(isPlayerUrl(url)).toBe(false);
  });
});
