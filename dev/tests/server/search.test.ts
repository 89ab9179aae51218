import { MAX_QUERY_LENGTH, searchEndpoint } from '@cuebook/core/api/search';
import { getSourcePath, getUserPath } from '@cuebook/core/paths';
import { getCatalogPath } from '@cuebook/functions/modules/search/indexLayout';
import { indexSource, removeSourceFromIndex } from '@cuebook/functions/modules/search/indexSource';
import { bookmarkTrigger, sourceTrigger } from '@cuebook/functions/modules/search/indexTriggers';
import { searchModule } from '@cuebook/functions/modules/search/module';
import { randomBytes } from 'node:crypto';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { buildNotes, saveIndexedSource, seedIndexedSource } from '../support/indexedSource';
import { buildSource, saveSource } from '../support/seedSource';
import { startTestServer } from '../support/testServer';

let server;
let account;

beforeAll(async () => {
  server = await startTestServer([searchModule]);
});
beforeEach(async () => {
  account = await server.createAccount();
});
afterAll(() => server.stop());

const addSource = (texts, fields) =>
  seedIndexedSource(server.context, account.userId, texts, fields);
const searchText = (query, fields) => account.callApi(searchEndpoint, { query, ...fields });
const findSourceIds = async (query) =>
  (await searchText(query)).results.map(({ sourceId }) => sourceId);
const getDocument = (path) => server.context.firestore.doc(path);

async function readUserCollection(name) {
  return (await getDocument(getUserPath(account.userId)).collection(name).get()).docs;
}

/** Writes as the phone does and delivers the change to `trigger`. */
async function writeAndTrigger(trigger, path, data, params) {
  const reference = getDocument(path);
  const before = (await reference.get()).data();
  await (data ? reference.set(data, { merge: true }) : reference.delete());
  await trigger.handle(server.context, { params, before, after: (await reference.get()).data() });
}

