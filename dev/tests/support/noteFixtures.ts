import { generateNotes } from '@cuebook/functions/modules/notes/generateNotes';
import { buildSource } from './seedSource';

export const VOLCANO_SENTENCES = [
  'A volcano is an opening in the crust through which magma escapes.',
  'Magma rises toward the crater because it is lighter than solid rock.',
  'Basalt is a dark lava that flows easily down the volcano.',
  'Gas trapped in sticky magma makes an eruption explosive.',
  'An explosive eruption throws ash high above the crater.',
  'A caldera forms when the magma chamber empties and collapses.',
  'Small earthquakes under a volcano often precede an eruption.',
  'Cooled lava and ash weather into fertile soil.',
];

export const BEE_SENTENCES = [
  'A honeybee colony has one queen and thousands of workers.',
  'Workers collect nectar and pollen from flowers near the hive.',
  'The waggle dance tells other workers where the nectar is.',
  'Honey keeps for years because the colony dries the nectar.',
  'Royal jelly is the food that turns a larva into a queen.',
  'A crowded hive sends out a swarm with the old queen.',
  'Varroa mites weaken the colony by feeding on each larva.',
  'In winter the workers cluster around the queen and eat honey.',
];

export const LOAN_SENTENCES = [
  'A mortgage is a loan that uses the house as collateral.',
  'The lender charges interest on the unpaid principal.',
  'Amortization is the gradual repayment of the principal.',
  'Early payments on a mortgage consist mostly of interest.',
  'A larger deposit lowers the risk for the lender.',
  'Refinancing replaces the loan with one at a lower interest rate.',
  'Foreclosure lets the lender sell the collateral after missed payments.',
  'Inflation shrinks the real burden of a fixed mortgage.',
];

/** Six-second segments of one speaker, or of the speakers that `[speakerId, text]` pairs name. */
export function buildTranscript(lines, sourceFields = {}) {
  const pairs = lines.map((line) => (Array.isArray(line) ? line : ['speaker1', line]));
  const { source, content, segments } = buildSource(
    'user',
    pairs.map(([, text]) => text),
    { id: 'source1', ...sourceFields },
  );
  return {
    source,
    speakers: content.speakers,
    segments: segments.map((segment, index) => ({ ...segment, speakerId: pairs[index][0] })),
    frames: [],
    chapters: [],
  };
}

/** A slide that is on screen during `segments`. */
export function buildSlide(caption, segments, fields = {}) {
  const timeMs = segments[0].startMs;
  return {
    id: `f${timeMs}`,
    sourceId: 'source1',
    timeMs,
    imageKey: `frames/${timeMs}.jpg`,
    thumbnailKey: `frames/${timeMs}-thumbnail.jpg`,
    width: 1280,
    height: 720,
    kind: 'slide',
    caption,
    text: caption,
    segmentIds: segments.map(({ id }) => id),
    ...fields,
  };
}

export function generateTestNotes(noteGenerator, transcript) {
  return generateNotes({ noteGenerator, getNowMs: () => 0 }, transcript);
}
