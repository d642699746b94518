import { shiftDate } from '@dockmile/domain/time';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  buildDocumentInput,
  createDeliveredLoad,
  createDispatchedLoad,
  createInTransitLoad,
  createTestCarrier,
  uploadTestDocument,
} from '../support/factories';
import {
  createInvoicedLoad,
  createTestInvoice,
  FACTORING_SETTINGS,
  uploadTestReceipt,
} from '../support/invoiceFactories';
import { listAttachmentNames, openInvoiceScreen, readPdfPages } from '../support/invoiceScreen';
import { offsetNorth } from '../support/locations';
import { expectServerDocuments } from '../support/podScenarios';
import { waitForQueries } from '../support/queries';
import {
  fillField,
  pressButton,
  pressDialogButton,
  renderApp,
  setOnline,
} from '../support/renderApp';
import { createTestDevice, server } from '../support/testDevice';
import { waitForExternalRequest } from '../support/waitForExternalRequest';

// Phoenix is at UTC-7 all year.
const PHOENIX_STOP = { address: 'Phoenix, AZ 85043', lat: 33.44, lng: -112.19 };

let carrier;
let admin;

beforeEach(async () => {
  carrier = await createTestCarrier(server);
  admin = carrier.admin;
});

async function createPdf(device) {
  await pressButton('Create PDF');
  return waitForExternalRequest(device, 'compose_mail');
}

async function createPdfText(device) {
  return readPdfPages((await createPdf(device)).attachments[0]).join(' ');
}

async function addCharge(description, amountText) {
  await pressButton('Add a charge');
  await fillField('Description', description);
  await fillField('Amount', amountText);
  await pressButton('Save charge');
}

function rejectRequest() {
  return Promise.reject(new TypeError('Network request failed'));
}

/** Queues a one-page POD, and waits for the first attempt to send it. */
async function queuePod(writeQueue, load) {
  const capture = { type: 'pod', files: [{ uri: 'tests/fixtures/photo.jpg', mime: 'image/jpeg' }] };
  await writeQueue.enqueueChanges(load, [capture]);
  await writeQueue.sender.flushAll();
}

/** The driver saves a lumper receipt on screen while offline, and then reconnects. */
async function captureReceiptOffline(load, amountText) {
  const device = await renderApp({ client: carrier.driver, url: `/loads/${load.id}/receipt` });
  await fillField('Amount', amountText);
  await setOnline(device, false);
  await pressButton('Take a photo');
  await screen.findByRole('button', { name: 'View receipt' });
  await pressButton('Save receipt');
  await waitFor(() => expect(screen.queryByText('Save receipt')).not.toBeOnTheScreen());
  await setOnline(device, true);
  await expectServerDocuments(
    () => admin.get(`/loads/${load.id}`),
    [{ type: 'pod' }, { type: 'receipt', uploaded: true }],
  );
}

function waitUntilIssuable() {
  return screen.findByRole('button', { name: 'Create PDF', disabled: false });
}

/** Runs `changeServerState` after the user's tap, and before the server receives POST /invoices. */
function interceptCreation(device, changeServerState) {
  device.network.interceptor = async ({ method, url }, forwardRequest) => {
    if (method === 'POST' && url.endsWith('/invoices')) await changeServerState();
    return forwardRequest();
  };
}

/** The pickup appointment is at 08:00. `trace` maps local times to meters from the pickup. */
async function createDetainedLoad(trace) {
  await admin.patch('/company', { detentionHourlyRateCents: 6000 });
  const localDate = shiftDate(new Date().toISOString().slice(0, 10), -2);
  const { id } = await createDispatchedLoad(carrier, {
    pickup: { ...PHOENIX_STOP, localDate, localStartTime: '08:00' },
  });
  await carrier.driver.post(`/loads/${id}/accept`, { occurredAt: `${localDate}T06:00:00-07:00` });
  const positions = Object.entries(trace).map(([time, meters]) => ({
    ...offsetNorth(PHOENIX_STOP, meters),
    loadId: id,
    recordedAt: `${localDate}T${time}:00-07:00`,
  }));
  await carrier.driver.post('/positions', { positions });
  await uploadTestDocument(carrier.driver, { id });
  return { id };
}

