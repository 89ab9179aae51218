import type { TextRun as DocumentRun } from '@cuebook/core/export/documentModel';
import { DOCUMENT_COLORS, SPEAKER_COLORS } from '@cuebook/core/export/palette';
import type { SpokenLanguage } from '@cuebook/core/languages';
import {
  ExternalHyperlink,
  ShadingType,
  TextRun,
  type IRunOptions,
  type ParagraphChild,
} from 'docx';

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

function createLineRuns(run: DocumentRun, language: SpokenLanguage): TextRun[] {
  return run.text.split('\n').map(
    (text, lineIndex) =>
      new TextRun({
        text,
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
    return run.url ? [new ExternalHyperlink({ link: run.url, children })] : children;
  });
}
