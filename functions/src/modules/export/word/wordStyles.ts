import { DOCUMENT_COLORS as colors } from '@cuebook/core/export/palette';
import {
  BorderStyle,
  LevelFormat,
  LineRuleType,
  ShadingType,
  type IBorderOptions,
  type INumberingOptions,
  type IStylesOptions,
} from 'docx';

// Word measures distances in twips, font sizes in half points and borders in eighths of a point.
export const TWIPS_PER_POINT = 20;

/** The column of timestamps before the transcript's text. */
export const GUTTER_TWIPS = 900;
export const LIST_INDENT_TWIPS = 340;
export const LIST_LEVEL_COUNT = 6;
export const BULLET_LIST = 'bullets';

const FONTS = { ascii: 'Calibri', hAnsi: 'Calibri', cs: 'Arial' };

function createBorder(color: string, size: number, space: number): IBorderOptions {
  return { style: BorderStyle.SINGLE, color, size, space };
}

export const WORD_STYLES: IStylesOptions = {
  default: {
    document: {
      run: { font: FONTS, size: 21, color: colors.text },
      paragraph: { spacing: { after: 120, line: 264, lineRule: LineRuleType.AUTO } },
    },
    title: {
      run: { size: 52, bold: true },
      paragraph: {
        spacing: { after: 120 },
        border: { top: createBorder(colors.accent, 24, 12) },
      },
    },
    heading1: {
      run: { size: 32, bold: true },
      paragraph: {
        outlineLevel: 0,
        keepNext: true,
        spacing: { before: 440, after: 160 },
        border: { bottom: createBorder(colors.border, 6, 4) },
      },
    },
    heading2: {
      run: { size: 25, bold: true },
      paragraph: { outlineLevel: 1, keepNext: true, spacing: { before: 320, after: 100 } },
    },
    listParagraph: { paragraph: { keepLines: true, spacing: { after: 70 } } },
    hyperlink: { run: { color: colors.accent } },
  },
  characterStyles: [
    { id: 'Timestamp', name: 'Timestamp', run: { color: colors.accent, size: 18, bold: true } },
    { id: 'Detail', name: 'Detail', run: { color: colors.textTertiary, size: 19 } },
  ],
  paragraphStyles: [
    { id: 'Normal', name: 'Normal', quickFormat: true },
    {
      id: 'Subtitle',
      name: 'Subtitle',
      basedOn: 'Normal',
      run: { color: colors.textTertiary, size: 20 },
      paragraph: { spacing: { after: 20 } },
    },
    {
      id: 'Quote',
      name: 'Quote',
      basedOn: 'Normal',
      paragraph: {
        keepLines: true,
        indent: { left: 140, right: 140 },
        shading: { type: ShadingType.CLEAR, fill: colors.quoteBackground },
        border: Object.fromEntries(
          ['top', 'left', 'bottom', 'right'].map((side) => [
            side,
            createBorder(colors.quoteBackground, 4, 6),
          ]),
        ),
      },
    },
    {
      id: 'Caption',
      name: 'caption',
      basedOn: 'Normal',
      run: { color: colors.textTertiary, size: 18 },
    },
    {
      id: 'Transcript',
      name: 'Transcript',
      basedOn: 'Normal',
      paragraph: { keepLines: true, indent: { left: GUTTER_TWIPS, hanging: GUTTER_TWIPS } },
    },
    {
      id: 'Translation',
      name: 'Translation',
      basedOn: 'Normal',
      run: { color: colors.textTertiary },
      paragraph: { keepLines: true },
    },
    {
      id: 'Footer',
      name: 'footer',
      basedOn: 'Normal',
      run: { color: colors.textTertiary, size: 17 },
      paragraph: { spacing: { before: 240, after: 0 } },
    },
  ],
};

export const WORD_NUMBERING: INumberingOptions = {
  config: [
    {
      reference: BULLET_LIST,
      levels: Array.from({ length: LIST_LEVEL_COUNT }, (_, level) => ({
        level,
        format: LevelFormat.BULLET,
        text: level === 0 ? '•' : '–',
        style: {
          run: { color: colors.accent },
          paragraph: {
            indent: { left: LIST_INDENT_TWIPS * (level + 1), hanging: LIST_INDENT_TWIPS },
          },
        },
      })),
    },
  ],
};