describe('charges', () => {
  it('adds a typed charge to the total', async () => {
    const device = await openInvoiceScreen(admin, await createDeliveredLoad(carrier));

    await addCharge('Layover', ' $1,019.99 ');

    expect(await createPdfText(device)).toContain('Layover $1,019.99 Total (USD) $3,019.99');
  });

  it('disables Create PDF when a credit cancels the total', async () => {
    await openInvoiceScreen(admin, await createDeliveredLoad(carrier));

    await addCharge('Advance', '-2000');

    await screen.findByText('The invoice total must be above $0');
    expect(screen.getByRole('button', { name: 'Create PDF' })).toBeDisabled();
  });

  it('does not bill a suggestion that was not added', async () => {
    const load = await createDeliveredLoad(carrier);
    await uploadTestReceipt(carrier.driver, load);
    const device = await openInvoiceScreen(admin, load);

    expect(await createPdfText(device)).toContain('Total (USD) $2,000.00');
  });

  it('suggests a receipt again after its charge is removed', async () => {
    const load = await createDeliveredLoad(carrier);
    await uploadTestReceipt(carrier.driver, load);
    await openInvoiceScreen(admin, load);
    await pressButton('Add Lumper fee, $185.00');
    await pressButton('Edit Lumper fee, $185.00');

    await pressButton('Remove charge');

    expect(await screen.findByLabelText('Add Lumper fee, $185.00')).toBeOnTheScreen();
  });

  it('puts a $185 lumper receipt taken offline on the invoice and in the merged PDF', async () => {
    const load = await createDeliveredLoad(carrier);
    await captureReceiptOffline(load, '185');
    await admin.patch('/company', { factoring: FACTORING_SETTINGS });
    const device = await openInvoiceScreen(admin, load);

    await pressButton('Add Lumper fee, $185.00');

    const [invoicePage, ...photoPages] = readPdfPages((await createPdf(device)).attachments[0]);
    expect(invoicePage).toContain('Lumper fee $185.00 Total (USD) $2,185.00');
    expect(photoPages).toHaveLength(2);
  });

  it('carries the extras of a voided invoice over to the next number', async () => {
    const extraLineItems = [{ label: 'Tarp', amountCents: 7500 }];
    const device = await openInvoiceScreen(
      admin,
      await createInvoicedLoad(carrier, {}, { extraLineItems }),
    );

    await pressButton('Void and reissue');
    await pressDialogButton('Void invoice 1001?', 'Void invoice');

    expect(await createPdfText(device)).toMatch(/Invoice number 1002.*Tarp \$75\.00/);
  });
});

describe('detention', () => {
  it('suggests $90.00 for 07:40 to 11:30 and prints both times', async () => {
    const load = await createDetainedLoad({ '07:40': 50, '07:42': 50, '11:29': 400, '11:30': 700 });
    const device = await openInvoiceScreen(admin, load);

    await pressButton('Add Detention at pickup, $90.00');

    expect(await createPdfText(device)).toMatch(
      /7:40 AM MST Recorded by GPS .* 11:30 AM MST Recorded by GPS/,
    );
  });

  it('issues nothing when the hourly rate has just changed', async () => {
    const load = await createDetainedLoad({ '07:40': 50, '07:42': 50, '11:29': 400, '11:30': 700 });
    const device = await openInvoiceScreen(admin, load);
    await pressButton('Add Detention at pickup, $90.00');
    interceptCreation(device, () => admin.patch('/company', { detentionHourlyRateCents: 5000 }));

    await pressButton('Create PDF');

    await screen.findByLabelText('Edit Detention at pickup, $75.00');
    expect((await admin.get(`/loads/${load.id}`)).invoice).toBeNull();
  });

  it('suggests nothing when positions stop at 08:30 and resume 300 km away at 14:00', async () => {
    const load = await createDetainedLoad({
      '07:40': 50,
      '07:42': 50,
      '08:30': 50,
      '14:00': 300_000,
    });

    await openInvoiceScreen(admin, load);

    await screen.findByText('You may be owed detention. Confirm below when the truck left.');
    expect(screen.queryByText('Detention at pickup')).not.toBeOnTheScreen();
  });
});

describe('factoring', () => {
  beforeEach(() => admin.patch('/company', { factoring: FACTORING_SETTINGS }));

  it('addresses the merged PDF to the factor', async () => {
    const device = await openInvoiceScreen(admin, await createDeliveredLoad(carrier));

    const mailDraft = await createPdf(device);

    expect(mailDraft.recipients).toEqual([FACTORING_SETTINGS.submissionEmail]);
    expect(listAttachmentNames(mailDraft)).toEqual(['Invoice-1001-with-documents.pdf']);
  });

  it('addresses the broker when factoring is switched off', async () => {
    const device = await openInvoiceScreen(admin, await createDeliveredLoad(carrier));

    await fireEvent(await screen.findByLabelText('Factor this invoice'), 'valueChange', false);

    expect((await createPdf(device)).recipients).toEqual(['ap@summitfreight.test']);
  });

  it('keeps factoring switched off when that invoice is reissued', async () => {
    const load = await createInvoicedLoad(carrier, {}, { useFactoring: false });
    const device = await openInvoiceScreen(admin, load);

    await pressButton('Void and reissue');
    await pressDialogButton('Void invoice 1001?', 'Void invoice');

    expect((await createPdf(device)).recipients).toEqual(['ap@summitfreight.test']);
  });

  it('warns that the load has no rate confirmation', async () => {
    await openInvoiceScreen(admin, await createDeliveredLoad(carrier));

    expect(await screen.findByText(/ask for the rate con/)).toBeOnTheScreen();
  });

  it('addresses a factor that another admin has just added', async () => {
    await admin.patch('/company', { factoring: null });
    const device = await openInvoiceScreen(admin, await createDeliveredLoad(carrier));
    interceptCreation(device, () => admin.patch('/company', { factoring: FACTORING_SETTINGS }));

    expect((await createPdf(device)).recipients).toEqual([FACTORING_SETTINGS.submissionEmail]);
  });
});

