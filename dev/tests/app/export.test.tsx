import { getSourcePath, getUserCollectionPath } from '@cuebook/core/paths';
import { useExportSettings } from '@cuebook/mobile/features/export/exportSettings';
import { getStoragePrefix } from '@cuebook/mobile/features/offline/storageLayout';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { strFromU8, unzipSync } from 'fflate';
import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { fileURLToPath } from 'node:url';
import { answerConsentPage } from '../support/notionConsent';
import { buildSource } from '../support/seedSource';
import { backend, createTestAccount } from './support/testBackend';
import { launchApp } from './support/testPhone';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  // The real function reads the scheme from the native manifest.
  createURL: (path) => `cuebook://${path}`,
  openURL: jest.fn(async () => true),
}));

const TEXTS = ['Light splits water.', 'The cycle builds sugar.'];

afterEach(() => useExportSettings.setState(useExportSettings.getInitialState()));

async function openExportSheet(plan, editFixture) {
  const account = await createTestAccount({ plan });
  const fixture = buildSource(account.userId, TEXTS, { title: 'Plants: part 1/2' });
  editFixture?.(fixture);
  await backend.saveSource(fixture);
  const phone = await launchApp({ account, url: `/export?sourceId=${fixture.source.id}` });
  await screen.findByRole('radio', { name: plan === 'pro' ? 'Word' : 'Word, needs Pro' });
  return { phone, account, source: fixture.source };
}

async function pressEnabledButton(name) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

function selectFormat(name) {
  fireEvent.press(screen.getByRole('radio', { name }));
}

/** Presses the button and returns the file that reaches the share sheet. */
async function shareFile(phone, buttonName) {
  const { shareFile: shareMock } = phone.services.sharing;
  shareMock.mockClear();
  await pressEnabledButton(buttonName);
  await waitFor(() => expect(shareMock).toHaveBeenCalled());
  const [uri, mimeType] = shareMock.mock.calls[0];
  const bytes = new Uint8Array(readFileSync(fileURLToPath(uri)));
  return { name: basename(fileURLToPath(uri)), mimeType, bytes, text: strFromU8(bytes) };
}

describe('files', () => {
  test('a Free account shares a PDF named after the source', async () => {
    const { phone } = await openExportSheet('free');

    expect(await shareFile(phone, 'Export PDF')).toMatchObject({
      name: 'Plants part 1 2.pdf',
      mimeType: 'application/pdf',
      text: expect.stringContaining(TEXTS[1]),
    });
  });

  test('a part that is switched off is left out', async () => {
    const { phone } = await openExportSheet('free');

    fireEvent(screen.getByLabelText('Transcript'), 'valueChange', false);

    expect((await shareFile(phone, 'Export PDF')).text).not.toContain(TEXTS[1]);
  });

  test('a locked format opens the paywall', async () => {
    await openExportSheet('free');

    selectFormat('Word, needs Pro');

    expect(await screen.findByText(/Word export/)).toBeOnTheScreen();
  });

  test('a failed export can be retried', async () => {
    const { phone } = await openExportSheet('free');
    phone.services.printer.printPdf.mockRejectedValueOnce(new Error('Out of memory'));

    await pressEnabledButton('Export PDF');

    expect((await shareFile(phone, 'Retry')).mimeType).toBe('application/pdf');
  });

  test('a collection becomes one ZIP of its ready sources', async () => {
    const account = await createTestAccount();
    const collection = { id: 'biology', name: 'Biology', createdAt: 0 };
    await backend.setDocument(
      `${getUserCollectionPath(account.userId, 'collections')}/biology`,
      collection,
    );
    for (const status of ['ready', 'ready', 'failed']) {
      await backend.seedSource(account.userId, TEXTS, {
        title: 'Lab',
        collectionId: 'biology',
        status,
      });
    }
    const phone = await launchApp({ account, url: '/export?collectionId=biology' });
    await screen.findByText('Biology · 2 sources, 1 not ready yet');

    selectFormat('Markdown');
    const { name, bytes } = await shareFile(phone, 'Export Markdown');

    expect([name, ...Object.keys(unzipSync(bytes))]).toEqual(['Biology.zip', 'Lab.md', 'Lab 2.md']);
  });
});

