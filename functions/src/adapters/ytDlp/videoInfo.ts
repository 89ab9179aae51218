import { CuebookError } from '@cuebook/core/errors';
import { parseLanguage, type LanguageCode, type SpokenLanguage } from '@cuebook/core/languages';
import { MAX_TITLE_LENGTH } from '@cuebook/core/limits';
import { SECOND_MS } from '@cuebook/core/time';
import { z } from 'zod';
import type { VideoMetadata } from '../../ports/videoSite';
import { createUnfinishedStreamError } from './runYtDlp';

const tracksSchema = z.record(z.string(), z.array(z.object({ ext: z.string() }))).nullish();

/** The fields of yt-dlp's `--dump-single-json` output that Cuebook reads. */
export const videoInfoSchema = z.object({
  title: z.string(),
  channel: z.string().nullish(),
  uploader: z.string().nullish(),
  thumbnail: z.string().nullish(),
  duration: z.number().nullish(),
  language: z.string().nullish(),
  live_status: z.string().nullish(),
  availability: z.string().nullish(),
  age_limit: z.number().nullish(),
  chapters: z.array(z.object({ title: z.string().nullish(), start_time: z.number() })).nullish(),
  subtitles: tracksSchema,
  automatic_captions: tracksSchema,
});
export type VideoInfo = z.infer<typeof videoInfoSchema>;

const UNFINISHED_LIVE_STATUSES = ['is_live', 'is_upcoming', 'post_live'];
const RESTRICTED_AVAILABILITIES = ['private', 'premium_only', 'subscriber_only', 'needs_auth'];
const ADULT_AGE_LIMIT = 18;

export function convertToMetadata(info: VideoInfo): VideoMetadata {
  if (UNFINISHED_LIVE_STATUSES.includes(info.live_status ?? '') || !info.duration) {
    throw createUnfinishedStreamError();
  }
  const { availability, age_limit: ageLimit } = info;
  if (
    RESTRICTED_AVAILABILITIES.includes(availability ?? '') ||
    (ageLimit ?? 0) >= ADULT_AGE_LIMIT
  ) {
    throw new CuebookError(
      'source_unavailable',
      `The video has availability ${availability} and age_limit ${ageLimit}`,
    );
  }
  return {
    title: info.title.slice(0, MAX_TITLE_LENGTH),
    channel: info.channel ?? info.uploader ?? null,
    // Bilibili lists `http:` thumbnails, which the app refuses to load.
    thumbnailUrl: info.thumbnail?.replace(/^http:/, 'https:') ?? null,
    durationSec: info.duration,
    chapters: (info.chapters ?? []).flatMap(({ title, start_time: startSec }) =>
      // yt-dlp inserts this placeholder when the first chapter starts after 0.
      title && !title.startsWith('<Untitled Chapter')
        ? [{ title: title.slice(0, MAX_TITLE_LENGTH), startMs: Math.round(startSec * SECOND_MS) }]
        : [],
    ),
  };
}

export interface CaptionTrack {
  key: string;
  language: LanguageCode;
  isAutomatic: boolean;
}

function listTracks(tracks: VideoInfo['subtitles'], isAutomatic: boolean): CaptionTrack[] {
  return Object.entries(tracks ?? {}).flatMap(([key, formats]) => {
    // Bilibili prefixes its recognized tracks with `ai-`.
    const language = parseLanguage(key.replace(/^ai-/, ''));
    const isReadable = formats.some(({ ext }) => ext === 'vtt' || ext === 'srt');
    return language && isReadable && /^[\w-]+$/.test(key) ? [{ key, language, isAutomatic }] : [];
  });
}

/**
 * The uploader's track in the spoken language, or else the site's recognition of it. Without a known
 * spoken language no track is selected, since it could be a translation.
 */
export function selectCaptionTrack(
  info: VideoInfo,
  requestedLanguage: SpokenLanguage,
): CaptionTrack | null {
  // YouTube's automatic tracks are machine translations unless their key ends in `-orig`.
  const recognizedTracks = listTracks(info.automatic_captions, true).filter(({ key }) =>
    key.endsWith('-orig'),
  );
  const siteLanguage = info.language ? parseLanguage(info.language) : recognizedTracks[0]?.language;
  const language = requestedLanguage === 'auto' ? siteLanguage : requestedLanguage;
  const uploadedTracks = listTracks(info.subtitles, false).sort(
    (a, b) => Number(a.key.startsWith('ai-')) - Number(b.key.startsWith('ai-')),
  );
  return (
    [...uploadedTracks, ...recognizedTracks].find((track) => track.language === language) ?? null
  );
}
