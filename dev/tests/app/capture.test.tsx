import { getUserCollectionPath, getUserPath } from '@cuebook/core/paths';
import { redirectSystemPath } from '@cuebook/mobile/app/+native-intent';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';
import { fakePlayers } from './support/fakePlayers';
import { backend, createTestAccount } from './support/testBackend';
import { createTestPhone, launchApp } from './support/testPhone';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn() }));

const SAMPLE_LINK = 'https://youtu.be/CuebookDemo?si=tracking';
const PROCESSING_TIMEOUT_MS = 300_000;

const readCollection = (account, name) =>
  backend.readCollection(getUserCollectionPath(account.userId, name));
const readSources = (account) => readCollection(account, 'sources');

async function press(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

async function pasteLink(text) {
  getStringAsync.mockResolvedValue(text);
  await press('Paste');
}

async function createExternalFile(phone, name, fields = {}) {
  const { files } = phone.services;
  await files.write(`external/${name}`, `content of ${name}`);
  return {
    uri: files.getUri(`external/${name}`),
    name,
    mimeType: 'audio/mpeg',
    sizeBytes: 9,
    ...fields,
  };
}

async function pickFiles(phone, ...files) {
  phone.services.filePicker.pickMedia.mockResolvedValue(files);
  await press('Choose audio or video');
}

async function record(phone, durationMs) {
  await press('Record');
  await screen.findByRole('button', { name: 'Stop' });
  await act(() => phone.services.microphone.capture(durationMs));
}

async function waitForUploadCount(account, count) {
  const countUploaded = async () =>
    (await readSources(account)).filter(({ stepsDone }) => stepsDone.includes('upload')).length;
  await waitFor(async () => expect(await countUploaded()).toBe(count), { interval: 250 });
}

describe('links', () => {
  test(
    'acceptance 2: a pasted 10-minute link is queued, becomes ready and uses 10 of 120 minutes',
    async () => {
      await launchApp({ account: await createTestAccount() });
      await press('Add');
      await pasteLink(`Watch this: ${SAMPLE_LINK}`);
      expect(await screen.findByText('Uses 10 minutes')).toBeOnTheScreen();
      await press('Create notes');

      // The row can appear, and leave the queue, while the sheet still covers the Library.
      await screen.findByText('Queued', { includeHiddenElements: true }, { interval: 10 });
      expect(
        await screen.findByText('Ready', {}, { timeout: PROCESSING_TIMEOUT_MS, interval: 500 }),
      ).toBeOnTheScreen();
      await press('Settings', 'tab');
      expect(await screen.findByText('10 of 120 minutes used')).toBeOnTheScreen();
    },
    PROCESSING_TIMEOUT_MS + 60_000,
  );

  test('acceptance 3: an unsupported host gets an inline error and creates no source', async () => {
    const account = await createTestAccount();
    await launchApp({ account, url: '/add' });
    await pasteLink('https://vimeo.com/123456');

    expect(await screen.findByRole('alert')).toHaveTextContent("This site isn't supported yet.");
    expect(screen.getByRole('button', { name: 'Create notes' })).toBeDisabled();
    expect(await readSources(account)).toEqual([]);
  });

  test('offers to open a shared link that is already in the Library', async () => {
    const account = await createTestAccount();
    const video = { site: 'youtube', videoId: 'CuebookDemo', part: 1 };
    const url = 'https://www.youtube.com/watch?v=CuebookDemo';
    await backend.seedSource(account.userId, ['Leaves capture light.'], {
      kind: 'link',
      url,
      video,
      mediaKey: null,
    });
    const phone = createTestPhone();
    phone.services.incomingShares.read.mockResolvedValue({ text: SAMPLE_LINK, files: [] });
    await phone.launch({ account, url: redirectSystemPath({ path: 'cuebook://expo-sharing' }) });

    await press('Open notes');
    expect(await screen.findByRole('tab', { name: /Transcript/ })).toBeOnTheScreen();
    expect(phone.services.incomingShares.clear).toHaveBeenCalled();
  });

  test('refuses a translation into the spoken language', async () => {
    await launchApp({
      account: await createTestAccount({ defaultLang: 'en', defaultTargetLang: 'en' }),
      url: '/add',
    });
    await pasteLink(SAMPLE_LINK);

    expect(await screen.findByText(/already in English/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Create notes' })).toBeDisabled();
  });

  test('asks before it discards a typed link', async () => {
    await launchApp({ account: await createTestAccount(), url: '/add' });
    fireEvent.changeText(await screen.findByLabelText('Video link'), 'youtu.be/Cue');
    await press('Close');

    expect(await screen.findByText('Leave without adding?')).toBeOnTheScreen();
  });

  test('disables adding while offline', async () => {
    const phone = await launchApp({ account: await createTestAccount(), url: '/add' });
    await pasteLink(SAMPLE_LINK);
    await screen.findByText('Uses 10 minutes');
    await phone.setOnline(false);

    expect(screen.getByText(/Links and files need a connection/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Create notes' })).toBeDisabled();
  });
});

describe('files', () => {
  test('acceptance 11: a 10-minute file with 115 minutes used opens the paywall and uploads nothing', async () => {
    const account = await createTestAccount({ minutesUsedThisMonth: 115 });
    const phone = await launchApp({ account, url: '/add?mode=file' });
    const importFile = jest.spyOn(phone.services.files, 'importFile');
    await pickFiles(phone, await createExternalFile(phone, 'Talk.mp3', { durationSec: 600 }));
    await screen.findByText('Only 5 left this month');
    await press('Create notes');

    expect(await screen.findByRole('button', { name: /Get Pro/ })).toBeOnTheScreen();
    expect(importFile).not.toHaveBeenCalled();
    expect(await readSources(account)).toEqual([]);
  });

  test('uploads the accepted files of a selection with the chosen options', async () => {
    const account = await createTestAccount();
    const phone = await launchApp({ account, url: '/add?mode=file' });
    await pickFiles(
      phone,
      await createExternalFile(phone, 'Week 1.mp3', { durationSec: 60 }),
      await createExternalFile(phone, 'Week 2.mp3'),
      await createExternalFile(phone, 'Marathon.mp3', { durationSec: 20_000 }),
    );
    await screen.findByText(/longer than 5 hours/);
    await press(/Translate to/);
    await press(/Spanish/, 'radio');
    await press('Create notes for 2 files');

    await waitForUploadCount(account, 2);
    const sources = await readSources(account);
    expect(sources.map(({ title, targetLang }) => `${title} ${targetLang}`).sort()).toEqual([
      'Week 1 es',
      'Week 2 es',
    ]);
  });

  test('accepts a language without recognition once subtitles are attached', async () => {
    const phone = await launchApp({
      account: await createTestAccount({ defaultLang: 'ja' }),
      url: '/add?mode=file',
    });
    await pickFiles(phone, await createExternalFile(phone, 'Talk.mp3', { durationSec: 60 }));
    await screen.findByText(/Japanese transcription is not available/);
    const text = '00:00:01,000 --> 00:00:50,000\nこんにちは。';
    phone.services.filePicker.pickSubtitles.mockResolvedValue({
      name: 'Talk.srt',
      sizeBytes: 50,
      text,
    });
    await press('Add subtitles to Talk.mp3');

    await screen.findByRole('button', { name: 'Remove subtitles Talk.srt' });
    expect(screen.getByRole('button', { name: 'Create notes' })).toBeEnabled();
  });
});

describe('recorder', () => {
  test('acceptance 10: with the microphone denied, Record explains and links to the settings', async () => {
    const phone = await launchApp({ account: await createTestAccount() });
    const { microphone } = phone.services;
    microphone.isGranted = false;
    await press('Record');

    expect(await screen.findByText('Turn on the microphone')).toBeOnTheScreen();
    await press('Open Settings');
    expect([microphone.settingsOpenCount, microphone.session]).toEqual([1, null]);
  });

  test('uploads an offline recording on reconnect, with its mark as a bookmark', async () => {
    const account = await createTestAccount();
    const phone = await launchApp({ account });
    await screen.findByText('Add your first video or recording');
    await phone.setOnline(false);
    await record(phone, 64_000);
    await screen.findByRole('timer', { name: '1 minute 4 seconds' });
    await press('Mark moment');
    await press(/Add a note/);
    fireEvent.changeText(await screen.findByLabelText('Note'), 'On the exam');
    await press('Save');
    await press('Stop');
    fireEvent.changeText(await screen.findByLabelText('Recording name'), 'Lecture 7');
    await press('Save and create notes');
    await screen.findByText("Uploads when you're online");

    await phone.setOnline(true);
    await waitFor(async () => expect(await readCollection(account, 'bookmarks')).toHaveLength(1), {
      interval: 250,
    });
    const [source] = await readSources(account);
    expect(source).toMatchObject({ title: 'Lecture 7', kind: 'recording' });
    expect(await readCollection(account, 'bookmarks')).toMatchObject([
      { sourceId: source.id, startMs: 64_000, note: 'On the exam' },
    ]);
  });

  test('continues while minimized', async () => {
    const phone = await launchApp({ account: await createTestAccount() });
    await record(phone, 1000);
    await press('Minimize');
    await act(() => phone.services.microphone.capture(4000));

    expect(
      await screen.findByRole('button', { name: 'Recording. Open the recorder' }),
    ).toBeOnTheScreen();
    expect(await screen.findByText('00:05')).toBeOnTheScreen();
  });

  test('offers an unsaved recording at the next start', async () => {
    const phone = await launchApp({ account: await createTestAccount() });
    await record(phone, 64_000);
    await phone.quit();
    await phone.launch();
    await press(/We kept your recording/);

    expect(await screen.findByText('Uses 2 minutes')).toBeOnTheScreen();
  });

  describe('beyond the minutes left', () => {
    async function keepRecording() {
      const account = await createTestAccount({ minutesUsedThisMonth: 119 });
      const phone = await launchApp({ account });
      await record(phone, 128_000);
      await press('Stop');
      fireEvent.changeText(await screen.findByLabelText('Recording name'), 'Week 3: Cells');
      await press('Save on this phone');
      await screen.findByText('Kept on this phone');
      return { account, phone };
    }

    test('plays and shares the kept recording', async () => {
      const { phone } = await keepRecording();
      fireEvent.press(screen.getByText('Week 3: Cells'));
      await press('Play');
      await press('Share audio');

      expect(fakePlayers.at(-1).playing).toBe(true);
      await waitFor(() =>
        expect(phone.services.sharing.shareFile).toHaveBeenCalledWith(
          expect.stringMatching(/Week.*Cells\.aac$/),
          'audio/aac',
        ),
      );
    });

    test('uploads the kept recording after an upgrade', async () => {
      const { account } = await keepRecording();
      await backend.updateDocument(getUserPath(account.userId), { plan: 'pro' });
      await waitForUploadCount(account, 1);
    });
  });
});
