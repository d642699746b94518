import { describe, expect, it } from 'vitest';

import { printHtmlToPdf } from '@/dev/chromium';
import { renderInvoiceHtml } from '@/lib/invoices/invoiceHtml';

import { buildInvoice, PICKUP_DETENTION } from '../support/buildInvoice';
import { FACTORING_SETTINGS } from '../support/invoiceFactories';
import { readPageTexts } from '../support/pdfText';

async function printInvoiceText(invoice) {
  const pageTexts = await readPageTexts(await printHtmlToPdf(renderInvoiceHtml(invoice)));
  return pageTexts.join(' ');
}

describe('an ordinary invoice', async () => {
  const text = await printInvoiceText(buildInvoice());

  it.each([
    ['number', 'Invoice number 1001'],
    ['total', 'Total (USD) $2,000.00'],
    ['due date', 'Due date Mar 2, 2027'],
    ['terms', 'Terms Net 30'],
    ['MC and DOT numbers', 'MC 123456 · USDOT 7654321'],
    ['broker', 'BILL TO Summit Freight'],
    ['carrier as the remit-to', 'REMIT TO Blue Mesa Trucking LLC 12 Depot Rd, Pueblo, CO 81003'],
    ['reference', 'SF-48213'],
    ['pickup and its date', '4800 Dahlia St, Denver, CO 80216 Jan 29, 2027'],
    ['delivery and its date', '5000 Kansas Ave, Kansas City, KS 66106 Jan 30, 2027'],
  ])('prints the %s', (_, expectedText) => {
    expect(text).toContain(expectedText);
  });
});

describe('a factored invoice with detention', async () => {
  const text = await printInvoiceText(
    buildInvoice({}, { factoring: FACTORING_SETTINGS, detentions: [PICKUP_DETENTION] }),
  );

  it.each([
    ['factor as the remit-to', 'REMIT TO Prairie Capital Funding PO Box 4410, Omaha, NE 68104'],
    ['notice of assignment', FACTORING_SETTINGS.noticeOfAssignment],
    ['in time and its source', 'Jan 29, 7:40 AM MST Recorded by GPS'],
    ['out time and its source', 'Jan 29, 11:30 AM MST Entered manually'],
    ['billable time and rate', '1 hr 30 min at $60.00/hr'],
  ])('prints the %s', (_, expectedText) => {
    expect(text).toContain(expectedText);
  });
});

it('prints all 51 line items across page breaks', async () => {
  const lineItems = Array.from({ length: 51 }, (_, index) => ({
    label: `Charge ${index}`,
    amountCents: 100,
  }));

  const text = await printInvoiceText(buildInvoice({ lineItems }));

  expect(text.match(/Charge \d+/g)).toEqual(lineItems.map(({ label }) => label));
});

it('prints markup in a name as text', async () => {
  const name = '<script>A & B</script> <!--';

  const text = await printInvoiceText(buildInvoice({}, { broker: { name, email: null } }));

  expect(text).toContain(name);
});
