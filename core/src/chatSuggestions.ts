import type { Notes } from './notes';

const MAX_SUBJECT_LENGTH = 60;
/** Chapter titles that name no subject. */
const GENERIC_TITLE_PATTERN =
  /^(?:intro|introduction|welcome|opening|outro|conclusion|summary|recap|review|sponsor|credits|q ?& ?a|questions|(?:part|chapter) \d+)$/i;

/** One question for each title that names a subject. */
export function suggestChapterQuestions(chapterTitles: string[]): string[] {
  return chapterTitles
    .filter((title) => title.length <= MAX_SUBJECT_LENGTH && !GENERIC_TITLE_PATTERN.test(title))
    .map((title) => `Tell me about “${title}”`);
}

/** Opening questions for a chat about one source. */
export function suggestSourceQuestions(notes: Notes): string[] {
  const chapterQuestions = suggestChapterQuestions(notes.sections.map(({ title }) => title));
  const middleIndex = Math.floor(chapterQuestions.length / 2);
  return [
    'Summarize this',
    ...(notes.summary.actionItems.length > 0 ? ['What are the action items?'] : []),
    ...chapterQuestions.slice(Math.max(0, middleIndex - 1), middleIndex + 1),
  ];
}

/** Opening questions for a chat about several sources, given newest first. */
export function suggestLibraryQuestions(
  sources: { title: string; notes: Notes | null }[],
): string[] {
  const questions = sources.flatMap(({ title, notes }, index) => {
    const chapterQuestions = suggestChapterQuestions(
      notes?.sections.map((section) => section.title) ?? [],
    );
    const chapterQuestion = chapterQuestions[Math.floor(chapterQuestions.length / 2)];
    if (index > 0 && chapterQuestion) return [chapterQuestion];
    return title.length <= MAX_SUBJECT_LENGTH ? [`Summarize “${title}”`] : [];
  });
  const hasActionItems = sources.some(({ notes }) => notes?.summary.actionItems.length);
  return [
    ...new Set(questions),
    hasActionItems ? 'What are the action items?' : 'What are the key points?',
  ];
}
