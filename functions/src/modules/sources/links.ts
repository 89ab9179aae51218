import type { addLinkEndpoint, previewLinkEndpoint } from '@cuebook/core/api/sources';
import { CuebookError } from '@cuebook/core/errors';
import type { SpokenLanguage } from '@cuebook/core/languages';
import { MAX_TITLE_LENGTH } from '@cuebook/core/limits';
import { getWatchUrl, parseVideoLink } from '@cuebook/core/links';
import type { SourceAddress } from '@cuebook/core/paths';
import { SITE_NAMES, type Source, type VideoReference } from '@cuebook/core/source';
import type { z } from 'zod';
import type { ServerContext } from '../../context';
import type { VideoMetadata } from '../../ports/videoSite';
import type { Caller } from '../../runtime/serverModule';
import {
  assertLanguageRecognizable,
  canRecognizeLanguage,
  normalizeDurationSec,
} from '../pipeline/requirements';
import { createRun } from '../pipeline/run';
import { admitRuns, createQueuedRun } from '../pipeline/runQueue';
import { countRequest, getLimitReference } from '../usage/requestLimits';
import { assertMinutesAvailable, assertTranslationAvailable } from './admission';
import { buildSource, findCreatedSource, findLinkedSource, saveNewSource } from './createSource';

/** With `MAX_TITLE_LENGTH`, keeps the run document below 1 MiB. */
const MAX_CHAPTER_COUNT = 500;
/** Previews and additions together. The sites block an address that sends too many requests. */
const MAX_HOURLY_LOOKUP_COUNT = 120;

type AddLinkRequest = z.output<typeof addLinkEndpoint.request>;

async function resolveVideo(
  context: ServerContext,
  userId: string,
  text: string,
): Promise<VideoReference> {
  const link = parseVideoLink(text);
  await countRequest(context, {
    reference: getLimitReference(context, userId, 'linkLookups'),
    maxRequestCount: MAX_HOURLY_LOOKUP_COUNT,
    refusalMessage: "That's a lot of links in one hour.",
  });
  const finalLink =
    link.kind === 'short'
      ? parseVideoLink(await context.videoSite.resolveShortLink(link.url))
      : link;
  if (finalLink.kind === 'video') return finalLink.video;
  throw new CuebookError('unsupported_host', 'Short link resolves to another short link');
}

/** Never splits a surrogate pair. */
function truncateTitle(title: string): string {
  return title
    .trim()
    .slice(0, MAX_TITLE_LENGTH)
    .replace(/\p{Surrogate}$/u, '');
}

/** The site's metadata within Cuebook's limits. Throws `duration_exceeded`. */
async function readMetadata(context: ServerContext, video: VideoReference): Promise<VideoMetadata> {
  const metadata = await context.videoSite.getMetadata(video);
  return {
    ...metadata,
    title: truncateTitle(metadata.title) || `${SITE_NAMES[video.site]} video`,
    durationSec: normalizeDurationSec(metadata.durationSec),
    chapters: metadata.chapters
      .slice(0, MAX_CHAPTER_COUNT)
      .map(({ title, startMs }) => ({ title: truncateTitle(title), startMs })),
  };
}

export async function previewLink(
  context: ServerContext,
  { userId }: Caller,
  { text }: { text: string },
): Promise<z.input<typeof previewLinkEndpoint.response>> {
  const video = await resolveVideo(context, userId, text);
  const existingSource = await findLinkedSource(context, userId, getWatchUrl(video));
  if (existingSource) {
    // The notes stay reachable when the site has removed the video or blocks the server.
    const { id, title, durationSec } = existingSource;
    return { video, title, channel: null, thumbnailUrl: null, durationSec, existingSourceId: id };
  }
  const { title, channel, thumbnailUrl, durationSec } = await readMetadata(context, video);
  return { video, title, channel, thumbnailUrl, durationSec, existingSourceId: null };
}

async function assertTranscribable(
  context: ServerContext,
  video: VideoReference,
  language: SpokenLanguage,
): Promise<void> {
  if (canRecognizeLanguage(context, language)) return;
  const captions = await context.videoSite.getCaptions(video, language);
  if (!captions) assertLanguageRecognizable(context, language);
}

async function createLinkSource(
  context: ServerContext,
  address: SourceAddress,
  request: AddLinkRequest,
): Promise<Source> {
  const video = await resolveVideo(context, address.userId, request.text);
  const url = getWatchUrl(video);
  const existingSource = await findLinkedSource(context, address.userId, url);
  if (existingSource) return existingSource;

  assertTranslationAvailable(context, request);
  const { title, durationSec, chapters } = await readMetadata(context, video);
  await assertMinutesAvailable(context, address.userId, durationSec);
  await assertTranscribable(context, video, request.sourceLang);

  const source = buildSource(context, address, request, {
    kind: 'link',
    title,
    url,
    video,
    mimeType: 'video/mp4',
    durationSec,
    status: 'queued',
    stepsDone: ['upload'],
  });
  return saveNewSource(
    context,
    source,
    createQueuedRun(context, { ...createRun(address), chapters }),
  );
}

export async function addLink(
  context: ServerContext,
  { userId }: Caller,
  request: AddLinkRequest,
): Promise<{ source: Source }> {
  const address = { userId, sourceId: request.sourceId };
  const source =
    (await findCreatedSource(context, address)) ??
    (await createLinkSource(context, address, request));
  await admitRuns(context, userId);
  return { source };
}
