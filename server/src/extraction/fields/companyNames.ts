import { getHeight } from '../layout/geometry';
import type { Segment } from '../layout/segments';
import { createSpan, type Span } from '../layout/spans';
import {
  COMPANY_WORDS,
  FORM_WORDS,
  INDUSTRY_WORDS,
  AMBIGUOUS_NAME_WORDS,
  LEGAL_SUFFIXES,
  TAGLINES,
} from '../vocabulary/companies';
import { FUNCTION_WORDS } from '../vocabulary/general';

interface Token {
  text: string;
  start: number;
}

const MAX_NAME_WORD_COUNT = 7;
const MAX_NAME_LENGTH = 80;
const NAME_TOKEN = /^(?:&|[a-z]?\p{Lu}[\p{L}\d&.'-]*|\d{1,3}\p{Lu}\p{L}*),?$/u;

/** Returns every run of capitalized words that could be the name of a company. */
export function findCompanyNames(segments: Segment[]): Span[] {
  return segments.flatMap((segment) =>
    splitIntoRuns(segment)
      .map(trimRun)
      .filter((run) => run.length <= MAX_NAME_WORD_COUNT && run.some(isDistinctive))
      .map((run) => appendWrappedEnding(createNameSpan(segment, run)))
      .filter(({ text }) => text.length >= 3 && text.length <= MAX_NAME_LENGTH),
  );
}

export function hasCompanyEnding(text: string): boolean {
  return [LEGAL_SUFFIXES, INDUSTRY_WORDS, COMPANY_WORDS].some((terms) => terms.atEnd.test(text));
}

function splitIntoRuns(segment: Segment): Token[][] {
  const tokens = [...segment.text.matchAll(/[^\s()":;*!]+|[()":;*!]/g)].map((match) => ({
    text: match[0],
    start: match.index,
  }));
  if (isNameLine(segment, tokens)) return [tokens];
  const runs: Token[][] = [[]];
  for (const [index, token] of tokens.entries()) {
    if (isNameToken(token)) runs.at(-1)?.push(token);
    else runs.push([]);
    if (endsName(token, tokens[index + 1])) runs.push([]);
  }
  return runs.filter((run) => run.length > 0);
}

/** A line that is only a name can hold common words: `All Points Dispatch of Ohio, LLC`. */
function isNameLine({ text }: Segment, tokens: Token[]): boolean {
  return (
    hasCompanyEnding(text) &&
    tokens.some((token) => isNameToken(token) && isDistinctive(token)) &&
    tokens.every((token) => isNameToken(token) || AMBIGUOUS_NAME_WORDS.whole.test(token.text)) &&
    tokens.slice(0, -1).every((token, index) => !endsName(token, tokens[index + 1]))
  );
}

function isNameToken({ text }: Token): boolean {
  if (!NAME_TOKEN.test(text) || /\w{2}\.[a-z]{2}/i.test(text)) return false;
  return !FUNCTION_WORDS.whole.test(text) && !FORM_WORDS.whole.test(text);
}

/** A comma, a full stop or a legal suffix ends a name, unless a legal suffix follows. */
function endsName(token: Token, nextToken: Token | undefined): boolean {
  if (nextToken && LEGAL_SUFFIXES.whole.test(nextToken.text)) return false;
  return /,$|\w{3}\.$|'s$/i.test(token.text) || LEGAL_SUFFIXES.whole.test(token.text);
}

/** Drops the words after the name's ending, as in `ACME LOGISTICS RESERVES`. */
function trimRun(run: Token[]): Token[] {
  const lastIndex = run.findLastIndex((token, index) =>
    hasCompanyEnding(`${run[index - 1]?.text ?? ''} ${token.text}`),
  );
  return lastIndex > 0 ? run.slice(0, lastIndex + 1) : run;
}

function isDistinctive({ text }: Token): boolean {
  return text !== '&' && !hasCompanyEnding(text);
}

function createNameSpan(segment: Segment, run: Token[]): Span {
  const start = run[0]?.start ?? 0;
  const text = run.map((token) => token.text).join(' ');
  const name = text.replace(/(?:'s|,|(?<!\b(?:inc|co|corp|ltd|\w))\.)+$/i, '');
  return createSpan(segment, start, start + name.length);
}

/** A logo or a narrow cell puts `Logistics LLC` on a line of its own. */
function appendWrappedEnding(name: Span): Span {
  const { below } = name.segment.neighbors;
  if (!below || /\w/.test(name.textAfter) || LEGAL_SUFFIXES.atEnd.test(name.text)) return name;
  const isEnding =
    below.words.every(({ text }) => hasCompanyEnding(text)) && !TAGLINES.whole.test(below.text);
  const isAdjacent = below.top - name.bottom < getHeight(name) * 0.7;
  return isEnding && isAdjacent ? { ...name, text: `${name.text} ${below.text}` } : name;
}
