import { LANGUAGE_CODES } from '@cuebook/core/languages';
import { createExtractiveScriptGenerator } from '@cuebook/functions/adapters/extractiveScriptGenerator';
import { createLanguageModelScriptGenerator } from '@cuebook/functions/adapters/languageModelScriptGenerator';
import { estimateTokenCount } from '@cuebook/functions/analysis/text/tokenBudget';
import { describe, expect, it, onTestFinished } from 'vitest';
import { startMockLanguageModel } from '../support/mockLanguageModel';
import { buildNotedSource } from '../support/podcastFixtures';

const FIVE_HOURS = { sectionCount: 30, sectionLength: 100 };

function createRequest(options) {
  const { source, content, segments } = buildNotedSource('user', options);
  return { title: source.title, language: source.sourceLang, notes: content.notes, segments };
}

describe('the extractive script generator', () => {
  const { generateScript } = createExtractiveScriptGenerator();

  it('alternates the voices around the chapters and their key sentences', async () => {
    const lines = await generateScript(createRequest());
    expect(lines.map(({ voice, text }) => `${voice}: ${text}`)).toEqual([
      "A: Welcome. Today we're going through “Rivers”.",
      "B: Let's start with “Flood 1”. What do we need to know?",
      'A: The river rose 1 meters.',
      'B: The river rose 2 meters.',
      'A: Next comes “Flood 2”. What stood out?',
      'B: The river rose 3 meters.',
      'A: The river rose 4 meters.',
      "B: That's the recap. Thanks for listening.",
    ]);
  });

  it('reaches the last minute of five hours in about sixty lines', async () => {
    const lines = await generateScript(createRequest(FIVE_HOURS));
    expect(lines.at(-2).text).toBe('The river rose 3000 meters.');
    expect(lines).toHaveLength(62);
  });

  it('quotes the transcript for a chapter without key points', async () => {
    const request = createRequest({ sectionCount: 1 });
    request.notes.summary.keyPoints = [];
    expect((await generateScript(request))[2].text).toBe('The river rose 1 meters.');
  });

  it.each(LANGUAGE_CODES)('names the title and every chapter in %s', async (sourceLang) => {
    const lines = await generateScript(createRequest({ sourceLang, title: 'US$& more' }));
    expect(lines.map(({ text }) => text).join()).toMatch(/US\$& more.*Flood 1.*Flood 2/);
  });
});

describe('the language-model script generator', () => {
  async function generateScript(request, distortLines = (lines) => lines) {
    const model = await startMockLanguageModel(({ messages, index }) => {
      const { chapter, lines } = JSON.parse(messages[1].content.split('\n')[0]);
      const segmentIds = [lines.at(-1)[0]];
      const dialogue = ['A', 'B'].map((voice) => ({ voice, text: `${chapter}.`, segmentIds }));
      return { json: { lines: distortLines(dialogue, index) } };
    });
    onTestFinished(model.stop);
    const lines = await createLanguageModelScriptGenerator(model.languageModel).generateScript(
      request,
    );
    return { lines, prompts: model.requests.map(({ prompt }) => prompt) };
  }

  it('covers every chapter of five hours in order, within the context size', async () => {
    const request = createRequest({ sectionCount: 10, sectionLength: 300 });
    const { lines, prompts } = await generateScript(request);
    expect([...new Set(lines.map(({ text }) => text))]).toEqual(
      request.notes.sections.map(({ title }) => `${title}.`),
    );
    expect(lines.at(-1).segmentIds).toEqual([request.segments.at(-1).id]);
    expect(Math.max(...prompts.map(estimateTokenCount))).toBeLessThan(4096 * 0.75);
  });

  it("writes in the source's language", async () => {
    const { prompts } = await generateScript(createRequest({ sourceLang: 'ko' }));
    expect(prompts[0]).toContain('Write in Korean');
  });

  it.each([
    ['invented citations', (line) => ({ ...line, segmentIds: ['s99999999'] })],
    ['one voice only', (line) => ({ ...line, voice: 'A' })],
    ['lines without words', (line) => ({ ...line, text: '…' })],
  ])('asks again after a reply with %s', async (_, distortLine) => {
    const request = createRequest({ sectionCount: 1 });
    const { lines } = await generateScript(request, (dialogue, index) =>
      index === 0 ? dialogue.map(distortLine) : dialogue,
    );
    const segmentIds = [request.segments[1].id];
    expect(lines).toEqual(['A', 'B'].map((voice) => ({ voice, text: 'Flood 1.', segmentIds })));
  });
});
