import { getSourcePath, getUserCollectionPath } from '@cuebook/core/paths';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { signOut } from 'firebase/auth';
import { buildSource } from '../support/seedSource';
import { chooseAction, pressButton } from './support/screenActions';
import { backend, createTestAccount } from './support/testBackend';
import { launchApp } from './support/testPhone';

async function launchLibrary(...sourceFieldsList) {
  const account = await createTestAccount();
  const fixtures = await Promise.all(
    sourceFieldsList.map((fields) =>
      backend.seedSource(account.userId, ['Plants make sugar.'], fields),
    ),
  );
  const phone = await launchApp({ account });
  await screen.findByText(sourceFieldsList[0].title);
  return { account, phone, fixtures };
}

async function waitUntilCached(phone, { address }) {
  const path = `v1/${address.userId}/cache/content/${address.sourceId}.json`;
  await waitFor(async () => expect(await phone.services.files.getSize(path)).not.toBeNull());
}

async function restartOffline(phone, url) {
  await phone.quit();
  await phone.setOnline(false);
  await phone.launch({ url });
}

async function renameOpenSource(title) {
  await pressButton('More options');
  await chooseAction('Rename');
  fireEvent.changeText(await screen.findByLabelText('Title'), title);
  await pressButton('Save');
}

test('acceptance 1: a new account sees the empty Library with its Add button', async () => {
  await launchApp({ account: await createTestAccount() });

  expect(await screen.findByText('Add your first video or recording')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add a link or file' })).toBeEnabled();
});

test('shows a change of status without a refresh', async () => {
  const { fixtures } = await launchLibrary({
    title: 'Lecture',
    status: 'queued',
    stepsDone: ['upload'],
  });

  await backend.updateDocument(getSourcePath(fixtures[0].address), {
    status: 'processing',
    stepsDone: ['upload', 'transcript'],
  });

  expect(await screen.findByText('Summarizing')).toBeOnTheScreen();
});

test('filters by type', async () => {
  await launchLibrary({ title: 'Lecture' }, { title: 'Standup', kind: 'recording' });

  await pressButton('Recordings');

  expect(screen.getByText('Standup')).toBeOnTheScreen();
  expect(screen.queryByText('Lecture')).toBeNull();
});

test('finds a source that is older than the first page', async () => {
  const account = await createTestAccount();
  const sources = Array.from({ length: 60 }, (_, index) =>
    buildSource(account.userId, [], { title: `Talk ${index}`, status: 'queued', createdAt: index }),
  );
  await Promise.all(
    sources.map(({ address, source }) => backend.setDocument(getSourcePath(address), source)),
  );
  await launchApp({ account });

  fireEvent.changeText(await screen.findByPlaceholderText('Search your library'), 'talk 0');

  expect(await screen.findByText('Talk 0')).toBeOnTheScreen();
});

describe('collections', () => {
  test('moves selected sources into a new collection', async () => {
    const { account, fixtures } = await launchLibrary({ title: 'Lecture' });

    fireEvent(screen.getByText('Lecture'), 'longPress');
    await pressButton('Move to collection');
    await chooseAction('New collection');
    fireEvent.changeText(await screen.findByLabelText('Collection name'), 'Biology');
    await pressButton('Create');

    await waitFor(async () => {
      const [collection] = await backend.readCollection(
        getUserCollectionPath(account.userId, 'collections'),
      );
      expect(collection.name).toBe('Biology');
      expect((await backend.readDocument(getSourcePath(fixtures[0].address))).collectionId).toBe(
        collection.id,
      );
    });
  });

  test('keeps the sources of a deleted collection', async () => {
    const { account, fixtures } = await launchLibrary({
      title: 'Lecture',
      collectionId: 'biology',
    });
    const collectionPath = `${getUserCollectionPath(account.userId, 'collections')}/biology`;
    await backend.setDocument(collectionPath, { id: 'biology', name: 'Biology', createdAt: 1 });

    await pressButton('Collections');
    await chooseAction('Biology');
    await pressButton('Collections');
    await chooseAction('Delete this collection');
    await pressButton('Delete collection');

    await waitFor(async () => expect(await backend.readDocument(collectionPath)).toBeUndefined());
    expect(await backend.readDocument(getSourcePath(fixtures[0].address))).toMatchObject({
      collectionId: null,
    });
    expect(screen.getByText('Lecture')).toBeOnTheScreen();
  });
});

describe('offline', () => {
  test('a cold start opens a source that was never opened before', async () => {
    const { phone, fixtures } = await launchLibrary({ title: 'Lecture' });
    await waitUntilCached(phone, fixtures[0]);

    await restartOffline(phone);
    fireEvent.press(await screen.findByText('Lecture'));
    fireEvent.press(await screen.findByRole('tab', { name: 'Transcript' }));

    expect(await screen.findByText('Plants make sugar.')).toBeOnTheScreen();
  });

  test('a rename survives a restart and is sent on reconnect', async () => {
    const { phone, fixtures } = await launchLibrary({ title: 'Lecture' });
    await waitUntilCached(phone, fixtures[0]);
    await restartOffline(phone, `/source/${fixtures[0].source.id}`);
    await renameOpenSource('Week 1');

    await restartOffline(phone);
    await screen.findByText('Week 1');
    await phone.setOnline(true);

    await waitFor(async () =>
      expect(await backend.readDocument(getSourcePath(fixtures[0].address))).toMatchObject({
        title: 'Week 1',
      }),
    );
  });

  test('a deletion on another device arrives on reconnect', async () => {
    const { phone, fixtures } = await launchLibrary({ title: 'Lecture' }, { title: 'Seminar' });
    await phone.setOnline(false);
    await backend.deleteDocument(getSourcePath(fixtures[0].address));

    await phone.setOnline(true);

    await waitFor(() => expect(screen.queryAllByText('Lecture').length).toBe(0));
    expect(screen.getByText('Seminar')).toBeOnTheScreen();
  });

  test('an edit that the server rejects is reported', async () => {
    const { phone, fixtures } = await launchLibrary({ title: 'Lecture' });
    fireEvent.press(screen.getByText('Lecture'));
    await phone.setOnline(false);
    await renameOpenSource('Week 1');
    await backend.deleteDocument(getSourcePath(fixtures[0].address));

    await phone.setOnline(true);
    await pressButton('Go back');

    expect(await screen.findByText("1 change couldn't be saved")).toBeOnTheScreen();
  });

  test('sign-out leaves nothing of the account for the next one', async () => {
    const { account, phone, fixtures } = await launchLibrary({ title: 'Lecture' });
    await waitUntilCached(phone, fixtures[0]);

    await signOut(phone.services.auth);
    await screen.findByRole('button', { name: 'Email me a code' });
    await waitFor(async () =>
      expect(await phone.services.files.list(`v1/${account.userId}/cache`)).toEqual([]),
    );
    await phone.quit();
    await phone.launch({ account: await createTestAccount() });

    expect(await screen.findByText('Add your first video or recording')).toBeOnTheScreen();
  });
});
