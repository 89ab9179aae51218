import { CuebookError, ERROR_MESSAGES } from './errors';
import { MAX_LINK_TEXT_LENGTH } from './limits';
import type { VideoReference } from './source';
import { SECOND_MS } from './time';

/** A short link names no video until the server has followed its redirects. */
export type VideoLink = { kind: 'video'; video: VideoReference } | { kind: 'short'; url: string };

const YOUTUBE_DOMAINS = ['youtube.com', 'youtube-nocookie.com', 'youtubekids.com', 'youtu.be'];
const BILIBILI_HOSTS = [
  'bilibili.com',
  'www.bilibili.com',
  'm.bilibili.com',
  'player.bilibili.com',
];
const SHORT_LINK_HOSTS = ['b23.tv', 'www.b23.tv'];

const REJECTION_MESSAGES = {
  noLink: "That doesn't look like a link. Paste the address of a YouTube or Bilibili video.",
  unsupportedHost: ERROR_MESSAGES.unsupported_host.cause,
  tooLong: 'That text is too long. Paste just the link.',
  playlist: "That's a playlist. Open one of its videos and share that link.",
  channel: "That's a channel. Open one of its videos and share that link.",
  clip: "That's a clip. Open the full video and share that link.",
  live: "That's a live stream. Add its video once the stream has ended.",
  series: "Bilibili's series, courses and music aren't supported. Add a regular video.",
  noVideo: "This link doesn't point to a video. Check that it's complete.",
} as const;

function createRejection(reason: keyof typeof REJECTION_MESSAGES): CuebookError {
  return new CuebookError('unsupported_host', `Link text rejected: ${reason}`, {
    userMessage: REJECTION_MESSAGES[reason],
  });
}

function isInDomain(hostname: string, domain: string): boolean {
  return hostname === domain || hostname.endsWith(`.${domain}`);
}

