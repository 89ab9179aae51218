import type { LanguageCode } from '@cuebook/core/languages';
import { extractTerms } from '@cuebook/core/search/tokenizer';
import { DAY_MS } from '@cuebook/core/time';
import { getSpeakerName, type Speaker } from '@cuebook/core/transcript';
import type { ActionItemDraft } from '../../ports/noteGenerator';
import { capitalizeText } from './cleanSentence';
import { createWordPattern, getCuePattern } from './cues';
import type { Sentence } from './sentences';
import { getOverlap } from './sentenceScores';
import { isConversation } from './speakerTurns';

const MAX_TASK_WORD_COUNT = 30;
/** A verb and its object. */
const MIN_TASK_TERM_COUNT = 2;
const MAX_OVERLAP = 0.7;

const ENGLISH_DEADLINES =
  '(?<=(?:by|for|before|until|at) )(?:the )?next (?:meeting|time|session|class|sprint)|(?:the )?end of (?:the |this |next )?(?:day|week|month|quarter)|tonight|this (?:afternoon|evening)|(?:January|February|March|April|June|July|August|September|October|November|December) (?:the )?(?:\\d{1,2}(?:st|nd|rd|th)?|[a-z-]*(?:first|second|third|[a-z]{3}th))';
/** Verbs of work that happens after the conversation, unlike "show", "explain" or "think". */
const ENGLISH_TASK_PATTERN =
  /^(?:send|e-?mail|write|draft|prepare|schedule|book|call(?! out| it| th)|contact|check|confirm|update|fix|review|follow up|look into|find out|set up|arrange|organi[sz]e|circulate|submit|order|finish(?! this meeting)|investigate|work on|be working on|take care of|get back to|reach out|talk to|speak to|post|publish|upload|provide|invite|file)\b/i;
const ENGLISH_NARRATION_PATTERN =
  /^(?:not|never|continue|be(?! working)|see|say|tell you|show|explain|talk about|think|imagine|guess|know|understand|remember|believe|come|go (?:through|over|back)|start|give you|cover|discuss|mention)\b/i;
