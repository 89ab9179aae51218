import { buildSearchDocument } from '@cuebook/core/search/document';
import { retrievePassages } from '@cuebook/functions/modules/chat/retrievePassages';
import { createInMemoryIndex } from '../../eval/inMemoryIndex';
import { buildNotes } from './indexedSource';
import { buildSource } from './seedSource';

export const FILLER = Array(20).fill(
  'We carry on with some entirely unrelated remarks for a while here.',
);

export function createDocument(id, texts, { notes, speakerNames = [], ...sourceFields } = {}) {
  const fixture = buildSource('user', texts, { id, ...sourceFields });
  fixture.content.notes = notes ? buildNotes(fixture, notes) : null;
  speakerNames.forEach((name, index) => (fixture.content.speakers[index].displayName = name));
  return {
    ...buildSearchDocument(fixture.source, fixture.content, []),
    notes: fixture.content.notes,
  };
}

export const lecture = createDocument(
  'lecture',
  [
    'Rubisco often grabs oxygen, and rubisco wastes carbon when rubisco does that.',
    ...FILLER,
    'Rubisco is the enzyme that pulls carbon out of the air.',
    ...FILLER,
    'Chlorophyll absorbs blue light most strongly.',
  ],
  {
    title: 'How Photosynthesis Works',
    notes: {
      overview: 'Plants build sugar.',
      keyPoints: [['Trees are air.', 6000]],
      chapters: [
        ['Intro', 0],
        ['Pigment chemistry', 252_000],
      ],
    },
  },
);
export const meeting = createDocument(
  'meeting',
  [
    'The pricing is too high for small studios, in my view.',
    'The pricing should stay exactly as it is until the summer.',
  ],
  {
    title: 'Launch planning',
    speakerNames: ['Maya Chen', 'Tom'],
    notes: { overview: 'The launch moves.', actionItems: [['Rewrite the page.', 6000]] },
  },
);

/** Every state of the answer, as `{ text, sourceId, startMs }` for each paragraph. */
export async function collectStates(
  generator,
  question,
  { documents = [lecture, meeting], history = [] } = {},
) {
  const conversation = { question, history };
  const scope = { sourceIds: documents.map(({ sourceId }) => sourceId), isWholeLibrary: true };
  const retrieval = await retrievePassages(
    createInMemoryIndex(documents),
    scope,
    await generator.resolveQuestion(conversation),
  );
  const states = [];
  for await (const paragraphs of generator.generateAnswer(conversation, retrieval)) {
    states.push(
      paragraphs.map(({ text, citations: [{ passage, startMs }] }) => ({
        text,
        sourceId: passage.sourceId,
        startMs,
      })),
    );
  }
  return states;
}
