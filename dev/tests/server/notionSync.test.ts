import { getNotionSyncEndpoint, sendToNotionEndpoint } from '@cuebook/core/api/notion';
import { COMPLETE_EXPORT_OPTIONS } from '@cuebook/core/export/options';
import { getSourceCollectionPath, getSourcePath } from '@cuebook/core/paths';
import { HOUR_MS } from '@cuebook/core/time';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  addBlock,
  editBlock,
  getBlockText,
  listChildren,
  PERSON_ID,
} from '../../standIns/notion/workspace';
import {
  connectNotion,
  fillTextFields,
  HOSTILE_TEXT,
  seedLecture,
} from '../support/exportFixtures';
import { getRedirectUrl } from '../support/notionConsent';
import { setUpNotionTests } from '../support/notionTestServer';

const APPEND_REQUEST = /^PATCH .*\/children$/;
const fixture = setUpNotionTests();
let parentPage, lecture;

async function seedOwnLecture(minuteCount, editInput) {
  lecture = await seedLecture(
    fixture.server.context,
    fixture.account.userId,
    minuteCount,
    editInput,
  );
}

function startSending(parts = COMPLETE_EXPORT_OPTIONS.parts) {
  const options = { ...COMPLETE_EXPORT_OPTIONS, parts };
  return fixture.account.callApi(sendToNotionEndpoint, { sourceId: lecture.source.id, options });
}

async function getSync() {
  return (await fixture.account.callApi(getNotionSyncEndpoint, { sourceId: lecture.source.id }))
    .sync;
}

async function sendLecture(parts) {
  await startSending(parts);
  await fixture.server.taskQueue.runAllTasks();
  return getSync();
}

const listPages = () => listChildren(fixture.notion.workspace, parentPage.id);
const listBlocks = () => listChildren(fixture.notion.workspace, listPages()[0].id);
const listTexts = () => listBlocks().map(getBlockText);
const findBlock = (text) => listBlocks().find((block) => getBlockText(block).includes(text));

function addUserBlock(parentId, content, index) {
  const block = { type: 'paragraph', richText: [{ text: { content } }] };
  return addBlock(fixture.notion.workspace, block, { parentId, authorId: PERSON_ID, index });
}

/** Answers the matching requests with `faults`, in order, and later ones normally. */
function injectFaults(pattern, ...faults) {
  fixture.notion.faults.getFault = (line) => (pattern.test(line) ? faults.shift() : undefined);
}

function renameSpeaker(displayName) {
  const path = `${getSourceCollectionPath(lecture.address, 'speakers')}/speaker1`;
  return fixture.server.context.firestore.doc(path).update({ displayName });
}

function expectOneWholePage(sentenceCount = 20) {
  const numbers = Array.from({ length: sentenceCount }, (_, index) => String(index + 1));
  const text = listTexts().join('\n');
  expect(listPages().map(getBlockText)).toEqual(['Plant biology']);
  expect(text.match(/(?<=Sentence )\d+/g)).toEqual(numbers);
  expect(text.match(/(?<=Frase )\d+/g)).toEqual(numbers);
  expect(listBlocks().filter(({ uploadId }) => uploadId)).toHaveLength(lecture.images.size);
}

beforeEach(async () => {
  parentPage = await connectNotion(fixture.account);
  await seedOwnLecture(2);
});

describe('the first send', () => {
  test('creates a page under the parent, at a URL that opens it', async () => {
    const sync = await sendLecture();
    expect(sync).toMatchObject({ status: 'sent', progress: 1 });
    expectOneWholePage();
    expect(await (await fetch(sync.pageUrl)).text()).toContain('Sentence 20 ');
  });

  test("uploads each slide's bytes", async () => {
    await sendLecture();
    const { contentBase64 } = fixture.notion.workspace.uploads[findBlock('Slide 2').uploadId];
    expect(Buffer.from(contentBase64, 'base64')).toEqual([...lecture.images.values()][1]);
  });

  test('links a timestamp to the app through a web address', async () => {
    await sendLecture();
    const { url } = findBlock('Sentence 5 ').richText[0].text.link;
    expect(await getRedirectUrl(url)).toBe(`cuebook://source/${lecture.source.id}?t=24`);
  });

  test('keeps hostile text as text', async () => {
    await seedOwnLecture(1, (input) => fillTextFields(input, HOSTILE_TEXT));
    await sendLecture();
    expect(getBlockText(listPages()[0])).toBe(HOSTILE_TEXT);
    expect(listTexts()).toContain(HOSTILE_TEXT);
  });

  test('splits text and requests that exceed the size limits', async () => {
    const longText = `a${'🌱'.repeat(3000)}`;
    await seedOwnLecture(1, ({ content }) => {
      content.notes.summary.overview = Array(60).fill(longText).join('\n');
    });
    await sendLecture();
    expect(listTexts().filter((text) => text === longText)).toHaveLength(60);
  });

  test('retries after Retry-After', async () => {
    await fixture.notion.stop();
    await fixture.startNotion({ requestCount: 12, windowMs: 1000 });
    parentPage = await connectNotion(fixture.account);
    await sendLecture();
    expectOneWholePage();
  });
});

