import { z } from 'zod';

/** Safe as one segment of a Firestore path, an object key or a file path. */
export const idSchema = z.string().regex(/^[A-Za-z0-9][A-Za-z0-9_-]{0,127}$/);

/** Zero-padded, so that IDs sort by time. */
export function createTimeId(prefix: string, startMs: number): string {
  return `${prefix}${String(Math.round(startMs)).padStart(8, '0')}`;
}
