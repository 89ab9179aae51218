import { renderExportEndpoint } from '@cuebook/core/api/export';
import { createZip, listMarkdownFiles } from '@cuebook/core/export/archive';
import { createMarkdownNote } from '@cuebook/core/export/markdownNote';
import { COMPLETE_EXPORT_OPTIONS } from '@cuebook/core/export/options';
import { renderStandaloneHtml } from '@cuebook/core/export/renderDocument';
import { getSourcePath, getUserCollectionPath } from '@cuebook/core/paths';
import { exportModule } from '@cuebook/functions/modules/export/module';
import { strFromU8, unzipSync } from 'fflate';
import { DomUtils, parseDocument } from 'htmlparser2';
import { marked } from 'marked';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { printPdf } from '../../standIns/printer/printerServer';
import { startTemporaryStorage } from '../../standIns/storage/temporaryStorage';
import { fillTextFields, HOSTILE_TEXT, seedLecture } from '../support/exportFixtures';
import { startTestServer } from '../support/testServer';

let storageServer, server, account;

beforeAll(async () => {
  storageServer = await startTemporaryStorage();
  server = await startTestServer([exportModule], { storage: storageServer.storage });
  account = await server.createAccount({ plan: 'pro' });
});

afterAll(async () => {
  await server.stop();
  await storageServer.stop();
});

function seedOwnLecture(minuteCount, editInput) {
  return seedLecture(server.context, account.userId, minuteCount, editInput);
}

async function exportFile(lecture, format, caller = account, options = COMPLETE_EXPORT_OPTIONS) {
  const request = { sourceId: lecture.source.id, format, options };
  const { url } = await caller.callApi(renderExportEndpoint, request);
  return new Uint8Array(await (await fetch(url)).arrayBuffer());
}

async function exportWordXml(lecture) {
  return strFromU8(unzipSync(await exportFile(lecture, 'word'))['word/document.xml']);
}

const RENDER_MARKUP = {
  html: async (lecture) => strFromU8(await exportFile(lecture, 'html')),
  word: exportWordXml,
  async markdown(lecture) {
    const note = strFromU8(createMarkdownNote(lecture, lecture.images).bytes);
    return marked.parse(note.slice(note.indexOf('\n# ')));
  },
};

