import type { LanguageCode, SpokenLanguage } from '@cuebook/core/languages';
import type { VideoReference } from '@cuebook/core/source';
import type { TimedText } from '@cuebook/core/transcript';
import type { Readable } from 'node:stream';

export interface Chapter {
  title: string;
  startMs: number;
}

export interface VideoMetadata {
  title: string;
  channel: string | null;
  thumbnailUrl: string | null;
  durationSec: number;
  chapters: Chapter[];
}

export interface Captions {
  language: LanguageCode;
  sentences: TimedText[];
}

/** Methods throw a `CuebookError` with `source_unavailable` or `site_blocked` for the site's refusals. */
export interface VideoSite {
  /** Follows a short link's redirects and returns the final URL. */
  resolveShortLink(url: string): Promise<string>;
  getMetadata(video: VideoReference): Promise<VideoMetadata>;
  /** Captions in the spoken language, or null when the video has none. */
  getCaptions(video: VideoReference, language: SpokenLanguage): Promise<Captions | null>;
  /** One track in a container that ffmpeg reads. The stream errors when the download fails. */
  downloadTrack(video: VideoReference, track: 'audio' | 'video'): Readable;
}
