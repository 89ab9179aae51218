import { generateNotes } from '@cuebook/functions/modules/notes/generateNotes';
import { buildSource } from './seedSource';

/** Six-second segments of one speaker, or of the speakers that `[speakerId, text]` pairs name. */
export function buildTranscript(lines, sourceFields = {}) {
  const pairs = lines.map((line) => (Array.isArray(line) ? line : ['speaker1', line]));
  const { source, content, segments } = buildSource(
    'user',
    pairs.map(([, text]) => text),
    { id: 'source1', ...sourceFields },
  );
  return {
    source,
    speakers: content.speakers,
    segments: segments.map((segment, index) => ({ ...segment, speakerId: pairs[index][0] })),
    frames: [],
    chapters: [],
  };
}

/** A slide that is on screen during `segments`. */
export function buildSlide(caption, segments, fields = {}) {
  const timeMs = segments[0].startMs;
  return {
    id: `f${timeMs}`,
    sourceId: 'source1',
    timeMs,
    imageKey: `frames/${timeMs}.jpg`,
    thumbnailKey: `frames/${timeMs}-thumbnail.jpg`,
    width: 1280,
    height: 720,
    kind: 'slide',
    caption,
    text: caption,
    segmentIds: segments.map(({ id }) => id),
    ...fields,
  };
}

export function generateTestNotes(noteGenerator, transcript) {
  return generateNotes({ noteGenerator, getNowMs: () => 0 }, transcript);
}
