import { updateNotesEndpoint } from '@cuebook/core/api/transcript';
import { deleteSourceEndpoint } from '@cuebook/core/api/sources';
import { getResultPath, getUserCollectionPath } from '@cuebook/core/paths';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { buildSource } from '../support/seedSource';
import { VOLCANO_SENTENCES } from '../support/topicSentences';
import { fakePlayers } from './support/fakePlayers';
import { pressButton } from './support/screenActions';
import { backend, createTestAccount } from './support/testBackend';
import { launchApp } from './support/testPhone';

const COMMITMENT = "I'll send the eruption report by Friday.";

let account;
beforeEach(async () => {
  account = await createTestAccount();
});

const readCollection = (name) =>
  backend.readCollection(getUserCollectionPath(account.userId, name));

function waitForCollection(name, expectedDocuments) {
  return waitFor(async () => expect(await readCollection(name)).toMatchObject(expectedDocuments));
}

async function gradeCard(gradeName) {
  await pressButton('Show answer');
  await pressButton(new RegExp(`^${gradeName}, next in`));
}

/** A ready source with one action item, and with `cardCount` cards unless that is 0. */
async function addSource({ cardCount = 0, ...sourceFields } = {}) {
  const fixture = buildSource(account.userId, [...VOLCANO_SENTENCES, COMMITMENT], {
    title: 'Geology',
    ...sourceFields,
  });
  const sourceId = fixture.source.id;
  const actionItem = {
    id: `${sourceId}-a00048000-0`,
    text: 'Send the eruption report',
    startMs: 48_000,
    segmentIds: ['s00048000'],
    ownerSpeakerId: 'speaker1',
    dueText: 'Friday',
  };
  fixture.content.notes = {
    summary: {
      sourceId,
      overview: 'About volcanoes.',
      keyPoints: [],
      insights: [],
      actionItems: [actionItem],
      lang: 'en',
      generator: 'extractive',
      generatedAt: 0,
    },
    sections: [{ id: 'c0', title: 'Eruptions', startMs: 0, endMs: 54_000 }],
    mindNodes: [],
  };
  await backend.saveSource(fixture);
  if (cardCount === 0) return fixture;
  const cards = Array.from({ length: cardCount }, (_, index) => ({
    id: `${sourceId}-c${index}`,
    question: `Question ${index + 1}?`,
    answer: `Answer ${index + 1}`,
    explanation: '',
    startMs: 12_000,
    sectionTitle: 'Eruptions',
    sectionIndex: 0,
    slide: null,
  }));
  const deck = { id: sourceId, sourceId, status: 'ready', cards, requestedAt: 0 };
  await backend.setDocument(`${getUserCollectionPath(account.userId, 'decks')}/${sourceId}`, deck);
  return fixture;
}

async function openStudy(options) {
  const { source } = await addSource(options);
  return launchApp({ account, url: `/study?sourceId=${source.id}` });
}

async function openSummary() {
  const fixture = await addSource();
  const phone = await launchApp({ account, url: `/source/${fixture.source.id}` });
  await screen.findByText('About volcanoes.');
  return { phone, ...fixture };
}

test('a bookmark and ten reviews made offline survive a restart and arrive exactly once', async () => {
  const { source } = await addSource({ cardCount: 12 });
  const phone = await launchApp({ account });
  await screen.findByRole('button', { name: 'Study, 12 cards due' });
  fireEvent.press(await screen.findByText('Geology'));
  await screen.findByText('About volcanoes.');
  await phone.setOnline(false);

  await pressButton('Bookmark this moment');
  fireEvent.changeText(await screen.findByLabelText('Note'), 'Ask about this');
  await pressButton('Save');
  await waitFor(() => expect(screen.queryAllByLabelText('Note').length).toBe(0));
  await pressButton('Study');
  for (let count = 0; count < 10; count += 1) await gradeCard('Good');
  await screen.findByText('Card 11 of 12');

  await phone.quit();
  await phone.launch();
  await screen.findByRole('button', { name: 'Study, 2 cards due' });
  fireEvent.press(await screen.findByText('Geology'));
  await screen.findByText('Ask about this');
  expect([await readCollection('bookmarks'), await readCollection('reviews')]).toEqual([[], []]);

  await phone.setOnline(true);
  await waitFor(async () => expect(await readCollection('reviews')).toHaveLength(10));
  // A further restart sends again whatever the queue had not yet marked as sent.
  await phone.quit();
  await phone.launch();
  await screen.findByRole('button', { name: 'Study, 2 cards due' });
  const reviewedCardIds = (await readCollection('reviews')).map(({ cardId }) => cardId);
  expect(reviewedCardIds.sort()).toEqual(
    Array.from({ length: 10 }, (_, index) => `${source.id}-c${index}`),
  );
  expect(await readCollection('bookmarks')).toMatchObject([
    { sourceId: source.id, note: 'Ask about this' },
  ]);
});

