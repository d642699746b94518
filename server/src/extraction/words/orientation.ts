import { sumValues } from '../collections';
import { type GrayImage, rotateImage, transformImage } from './grayImage';
import { estimateSkew, listInkCorners, straightenImage } from './skew';
import { removeTableGraphics } from './tableGraphics';
import { recognizeWords } from './tesseract';

const TILE_WIDTH_PIXELS = 450;
const TILE_HEIGHT_PIXELS = 150;
/** By density of ink. Several tiles are sampled, because one may hold a logo or a QR code. */
const SAMPLED_TILE_RANKS = [1, 4, 9];
/** Upside-down and sideways text stays well below this share of confidently read characters. */
const UPRIGHT_LEGIBILITY = 0.4;
/** Keeps one lucky word in an almost empty sample from deciding the orientation. */
const MIN_SAMPLE_CHARACTER_COUNT = 25;

/** Returns the page upright, straight and without table graphics, trying likely rotations first. */
export async function orientPage(image: GrayImage): Promise<GrayImage> {
  const axes = [image, await rotateImage(image, 90)]
    .map((axisImage) => ({ axisImage, contrast: estimateSkew(axisImage).contrast }))
    .sort((a, b) => b.contrast - a.contrast);
  let best = { image, legibility: -1 };
  for (const { axisImage } of axes) {
    const cleanImage = removeTableGraphics(await straightenImage(axisImage));
    for (const degrees of [0, 180]) {
      const candidate = degrees === 0 ? cleanImage : await rotateImage(cleanImage, degrees);
      const legibility = await measureLegibility(candidate);
      if (legibility >= UPRIGHT_LEGIBILITY) return candidate;
      if (legibility > best.legibility) best = { image: candidate, legibility };
    }
  }
  return best.image;
}

async function measureLegibility(image: GrayImage): Promise<number> {
  const words = await recognizeWords(await createSample(image));
  const legibleWords = words.filter((word) => word.confidence > 0.75 && /\w{3}/.test(word.text));
  const characterCount = sumValues(words.map((word) => word.text.length));
  const legibleCount = sumValues(legibleWords.map((word) => word.text.length));
  return legibleCount / Math.max(characterCount, MIN_SAMPLE_CHARACTER_COUNT);
}

/** Stacks a few tiles of the page into one small image. */
async function createSample(image: GrayImage): Promise<GrayImage> {
  const width = Math.min(TILE_WIDTH_PIXELS, image.width);
  const height = Math.min(TILE_HEIGHT_PIXELS, image.height);
  const cornersByTile = Map.groupBy(
    listInkCorners(image),
    ({ x, y }) => `${Math.floor(x / width)},${Math.floor(y / height)}`,
  );
  const rankedTiles = [...cornersByTile.values()].sort((a, b) => b.length - a.length);
  const tiles = await Promise.all(
    SAMPLED_TILE_RANKS.map((rank) => {
      const { x, y } = rankedTiles[rank % rankedTiles.length]?.[0] ?? { x: 0, y: 0 };
      const left = Math.min(x - (x % width), image.width - width);
      const top = Math.min(y - (y % height), image.height - height);
      return transformImage(image, (pipeline) => pipeline.extract({ left, top, width, height }));
    }),
  );
  return {
    pixels: Buffer.concat(tiles.map((tile) => tile.pixels)),
    width,
    height: height * tiles.length,
  };
}
