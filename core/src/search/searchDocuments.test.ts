import { describe, expect, it } from 'vitest';
import { createDocumentSearch } from './searchDocuments';

function createDocument(
  sourceId,
  texts,
  { title = 'Untitled', entries = [], languages = ['en'] } = {},
) {
  const segments = texts.map((text, index) => ({
    kind: 'transcript',
    text,
    startMs: index * 1000,
  }));
  return {
    sourceId,
    title,
    languages,
    entries: [...segments, ...entries, { kind: 'title', text: title, startMs: 0 }],
  };
}

function searchDocuments(query, documents, kind = null) {
  const search = createDocumentSearch(
    query,
    documents.flatMap(({ languages }) => languages),
    kind,
  );
  documents.forEach(search.addDocument);
  return search.getResults();
}

const getSourceIds = ({ results }) => results.map(({ sourceId }) => sourceId);
const FILLER = 'Nothing here is of interest to anyone. '.repeat(10);

describe('createDocumentSearch', () => {
  it('ranks the exact phrase above a source that repeats its words', () => {
    const repeating = createDocument(
      'repeating',
      Array(30).fill('The light is pale and the sky is blue.'),
    );
    const exact = createDocument('exact', ['Screens give off blue light.']);
    expect(getSourceIds(searchDocuments('blue light', [repeating, exact]))).toEqual([
      'exact',
      'repeating',
    ]);
  });

  it('ranks a whole word above a completion', () => {
    const documents = [createDocument('a', ['A category.']), createDocument('b', ['A cat.'])];
    expect(getSourceIds(searchDocuments('cat', documents))).toEqual(['b', 'a']);
  });

  it('finds a phrase that continues in the next segment', () => {
    const { results } = searchDocuments('"carbon dioxide"', [
      createDocument('a', ['Hello.', 'Plants take carbon', 'dioxide from air']),
    ]);
    expect(results[0].hits).toMatchObject([
      { startMs: 1000, snippet: { text: 'Plants take carbon dioxide from air' } },
    ]);
  });

  it('finds every form of a phrase whose rarest word is its last', () => {
    const texts = ['Of the cats of the town.', FILLER, 'Of the cat.', FILLER, 'Of the cats.'];
    const { results } = searchDocuments('"of the cat', [createDocument('a', texts)]);
    expect(results[0].hits.map(({ startMs }) => startMs)).toEqual([0, 2000, 4000]);
  });

  it('leaves out a source whose query words are far apart', () => {
    const documents = [
      createDocument('far', ['Blue.', FILLER, 'Light.']),
      createDocument('near', ['Light that is blue.']),
    ];
    expect(getSourceIds(searchDocuments('blue light', documents))).toEqual(['near']);
  });

  it('falls back to partial matches and says so', () => {
    const page = searchDocuments('chlorophyll absorbs xenon', [
      createDocument('a', ['Chlorophyll absorbs light.']),
    ]);
    expect(page).toMatchObject({ isPartial: true, results: [{ sourceId: 'a' }] });
  });

  it('lets the title supply a word of the query', () => {
    const page = searchDocuments('photosynthesis pigments', [
      createDocument('a', ['Pigments absorb.'], { title: 'Photosynthesis' }),
    ]);
    expect(page).toMatchObject({ isPartial: false, results: [{ hitCount: 1 }] });
  });

  it('highlights a title that alone matches', () => {
    const { results } = searchDocuments('sleep', [
      createDocument('a', ['Hello.'], { title: 'Better Sleep' }),
    ]);
    expect(results).toMatchObject([{ hits: [], title: { ranges: [{ start: 7, end: 12 }] } }]);
  });

  it('restricts the hits to one kind', () => {
    const entries = [{ kind: 'slide', text: 'Rubisco', startMs: 5000, thumbnailKey: 'key' }];
    const { results } = searchDocuments(
      'rubisco',
      [createDocument('a', ['Rubisco is slow.'], { entries })],
      'slide',
    );
    expect(results[0].hits).toMatchObject([{ kind: 'slide', startMs: 5000, thumbnailKey: 'key' }]);
  });

  describe('with more matching sources than results', () => {
    const createDocuments = (texts) =>
      Array.from({ length: 40 }, (_, index) => createDocument(`source${index}`, texts));

    it('ranks a late title match above sources with more occurrences', () => {
      const titled = createDocument('titled', ['Hello.'], { title: 'Light' });
      const documents = [...createDocuments(['Light, light and light.']), titled];
      expect(getSourceIds(searchDocuments('light', documents))[0]).toBe('titled');
    });

    it('ranks a late source with more occurrences first', () => {
      const repeating = createDocument('twice', ['Light and light.']);
      const documents = [...createDocuments(['Light.']), repeating];
      expect(getSourceIds(searchDocuments('light', documents))[0]).toBe('twice');
    });

    it('ranks a late source with adjacent words above those with nearby words', () => {
      const exact = createDocument('with phrase', ['Blue light.']);
      const documents = [...createDocuments(['Light is blue.']), exact];
      expect(getSourceIds(searchDocuments('blue light', documents))[0]).toBe('with phrase');
    });

    it('returns the same tied sources in any input order', () => {
      const documents = createDocuments(['Light.']);
      expect(searchDocuments('light', [...documents].reverse())).toEqual(
        searchDocuments('light', documents),
      );
    });
  });

  it('shows a key point that repeats a sentence once', () => {
    const entries = [{ kind: 'summary', text: 'Rubisco is slow.', startMs: 0 }];
    expect(
      searchDocuments('rubisco', [createDocument('a', ['Rubisco is slow.'], { entries })])
        .results[0].hitCount,
    ).toBe(1);
  });

  it('trims a long segment around the match', () => {
    const { results } = searchDocuments('rubisco', [
      createDocument('a', [`${FILLER}Rubisco is slow. ${FILLER}`]),
    ]);
    const { text, ranges } = results[0].hits[0].snippet;
    expect(text).toMatch(/^….{10,60}Rubisco.{10,100}…$/);
    expect(text.slice(ranges[0].start, ranges[0].end)).toBe('Rubisco');
  });

  it('shows only the matching line of a slide', () => {
    const entries = [{ kind: 'slide', text: 'Enzymes\nRubisco is slow\nHeat hurts', startMs: 0 }];
    const { results } = searchDocuments('rubisco', [createDocument('a', [], { entries })]);
    expect(results[0].hits[0].snippet.text).toBe('Rubisco is slow');
  });

  it('stems each source in its own language', () => {
    const documents = [createDocument('de', ['Die Häuser sind alt.'], { languages: ['de'] })];
    expect(getSourceIds(searchDocuments('Haus ', documents))).toEqual(['de']);
  });

  it.each(['', '   ', '""', '?!'])('finds nothing for %j', (query) => {
    expect(searchDocuments(query, [createDocument('a', ['Hello.'])]).results).toEqual([]);
  });
});
