import type { ExportDocument } from '@cuebook/core/export/documentModel';
import type { FrameImages } from '@cuebook/core/export/exportInput';
import { PAGE_MARGIN_POINTS, PAPER_SIZES, type ExportOptions } from '@cuebook/core/export/options';
import {
  AlignmentType,
  Document,
  Footer,
  HeadingLevel,
  Packer,
  PageNumber,
  Paragraph,
  TextRun,
} from 'docx';
import { createParagraph, createWordElements } from './wordBlocks';
import { createWordRuns } from './wordRuns';
import { TWIPS_PER_POINT, WORD_NUMBERING, WORD_STYLES } from './wordStyles';

/** `images` is keyed by the `source` of the document's figures. */
export function writeWordFile(
  { title, language, blocks }: ExportDocument,
  images: FrameImages,
  paperSize: ExportOptions['paperSize'],
): Promise<Uint8Array> {
  const width = PAPER_SIZES[paperSize].width * TWIPS_PER_POINT;
  const height = PAPER_SIZES[paperSize].height * TWIPS_PER_POINT;
  const margin = PAGE_MARGIN_POINTS * TWIPS_PER_POINT;
  const titleParagraph = createParagraph(language, {
    heading: HeadingLevel.TITLE,
    children: createWordRuns([{ text: title }], language),
  });
  const pageNumber = new Paragraph({
    style: 'Footer',
    alignment: AlignmentType.CENTER,
    children: [new TextRun({ children: [PageNumber.CURRENT] })],
  });
  const body = createWordElements(blocks, { language, images, widthTwips: width - 2 * margin });
  return Packer.toBuffer(
    new Document({
      title,
      creator: 'Cuebook',
      lastModifiedBy: 'Cuebook',
      styles: WORD_STYLES,
      numbering: WORD_NUMBERING,
      sections: [
        {
          properties: {
            page: {
              size: { width, height },
              margin: {
                top: margin,
                right: margin,
                bottom: margin,
                left: margin,
                footer: margin / 2,
              },
            },
          },
          footers: { default: new Footer({ children: [pageNumber] }) },
          children: [titleParagraph, ...body],
        },
      ],
    }),
  );
}
