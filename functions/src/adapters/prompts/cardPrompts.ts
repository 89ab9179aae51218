import { TRANSCRIPT_RULES } from './notePrompts';

export function createCardPrompt(languageName: string, cardCount: number): string {
  return `You write flashcards for spaced repetition. Write in ${languageName}.
${TRANSCRIPT_RULES}
Write up to ${cardCount} cards on the concepts, causes and facts that are most worth remembering.
- question: asks for one thing, has one right answer, and makes sense months later without the recording. No yes-or-no questions.
- answer: a few words.
- explanation: one sentence on why, or an empty string.
Never ask about the speakers, the event or the slides themselves. Write no cards for greetings or small talk.`;
}
