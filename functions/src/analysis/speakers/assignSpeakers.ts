import { findIndexAtTime } from '@cuebook/core/time';
import {
  createSegmentId,
  type Speaker,
  type StoredSegment,
  type TimedText,
} from '@cuebook/core/transcript';
import { diarizeSpeech, type SpeakerTurn } from './diarize';
import { splitSentence } from './splitSentence';

export interface SpeakerRequest {
  /** In time order. */
  sentences: TimedText[];
  /** The output of `analyzeAudioChunk` for each chunk, in time order. Unread when all sentences have a name. */
  voiceFeatures: AsyncIterable<Uint8Array> | Iterable<Uint8Array>;
  /** Null selects the count automatically. */
  speakerCount: number | null;
}

export interface SpeakerAssignment {
  /** In order of first appearance. */
  speakers: Omit<Speaker, 'sourceId'>[];
  segments: StoredSegment[];
}

/** Names from subtitles are kept; sentences without one are attributed by voice. */
export function labelSentences(sentences: TimedText[], turns: SpeakerTurn[]): SpeakerAssignment {
  const speakersByIdentity = new Map<string | number, SpeakerAssignment['speakers'][number]>();

  /** `identity` is a subtitle name or a cluster number. */
  function getSpeakerId(identity: string | number): string {
    const index = speakersByIdentity.size;
    const speaker = speakersByIdentity.get(identity) ?? {
      id: `speaker${index + 1}`,
      index,
      label: `Speaker ${index + 1}`,
      displayName: typeof identity === 'string' ? identity : null,
    };
    speakersByIdentity.set(identity, speaker);
    return speaker.id;
  }

  const segments: StoredSegment[] = [];
  for (const sentence of sentences) {
    const overlappingTurns = turns.slice(
      Math.max(0, findIndexAtTime(turns, sentence.startMs)),
      findIndexAtTime(turns, sentence.endMs) + 1,
    );
    for (const part of splitSentence(sentence, sentence.speakerName ? [] : overlappingTurns)) {
      // IDs derive from `startMs`, so it must increase strictly.
      const startMs = Math.max(Math.round(part.startMs), (segments.at(-1)?.startMs ?? -1) + 1);
      segments.push({
        id: createSegmentId(startMs),
        startMs,
        endMs: Math.max(Math.round(part.endMs), startMs + 1),
        speakerId: getSpeakerId(part.speakerName || part.cluster),
        text: part.text,
      });
    }
  }
  return { speakers: [...speakersByIdentity.values()], segments };
}

export async function assignSpeakers(request: SpeakerRequest): Promise<SpeakerAssignment> {
  const { sentences, voiceFeatures, speakerCount } = request;
  const isFullyNamed = sentences.every((sentence) => sentence.speakerName);
  const turns = isFullyNamed ? [] : await diarizeSpeech(voiceFeatures, speakerCount);
  return labelSentences(sentences, turns);
}
