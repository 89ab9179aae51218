import type { ActionItemEdit, Bookmark } from '@cuebook/core/annotations';
import { CuebookError } from '@cuebook/core/errors';
import {
  listIncludedFrames,
  type ExportInput,
  type FrameImages,
} from '@cuebook/core/export/exportInput';
import { createMarkdownNote, type MarkdownNote } from '@cuebook/core/export/markdownNote';
import type { ExportOptions } from '@cuebook/core/export/options';
import type { Collection, Source } from '@cuebook/core/source';
import type { VisualFrame } from '@cuebook/core/visuals';
import type { Account } from '../../providers/account';
import { loadContent, readCachedContent } from '../source/contentCache';

/** What the user exports: one source, or the ready sources of a collection. */
export interface ExportSubject {
  title: string;
  sources: Source[];
  isCollection: boolean;
}

export interface ExportProgress {
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

/** One run of an export, with everything that it reads besides the sources' content. */
export interface ExportJob {
  account: Account;
  subject: ExportSubject;
  options: ExportOptions;
  bookmarks: Bookmark[];
  actionItemEdits: ActionItemEdit[];
  collections: Collection[];
  /** Throws once the user has cancelled, which ends the job. */
  reportProgress(progress: ExportProgress): void;
  /** A slide was exported as its thumbnail or its caption, because it could not be downloaded. */
  reportMissingImage(): void;
}

const IMAGE_DOWNLOAD_CONCURRENCY = 6;
/** The share of a source's progress that passes before its images have all arrived. */
export const IMAGE_PROGRESS_SHARE = 0.7;

/** `fraction` is the progress within `source`. */
export function reportSourceProgress(
  job: ExportJob,
  source: Source,
  label: string,
  fraction: number,
): void {
  const { sources, isCollection } = job.subject;
  const index = sources.indexOf(source);
  job.reportProgress({
    label: isCollection ? `${index + 1} of ${sources.length}: ${source.title}` : label,
    fraction: (index + fraction) / sources.length,
  });
}

export async function loadExportInput(job: ExportJob, source: Source): Promise<ExportInput> {
  const { account, options, actionItemEdits } = job;
  reportSourceProgress(job, source, 'Gathering your notes', 0.05);
  const content = account.connectivity.getState().isOnline
    ? await loadContent(account, source)
    : await readCachedContent(account, source.id);
  if (!content) {
    throw new CuebookError('service_unavailable', `Source ${source.id} is not cached`, {
      userMessage: `“${source.title}” isn't saved on this phone yet. Go online to export it.`,
    });
  }
  const bookmarks = job.bookmarks.filter(({ sourceId }) => sourceId === source.id);
  const collectionName = job.collections.find(({ id }) => id === source.collectionId)?.name ?? null;
  return { source, content, options, bookmarks, actionItemEdits, collectionName };
}

/** Uses cached images, and thumbnails in their place, while offline or after a failed download. */
export async function loadFrameImages(
  job: ExportJob,
  input: ExportInput,
  size: 'full' | 'thumbnail',
): Promise<FrameImages> {
  const { mediaCache, files, connectivity } = job.account;
  let canDownload = connectivity.getState().isOnline;

  async function loadImagePath(frame: VisualFrame): Promise<string | null> {
    const key = size === 'full' ? frame.imageKey : frame.thumbnailKey;
    try {
      if (canDownload)
        return await mediaCache.loadPath(key, size === 'full' ? 'opened' : 'thumbnails');
    } catch (error) {
      console.warn(`Download of frame ${frame.id} failed; the export uses cached images`, error);
      canDownload = false;
    }
    const cachedPath = await mediaCache.findPath(key);
    if (!cachedPath) job.reportMissingImage();
    return cachedPath ?? mediaCache.findPath(frame.thumbnailKey);
  }

  const frames = listIncludedFrames(input);
  const images = new Map<string, Uint8Array>();
  for (let index = 0; index < frames.length; index += IMAGE_DOWNLOAD_CONCURRENCY) {
    const fraction = Math.max(0.1, index / frames.length) * IMAGE_PROGRESS_SHARE;
    reportSourceProgress(job, input.source, 'Collecting slides', fraction);
    await Promise.all(
      frames.slice(index, index + IMAGE_DOWNLOAD_CONCURRENCY).map(async (frame) => {
        const path = await loadImagePath(frame);
        if (path) images.set(frame.id, await files.readBytes(path));
      }),
    );
  }
  return images;
}

export async function loadMarkdownNote(job: ExportJob, source: Source): Promise<MarkdownNote> {
  const input = await loadExportInput(job, source);
  const images = await loadFrameImages(job, input, 'full');
  reportSourceProgress(job, source, 'Writing your notes', IMAGE_PROGRESS_SHARE);
  return createMarkdownNote(input, images);
}
