import { strFromU8 } from 'fflate';
import { describe, expect, test } from 'vitest';
import { parse as parseYaml } from 'yaml';
import { createMarkdownNote } from './markdownNote';
import { createTestFrame, createTestInput } from './testInput';

const JPEG = Uint8Array.of(0xff, 0xd8, 0xff);

/** The note with each timestamp's URL removed. */
function renderText(input, images = new Map()) {
  return strFromU8(createMarkdownNote(input, images).bytes).replace(/\(cuebook:[^)]+\)/g, '');
}

function readFrontMatter(input) {
  return parseYaml(renderText(input).split(/^---$/m)[1]);
}

function selectParts(input, ...parts) {
  return { ...input, options: { ...input.options, parts } };
}

function createTranslatedInput(textBySegmentId) {
  const input = createTestInput(['Hello.', 'Goodbye.'], { targetLang: 'es' });
  input.content.translationPages = [{ id: 'es', language: 'es', pageId: 'page1', textBySegmentId }];
  return input;
}

describe('front matter', () => {
  test('holds the metadata and tags', () => {
    const input = { ...createTestInput(['Hello.']), collectionName: 'Biology 101' };
    expect(readFrontMatter(input)).toMatchObject({
      title: 'Plant biology',
      type: 'Recording',
      duration: '10 min',
      language: 'English',
      speakers: ['Ada', 'Speaker 2'],
      tags: ['cuebook', 'recording', 'biology-101'],
    });
  });

  test('keeps a title with YAML syntax as one string', () => {
    const title = '"a": [b] # c --- &d';
    expect(readFrontMatter(createTestInput(['Hello.'], { title })).title).toBe(title);
  });

  test("dates the note in the reader's time zone", () => {
    const input = createTestInput(['Hello.']);
    input.options = { ...input.options, utcOffsetMin: -8 * 60 };
    expect(readFrontMatter(input).date).toBe('2027-01-09');
  });
});

describe('timestamps', () => {
  test.each([
    [null, 'cuebook://source/source1?t=252'],
    [
      { site: 'youtube', videoId: 'abcdefghijk', part: 1 },
      'https://www.youtube.com/watch?v=abcdefghijk&t=252s',
    ],
    [
      { site: 'bilibili', videoId: 'BV1xx411c7mD', part: 2 },
      'https://www.bilibili.com/video/BV1xx411c7mD?p=2&t=252',
    ],
  ])('of the video %j link to %s', (video, expectedUrl) => {
    const note = createMarkdownNote(createTestInput(['Hello.'], { video }), new Map());
    expect(strFromU8(note.bytes)).toContain(`- Light splits water. [04:12](${expectedUrl})`);
  });
});

