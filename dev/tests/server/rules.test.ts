import { actionItemEditSchema, bookmarkSchema } from '@cuebook/core/annotations';
import { LANGUAGE_CODES } from '@cuebook/core/languages';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH, MAX_TITLE_LENGTH } from '@cuebook/core/limits';
import { collectionSchema, sourceSchema } from '@cuebook/core/source';
import { cardEditSchema, reviewSchema } from '@cuebook/core/study';
import { userSchema } from '@cuebook/core/user';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { isAllowed, RULES, startRulesEnvironment } from '../support/rulesEnvironment';

const USER = 'users/owner';
const SOURCE = `${USER}/sources/source`;

const READ_ONLY_COLLECTIONS = [
  `${USER}/sources`,
  `${SOURCE}/speakers`,
  `${SOURCE}/segmentPages`,
  `${SOURCE}/translations`,
  `${SOURCE}/translationPages`,
  `${SOURCE}/results`,
  `${USER}/decks`,
  `${USER}/chatThreads`,
  `${USER}/chatMessages`,
  `${USER}/entitlements`,
];

const SERVER_ONLY_COLLECTIONS = [
  'accountTombstones',
  'notionConnections',
  'notionStates',
  'purchases',
  'pushDevices',
  'signInCodes',
  'signInLimits',
  'sourceTombstones',
  `${USER}/limits`,
  `${USER}/runs`,
  `${USER}/searchCatalog`,
  `${USER}/searchRecords`,
  `${USER}/searchShards`,
  `${USER}/searchTexts`,
  `${SOURCE}/notionSyncs`,
  `${SOURCE}/podcastRuns`,
];

const annotation = { sourceId: 'source', startMs: 1500 };

/** A valid document of each owner-written collection, without its `id`. */
const OWNER_DOCUMENTS = {
  collections: { name: 'Biology', createdAt: 1 },
  bookmarks: { ...annotation, segmentId: null, note: '', createdAt: 1 },
  actionItemEdits: {
    ...annotation,
    text: 'Send the agenda',
    ownerSpeakerId: 'speaker1',
    dueText: 'Friday',
    isDone: true,
    isRemoved: false,
  },
  cardEdits: { sourceId: 'source', question: 'Q', answer: 'A', explanation: '', isRemoved: false },
  reviews: { sourceId: 'source', cardId: 'card', grade: 'good', reviewedAt: 1 },
};
const OWNER_COLLECTIONS = Object.keys(OWNER_DOCUMENTS);
const ANNOTATION_COLLECTIONS = OWNER_COLLECTIONS.filter((name) => name !== 'collections');

let rules;
let documentCount = 0;

beforeAll(async () => {
  rules = await startRulesEnvironment();
});
afterAll(() => rules.stop());

/** The operations that `client` may perform on `collectionPath`. */
async function listAllowedOperations(client, collectionPath, fields = { value: 1 }) {
  const [existingId, newId] = [`d${documentCount++}`, `d${documentCount++}`];
  await rules.admin.doc(`${collectionPath}/${existingId}`).set({ id: existingId, ...fields });
  const collection = client.collection(collectionPath);
  const results = {
    get: await isAllowed(collection.doc(existingId).get()),
    list: await isAllowed(collection.get()),
    create: await isAllowed(collection.doc(newId).set({ id: newId, ...fields })),
    update: await isAllowed(collection.doc(existingId).update(fields)),
    delete: await isAllowed(collection.doc(existingId).delete()),
  };
  return Object.keys(results).filter((operation) => results[operation]);
}

function canCreate(collection, fields, client = rules.owner, userPath = USER) {
  const id = `d${documentCount++}`;
  const document = { id, ...OWNER_DOCUMENTS[collection], ...fields };
  return isAllowed(client.doc(`${userPath}/${collection}/${id}`).set(document));
}

function canUpdate(path, fields) {
  return isAllowed(rules.owner.doc(path).update(fields));
}

