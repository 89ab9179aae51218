import { LANGUAGE_CODES } from '@cuebook/core/languages';
import { notesSchema } from '@cuebook/core/notes';
import { CLOZE_BLANK } from '@cuebook/core/study';
import { createExtractiveCardGenerator } from '@cuebook/functions/adapters/extractiveCardGenerator';
import { createExtractiveNoteGenerator } from '@cuebook/functions/adapters/extractiveNoteGenerator';
import fc from 'fast-check';
import { beforeAll, describe, expect, test } from 'vitest';
import { SENTENCES_BY_LANGUAGE } from '../support/multilingualSentences';
import { buildSlide, buildTranscript, generateTestNotes } from '../support/noteFixtures';
import { BEE_SENTENCES, LOAN_SENTENCES, VOLCANO_SENTENCES } from '../support/topicSentences';

const LECTURE = [VOLCANO_SENTENCES, BEE_SENTENCES, LOAN_SENTENCES].flatMap((sentences) => [
  ...sentences,
  ...sentences,
]);
const TOPIC_DURATION_MS = 96_000;

const generateExtractiveNotes = (transcript) =>
  generateTestNotes(createExtractiveNoteGenerator(), transcript);
const getTexts = (items) => items.map(({ text }) => text);
const getSummaryText = ({ summary }) =>
  [summary.overview, ...getTexts(summary.keyPoints), ...getTexts(summary.insights)].join(' ');

function draftCards({ source, speakers, segments }) {
  return createExtractiveCardGenerator().draftCards({
    title: source.title,
    language: source.sourceLang,
    speakers,
    sections: [{ title: null, segments, frames: [] }],
  });
}

describe('sections', () => {
  test('start where the topic shifts and cover the whole duration', async () => {
    const { sections } = await generateExtractiveNotes(buildTranscript(LECTURE));
    expect(sections.map(({ startMs, endMs }) => [startMs, endMs])).toEqual(
      [0, 1, 2].map((index) => [index * TOPIC_DURATION_MS, (index + 1) * TOPIC_DURATION_MS]),
    );
  });

  test('are titled with their key phrases', async () => {
    const { sections } = await generateExtractiveNotes(buildTranscript(LECTURE));
    expect(sections.map(({ title }) => title)).toEqual([
      expect.stringMatching(/magma|volcano/i),
      expect.stringMatching(/nectar|colony|hive/i),
      expect.stringMatching(/mortgage|lender/i),
    ]);
  });

  test('start at a slide change when the words show no shift', async () => {
    const transcript = buildTranscript(Array(24).fill(VOLCANO_SENTENCES[0]));
    const frames = [
      buildSlide('Craters', transcript.segments.slice(0, 9)),
      buildSlide('Lava flows', transcript.segments.slice(9)),
    ];
    const { sections } = await generateExtractiveNotes({ ...transcript, frames });
    expect(sections.slice(0, 2)).toMatchObject([
      { title: 'Craters', startMs: 0 },
      { title: 'Lava flows', startMs: 54_000 },
    ]);
  });

  test("follow the site's chapters, without those that hold no speech", async () => {
    const chapters = [
      { title: 'Part one', startMs: 0 },
      { title: 'Part two', startMs: 40_000 },
      { title: 'Credits', startMs: 287_000 },
    ];
    const { sections } = await generateExtractiveNotes({ ...buildTranscript(LECTURE), chapters });
    expect(sections).toMatchObject(chapters.slice(0, 2));
  });
});

