import { findIndexAtTime } from '@cuebook/core/time';
import type { Moment } from '@cuebook/functions/analysis/retrieval/rankPassages';
import type { Meeting } from './qmsum';

type Query = Meeting['queries'][number];

export function isInRelevantSpan(
  meeting: Pick<Meeting, 'id' | 'segments'>,
  { spans }: Pick<Query, 'spans'>,
  { sourceId, startMs }: Moment,
): boolean {
  const segment = meeting.segments[findIndexAtTime(meeting.segments, startMs)];
  if (!segment || sourceId !== meeting.id) return false;
  return spans.some(
    ({ startTurn, endTurn }) => segment.turnIndex >= startTurn && segment.turnIndex <= endTurn,
  );
}

/**
 * Independent of the product's own name detection. Queries drop titles and endings: they call
 * "Kirsty Williams AM" "Kirsty Williams", and the "Industrial Designer" "Industrial Design".
 */
export function isSpeakerNamed(query: string, speakerNames: string[]): boolean {
  return speakerNames.some((name) =>
    query
      .toLowerCase()
      .includes(name.toLowerCase().replace(/^(?:professor|dr) (?=\S\S)| am$|(?<=design)er$/g, '')),
  );
}

export function computeRate(outcomes: boolean[]): number {
  if (outcomes.length === 0) throw new Error('Cannot compute a rate of 0 outcomes');
  return outcomes.filter(Boolean).length / outcomes.length;
}
