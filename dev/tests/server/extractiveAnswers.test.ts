import { suggestLibraryQuestions, suggestSourceQuestions } from '@cuebook/core/chatSuggestions';
import { createExtractiveAnswerGenerator } from '@cuebook/functions/adapters/extractiveAnswerGenerator';
import { describe, expect, it } from 'vitest';
import { collectStates, createDocument, FILLER, lecture, meeting } from '../support/answerFixtures';

describe('extractive answers', () => {
  const answerQuestion = async (...args) =>
    (await collectStates(createExtractiveAnswerGenerator(), ...args)).at(-1);
  const getTexts = (paragraphs) => paragraphs.map(({ text }) => text);

  it('puts a definition before more frequent mentions', async () => {
    expect((await answerQuestion('What is rubisco?'))[0].text).toMatch(/^“Rubisco is the enzyme/);
  });

  it('quotes the speaker that the question names', async () => {
    expect((await answerQuestion('what did tom say about pricing'))[0].text).toMatch(
      /^\*\*Tom:\*\* “The pricing should stay/,
    );
  });

  it('continues a quoted question into its answer', async () => {
    const documents = [
      createDocument('talk', [
        'Can a short nap in the afternoon make up for a bad night of sleep?',
        'Only for a few hours.',
      ]),
    ];
    expect(
      (await answerQuestion('Does a nap make up for bad sleep?', { documents }))[0].text,
    ).toContain('Only for a few hours');
  });

  it('names a word of the question that the source lacks', async () => {
    expect(
      (await answerQuestion('Does chlorophyll absorb blue light or ultraviolet?'))[0].text,
    ).toMatch(/^\*\*No mention of “ultraviolet”/);
  });

  it.each(['What is the speed of light in a vacuum?', 'How do I bake sourdough?', '???', 'Why?'])(
    'declines %j',
    async (question) => {
      expect(await answerQuestion(question)).toEqual([]);
    },
  );

  it('declines a follow-up whose own subject is absent', async () => {
    const history = [{ question: 'What is rubisco?', answer: '' }];
    expect(await answerQuestion('What about volcanoes?', { history })).toEqual([]);
  });

  it("keeps a pronoun's subject when another source has the question's other words", async () => {
    const documents = [
      lecture,
      createDocument('post', ['Who grabs the mail? Tom grabs it, he always grabs it.']),
    ];
    const history = [{ question: 'What is rubisco?', answer: '' }];
    const paragraphs = await answerQuestion('What does it grab?', { documents, history });
    expect(paragraphs.map(({ sourceId }) => sourceId)).toEqual(['lecture']);
  });

  it('takes "did they say" for a new subject', async () => {
    const history = [{ question: 'What is rubisco?', answer: '' }];
    const paragraphs = await answerQuestion('What did they say about pricing?', { history });
    expect(paragraphs.map(({ sourceId }) => sourceId)).toEqual(['meeting']);
  });

  it('keeps the subject for "Tell me more"', async () => {
    const history = [{ question: 'What is rubisco?', answer: '' }];
    expect((await answerQuestion('Tell me more', { history }))[0].text).toContain('Rubisco');
  });

  it.each([
    'Summarize this',
    "What's this about?",
    'Give me a short summary of the lecture',
    'Haz un resumen',
    '请总结一下',
  ])('answers %j from the notes', async (question) => {
    expect(getTexts(await answerQuestion(question, { documents: [lecture] }))).toEqual([
      '**Overview:** Plants build sugar.',
      'Trees are air.',
    ]);
  });

  it('summarizes the source that the question names', async () => {
    expect(getTexts(await answerQuestion('Summarize the launch planning meeting'))).toEqual([
      '**Overview:** The launch moves.',
    ]);
  });

  it('lists the action items', async () => {
    expect(await answerQuestion('What are the action items?')).toEqual([
      { text: 'Rewrite the page.', sourceId: 'meeting', startMs: 6000 },
    ]);
  });

  it('answers every question that the app suggests', async () => {
    const questions = [
      ...suggestSourceQuestions(lecture.notes),
      ...suggestLibraryQuestions([meeting, lecture]),
    ];
    expect(questions).toContain('Tell me about “Pigment chemistry”');
    for (const question of questions)
      expect(await answerQuestion(question), question).not.toEqual([]);
  });

  it('answers in Chinese', async () => {
    const documents = [
      createDocument('zh', ['今天天气很好。', '叶绿素吸收蓝光和红光。'], { sourceLang: 'zh' }),
    ];
    expect(await answerQuestion('叶绿素吸收什么光？', { documents })).toMatchObject([
      { startMs: 6000 },
    ]);
  });

  it('finds the one source where common words meet among many that repeat them', async () => {
    const others = Array.from({ length: 30 }, (_, index) =>
      createDocument(`other${index}`, [
        'Budget, budget, budget.',
        ...FILLER,
        'Travel, travel, travel.',
      ]),
    );
    const documents = [...others, createDocument('target', ['The travel budget is frozen.'])];
    expect((await answerQuestion('What is the travel budget?', { documents }))[0].sourceId).toBe(
      'target',
    );
  });
});
