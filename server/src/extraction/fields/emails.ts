import { emailSchema } from '@dockmile/domain/fields';

import { findMaximum, sumValues } from '../collections';
import { listNeighbors, type Segment } from '../layout/segments';
import { findSpans, getLeftLabel, type Span } from '../layout/spans';
import {
  INVOICE_MAILBOX,
  INVOICE_WORDS,
  OTHER_EMAIL_WORDS,
  OTHER_MAILBOX,
  PAPERWORK_MAILBOX,
  PAPERWORK_WORDS,
  PUBLIC_MAIL_DOMAINS,
  VENDOR_WORDS,
} from '../vocabulary/companies';
import { CONFIDENCE, type Field, type ParseContext } from './field';
import { compactText } from './similarity';

const EMAIL_PATTERN = /\b[\w.+-]{1,64}@[a-z\d-]+(?:\.[a-z\d-]+)+/gi;
const HOST_PATTERN = /(?<=@|www\.|\/\/)[a-z\d-]{1,63}(?:\.[a-z\d-]{1,63})+/gi;
const MIN_SCORE = 2;
const MIN_LIKELY_SCORE = 4;

/** Returns the address that takes invoices. A sales contact's address is not returned instead. */
export function findBrokerEmail(
  segments: Segment[],
  carrier: ParseContext['carrier'],
): Field<string> | null {
  const candidates = findSpans(segments, EMAIL_PATTERN).flatMap((span) => {
    const email = emailSchema.safeParse(span.text).data;
    if (
      !email ||
      email === carrier.billingEmail ||
      isCarrierDomain(getDomainName(email), carrier)
    ) {
      return [];
    }
    return [{ email, score: scoreEmail(span), legibility: span.legibility }];
  });
  const best = findMaximum(candidates, ({ score }) => score);
  if (!best || best.score < MIN_SCORE) return null;
  const hasRival = candidates.some(
    ({ email, score }) => email !== best.email && best.score - score < 1,
  );
  const isLikely = best.score >= MIN_LIKELY_SCORE && !hasRival;
  const confidence = isLikely ? CONFIDENCE.likely : CONFIDENCE.uncertain;
  return { value: best.email, confidence: Math.min(confidence, best.legibility) };
}

/** Returns `acme` for `ap@acme.com` and `www.acme.com`, most frequent first. */
export function listDomainNames(segments: Segment[], carrier: ParseContext['carrier']): string[] {
  const domainNames = findSpans(segments, HOST_PATTERN)
    .map((span) => getDomainName(span.text))
    .filter((name) => name.length >= 3 && !isCarrierDomain(name, carrier))
    .filter((name) => !PUBLIC_MAIL_DOMAINS.whole.test(name) && !VENDOR_WORDS.whole.test(name));
  return [...Map.groupBy(domainNames, (name) => name)]
    .sort(([, a], [, b]) => b.length - a.length)
    .map(([name]) => name);
}

function getDomainName(hostOrEmail: string): string {
  return compactText(hostOrEmail.split(/[@.]/).at(-2) ?? '');
}

function isCarrierDomain(domainName: string, carrier: ParseContext['carrier']): boolean {
  if (PUBLIC_MAIL_DOMAINS.whole.test(domainName)) return false;
  return (
    domainName === getDomainName(carrier.billingEmail) ||
    compactText(carrier.name).startsWith(domainName)
  );
}

function scoreEmail(span: Span): number {
  const [mailbox = ''] = span.text.toLowerCase().split('@');
  const label = getLeftLabel(span);
  const linesAbove = listNeighbors(span.segment, 'above', 4).map(({ text }) => text);
  const nearText = `${linesAbove[0] ?? ''} ${label}`;
  return sumValues([
    INVOICE_MAILBOX.test(mailbox) ? 4 : 0,
    PAPERWORK_MAILBOX.test(mailbox) ? 2 : 0,
    INVOICE_WORDS.anywhere.test(nearText) ? 2 : 0,
    INVOICE_WORDS.anywhere.test([...linesAbove, label].join(' ')) ? 1 : 0,
    PAPERWORK_WORDS.anywhere.test(nearText) ? 1 : 0,
    OTHER_MAILBOX.test(mailbox) ? -5 : 0,
    OTHER_EMAIL_WORDS.anywhere.test(label) ? -2 : 0,
  ]);
}
