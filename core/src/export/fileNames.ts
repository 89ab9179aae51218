import { strToU8 } from 'fflate';
import sanitizeFileName from 'sanitize-filename';

export const FILE_TYPES = {
  pdf: { extension: 'pdf', mimeType: 'application/pdf' },
  markdown: { extension: 'md', mimeType: 'text/markdown' },
  word: {
    extension: 'docx',
    mimeType: 'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
  },
  html: { extension: 'html', mimeType: 'text/html' },
  zip: { extension: 'zip', mimeType: 'application/zip' },
} as const;

/** File systems allow 255 bytes; the remainder is for a copy number and the extension. */
const MAX_BASE_NAME_SIZE_BYTES = 150;

/** Reserved by file systems, or by Obsidian's link syntax. */
const RESERVED_CHARACTERS = /[\\/:*?"<>|#^[\]%\s]+/g;

/** Directional overrides can make a name appear to have another extension. */
const DIRECTIONAL_CONTROLS = /[\u202a-\u202e\u2066-\u2069]/g;

/** A name without an extension that is valid on every platform and in an Obsidian link. */
export function createBaseName(title: string): string {
  const words = title.replace(DIRECTIONAL_CONTROLS, '').replace(RESERVED_CHARACTERS, ' ');
  const codePoints = [...words.replace(/^[. ]+/, '')].slice(0, MAX_BASE_NAME_SIZE_BYTES);
  while (strToU8(codePoints.join('')).length > MAX_BASE_NAME_SIZE_BYTES) codePoints.pop();
  return sanitizeFileName(codePoints.join('').replace(/[. ]+$/, '')) || 'Notes';
}

/** `Lecture.md` for the first copy and `Lecture 2.md` for the second. */
export function createFileName(title: string, extension: string, copyNumber = 1): string {
  return `${createBaseName(title)}${copyNumber > 1 ? ` ${copyNumber}` : ''}.${extension}`;
}
