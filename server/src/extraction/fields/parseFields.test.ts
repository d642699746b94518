import { createLoadSchema } from '@dockmile/domain/loadInput';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { buildPage, PARSE_CONTEXT } from '@/tests/support/documentPages';

import { parseFields } from './parseFields';

const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 300 };
const FORM_WORDS = buildPage(`
  Summit Freight LLC              Rate Confirmation
  Invoices: ap@summit.test        Load # 48213
  Pickup 1/5/27 08:00-15:00       Delivery Jan 7, 2027 0700
  Acme Foods                      Tarn Box Co
  40 Mill Rd                      92 Foundry St
  Denver, CO 80216                Tulsa, OK 74107
  Line Haul   $1,500.00
  Fuel          $350.00
  Total       $1,850.00`).words;

const textArbitrary = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.string({ unit: fc.constantFrom(...'\0\uD800A1 $,./:#@-'), maxLength: 400, size: 'max' }),
  fc.constantFrom('A\0B', 'A'.repeat(500), '$999,999.99', '$0.00', '2/30/27', '1/1/99', '24:60'),
  fc.constantFrom(...FORM_WORDS.map(({ text }) => text)),
);
const sourceArbitrary = fc.constantFrom('text', 'ocr');
const coordinateArbitrary = fc.oneof(
  { weight: 9, arbitrary: fc.nat(200) },
  { weight: 1, arbitrary: fc.double() },
);
const wordArbitrary = fc
  .tuple(textArbitrary, coordinateArbitrary, coordinateArbitrary, fc.nat(40), fc.nat(100))
  .map(([text, left, top, size, percent]) => {
    return {
      text,
      left,
      top,
      right: left + size * 2,
      bottom: top + size,
      confidence: percent / 100,
    };
  });

/** Fills the missing fields as a dispatcher would, and validates the load. */
function listLoadIssues(result) {
  const buildStop = (kind) => ({
    address: result[`${kind}Address`] ?? 'Denver, CO',
    facilityName: result[`${kind}FacilityName`],
    localDate: result[`${kind}Date`],
    localStartTime: result[`${kind}StartTime`],
    localEndTime: result[`${kind}EndTime`],
  });
  const load = {
    id: crypto.randomUUID(),
    brokerName: result.brokerName ?? 'Summit Freight',
    brokerEmail: result.brokerEmail,
    referenceNumbers: result.referenceNumbers ?? [],
    rateCents: result.rateCents ?? 100,
    pickup: buildStop('pickup'),
    delivery: buildStop('delivery'),
  };
  return createLoadSchema.safeParse(load).error?.issues ?? [];
}

describe('parseFields', () => {
  it('returns valid load input for arbitrary words', () => {
    const words = fc.array(wordArbitrary, { maxLength: 60, size: 'max' });
    const pagesArbitrary = fc.array(fc.record({ source: sourceArbitrary, words }), {
      maxLength: 3,
    });

    fc.assert(
      fc.property(pagesArbitrary, (pages) => {
        expect(listLoadIssues(parseFields(pages, PARSE_CONTEXT))).toEqual([]);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('returns valid load input for a form in which arbitrary words are replaced', () => {
    const replacementsArbitrary = fc.array(fc.tuple(fc.nat(FORM_WORDS.length), textArbitrary));

    fc.assert(
      fc.property(sourceArbitrary, replacementsArbitrary, (source, replacements) => {
        const textsByIndex = new Map(replacements);
        const words = FORM_WORDS.map((word, index) => ({
          ...word,
          text: textsByIndex.get(index) ?? word.text,
        }));

        expect(listLoadIssues(parseFields([{ source, words }], PARSE_CONTEXT))).toEqual([]);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('gives every field null and confidence 0 for an empty page', () => {
    const { confidence, ...fields } = parseFields([buildPage('')], PARSE_CONTEXT);

    expect(new Set([...Object.values(fields), ...Object.values(confidence)])).toEqual(
      new Set([null, 0]),
    );
  });
});
