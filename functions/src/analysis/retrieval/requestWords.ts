import { SUMMARY_LABELS } from '@cuebook/core/search/document';
import { stemWord } from '@cuebook/core/search/stemming';
import { foldText, tokenizeText, type Token } from '@cuebook/core/search/tokenizer';

function createStemSet(words: string): Set<string> {
  return new Set(words.split(/\s+/).map((word) => stemWord(word, 'en')));
}

/** English words that ask for an answer without naming its subject. */
const REQUEST_STEMS = createStemSet(
  `according agree ask briefly conclude conclusion cover decide decision define describe detail
  disagree discuss discussion elaborate exactly explain explanation feel give happen idea main many
  mean meant mention opinion overview propose recap recommend regarding respond response said say
  show suggest suggestion summarize summary talk tell thought told upon view`,
);

/** These name the recording or its participants when a determiner precedes them: "the group". */
const RECORDING_STEMS = createStemSet(
  `audio collection content conversation episode group guest host interview lecture lecturer
  library meeting note podcast presenter recording slide source speaker team video`,
);
const DETERMINERS = new Set(['the', 'this', 'these', 'that', 'my', 'our', 'whole']);

export function isRequestWord(tokens: Token[], index: number): boolean {
  const stem = stemWord(tokens[index]?.word ?? '', 'en');
  return (
    REQUEST_STEMS.has(stem) ||
    (RECORDING_STEMS.has(stem) && DETERMINERS.has(tokens[index - 1]?.word ?? ''))
  );
}

const OPEN_ENDED_PATTERN =
  /\b(?:about\W+\w|agree|conclu|deci[ds]|describe|disagree|discuss|elaborate|explain|opinion|present|propos|recommend|respon[ds]|said|say|suggest|summar|talk|think)/i;

export function isOpenEnded(text: string): boolean {
  return OPEN_ENDED_PATTERN.test(text);
}

export function asksForDefinition(text: string): boolean {
  if (/^(?:tell me about|explain|define) /i.test(text)) return true;
  return (
    !isOpenEnded(text) && /^(?:what|who)(?: is| are|['’]s) |\b(?:mean|defined)\W*$/i.test(text)
  );
}

export interface NotesRequest {
  /** The `SUMMARY_LABELS` of the lines that answer it. */
  labels: string[];
  /** The folded words that make the request. Any other subject word must name a source. */
  words: string[];
}

/** "Summarize" and "main points" in the other supported languages, folded. */
const FOREIGN_SUMMARY_PATTERN = [
  '(?:\\w+ (?:une?|um) )?resum(?:e|en|ir|o|a|ez)\\b(?: (?:esto|ceci|cela|ca|isso))?|puntos (?:clave|principales)|de que (?:se )?trata|points cles|de quoi (?:ca )?parle',
  'zusammenfass\\S*|fasse?\\b.*zusammen|worum geht|riass\\S+|samenvat\\S*|vat\\b.*samen|sammanfatt\\S*',
  'podsum\\S+|streszcz\\S+|shrn\\S+|ozet\\S*|ringkas\\S*|rangkum\\S*|tom tat',
  'кратко|резюм\\S*|подытож\\S*|о чем|підсум\\S*|про що|لخص|ملخص|تلخيص|सारांश|สรุป\\S*',
  '(?:请|帮我|这个|视频)*(?:总结|總結|概括|摘要|要点|主要内容|讲了什么)(?:一下|这个|视频|内容)*',
  '(?:要約|まとめ)[\\u3041-\\u3096]*|요약\\S*',
].join('|');

const NOTES_PATTERNS: [RegExp, string[]][] = [
  [
    /\b(?:action (?:items?|points?)|next steps?|to-?dos?|tasks?|follow-?ups?|(?:needs?|have|has) to do)\b/,
    [SUMMARY_LABELS.actionItem],
  ],
  [/\b(?:key |main )?insights?\b/, [SUMMARY_LABELS.insight]],
  [/\b(?:chapters?|outline|topics|agenda)\b/, [SUMMARY_LABELS.chapter]],
  [
    /\b(?:(?:key|main|important|big) (?:points?|ideas?|lessons?|things?|takeaways?)|takeaways?|highlights)\b/,
    [SUMMARY_LABELS.keyPoint],
  ],
  [
    new RegExp(
      `\\b(?:summar\\w+|sum (?:\\w+ )?up|recap|overview|gist|tl;?dr|(?:main|general) (?:topic|discussion|message)|catch me up)\\b|\\bwhat\\b.* about\\W*$|^what (?:was|is) (?:discussed|covered)|${FOREIGN_SUMMARY_PATTERN}`,
    ),
    [SUMMARY_LABELS.overview, SUMMARY_LABELS.keyPoint],
  ],
];

/** Words about the form or the extent of a summary, as in "a short recap of everything I added". */
const SUMMARY_MODIFIERS =
  'added brief bullet class entire episode everything few five interview latest lecture list meeting one points podcast quick recent recently recording sentence sentences short three top two video whole words write';

export function findNotesRequest(text: string): NotesRequest | null {
  const foldedText = foldText(text);
  for (const [pattern, labels] of NOTES_PATTERNS) {
    const match = pattern.exec(foldedText);
    if (!match) continue;
    // "What is … about?" encloses the subject, which is not part of the request.
    const phraseEnd = match.index + (match[0].startsWith('what') ? 0 : match[0].length);
    const phraseTokens = tokenizeText(foldedText).filter(
      ({ start, end }) => start < phraseEnd && end > match.index,
    );
    return {
      labels,
      words: [...phraseTokens.map(({ word }) => word), ...SUMMARY_MODIFIERS.split(' ')],
    };
  }
  return null;
}
