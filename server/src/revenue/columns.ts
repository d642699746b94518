import { sql } from 'drizzle-orm';

import { invoices } from '../db/schema/invoices';
import { loads } from '../db/schema/loads';

/** `loads.deliveredAt` typed as not null, for queries that match only delivered or paid loads. */
export const DELIVERED_AT = sql`${loads.deliveredAt}`.mapWith(loads.deliveredAt);

/** The amount due minus the amount received. Requires a left join to the current invoice. */
export const SHORT_PAY_CENTS = sql`coalesce(${invoices.totalCents}, ${loads.rateCents}) - ${loads.paidAmountCents}`;
