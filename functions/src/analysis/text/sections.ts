import type { LanguageCode } from '@cuebook/core/languages';
import { findIndexAtTime } from '@cuebook/core/time';
import type { StoredSegment } from '@cuebook/core/transcript';
import type { VisualFrame } from '@cuebook/core/visuals';
import type { SectionInput } from '../../ports/noteGenerator';
import type { Chapter } from '../../ports/videoSite';
import { findTopicBoundaries } from './topicBoundaries';

export interface SectionStart {
  title: string | null;
  startMs: number;
}

export type TimedSection = SectionInput & SectionStart;

/** A segment belongs to the section that holds its start. Sections without speech are left out. */
export function groupIntoSections(
  starts: SectionStart[],
  segments: StoredSegment[],
  frames: VisualFrame[],
): TimedSection[] {
  const sections = starts.map(({ title, startMs }): TimedSection => ({
    title,
    startMs,
    segments: [],
    frames: [],
  }));
  const sectionsBySegmentId = new Map<string, TimedSection | undefined>();
  const findSection = (timeMs: number): TimedSection | undefined =>
    sections[Math.max(0, findIndexAtTime(sections, timeMs))];
  for (const segment of segments) {
    const section = findSection(segment.startMs);
    section?.segments.push(segment);
    sectionsBySegmentId.set(segment.id, section);
  }
  for (const frame of frames) {
    // A slide usually appears in the pause before the first sentence about it.
    const section = sectionsBySegmentId.get(frame.segmentIds[0] ?? '') ?? findSection(frame.timeMs);
    section?.frames.push(frame);
  }
  return sections.filter((section) => section.segments.length > 0);
}

/** Uses the site's chapters when it has several, otherwise topic shifts and slide changes. */
export function divideIntoSections(
  segments: StoredSegment[],
  frames: VisualFrame[],
  chapters: Chapter[],
  language: LanguageCode,
): TimedSection[] {
  if (chapters.length > 1) {
    const starts = chapters
      .map(({ title, startMs }) => ({ title: title.trim() || null, startMs }))
      .sort((first, second) => first.startMs - second.startMs);
    return groupIntoSections(starts, segments, frames);
  }
  const slideTimesMs = frames.filter(({ kind }) => kind !== 'frame').map(({ timeMs }) => timeMs);
  const starts = findTopicBoundaries(segments, slideTimesMs, language).map((index) => ({
    title: null,
    startMs: segments[index]?.startMs ?? 0,
  }));
  return groupIntoSections(starts, segments, frames);
}
