import type { Segment } from '@cuebook/core/transcript';
import type { FrameKind, VisualFrame } from '@cuebook/core/visuals';
import type { IconName } from '../../components/Icon';

export const FRAME_KINDS: Record<
  FrameKind,
  { label: string; pluralLabel: string; icon: IconName }
> = {
  slide: { label: 'Slide', pluralLabel: 'Slides', icon: 'slide' },
  diagram: { label: 'Diagram', pluralLabel: 'Diagrams', icon: 'diagram' },
  chart: { label: 'Chart', pluralLabel: 'Charts', icon: 'chart' },
  frame: { label: 'Key frame', pluralLabel: 'Key frames', icon: 'image' },
};

/** More than a card shows, so that it ends with an ellipsis rather than a gap. */
const EXCERPT_SEGMENT_COUNT = 2;

export interface FrameItem {
  frame: VisualFrame;
  title: string;
  /** What is said while the frame is on screen. */
  segments: Segment[];
  /** The start of that, in quotation marks; empty when nothing is said. */
  excerpt: string;
  /** When the frame appears, and when the presenter returns to it. */
  appearanceTimesMs: number[];
}

export function createFrameItems(frames: VisualFrame[], allSegments: Segment[]): FrameItem[] {
  const segmentsById = new Map(allSegments.map((segment) => [segment.id, segment]));
  return frames.map((frame) => {
    const segments = frame.segmentIds.flatMap((id) => segmentsById.get(id) ?? []);
    const openingText = segments
      .slice(0, EXCERPT_SEGMENT_COUNT)
      .map((segment) => segment.text)
      .join(' ');
    const returnTimesMs = segments
      .filter((segment, index) => segment.index > (segments[index - 1]?.index ?? Infinity) + 1)
      .map((segment) => segment.startMs);
    return {
      frame,
      title: frame.caption || FRAME_KINDS[frame.kind].label,
      segments,
      excerpt: openingText && `“${openingText}”`,
      appearanceTimesMs: [frame.timeMs, ...returnTimesMs],
    };
  });
}

/** Every appearance of every frame, sorted by `startMs`. */
export function listAppearances(items: FrameItem[]): { frameId: string; startMs: number }[] {
  return items
    .flatMap(({ frame, appearanceTimesMs }) =>
      appearanceTimesMs.map((startMs) => ({ frameId: frame.id, startMs })),
    )
    .sort((first, second) => first.startMs - second.startMs);
}
