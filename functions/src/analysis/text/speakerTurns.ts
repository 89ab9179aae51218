type Utterance = { speakerId: string | null };

const MAX_DOMINANT_SPEAKER_SHARE = 0.8;
/** Speaker changes per utterance. A lecture with two presenters has far fewer. */
const MIN_TURN_RATE = 0.12;

export function countBySpeaker(utterances: Utterance[]): Map<string | null, number> {
  const counts = new Map<string | null, number>();
  for (const { speakerId } of utterances) counts.set(speakerId, (counts.get(speakerId) ?? 0) + 1);
  return counts;
}

/** True when several people take turns and none of them does nearly all the talking. */
export function isConversation(utterances: Utterance[]): boolean {
  const turnCount = utterances.filter(
    ({ speakerId }, index) => speakerId !== utterances[index - 1]?.speakerId,
  ).length;
  return (
    Math.max(...countBySpeaker(utterances).values()) <=
      MAX_DOMINANT_SPEAKER_SHARE * utterances.length &&
    turnCount >= MIN_TURN_RATE * utterances.length
  );
}