describe('offline', () => {
  test('Markdown renders from the cache, with thumbnails in place of slides', async () => {
    const { phone, account, source } = await openExportSheet('free', ({ address, content }) => {
      const [imageKey, thumbnailKey] = ['full', 'small'].map(
        (name) => `${getSourcePath(address)}/${name}`,
      );
      const frame = {
        id: 'f0',
        sourceId: address.sourceId,
        timeMs: 0,
        width: 16,
        height: 9,
        kind: 'slide',
      };
      content.frames = [
        { ...frame, imageKey, thumbnailKey, caption: 'Leaf', text: '', segmentIds: [] },
      ];
    });
    const { files } = phone.services;
    const cacheDirectory = getStoragePrefix(account.userId, 'cache');
    await waitFor(async () =>
      expect(await files.list(`${cacheDirectory}/content`)).toHaveLength(1),
    );
    await files.write(`${cacheDirectory}/thumbnails/${source.id}/small`, 'thumbnail');
    await phone.setOnline(false);

    selectFormat('Markdown');
    const { bytes } = await shareFile(phone, 'Export Markdown');

    expect(Object.values(unzipSync(bytes)).map((entry) => strFromU8(entry))).toEqual([
      expect.stringContaining(TEXTS[1]),
      'thumbnail',
    ]);
  });

  test('the last Word file can be shared again', async () => {
    const { phone } = await openExportSheet('pro');
    selectFormat('Word');
    const onlineFile = await shareFile(phone, 'Export Word');
    expect(strFromU8(unzipSync(onlineFile.bytes)['word/document.xml'])).toContain(TEXTS[1]);

    await phone.setOnline(false);

    expect(await shareFile(phone, 'Share last Word file')).toEqual(onlineFile);
  });

  test('HTML that was never exported, and Notion, are disabled', async () => {
    const { phone } = await openExportSheet('pro');

    await phone.setOnline(false);
    selectFormat('HTML');

    expect(await screen.findByText(/HTML needs a connection/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Export HTML' })).toBeDisabled();
    expect(screen.getByRole('button', { name: /Send to Notion/ })).toBeDisabled();
  });
});

test('Obsidian opens the note that was saved into its vault', async () => {
  const { phone } = await openExportSheet('free');
  const { files } = phone.services.vaultPicker.vault;
  files.set('.obsidian', null);

  await pressEnabledButton('Save to Obsidian');
  await pressEnabledButton('Choose vault folder');
  await pressEnabledButton('Open in Obsidian');

  expect(strFromU8(files.get('Plants part 1 2.md'))).toContain(TEXTS[1]);
  expect(openURL).toHaveBeenLastCalledWith(
    'obsidian://open?vault=Vault&file=Plants%20part%201%202.md',
  );
});

describe('Notion', () => {
  async function connectNotion() {
    const opened = await openExportSheet('pro');
    await pressEnabledButton('Send to Notion');
    await pressEnabledButton('Connect Notion');
    fireEvent.press(await screen.findByRole('radio', { name: /Course notes/ }));
    return opened;
  }

  test('a Pro account connects, chooses a parent, sends and opens the page', async () => {
    await connectNotion();

    await pressEnabledButton('Send to Notion');
    await pressEnabledButton('Open in Notion');

    expect(await (await fetch(openURL.mock.lastCall[0])).text()).toContain(TEXTS[1]);
  });

  test('declining access leaves the account disconnected, without an error', async () => {
    const { phone } = await openExportSheet('pro');
    const { openAuthSession } = phone.services.authBrowser;
    openAuthSession.mockImplementation((url) => answerConsentPage(url, 'cancel'));

    await pressEnabledButton('Send to Notion');
    await pressEnabledButton('Connect Notion');
    await waitFor(() => expect(openAuthSession).toHaveBeenCalled());

    expect(
      await screen.findByRole('button', { name: 'Connect Notion', busy: false }),
    ).toBeEnabled();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('a revoked token asks the user to reconnect', async () => {
    const { account } = await connectNotion();
    await screen.findByRole('button', { name: 'Send to Notion', disabled: false });
    const tokens = { accessToken: 'revoked', refreshToken: 'revoked' };
    await backend.updateDocument(`notionConnections/${account.userId}`, { tokens });

    await pressEnabledButton('Send to Notion');

    expect(await screen.findByRole('button', { name: 'Reconnect' })).toBeEnabled();
  });

  test('disconnecting returns to the introduction', async () => {
    const account = await createTestAccount({ plan: 'pro' });
    await launchApp({ account, url: '/notion' });
    await pressEnabledButton('Connect Notion');
    fireEvent.press(await screen.findByRole('radio', { name: /Research/ }));

    await pressEnabledButton('Disconnect Notion');
    await pressEnabledButton('Disconnect');

    expect(await screen.findByRole('button', { name: 'Connect Notion' })).toBeEnabled();
    expect(await backend.readDocument(`notionConnections/${account.userId}`)).toBeUndefined();
  });
});
