import { type PDFPageProxy, Util } from 'pdfjs-dist/legacy/build/pdf.mjs';
import * as z from 'zod';

import { findMaximum, sumValues } from '../collections';
import { type Page, PAGE_SHORT_EDGE_POINTS } from '../page';
import { assembleWords, type TextFragment } from './fragments';
import { throwCorruptPageError } from './pdfDocument';

type Viewport = ReturnType<PDFPageProxy['getViewport']>;

interface TextItem {
  str: string;
  transform: number[];
  width: number;
}

const MAX_BASELINE_SLOPE = 0.1;
const FORM_FIELD_FONT_POINTS = 9;
// A fax header or an e-signature stamp on a scanned page has fewer words than this.
const MIN_TEXT_PAGE_WORD_COUNT = 25;
const READABLE_WORD = /^\W?(?:[a-z]*[aeiouy][a-z]*|[\d,./:-]+)\W?$/i;

const textFieldSchema = z.object({
  fieldType: z.enum(['Tx', 'Ch']),
  fieldValue: z.string(),
  rect: z.tuple([z.number(), z.number(), z.number(), z.number()]),
});

/** Reads the page in the rotation in which most of its text is upright. */
export async function readTextLayer(page: PDFPageProxy): Promise<Page> {
  const [content, annotations] = await Promise.all([
    page.getTextContent(),
    page.getAnnotations(),
  ]).catch(throwCorruptPageError);
  const items = content.items.filter((item) => 'str' in item);
  const { width, height } = page.getViewport({ scale: 1 });
  const scale = PAGE_SHORT_EDGE_POINTS / Math.min(width, height);
  const readings = [0, 90, 180, 270].map((rotation) => {
    const viewport = page.getViewport({ scale, rotation });
    return { viewport, fragments: items.flatMap((item) => convertTextItem(item, viewport)) };
  });
  const upright = findMaximum(readings, ({ fragments }) =>
    sumValues(fragments.map((fragment) => fragment.text.length)),
  );
  if (!upright) return { source: 'text', words: [] };
  const fieldFragments = annotations.flatMap((field) => convertFormField(field, upright.viewport));
  return { source: 'text', words: assembleWords([...upright.fragments, ...fieldFragments]) };
}

/** False for a scan, and for a font without a Unicode map, whose text is arbitrary symbols. */
export function hasUsableText({ words }: Page): boolean {
  const readableCount = words.filter((word) => READABLE_WORD.test(word.text)).length;
  return words.length >= MIN_TEXT_PAGE_WORD_COUNT && readableCount >= words.length / 2;
}

/** Returns nothing for text that is not upright in `viewport`, such as a diagonal watermark. */
function convertTextItem(item: TextItem, viewport: Viewport): TextFragment[] {
  const matrix: number[] = Util.transform(viewport.transform, item.transform);
  const [scaleX = 0, skewY = 0, , scaleY = 0, left = 0, baseline = 0] = matrix;
  if (scaleX <= 0 || Math.abs(skewY) > scaleX * MAX_BASELINE_SLOPE) return [];
  const width = item.width * viewport.scale;
  return [{ text: item.str, left, baseline, width, fontSize: Math.abs(scaleY) }];
}

/** The values of a fillable form are annotations, which the text layer omits. */
function convertFormField(annotation: unknown, viewport: Viewport): TextFragment[] {
  const field = textFieldSchema.safeParse(annotation).data;
  if (!field) return [];
  const [x1, y1] = viewport.convertToViewportPoint(field.rect[0], field.rect[1]);
  const [x2, y2] = viewport.convertToViewportPoint(field.rect[2], field.rect[3]);
  const lines = field.fieldValue.split(/[\r\n]+/);
  const lineHeight = Math.min(Math.abs(y2 - y1) / lines.length, FORM_FIELD_FONT_POINTS * 2);
  return lines.map((text, lineIndex) => ({
    text,
    left: Math.min(x1, x2) + 2,
    baseline: Math.min(y1, y2) + lineHeight * (lineIndex + 0.75),
    width: Math.min(Math.abs(x2 - x1), (text.length * FORM_FIELD_FONT_POINTS) / 2),
    fontSize: FORM_FIELD_FONT_POINTS,
  }));
}
