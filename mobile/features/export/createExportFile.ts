import { CuebookError } from '@cuebook/core/errors';
import { assignFileNames, createZip, type TitledFile } from '@cuebook/core/export/archive';
import { listIncludedFrames } from '@cuebook/core/export/exportInput';
import { createFileName, FILE_TYPES } from '@cuebook/core/export/fileNames';
import type { ExportFile } from '@cuebook/core/export/markdownNote';
import { renderStandaloneHtml } from '@cuebook/core/export/renderDocument';
import type { ExportFormat } from '@cuebook/core/plans';
import type { Source } from '@cuebook/core/source';
import type { Printer } from '../../services/printer';
import { getExportDirectory } from '../offline/downloads';
import {
  IMAGE_PROGRESS_SHARE,
  loadExportInput,
  loadFrameImages,
  loadMarkdownNote,
  reportSourceProgress,
  type ExportJob,
} from './exportJob';
import { loadPaidFile } from './paidFiles';

/** The web view that prints holds every image in memory, so a longer deck uses thumbnails. */
const MAX_FULL_PDF_IMAGE_COUNT = 100;
/** A ZIP is built in memory, beside its entries. */
const MAX_ARCHIVE_SIZE_BYTES = 150 * 1024 ** 2;

async function printSource(job: ExportJob, source: Source, printer: Printer): Promise<Uint8Array> {
  const input = await loadExportInput(job, source);
  const size = listIncludedFrames(input).length > MAX_FULL_PDF_IMAGE_COUNT ? 'thumbnail' : 'full';
  const images = await loadFrameImages(job, input, size);
  reportSourceProgress(job, source, 'Laying out the pages', IMAGE_PROGRESS_SHARE);
  return printer.printPdf(renderStandaloneHtml(input, images), job.options.paperSize);
}

async function renderSource(
  job: ExportJob,
  source: Source,
  format: ExportFormat,
  printer: Printer,
): Promise<TitledFile & { attachments: ExportFile[] }> {
  if (format === 'markdown') return loadMarkdownNote(job, source);
  const bytes =
    format === 'pdf'
      ? await printSource(job, source, printer)
      : await loadPaidFile(job, source, format);
  return { title: source.title, bytes, attachments: [] };
}

/** Writes one document, or a ZIP when there are several or Markdown has images. */
export async function createExportFile(
  job: ExportJob,
  format: ExportFormat,
  printer: Printer,
): Promise<{ uri: string; mimeType: string }> {
  const { account, subject } = job;
  const [firstSource] = subject.sources;
  if (!firstSource) throw new Error('job.subject.sources is empty');

  const documents: TitledFile[] = [];
  const attachments: ExportFile[] = [];
  for (const source of subject.sources) {
    const document = await renderSource(job, source, format, printer);
    documents.push(document);
    attachments.push(...document.attachments);
    const sizeBytes = [...documents, ...attachments].reduce(
      (sum, { bytes }) => sum + bytes.length,
      0,
    );
    if (subject.isCollection && sizeBytes > MAX_ARCHIVE_SIZE_BYTES) {
      throw new CuebookError('file_size_exceeded', `Archive has ${sizeBytes} bytes`, {
        userMessage: 'This is too much for one file. Turn off Visuals, or use Save to Obsidian.',
      });
    }
  }
  job.reportProgress({ label: 'Saving the file', fraction: 1 });

  const entries = [...assignFileNames(documents, FILE_TYPES[format].extension), ...attachments];
  const onlyEntry = entries.length === 1 ? entries[0] : undefined;
  const { extension, mimeType } = FILE_TYPES[onlyEntry ? format : 'zip'];
  // The cache is organized by source, so a collection's archive is kept with its first source.
  const directory = `${getExportDirectory(account, firstSource.id)}/shared`;
  const path = `${directory}/${createFileName(onlyEntry ? firstSource.title : subject.title, extension)}`;
  await account.files.remove(directory);
  await account.files.write(path, onlyEntry?.bytes ?? createZip(entries));
  return { uri: account.files.getUri(path), mimeType };
}
