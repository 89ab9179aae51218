import { findIndexAtTime, SECOND_MS } from '@cuebook/core/time';
import { createExtractiveNoteGenerator } from '@cuebook/functions/adapters/extractiveNoteGenerator';
import { generateNotes } from '@cuebook/functions/modules/notes/generateNotes';
import type { NoteGenerator } from '@cuebook/functions/ports/noteGenerator';
import type { Notes } from '@cuebook/core/notes';
import type { Evaluation } from './evaluation';
import { computePk, computeRouge } from './noteMetrics';
import { readMeetings, type Meeting } from './qmsum';

const SUMMARY_WORD_COUNT = 120;
const METRIC_NAMES = ['summaryRouge1', 'summaryRouge2', 'sectionPk'] as const;

function scoreNotes(meeting: Meeting, notes: Notes): Record<(typeof METRIC_NAMES)[number], number> {
  const { overview, keyPoints } = notes.summary;
  const summaryText = [overview, ...keyPoints.map(({ text }) => text)]
    .join(' ')
    .split(/\s+/)
    .slice(0, SUMMARY_WORD_COUNT)
    .join(' ');
  const predictedStarts = notes.sections
    .slice(1)
    .map(
      ({ startMs }) => meeting.segments[findIndexAtTime(meeting.segments, startMs)]?.turnIndex ?? 0,
    );
  const referenceStarts = meeting.topics.flatMap(({ spans }) =>
    spans.map((span) => span.startTurn),
  );
  return {
    summaryRouge1: computeRouge(summaryText, meeting.generalSummary, 1),
    summaryRouge2: computeRouge(summaryText, meeting.generalSummary, 2),
    sectionPk: computePk(predictedStarts, referenceStarts, meeting.turns.length),
  };
}

/** Each metric is the mean over the meetings. */
export async function evaluateNotes(
  dataDirectory: string,
  noteGenerator: NoteGenerator = createExtractiveNoteGenerator(),
): Promise<Evaluation> {
  const predictions = [];
  for (const meeting of await readMeetings(dataDirectory)) {
    const { id, speakers, segments } = meeting;
    const durationSec = (segments.at(-1)?.endMs ?? 0) / SECOND_MS;
    const notes = await generateNotes(
      { noteGenerator, getNowMs: Date.now },
      {
        source: { id, title: id, sourceLang: 'en', durationSec },
        speakers,
        segments,
        frames: [],
        chapters: [],
      },
    );
    predictions.push({ id, scores: scoreNotes(meeting, notes), notes });
  }
  const metrics: Evaluation['metrics'] = {};
  for (const name of METRIC_NAMES) {
    metrics[name] =
      predictions.reduce((sum, { scores }) => sum + scores[name], 0) / predictions.length;
  }
  return { metrics, predictions };
}
