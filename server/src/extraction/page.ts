/** The width of US Letter. Every page is scaled so that its shorter edge has this length. */
export const PAGE_SHORT_EDGE_POINTS = 612;
/** Below this OCR confidence, a misread character is likely enough to ask for a check. */
export const MIN_TRUSTED_OCR_CONFIDENCE = 0.8;

/** In points, from the top left corner of the upright page. */
export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** The box spans the font's full height, whichever letters the word has. */
export interface Word extends Box {
  text: string;
  /** The OCR engine's confidence from 0 to 1, and 1 for a PDF text layer. */
  confidence: number;
}

/** The output of the first stage and the input of the second. */
export interface Page {
  source: 'text' | 'ocr';
  words: Word[];
}
