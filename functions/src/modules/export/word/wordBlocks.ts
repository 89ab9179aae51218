import type {
  Block,
  Figure,
  ListItem,
  Passage,
  Row,
  TextBlock,
  Turn,
} from '@cuebook/core/export/documentModel';
import type { FrameImages } from '@cuebook/core/export/exportInput';
import { getTextDirection, type SpokenLanguage } from '@cuebook/core/languages';
import {
  CheckBox,
  HeadingLevel,
  ImageRun,
  LineRuleType,
  Paragraph,
  Tab,
  Table,
  TableBorders,
  TableCell,
  TableLayoutType,
  TableRow,
  TextRun,
  WidthType,
  type IParagraphOptions,
} from 'docx';
import { createWordRuns } from './wordRuns';
import { BULLET_LIST, GUTTER_TWIPS, LIST_INDENT_TWIPS, LIST_LEVEL_COUNT } from './wordStyles';

export interface WordLayout {
  language: SpokenLanguage;
  images: FrameImages;
  /** The width of the page's text area, or of the enclosing cell's. */
  widthTwips: number;
}

type WordElement = Paragraph | Table;

const TWIPS_PER_PIXEL = 15;
const SINGLE_LINE_SPACING = 240;
const MAX_IMAGE_HEIGHT_PIXELS = 300;
const COLUMN_GAP_TWIPS = 280;
const SLIDE_WIDTH_SHARE = 0.42;

const PARAGRAPH_STYLES: Record<TextBlock['type'], string> = {
  paragraph: 'Normal',
  metadata: 'Subtitle',
  quote: 'Quote',
  footer: 'Footer',
};

export function createParagraph(language: SpokenLanguage, options: IParagraphOptions): Paragraph {
  const bidirectional = getTextDirection(language) === 'rtl' || undefined;
  return new Paragraph({ ...options, bidirectional });
}

function createTab(): TextRun {
  return new TextRun({ children: [new Tab()] });
}

function createListItem(item: ListItem, { language }: WordLayout, level: number): Paragraph {
  const runs = createWordRuns(item.runs, language);
  if (item.isChecked === null) {
    return createParagraph(language, {
      children: runs,
      keepNext: item.children.length > 0,
      numbering: { reference: BULLET_LIST, level: Math.min(level, LIST_LEVEL_COUNT - 1) },
    });
  }
  return createParagraph(language, {
    style: 'ListParagraph',
    indent: { left: LIST_INDENT_TWIPS, hanging: LIST_INDENT_TWIPS },
    children: [new CheckBox({ checked: item.isChecked }), createTab(), ...runs],
  });
}

function createList(item: ListItem, layout: WordLayout, level = 0): Paragraph[] {
  return [
    createListItem(item, layout, level),
    ...item.children.flatMap((child) => createList(child, layout, level + 1)),
  ];
}

function createFigure({ image, caption }: Figure, layout: WordLayout): Paragraph[] {
  const { language } = layout;
  const captionParagraph = createParagraph(language, {
    style: 'Caption',
    children: createWordRuns(caption, language),
  });
  const data = image && layout.images.get(image.source);
  if (!data) return [captionParagraph];
  const scale = Math.min(
    layout.widthTwips / TWIPS_PER_PIXEL / image.width,
    MAX_IMAGE_HEIGHT_PIXELS / image.height,
  );
  const imageRun = new ImageRun({
    type: 'jpg',
    data,
    transformation: { width: image.width * scale, height: image.height * scale },
    altText: { name: image.source, description: image.description },
  });
  const spacing = { before: 60, after: 60, line: SINGLE_LINE_SPACING, lineRule: LineRuleType.AUTO };
  return [createParagraph(language, { spacing, children: [imageRun] }), captionParagraph];
}

interface Column {
  widthTwips: number;
  elements: WordElement[];
}

/**
 * A borderless row that stays on one page. The gap is an empty column, because Word and
 * LibreOffice disagree on which cell margin is which in a right-to-left table.
 */
