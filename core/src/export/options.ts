import { z } from 'zod';

export const EXPORT_PARTS = ['summary', 'transcript', 'visuals', 'outline', 'translation'] as const;
export type ExportPart = (typeof EXPORT_PARTS)[number];

const MAX_UTC_OFFSET_MIN = 14 * 60;

export const exportOptionsSchema = z.object({
  parts: z.array(z.enum(EXPORT_PARTS)).min(1).max(EXPORT_PARTS.length),
  paperSize: z.enum(['a4', 'letter']),
  /** The reader's offset east of UTC, which decides the calendar date in the header. */
  utcOffsetMin: z.number().int().min(-MAX_UTC_OFFSET_MIN).max(MAX_UTC_OFFSET_MIN),
});
export type ExportOptions = z.infer<typeof exportOptionsSchema>;

export const COMPLETE_EXPORT_OPTIONS: ExportOptions = {
  parts: [...EXPORT_PARTS],
  paperSize: 'a4',
  utcOffsetMin: 0,
};

/** In PostScript points, 72 to the inch. */
export const PAPER_SIZES = {
  a4: { width: 595, height: 842 },
  letter: { width: 612, height: 792 },
} as const;
export const PAGE_MARGIN_POINTS = 54;

/** The same for every order of `parts`, and safe in a file name. */
export function getPartsKey(parts: readonly ExportPart[]): string {
  return EXPORT_PARTS.filter((part) => parts.includes(part)).join('-');
}
