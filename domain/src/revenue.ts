import * as z from 'zod';

import { dateSchema } from './fields';
import type { ShortPayReason } from './load';
import { getMonthEnd, getMonthStart } from './time';

/** Inclusive dates in the company's time zone. */
export interface DateRange {
  from: string;
  to: string;
}

export const dateRangeSchema = z
  .object({ from: dateSchema.optional(), to: dateSchema.optional() })
  .refine(({ from, to }) => !from || !to || from <= to, {
    path: ['to'],
    message: "The end date can't be before the start date",
  });

/** Defaults to this month. `from` alone extends at least to this month's end. */
export function resolveDateRange({ from, to }: Partial<DateRange>, today: string): DateRange {
  return {
    from: from ?? getMonthStart(to ?? today),
    to: to ?? getMonthEnd(from && from > today ? from : today),
  };
}

export function getExportFileName({ from, to }: DateRange): string {
  return `loads-${from}-to-${to}.csv`;
}

export interface WeeklyTotal {
  /** A Monday. The first and last weeks count only their days within the range. */
  weekStart: string;
  earnedCents: number;
  paidCents: number;
}

export interface ShortPayTotal {
  reason: ShortPayReason;
  differenceCents: number;
  loadCount: number;
}

export interface OverdueInvoice {
  id: string;
  loadId: string;
  number: string;
  issuedAt: string;
  dueAt: string;
  daysOverdue: number;
  totalCents: number;
  brokerName: string;
  referenceNumbers: string[];
  factorName: string | null;
  recipientEmail: string | null;
  documentId: string | null;
  sentAt: string | null;
}

export interface UninvoicedLoad {
  id: string;
  brokerName: string;
  referenceNumbers: string[];
  rateCents: number;
  deliveredDate: string;
}

/** Unpaid money as of today, whatever the range. The lists are capped; counts and sums are not. */
export interface Receivables {
  outstandingCents: number;
  overdueCents: number;
  overdueCount: number;
  overdueInvoices: OverdueInvoice[];
  uninvoicedCents: number;
  uninvoicedCount: number;
  uninvoicedLoads: UninvoicedLoad[];
}

export interface Revenue extends DateRange, Receivables {
  /** The current date in the company's time zone. */
  today: string;
  earnedCents: number;
  paidCents: number;
  weeklyTotals: WeeklyTotal[];
  shortPayTotals: ShortPayTotal[];
}
