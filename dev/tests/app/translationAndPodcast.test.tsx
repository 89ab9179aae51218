import { getSourcePath } from '@cuebook/core/paths';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { buildNotedSource } from '../support/podcastFixtures';
import { buildSource } from '../support/seedSource';
import { fakePlayers } from './support/fakePlayers';
import { pressButton } from './support/screenActions';
import { backend, createTestAccount } from './support/testBackend';
import { launchApp } from './support/testPhone';

const PAIRS = [
  ['The dog is black.', 'El perro es negro.'],
  ['The house is big.', 'La casa es grande.'],
  ['The book is new.', 'El libro es nuevo.'],
];

// The seeded sources have no stored media, so caching their audio warns.
beforeAll(() => {
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
});

async function openSource(createFixture, tab, userFields) {
  const account = await createTestAccount(userFields);
  const fixture = await backend.saveSource(createFixture(account.userId));
  const phone = await launchApp({ account, url: `/source/${fixture.source.id}?tab=${tab}` });
  return { phone, ...fixture };
}

const buildEnglishSource = (userId, sourceFields) =>
  buildSource(
    userId,
    PAIRS.map(([text]) => text),
    sourceFields,
  );

describe('translation', () => {
  test('acceptance 7: with Spanish as the target, every segment shows its pair', async () => {
    await openSource(buildEnglishSource, 'transcript');

    await pressButton('Translate this transcript');
    fireEvent.press(await screen.findByRole('radio', { name: /^Spanish/ }));
    await pressButton('Translate into Spanish');

    await screen.findByText(PAIRS[0][1]);
    const rows = screen.getAllByTestId('transcript-row');
    expect(rows).toHaveLength(PAIRS.length);
    PAIRS.forEach((pair, index) => {
      for (const text of pair) expect(within(rows[index]).getByText(text)).toBeOnTheScreen();
    });
  });

  test('the sheet offers only the languages that are available', async () => {
    await openSource(buildEnglishSource, 'transcript');
    await pressButton('Translate this transcript');

    expect(await screen.findByText(/^Not available: .*Thai/)).toBeOnTheScreen();
    expect(screen.getAllByRole('radio').length).toBe(1);
  });

  test('offline, the sheet cannot start a translation', async () => {
    const { phone } = await openSource(buildEnglishSource, 'transcript', {
      defaultTargetLang: 'es',
    });
    await pressButton('Translate this transcript');
    await screen.findByRole('button', { name: 'Translate into Spanish' });

    await phone.setOnline(false);

    expect(screen.getByRole('button', { name: 'Translate into Spanish' })).toBeDisabled();
    expect(screen.getByText('Connect to translate or to change the language.')).toBeOnTheScreen();
  });

  test('Retry finishes a translation that failed', async () => {
    await openSource((userId) => {
      const fixture = buildEnglishSource(userId, { targetLang: 'es' });
      fixture.content.translations = [
        {
          id: 'es',
          status: 'failed',
          translatedPageCount: 0,
          pageCount: 1,
          step: 1,
          deadlineAt: null,
        },
      ];
      return fixture;
    }, 'transcript');

    await screen.findByText("We couldn't translate this into Spanish.");
    await pressButton('Retry');

    expect(await screen.findByText(PAIRS[2][1])).toBeOnTheScreen();
  });
});

describe('podcast', () => {
  const findPodcastPlayer = () => fakePlayers.find(({ uri }) => uri.includes('podcast'));

  async function generatePodcast() {
    const opened = await openSource(
      (userId) => buildNotedSource(userId, { sectionCount: 1 }),
      'podcast',
    );
    await pressButton('Generate podcast');
    await screen.findByRole('button', { name: 'Play podcast' });
    await waitFor(() => expect(findPodcastPlayer()).toBeDefined());
    const podcast = await backend.readDocument(`${getSourcePath(opened.address)}/results/podcast`);
    return { ...opened, script: podcast.script };
  }

  test('the script follows playback', async () => {
    const { script } = await generatePodcast();
    await pressButton(script[1].text);
    expect(findPodcastPlayer()).toMatchObject({
      playing: true,
      currentTime: script[1].audioStartMs / 1000,
    });

    for (
      let timeMs = script[1].audioStartMs;
      timeMs < script[2].audioStartMs + 500;
      timeMs += 500
    ) {
      act(() => findPodcastPlayer().advanceTo(timeMs / 1000));
    }

    expect(screen.getByRole('button', { name: script[2].text })).toBeSelected();
  });

  test("a line's time pauses the podcast and plays the original", async () => {
    await generatePodcast();
    await pressButton('Play podcast');

    fireEvent.press(screen.getAllByRole('button', { name: 'Play from 6 seconds' })[0]);

    expect(findPodcastPlayer().playing).toBe(false);
    await waitFor(() =>
      expect(fakePlayers.find(({ playing }) => playing)).toMatchObject({ currentTime: 6 }),
    );
  });

  test('a shared podcast is named after its source and still plays offline', async () => {
    const { phone, source } = await generatePodcast();
    await pressButton('Share podcast');
    await waitFor(() =>
      expect(phone.services.sharing.shareFile).toHaveBeenCalledWith(
        expect.stringMatching(/\/Rivers\.m4a$/),
        'audio/mp4',
      ),
    );
    await phone.quit();
    await phone.setOnline(false);

    await phone.launch({ url: `/source/${source.id}?tab=podcast` });
    await pressButton('Play podcast');

    await waitFor(() =>
      expect(findPodcastPlayer()).toMatchObject({
        uri: expect.stringMatching(/^file:/),
        playing: true,
      }),
    );
  });

  test('a fourth free podcast opens the paywall', async () => {
    await openSource(buildNotedSource, 'podcast', { podcastsUsedThisMonth: 3 });
    await screen.findByText('0 of 3 free podcasts left this month');

    await pressButton('Generate podcast');

    expect(await screen.findByText(/You've made this month's 3 free podcasts/)).toBeOnTheScreen();
  });

  test('offline, Generate is disabled and says why', async () => {
    const { phone } = await openSource(buildNotedSource, 'podcast');
    await screen.findByRole('button', { name: 'Generate podcast' });

    await phone.setOnline(false);

    expect(screen.getByRole('button', { name: 'Generate podcast' })).toBeDisabled();
    expect(screen.getByText("You're offline. Connect to make a podcast.")).toBeOnTheScreen();
  });

  test('a language without voices says so before anything is spent', async () => {
    await openSource((userId) => buildNotedSource(userId, { sourceLang: 'ja' }), 'podcast');

    expect(await screen.findByText(/^Our hosts don't speak Japanese/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Generate podcast' })).toBeNull();
  });
});
