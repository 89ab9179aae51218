import { getSourceCollectionPath } from '@cuebook/core/paths';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { fakePlayers } from './support/fakePlayers';
import { chooseAction, pressButton } from './support/screenActions';
import { backend, createTestAccount } from './support/testBackend';
import { launchApp } from './support/testPhone';

const TEXTS = [
  'The calendar comes first.',
  'Why a calendar?',
  'It books the call.',
  'Then we move the step.',
];

async function launchTranscript({ texts = TEXTS, query = 'tab=transcript', ...sourceFields } = {}) {
  const account = await createTestAccount();
  const fixture = await backend.seedSource(account.userId, texts, sourceFields);
  const phone = await launchApp({ account, url: `/source/${fixture.source.id}?${query}` });
  await screen.findAllByTestId('transcript-row');
  return { ...fixture, phone };
}

async function findPlayer() {
  await waitFor(() => expect(fakePlayers).toHaveLength(1));
  return fakePlayers[0];
}

async function readStoredSegments(address) {
  return (await backend.readCollection(getSourceCollectionPath(address, 'segmentPages'))).flatMap(
    (page) => page.segments,
  );
}

test('acceptance 4: tapping the timestamp 04:12 seeks the player to 4:12', async () => {
  await launchTranscript({ texts: Array.from({ length: 50 }, (_, index) => `Line ${index}.`) });
  const player = await findPlayer();
  fireEvent.scroll(screen.getByTestId('transcript-list'), {
    nativeEvent: {
      contentOffset: { x: 0, y: 3600 },
      contentSize: { width: 390, height: 4500 },
      layoutMeasurement: { width: 390, height: 700 },
    },
  });

  fireEvent.press(await screen.findByText('04:12'));

  expect(player).toMatchObject({ currentTime: 252, playing: true });
});

test('acceptance 5: renaming Speaker 2 to Host changes every segment of that speaker', async () => {
  const { address } = await launchTranscript();

  fireEvent.press(screen.getAllByRole('button', { name: 'Speaker 2' })[0]);
  fireEvent.changeText(await screen.findByLabelText('Speaker name'), 'Host');
  await pressButton('Save');

  await waitFor(async () =>
    expect(
      await backend.readDocument(`${getSourceCollectionPath(address, 'speakers')}/speaker2`),
    ).toMatchObject({ displayName: 'Host' }),
  );
  await waitFor(() => expect(screen.getAllByRole('button', { name: 'Host' })).toHaveLength(2));
  expect(screen.queryByText('Speaker 2')).toBeNull();
  expect(screen.getAllByText('Speaker 1')).toHaveLength(2);
});

test('a second tap on Create while a sheet closes creates no second collection', async () => {
  await launchTranscript();
  await pressButton('More options');
  await chooseAction('Move to collection');
  await chooseAction('New collection');
  fireEvent.changeText(await screen.findByLabelText('Collection name'), 'Biology');
  const createButton = screen.getByRole('button', { name: 'Create' });

  fireEvent.press(createButton);
  fireEvent.press(createButton);

  await pressButton('Back');
  await pressButton('Collections');
  expect(await screen.findAllByText('Biology')).toHaveLength(1);
});

test('a deep link plays a video file from its time', async () => {
  await launchTranscript({ query: 't=12', mimeType: 'video/mp4' });

  expect(await findPlayer()).toMatchObject({ kind: 'video', currentTime: 12, playing: true });
});

test('a screen reader moves the playhead in steps of 15 seconds', async () => {
  await launchTranscript({ query: 't=1' });
  const player = await findPlayer();
  fireEvent.press(screen.getByRole('tab', { name: 'Summary' }));

  fireEvent(screen.getByLabelText('Playback position'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });

  expect(player.currentTime).toBe(16);
});

test('a video keeps its pitch at other speeds', async () => {
  await launchTranscript({ mimeType: 'video/mp4' });

  expect((await findPlayer()).preservesPitch).toBe(true);
});

test('leaving a source releases its audio player', async () => {
  await launchTranscript();
  const player = await findPlayer();

  await pressButton('Back');

  await waitFor(() => expect(player.isReleased).toBe(true));
});

test('resumes where playback stopped', async () => {
  const { phone, source } = await launchTranscript();
  await findPlayer();
  await pressButton('Play from 18 seconds');

  await phone.quit();
  await phone.launch({ url: `/source/${source.id}?tab=transcript` });

  await waitFor(() => expect(fakePlayers).toMatchObject([{ currentTime: 18, playing: false }]));
});

test('continues at the same position after a media URL expires', async () => {
  await launchTranscript({ query: 't=12', mimeType: 'video/mp4' });
  const expiredPlayer = await findPlayer();

  act(() => expiredPlayer.reportError());

  await waitFor(() =>
    expect(fakePlayers.filter((player) => player !== expiredPlayer)).toMatchObject([
      { currentTime: 12, playing: true },
    ]),
  );
});

test('plays an opened audio file offline, from a copy with its extension', async () => {
  const { phone, source } = await launchTranscript({ mimeType: 'audio/mpeg' });
  const path = `v1/${source.userId}/cache/opened/${source.id}/original.mp3`;
  await phone.services.files.write(path, 'audio');
  await phone.quit();
  await phone.setOnline(false);

  await phone.launch({ url: `/source/${source.id}` });

  expect((await findPlayer()).uri).toBe(phone.services.files.getUri(path));
});

test('steps through the matches of a search', async () => {
  await launchTranscript();

  fireEvent.changeText(screen.getByPlaceholderText('Search this transcript'), 'Calendar');
  await screen.findByText('1 of 2');
  await pressButton('Next match');

  expect(screen.getByText('2 of 2')).toBeOnTheScreen();
});

test('replaces a term in every segment', async () => {
  const { address } = await launchTranscript();

  fireEvent.press(screen.getByText('Why a calendar?'));
  await chooseAction('Replace a term everywhere');
  fireEvent.changeText(await screen.findByLabelText('Misheard term'), 'calendar');
  fireEvent.changeText(screen.getByLabelText('Correct term'), 'colander');
  await pressButton('Replace in 2 lines');

  expect(screen.getByText('Why a colander?')).toBeOnTheScreen();
  await waitFor(async () =>
    expect((await readStoredSegments(address))[0].text).toBe('The colander comes first.'),
  );
});

test('shares a quote with its speaker and time', async () => {
  const { phone } = await launchTranscript({ title: 'Standup' });

  fireEvent.press(screen.getByText('Why a calendar?'));
  await chooseAction('Share quote');

  expect(phone.services.sharing.shareText).toHaveBeenCalledWith(
    '“Why a calendar?”\n— Speaker 2, Standup, 00:06',
  );
});

test('opens the site at the current time when embedding is refused', async () => {
  await launchTranscript({
    query: 't=12',
    kind: 'link',
    mediaKey: null,
    video: { site: 'youtube', videoId: 'abcdefghijk', part: 1 },
  });

  fireEvent(screen.getByTestId('embedded-player'), 'message', {
    nativeEvent: { data: '{"type":"error"}' },
  });
  await pressButton('Open in YouTube');

  expect(openURL).toHaveBeenCalledWith('https://www.youtube.com/watch?v=abcdefghijk&t=12s');
});