describe('a five-hour bilingual source', () => {
  let lecture;
  beforeAll(async () => {
    lecture = await seedOwnLecture(300);
  });

  function expectEverySentence(text) {
    const numbers = Array.from({ length: 3000 }, (_, index) => String(index + 1));
    expect(text.match(/(?<=Sentence )\d+/g)).toEqual(numbers);
    expect(text.match(/(?<=Frase )\d+/g)).toEqual(numbers);
    expect(text).toContain('4:59:48');
  }

  test('is complete in HTML, with every slide embedded', async () => {
    const html = await RENDER_MARKUP.html(lecture);
    expectEverySentence(html);
    expect(html.match(/<img src="data:image\/jpeg;base64,/g)).toHaveLength(200);
  });

  test('is complete in Word, with every slide in the package', async () => {
    const entries = unzipSync(await exportFile(lecture, 'word'));
    expectEverySentence(strFromU8(entries['word/document.xml']));
    expect(Object.keys(entries).filter((path) => path.endsWith('.jpg'))).toHaveLength(200);
  });

  test('is printed to a PDF that links its last paragraph', async () => {
    const pdf = await printPdf(renderStandaloneHtml(lecture, lecture.images), 'a4');
    expect(pdf.includes(`/URI (cuebook://source/${lecture.source.id}?t=17988)`)).toBe(true);
  });

  test('is complete in Markdown, with every linked slide in the ZIP', () => {
    const note = createMarkdownNote(lecture, lecture.images);
    const { 'Plant biology.md': bytes, ...images } = unzipSync(
      createZip(listMarkdownFiles([note])),
    );
    expectEverySentence(strFromU8(bytes));
    expect(strFromU8(bytes).match(/attachments\/[^)]+/g)).toEqual(Object.keys(images));
  });
});

describe.each(['html', 'word', 'markdown'])('hostile text in %s', (format) => {
  async function renderDocument(text) {
    const lecture = await seedOwnLecture(1, (input) => fillTextFields(input, text));
    return parseDocument(await RENDER_MARKUP[format](lecture), { xmlMode: format === 'word' });
  }

  function listElementNames(document) {
    return DomUtils.findAll(() => true, document.children).map(({ name }) => name);
  }

  function countOccurrences(document, text) {
    return DomUtils.textContent(document).split(text).length - 1;
  }

  test('adds no element and appears verbatim', async () => {
    const [plain, hostile] = await Promise.all(['Harmless', HOSTILE_TEXT].map(renderDocument));
    expect(listElementNames(hostile)).toEqual(listElementNames(plain));
    expect(countOccurrences(hostile, HOSTILE_TEXT)).toBe(countOccurrences(plain, 'Harmless'));
    expect(countOccurrences(hostile, HOSTILE_TEXT)).toBeGreaterThanOrEqual(12);
  });
});

describe('Word', () => {
  test('uses the built-in title and heading styles', async () => {
    const xml = await exportWordXml(await seedOwnLecture(1));
    for (const style of ['Title', 'Heading1', 'Heading2']) {
      expect(xml).toContain(`<w:pStyle w:val="${style}"/>`);
    }
  });

  test('drops the control characters that XML forbids', async () => {
    const lecture = await seedOwnLecture(1, (input) =>
      fillTextFields(input, 'A\u0000\u000b\uffffB'),
    );
    expect(await exportWordXml(lecture)).toContain('>AB<');
  });

  test('marks Arabic paragraphs and runs as right to left', async () => {
    const lecture = await seedOwnLecture(1, (input) => {
      fillTextFields(input, 'مرحبا');
      input.source.sourceLang = 'ar';
    });
    expect(await exportWordXml(lecture)).toMatch(/<w:bidi\/>.*?<w:rtl\/>.*?مرحبا/);
  });
});

test("includes the user's bookmarks and action-item edits of this source only", async () => {
  const lecture = await seedOwnLecture(1);
  const addDocument = (collection, fields) =>
    server.context.firestore
      .collection(getUserCollectionPath(account.userId, collection))
      .add({ id: 'action1', sourceId: lecture.source.id, startMs: 0, ...fields });
  const bookmark = { segmentId: null, createdAt: 0 };
  await addDocument('bookmarks', { ...bookmark, note: 'On the exam' });
  await addDocument('bookmarks', { ...bookmark, note: 'Elsewhere', sourceId: 'other' });
  await addDocument('actionItemEdits', {
    text: 'Read both papers.',
    ownerSpeakerId: null,
    dueText: null,
    isDone: true,
    isRemoved: false,
  });
  const html = await RENDER_MARKUP.html(lecture);
  expect(html.match(/On the exam|Elsewhere|Read (both papers|the paper)/g)).toEqual([
    'Read both papers',
    'On the exam',
  ]);
});

test('leaves no file behind when the source is deleted during the export', async () => {
  const lecture = await seedOwnLecture(1);
  const { storage, firestore } = server.context;
  const { putObject } = storage;
  vi.spyOn(storage, 'putObject').mockImplementationOnce(async (...parameters) => {
    await firestore.doc(getSourcePath(lecture.address)).delete();
    await putObject(...parameters);
  });
  await expect(exportFile(lecture, 'html')).rejects.toMatchObject({ code: 'not_found' });
  expect(await storage.listKeys(`${getSourcePath(lecture.address)}/exports/`)).toEqual([]);
});

describe('refuses', () => {
  test.each([
    ['word', { plan: 'free' }],
    ['html', { plan: 'free' }],
    ['word', { plan: 'pro', planExpiresAt: 1 }],
  ])('%s to the account %j', async (format, userFields) => {
    const caller = await server.createAccount(userFields);
    const lecture = await seedLecture(server.context, caller.userId, 1);
    await expect(exportFile(lecture, format, caller)).rejects.toMatchObject({
      code: 'pro_required',
    });
  });

  test("another user's source", async () => {
    const caller = await server.createAccount({ plan: 'pro' });
    await expect(exportFile(await seedOwnLecture(1), 'html', caller)).rejects.toMatchObject({
      code: 'not_found',
    });
  });

  test('a source that is still processing', async () => {
    const lecture = await seedOwnLecture(1, ({ source }) => (source.status = 'processing'));
    await expect(exportFile(lecture, 'html')).rejects.toMatchObject({ code: 'not_ready' });
  });

  test('an export without any part', async () => {
    const options = { ...COMPLETE_EXPORT_OPTIONS, parts: [] };
    await expect(
      exportFile(await seedOwnLecture(1), 'html', account, options),
    ).rejects.toMatchObject({
      code: 'invalid_request',
    });
  });
});
