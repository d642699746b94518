import { describe, expect, it } from 'vitest';

import { formatPhoneNumber, phoneNumberSchema } from './phoneNumber';

describe('phoneNumberSchema', () => {
  it.each([
    '3035550142',
    ' (303) 555-0142 ',
    '1-303-555-0142',
    '+1 303.555.0142',
    '\u202D(303) 555\u20110142\u202C',
  ])('converts %j to E.164', (text) => {
    expect(phoneNumberSchema.parse(text)).toBe('+13035550142');
  });

  it('keeps another country code', () => {
    expect(phoneNumberSchema.parse('+52 81 5550 0142')).toBe('+528155500142');
  });

  it.each(['555-0142', '303555014', '30355501420', '+1303555014', 'call dispatch'])(
    'rejects %j',
    (text) => {
      expect(phoneNumberSchema.safeParse(text).success).toBe(false);
    },
  );
});

describe('formatPhoneNumber', () => {
  it.each([
    ['+13035550142', '(303) 555-0142'],
    ['+528155500142', '+528155500142'],
  ])('formats %s as %s', (phoneNumber, expected) => {
    expect(formatPhoneNumber(phoneNumber)).toBe(expected);
  });
});