describe('search', () => {
  it('returns the moment, the speaker and the highlighted words', async () => {
    await addSource([
      'Welcome back to the course on plants and light.',
      'Chlorophyll absorbs blue light.',
    ]);
    const { results } = await searchText('blue lig');
    expect(results[0].hits).toEqual([
      {
        kind: 'transcript',
        startMs: 6000,
        label: 'Speaker 2',
        snippet: { text: 'Chlorophyll absorbs blue light.', ranges: [{ start: 20, end: 30 }] },
      },
    ]);
  });

  it.each([
    ['slide', 'thylakoid'],
    ['summary', 'pigments'],
    ['translation', 'hoja'],
  ])('finds %s text', async (kind, query) => {
    const fixture = buildSource(account.userId, ['Leaves are green.'], { targetLang: 'es' });
    const [segment] = fixture.segments;
    const [page] = fixture.content.segmentPages;
    Object.assign(fixture.content, {
      notes: buildNotes(fixture, { overview: 'A talk on pigments.' }),
      translationPages: [
        {
          id: `es-${page.id}`,
          language: 'es',
          pageId: page.id,
          textBySegmentId: { [segment.id]: 'Las hojas son verdes.' },
        },
      ],
      frames: [
        {
          id: 'f',
          sourceId: fixture.source.id,
          timeMs: 0,
          imageKey: 'i',
          thumbnailKey: 't',
          width: 16,
          height: 9,
          kind: 'slide',
          caption: '',
          text: 'Thylakoids',
          segmentIds: [],
        },
      ],
    });
    await saveIndexedSource(server.context, fixture);
    expect((await searchText(query)).results[0].hits).toMatchObject([{ kind }]);
  });

  it.each([
    ['zh', '植物通过光合作用制造糖。', '光合作用'],
    ['th', 'พืชสร้างน้ำตาลด้วยแสงแดด', 'น้ำตาล'],
    ['ar', 'تحوّل النباتات الطاقة الشمسية', 'طاقة'],
    ['fr', 'Les élèves étudient.', 'eleve'],
  ])('finds a word inside a sentence in %s', async (sourceLang, text, query) => {
    const { source } = await addSource([text], { sourceLang });
    expect(await findSourceIds(query)).toEqual([source.id]);
  });

  it('finds a sentence in the last minute of five hours', async () => {
    await addSource([
      ...Array(2999).fill('We keep talking about plants.'),
      'The password is marzipan.',
    ]);
    expect((await searchText('marzipan')).results[0].hits).toMatchObject([{ startMs: 17_994_000 }]);
  });

  it('ranks the source with the sentence first among many that repeat its words, and pages the rest', async () => {
    const others = Array.from({ length: 11 }, () =>
      addSource(Array(9).fill('Time for good people to work.')),
    );
    const [{ source }] = await Promise.all([addSource(['People work good time.']), ...others]);
    const firstPage = await searchText('people work good time');
    const secondPage = await searchText('people work good time', { offset: firstPage.nextOffset });
    expect(firstPage.results[0].sourceId).toBe(source.id);
    expect(
      new Set([...firstPage.results, ...secondPage.results].map(({ sourceId }) => sourceId)).size,
    ).toBe(12);
    expect(secondPage.nextOffset).toBeNull();
  });

  it('requires the frequent words of a quoted phrase too', async () => {
    const { source } = await addSource(['We measure the speed of blue light.']);
    await addSource(['We measure the speed in blue light.']);
    expect(await findSourceIds('"the speed of blue light"')).toEqual([source.id]);
  });

  it('finds a phrase of frequent words', async () => {
    const { source } = await addSource(['To be or not to be.']);
    await addSource(['Not to be, or to be.']);
    expect(await findSourceIds('to be or not to be')).toEqual([source.id]);
  });

  it('finds and removes a source whose text exceeds one document', async () => {
    const texts = Array.from({ length: 1300 }, () =>
      randomBytes(1000).toString('base64').replace(/\W/g, 'x'),
    );
    const { address } = await addSource([...texts, 'Marzipan.']);
    expect((await readUserCollection('searchTexts')).length).toBeGreaterThan(1);
    expect(await findSourceIds('marzipan ')).toEqual([address.sourceId]);
    await removeSourceFromIndex(server.context, address);
    expect(await readUserCollection('searchTexts')).toEqual([]);
  });

  it('returns nothing for an account without an index', async () => {
    expect(await searchText('anything')).toEqual({
      results: [],
      isPartial: false,
      nextOffset: null,
    });
  });

  it('refuses a query above the length limit', async () => {
    await expect(searchText('a'.repeat(MAX_QUERY_LENGTH + 1))).rejects.toMatchObject({
      code: 'invalid_request',
    });
  });

  it('refuses a request without a token', async () => {
    await expect(server.callApi(searchEndpoint, { query: 'a' })).rejects.toMatchObject({
      code: 'unauthenticated',
    });
  });

  it("never returns another account's content, even for the same source ID", async () => {
    const other = await server.createAccount();
    await seedIndexedSource(server.context, other.userId, ['The secret is marzipan.'], {
      id: 'shared',
    });
    await addSource(['The secret is nougat.'], { id: 'shared' });
    const page = await searchText('secret', { userId: other.userId, sourceId: 'shared' });
    expect(page.results.flatMap(({ hits }) => hits.map(({ snippet }) => snippet.text))).toEqual([
      'The secret is nougat.',
    ]);
    expect(await findSourceIds('marzipan')).toEqual([]);
  });
});

