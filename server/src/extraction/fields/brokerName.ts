import { splitWords } from '../../stops/zipTable';
import { findMaximum, getQuantile, sumValues } from '../collections';
import { getHeight } from '../layout/geometry';
import type { Segment } from '../layout/segments';
import {
  getLeftLabel,
  getUpperLabel,
  isInLetterhead,
  type Span,
  startsSegment,
} from '../layout/spans';
import {
  BILL_TO_LABELS,
  BROKER_DEFINITIONS,
  BROKER_LABELS,
  INDUSTRY_WORDS,
  LEGAL_SUFFIXES,
  OTHER_COMPANY_LABELS,
  VENDOR_WORDS,
} from '../vocabulary/companies';
import type { TermPatterns } from '../vocabulary/terms';
import { findCompanyNames, hasCompanyEnding } from './companyNames';
import { listDomainNames } from './emails';
import { CONFIDENCE, type Field, type ParseContext } from './field';
import { compactText, isSameCompany, removeLegalSuffix } from './similarity';
import type { StopBlock } from './stops';

interface DocumentFacts {
  domainNames: string[];
  namesByKey: Map<string, Span[]>;
  medianHeight: number;
}

interface Candidate extends Span {
  score: number;
}

const MIN_SCORE = 4.5;
const MIN_LIKELY_SCORE = 6.5;
const MIN_CONFIRMED_SCORE = 9;
const MIN_SCORE_MARGIN = 2;
const LARGE_TEXT_RATIO = 1.25;

/** The broker is seldom labeled, so each name is scored by several independent signs. */
export function findBrokerName(
  segments: Segment[],
  stops: StopBlock[],
  carrier: ParseContext['carrier'],
  isBillOfLading: boolean,
): Field<string> | null {
  const names = findCompanyNames(segments).filter((name) => !isOtherCompany(name, stops, carrier));
  const facts = {
    domainNames: listDomainNames(segments, carrier),
    namesByKey: Map.groupBy(names, getNameKey),
    medianHeight: getQuantile(segments.map(getHeight), 0.5),
  };
  const candidates = names
    // The letterhead of a bill of lading is usually the shipper's.
    .filter(
      (name) => !isBillOfLading || isLabeledBroker(name) || INDUSTRY_WORDS.anywhere.test(name.text),
    )
    .map((name) => ({ ...name, score: scoreName(name, facts) }))
    .filter(({ score }) => score >= MIN_SCORE);
  const best = findMaximum(candidates, ({ score, legibility }) => score + legibility);
  if (best) return { value: formatName(best), confidence: rateCandidate(best, candidates) };
  const [domainName] = facts.domainNames;
  if (!domainName || isBillOfLading) return null;
  return { value: domainName.toUpperCase(), confidence: CONFIDENCE.doubtful };
}

function isOtherCompany(name: Span, stops: StopBlock[], carrier: ParseContext['carrier']): boolean {
  return (
    isSameCompany(name.text, carrier.name) ||
    compactText(carrier.name).includes(compactText(name.text)) ||
    hasLabel(name, OTHER_COMPANY_LABELS) ||
    VENDOR_WORDS.anywhere.test(name.text) ||
    /^\d+ $/.test(name.textBefore) ||
    (!isLabeledBroker(name) && stops.some((stop) => isFacility(name, stop)))
  );
}

function isFacility(name: Span, { address }: StopBlock): boolean {
  return (
    address.lines.includes(name.segment) || isSameCompany(name.text, address.facilityName ?? '')
  );
}

function hasLabel(name: Span, terms: TermPatterns): boolean {
  const leftLabel = getLeftLabel(name);
  if (terms.atEnd.test(leftLabel)) return true;
  return !leftLabel.endsWith(':') && terms.atEnd.test(getUpperLabel(name));
}

/** `Broker:` often introduces a person, so it counts only before a company's name. */
function isLabeledBroker(name: Span): boolean {
  if (hasLabel(name, BILL_TO_LABELS) && !name.segment.isProse) return true;
  if (!hasCompanyEnding(name.text)) return false;
  return (
    hasLabel(name, BILL_TO_LABELS) ||
    hasLabel(name, BROKER_LABELS) ||
    BROKER_DEFINITIONS.atStart.test(name.textAfter)
  );
}

/** The leading words, which the long and the short form of a name share. */
function getNameKey({ text }: Span): string {
  return splitWords(text).reduce((key, word) => (key.length < 3 ? key + word : key), '');
}

function scoreName(name: Span, { domainNames, namesByKey, medianHeight }: DocumentFacts): number {
  const isLetterhead = isInLetterhead(name) && startsSegment(name);
  const identityScore = sumValues([
    isLabeledBroker(name) ? 4 : 0,
    domainNames.some((domainName) => matchesDomain(name, domainName)) ? 3 : 0,
    INDUSTRY_WORDS.anywhere.test(name.text) ? 1.5 : 0,
    hasCompanyEnding(name.text) ? 1 : 0,
    LEGAL_SUFFIXES.atEnd.test(name.text) ? 1.5 : 0,
    isLetterhead ? 1.5 : 0,
  ]);
  if (identityScore === 0) return 0;
  const relatedNames = namesByKey.get(getNameKey(name)) ?? [];
  const identicalCount = relatedNames.filter(
    ({ text }) => compactText(text) === compactText(name.text),
  ).length;
  return sumValues([
    identityScore,
    Math.min(2, Math.log2(relatedNames.length)),
    Math.min(0.75, (identicalCount - 1) / 4),
    startsSegment(name) && !/\w/.test(name.textAfter) ? 0.5 : 0,
    isLetterhead && getHeight(name) > medianHeight * LARGE_TEXT_RATIO ? 1 : 0,
  ]);
}

function matchesDomain(name: Span, domainName: string): boolean {
  const words = splitWords(removeLegalSuffix(name.text));
  const initials = words.map((word) => word[0]).join('');
  const key = getNameKey(name);
  if (domainName.startsWith(words.join('')) || words.join('').startsWith(domainName)) return true;
  if (!hasCompanyEnding(name.text)) return false;
  return domainName.includes(key) || (initials.length >= 3 && domainName.startsWith(initials));
}

function rateCandidate(best: Candidate, candidates: Candidate[]): number {
  const hasRival = candidates.some(
    (other) =>
      getNameKey(other) !== getNameKey(best) && best.score - other.score < MIN_SCORE_MARGIN,
  );
  // A name without an ending such as `Logistics` or `LLC` may be only the short form.
  const mayBePartial = !hasCompanyEnding(best.text) && best.segment.isOcr;
  if (hasRival || mayBePartial || best.score < MIN_LIKELY_SCORE) return CONFIDENCE.uncertain;
  const confidence = best.score < MIN_CONFIRMED_SCORE ? CONFIDENCE.likely : CONFIDENCE.confirmed;
  return Math.min(confidence, best.legibility);
}

/** OCR often reads the comma before a legal suffix as a period. */
function formatName({ text, segment }: Span): string {
  return segment.isOcr ? text.replace(/(?<=\w{5})\.(?= )/, ',') : text;
}