describe('summary', () => {
  test('quotes the segment that each key point cites', async () => {
    const transcript = buildTranscript(LECTURE);
    const { keyPoints } = (await generateExtractiveNotes(transcript)).summary;
    expect(keyPoints.length).toBeGreaterThanOrEqual(3);
    for (const { text, startMs, segmentIds } of keyPoints) {
      expect(transcript.segments).toContainEqual(
        expect.objectContaining({ id: segmentIds[0], text, startMs }),
      );
    }
  });

  test('repeats no sentence', async () => {
    const sentences = getSummaryText(await generateExtractiveNotes(buildTranscript(LECTURE))).split(
      /(?<=\.) /,
    );
    expect(sentences).toEqual([...new Set(sentences)]);
  });

  test('leaves out greetings, fillers and fragments', async () => {
    const noise = ['Hello everyone, thanks for coming.', 'Um, yeah, so.', 'And the magma, uh, the'];
    const notes = await generateExtractiveNotes(
      buildTranscript([...noise, ...VOLCANO_SENTENCES, ...noise]),
    );
    expect(getSummaryText(notes)).not.toMatch(/hello|\b(?:um|uh|yeah)\b|the\./i);
  });

  test('prefers an instruction to a noun phrase without a main verb', async () => {
    const instruction = 'Remember that the final exam covers magma and lava.';
    const { summary } = await generateExtractiveNotes(
      buildTranscript(['Other volcanoes that have basalt, magma and lava.', instruction]),
    );
    expect(summary.overview).toBe(instruction);
  });

  test('joins a sentence that spans segments and cites both', async () => {
    const { summary } = await generateExtractiveNotes(
      buildTranscript(['A caldera forms when the magma chamber', 'empties and collapses.']),
    );
    expect(summary.keyPoints).toEqual([
      { text: VOLCANO_SENTENCES[5], startMs: 0, segmentIds: ['s00000000', 's00006000'] },
    ]);
  });

  test('cuts unpunctuated recognizer output into short sentences', async () => {
    const runOnTexts = [VOLCANO_SENTENCES, BEE_SENTENCES, LOAN_SENTENCES].map((sentences) =>
      sentences.join(' and ').toLowerCase().replaceAll('.', ''),
    );
    const { keyPoints } = (await generateExtractiveNotes(buildTranscript(runOnTexts))).summary;
    expect(keyPoints.length).toBeGreaterThan(0);
    for (const { text } of keyPoints) expect(text).toMatch(/^[A-Z]\S*(?: \S+){5,44}\.$/);
  });

  test.each(['Hello.', 'um', '…'])(
    'gives the source "%s" an overview and a titled section',
    async (text) => {
      const { summary, sections } = await generateExtractiveNotes(buildTranscript([text]));
      expect(summary.overview).not.toBe('');
      expect(sections).toMatchObject([{ title: expect.stringMatching(/\S/) }]);
    },
  );

  test('is valid for arbitrary text in any language', async () => {
    const texts = fc.array(fc.string({ unit: 'grapheme', minLength: 1, maxLength: 80 }), {
      minLength: 1,
      maxLength: 12,
    });
    await fc.assert(
      fc.asyncProperty(texts, fc.constantFrom(...LANGUAGE_CODES), async (lines, sourceLang) => {
        const notes = await generateExtractiveNotes(buildTranscript(lines, { sourceLang }));
        expect(notesSchema.parse(notes).sections[0].startMs).toBe(0);
      }),
      { seed: 1, numRuns: 25 },
    );
  });
});

describe.each(LANGUAGE_CODES)('in %s', (sourceLang) => {
  const sentences = SENTENCES_BY_LANGUAGE[sourceLang];
  const facts = sentences.slice(0, 3);

  test('quotes distinct sentences and titles the section with a phrase', async () => {
    const { summary, sections } = await generateExtractiveNotes(
      buildTranscript(facts, { sourceLang }),
    );
    expect(facts).toEqual(expect.arrayContaining([summary.overview, summary.keyPoints[0].text]));
    expect(summary.keyPoints[0].text).not.toBe(summary.overview);
    expect(sections[0].title).toMatch(/^\p{L}[^.。]{1,43}$/u);
  });

  test('finds a commitment with its owner and deadline', async () => {
    const { summary } = await generateExtractiveNotes(
      buildTranscript([...facts, ['speaker2', sentences[3]]], { sourceLang }),
    );
    expect(summary.actionItems).toMatchObject([
      { startMs: 18_000, ownerSpeakerId: 'speaker2', dueText: expect.any(String) },
    ]);
  });

  test('makes a cloze card that its answer completes', async () => {
    const [card] = await draftCards(buildTranscript(facts, { sourceLang }));
    expect(facts).toContain(card.question.replace(CLOZE_BLANK, card.answer));
  });
});

describe('five hours', () => {
  const FINAL_FACT = 'The final exam takes place in the observatory on June 9.';
  let notes;
  beforeAll(async () => {
    // Each ten minutes have their own vocabulary.
    const texts = Array.from({ length: 2999 }, (_, index) => {
      const sentences = [VOLCANO_SENTENCES, BEE_SENTENCES, LOAN_SENTENCES][
        Math.floor(index / 100) % 3
      ];
      return sentences[index % 8].replace(
        /\b(?=[a-z]{6})/g,
        String.fromCharCode(97 + (index % 800) / 100, 97 + index / 800),
      );
    });
    notes = await generateExtractiveNotes(buildTranscript([...texts, FINAL_FACT]));
  });

  test('include a fact from the last minute', () => {
    expect(notes.summary.keyPoints.at(-1)).toMatchObject({ text: FINAL_FACT, startMs: 17_994_000 });
  });

  test('have a key point in every section', () => {
    expect(notes.sections.length).toBeGreaterThanOrEqual(10);
    for (const { startMs, endMs } of notes.sections) {
      expect(
        notes.summary.keyPoints.some((point) => point.startMs >= startMs && point.startMs < endMs),
      ).toBe(true);
    }
  });
});

