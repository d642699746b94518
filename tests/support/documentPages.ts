import { parseFields } from '../../server/src/extraction/fields/parseFields';
import { buildSegments } from '../../server/src/extraction/layout/segments';

const CHARACTER_WIDTH_POINTS = 6;
const LINE_PITCH_POINTS = 12;
const FONT_SIZE_POINTS = 10;

export const PARSE_CONTEXT = {
  carrier: {
    name: 'Blue Mesa Trucking LLC',
    address: '12 Depot Rd, Pueblo, CO 81003',
    billingEmail: 'billing@bluemesa.test',
    mcNumber: '700123',
    dotNumber: null,
  },
  currentDate: '2027-01-08',
};

/** Lays out `text` as a typewriter would, so that two or more spaces separate columns. */
export function buildPage(text: string, { source = 'text', confidence = 1 } = {}) {
  const words = text.split('\n').flatMap((line, lineIndex) =>
    [...line.matchAll(/\S+/g)].map((match) => ({
      text: match[0],
      left: match.index * CHARACTER_WIDTH_POINTS,
      right: (match.index + match[0].length) * CHARACTER_WIDTH_POINTS,
      top: lineIndex * LINE_PITCH_POINTS,
      bottom: lineIndex * LINE_PITCH_POINTS + FONT_SIZE_POINTS,
      confidence,
    })),
  );
  return { source, words };
}

export function buildTextSegments(text: string, options = {}) {
  return buildSegments([buildPage(text, options)]);
}

export function parsePageTexts(...pageTexts: string[]) {
  return parseFields(
    pageTexts.map((text) => buildPage(text)),
    PARSE_CONTEXT,
  );
}
