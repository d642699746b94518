import { formatPhoneNumber } from '@dockmile/domain/phoneNumber';
import type { memberFieldsSchema, User } from '@dockmile/domain/user';
import type * as z from 'zod';

export function getMemberFormValues({
  phone,
  truckNumber,
}: User): z.input<typeof memberFieldsSchema> {
  return { phone: formatPhoneNumber(phone ?? ''), truckNumber: truckNumber ?? '' };
}
