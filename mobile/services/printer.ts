import { PAGE_MARGIN_POINTS, PAPER_SIZES, type ExportOptions } from '@cuebook/core/export/options';
import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

export interface Printer {
  printPdf(html: string, paperSize: ExportOptions['paperSize']): Promise<Uint8Array>;
}

/** Only iOS reads this option. Android takes the margins from the document's `@page` rule. */
const MARGINS = {
  top: PAGE_MARGIN_POINTS,
  right: PAGE_MARGIN_POINTS,
  bottom: PAGE_MARGIN_POINTS,
  left: PAGE_MARGIN_POINTS,
};

export const phonePrinter: Printer = {
  async printPdf(html, paperSize) {
    const { uri } = await printToFileAsync({ html, ...PAPER_SIZES[paperSize], margins: MARGINS });
    const file = new File(uri);
    try {
      return await file.bytes();
    } finally {
      // The file is outside the account's cache, so it would remain after sign-out.
      file.delete();
    }
  },
};
