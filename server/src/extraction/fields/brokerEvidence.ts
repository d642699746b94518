import { splitWords } from '../../stops/zipTable';
import { sumValues } from '../collections';
import { getHeight } from '../layout/geometry';
import {
  getLeftLabel,
  getCaption,
  isInLetterhead,
  type Span,
  startsSegment,
} from '../layout/spans';
import { FACILITY_LABELS } from '../vocabulary/addresses';
import {
  BILL_TO_LABELS,
  BROKER_DEFINITIONS,
  BROKER_LABELS,
  INDUSTRY_WORDS,
  LEGAL_SUFFIXES,
  OTHER_COMPANY_LABELS,
} from '../vocabulary/companies';
import type { TermPatterns } from '../vocabulary/terms';
import { hasCompanyEnding, isAboveStreet } from './companyNames';
import { compactText, isSameCompany, removeLegalSuffix } from './similarity';

export interface DocumentFacts {
  /** The facilities, and the companies that a label identifies as a carrier or a customer. */
  otherPartyNames: string[];
  domainNames: string[];
  namesByKey: Map<string, Span[]>;
  medianHeight: number;
}

const LARGE_TEXT_RATIO = 1.25;

/** Adds up the signs that `name` is the broker. */
export function scoreName(name: Span, facts: DocumentFacts): number {
  const { otherPartyNames, domainNames, namesByKey, medianHeight } = facts;
  const isLetterhead = isInLetterhead(name) && startsSegment(name);
  const identityScore = sumValues([
    isLabeledBroker(name) ? 4 : 0,
    domainNames.some((domainName) => matchesDomain(name, domainName)) ? 3 : 0,
    INDUSTRY_WORDS.anywhere.test(name.text) ? 1.5 : 0,
    hasCompanyEnding(name.text) ? 1 : 0,
    LEGAL_SUFFIXES.atEnd.test(name.text) ? 1.5 : 0,
    isLetterhead ? 1.5 : 0,
    isWholeLine(name) && isAboveStreet(name.segment) ? 1.5 : 0,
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
    isWholeLine(name) ? 0.5 : 0,
    isLetterhead && getHeight(name) > medianHeight * LARGE_TEXT_RATIO ? 1 : 0,
    otherPartyNames.some((other) => isSameCompany(name.text, other)) ? -3 : 0,
  ]);
}

/** The leading words, which the long and the short form of a name share. */
export function getNameKey({ text }: Span): string {
  return splitWords(text).reduce((key, word) => (key.length < 3 ? key + word : key), '');
}

/** `Broker:` often introduces a person, so it counts only before a company's name. */
export function isLabeledBroker(name: Span): boolean {
  // In `Bill to: Acme Foods c/o Summit Logistics`, the second company is the broker.
  if (/^ c\/o /i.test(name.textAfter)) return false;
  if (/ c\/o $/i.test(name.textBefore))
    return hasLabel({ ...name, textBefore: '' }, BILL_TO_LABELS);
  if (hasLabel(name, BILL_TO_LABELS) && !name.segment.isProse) return true;
  if (!hasCompanyEnding(name.text)) return false;
  return (
    hasLabel(name, BILL_TO_LABELS) ||
    hasLabel(name, BROKER_LABELS) ||
    BROKER_DEFINITIONS.atStart.test(name.textAfter)
  );
}

export function isLabeledOtherParty(name: Span): boolean {
  // A signature block prints its captions under the values.
  const isSignatory = /^carrier name$/i.test(name.segment.neighbors.below?.text ?? '');
  return isSignatory || (!name.segment.isProse && hasLabel(name, OTHER_COMPANY_LABELS));
}

function hasLabel(name: Span, terms: TermPatterns): boolean {
  const leftLabel = getLeftLabel(name);
  if (terms.atEnd.test(leftLabel)) return true;
  // In a block of `Name:` and `Address:` rows, the party is named by the heading above them.
  if (FACILITY_LABELS.whole.test(leftLabel)) {
    const labelCell = startsSegment(name) ? name.segment.neighbors.left : name.segment;
    return [labelCell, name.segment].some((cell) =>
      terms.atEnd.test(cell?.neighbors.above?.text ?? ''),
    );
  }
  return !leftLabel.endsWith(':') && terms.atEnd.test(getCaption(name));
}

function isWholeLine(name: Span): boolean {
  return startsSegment(name) && !/[\w:]/.test(name.textAfter);
}

function matchesDomain(name: Span, domainName: string): boolean {
  const words = splitWords(removeLegalSuffix(name.text));
  const initials = words.map((word) => word[0]).join('');
  const key = getNameKey(name);
  if (domainName.startsWith(words.join('')) || words.join('').startsWith(domainName)) return true;
  if (!hasCompanyEnding(name.text)) return false;
  return domainName.includes(key) || (initials.length >= 3 && domainName.startsWith(initials));
}
