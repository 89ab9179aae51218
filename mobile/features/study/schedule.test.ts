import { GRADES } from '@cuebook/core/study';
import { DAY_MS, MINUTE_MS } from '@cuebook/core/time';
import { createAnkiFile } from './ankiFile';
import { formatInterval, getNextIntervalMs, replayReviews } from './schedule';
import { createSession, getPendingCardIds, summarizeSession } from './session';
import { assembleStudyCards, describeNextReview, selectDueCards } from './studyCards';

const NOON = new Date(2027, 0, 10, 12).getTime();
const SOURCE = { id: 'source1', title: 'Volcanoes', video: null, createdAt: 0 };

const createReview = (cardId, grade, reviewedAt = NOON) => ({
  id: `${cardId}-${reviewedAt}`,
  sourceId: SOURCE.id,
  cardId,
  grade,
  reviewedAt,
});
const createCard = (id, fields) => ({
  id,
  question: `Question ${id}?`,
  answer: 'Answer',
  explanation: '',
  startMs: 62_000,
  ...fields,
});
const getIds = (cards) => cards.map(({ id }) => id);

function assembleCards(cards, { edits = [], reviews = [], sources = [SOURCE] } = {}) {
  return assembleStudyCards(sources, [{ sourceId: SOURCE.id, cards }], edits, reviews);
}

describe('schedule', () => {
  test('offers a new card one minute, then growing numbers of days', () => {
    const intervals = GRADES.map((grade) => formatInterval(getNextIntervalMs(null, grade, NOON)));
    expect(intervals).toEqual(['1 min', '1 day', '2 days', '8 days']);
  });

  test.each(GRADES)('schedules "%s" at the interval that its button showed', (grade) => {
    const first = createReview('a', 'good');
    const reviewedAt = NOON + 2 * DAY_MS;
    const intervalMs = getNextIntervalMs(replayReviews([first]), grade, reviewedAt);
    expect(replayReviews([first, createReview('a', grade, reviewedAt)]).due.getTime()).toBe(
      reviewedAt + intervalMs,
    );
  });

  test('brings a forgotten card back in a minute', () => {
    const memory = replayReviews([createReview('a', 'easy')]);
    expect(getNextIntervalMs(memory, 'again', NOON + 8 * DAY_MS)).toBe(MINUTE_MS);
  });

  test('does not depend on the order in which reviews arrive', () => {
    const reviews = ['good', 'again', 'hard', 'easy'].map((grade, day) =>
      createReview('a', grade, NOON + day * DAY_MS),
    );
    expect(replayReviews([...reviews].reverse())).toEqual(replayReviews(reviews));
  });

  test("accepts a clock that is behind the card's last review", () => {
    const memory = replayReviews([createReview('a', 'good', NOON + 5 * DAY_MS)]);
    expect(getNextIntervalMs(memory, 'good', NOON)).toBeGreaterThanOrEqual(DAY_MS);
  });

  test.each([
    [45, '45 days'],
    [91, '3 months'],
    [365, '1 year'],
    [548, '1.5 years'],
  ])('formats %d days as "%s"', (dayCount, expected) => {
    expect(formatInterval(dayCount * DAY_MS)).toBe(expected);
  });
});

describe('due cards', () => {
  const CARDS = ['a', 'b', 'c'].map((id) => createCard(id));

  test('are overdue cards first, then new ones', () => {
    const reviews = [createReview('b', 'easy'), createReview('c', 'hard', NOON - 3 * DAY_MS)];
    expect(getIds(selectDueCards(assembleCards(CARDS, { reviews }), NOON))).toEqual(['c', 'a']);
  });

  test('include a card that becomes due later today', () => {
    const reviews = [createReview('a', 'hard', NOON - DAY_MS + 300 * MINUTE_MS)];
    expect(getIds(selectDueCards(assembleCards(CARDS, { reviews }), NOON))).toContain('a');
  });

  test('exclude removed cards', () => {
    const edits = [{ ...CARDS[1], isRemoved: true }];
    expect(getIds(selectDueCards(assembleCards(CARDS, { edits }), NOON))).toEqual(['a', 'c']);
  });

  test('exclude the cards of a deleted source', () => {
    expect(assembleCards(CARDS, { sources: [] })).toEqual([]);
  });

  test('are announced with their number and day', () => {
    const reviews = [
      createReview('a', 'hard'),
      createReview('b', 'hard'),
      createReview('c', 'easy'),
    ];
    expect(describeNextReview(assembleCards(CARDS, { reviews }), NOON)).toBe(
      'Next up: 2 cards tomorrow.',
    );
  });
});

describe('session', () => {
  test('holds at most 20 cards', () => {
    const cards = Array.from({ length: 25 }, (_, index) => ({ id: String(index) }));
    expect(createSession(cards).cardIds).toHaveLength(20);
  });

  test('repeats a forgotten card at the end', () => {
    const reviews = [createReview('a', 'again'), createReview('b', 'good')];
    expect(getPendingCardIds({ cardIds: ['a', 'b', 'c'], reviews })).toEqual(['c', 'a']);
  });

  test('counts a repeated card once, and not as recalled', () => {
    const reviews = [
      createReview('a', 'again'),
      createReview('b', 'good'),
      createReview('a', 'good'),
    ];
    expect(summarizeSession({ cardIds: ['a', 'b'], reviews })).toEqual({
      cardCount: 2,
      recalledCount: 1,
    });
  });
});

describe('Anki file', () => {
  const getRows = (file) =>
    file
      .split('\n')
      .filter((line) => line.startsWith('"'))
      .map((line) => line.split('\t'));

  test('has the ID, the deck, the front, and the back with a link to the moment', () => {
    const file = createAnkiFile(
      assembleCards([createCard('a', { question: '_____ is dark lava.', answer: 'Basalt' })]),
    );
    expect(getRows(file)).toEqual([
      [
        '"a"',
        '"Cuebook::Volcanoes"',
        '"<b>[…]</b> is dark lava."',
        '"<b>Basalt</b><br><br><a href=""cuebook://source/source1?t=62"">Volcanoes · 01:02</a>"',
      ],
    ]);
  });

  test('keeps markup, quotes, tabs and line breaks as text within their field', () => {
    const sources = [{ ...SOURCE, title: 'std::"vector"\tbasics' }];
    const [[, deck, front, ...otherFields]] = getRows(
      createAnkiFile(
        assembleCards([createCard('a', { question: '<script>\n"x"\t?' })], { sources }),
      ),
    );
    expect([deck, front, otherFields.length]).toEqual([
      '"Cuebook::std:""vector"" basics"',
      '"&lt;script&gt;<br>&quot;x&quot; ?"',
      1,
    ]);
  });

  test("holds the user's edits and no removed card", () => {
    const cards = [createCard('a'), createCard('b')];
    const edits = [
      { ...cards[0], question: 'Edited?' },
      { ...cards[1], isRemoved: true },
    ];
    expect(getRows(createAnkiFile(assembleCards(cards, { edits }))).map((row) => row[2])).toEqual([
      '"Edited?"',
    ]);
  });
});
