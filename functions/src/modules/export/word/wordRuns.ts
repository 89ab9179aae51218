import type { TextRun as DocumentRun } from '@cuebook/core/export/documentModel';
import { DOCUMENT_COLORS, SPEAKER_COLORS } from '@cuebook/core/export/palette';
import { getTextDirection, type SpokenLanguage } from '@cuebook/core/languages';
import {
  ExternalHyperlink,
  ShadingType,
  TextRun,
  type IRunOptions,
  type ParagraphChild,
} from 'docx';

const RIGHT_TO_LEFT_MARK = '\u200f';
const LEFT_TO_RIGHT_MARK = '\u200e';
const ARABIC_LETTER = /\p{Script=Arabic}/u;

/** Word chooses the proofing language and the font from a separate attribute for each script. */
const SCRIPT_LANGUAGES: Partial<Record<SpokenLanguage, IRunOptions['language']>> = {
  auto: {},
  zh: { eastAsia: 'zh-CN' },
  ja: { eastAsia: 'ja-JP' },
  ko: { eastAsia: 'ko-KR' },
  ar: { bidirectional: 'ar-SA' },
  hi: { bidirectional: 'hi-IN' },
  th: { bidirectional: 'th-TH' },
};

function getCharacterStyle(run: DocumentRun): string | undefined {
  if (run.isTimestamp) return 'Timestamp';
  if (run.url) return 'Hyperlink';
  return run.isMuted ? 'Detail' : undefined;
}

/** In a right-to-left paragraph, the final punctuation of a Latin sentence would move to its start. */
function isolateLatinText(text: string, language: SpokenLanguage): string {
  if (getTextDirection(language) === 'ltr' || ARABIC_LETTER.test(text)) return text;
  return text.replace(/[a-z][.!?](?=\s*$)/i, `$&${LEFT_TO_RIGHT_MARK}`);
}

function createLineRuns(run: DocumentRun, language: SpokenLanguage): TextRun[] {
  return run.text.split('\n').map(
    (text, lineIndex) =>
      new TextRun({
        text: isolateLatinText(text, language),
        break: lineIndex > 0 ? 1 : undefined,
        style: getCharacterStyle(run),
        bold: run.isBold,
        color:
          run.speakerColorIndex === undefined ? undefined : SPEAKER_COLORS[run.speakerColorIndex],
        shading: run.isHighlighted
          ? { type: ShadingType.CLEAR, fill: DOCUMENT_COLORS.highlight }
          : undefined,
        rightToLeft: ARABIC_LETTER.test(text) || undefined,
        language: SCRIPT_LANGUAGES[language] ?? { value: language },
      }),
  );
}

export function createWordRuns(
  runs: readonly DocumentRun[],
  language: SpokenLanguage,
): ParagraphChild[] {
  return runs.flatMap((run): ParagraphChild[] => {
    const children = createLineRuns(run, language);
    if (!run.url) return children;
    const link = new ExternalHyperlink({ link: run.url, children });
    // Without the mark, a timestamp would join a Latin word at the end of an Arabic sentence.
    return run.isTimestamp && getTextDirection(language) === 'rtl'
      ? [new TextRun({ text: RIGHT_TO_LEFT_MARK, rightToLeft: true }), link]
      : [link];
  });
}
