import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { CuebookError } from './errors';
import { MAX_SEGMENT_TEXT_LENGTH, MAX_SUBTITLE_SIZE_BYTES } from './limits';
import { fitSubtitles, parseSubtitles } from './subtitles';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 100 };

function formatSrtTime(timeMs) {
  return new Date(timeMs).toISOString().slice(11, 23).replace('.', ',');
}

function createSrt(cues) {
  return cues
    .map(
      ([startMs, endMs, text], index) =>
        `${index + 1}\n${formatSrtTime(startMs)} --> ${formatSrtTime(endMs)}\n${text}\n`,
    )
    .join('\n');
}

/** Contiguous cues of two seconds each. */
function parseCueTexts(...texts) {
  return parseSubtitles(
    createSrt(texts.map((text, index) => [index * 2000, (index + 1) * 2000, text])),
  );
}

const getTexts = (sentences) => sentences.map(({ text }) => text);
const getTurns = (sentences) => sentences.map(({ speakerName, text }) => [speakerName, text]);

function getUserMessage(action) {
  try {
    return action();
  } catch (error) {
    expect(error.code).toBe('invalid_subtitles');
    return error.userMessage;
  }
}

describe('file forms', () => {
  const srt = createSrt([
    [1000, 3000, 'Leaves capture\nsunlight'],
    [3000, 5000, 'and make sugar.'],
    [6000, 8000, 'Roots take water.'],
  ]);
  const vtt = `WEBVTT\n\n${srt.replaceAll(',', '.')}`;

  test.each([
    ['SRT', srt],
    ['a byte order mark and CRLF', `\ufeff${srt.replaceAll('\n', '\r\n')}`],
    ['CR line ends', srt.replaceAll('\n', '\r')],
    ['trailing spaces', srt.replaceAll('\n', ' \n')],
    ['no blank line between cues', srt.replaceAll('\n\n', '\n')],
    ['a blank line after every line', srt.replaceAll('\n', '\n\n')],
    ['no counters', srt.replace(/^\d\n/gm, '')],
    ['a title before the first cue', `Biology, week 3\n\n${srt}`],
    ['no spaces around the arrow', srt.replaceAll(' --> ', '-->')],
    ['formatting tags', srt.replace('Leaves', '{\\an8}<font color="red"><i>Leaves</i></font>')],
    ['WebVTT', vtt],
    ['WebVTT without hours', vtt.replaceAll('00:00:', '00:')],
    ['WebVTT with cue settings', vtt.replace(/--> .*/g, '$& align:start position:0%')],
    ['WebVTT with identifiers', `\ufeff${vtt.replace(/^\d$/gm, '7f3a-c2/$&-0')}`],
    ['WebVTT with comments', vtt.replace('\n\n2', '\n\nNOTE confidence\n0.9\n\n2')],
    ['WebVTT with a style block', vtt.replace('\n\n', '\n\nSTYLE\n::cue { color: red }\n\n')],
  ])('reads %s', (_name, text) => {
    expect(parseSubtitles(text)).toEqual([
      { startMs: 1000, endMs: 5000, text: 'Leaves capture sunlight and make sugar.' },
      { startMs: 6000, endMs: 8000, text: 'Roots take water.' },
    ]);
  });

  test('reads unpadded times', () => {
    expect(parseSubtitles('1:2:3.50 --> 1:2:5.320\nHello.')).toEqual([
      { startMs: 3_723_050, endMs: 3_725_320, text: 'Hello.' },
    ]);
  });

  test('decodes entities and keeps angle brackets that are not formatting', () => {
    expect(getTexts(parseCueTexts('R&amp;D says x < y --> use List<String> &#x4E2D;.'))).toEqual([
      'R&D says x < y --> use List<String> 中.',
    ]);
  });

  test('keeps a cue whose text is a number', () => {
    expect(getTexts(parseCueTexts('The answer is', '42', 'of course.'))).toEqual([
      'The answer is 42 of course.',
    ]);
  });

  test('reads deeply nested tags', () => {
    expect(getTexts(parseCueTexts(`${'<i>'.repeat(100_000)}Hello.`))).toEqual(['Hello.']);
  });
});

