import { buildLineItems } from '@dockmile/domain/invoice';

import { buildInvoice, PICKUP_DETENTION } from '@/tests/support/buildInvoice';

import { applySuggestions, chargeFormSchema, copyInvoiceCharges, editCharge } from './draftCharges';

const DETENTION_LINE = {
  label: 'Detention at pickup',
  amountCents: 9000,
  detentionStopKind: 'pickup',
};
const ACCEPTED_CHARGE = { ...DETENTION_LINE, followsSuggestion: true };
const CORRECTED_SUGGESTIONS = [{ ...DETENTION_LINE, amountCents: 15_000 }];

describe('chargeFormSchema', () => {
  it.each([
    ['$1,850.00', 185_000],
    ['1850', 185_000],
    [' 19.99 ', 1999],
  ])('reads "%s" as %d cents', (amountCents, expectedCents) => {
    const charge = chargeFormSchema.parse({ label: 'Layover', amountCents, isCredit: false });

    expect(charge.amountCents).toBe(expectedCents);
  });

  it.each(['50', '-50'])('makes a credit of "%s" negative', (amountCents) => {
    const charge = chargeFormSchema.parse({ label: 'Advance', amountCents, isCredit: true });

    expect(charge.amountCents).toBe(-5000);
  });

  it('explains an ambiguous amount', () => {
    const { error } = chargeFormSchema.safeParse({
      label: 'Layover',
      amountCents: '1.850',
      isCredit: false,
    });

    expect(error.issues[0].message).toBe('Enter dollars and cents, like 1,850.00');
  });
});

describe('after a departure is corrected', () => {
  it('updates an accepted suggestion', () => {
    const [charge] = applySuggestions([ACCEPTED_CHARGE], CORRECTED_SUGGESTIONS);

    expect(charge.amountCents).toBe(15_000);
  });

  it('drops an accepted suggestion that no longer applies', () => {
    expect(applySuggestions([ACCEPTED_CHARGE], [])).toEqual([]);
  });

  it('keeps an amount that the user typed', () => {
    const editedCharge = editCharge(ACCEPTED_CHARGE, { label: 'Detention', amountCents: 7500 });

    const [charge] = applySuggestions([editedCharge], CORRECTED_SUGGESTIONS);

    expect(charge.amountCents).toBe(7500);
  });

  it.each([
    { billedCents: 9000, expectedCents: 15_000 },
    { billedCents: 7500, expectedCents: 7500 },
  ])(
    'reissues $billedCents cents of a calculated 9000 as $expectedCents',
    ({ billedCents, expectedCents }) => {
      const lineItems = buildLineItems(200_000, [{ ...DETENTION_LINE, amountCents: billedCents }]);
      const voidInvoice = buildInvoice({ lineItems }, { detentions: [PICKUP_DETENTION] });

      const [charge] = applySuggestions(copyInvoiceCharges(voidInvoice), CORRECTED_SUGGESTIONS);

      expect(charge.amountCents).toBe(expectedCents);
    },
  );
});

it('drops the charge of a deleted receipt', () => {
  const charge = {
    label: 'Toll',
    amountCents: 1200,
    receiptDocumentId: 'deleted',
    followsSuggestion: false,
  };

  expect(applySuggestions([charge], [])).toEqual([]);
});