describe('missing details', () => {
  it('prints a reference whose write was still queued', async () => {
    const device = await openInvoiceScreen(
      admin,
      await createDeliveredLoad(carrier, { referenceNumbers: [] }),
    );
    await pressButton('Add reference');
    await waitForQueries(device);
    device.network.interceptor = rejectRequest;
    await fillField('Load, PO or BOL number', 'PO-7731');
    await pressButton('Save');
    await screen.findByText('PO-7731');
    device.network.interceptor = null;

    expect(await createPdfText(device)).toContain('PO-7731');
  });

  it('sends to a broker email that was added on the preview', async () => {
    const device = await openInvoiceScreen(
      admin,
      await createDeliveredLoad(carrier, { brokerEmail: null }),
    );
    await pressButton('Add email');
    await fillField("Broker's billing email", ' AP@Summit.test ');

    await pressButton('Save');

    await screen.findByText('ap@summit.test');
    expect((await createPdf(device)).recipients).toEqual(['ap@summit.test']);
  });

  it('disables Create PDF until a POD page is uploaded', async () => {
    const load = await createInTransitLoad(carrier);
    await carrier.driver.post('/documents', buildDocumentInput(load));

    await openInvoiceScreen(admin, load);

    await screen.findByRole('button', { name: 'Add POD' });
    expect(screen.getByRole('button', { name: 'Create PDF' })).toBeDisabled();
  });

  it("attaches the admin's own POD whose upload was still queued", async () => {
    const load = await createInTransitLoad(carrier);
    const device = await openInvoiceScreen(admin, load);
    await screen.findByText('A load can be invoiced once it is delivered.');
    await waitForQueries(device);
    const { writeQueue } = device.runtime.sessionManager.store.getState().member;
    device.network.interceptor = rejectRequest;
    await queuePod(writeQueue, load);
    device.network.interceptor = null;

    const mailDraft = await createPdf(device);

    expect(listAttachmentNames(mailDraft)).toContain('Invoice-1001-POD-1.jpg');
  });

  it('goes ahead with 1 of 3 POD pages on request', async () => {
    const load = await createInTransitLoad(carrier);
    await uploadTestDocument(carrier.driver, load, { pageCount: 3 });
    const device = await openInvoiceScreen(admin, load);
    await screen.findByText(/1 of 3 uploaded/);

    await pressButton('Go ahead without them');

    expect(listAttachmentNames(await createPdf(device))).toEqual([
      'Invoice-1001.pdf',
      'Invoice-1001-POD-1.jpg',
    ]);
  });
});

describe('refusals', () => {
  it("disables Create PDF while the load's void invoices cannot be fetched", async () => {
    const load = await createDeliveredLoad(carrier);
    const device = createTestDevice();
    device.network.interceptor = ({ url }, forwardRequest) =>
      url.endsWith('/invoices') ? rejectRequest() : forwardRequest();

    await renderApp({ client: admin, device, url: `/loads/${load.id}/invoice` });

    await screen.findByText('1001');
    expect(screen.getByRole('button', { name: 'Create PDF' })).toBeDisabled();
  });

  it('issues nothing when another admin has just changed the rate', async () => {
    const load = await createDeliveredLoad(carrier);
    const device = await openInvoiceScreen(admin, load);
    interceptCreation(device, () => admin.patch(`/loads/${load.id}`, { rateCents: 180_000 }));

    await pressButton('Create PDF');

    await screen.findByText(/rate just changed/);
    expect((await admin.get(`/loads/${load.id}`)).invoice).toBeNull();
  });

  it('shows the invoice that another admin issued first, and emails nothing', async () => {
    const load = await createDeliveredLoad(carrier);
    const device = await openInvoiceScreen(admin, load);
    interceptCreation(device, () => createTestInvoice(admin, load));

    await pressButton('Create PDF');

    await screen.findByRole('button', { name: 'Email invoice', disabled: false });
    expect(device.externalApps.requests).toEqual([]);
  });

  it('keeps the typed charges when there is no connection', async () => {
    const device = await openInvoiceScreen(admin, await createDeliveredLoad(carrier));
    await waitUntilIssuable();
    await addCharge('Layover', '250');
    await setOnline(device, false);

    await pressButton('Create PDF');

    await screen.findAllByText(/needs a connection/);
    expect(screen.getByLabelText('Edit Layover, $250.00')).toBeOnTheScreen();
  });
});
