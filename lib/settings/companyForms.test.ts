import {
  detentionFormSchema,
  getDetentionFormValues,
  invoiceDefaultsFormSchema,
} from './companyForms';

describe('invoiceDefaultsFormSchema', () => {
  const { nextInvoiceNo, paymentTermsDays } = invoiceDefaultsFormSchema.shape;

  it.each(['1001', ' 1001 ', '1,001'])('reads the next number %j as 1001', (text) => {
    expect(nextInvoiceNo.parse(text)).toBe(1001);
  });

  it.each(['', '1.5', '3,0', '-1', '1e2', '366'])('rejects the payment terms %j', (text) => {
    expect(paymentTermsDays.safeParse(text).success).toBe(false);
  });
});

describe('detentionFormSchema', () => {
  it('reads a blank rate as detention off', () => {
    const fields = detentionFormSchema.parse({ hourlyRate: ' ', freeHours: '2' });

    expect(fields.detentionHourlyRateCents).toBeNull();
  });

  it.each([
    ['0', 0],
    ['.5', 30],
    ['1.5', 90],
    [' 2 ', 120],
  ])('reads %j free hours as %i minutes', (freeHours, expectedMinutes) => {
    const fields = detentionFormSchema.parse({ hourlyRate: '60', freeHours });

    expect(fields.detentionFreeMinutes).toBe(expectedMinutes);
  });

  it.each(['', 'two', '-1', '25'])('rejects %j free hours', (freeHours) => {
    expect(detentionFormSchema.safeParse({ hourlyRate: '60', freeHours }).success).toBe(false);
  });

  it.each([1, 100, 1439])('returns %i saved minutes unchanged', (detentionFreeMinutes) => {
    const savedFields = { detentionHourlyRateCents: 106_250, detentionFreeMinutes };

    expect(detentionFormSchema.parse(getDetentionFormValues(savedFields))).toEqual(savedFields);
  });
});