describe('mind map', () => {
  test('has the title as its root and one branch per section', async () => {
    const { mindNodes, sections } = await generateExtractiveNotes(buildTranscript(LECTURE));
    const [root, ...otherRoots] = mindNodes.filter(({ parentId }) => parentId === null);
    expect([root.title, otherRoots]).toEqual(['Test source', []]);
    expect(mindNodes.filter(({ parentId }) => parentId === root.id)).toMatchObject(
      sections.map(({ id, title, startMs }) => ({ sectionId: id, title, startMs })),
    );
  });

  test('has short leaves that lie inside their section', async () => {
    const { mindNodes, sections } = await generateExtractiveNotes(buildTranscript(LECTURE));
    for (const section of sections) {
      const leaves = mindNodes.filter(({ parentId }) => parentId === section.id);
      expect(leaves.length).toBeGreaterThan(1);
      for (const { title, startMs } of leaves) {
        expect(title.split(' ').length).toBeLessThanOrEqual(3);
        expect(startMs >= section.startMs && startMs < section.endMs).toBe(true);
      }
    }
  });
});

describe('action items', () => {
  async function findItems(text, { isMeeting = true } = {}) {
    const otherSpeakerId = isMeeting ? 'speaker2' : 'speaker1';
    const transcript = buildTranscript([
      [otherSpeakerId, LOAN_SENTENCES[0]],
      ['speaker1', text],
      [otherSpeakerId, 'Sure.'],
    ]);
    transcript.speakers[1].displayName = 'Dana Reyes';
    return (await generateExtractiveNotes(transcript)).summary.actionItems;
  }

  test.each([
    ["Okay, I'll send the contract by Friday.", 'Send the contract', 'speaker1', 'Friday'],
    ['Could you please review the budget?', 'Review the budget', 'speaker2', null],
    ['Dana will book the venue next week.', 'Book the venue', 'speaker2', 'Next week'],
    ['We need to update the roadmap, and I mean soon.', 'Update the roadmap', null, null],
  ])('include "%s"', async (sentence, text, ownerSpeakerId, dueText) => {
    expect(await findItems(sentence)).toMatchObject([
      { text, ownerSpeakerId, dueText, startMs: 6000 },
    ]);
  });

  test.each([
    "I'll show you the sales chart tomorrow.",
    'I will not send the contract on Friday.',
    "If the client asks I'll send the contract.",
    'I sent the contract on Friday.',
  ])('exclude "%s"', async (sentence) => {
    expect(await findItems(sentence)).toEqual([]);
  });

  test('exclude what a lecturer does while demonstrating', async () => {
    expect(await findItems("I'll write a factory class.", { isMeeting: false })).toEqual([]);
  });

  test('keep their ID when their text is corrected', async () => {
    const [before] = await findItems("I'll send the contact by Friday.");
    const [after] = await findItems("I'll send the contract by Friday.");
    expect(after.id).toBe(before.id);
  });
});

describe('cloze cards', () => {
  test('hide the term that a sentence defines', async () => {
    expect(await draftCards(buildTranscript(VOLCANO_SENTENCES))).toContainEqual(
      expect.objectContaining({
        question: `${CLOZE_BLANK} is a dark lava that flows easily down the volcano.`,
        answer: 'Basalt',
      }),
    );
  });

  test("do not ask for a word of the source's title", async () => {
    const cards = await draftCards(buildTranscript(VOLCANO_SENTENCES, { title: 'Basalt' }));
    expect(cards.map(({ answer }) => answer)).not.toContain('Basalt');
  });

  test('are not made from small talk', async () => {
    const smallTalk = [
      'Hello everyone, thanks for coming today.',
      'Can you all hear me in the back?',
      'I guess we can just get going with this stuff.',
    ];
    expect(await draftCards(buildTranscript(smallTalk))).toEqual([]);
  });
});