/** The URLs inside share text. Quotes, brackets and non-ASCII characters delimit them. */
function extractUrls(text: string): URL[] {
  const tokens = text.replace(/[\u200b-\u200f\ufeff]/g, '').split(/[^!#-&*-;=?-Z_a-z~]+/);
  return tokens.flatMap((token) => {
    const address = token.replace(/^[^/]*?(?=https?:\/\/)/i, '').replace(/[.,;:!?*]+$/, '');
    const hasScheme = /^https?:\/\//i.test(address);
    if (!hasScheme && !/^[\w@-]+(\.[\w@-]+)*\.[a-z]{2,}([/?:]|$)/i.test(address)) return [];
    const absoluteAddress = hasScheme ? address : `https://${address}`;
    return URL.canParse(absoluteAddress) ? [new URL(absoluteAddress.replaceAll('&amp;', '&'))] : [];
  });
}

function parseYouTubeUrl({ hostname, pathname, searchParams }: URL): VideoLink {
  if (/^\/(playlist|embed\/videoseries)\b/.test(pathname)) throw createRejection('playlist');
  if (/^\/embed\/live_stream\b|.\/live\/?$/.test(pathname)) throw createRejection('live');
  if (/^\/(@|(channel|c|user)\/)/.test(pathname)) throw createRejection('channel');
  if (pathname.startsWith('/clip/')) throw createRejection('clip');

  const pathPattern = isInDomain(hostname, 'youtu.be')
    ? /^\/([^/&]+)/
    : /^\/(?:shorts|live|embed|watch|v|e)\/([^/&]+)/;
  const videoId = pathPattern.exec(pathname)?.[1] ?? searchParams.get('v')?.split('?')[0] ?? '';
  if (!/^[\w-]{11}$/.test(videoId)) {
    throw createRejection(videoId === '' && searchParams.has('list') ? 'playlist' : 'noVideo');
  }
  return { kind: 'video', video: { site: 'youtube', videoId, part: 1 } };
}

/** Bilibili's BV identifier is a fixed base-58 encoding of the numeric av identifier. */
function encodeBvId(avNumber: string): string {
  const alphabet = 'FcwAPNKTMug3GV5Lj7EJnHpWsx4tb8haYeviqBz6rkCy12mUSDQX9RdoZf';
  const digitExponents = [2n, 4n, 6n, 5n, 7n, 3n, 8n, 1n, 0n];
  const value = ((1n << 51n) | BigInt(avNumber)) ^ 23442827791579n;
  const digits = digitExponents.map((exponent) => Number((value / 58n ** exponent) % 58n));
  return `BV1${digits.map((digit) => alphabet.charAt(digit)).join('')}`;
}

/** Returns the BV form, so that both identifiers of a video give the same reference. */
function parseBilibiliId(value: string): string | null {
  if (/^bv1[0-9a-z]{9}$/i.test(value)) return `BV${value.slice(2)}`;
  return /^av[1-9]\d{0,14}$/i.test(value) ? encodeBvId(value.slice(2)) : null;
}

function parseBilibiliUrl({ hostname, pathname, searchParams }: URL): VideoLink {
  if (hostname === 'space.bilibili.com' || pathname.startsWith('/space/')) {
    throw createRejection('channel');
  }
  if (hostname === 'live.bilibili.com') throw createRejection('live');
  if (/^\/(bangumi|cheese|audio)\//.test(pathname)) throw createRejection('series');

  const isShortLink = SHORT_LINK_HOSTS.includes(hostname);
  if (!isShortLink && !BILIBILI_HOSTS.includes(hostname)) throw createRejection('noVideo');
  const pathId = /^\/(?:(?:s\/)?video\/)?(\w+)(?:\.html)?\/?$/.exec(pathname)?.[1] ?? '';
  const videoId =
    parseBilibiliId(pathId) ??
    parseBilibiliId(searchParams.get('bvid') ?? `av${searchParams.get('aid')}`);
  if (videoId) {
    const partText = searchParams.get('p') ?? searchParams.get('page') ?? '';
    const part = /^[1-9]\d{0,3}$/.test(partText) ? Number(partText) : 1;
    return { kind: 'video', video: { site: 'bilibili', videoId, part } };
  }
  if (isShortLink && pathId) return { kind: 'short', url: `https://b23.tv/${pathId}` };
  throw createRejection(/^\/(list|medialist)\//.test(pathname) ? 'playlist' : 'noVideo');
}

function getSite(url: URL): VideoReference['site'] | null {
  if (url.username !== '' || url.password !== '' || url.port !== '') return null;
  if (YOUTUBE_DOMAINS.some((domain) => isInDomain(url.hostname, domain))) return 'youtube';
  const isBilibili =
    isInDomain(url.hostname, 'bilibili.com') || SHORT_LINK_HOSTS.includes(url.hostname);
  return isBilibili ? 'bilibili' : null;
}

/**
 * Reads the first YouTube or Bilibili link in pasted or shared text.
 * Throws `unsupported_host` with a user message that names the cause.
 */
export function parseVideoLink(text: string): VideoLink {
  if (text.length > MAX_LINK_TEXT_LENGTH) throw createRejection('tooLong');
  const urls = extractUrls(text);
  const siteUrls = urls.filter((url) => getSite(url) !== null);
  // A title in share text may mention a bare host name before the link.
  const url = siteUrls.find(({ pathname }) => pathname !== '/') ?? siteUrls[0];
  if (!url) throw createRejection(urls.length === 0 ? 'noLink' : 'unsupportedHost');
  return getSite(url) === 'youtube' ? parseYouTubeUrl(url) : parseBilibiliUrl(url);
}

/** The canonical page of `video`, which starts playback at `timeMs`. */
export function getWatchUrl({ site, videoId, part }: VideoReference, timeMs = 0): string {
  const seconds = Math.floor(timeMs / SECOND_MS);
  if (site === 'youtube') {
    return `https://www.youtube.com/watch?v=${videoId}${seconds > 0 ? `&t=${seconds}s` : ''}`;
  }
  return `https://www.bilibili.com/video/${videoId}?p=${part}${seconds > 0 ? `&t=${seconds}` : ''}`;
}
