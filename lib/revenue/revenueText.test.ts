import { formatCompactTotal, formatDateRange, formatTotal } from './revenueText';

it.each([
  [0, '$0'],
  [350_050, '$3,500.50'],
  [2_500_000_000, '$25,000,000'],
])('formatTotal formats %i cents as %s', (amountCents, expectedText) => {
  expect(formatTotal(amountCents)).toBe(expectedText);
});

it.each([
  [95_000, '$950'],
  [99_999, '$1K'],
  [350_000, '$3.5K'],
  [12_345_600, '$123K'],
  [99_990_000, '$1M'],
  [2_500_000_000, '$25M'],
])('formatCompactTotal formats %i cents as %s', (amountCents, expectedText) => {
  expect(formatCompactTotal(amountCents)).toBe(expectedText);
});

it.each([
  ['2027-01-08', '2027-01-08', 'Jan 8, 2027'],
  ['2027-01-01', '2027-01-31', 'January 2027'],
  ['2027-01-01', '2027-03-31', 'Jan 1 – Mar 31, 2027'],
  ['2026-12-28', '2027-01-03', 'Dec 28, 2026 – Jan 3, 2027'],
])('formatDateRange formats %s to %s as %s', (from, to, expectedText) => {
  expect(formatDateRange({ from, to })).toBe(expectedText);
});
