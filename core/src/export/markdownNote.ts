import crc32 from 'crc-32';
import { strFromU8, strToU8 } from 'fflate';
import { formatTimestamp } from '../time';
import type { ExportInput, FrameImages } from './exportInput';
import { readDocument } from './readDocument';
import { renderDocument } from './renderDocument';
import { writeMarkdown } from './writeMarkdown';

export interface ExportFile {
  /** Relative, with `/` between directory names. */
  path: string;
  bytes: Uint8Array;
}

export interface MarkdownNote {
  title: string;
  bytes: Uint8Array;
  /** The images that the note links, at paths relative to it. */
  attachments: ExportFile[];
}

/** The first front matter field of a note: its source, and a checksum of the rest as exported. */
export interface NoteStamp {
  sourceId: string;
  checksum: string;
  isEdited: boolean;
}

const FRONT_MATTER_START = '---\n';
const STAMP_PATTERN = /^cuebook: ([\w-]+)\/([0-9a-f]{8})\r?\n/m;

function computeChecksum(bytes: Uint8Array): string {
  return (crc32.buf(bytes) >>> 0).toString(16).padStart(8, '0');
}

/** Null for a file that Cuebook did not write. */
export function readNoteStamp(bytes: Uint8Array): NoteStamp | null {
  const text = strFromU8(bytes);
  const [stampLine, sourceId, checksum] = STAMP_PATTERN.exec(text) ?? [];
  if (!stampLine || !sourceId || !checksum) return null;
  const isEdited = computeChecksum(strToU8(text.replace(stampLine, ''))) !== checksum;
  return { sourceId, checksum, isEdited };
}

export function createMarkdownNote(input: ExportInput, images: FrameImages): MarkdownNote {
  const attachments: ExportFile[] = [];
  const html = renderDocument(input, (frame) => {
    const bytes = images.get(frame.id);
    if (!bytes) return null;
    // The name derives from the content, so an attachment never has to be overwritten.
    const time = formatTimestamp(frame.timeMs).replace(/:/g, '-');
    const path = `attachments/slide-${time}-${computeChecksum(bytes)}.jpg`;
    attachments.push({ path, bytes });
    return path;
  });
  const markdown = writeMarkdown(readDocument(html));
  const stampLine = `cuebook: ${input.source.id}/${computeChecksum(strToU8(markdown))}\n`;
  const text = FRONT_MATTER_START + stampLine + markdown.slice(FRONT_MATTER_START.length);
  return { title: input.source.title, bytes: strToU8(text), attachments };
}
