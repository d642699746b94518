import { findMaximum, getQuantile } from '../collections';
import { getHeight } from '../layout/geometry';
import type { Segment } from '../layout/segments';
import { isInLetterhead, type Span } from '../layout/spans';
import { INDUSTRY_WORDS, VENDOR_WORDS } from '../vocabulary/companies';
import {
  type DocumentFacts,
  getNameKey,
  isLabeledBroker,
  isLabeledOtherParty,
  scoreName,
} from './brokerEvidence';
import { findCompanyNames, hasCompanyEnding } from './companyNames';
import { DATE_PATTERN } from './dates';
import { listDomainNames } from './emails';
import { CONFIDENCE, type Field, type ParseContext } from './field';
import { removeStopHeading } from './headings';
import { compactText, isSameCompany } from './similarity';
import type { StopBlock } from './stops';

interface Candidate extends Span {
  score: number;
}

const MIN_LETTERHEAD_SCORE = 3;
const MIN_SCORE = 4.5;
const MIN_LIKELY_SCORE = 6.5;
const MIN_CONFIRMED_SCORE = 9;
const MIN_SCORE_MARGIN = 2;

/** The broker is seldom labeled, so each name is scored by several independent signs. */
export function findBrokerName(
  segments: Segment[],
  stops: StopBlock[],
  carrier: ParseContext['carrier'],
  isBillOfLading: boolean,
): Field<string> | null {
  const allNames = findCompanyNames(segments);
  const names = allNames.filter((name) => !isOtherCompany(name, stops, carrier));
  const otherPartyNames = [
    ...stops.flatMap(({ address }) => address.facilityName ?? []),
    ...allNames.filter(isLabeledOtherParty).map(({ text }) => text),
  ];
  const facts = {
    otherPartyNames,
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
    .filter((name) => name.score >= (isInLetterhead(name) ? MIN_LETTERHEAD_SCORE : MIN_SCORE));
  const best = findMaximum(candidates, ({ score }) => score);
  if (!best) return isBillOfLading ? null : guessFromDomain(facts);
  const fullName = findFullName(best, candidates);
  return {
    value: formatName(fullName),
    confidence: getNameConfidence({ ...fullName, score: best.score }, candidates),
  };
}

/** `Acme Logistics LLC` in the terms is better for an invoice than `ACME` in the logo. */
function findFullName(best: Candidate, candidates: Candidate[]): Candidate {
  const forms = candidates.filter((other) => getNameKey(other) === getNameKey(best));
  const fullForms = forms.filter(({ text }) => hasCompanyEnding(text));
  return (
    findMaximum(
      fullForms.length > 0 ? fullForms : forms,
      ({ score, legibility }) => score + legibility,
    ) ?? best
  );
}

function guessFromDomain({ domainNames, otherPartyNames }: DocumentFacts): Field<string> | null {
  const domainName = domainNames.find(
    (candidate) => !otherPartyNames.some((name) => compactText(name).startsWith(candidate)),
  );
  return domainName ? { value: domainName.toUpperCase(), confidence: CONFIDENCE.doubtful } : null;
}

function isOtherCompany(name: Span, stops: StopBlock[], carrier: ParseContext['carrier']): boolean {
  return (
    isSameCompany(name.text, carrier.name) ||
    compactText(carrier.name).includes(compactText(name.text)) ||
    compactText(name.text).includes(compactText(carrier.name)) ||
    isLabeledOtherParty(name) ||
    (VENDOR_WORDS.anywhere.test(name.text) && !INDUSTRY_WORDS.anywhere.test(name.text)) ||
    /^\d+ $/.test(name.textBefore) ||
    removeStopHeading(name.text) === '' ||
    (name.text + name.textAfter).search(DATE_PATTERN) === 0 ||
    (!isLabeledBroker(name) && stops.some(({ address }) => address.lines.includes(name.segment)))
  );
}

function getNameConfidence(best: Candidate, candidates: Candidate[]): number {
  if (best.score < MIN_SCORE) return CONFIDENCE.doubtful;
  // An acronym is usually the short form of the full name, and not another company.
  const hasRival = candidates
    .filter(({ text }) => !/^[A-Z]{3,4}$/.test(text))
    .some(
      (other) =>
        getNameKey(other) !== getNameKey(best) && best.score - other.score < MIN_SCORE_MARGIN,
    );
  // A name without an ending such as `Logistics` or `LLC` may be only the short form.
  const mayBePartial = !hasCompanyEnding(best.text) && best.segment.isOcr;
  if (hasRival || mayBePartial || best.score < MIN_LIKELY_SCORE) return CONFIDENCE.uncertain;
  const confidence = best.score < MIN_CONFIRMED_SCORE ? CONFIDENCE.likely : CONFIDENCE.confirmed;
  return Math.min(confidence, best.legibility);
}

/** OCR often reads the comma before a legal suffix as a period, and a serif of `LLC` as another. */
function formatName({ text, segment }: Span): string {
  return segment.isOcr
    ? text.replace(/(?<=\w{5})\.(?= )/, ',').replace(/\b(?:L\.LC|LL\.C)$/, 'LLC')
    : text;
}
