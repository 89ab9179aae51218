import type { ActionItemEdit, Bookmark } from '../annotations';
import type { SourceContent } from '../content';
import { getWatchUrl } from '../links';
import type { Source } from '../source';
import { SECOND_MS } from '../time';
import type { VisualFrame } from '../visuals';
import type { ExportOptions } from './options';

export interface ExportInput {
  source: Source;
  content: SourceContent;
  /** The bookmarks of this source only. */
  bookmarks: readonly Bookmark[];
  actionItemEdits: readonly ActionItemEdit[];
  collectionName: string | null;
  options: ExportOptions;
}

/** JPEG bytes by frame ID. A frame without an entry is exported as its caption alone. */
export type FrameImages = ReadonlyMap<string, Uint8Array>;

export const APP_LINK_PREFIX = 'cuebook://source/';

export function getAppUrl(sourceId: string, timeSec: number): string {
  return `${APP_LINK_PREFIX}${sourceId}?t=${timeSec}`;
}

/** The video's page at `timeMs`, or the app's deep link for a file or recording. */
export function getMomentUrl(source: Source, timeMs: number): string {
  return source.video
    ? getWatchUrl(source.video, timeMs)
    : getAppUrl(source.id, Math.floor(timeMs / SECOND_MS));
}

export function listIncludedFrames({ content, options }: ExportInput): VisualFrame[] {
  if (!options.parts.includes('visuals')) return [];
  return [...content.frames].sort((first, second) => first.timeMs - second.timeMs);
}
