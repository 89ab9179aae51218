import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { applyTranscriptEdit, createTermCorrections } from './transcriptEdits';

const content = {
  speakers: [{ id: 'first' }, { id: 'second' }],
  segmentPages: [
    { id: 'p0', segments: [{ id: 's0', speakerId: 'first', text: 'Hello.' }] },
    { id: 'p1', segments: [{ id: 's1', speakerId: 'second', text: 'Goodbye.' }] },
  ],
  translationPages: [{ id: 'es-p0', textBySegmentId: { s0: 'Hola.' } }],
  notes: { summary: { actionItems: [{ ownerSpeakerId: 'second' }] } },
};

function replaceTerm(text, term, replacement) {
  return createTermCorrections([{ id: 's0', text }], term, replacement)[0]?.text ?? text;
}

describe('applyTranscriptEdit', () => {
  test("a merge moves the speaker's segments and action items", () => {
    const edited = applyTranscriptEdit(content, {
      type: 'mergeSpeakers',
      speakerId: 'second',
      targetSpeakerId: 'first',
    });

    expect(edited.speakers).toEqual([{ id: 'first' }]);
    expect(edited.segmentPages[1].segments[0].speakerId).toBe('first');
    expect(edited.notes.summary.actionItems[0].ownerSpeakerId).toBe('first');
  });

  test('a reassignment to a speaker that no longer exists changes nothing', () => {
    expect(
      applyTranscriptEdit(content, {
        type: 'reassignSegment',
        segmentId: 's0',
        speakerId: 'merged',
      }),
    ).toBe(content);
  });

  test('a correction drops the outdated translation', () => {
    const edited = applyTranscriptEdit(content, {
      type: 'correctText',
      corrections: [{ segmentId: 's0', text: 'Yellow.' }],
    });

    expect(edited.translationPages[0].textBySegmentId).toEqual({});
  });

  test('applying any edit twice equals applying it once', () => {
    const speakerId = fc.constantFrom('first', 'second', 'missing');
    const segmentId = fc.constantFrom('s0', 's1', 'missing');
    const edits = fc.oneof(
      fc.record({ type: fc.constant('renameSpeaker'), speakerId, displayName: fc.string() }),
      fc.record({ type: fc.constant('mergeSpeakers'), speakerId, targetSpeakerId: speakerId }),
      fc.record({ type: fc.constant('reassignSegment'), segmentId, speakerId }),
      fc.record({
        type: fc.constant('correctText'),
        corrections: fc.array(fc.record({ segmentId, text: fc.string() })),
      }),
    );
    fc.assert(
      fc.property(edits, (edit) => {
        const editedOnce = applyTranscriptEdit(content, edit);
        expect(applyTranscriptEdit(editedOnce, edit)).toEqual(editedOnce);
      }),
      { seed: 1 },
    );
  });
});

describe('createTermCorrections', () => {
  test.each([
    [
      'whole words in any case',
      'Juice, juices and JUICE.',
      'juice',
      'Guice',
      'Guice, juices and Guice.',
    ],
    ['no part of an accented word', 'Un café, un caf.', 'caf', 'thé', 'Un café, un thé.'],
    [
      'a term inside text without spaces',
      '今天学习光和作用。',
      '光和',
      '光合',
      '今天学习光合作用。',
    ],
    ['pattern characters literally', 'I use C++ daily.', 'c++', '$& Rust', 'I use $& Rust daily.'],
  ])('replaces %s', (_description, text, term, replacement, expectedText) => {
    expect(replaceTerm(text, term, replacement)).toBe(expectedText);
  });
});
