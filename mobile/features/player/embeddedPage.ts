import type { VideoReference } from '@cuebook/core/source';
import { SECOND_MS } from '@cuebook/core/time';
import { z } from 'zod';

/** YouTube refuses an embed without a referrer (error 153), and expects the app's ID as its host. */
const YOUTUBE_REFERRER = 'https://app.cuebook';

export const playerMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready') }),
  z.object({ type: z.literal('error') }),
  z.object({ type: z.literal('position'), seconds: z.number() }),
  z.object({ type: z.literal('playing'), isPlaying: z.boolean() }),
]);

const POST_MESSAGE =
  'const post = (message) => window.ReactNativeWebView.postMessage(JSON.stringify(message));';

// Both pages define `window.controls` with play(), pause(), seekTo(seconds) and setRate(rate).
function createYouTubeHtml(videoId: string): string {
  return `<!doctype html>
<meta name="viewport" content="width=device-width, initial-scale=1">
<style>html, body, #player { margin: 0; width: 100%; height: 100%; background: black; overflow: hidden; }</style>
<div id="player"></div>
<script>
  ${POST_MESSAGE}
  function onYouTubeIframeAPIReady() {
    const player = new YT.Player('player', {
      videoId: ${JSON.stringify(videoId)},
      playerVars: { playsinline: 1, rel: 0, fs: 0, origin: '${YOUTUBE_REFERRER}' },
      events: {
        onError: () => post({ type: 'error' }),
        onStateChange({ data }) {
          const { PLAYING, PAUSED, ENDED } = YT.PlayerState;
          if ([PLAYING, PAUSED, ENDED].includes(data)) post({ type: 'playing', isPlaying: data === PLAYING });
        },
        onReady() {
          // Seeking a video that has not started would start it, so that seek waits for play().
          let startSeconds = null;
          const hasStarted = () => ![-1, YT.PlayerState.CUED].includes(player.getPlayerState());
          window.controls = {
            play() {
              if (startSeconds !== null) player.seekTo(startSeconds, true);
              startSeconds = null;
              player.playVideo();
            },
            pause: () => player.pauseVideo(),
            seekTo(seconds) {
              if (hasStarted()) player.seekTo(seconds, true);
              else startSeconds = seconds;
            },
            setRate: (rate) => player.setPlaybackRate(rate),
          };
          setInterval(() => hasStarted() && post({ type: 'position', seconds: player.getCurrentTime() }), 250);
          post({ type: 'ready' });
        },
      },
    });
  }
</script>
<script src="https://www.youtube.com/iframe_api" onerror="post({ type: 'error' })"></script>`;
}

/** Bilibili's player has no API. This script drives its video element, and reloads to seek before one has loaded. */
const BILIBILI_SCRIPT = `(() => {
  ${POST_MESSAGE}
  const getVideo = () => document.querySelector('video');
  const url = new URL(location.href);
  window.controls = {
    play: () => getVideo()?.play(),
    pause: () => getVideo()?.pause(),
    seekTo(seconds) {
      const video = getVideo();
      if (video && video.readyState > 0) video.currentTime = seconds;
      else if (url.searchParams.get('t') !== String(Math.floor(seconds))) {
        url.searchParams.set('t', Math.floor(seconds));
        location.replace(url);
      }
    },
    setRate(rate) {
      if (getVideo()) getVideo().playbackRate = rate;
    },
  };
  document.addEventListener('timeupdate', ({ target }) => post({ type: 'position', seconds: target.currentTime }), true);
  for (const type of ['play', 'pause']) {
    document.addEventListener(type, () => post({ type: 'playing', isPlaying: type === 'play' }), true);
  }
  post({ type: 'ready' });
})(); true;`;

interface EmbeddedPage {
  source: { html: string; baseUrl: string } | { uri: string };
  script?: string;
}

/** `video.videoId` is limited to letters, digits, `-` and `_` by its schema. */
export function createEmbeddedPage(
  { site, videoId, part }: VideoReference,
  startMs: number,
): EmbeddedPage {
  if (site === 'youtube')
    return { source: { html: createYouTubeHtml(videoId), baseUrl: YOUTUBE_REFERRER } };
  const idParameter = videoId.startsWith('av') ? `aid=${videoId.slice(2)}` : `bvid=${videoId}`;
  const startSeconds = Math.floor(startMs / SECOND_MS);
  return {
    source: {
      uri: `https://player.bilibili.com/player.html?${idParameter}&p=${part}&t=${startSeconds}&danmaku=0&autoplay=0`,
    },
    script: BILIBILI_SCRIPT,
  };
}

const PLAYER_URL_PATTERN =
  /^(about:blank$|https:\/\/(app\.cuebook\/?$|www\.youtube\.com\/embed\/|player\.bilibili\.com\/|www\.bilibili\.com\/blackboard\/))/;

/** The WebView shows the site's player and nothing else. */
export function isPlayerUrl(url: string): boolean {
  return PLAYER_URL_PATTERN.test(url);
}