describe('index updates', () => {
  it('follows a rename', async () => {
    const { address } = await addSource(['Hello.'], { title: 'Botany' });
    await writeAndTrigger(sourceTrigger, getSourcePath(address), { title: 'Zoology' }, address);
    expect(await findSourceIds('zoology')).toEqual([address.sourceId]);
    expect(await findSourceIds('botany')).toEqual([]);
  });

  it('finds a speaker by name', async () => {
    const fixture = buildSource(account.userId, ['Hello.', 'Goodbye.']);
    fixture.content.speakers[1].displayName = 'Okafor';
    await saveIndexedSource(server.context, fixture);
    expect((await searchText('okafor')).results[0].hits).toMatchObject([
      { kind: 'speaker', startMs: 6000 },
    ]);
  });

  it('follows a correction', async () => {
    const fixture = await addSource(['Ruby Sco is an enzyme.']);
    fixture.segments[0].text = 'Rubisco is an enzyme.';
    await saveIndexedSource(server.context, fixture);
    expect(await findSourceIds('rubisco')).toEqual([fixture.source.id]);
    expect(await findSourceIds('ruby sco ')).toEqual([]);
  });

  it('adds and removes the note of a bookmark', async () => {
    const { address } = await addSource(['Hello.']);
    const path = `${getUserPath(account.userId)}/bookmarks/first`;
    const bookmark = {
      id: 'first',
      sourceId: address.sourceId,
      startMs: 3000,
      segmentId: null,
      note: 'On the exam',
      createdAt: 1,
    };
    await writeAndTrigger(bookmarkTrigger, path, bookmark, { userId: account.userId });
    expect((await searchText('exam')).results[0].hits).toMatchObject([
      { kind: 'bookmark', startMs: 3000 },
    ]);
    await writeAndTrigger(bookmarkTrigger, path, null, { userId: account.userId });
    expect(await findSourceIds('exam')).toEqual([]);
  });

  it.each(['missing', 'a/b'])('ignores a bookmark of the source %s', async (sourceId) => {
    await bookmarkTrigger.handle(server.context, {
      params: { userId: account.userId },
      after: { sourceId, note: 'Note' },
    });
    expect(await readUserCollection('searchShards')).toEqual([]);
  });

  it('rewrites no shard when nothing changed', async () => {
    const { address } = await addSource(['Chlorophyll absorbs blue light.']);
    const readUpdateTimes = async () =>
      (await readUserCollection('searchShards')).map(({ updateTime }) => updateTime);
    const updateTimes = await readUpdateTimes();
    await indexSource(server.context, address);
    expect(await readUpdateTimes()).toEqual(updateTimes);
    expect((await getDocument(getCatalogPath(account.userId)).get()).get('sourceCount')).toBe(1);
  });

  it('moves a source that outgrows its partition, and searches all partitions', async () => {
    const first = await addSource(['Marzipan.']);
    const second = await addSource(['Marzipan.']);
    await getDocument(getCatalogPath(account.userId)).update({ 'sizeBytesByPartition.0': 800_000 });
    second.segments[0].text = 'Marzipan, marzipan and more marzipan.';
    await saveIndexedSource(server.context, second);
    expect((await readUserCollection('searchShards')).some(({ id }) => id.startsWith('1-'))).toBe(
      true,
    );
    expect((await findSourceIds('marzipan')).sort()).toEqual(
      [first.source.id, second.source.id].sort(),
    );
  });

  it('hides a deleted source before its purge runs', async () => {
    const { address } = await addSource(['Marzipan.']);
    await getDocument(getSourcePath(address)).delete();
    expect(await findSourceIds('marzipan')).toEqual([]);
  });

  it('keeps no word of a removed source, also when the removal repeats', async () => {
    const { address } = await addSource(['Marzipan.']);
    await removeSourceFromIndex(server.context, address);
    await removeSourceFromIndex(server.context, address);
    const documents = await Promise.all(
      ['searchShards', 'searchTexts', 'searchRecords'].map(readUserCollection),
    );
    expect(
      documents
        .flat()
        .flatMap((document) => Object.values(document.get('postings') ?? document.data())),
    ).toEqual([]);
    expect((await getDocument(getCatalogPath(account.userId)).get()).get('sourceCount')).toBe(0);
  });

  it('does not index a source that was deleted meanwhile', async () => {
    const fixture = buildSource(account.userId, ['Marzipan.']);
    await saveSource(server.context.firestore, fixture);
    await getDocument(getSourcePath(fixture.address)).delete();
    await expect(indexSource(server.context, fixture.address)).rejects.toMatchObject({
      code: 'not_found',
    });
  });
});
