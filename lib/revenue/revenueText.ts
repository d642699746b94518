import { formatCents } from '@dockmile/domain/money';
import type { DateRange } from '@dockmile/domain/revenue';
import { getMonthEnd, getMonthStart } from '@dockmile/domain/time';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { formatFullDate } from '../formatDates';

/** Omits zero cents: `$3,500` or `$3,500.25`. */
export function formatTotal(amountCents: number): string {
  return formatCents(amountCents).replace(/\.00$/, '');
}

/** Returns `$950`, `$3.5K` or `$25M`. Hermes on iOS has no compact notation in Intl. */
export function formatCompactTotal(amountCents: number): string {
  const dollars = Math.round(amountCents / 100);
  if (dollars < 1000) return `$${dollars}`;
  const thousands = roundForLabel(dollars / 1000);
  return thousands < 1000 ? `$${thousands}K` : `$${roundForLabel(dollars / 1_000_000)}M`;
}

function roundForLabel(value: number): number {
  return value < 100 ? Math.round(value * 10) / 10 : Math.round(value);
}

/** Returns `January 2027`, `Jan 4 – Jan 10, 2027` or `Dec 28, 2026 – Jan 3, 2027`. */
export function formatDateRange({ from, to }: DateRange): string {
  if (from === to) return formatFullDate(from);
  const isWholeMonth = from === getMonthStart(from) && to === getMonthEnd(from);
  if (isWholeMonth) return format(parseISO(from), 'MMMM yyyy');
  const isSameYear = from.slice(0, 4) === to.slice(0, 4);
  return `${isSameYear ? formatMonthDay(from) : formatFullDate(from)} – ${formatFullDate(to)}`;
}

export function formatMonthDay(date: string): string {
  return format(parseISO(date), 'MMM d');
}