describe('parts', () => {
  test.each([
    ['summary', ['## Summary']],
    ['outline', ['## Outline']],
    ['transcript', ['## Transcript']],
    ['visuals', ['## Visuals']],
    ['translation', ['## Translation']],
  ])('%s alone gives only %j', (part, expectedHeadings) => {
    const input = createTranslatedInput({ s00000000: 'Hola.' });
    input.content.frames = [createTestFrame(0)];
    expect(renderText(selectParts(input, part)).match(/^## .*/gm)).toEqual(expectedHeadings);
  });

  test('nests the outline under its branches', () => {
    expect(renderText(createTestInput([]))).toContain(
      '- **Stages** [00:00]\n    - Calvin cycle [00:00]',
    );
  });
});

describe('action items', () => {
  const edit = {
    id: 'a1',
    sourceId: 'source1',
    startMs: 252_000,
    text: 'Read both papers.',
    ownerSpeakerId: null,
    dueText: null,
    isDone: true,
    isRemoved: false,
  };

  test('have their owner and deadline', () => {
    expect(renderText(createTestInput([]))).toContain(
      '- [ ] Read the paper. (Speaker 2 · Friday) [04:12]',
    );
  });

  test("show the user's edit and check mark", () => {
    expect(renderText({ ...createTestInput([]), actionItemEdits: [edit] })).toContain(
      '### Action items\n\n- [x] Read both papers. [04:12]\n\n',
    );
  });

  test('leave out a removed item', () => {
    const actionItemEdits = [{ ...edit, isRemoved: true }];
    expect(renderText({ ...createTestInput([]), actionItemEdits })).not.toContain('Action items');
  });
});

describe('bookmarks', () => {
  const bookmark = {
    id: 'b1',
    sourceId: 'source1',
    startMs: 10_000,
    segmentId: 's00010000',
    createdAt: 0,
  };
  const input = {
    ...createTestInput(['First.', 'Second.']),
    bookmarks: [{ ...bookmark, note: 'On the exam\n- revise' }],
  };

  test('are listed with their quote and note', () => {
    expect(renderText(input)).toContain('- ==Second.==  \n  On the exam  \n  \\- revise [00:10]');
  });

  test('highlight their segment in the transcript', () => {
    expect(renderText(input)).toContain('**Ada**: First. ==Second.==');
  });

  test('of adjacent Chinese segments form one highlight', () => {
    const bookmarks = ['s00000000', 's00010000'].map((segmentId) => ({
      ...bookmark,
      segmentId,
      note: '',
    }));
    const chineseInput = {
      ...createTestInput(['你好。', '再见。'], { sourceLang: 'zh' }),
      bookmarks,
    };
    expect(renderText(chineseInput)).toContain('==你好。再见。==');
  });
});

describe('transcript', () => {
  test("starts a paragraph every 30 seconds without repeating the speaker's name", () => {
    expect(renderText(createTestInput(['A.', 'B.', 'C.', 'D.']))).toContain(
      '[00:00] **Ada**: A. B. C.\n\n[00:30] D.',
    );
  });

  test('starts a paragraph when the speaker changes', () => {
    const input = createTestInput(['A.', 'B.']);
    input.content.segmentPages[0].segments[1].speakerId = 'speaker1';
    expect(renderText(input)).toContain('[00:00] **Ada**: A.\n\n[00:10] **Speaker 2**: B.');
  });

  test('does not label a single unnamed speaker', () => {
    const input = createTestInput(['A.']);
    input.content.speakers = [{ ...input.content.speakers[0], displayName: null }];
    expect(renderText(input)).not.toContain('Speaker');
  });

  test('puts each translation under its original', () => {
    expect(
      renderText(createTranslatedInput({ s00000000: 'Hola.', s00010000: 'Adiós.' })),
    ).toContain('**Ada**: Hello.\n\n> Hola.\n\n[00:10] Goodbye.\n\n> Adiós.');
  });

  test('keeps an untranslated segment in an export of the translation alone', () => {
    const input = selectParts(createTranslatedInput({ s00000000: 'Hola.' }), 'translation');
    expect(renderText(input)).toContain('**Ada**: Hola. Goodbye.');
  });

  test('starts an Arabic paragraph with Arabic, so that editors lay it out right to left', () => {
    expect(renderText(createTestInput(['مرحبا.'], { sourceLang: 'ar' }))).toContain(
      '**Ada**\n\nمرحبا.',
    );
  });

  test("escapes Obsidian's tags, links, comments, math and highlights", () => {
    expect(renderText(createTestInput(['#tag [[a]] %%b%% $c$ ==d== ^e']))).toContain(
      '\\#tag \\[\\[a\\]\\] \\%%b\\%% \\$c\\$ \\==d\\== \\^e',
    );
  });
});

describe('slides', () => {
  function createInputWithSlides(...timesMs) {
    const input = createTestInput(['A.', 'B.']);
    input.content.frames = timesMs.map(createTestFrame);
    return input;
  }

  test('precede the sentence that is mostly spoken over them', () => {
    expect(renderText(createInputWithSlides(9000))).toContain(
      'A.\n\n[00:09] Slide at 9000\n\n[00:10] B.',
    );
  });

  test('after the last sentence are all kept', () => {
    expect(renderText(createInputWithSlides(50_000, 60_000)).match(/Slide at/g)).toHaveLength(2);
  });

  test('link their attachment by a relative path', () => {
    const note = createMarkdownNote(createInputWithSlides(0), new Map([['frame0', JPEG]]));
    const linkedPath = /!\[Slide at 0\]\((.+?)\)/.exec(strFromU8(note.bytes))[1];
    expect(note.attachments).toEqual([{ path: linkedPath, bytes: JPEG }]);
  });
});
