import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { INK_THRESHOLD } from './grayImage';
import { removeTableGraphics } from './tableGraphics';

const EDGE_PIXELS = 300;
const MAX_SPECK_PIXEL_COUNT = 16;

async function drawStrokes(svgPath) {
  const svg = `<svg width="${EDGE_PIXELS}" height="${EDGE_PIXELS}"><path d="${svgPath}" fill="none" stroke="black" stroke-width="4"/></svg>`;
  const pipeline = sharp(Buffer.from(svg)).flatten({ background: 'white' }).grayscale();
  return { pixels: await pipeline.raw().toBuffer(), width: EDGE_PIXELS, height: EDGE_PIXELS };
}

function countInkPixels({ pixels }) {
  return pixels.filter((level) => level < INK_THRESHOLD).length;
}

describe('removeTableGraphics', () => {
  it.each([
    ['a grid of short rows', 'M20 50H280 M20 110H280 M20 170H280 M150 30V190'],
    ['a table of one row', 'M20 100H280 M20 160H280 M150 100V160'],
    ['a vertical rule that perspective has tilted', 'M145 20L155 280'],
  ])('erases %s', async (_description, svgPath) => {
    const image = await drawStrokes(svgPath);

    expect(countInkPixels(removeTableGraphics(image))).toBeLessThan(MAX_SPECK_PIXEL_COUNT);
  });

  it('keeps a large letter between two rules', async () => {
    const letterPath = 'M130 110V170H160';
    const image = await drawStrokes(`M20 100H280 M20 180H280 ${letterPath}`);

    const inkCount = countInkPixels(removeTableGraphics(image));

    expect(inkCount).toBe(countInkPixels(await drawStrokes(letterPath)));
  });
});
