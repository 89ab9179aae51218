import { stemWord } from '@cuebook/core/search/stemming';
import { isStopWord } from '@cuebook/core/search/stopWords';
import { foldText, type TextRange } from '@cuebook/core/search/tokenizer';
import { getEnglishSpecificity } from './wordSpecificity';
import type { PartOfSpeech, Word, WordTagger } from './words';

/** By Universal Dependencies tag. */
const PARTS_OF_SPEECH: Record<string, PartOfSpeech> = {
  NOUN: 'noun',
  PROPN: 'noun',
  ADJ: 'adjective',
  VERB: 'verb',
  AUX: 'auxiliary',
  NUM: 'number',
};

/** Nouns and adjectives that occur in talk about any subject. */
const GENERIC_TERMS = new Set(
  `mr mrs ms madam dr ability able actual additional cetera context detail et kinds anybody anyone aspect bad basic big bit bunch case certain couple course
  current day different entire everybody everyone everything example fact few fine first folks good
  gotta great guy half hand huge idea important instance interesting issue last least less little lot
  many matter minute moment new next nice nobody nothing number obvious ones part particular people
  percent person piece place point possible presentation previous question real reason regard
  respect rest right second sense several side similar slide somebody someone specific stuff sure talk term
  thank third time today ton topic type various way week whatever whole year`
    .split(/\s+/)
    .map((word) => stemWord(word, 'en')),
);

interface TaggedToken extends TextRange {
  tag: string;
}

/** Locates the tagger's tokens in `text`, drops punctuation, and rejoins hyphenated words. */
function locateTokens(text: string, values: string[], tags: string[]): TaggedToken[] {
  const tokens: TaggedToken[] = [];
  let offset = 0;
  for (const [index, value] of values.entries()) {
    const start = text.indexOf(value, offset);
    if (start < 0 || !/[\p{L}\p{N}]/u.test(value)) continue;
    offset = start + value.length;
    const previous = tokens.at(-1);
    // The tagger was trained on written text, where these contractions do not precede verbs.
    const followsContraction = /^(?:gonna|wanna|gotta)$/i.test(values[index - 1] ?? '');
    const tag = followsContraction ? 'VERB' : (tags[index] ?? 'X');
    if (previous && text.slice(previous.end, start) === '-') {
      previous.end = offset;
      previous.tag = tag === 'NOUN' || tag === 'PROPN' ? tag : 'ADJ';
    } else {
      tokens.push({ start, end: offset, tag });
    }
  }
  return tokens;
}

async function createEnglishTagger(): Promise<WordTagger> {
  const [{ default: createNlp }, { default: model }] = await Promise.all([
    import('wink-nlp'),
    import('wink-eng-lite-web-model'),
  ]);
  const nlp = createNlp(model, ['pos']);

  function createWord(sentenceText: string, { start, end, tag }: TaggedToken): Word {
    const text = sentenceText.slice(start, end);
    const foldedText = foldText(text).replace(/\.$/, '');
    const term = stemWord(foldedText, 'en');
    const partOfSpeech = PARTS_OF_SPEECH[tag] ?? 'other';
    const isContentWord =
      partOfSpeech !== 'other' &&
      partOfSpeech !== 'auxiliary' &&
      !/['’]|^\p{L}$/u.test(text) &&
      !isStopWord(foldedText, 'en') &&
      !GENERIC_TERMS.has(term);
    const specificity = isContentWord ? getEnglishSpecificity(term) : 0;
    return { start, end, text, term, partOfSpeech, specificity };
  }

  return (text) => {
    const tokens = nlp.readDoc(text).tokens();
    return locateTokens(text, tokens.out(), tokens.out(nlp.its.pos)).map((token) =>
      createWord(text, token),
    );
  };
}

let englishTagger: Promise<WordTagger> | undefined;

/** Loads the model on first use, which keeps the API's start fast. */
export function loadEnglishTagger(): Promise<WordTagger> {
  englishTagger ??= createEnglishTagger();
  return englishTagger;
}
