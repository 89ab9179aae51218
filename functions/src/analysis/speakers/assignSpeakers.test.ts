import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { assignSpeakers, labelSentences } from './assignSpeakers';

const TURNS = [
  { startMs: 0, endMs: 5000, cluster: 7 },
  { startMs: 5000, endMs: Infinity, cluster: 2 },
];

function summarizeSegments(sentences, turns = TURNS) {
  return labelSentences(sentences, turns).segments.map(({ speakerId, text }) => [speakerId, text]);
}

describe('labelSentences', () => {
  it('numbers speakers by first appearance', () => {
    const { speakers } = labelSentences(
      [
        { startMs: 0, endMs: 4000, text: 'Hello.' },
        { startMs: 6000, endMs: 9000, text: 'Hi.' },
      ],
      TURNS,
    );
    expect(speakers).toEqual([
      { id: 'speaker1', index: 0, label: 'Speaker 1', displayName: null },
      { id: 'speaker2', index: 1, label: 'Speaker 2', displayName: null },
    ]);
  });

  it('splits a sentence at a speaker change, preferring punctuation', () => {
    const text = 'so that is the whole plan for today, sounds good to me and the team';
    expect(summarizeSegments([{ startMs: 0, endMs: 10_000, text }])).toEqual([
      ['speaker1', 'so that is the whole plan for today,'],
      ['speaker2', 'sounds good to me and the team'],
    ]);
  });

  it('splits text without spaces', () => {
    expect(
      summarizeSegments([{ startMs: 0, endMs: 10_000, text: '我们明天开会，好的我会参加' }]),
    ).toEqual([
      ['speaker1', '我们明天开会，'],
      ['speaker2', '好的我会参加'],
    ]);
  });

  it('keeps a sentence whole when it barely reaches into the next turn', () => {
    const text = 'Captions often end a little late.';
    expect(summarizeSegments([{ startMs: 1000, endMs: 5800, text }])).toEqual([['speaker1', text]]);
  });

  it('keeps subtitle names and attributes only the unnamed sentences by voice', () => {
    const { speakers } = labelSentences(
      [
        { startMs: 0, endMs: 2000, text: 'Please welcome our guest.' },
        { startMs: 2000, endMs: 9000, text: 'Thank you all for coming.', speakerName: 'Ada' },
      ],
      TURNS,
    );
    expect(speakers.map(({ displayName }) => displayName)).toEqual([null, 'Ada']);
  });

  it('keeps every word and gives unique, ordered IDs', () => {
    const sentence = fc.tuple(fc.nat(3000), fc.nat(9000), fc.lorem({ maxCount: 12 }));
    fc.assert(
      fc.property(fc.array(sentence), (entries) => {
        let startMs = 0;
        const sentences = entries.map(([stepMs, durationMs, text]) => {
          startMs += stepMs;
          return { startMs, endMs: startMs + durationMs, text };
        });
        const { segments } = labelSentences(sentences, TURNS);
        const ids = segments.map(({ id }) => id);
        expect(ids).toEqual([...new Set(ids)].sort());
        expect(segments.map(({ text }) => text).join(' ')).toBe(
          sentences.map(({ text }) => text).join(' '),
        );
      }),
      { seed: 1 },
    );
  });
});

describe('assignSpeakers', () => {
  it('gives captions over audio without detected speech one speaker', async () => {
    const sentences = [{ startMs: 0, endMs: 2000, text: 'La la la.' }];
    const { segments } = await assignSpeakers({ sentences, voiceFeatures: [], speakerCount: null });
    expect(segments[0].speakerId).toBe('speaker1');
  });

  it('reads no voice features when every sentence has a name', async () => {
    const sentences = [{ startMs: 0, endMs: 2000, text: 'Hello.', speakerName: 'Ada' }];
    const voiceFeatures = [new Uint8Array([1, 2, 3])];
    const { speakers } = await assignSpeakers({ sentences, voiceFeatures, speakerCount: 3 });
    expect(speakers).toHaveLength(1);
  });
});
