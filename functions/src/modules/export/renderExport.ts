import type { PaidFormat } from '@cuebook/core/api/export';
import { hasErrorCode } from '@cuebook/core/errors';
import {
  listIncludedFrames,
  type ExportInput,
  type FrameImages,
} from '@cuebook/core/export/exportInput';
import { FILE_TYPES } from '@cuebook/core/export/fileNames';
import { getPartsKey, type ExportOptions } from '@cuebook/core/export/options';
import { readDocument } from '@cuebook/core/export/readDocument';
import { renderDocument, renderStandaloneHtml } from '@cuebook/core/export/renderDocument';
import { getSourcePath } from '@cuebook/core/paths';
import pLimit from 'p-limit';
import type { ServerContext } from '../../context';
import type { Caller } from '../../runtime/serverModule';
import { runSourceTransaction } from '../content/sourceStore';
import { assertFeatureIncluded, readUser } from '../usage/meters';
import { readExportInput } from './readExportInput';

const IMAGE_READ_CONCURRENCY = 8;
const URL_LIFETIME_SEC = 15 * 60;

async function readFrameImages(context: ServerContext, input: ExportInput): Promise<FrameImages> {
  const entries = await pLimit(IMAGE_READ_CONCURRENCY).map(
    listIncludedFrames(input),
    async (frame) => [frame.id, await context.storage.getObject(frame.imageKey)] as const,
  );
  return new Map(entries);
}

export async function renderPaidFormat(
  format: PaidFormat,
  input: ExportInput,
  images: FrameImages,
): Promise<Uint8Array> {
  if (format === 'html') return Buffer.from(renderStandaloneHtml(input, images));
  const { writeWordFile } = await import('./word/writeWordFile');
  const document = readDocument(renderDocument(input, (frame) => frame.id));
  return writeWordFile(document, images, input.options.paperSize);
}

export async function renderExport(
  context: ServerContext,
  { userId }: Caller,
  request: { sourceId: string; format: PaidFormat; options: ExportOptions },
): Promise<{ url: string }> {
  const { sourceId, format, options } = request;
  const address = { userId, sourceId };
  assertFeatureIncluded(context, await readUser(context, userId), format);
  const input = await readExportInput(context, address, options);
  const file = await renderPaidFormat(format, input, await readFrameImages(context, input));

  // A repeated export replaces its object, which bounds what a source can accumulate.
  const keyPrefix = `${getSourcePath(address)}/exports/`;
  const { extension, mimeType } = FILE_TYPES[format];
  const key = `${keyPrefix}${getPartsKey(options.parts)}.${extension}`;
  await context.storage.putObject(key, file, mimeType);
  try {
    await runSourceTransaction(context, address, () => undefined);
  } catch (error) {
    // The source's purge may have finished before the object was written.
    if (hasErrorCode(error, 'not_found')) await context.storage.deletePrefix(keyPrefix);
    throw error;
  }
  return { url: await context.storage.signReadUrl(key, URL_LIFETIME_SEC) };
}