describe('sentences', () => {
  test('splits a cue at a sentence end and divides its time', () => {
    expect(parseCueTexts('It works. Try it on')).toEqual([
      { startMs: 0, endMs: 1000, text: 'It works.' },
      { startMs: 1000, endMs: 2000, text: 'Try it on' },
    ]);
  });

  test('continues after abbreviations, initials and decimals', () => {
    const text = 'Dr. J. Lee measured 3.5 grams, e.g. in leaves.';
    expect(getTexts(parseCueTexts(text))).toEqual([text]);
  });

  test('joins Chinese cues without spaces', () => {
    expect(getTexts(parseCueTexts('叶子吸收', '阳光。根吸收', '水分。'))).toEqual([
      '叶子吸收阳光。',
      '根吸收水分。',
    ]);
  });

  test('ends a sentence at a long pause', () => {
    const srt = createSrt([
      [0, 1000, 'before the break'],
      [60_000, 61_000, 'after the break'],
    ]);
    expect(parseSubtitles(srt)).toHaveLength(2);
  });

  test('cuts unpunctuated captions into short segments', () => {
    const texts = Array.from({ length: 60 }, (_, index) => `words of line ${index}`);
    const durationsMs = parseCueTexts(...texts).map(({ startMs, endMs }) => endMs - startMs);
    expect(Math.max(...durationsMs)).toBeLessThanOrEqual(14_000);
  });

  test('removes sound descriptions', () => {
    expect(getTexts(parseCueTexts('[Music]', '♪ ♪', 'Read a[i] (laughs) first.'))).toEqual([
      'Read a[i] first.',
    ]);
  });

  test('reads each line of rolling automatic captions once', () => {
    const vtt = [
      'WEBVTT\nKind: captions\nLanguage: en',
      '00:00:00.320 --> 00:00:02.310 align:start position:0%\n \nleaves<00:00:00.800><c> capture</c>',
      '00:00:02.310 --> 00:00:02.320 align:start position:0%\nleaves capture\n ',
      '00:00:02.320 --> 00:00:04.310 align:start position:0%\nleaves capture\nthe<00:00:02.900><c> light</c>',
      '00:00:04.310 --> 00:00:04.320 align:start position:0%\nthe light\n ',
      '00:00:04.320 --> 00:00:06.000 align:start position:0%\nthe light\nall<00:00:05.000><c> day</c>',
    ].join('\n\n');
    expect(parseSubtitles(vtt)).toEqual([
      { startMs: 320, endMs: 6000, text: 'leaves capture the light all day' },
    ]);
  });

  test('keeps a word that is said twice', () => {
    expect(getTexts(parseCueTexts('No.', 'No.'))).toEqual(['No.', 'No.']);
  });
});

describe('speakers', () => {
  test('reads voice tags as Teams writes them', () => {
    const sentences = parseCueTexts(
      '<v Chen, Maya (Guest)>Shall we\nstart</v>',
      '<v.loud Tom &amp; Ana>Yes.</v><v Chen, Maya (Guest)>Note: good.</v>',
    );
    expect(getTurns(sentences)).toEqual([
      ['Chen, Maya (Guest)', 'Shall we start'],
      ['Tom & Ana', 'Yes.'],
      ['Chen, Maya (Guest)', 'Note: good.'],
    ]);
  });

  test('reads display names of any form as Zoom writes them', () => {
    const sentences = parseCueTexts(
      "maya's phone: We ship",
      "maya's phone: at 10:30.",
      '王伟：好的。',
    );
    expect(getTurns(sentences)).toEqual([
      ["maya's phone", 'We ship at 10:30.'],
      ['王伟', '好的。'],
    ]);
  });

  test('applies a name until the next one', () => {
    expect(getTurns(parseCueTexts('Maya: Hello.', 'Welcome.', '>> TOM: Thanks.'))).toEqual([
      ['Maya', 'Hello.'],
      ['Maya', 'Welcome.'],
      ['TOM', 'Thanks.'],
    ]);
  });

  test('keeps headings and clauses before a colon as speech', () => {
    const sentences = parseCueTexts('Maya: Hello.', 'Step 1: mix.', 'Here is why: heat.');
    expect(getTexts(sentences)).toEqual(['Hello.', 'Step 1: mix.', 'Here is why: heat.']);
  });

  test('keeps a single defined term in unnamed subtitles as speech', () => {
    const sentences = parseCueTexts('A new word.', 'Stroma: the fluid.');
    expect(getTurns(sentences)[1]).toEqual([undefined, 'Stroma: the fluid.']);
  });

  test('starts a sentence at a dialogue dash', () => {
    expect(getTexts(parseCueTexts('- I thought\n- So did I'))).toEqual(['I thought', 'So did I']);
  });
});

