import { MAX_NAME_LENGTH } from '../limits';
import type { Cue } from './readCues';

export interface SpokenLine {
  text: string;
  speakerName: string | undefined;
  /** Whether another person starts to speak, named or not. */
  startsTurn: boolean;
}

export interface SpokenCue extends Omit<Cue, 'lines'> {
  lines: SpokenLine[];
}

const TURN_MARKER = /^(?:>>+\s*|[-–—]\s+|-(?=\p{L}))/u;
const NAME_PREFIX = /^(?:\[([^[\]:]{1,60})\]:\s*|([^:：!?"“。，]{1,60})(?::(?:\s+|$)|：\s*))/;
const CAPITALIZED_NAME =
  /^(?:\p{Lu}[\p{L}.'’-]*)(?:,? (?:[\p{Lu}\d#(][\p{L}\d.'’/)-]*|van|von|de|der|la|bin)){0,4}$/u;
const UNCASED_NAME = /^[\p{Lo}\p{M}][\p{Lo}\p{M}\d ]{0,11}$/u;
const ROLE_NAME = /^(?:man|woman|speaker|student|audience(?: member)?)(?: #?\d+)?$/;
const HEADING =
  /^(?:note|example|step|part|chapter|rule|tip|question|answer|problem|solution|warning|remember|first|second|third|finally|next|so|well|now|again|okay|look|one|two|three)(?: #?\d+)?$/i;
const SOUND_DESCRIPTION =
  /^\[[^[\]]{1,60}\]$|^\([^().!?]{1,30}\)$|[[(](?:music|applause|laughter|laughs|inaudible|blank_audio)[\])]|[♪♫]/gi;

/** Meeting tools prefix almost every cue, with display names of any form. */
const MEETING_PREFIX_SHARE = 0.8;

function splitNamePrefix(text: string): { name: string | undefined; speech: string } {
  const speech = text.replace(TURN_MARKER, '');
  const match = NAME_PREFIX.exec(speech);
  return { name: (match?.[1] ?? match?.[2])?.trim(), speech: speech.slice(match?.[0].length) };
}

function isLikelyName(name: string): boolean {
  const hasNameForm = [CAPITALIZED_NAME, UNCASED_NAME, ROLE_NAME].some((form) => form.test(name));
  return hasNameForm && !HEADING.test(name);
}

/** Decides from the whole file which `Text:` prefixes name a speaker; the others are speech. */
function findSpeakerNames(cues: Cue[]): Set<string> {
  const unvoicedCues = cues.filter((cue) => cue.lines.every((line) => !line.voiceName));
  const cuePrefixes = unvoicedCues.map((cue) => splitNamePrefix(cue.lines[0]?.text ?? '').name);
  const displayNames = cuePrefixes.filter((name) => name !== undefined);
  const linePrefixes = unvoicedCues
    .flatMap((cue) => cue.lines.map((line) => splitNamePrefix(line.text).name ?? ''))
    .filter(isLikelyName);

  const isMeeting =
    displayNames.length >= MEETING_PREFIX_SHARE * cues.length &&
    new Set(displayNames).size < displayNames.length;
  if (isMeeting) return new Set(displayNames);

  const names = new Set(linePrefixes);
  const startsWithName = names.has(cuePrefixes[0] ?? '');
  const hasAlternatingNames = names.size > 1 && linePrefixes.length >= 2 * names.size;
  return startsWithName || hasAlternatingNames ? names : new Set();
}

function removeSoundDescriptions(cues: Cue[]): Cue[] {
  return cues
    .map((cue) => ({
      ...cue,
      lines: cue.lines
        .map((line) => ({ ...line, text: line.text.replace(SOUND_DESCRIPTION, '').trim() }))
        .filter(({ text }) => text !== ''),
    }))
    .filter((cue) => cue.lines.length > 0);
}

/** Moves voice tags and `Name:` prefixes out of the text. A name applies until the next one. */
export function readSpeakers(cues: Cue[]): SpokenCue[] {
  const speechCues = removeSoundDescriptions(cues);
  const names = findSpeakerNames(speechCues);
  let speakerName: string | undefined;

  return speechCues.map((cue) => ({
    ...cue,
    lines: cue.lines.map(({ text, voiceName }) => {
      const { name, speech } = splitNamePrefix(text);
      const prefixName = !voiceName && name !== undefined && names.has(name) ? name : undefined;
      const lineName = (voiceName ?? prefixName)?.slice(0, MAX_NAME_LENGTH);
      const startsTurn = lineName ? lineName !== speakerName : TURN_MARKER.test(text);
      speakerName = lineName ?? speakerName;
      const spokenText = prefixName ? speech : text.replace(TURN_MARKER, '');
      return { text: spokenText.replace(/\s+/g, ' '), speakerName, startsTurn };
    }),
  }));
}
