import type { Word } from '../page';

/** A string as a PDF draws it: anything from one glyph to a whole line. */
export interface TextFragment {
  text: string;
  left: number;
  baseline: number;
  width: number;
  fontSize: number;
}

const ASCENT_RATIO = 0.8;
/** A space is about 0.25 of the font size, and kerning is far less. */
const MAX_GLYPH_GAP_RATIO = 0.13;
const MAX_GLYPH_OVERLAP_RATIO = 0.3;
const BASELINE_TOLERANCE_POINTS = 1;
const OVERPRINT_TOLERANCE_POINTS = 0.9;

/** Splits fragments at spaces, and joins the pieces that touch, in whatever order they were drawn. */
export function assembleWords(fragments: TextFragment[]): Word[] {
  const pieces = fragments.flatMap(splitFragment).sort((a, b) => a.bottom - b.bottom);
  const rows: Word[][] = [];
  for (const piece of pieces) {
    const row = rows.at(-1);
    if (row?.[0] && piece.bottom - row[0].bottom <= BASELINE_TOLERANCE_POINTS) row.push(piece);
    else rows.push([piece]);
  }
  return rows.flatMap((row) => joinPieces(removeOverprints(row.sort((a, b) => a.left - b.left))));
}

function splitFragment({ text, left, baseline, width, fontSize }: TextFragment): Word[] {
  const offsets = [0];
  for (const character of text.split('')) {
    offsets.push((offsets.at(-1) ?? 0) + estimateGlyphWidth(character));
  }
  const scale = width / (offsets.at(-1) ?? 1);
  // pdf.js puts a space between the letters of a tracked heading: "P I C K U P".
  const isTracked = /^(?:\S ){2,}\S$/.test(text.trim());
  return [...text.matchAll(isTracked ? /\S.*\S/g : /\S+/g)].map((match) => ({
    text: match[0].replaceAll(' ', ''),
    left: left + (offsets[match.index] ?? 0) * scale,
    right: left + (offsets[match.index + match[0].length] ?? 0) * scale,
    top: baseline - fontSize * ASCENT_RATIO,
    bottom: baseline + fontSize * (1 - ASCENT_RATIO),
    confidence: 1,
  }));
}

/** pdf.js reports only a fragment's total width, which is shared out by typical glyph widths. */
function estimateGlyphWidth(character: string): number {
  if (/[ .,:;'|!/()ijlftrI-]/.test(character)) return 0.3;
  return /[A-Zmw@]/.test(character) ? 0.7 : 0.55;
}

/** Some generators simulate bold by drawing the same text twice, slightly offset. */
function removeOverprints(row: Word[]): Word[] {
  return row.filter((piece, index) => {
    const previous = row[index - 1];
    return previous?.text !== piece.text || piece.left - previous.left > OVERPRINT_TOLERANCE_POINTS;
  });
}

function joinPieces(row: Word[]): Word[] {
  const words: Word[] = [];
  for (const piece of row) {
    const word = words.at(-1);
    if (word && isContinuation(word, piece)) {
      word.text += piece.text;
      word.right = piece.right;
    } else {
      words.push({ ...piece });
    }
  }
  return words;
}

function isContinuation(word: Word, piece: Word): boolean {
  const gapRatio = (piece.left - word.right) / (piece.bottom - piece.top);
  return gapRatio < MAX_GLYPH_GAP_RATIO && gapRatio > -MAX_GLYPH_OVERLAP_RATIO;
}
