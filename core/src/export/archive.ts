import { zipSync } from 'fflate';
import { createFileName, FILE_TYPES } from './fileNames';
import type { ExportFile, MarkdownNote } from './markdownNote';

export interface TitledFile {
  title: string;
  bytes: Uint8Array;
}

/** Names files after their titles, and numbers those that collide on a case-insensitive disk. */
export function assignFileNames(files: readonly TitledFile[], extension: string): ExportFile[] {
  const usedNames = new Set<string>();
  return files.map(({ title, bytes }) => {
    let copyNumber = 1;
    while (usedNames.has(createFileName(title, extension, copyNumber).toLowerCase())) {
      copyNumber += 1;
    }
    const path = createFileName(title, extension, copyNumber);
    usedNames.add(path.toLowerCase());
    return { path, bytes };
  });
}

export function listMarkdownFiles(notes: readonly MarkdownNote[]): ExportFile[] {
  return [
    ...assignFileNames(notes, FILE_TYPES.markdown.extension),
    ...notes.flatMap((note) => note.attachments),
  ];
}

/** Entries are stored: nearly all bytes are JPEG, which deflating on the phone would not shrink. */
export function createZip(files: readonly ExportFile[]): Uint8Array {
  return zipSync(Object.fromEntries(files.map(({ path, bytes }) => [path, bytes])), { level: 0 });
}