const ENGLISH_TRAILING_CLAUSE_PATTERN =
  /(?:,| and,?| so| but| because)+ (?:obviously, )?(?:I|we|you|if|it|that's|there)\b.*$/;
const ENGLISH_ADVERBS =
  '(?:(?:just|also|then|please|definitely|certainly|probably|try (?:to|and)|go ahead and) )*';
const ENGLISH_REQUEST =
  "(?:can|could|would|will) you|you(?:'ll| will| need to| have to)|you(?:'re| are) (?:going to|gonna)|I'd like you to|^please";
const ENGLISH_SHARED_TASK =
  "we(?:'ll| will| need to| have to| should| must)|let's|someone (?:should|needs to)";

/** Weekdays and the near future in the words of `language`, from the locale data. */
function createDeadlinePattern(language: LanguageCode): RegExp {
  const weekdayFormat = new Intl.DateTimeFormat(language, { weekday: 'long' });
  const relativeFormat = new Intl.RelativeTimeFormat(language, { numeric: 'auto' });
  const weekdays = Array.from({ length: 7 }, (_, day) => weekdayFormat.format(day * DAY_MS));
  const alternatives = [
    ...(language === 'en' ? [ENGLISH_DEADLINES, `next (?:${weekdays.join('|')})`] : []),
    ...weekdays,
    ...weekdays.filter((name) => name.startsWith('星期')).map((name) => name.replace('星期', '周')),
    relativeFormat.format(1, 'day'),
    relativeFormat.format(0, 'week'),
    relativeFormat.format(1, 'week'),
    relativeFormat.format(1, 'month'),
  ];
  // Korean attaches "until" to the date.
  return createWordPattern(`(?:${alternatives.join('|')})(?:까지)?`, language);
}

interface Task {
  text: string;
  ownerSpeakerId: string | null;
  /** True when the wording alone shows a task, without a deadline. */
  isExplicit: boolean;
}

function createNamePattern(speaker: Speaker, suffix: string): RegExp {
  const name = getSpeakerName(speaker).replace(/[^\p{L}\p{N} ]/gu, '.');
  const firstName = speaker.displayName ? name.split(' ')[0] : name;
  return createWordPattern(`(?:${name}|${firstName})${suffix}`, 'en');
}

/** Returns a function that finds the task in a sentence and words it as an instruction. */
function createEnglishTaskFinder(
  speakers: Speaker[],
): (sentence: Sentence, nextSpeakerId: string | null) => Task | null {
  const commitmentPattern = getCuePattern('commitment', 'en');
  const requestPattern = createWordPattern(ENGLISH_REQUEST, 'en');
  const sharedTaskPattern = createWordPattern(ENGLISH_SHARED_TASK, 'en');
  const adverbPattern = new RegExp(`^[ ,]*${ENGLISH_ADVERBS}`, 'i');
  const namedSpeakers = speakers.map((speaker) => ({
    id: speaker.id,
    namePattern: createNamePattern(speaker, ''),
    assignmentPattern: createNamePattern(speaker, "(?:'ll| will| is going to| needs to)"),
  }));

  return ({ text, speakerId }, nextSpeakerId) => {
    const addressee = namedSpeakers.find(
      ({ id, namePattern }) => id !== speakerId && namePattern.test(text),
    );
    const rules = [
      { pattern: commitmentPattern, ownerSpeakerId: speakerId },
      ...namedSpeakers.map(({ id, assignmentPattern }) => ({
        pattern: assignmentPattern,
        ownerSpeakerId: id,
      })),
      { pattern: requestPattern, ownerSpeakerId: addressee?.id ?? nextSpeakerId },
      { pattern: sharedTaskPattern, ownerSpeakerId: null },
    ];
    for (const { pattern, ownerSpeakerId } of rules) {
      const match = pattern.exec(text);
      if (!match || /\b(?:if|whether|when|how|what)\b[^,]*$/i.test(text.slice(0, match.index)))
        continue;
      const task = text
        .slice(match.index + match[0].length)
        .replace(adverbPattern, '')
        .replace(ENGLISH_TRAILING_CLAUSE_PATTERN, '')
        .replace(/(?:,? please)?[.?!]*$/, '');
      if (
        ENGLISH_NARRATION_PATTERN.test(task) ||
        extractTerms(task, 'en').length < MIN_TASK_TERM_COUNT
      )
        continue;
      return {
        text: capitalizeText(task, 'en'),
        ownerSpeakerId,
        isExplicit: ENGLISH_TASK_PATTERN.test(task),
      };
    }
    return null;
  };
}

/** The app shows the deadline beside the task. */
function removeTrailingDeadline(text: string, deadline: string): string {
  if (!text.endsWith(` ${deadline}`)) return text;
  return text.slice(0, -deadline.length).replace(/,? (?:(?:by|on|before|for|until|at) )?$/, '');
}

/** Commitments and requests. Outside a conversation, only those with a deadline count. */
export function findActionItems(
  sentences: Sentence[],
  speakers: Speaker[],
  language: LanguageCode,
): ActionItemDraft[] {
  const deadlinePattern = createDeadlinePattern(language);
  const commitmentPattern = getCuePattern('commitment', language);
  const transitionPattern = getCuePattern('transition', language);
  const findTask =
    language === 'en'
      ? createEnglishTaskFinder(speakers)
      : ({ text, speakerId }: Sentence): Task | null =>
          commitmentPattern.test(text)
            ? { text, ownerSpeakerId: speakerId, isExplicit: false }
            : null;
  const isMeeting = isConversation(sentences);
  const items: { sentence: Sentence; draft: ActionItemDraft }[] = [];

  for (const [index, sentence] of sentences.entries()) {
    if (sentence.words.length > MAX_TASK_WORD_COUNT) continue;
    const reply = sentences
      .slice(index + 1, index + 3)
      .find(({ speakerId }) => speakerId !== sentence.speakerId);
    const task = findTask(sentence, isMeeting ? (reply?.speakerId ?? null) : null);
    if (!task || transitionPattern.test(sentence.text)) continue;
    const deadline = deadlinePattern.exec(sentence.text)?.[0];
    if (!deadline && !(isMeeting && task.isExplicit)) continue;
    const isRepeat = items.some(
      (item) =>
        item.draft.ownerSpeakerId === task.ownerSpeakerId &&
        getOverlap(item.sentence, sentence) > MAX_OVERLAP,
    );
    if (isRepeat) continue;
    const dueText = deadline ? capitalizeText(deadline.replace(/^the /i, ''), language) : null;
    items.push({
      sentence,
      draft: {
        text:
          deadline && language === 'en' ? removeTrailingDeadline(task.text, deadline) : task.text,
        segmentIds: sentence.segmentIds,
        ownerSpeakerId: task.ownerSpeakerId,
        dueText,
      },
    });
  }
  return items.map(({ draft }) => draft);
}
