import type { ActionItemEdit } from '@cuebook/core/annotations';
import { formatTimestamp } from '@cuebook/core/time';
import { getSpeakerName, type Speaker } from '@cuebook/core/transcript';

/** A plain-text checklist for a message or an email. */
export function formatActionItems(
  sourceTitle: string,
  items: ActionItemEdit[],
  speakers: Speaker[],
): string {
  const lines = items.map(({ text, isDone, ownerSpeakerId, dueText, startMs }) => {
    const owner = speakers.find(({ id }) => id === ownerSpeakerId);
    const details = [owner && getSpeakerName(owner), dueText, formatTimestamp(startMs)];
    return `${isDone ? '☑' : '☐'} ${text.replace(/\s+/g, ' ')} (${details.filter(Boolean).join(' · ')})`;
  });
  return [`Action items: ${sourceTitle}`, '', ...lines].join('\n');
}
