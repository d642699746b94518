import { readFileSync } from 'node:fs';

import { getMonthStart, shiftDate } from '@dockmile/domain/time';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getDeviceDate } from '@/lib/formatDates';
import { formatDateRange } from '@/lib/revenue/revenueText';

import { createDeliveredLoad, createTestCarrier, uploadTestDocument } from '../support/factories';
import { createInvoicedLoad, createPaidLoad } from '../support/invoiceFactories';
import { pickDateOrTime, pressButton, pressTab, renderApp, setOnline } from '../support/renderApp';
import { server } from '../support/testDevice';
import { waitForExternalRequest } from '../support/waitForExternalRequest';

const INVOICE_PDF = readFileSync('tests/fixtures/documents/rate-confirmation.pdf');

/** The company and the phone share a time zone, so that they agree on the current month. */
function createLocalCarrier() {
  return createTestCarrier(server, { timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone });
}

async function openRevenue({ admin }) {
  const device = await renderApp({ client: admin, url: '/revenue' });
  await screen.findByLabelText(/^Earned \$/);
  return device;
}

async function openRevenueWithDeliveredLoad() {
  const carrier = await createLocalCarrier();
  await createDeliveredLoad(carrier);
  return openRevenue(carrier);
}

/** Kiritimati is 24 hours ahead of Honolulu, so the change makes an invoice 1 day overdue. */
async function openRevenueWithOverdueInvoice(loadOverrides = {}) {
  const carrier = await createTestCarrier(server, { timeZone: 'Pacific/Honolulu' });
  await carrier.admin.patch('/company', { paymentTermsDays: 0 });
  const load = await createInvoicedLoad(carrier, loadOverrides);
  const document = { type: 'invoice', mime: 'application/pdf', invoiceId: load.invoiceId };
  await uploadTestDocument(carrier.admin, load, document, INVOICE_PDF);
  await carrier.admin.patch('/company', { timeZone: 'Pacific/Kiritimati' });
  return { load, device: await openRevenue(carrier) };
}

async function submitCustomRange(from: string, to: string) {
  await pressButton('Choose dates');
  await pickDateOrTime('From', from);
  await pickDateOrTime('To', to);
  await pressButton('Show revenue');
}

describe('totals', () => {
  it('shows paid $1,940, a $60 fee and nothing outstanding for a short-paid invoice', async () => {
    const carrier = await createLocalCarrier();
    await createPaidLoad(
      carrier,
      {},
      { paidAmountCents: 194_000, shortPayReason: 'factoring_fee' },
    );

    await openRevenue(carrier);

    expect(screen.getByLabelText(/^Paid \$1,940, /)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Outstanding \$0, /)).toBeOnTheScreen();
    expect(screen.getByText('Factoring fee · 1 load').parent).toHaveTextContent(/\$60$/);
  });

  it('shows the current month from the cache after an offline restart', async () => {
    const device = await openRevenueWithDeliveredLoad();
    await waitFor(() => expect(Object.keys(device.storageRecord).join()).toContain('revenue'));
    await setOnline(device, false);

    await renderApp({ device, url: '/revenue' });

    await screen.findByText(/^Last updated/);
    expect(screen.getByLabelText(/^Earned \$2,000, /)).toBeOnTheScreen();
  });
});

describe('date range', () => {
  it('shows the figures of the selected preset', async () => {
    await openRevenueWithDeliveredLoad();
    const to = shiftDate(getMonthStart(getDeviceDate()), -1);
    const expectedRangeText = formatDateRange({ from: getMonthStart(to), to });

    await pressTab('Last month');

    expect(await screen.findByLabelText(`Earned $0, ${expectedRangeText}`)).toBeOnTheScreen();
  });

  it('shows the figures of a custom range', async () => {
    await openRevenueWithDeliveredLoad();

    await submitCustomRange('2020-03-04', '2020-03-20');

    expect(await screen.findByLabelText('Earned $0, Mar 4 – Mar 20, 2020')).toBeOnTheScreen();
  });

  it('rejects an end date before the start date', async () => {
    await openRevenue(await createLocalCarrier());

    await submitCustomRange('2020-03-20', '2020-03-04');

    expect(
      await screen.findByText("The end date can't be before the start date"),
    ).toBeOnTheScreen();
  });

  it('hides the previous figures when the selected range fails to load', async () => {
    const device = await openRevenueWithDeliveredLoad();
    await setOnline(device, false);

    await pressTab('Last month');

    await screen.findByRole('button', { name: 'Try again' });
    expect(screen.queryByLabelText(/^Earned \$/)).toBeNull();
  });
});