function createColumnPair(layout: WordLayout, first: Column, second: Column): Table {
  const columns = [first, { widthTwips: COLUMN_GAP_TWIPS, elements: [] }, second];
  const cells = columns.map(
    ({ widthTwips, elements }) =>
      new TableCell({ width: { size: widthTwips, type: WidthType.DXA }, children: elements }),
  );
  return new Table({
    layout: TableLayoutType.FIXED,
    borders: TableBorders.NONE,
    margins: { left: 0, right: 0 },
    visuallyRightToLeft: getTextDirection(layout.language) === 'rtl',
    width: { size: layout.widthTwips, type: WidthType.DXA },
    columnWidths: columns.map(({ widthTwips }) => widthTwips),
    rows: [new TableRow({ cantSplit: true, children: cells })],
  });
}

function createRow({ layout: rowLayout, columns }: Row, layout: WordLayout): Table {
  const createColumn = (widthTwips: number, blocks: Block[] = []): Column => ({
    widthTwips,
    elements: createWordElements(blocks, { ...layout, widthTwips }),
  });
  const availableTwips = layout.widthTwips - COLUMN_GAP_TWIPS;
  const figureShare = rowLayout === 'scene' ? SLIDE_WIDTH_SHARE : 0.5;
  const figureColumn = createColumn(Math.round(availableTwips * figureShare), columns[0]);
  const otherColumn = createColumn(availableTwips - figureColumn.widthTwips, columns[1]);
  // A slide follows its text, so that timestamps stay in one column down the page.
  return rowLayout === 'scene'
    ? createColumnPair(layout, otherColumn, figureColumn)
    : createColumnPair(layout, figureColumn, otherColumn);
}

function createTranslation({ language, runs }: Passage, options: IParagraphOptions): Paragraph {
  const children = [...(options.children ?? []), ...createWordRuns(runs, language)];
  return createParagraph(language, { ...options, style: 'Translation', children });
}

function createTurn(turn: Turn, layout: WordLayout): WordElement[] {
  const { passage, translation } = turn;
  const createSpeakerBreak = (): TextRun[] =>
    turn.speaker.length > 0 ? [new TextRun({ break: 1 })] : [];
  const original = createParagraph(passage.language, {
    style: 'Transcript',
    ...(translation && !turn.isSideBySide && { keepNext: true, spacing: { after: 30 } }),
    children: [
      ...createWordRuns(turn.timestamp, passage.language),
      createTab(),
      ...createWordRuns(turn.speaker, passage.language),
      ...createSpeakerBreak(),
      ...createWordRuns(passage.runs, passage.language),
    ],
  });
  if (!translation) return [original];
  if (!turn.isSideBySide) {
    // Indents are logical, so a translation of the opposite direction has the gutter at its end.
    const isOpposite =
      getTextDirection(translation.language) !== getTextDirection(passage.language);
    const indent = isOpposite ? { right: GUTTER_TWIPS } : { left: GUTTER_TWIPS };
    return [original, createTranslation(translation, { indent })];
  }
  const textWidthTwips = Math.round((layout.widthTwips - GUTTER_TWIPS - COLUMN_GAP_TWIPS) / 2);
  const alignedTranslation = createTranslation(translation, { children: createSpeakerBreak() });
  return [
    createColumnPair(
      layout,
      { widthTwips: GUTTER_TWIPS + textWidthTwips, elements: [original] },
      { widthTwips: textWidthTwips, elements: [alignedTranslation] },
    ),
  ];
}

export function createWordElements(blocks: readonly Block[], layout: WordLayout): WordElement[] {
  const { language } = layout;
  return blocks.flatMap((block): WordElement[] => {
    switch (block.type) {
      case 'heading':
        return [
          createParagraph(language, {
            heading: block.level === 1 ? HeadingLevel.HEADING_1 : HeadingLevel.HEADING_2,
            children: createWordRuns(block.runs, language),
          }),
        ];
      case 'listItem':
        return createList(block, layout);
      case 'figure':
        return createFigure(block, layout);
      case 'turn':
        return createTurn(block, layout);
      case 'row':
        return [createRow(block, layout)];
      default:
        return [
          createParagraph(language, {
            style: PARAGRAPH_STYLES[block.type],
            children: createWordRuns(block.runs, language),
          }),
        ];
    }
  });
}
