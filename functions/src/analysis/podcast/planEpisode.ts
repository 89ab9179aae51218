import type { CitedText, Notes } from '@cuebook/core/notes';
import { findIndexAtTime } from '@cuebook/core/time';
import type { StoredSegment } from '@cuebook/core/transcript';

/** About eight minutes of speech. With many sections, the minimum per section exceeds it. */
const TARGET_LINE_COUNT = 48;
const MIN_SECTION_LINE_COUNT = 2;
const MAX_SECTION_LINE_COUNT = 6;

export interface EpisodeSection {
  title: string;
  /** Never empty. */
  segments: StoredSegment[];
  /** The key points and insights of the section, in time order. */
  points: CitedText[];
  lineCount: number;
}

/** Gives every section with speech an equal share of the episode, so that it covers the whole source. */
export function planEpisode(
  { sections, summary }: Notes,
  segments: StoredSegment[],
): EpisodeSection[] {
  const points = [...summary.keyPoints, ...summary.insights].sort(
    (first, second) => first.startMs - second.startMs,
  );
  const lineCount = Math.min(
    MAX_SECTION_LINE_COUNT,
    Math.max(MIN_SECTION_LINE_COUNT, Math.round(TARGET_LINE_COUNT / sections.length)),
  );
  return sections
    .map(({ title }, index) => {
      const isInSection = ({ startMs }: { startMs: number }): boolean =>
        Math.max(0, findIndexAtTime(sections, startMs)) === index;
      return {
        title,
        segments: segments.filter(isInSection),
        points: points.filter(isInSection),
        lineCount,
      };
    })
    .filter((section) => section.segments.length > 0);
}