describe('access by collection', () => {
  it('has a test for every collection that the rules name', () => {
    const testedPaths = ['users', ...READ_ONLY_COLLECTIONS, ...OWNER_COLLECTIONS];
    const namedCollections = [...RULES.matchAll(/match \/(\w+)\/\{\w+\} \{/g)];

    expect(namedCollections.map((match) => match[1]).sort()).toEqual(
      testedPaths.map((path) => path.split('/').at(-1)).sort(),
    );
  });

  it.each(READ_ONLY_COLLECTIONS)('lets the owner only read %s', async (path) => {
    const operations = await listAllowedOperations(rules.owner, path);
    expect(operations).toEqual(['get', 'list']);
  });

  it.each(OWNER_COLLECTIONS)('lets the owner read and write %s', async (name) => {
    const path = `${USER}/${name}`;
    const operations = await listAllowedOperations(rules.owner, path, OWNER_DOCUMENTS[name]);
    expect(operations).toEqual(['get', 'list', 'create', 'update', 'delete']);
  });

  it.each(SERVER_ONLY_COLLECTIONS)('denies the owner everything on %s', async (path) => {
    expect(await listAllowedOperations(rules.owner, path, { userId: 'owner' })).toEqual([]);
  });

  describe.each(['otherUser', 'anonymous'])('%s', (role) => {
    it.each([...READ_ONLY_COLLECTIONS, ...SERVER_ONLY_COLLECTIONS, 'users'])(
      'is denied everything on %s',
      async (path) => {
        expect(await listAllowedOperations(rules[role], path)).toEqual([]);
      },
    );

    it.each(OWNER_COLLECTIONS)('is denied everything on %s', async (name) => {
      const path = `${USER}/${name}`;
      expect(await listAllowedOperations(rules[role], path, OWNER_DOCUMENTS[name])).toEqual([]);
    });

    it.each([
      [USER, { defaultLang: 'fr' }],
      [SOURCE, { title: 'Renamed' }],
    ])("cannot write the owner's fields of %s", async (path, fields) => {
      expect(await isAllowed(rules[role].doc(path).update(fields))).toBe(false);
    });
  });
});

describe('the user document', () => {
  const preferences = { defaultLang: 'de', defaultTargetLang: 'es', notificationsEnabled: false };
  const serverFields = Object.keys(userSchema.shape).filter((field) => !(field in preferences));

  it('is readable by its owner', async () => {
    expect((await rules.owner.doc(USER).get()).get('email')).toBe('owner@example.com');
  });

  it('cannot be deleted by its owner', async () => {
    expect(await isAllowed(rules.owner.doc(USER).delete())).toBe(false);
  });

  it('accepts the preferences', async () => {
    expect(await canUpdate(USER, preferences)).toBe(true);
  });

  it.each(LANGUAGE_CODES)('accepts the language %s', async (language) => {
    expect(await canUpdate(USER, { defaultTargetLang: language })).toBe(true);
  });

  it.each([
    { defaultLang: 'xx' },
    { defaultLang: null },
    { defaultTargetLang: 'auto' },
    { notificationsEnabled: 'yes' },
  ])('refuses the preference %o', async (fields) => {
    expect(await canUpdate(USER, fields)).toBe(false);
  });

  it.each([...serverFields, 'unknownField'])('refuses a write to %s', async (field) => {
    expect(await canUpdate(USER, { [field]: 'pro' })).toBe(false);
  });
});

describe('a source document', () => {
  const ownerFields = ['title', 'collectionId'];
  const serverFields = Object.keys(sourceSchema.shape).filter((key) => !ownerFields.includes(key));

  it.each([
    ['a title of the maximum length', { title: '光'.repeat(MAX_TITLE_LENGTH) }, true],
    ['a longer title', { title: 'a'.repeat(MAX_TITLE_LENGTH + 1) }, false],
    ['a blank title', { title: '  ' }, false],
    ['a collection ID', { collectionId: 'biology' }, true],
    ['no collection', { collectionId: null }, true],
    ['a path as the collection ID', { collectionId: 'a/b' }, false],
  ])('checks %s', async (_name, fields, expected) => {
    expect(await canUpdate(SOURCE, fields)).toBe(expected);
  });

  it.each([...serverFields, 'unknownField'])('refuses a write to %s', async (field) => {
    expect(await canUpdate(SOURCE, { title: 'Renamed', [field]: 'changed' })).toBe(false);
  });
});

describe('owner-written documents', () => {
  it.each([
    ['collections', collectionSchema],
    ['bookmarks', bookmarkSchema],
    ['actionItemEdits', actionItemEditSchema],
    ['cardEdits', cardEditSchema],
    ['reviews', reviewSchema],
  ])('tests %s with the fields of its schema', (name, schema) => {
    expect(schema.strict().safeParse({ id: 'id', ...OWNER_DOCUMENTS[name] }).error).toBeUndefined();
  });

  const fieldsByCollection = OWNER_COLLECTIONS.flatMap((name) =>
    ['id', 'unknownField', ...Object.keys(OWNER_DOCUMENTS[name])].map((field) => [name, field]),
  );

  it.each(fieldsByCollection)('refuses a list as %s.%s', async (name, field) => {
    expect(await canCreate(name, { [field]: ['value'] })).toBe(false);
  });

  it.each([
    ['collections', 'name', MAX_NAME_LENGTH],
    ['bookmarks', 'note', MAX_NOTE_LENGTH],
    ['actionItemEdits', 'text', MAX_NOTE_LENGTH],
    ['actionItemEdits', 'dueText', MAX_NAME_LENGTH],
    ['cardEdits', 'question', MAX_NOTE_LENGTH],
    ['cardEdits', 'answer', MAX_NOTE_LENGTH],
    ['cardEdits', 'explanation', MAX_NOTE_LENGTH],
  ])('limits %s.%s to %i characters', async (name, field, maxLength) => {
    expect(await canCreate(name, { [field]: 'é'.repeat(maxLength) })).toBe(true);
    expect(await canCreate(name, { [field]: 'é'.repeat(maxLength + 1) })).toBe(false);
  });

  it.each([-1, NaN, Infinity])('refuses the time %d', async (startMs) => {
    expect(await canCreate('bookmarks', { startMs })).toBe(false);
  });

  it.each(ANNOTATION_COLLECTIONS)('refuses %s of a source that does not exist', async (name) => {
    expect(await canCreate(name, { sourceId: 'deleted' })).toBe(false);
  });

  it('accepts a bookmark while its source is uploading', async () => {
    await rules.admin.doc(`${USER}/sources/recording`).set({ status: 'uploading' });
    expect(await canCreate('bookmarks', { sourceId: 'recording' })).toBe(true);
  });

  it('refuses a change to a stored review', async () => {
    const path = `${USER}/reviews/stored`;
    await rules.admin.doc(path).set({ id: 'stored', ...OWNER_DOCUMENTS.reviews });
    expect(await canUpdate(path, { grade: 'easy' })).toBe(false);
  });
});

describe("a deleted account's unexpired token", () => {
  let client;

  beforeAll(async () => {
    client = await rules.createAccount('deleted');
    await rules.admin.doc('accountTombstones/deleted').set({ deletedAt: 1 });
    await rules.admin.doc('users/deleted').delete();
  });

  it('cannot read data that awaits the purge', async () => {
    expect(await isAllowed(client.collection('users/deleted/sources').get())).toBe(false);
  });

  it('cannot recreate the user document', async () => {
    expect(await isAllowed(client.doc('users/deleted').set({ defaultLang: 'en' }))).toBe(false);
  });

  it.each(OWNER_COLLECTIONS)('cannot create %s', async (name) => {
    expect(await canCreate(name, {}, client, 'users/deleted')).toBe(false);
  });
});
