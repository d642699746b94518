import { createPaymentFormSchema } from './paymentForm';

const TODAY = '2027-01-08';

function parsePayment(values, amountDueCents = 200_000) {
  const defaultValues = { paidDate: TODAY, paidAmountCents: '$2,000.00', shortPayReason: null };
  return createPaymentFormSchema(amountDueCents, TODAY).safeParse({ ...defaultValues, ...values });
}

it("keeps a paidDate of today, which can differ from the company's date", () => {
  expect(parsePayment({}).data.paidDate).toBe(TODAY);
});

it('accepts a total above $1,000,000', () => {
  const { data } = parsePayment({ paidAmountCents: '$1,000,090.00' }, 100_009_000);

  expect(data.paidAmountCents).toBe(100_009_000);
});

it.each([
  ['a future date', { paidDate: '2027-01-09' }, 'paidDate'],
  ['an ambiguous amount', { paidAmountCents: '1.940' }, 'paidAmountCents'],
  ['an overpayment', { paidAmountCents: '2000.01' }, 'paidAmountCents'],
  ['a short payment without a reason', { paidAmountCents: '1940' }, 'shortPayReason'],
])('reports %s at its field', (_, values, expectedField) => {
  expect(parsePayment(values).error.issues[0].path).toEqual([expectedField]);
});
