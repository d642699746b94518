import * as z from 'zod';

// Contact apps wrap a copied number in invisible direction marks.
const SEPARATORS = /[\s()./\-\u2010-\u2015\u200E\u202A-\u202E]/g;
const NORTH_AMERICAN_NUMBER = /^(?:\+?1)?([2-9]\d{2})(\d{3})(\d{4})$/;
const E164_NUMBER = /^\+(?:1[2-9]\d{9}|[2-9]\d{7,14})$/;

/** A phone number as a user types it, converted to E.164, which a `tel:` URL takes unchanged. */
export const phoneNumberSchema = z
  .string()
  .transform((text) => text.replace(SEPARATORS, '').replace(NORTH_AMERICAN_NUMBER, '+1$1$2$3'))
  .pipe(z.string().regex(E164_NUMBER, 'Enter a phone number, like (303) 555-0142'));

export function formatPhoneNumber(phoneNumber: string): string {
  return phoneNumber.replace(NORTH_AMERICAN_NUMBER, '($1) $2-$3');
}