describe('invalid files', () => {
  test.each([
    ['an empty file', '', 'no subtitle times'],
    ['plain text', 'Minutes of the meeting', 'no subtitle times'],
    ['UTF-16', [...createSrt([[0, 1000, 'Hi']])].join('\0'), 'UTF-8'],
    ['a legacy encoding', createSrt([[0, 1000, 'caf\ufffd']]), 'UTF-8'],
    ['only music', createSrt([[0, 1000, '[Music]']]), 'no spoken lines'],
    ['a damaged time', '1\n00:00:01,000 --> 00:0O:02,000\nHi', 'Line 2'],
    ['too many lines', createSrt([[0, 1000, 'a\n'.repeat(150_000)]]), 'more lines'],
    ['too many sentences', createSrt([[0, 1000, 'Hi. '.repeat(20_001)]]), 'more lines'],
    ['an oversized file', 'a'.repeat(MAX_SUBTITLE_SIZE_BYTES + 1), 'larger than 2 MB'],
  ])('names the cause for %s', (_name, text, cause) => {
    expect(getUserMessage(() => parseSubtitles(text))).toContain(cause);
  });
});

describe('fitSubtitles', () => {
  const createSentences = (...startsMs) =>
    startsMs.map((startMs) => ({ startMs, endMs: startMs + 5000, text: 'Hello.' }));

  test('ends the last sentence with the media', () => {
    expect(fitSubtitles(createSentences(0, 58_000), 60)[1].endMs).toBe(60_000);
  });

  test('removes the offset of broadcast timecode', () => {
    expect(fitSubtitles(createSentences(3_602_000, 3_650_000), 60)[0].startMs).toBe(2000);
  });

  test('rejects subtitles that are longer than the media', () => {
    expect(getUserMessage(() => fitSubtitles(createSentences(0, 1_200_000), 600))).toContain(
      'end at 20:05, but the recording is 10:00 long',
    );
  });

  test('rejects subtitles that cover less than half of the media', () => {
    expect(getUserMessage(() => fitSubtitles(createSentences(0, 60_000), 3600))).toContain(
      'end at 01:05, but the recording is 1:00:00 long',
    );
  });
});

describe('properties', () => {
  const textArbitrary = fc
    .array(fc.stringMatching(/^[a-z]{2,9}[.,?]?$/), {
      minLength: 1,
      maxLength: 400,
      size: 'medium',
    })
    .map((words) => words.join(' '));
  const cuesArbitrary = fc.array(fc.tuple(fc.nat(20_000), fc.nat(5000), textArbitrary), {
    minLength: 1,
  });

  test('keeps every word in order', () => {
    fc.assert(
      fc.property(fc.array(textArbitrary, { minLength: 1 }), (texts) => {
        expect(getTexts(parseCueTexts(...texts)).join(' ')).toBe(texts.join(' '));
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('returns disjoint, bounded sentences for unordered and overlapping cues', () => {
    fc.assert(
      fc.property(cuesArbitrary, (cues) => {
        const srt = createSrt(cues.map(([startMs, ms, text]) => [startMs, startMs + ms, text]));
        parseSubtitles(srt).forEach((sentence, index, sentences) => {
          expect(sentence.startMs).toBeGreaterThanOrEqual(sentences[index - 1]?.endMs ?? 0);
          expect(sentence.endMs).toBeGreaterThan(sentence.startMs);
          expect(sentence.text.length).toBeLessThanOrEqual(MAX_SEGMENT_TEXT_LENGTH);
        });
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('throws only CuebookError for arbitrary cue text', () => {
    fc.assert(
      fc.property(fc.array(fc.string()), (texts) => {
        try {
          expect(parseCueTexts(...texts).length).toBeGreaterThan(0);
        } catch (error) {
          expect(error).toBeInstanceOf(CuebookError);
        }
      }),
      PROPERTY_OPTIONS,
    );
  });
});
