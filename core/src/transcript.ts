import { z } from 'zod';
import { createTimeId } from './ids';

export const speakerSchema = z.object({
  id: z.string(),
  sourceId: z.string(),
  /** 0-based order of first appearance; selects the speaker's color. */
  index: z.number(),
  label: z.string(),
  displayName: z.string().nullable(),
});
export type Speaker = z.infer<typeof speakerSchema>;

export function getSpeakerName(speaker: Speaker): string {
  return speaker.displayName ?? speaker.label;
}

/** A segment as a page stores it. `speakerId` is null while the segment is provisional. */
export const storedSegmentSchema = z.object({
  id: z.string(),
  startMs: z.number(),
  endMs: z.number(),
  speakerId: z.string().nullable(),
  text: z.string(),
});
export type StoredSegment = z.infer<typeof storedSegmentSchema>;

export function createSegmentId(startMs: number): string {
  return createTimeId('s', startMs);
}

/** About five minutes of transcript. Page IDs sort by time. */
export const segmentPageSchema = z.object({
  id: z.string(),
  segments: z.array(storedSegmentSchema),
});
export type SegmentPage = z.infer<typeof segmentPageSchema>;

/** A stored segment joined with its position, section and translation by `assembleSegments`. */
export interface Segment extends StoredSegment {
  sourceId: string;
  index: number;
  translatedText: string | null;
  sectionId: string | null;
}

/** Text with its interval, before it has an ID or a speaker ID: recognizer output or a subtitle sentence. */
export interface TimedText {
  startMs: number;
  endMs: number;
  text: string;
  /** The name that the subtitles give. */
  speakerName?: string;
}
