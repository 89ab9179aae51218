import { decodeHTMLStrict } from 'entities/decode';
import webVtt from 'webvtt-parser';
import { SECOND_MS } from '../time';
import { createSubtitleError } from './invalidSubtitles';

export interface CueLine {
  text: string;
  /** From a WebVTT voice tag, `<v Name>`. */
  voiceName?: string;
}

export interface Cue {
  startMs: number;
  endMs: number;
  lines: CueLine[];
}

const TIMESTAMP = String.raw`(?:(\d{1,3}):)?([0-5]?\d):([0-5]?\d)(?:[.,](\d{1,9}))?`;
const TIMING_LINE = new RegExp(String.raw`^${TIMESTAMP}\s*(?:-->|[–—]>|→)\s*${TIMESTAMP}(?:\s|$)`);
const DAMAGED_TIMING_LINE = /^\S{0,12}\d:\S{1,16}\s*-+\s?>/;
const VOICE_TAG = /<v(?:\.[\w.-]{1,100})?\s([^<>]{1,200})>/;
const FORMATTING =
  /<\/?(?:[biucv]|font|span|lang|ruby|rt)(?:[.\s][^<>]{0,200})?>|<[\d:.]{9,13}>|\{\\[^{}]{0,200}\}/gi;
/** YouTube's rolling captions repeat each finished line in a cue of 10 ms. */
const TRANSITION_CUE_MS = 50;

function formatWebVttTime([
  hours = '',
  minutes = '',
  seconds = '',
  fraction = '',
]: string[]): string {
  const clock = [hours, minutes, seconds].map((value) => value.padStart(2, '0')).join(':');
  // A short fraction counts milliseconds, as in the unpadded `0:0:7.50` of older Teams exports.
  return `${clock}.${fraction.slice(0, 3).padStart(3, '0')}`;
}

/** The parser accepts only strict WebVTT, of which SRT is a variant with looser timing lines. */
function convertToWebVtt(text: string): string {
  const isWebVtt = /^\s*WEBVTT/.test(text);
  const lines = text.split(/\r{0,2}\n|\r/).map((line) => line.trim());
  const convertedLines = lines.map((line, index) => {
    const timing = TIMING_LINE.exec(line);
    if (timing) {
      return `\n${formatWebVttTime(timing.slice(1, 5))} --> ${formatWebVttTime(timing.slice(5))}`;
    }
    if (DAMAGED_TIMING_LINE.test(line)) {
      throw createSubtitleError(
        `Subtitle line ${index + 1} has an invalid timing`,
        `Line ${index + 1} of the subtitles has a time we can't read: “${line.slice(0, 40)}”. ` +
          'Fix that line, or export the file again.',
      );
    }
    const isFirstInBlock = lines[index - 1] === '';
    const isCounter = /^\d+$/.test(line);
    const isDoubleSpaced = isFirstInBlock && lines[index + 1] === '';
    const precedesTiming = TIMING_LINE.test(lines[index + (isDoubleSpaced ? 2 : 1)] ?? '');
    const isIdentifier =
      precedesTiming && (isCounter || (isWebVtt && isFirstInBlock && !isDoubleSpaced));
    if (isIdentifier) return '';
    if (isWebVtt && isFirstInBlock && /^(NOTE|STYLE|REGION)\b/.test(line)) return `\n${line}`;
    // The leading space keeps an empty line inside a cue from ending the cue.
    return ` ${line.replaceAll('-->', '--&gt;')}`;
  });
  return `WEBVTT\n\n${convertedLines.join('\n')}`;
}

function cleanText(markup: string): string {
  return decodeHTMLStrict(markup.replace(FORMATTING, ''))
    .replace(/[\u200b\u200e\u200f\ufeff]/g, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .normalize('NFC');
}

function readLines(cueText: string): CueLine[] {
  let voiceName: string | undefined;
  return cueText
    .split(/\n|\\N|<br\s?\/?>|(?=<v[\s.])/)
    .map((markup) => {
      const voice = VOICE_TAG.exec(markup)?.[1];
      if (voice) voiceName = cleanText(voice);
      return { text: cleanText(markup), voiceName };
    })
    .filter(({ text }) => text !== '');
}

/** The number of leading lines of `cue` that only repeat what `previous` displayed. */
function countRepeatedLines(previous: Cue, cue: Cue): number {
  if (cue.startMs - previous.endMs > TRANSITION_CUE_MS) return 0;
  const firstLine = cue.lines[0];
  const startIndex = previous.lines.findIndex(
    ({ text, voiceName }) => text === firstLine?.text && voiceName === firstLine.voiceName,
  );
  if (startIndex === -1) return 0;
  const overlap = previous.lines.slice(startIndex);
  if (!overlap.every(({ text }, index) => text === cue.lines[index]?.text)) return 0;
  // Two single-line cues in sequence with the same text are a word that was said twice.
  const isSpokenTwice =
    cue.lines.length === 1 &&
    previous.lines.length === 1 &&
    cue.startMs > previous.startMs &&
    cue.endMs - cue.startMs > TRANSITION_CUE_MS;
  return isSpokenTwice ? 0 : overlap.length;
}

/** The cues of an SRT or WebVTT file in time order, without markup and repeated lines. */
export function readCues(text: string): Cue[] {
  // `<` is masked so that the parser builds no tag tree, whose depth the file would control.
  const document = convertToWebVtt(text).replaceAll('<', '\u0001');
  const cues = new webVtt.WebVTTParser().parse(document, 'metadata').cues.map((cue) => ({
    startMs: Math.round(cue.startTime * SECOND_MS),
    endMs: Math.round(Math.max(cue.startTime, cue.endTime) * SECOND_MS),
    lines: readLines(cue.text.replaceAll('\u0001', '<')),
  }));
  return cues
    .map((cue, index) => {
      const previous = cues[index - 1];
      return { ...cue, lines: cue.lines.slice(previous ? countRepeatedLines(previous, cue) : 0) };
    })
    .filter((cue) => cue.lines.length > 0);
}
