import { createSegmentId, type Speaker, type StoredSegment } from '@cuebook/core/transcript';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { z } from 'zod';

/** QMSum has no times, so they derive from a rate of 150 words a minute. */
const WORD_DURATION_MS = 400;

/** Indexes into `turns`, both inclusive. */
const spansSchema = z.array(z.object({ startTurn: z.number(), endTurn: z.number() }));

const meetingSchema = z.object({
  id: z.string(),
  domain: z.string(),
  generalSummary: z.string(),
  topics: z.array(z.object({ title: z.string(), spans: spansSchema })),
  queries: z.array(z.object({ query: z.string(), spans: spansSchema })),
  turns: z.array(z.object({ speaker: z.string(), text: z.string() })),
});

type MeetingFile = z.infer<typeof meetingSchema>;

/** A meeting with its transcript as the pipeline would store it: one segment per sentence. */
export interface Meeting extends MeetingFile {
  speakers: Speaker[];
  segments: (StoredSegment & { turnIndex: number })[];
}

function addTranscript(meeting: MeetingFile): Meeting {
  const names = [...new Set(meeting.turns.map(({ speaker }) => speaker))];
  const speakers = names.map((displayName, index) => ({
    id: `speaker${index + 1}`,
    sourceId: meeting.id,
    index,
    label: `Speaker ${index + 1}`,
    displayName,
  }));
  const segmenter = new Intl.Segmenter('en', { granularity: 'sentence' });
  const segments: Meeting['segments'] = [];
  for (const [turnIndex, turn] of meeting.turns.entries()) {
    const speakerId = speakers[names.indexOf(turn.speaker)]?.id ?? null;
    for (const { segment } of segmenter.segment(turn.text.trim())) {
      const text = segment.trim();
      const startMs = segments.at(-1)?.endMs ?? 0;
      const endMs = startMs + text.split(/\s+/).length * WORD_DURATION_MS;
      segments.push({ id: createSegmentId(startMs), startMs, endMs, speakerId, text, turnIndex });
    }
  }
  return { ...meeting, speakers, segments };
}

export async function readMeetings(dataDirectory: string): Promise<Meeting[]> {
  const directory = path.join(dataDirectory, 'meetings', 'qmsum');
  const fileNames = (await readdir(directory)).filter((name) => name.endsWith('.json')).sort();
  return Promise.all(
    fileNames.map(async (name) => {
      const text = await readFile(path.join(directory, name), 'utf8');
      return addTranscript(meetingSchema.parse(JSON.parse(text)));
    }),
  );
}
