import { getMomentUrl } from '@cuebook/core/export/exportInput';
import { splitCloze } from '@cuebook/core/study';
import { formatTimestamp } from '@cuebook/core/time';
import { escapeUTF8 } from 'entities';
import type { StudyCard } from './studyCards';

/** The file headers of Anki's text import. With a GUID, a second import updates the same notes. */
const HEADER_LINES = [
  '#separator:Tab',
  '#html:true',
  '#notetype:Basic',
  '#guid column:1',
  '#deck column:2',
  '#tags:cuebook',
];

function formatHtml(text: string): string {
  return escapeUTF8(text).replace(/\r?\n/g, '<br>').replace(/\s/g, ' ');
}

function quoteField(field: string): string {
  return `"${field.replaceAll('"', '""')}"`;
}

function formatRow({ id, question, answer, explanation, source, startMs }: StudyCard): string {
  const cloze = splitCloze(question);
  const front = cloze
    ? `${formatHtml(cloze.before)}<b>[…]</b>${formatHtml(cloze.after)}`
    : formatHtml(question);
  const link = `<a href="${escapeUTF8(getMomentUrl(source, startMs))}">${formatHtml(source.title)} · ${formatTimestamp(startMs)}</a>`;
  const back = [`<b>${formatHtml(answer)}</b>`, formatHtml(explanation), link]
    .filter(Boolean)
    .join('<br><br>');
  // Two colons separate the levels of a deck name.
  const deckName = `Cuebook::${source.title.replace(/:{2,}/g, ':').replace(/\s+/g, ' ')}`;
  return [id, deckName, front, back].map(quoteField).join('\t');
}

/** Tab-separated text with one Basic note per card and one deck per source. */
export function createAnkiFile(cards: StudyCard[]): string {
  return `${[...HEADER_LINES, ...cards.filter(({ isRemoved }) => !isRemoved).map(formatRow)].join('\n')}\n`;
}
