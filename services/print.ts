import * as Print from 'expo-print';
import { Platform } from 'react-native';

export interface PrintService {
  /**
   * Returns the URI of a randomly named US Letter PDF in the cache directory. `html` declares
   * `@page { margin: 0.5in }` and a fluid width: a page is 720 CSS pixels on Android and 675 on iOS.
   */
  printToPdf(html: string): Promise<string>;
}

const LETTER_SIZE_POINTS = { width: 612, height: 792 };
const IOS_MARGINS_POINTS = { top: 36, right: 36, bottom: 36, left: 36 };

export const devicePrint: PrintService = {
  async printToPdf(html) {
    const options = Platform.OS === 'ios' ? buildIosOptions(html) : buildAndroidOptions(html);
    return (await Print.printToFileAsync({ ...LETTER_SIZE_POINTS, ...options })).uri;
  },
};

/** Some WebKit versions ignore the @page margin. The others would apply it inside `margins`. */
function buildIosOptions(html: string): Print.FilePrintOptions {
  return { html: `${html}<style>@page { margin: 0 }</style>`, margins: IOS_MARGINS_POINTS };
}

/** Without `textZoom`, the WebView scales the text by the phone's font size setting. */
function buildAndroidOptions(html: string): Print.FilePrintOptions {
  return { html, textZoom: 100 };
}
