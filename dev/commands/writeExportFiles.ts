import { renderExportEndpoint } from '@cuebook/core/api/export';
import type { SourceContent } from '@cuebook/core/content';
import { listMarkdownFiles } from '@cuebook/core/export/archive';
import type { ExportInput } from '@cuebook/core/export/exportInput';
import { createFileName, FILE_TYPES } from '@cuebook/core/export/fileNames';
import { createMarkdownNote } from '@cuebook/core/export/markdownNote';
import { COMPLETE_EXPORT_OPTIONS } from '@cuebook/core/export/options';
import { getMediaUrlsEndpoint } from '@cuebook/core/api/sources';
import type { Source } from '@cuebook/core/source';
import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { CallApi } from '../stack/stackClient';

async function downloadBytes(url: string): Promise<Uint8Array> {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`Download from storage failed with status ${response.status}`);
  return new Uint8Array(await response.arrayBuffer());
}

/** Writes Markdown with its images, HTML and Word as the app produces them. Returns the paths. */
export async function writeExportFiles(
  callApi: CallApi,
  source: Source,
  content: SourceContent,
  outputDirectory: string,
): Promise<string[]> {
  const options = COMPLETE_EXPORT_OPTIONS;
  const images = new Map<string, Uint8Array>();
  for (const frame of content.frames) {
    const { urls } = await callApi(getMediaUrlsEndpoint, { mediaKeys: [frame.imageKey] });
    for (const url of urls) images.set(frame.id, await downloadBytes(url));
  }
  const input: ExportInput = {
    source,
    content,
    options,
    bookmarks: [],
    actionItemEdits: [],
    collectionName: null,
  };
  const files = listMarkdownFiles([createMarkdownNote(input, images)]);
  for (const format of ['html', 'word'] as const) {
    const { url } = await callApi(renderExportEndpoint, { sourceId: source.id, format, options });
    const path = createFileName(source.title, FILE_TYPES[format].extension);
    files.push({ path, bytes: await downloadBytes(url) });
  }
  return Promise.all(
    files.map(async ({ path, bytes }) => {
      const outputPath = join(outputDirectory, path);
      await mkdir(dirname(outputPath), { recursive: true });
      await writeFile(outputPath, bytes);
      return outputPath;
    }),
  );
}