describe('weekly chart', () => {
  async function openChartOfThreeWeeks() {
    await openRevenue(await createLocalCarrier());
    await submitCustomRange('2020-03-04', '2020-03-20');
    await screen.findByText('Mar 4 – Mar 8, 2020');
    return screen.getByLabelText('Weekly chart');
  }

  it('selects the next week with its button', async () => {
    await openChartOfThreeWeeks();

    await pressButton('Next week');

    expect(screen.getByText('Mar 9 – Mar 15, 2020')).toBeOnTheScreen();
  });

  it("announces the next week on a screen reader's increment action", async () => {
    const chart = await openChartOfThreeWeeks();

    await fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

    expect(chart).toHaveAccessibilityValue({ text: 'Mar 9 – Mar 15, 2020: $0 earned, $0 paid' });
  });
});

describe('overdue invoice', () => {
  it('shows the number of days overdue', async () => {
    await openRevenueWithOverdueInvoice();

    expect(screen.getByText('1 day overdue')).toBeOnTheScreen();
  });

  it("opens a reminder to the broker with the invoice's PDF", async () => {
    const { device } = await openRevenueWithOverdueInvoice();

    await pressButton('Remind about invoice 1001');

    const draft = await waitForExternalRequest(device, 'compose_mail');
    expect(draft.recipients).toEqual(['ap@summitfreight.test']);
    expect(readFileSync(draft.attachments[0]).equals(INVOICE_PDF)).toBe(true);
  });

  it('opens the reminder without the PDF when offline', async () => {
    const { device } = await openRevenueWithOverdueInvoice();
    await setOnline(device, false);

    await pressButton('Remind about invoice 1001');

    expect((await waitForExternalRequest(device, 'compose_mail')).attachments).toEqual([]);
  });

  it.each([
    ['mail account', false, 'ap@summitfreight.test'],
    ['broker email', true, null],
  ])(
    'shares the reminder when there is no %s',
    async (_description, hasMailAccount, brokerEmail) => {
      const { device } = await openRevenueWithOverdueInvoice({ brokerEmail });
      device.externalApps.hasMailAccount = hasMailAccount;

      await pressButton('Remind about invoice 1001');

      const { text } = await waitForExternalRequest(device, 'share_text');
      expect(text).toContain('invoice 1001 is 1 day past due.\n\nAmount: $2,000.00');
    },
  );

  it('offers no reminder while its payment is in the write queue', async () => {
    const { device, load } = await openRevenueWithOverdueInvoice();
    const { writeQueue } = device.runtime.sessionManager.store.getState().member;
    await setOnline(device, false);

    await act(() => writeQueue.enqueueWrites(load, [{ type: 'mark_paid', input: {} }]));

    await screen.findByText('Marked paid on this phone');
    expect(screen.queryByRole('button', { name: /^Remind/ })).toBeNull();
  });
});

it('opens the invoice preview of a load that is not invoiced yet', async () => {
  await openRevenueWithDeliveredLoad();

  await pressButton(/SF-48213/);

  expect(await screen.findByText('Linehaul')).toBeOnTheScreen();
});

it('hands the CSV of the range to the share sheet', async () => {
  const device = await openRevenueWithDeliveredLoad();

  await pressButton('Export for your accountant');

  const { uri } = await waitForExternalRequest(device, 'share_file');
  expect(readFileSync(uri, 'utf8')).toMatch(/SF-48213,,Summit Freight,.*,2000\.00,/);
});
