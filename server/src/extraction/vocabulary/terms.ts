/** Case-insensitive patterns for one list of terms. All but `anywhere` allow punctuation around it. */
export interface TermPatterns {
  source: string;
  anywhere: RegExp;
  atStart: RegExp;
  atEnd: RegExp;
  whole: RegExp;
}

const WORD_SEPARATOR = String.raw`[ ./_-]{0,3}`;
const NUMBER_SIGN = String.raw`(?:#|no|nbr|num|numbers?|id)`;

/**
 * Compiles comma-separated terms. A space also matches punctuation or nothing, so `pick up` covers
 * `Pickup` and `PICK-UP`. `#` also matches `No`, `Number` and `ID`.
 */
export function compileTerms(termList: string): TermPatterns {
  const alternatives = splitTerms(termList)
    .sort((a, b) => b.length - a.length)
    .map((term) => term.split(' ').join(WORD_SEPARATOR).replaceAll('#', NUMBER_SIGN));
  const source = `(?<![a-z])(?:${alternatives.join('|')})(?:(?<=#)|(?![a-z]))`;
  return {
    source,
    anywhere: new RegExp(source, 'i'),
    atStart: new RegExp(`^\\W*${source}`, 'i'),
    atEnd: new RegExp(`${source}\\W*$`, 'i'),
    whole: new RegExp(`^\\W*${source}\\W*$`, 'i'),
  };
}

export function splitTerms(termList: string): string[] {
  return termList.split(',').map((term) => term.trim());
}
