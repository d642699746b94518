import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

import Tesseract from 'tesseract.js';

import type { Word } from '../page';
import { encodePgm, type GrayImage } from './grayImage';

const LANGUAGE_PACKAGE = createRequire(import.meta.url).resolve('@tesseract.js-data/eng');
const DESCENT_RATIO = 0.2;

let enginePromise: Promise<Tesseract.Worker> | undefined;

/** Returns words whose boxes are in pixels. */
export function recognizeWords(image: GrayImage): Promise<Word[]> {
  return runEngine(image, Tesseract.PSM.SPARSE_TEXT);
}

/** Reads the whole image as one line, without page segmentation. */
export function recognizeLine(image: GrayImage): Promise<Word[]> {
  return runEngine(image, Tesseract.PSM.SINGLE_LINE);
}

/** The engine starts on first use and stays loaded. */
async function runEngine(image: GrayImage, segmentationMode: Tesseract.PSM): Promise<Word[]> {
  enginePromise ??= startEngine();
  const engine = await enginePromise;
  const options: Partial<Tesseract.RecognizeOptions & Tesseract.WorkerParams> = {
    tessedit_pageseg_mode: segmentationMode,
  };
  const { data } = await engine.recognize(encodePgm(image), options, { text: false, blocks: true });
  return (data.blocks ?? [])
    .flatMap((block) => block.paragraphs)
    .flatMap((paragraph) => paragraph.lines)
    .flatMap(convertLine);
}

async function startEngine(): Promise<Tesseract.Worker> {
  const engine = await Tesseract.createWorker('eng', Tesseract.OEM.LSTM_ONLY, {
    // A local langPath prevents a download, and cacheMethod prevents a copy in the working directory.
    langPath: join(dirname(LANGUAGE_PACKAGE), '4.0.0_best_int'),
    cacheMethod: 'none',
  });
  await engine.setParameters({
    user_defined_dpi: '270',
    // removeTableGraphics has already inverted light text.
    tessedit_do_invert: '0',
    debug_file: '/dev/null',
  });
  return engine;
}

/** A word's own box depends on its letters, so the height comes from its line. */
function convertLine({ words, baseline, rowAttributes, bbox: lineBox }: Tesseract.Line): Word[] {
  const slope = (baseline.y1 - baseline.y0) / Math.max(1, baseline.x1 - baseline.x0);
  const height = Math.min(rowAttributes.rowHeight, (lineBox.y1 - lineBox.y0) * 1.35);
  return words.map(({ text, bbox, confidence }, index) => {
    const bottom = baseline.y0 + slope * (bbox.x0 - baseline.x0) + height * DESCENT_RATIO;
    // Tesseract sometimes extends a box over the words that follow it.
    const right = Math.min(bbox.x1, words[index + 1]?.bbox.x0 ?? Infinity);
    return {
      text,
      left: bbox.x0,
      top: bottom - height,
      right,
      bottom,
      confidence: confidence / 100,
    };
  });
}
