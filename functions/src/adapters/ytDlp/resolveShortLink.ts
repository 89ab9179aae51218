import { CuebookError } from '@cuebook/core/errors';
import { getWatchUrl, parseVideoLink } from '@cuebook/core/links';

const MAX_REDIRECT_COUNT = 3;
const REQUEST_TIMEOUT_MS = 10_000;

async function readRedirectTarget(url: string): Promise<string> {
  const response = await fetch(url, {
    redirect: 'manual',
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  }).catch((error: unknown) => {
    throw new CuebookError('site_blocked', 'Short link request failed', { cause: error });
  });
  await response.body?.cancel();
  const location = response.headers.get('Location');
  if (location) return new URL(location, url).href;

  const message = `Short link answered HTTP ${response.status} without a Location header`;
  if (response.ok || response.status === 404) {
    throw new CuebookError('source_unavailable', message, {
      userMessage: 'This short link no longer works. Open the video and share it again.',
    });
  }
  throw new CuebookError('site_blocked', message);
}

/** Every hop passes `parseVideoLink`, so only URLs that it rebuilt for the short link host are requested. */
export async function resolveShortLink(url: string): Promise<string> {
  let link = parseVideoLink(url);
  for (let redirectCount = 0; link.kind === 'short'; redirectCount += 1) {
    if (redirectCount === MAX_REDIRECT_COUNT) {
      throw new CuebookError(
        'source_unavailable',
        `Short link exceeds ${MAX_REDIRECT_COUNT} redirects`,
      );
    }
    link = parseVideoLink(await readRedirectTarget(link.url));
  }
  return getWatchUrl(link.video);
}