describe('Study', () => {
  test("makes a source's cards when it is first opened", async () => {
    await openStudy();
    expect(
      await screen.findByRole('heading', { name: /^A blank is an opening in the crust/ }),
    ).toBeOnTheScreen();
  });

  test('makes the cards of a collection that was opened offline once the phone reconnects', async () => {
    await backend.setDocument(`${getUserCollectionPath(account.userId, 'collections')}/earth`, {
      id: 'earth',
      name: 'Earth',
      createdAt: 0,
    });
    const { source } = await addSource({ collectionId: 'earth' });
    await addSource({ title: 'Outside' });
    const phone = await launchApp({ account });
    await screen.findByText('Outside');
    await phone.setOnline(false);
    act(() => router.push('/study?collectionId=earth'));
    await screen.findByText(/We'll make these cards when you're back online/);
    await pressButton('Close');

    await phone.setOnline(true);
    await waitForCollection('decks', [{ sourceId: source.id, status: 'ready' }]);
  });

  test('repeats a forgotten card before it finishes', async () => {
    await openStudy({ cardCount: 2 });
    await gradeCard('Again');
    await gradeCard('Easy');
    expect(screen.getByText('Question 1?')).toBeOnTheScreen();
    await gradeCard('Good');
    expect(screen.getByText("That's all for today")).toBeOnTheScreen();
    expect(screen.getByText('50%')).toBeOnTheScreen();
  });

  test('undo shows the card again and deletes its review', async () => {
    await openStudy({ cardCount: 2 });
    await gradeCard('Good');
    await waitForCollection('reviews', [{ grade: 'good' }]);
    await pressButton('Undo last answer');
    expect(screen.getByText('Question 1?')).toBeOnTheScreen();
    await waitForCollection('reviews', []);
  });

  test("replays a card's moment with its transcript", async () => {
    await openStudy({ cardCount: 1 });
    await pressButton('Play from 12 seconds');
    await screen.findByText(VOLCANO_SENTENCES[2]);
    await waitFor(() =>
      expect(fakePlayers.at(-1)).toMatchObject({ currentTime: 12, playing: true }),
    );
  });

  test('exports an edited card to Anki', async () => {
    const phone = await openStudy({ cardCount: 1 });
    await pressButton('Study options');
    await pressButton('Edit this card');
    fireEvent.changeText(await screen.findByLabelText('Question'), ' What is basalt? ');
    await pressButton('Save');
    await waitForCollection('cardEdits', [{ question: 'What is basalt?' }]);
    await waitFor(() => expect(screen.queryAllByLabelText('Question').length).toBe(0));

    await pressButton('Study options');
    await pressButton(/^Export to Anki/);
    const { shareFile } = phone.services.sharing;
    await waitFor(() => expect(shareFile).toHaveBeenCalled());
    expect(readFileSync(fileURLToPath(shareFile.mock.calls[0][0]), 'utf8')).toContain(
      '"What is basalt?"',
    );
  });

  test('skips a removed card until it is restored', async () => {
    await openStudy({ cardCount: 2 });
    await pressButton('Study options');
    await pressButton('Remove this card');
    await screen.findByText('Card 1 of 1');
    await pressButton('Study options');
    await pressButton(/^All cards/);
    await pressButton('Restore');
    await pressButton('Back');
    expect(await screen.findByText('Card 1 of 2')).toBeOnTheScreen();
  });
});

describe('action items', () => {
  test('are shared as a checklist with owner and deadline', async () => {
    const { phone } = await openSummary();
    fireEvent.press(screen.getByRole('checkbox', { name: 'Send the eruption report' }));
    await pressButton('Share action items');
    expect(phone.services.sharing.shareText).toHaveBeenCalledWith(
      'Action items: Geology\n\n☑ Send the eruption report (Speaker 1 · Friday · 00:48)',
    );
  });

  test('keep their edits through "Update notes"', async () => {
    const { address } = await openSummary();
    await pressButton(/^Send the eruption report/);
    fireEvent.changeText(await screen.findByLabelText('Task'), 'Send the final report');
    await pressButton('Save');
    await account.callApi(updateNotesEndpoint, { sourceId: address.sourceId });
    await waitFor(() => expect(screen.queryAllByText('About volcanoes.').length).toBe(0));

    expect(
      (await backend.readDocument(getResultPath(address, 'notes'))).summary.actionItems,
    ).toHaveLength(1);
    expect(screen.getAllByRole('checkbox')).toEqual([
      screen.getByRole('checkbox', { name: 'Send the final report' }),
    ]);
  });
});

describe('bookmarks', () => {
  test('a highlight with its note shows in the transcript', async () => {
    await openSummary();
    fireEvent.press(screen.getByRole('tab', { name: 'Transcript' }));
    await pressButton(VOLCANO_SENTENCES[1]);
    await pressButton('Highlight or add a note');
    fireEvent.changeText(await screen.findByLabelText('Note'), 'Density matters');
    await pressButton('Save');
    expect(await screen.findByRole('button', { name: 'Density matters' })).toBeOnTheScreen();
    await waitForCollection('bookmarks', [
      { segmentId: 's00006000', startMs: 6000, note: 'Density matters' },
    ]);
  });

  test('removing one takes two taps', async () => {
    await openSummary();
    await pressButton('Bookmark this moment');
    await pressButton('Remove bookmark');
    expect(screen.getByText('Bookmarks')).toBeOnTheScreen();
    await pressButton('Tap again to remove');
    expect(screen.queryAllByText('Bookmarks').length).toBe(0);
  });

  test('closing with an unsaved note asks first', async () => {
    await openSummary();
    await pressButton('Bookmark this moment');
    fireEvent.changeText(await screen.findByLabelText('Note'), 'Half a thought');
    await pressButton('Close');
    expect(screen.getByRole('button', { name: 'Discard changes' })).toBeOnTheScreen();
  });
});

test('deleting a source removes its deck and reviews', async () => {
  await openStudy({ cardCount: 2 });
  await gradeCard('Good');
  await waitForCollection('reviews', [{ grade: 'good' }]);
  const [{ sourceId }] = await readCollection('decks');
  await account.callApi(deleteSourceEndpoint, { sourceId });
  await waitForCollection('decks', []);
  await waitForCollection('reviews', []);
  expect(await screen.findByText('No cards yet')).toBeOnTheScreen();
});
