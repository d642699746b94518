import * as Print from 'expo-print';

export interface PrintService {
  /** Returns the URI of a randomly named US Letter PDF in the cache directory. */
  printToPdf(html: string): Promise<string>;
}

const LETTER_SIZE_POINTS = { width: 612, height: 792 };
const MARGIN_POINTS = 36;

export const devicePrint: PrintService = {
  async printToPdf(html) {
    // Only iOS reads `margins`. Android reads the HTML's @page rule.
    const margins = {
      top: MARGIN_POINTS,
      right: MARGIN_POINTS,
      bottom: MARGIN_POINTS,
      left: MARGIN_POINTS,
    };
    return (await Print.printToFileAsync({ html, ...LETTER_SIZE_POINTS, margins })).uri;
  },
};