describe('faults', () => {
  test('a five-hour source arrives whole despite 429s and failures halfway', async () => {
    await seedOwnLecture(300);
    const faultByAppendNumber = { 42: 'serverError', 45: 'lostResponse' };
    let requestCount = 0;
    let appendCount = 0;
    fixture.notion.faults.getFault = (line) => {
      if ((requestCount += 1) % 7 === 0) return 'rateLimited';
      return APPEND_REQUEST.test(line) ? faultByAppendNumber[(appendCount += 1)] : undefined;
    };
    expect((await sendLecture()).status).toBe('sent');
    expect(appendCount).toBeGreaterThan(50);
    expectOneWholePage(3000);
  });

  test("a lost response to the page's creation gives no second page", async () => {
    injectFaults(/^POST \/pages$/, 'lostResponse');
    await sendLecture();
    expectOneWholePage();
  });

  test('a page stays marked as incomplete until a later send completes it', async () => {
    injectFaults(APPEND_REQUEST, undefined, ...Array(5).fill('serverError'));
    expect(await sendLecture()).toMatchObject({ status: 'failed', failure: 'interrupted' });
    expect(getBlockText(listPages()[0])).toContain('still sending');
    await sendLecture();
    expectOneWholePage();
  });

  test('a second delivery takes over from one that is still running', async () => {
    await startSending();
    const { taskQueue } = fixture.server;
    const task = taskQueue.pendingTasks.pop();
    fixture.notion.faults.getFault = async (line) => {
      if (line !== 'POST /file_uploads') return;
      fixture.notion.faults.getFault = () => undefined;
      await taskQueue.deliverTask(task);
    };
    await taskQueue.deliverTask(task);
    expectOneWholePage();
  });

  test("an earlier delivery's request that lands late leaves no duplicate", async () => {
    await startSending();
    const { taskQueue } = fixture.server;
    const task = taskQueue.pendingTasks.pop();
    let appendCount = 0;
    let secondDelivery, releaseFirstAppend;
    fixture.notion.faults.getFault = async (line) => {
      if (!APPEND_REQUEST.test(line)) return;
      appendCount += 1;
      if (appendCount > 1) return releaseFirstAppend();
      secondDelivery = taskQueue.deliverTask(task);
      await new Promise((resolve) => (releaseFirstAppend = resolve));
    };
    await taskQueue.deliverTask(task);
    await secondDelivery;
    expectOneWholePage();
  });

  test('a second tap while sending starts no second run', async () => {
    await startSending();
    await startSending();
    expect(fixture.server.taskQueue.pendingTasks).toHaveLength(1);
  });

  test('a run without progress is reported as failed', async () => {
    await startSending();
    fixture.server.context.getNowMs = () => Date.now() + HOUR_MS;
    expect(await getSync()).toMatchObject({ status: 'failed', failure: 'interrupted' });
  });

  test("the source's deletion stops the run and stores nothing", async () => {
    const { firestore } = fixture.server.context;
    fixture.notion.faults.getFault = async (line) => {
      if (line === 'POST /pages')
        await firestore.recursiveDelete(firestore.doc(getSourcePath(lecture.address)));
    };
    expect(await sendLecture()).toBeNull();
    expect(listBlocks()).toEqual([]);
  });

  test.each([
    ['revoked', () => (fixture.notion.workspace.grants.length = 0)],
    ['parentMissing', () => (fixture.notion.workspace.blocks[parentPage.id].isInTrash = true)],
    ['refused', () => injectFaults(APPEND_REQUEST, 'restricted')],
  ])('the failure %s is reported', async (failure, causeFailure) => {
    causeFailure();
    expect(await sendLecture()).toMatchObject({ status: 'failed', failure });
  });
});

describe('sending again', () => {
  beforeEach(async () => {
    await sendLecture();
  });

  test('writes nothing when nothing changed', async () => {
    const requestLines = [];
    fixture.notion.faults.getFault = (line) => void requestLines.push(line);
    await sendLecture();
    expect(requestLines.filter((line) => !line.startsWith('GET'))).toEqual([]);
  });

  test("updates changed text and keeps the user's block in its position", async () => {
    addUserBlock(listPages()[0].id, 'My thought', listBlocks().indexOf(findBlock('Frase 1 ')));
    const expectedTexts = listTexts().map((text) => text.replace('Speaker 1', 'Host'));
    await renameSpeaker('Host');
    await sendLecture();
    expect(listTexts()).toEqual(expectedTexts);
  });

  test('keeps a block that the user edited, without adding its original', async () => {
    editBlock(findBlock('Read the paper'), { isChecked: true }, PERSON_ID);
    await sendLecture();
    expect(listBlocks().filter(({ type }) => type === 'to_do')).toMatchObject([
      { isChecked: true },
    ]);
  });

  test("removes an excluded part except the blocks that hold the user's", async () => {
    addUserBlock(findBlock('Sentence 3 ').id, 'Nested thought');
    await sendLecture(['summary']);
    expect(
      listTexts()
        .join()
        .match(/Sentence \d+|Frase|Outline/g),
    ).toEqual(['Sentence 3', 'Sentence 4']);
  });

  test('puts a part that is included again back in order', async () => {
    const expectedTexts = listTexts();
    await sendLecture(['transcript']);
    await sendLecture();
    expect(listTexts()).toEqual(expectedTexts);
  });

  test('recognizes its blocks after a reconnection', async () => {
    await connectNotion(fixture.account);
    await sendLecture();
    expectOneWholePage();
  });

  test('follows a renamed source', async () => {
    await fixture.server.context.firestore
      .doc(getSourcePath(lecture.address))
      .update({ title: 'Botany' });
    await sendLecture();
    expect(listPages().map(getBlockText)).toEqual(['Botany']);
  });

  test('keeps a title that the user gave the page', async () => {
    editBlock(listPages()[0], { richText: [{ text: { content: 'Week 3' } }] }, PERSON_ID);
    await sendLecture();
    expect(listPages().map(getBlockText)).toEqual(['Week 3']);
  });

  test('creates a new page when the earlier one is in the trash', async () => {
    listPages()[0].isInTrash = true;
    await sendLecture();
    expectOneWholePage();
  });
});
