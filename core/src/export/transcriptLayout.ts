import type { Section } from '../notes';
import type { Segment } from '../transcript';
import { createFrameLocator, type VisualFrame } from '../visuals';

/** Consecutive segments of one speaker, printed as one paragraph under one timestamp. */
export interface Paragraph {
  startMs: number;
  /** Null when the paragraph continues the previous paragraph's speaker. */
  speakerId: string | null;
  segments: Segment[];
}

/** The paragraphs from one slide change to the next. */
export interface Scene {
  frames: VisualFrame[];
  paragraphs: Paragraph[];
}

export interface Chapter {
  section: Section | null;
  scenes: Scene[];
}

const MAX_PARAGRAPH_DURATION_MS = 30_000;
/** Translated paragraphs are shorter, so that a reader can match the sentences of a pair. */
const MAX_TRANSLATED_PARAGRAPH_DURATION_MS = 15_000;
const MAX_PARAGRAPH_SEGMENT_COUNT = 20;

/** A frame belongs to the first segment that is mostly spoken after the frame appears. */
function groupFramesBySegment(
  segments: readonly Segment[],
  frames: readonly VisualFrame[],
): Map<number, VisualFrame[]> {
  const locateFrame = createFrameLocator(segments);
  const framesByIndex = new Map<number, VisualFrame[]>();
  for (const frame of frames) {
    const index = Math.min(locateFrame(frame.timeMs), segments.length - 1);
    framesByIndex.set(index, [...(framesByIndex.get(index) ?? []), frame]);
  }
  return framesByIndex;
}

/** Divides a transcript into chapters, each chapter into scenes, and each scene into paragraphs. */
export function layOutTranscript(
  segments: readonly Segment[],
  sections: readonly Section[],
  frames: readonly VisualFrame[],
): Chapter[] {
  const framesByIndex = groupFramesBySegment(segments, frames);
  const chapters: Chapter[] = [];
  segments.forEach((segment, index) => {
    const previousSegment = segments[index - 1];
    let chapter = chapters.at(-1);
    if (!chapter || segment.sectionId !== previousSegment?.sectionId) {
      chapter = {
        section: sections.find(({ id }) => id === segment.sectionId) ?? null,
        scenes: [],
      };
      chapters.push(chapter);
    }
    const isNewSpeaker =
      chapter.scenes.length === 0 || segment.speakerId !== previousSegment?.speakerId;

    let scene = chapter.scenes.at(-1);
    if (!scene || framesByIndex.has(index)) {
      scene = { frames: framesByIndex.get(index) ?? [], paragraphs: [] };
      chapter.scenes.push(scene);
    }

    const paragraph = scene.paragraphs.at(-1);
    if (paragraph && !isNewSpeaker && canAppendSegment(paragraph, segment)) {
      paragraph.segments.push(segment);
    } else {
      scene.paragraphs.push({
        startMs: segment.startMs,
        speakerId: isNewSpeaker ? segment.speakerId : null,
        segments: [segment],
      });
    }
  });
  return chapters;
}

function canAppendSegment(paragraph: Paragraph, segment: Segment): boolean {
  const maxDurationMs =
    segment.translatedText === null
      ? MAX_PARAGRAPH_DURATION_MS
      : MAX_TRANSLATED_PARAGRAPH_DURATION_MS;
  return (
    segment.endMs - paragraph.startMs <= maxDurationMs &&
    paragraph.segments.length < MAX_PARAGRAPH_SEGMENT_COUNT
  );
}
