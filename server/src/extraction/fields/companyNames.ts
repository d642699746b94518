import { getHeight, getHorizontalGap } from '../layout/geometry';
import { listNeighbors, type Segment } from '../layout/segments';
import { createSpan, isInLetterhead, type Span } from '../layout/spans';
import { STREET_START } from '../vocabulary/addresses';
import {
  AMBIGUOUS_NAME_WORDS,
  BILL_TO_LABELS,
  COMPANY_WORDS,
  FORM_WORDS,
  INDUSTRY_WORDS,
  LEGAL_SUFFIXES,
  NAME_INTRODUCTIONS,
  TAGLINES,
} from '../vocabulary/companies';
import { FUNCTION_WORDS, RATE_CONFIRMATION_TITLES } from '../vocabulary/general';

interface Token {
  text: string;
  start: number;
}

const MAX_NAME_WORD_COUNT = 7;
const MAX_NAME_LENGTH = 80;
const NAME_TOKEN = /^(?:&|[a-z]?\p{Lu}[\p{L}\d&+.'-]*|\d{1,3}\p{Lu}\p{L}*),?$/u;
const NUMERAL_TOKEN = /^\d{1,3}[a-z]*$/;

/** Returns every run of capitalized words that could be the name of a company. */
export function findCompanyNames(segments: Segment[]): Span[] {
  const lineNames = segments.filter(isNameLine).map(({ text }) => trimName(text));
  return segments
    .flatMap((segment) => findSegmentNames(segment, lineNames))
    .map(appendWrappedEnding)
    .filter(({ text }) => text.length >= 3 && text.length <= MAX_NAME_LENGTH);
}

export function isAboveStreet(segment: Segment): boolean {
  return listNeighbors(segment, 'below', 2).some(({ text }) => STREET_START.test(text));
}

export function hasCompanyEnding(text: string): boolean {
  return [LEGAL_SUFFIXES, INDUSTRY_WORDS, COMPANY_WORDS].some((terms) => terms.atEnd.test(text));
}

/** A name that has a line of its own is also recognized in a sentence, with its common words. */
function findSegmentNames(segment: Segment, lineNames: string[]): Span[] {
  if (isNameLine(segment)) return [createSpan(segment, 0, trimName(segment.text).length)];
  const runNames = splitIntoRuns(listTokens(segment))
    .map(trimRun)
    .filter((run) => run.length <= MAX_NAME_WORD_COUNT && run.some(isDistinctive))
    .map((run) => createNameSpan(segment, run));
  const lineName = lineNames.find(
    (name) => segment.text.includes(name) && !runNames.some(({ text }) => text.includes(name)),
  );
  if (!lineName) return runNames;
  const start = segment.text.indexOf(lineName);
  const mention = createSpan(segment, start, start + lineName.length);
  return [mention, ...runNames.filter((name) => getHorizontalGap(name, mention) > 0)];
}

function listTokens({ text }: Segment): Token[] {
  return [...text.matchAll(/[^\s()":;*!]+|[()":;*!]/g)].map((match) => ({
    text: match[0],
    start: match.index,
  }));
}

function splitIntoRuns(tokens: Token[]): Token[][] {
  const runs: Token[][] = [[]];
  for (const [index, token] of tokens.entries()) {
    if (isNameToken(token)) runs.at(-1)?.push(token);
    else runs.push([]);
    if (endsName(token, tokens[index + 1])) runs.push([]);
  }
  return runs.filter((run) => run.length > 0);
}

/** A line that is only a name can hold common words: `All Points Dispatch of Ohio, LLC`. */
function isNameLine(segment: Segment): boolean {
  const tokens = listTokens(segment);
  if (!hasCompanyEnding(segment.text) || tokens.length > MAX_NAME_WORD_COUNT) return false;
  if (tokens.slice(0, -1).some((token, index) => endsName(token, tokens[index + 1]))) return false;
  const hasOnlyNameWords =
    tokens.some((token) => isNameToken(token) && isDistinctive(token)) &&
    tokens.every((token) => isNameToken(token) || AMBIGUOUS_NAME_WORDS.whole.test(token.text));
  return hasOnlyNameWords || isNameByContext(segment, tokens);
}

/** Only its position or a legal suffix shows that `First Call Logistics` is not an instruction. */
function isNameByContext(segment: Segment, tokens: Token[]): boolean {
  const { text } = segment;
  const hasLabel =
    NAME_INTRODUCTIONS.atStart.test(text) ||
    BILL_TO_LABELS.anywhere.test(text) ||
    RATE_CONFIRMATION_TITLES.anywhere.test(text);
  const isTitleCase = tokens.every(
    (token) => NAME_TOKEN.test(token.text) || NUMERAL_TOKEN.test(token.text),
  );
  if (hasLabel || !isTitleCase || !tokens.some(isDistinctive)) return false;
  return LEGAL_SUFFIXES.atEnd.test(text) || (isInLetterhead(segment) && isAboveStreet(segment));
}

function isNameToken({ text }: Token): boolean {
  if (!NAME_TOKEN.test(text) || /\w{2}\.[a-z]{2}/i.test(text)) return false;
  return !FUNCTION_WORDS.whole.test(text) && !FORM_WORDS.whole.test(text);
}

/** A comma, a full stop or a legal suffix ends a name, unless a legal suffix follows. */
function endsName(token: Token, nextToken: Token | undefined): boolean {
  if (nextToken && LEGAL_SUFFIXES.whole.test(nextToken.text)) return false;
  if (/'s$/i.test(token.text)) return !hasCompanyEnding(nextToken?.text ?? '');
  return /,$|\w{3}\.$/.test(token.text) || LEGAL_SUFFIXES.whole.test(token.text);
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
  return createSpan(segment, start, start + trimName(text).length);
}

/** Removes a possessive and the punctuation of a sentence, but not the period of `Inc.`. */
function trimName(text: string): string {
  return text.replace(/(?:'s|,|(?<!\b(?:inc|co|corp|ltd|\w))\.)+$/i, '');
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
