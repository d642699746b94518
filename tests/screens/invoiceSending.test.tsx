import { basename } from 'node:path';

import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  buildDocumentInput,
  createDeliveredLoad,
  createTestCarrier,
  createTestMember,
} from '../support/factories';
import {
  createInvoicedLoad,
  createPaidLoad,
  createTestInvoice,
  uploadTestReceipt,
} from '../support/invoiceFactories';
import { listAttachmentNames, openInvoiceScreen, readPdfPages } from '../support/invoiceScreen';
import {
  fillField,
  pressButton,
  pressDialogButton,
  renderApp,
  setOnline,
} from '../support/renderApp';
import { server } from '../support/testDevice';
import { PRINT_TIMEOUT, waitForExternalRequest } from '../support/waitForExternalRequest';

let carrier;
let admin;

beforeEach(async () => {
  carrier = await createTestCarrier(server);
  admin = carrier.admin;
});

function getServerLoad(load) {
  return admin.get(`/loads/${load.id}`);
}

async function emailInvoice(device) {
  await pressButton('Email invoice');
  return waitForExternalRequest(device, 'compose_mail');
}

function waitUntilSendable() {
  return screen.findByRole('button', { name: 'Email invoice', disabled: false });
}

/** The server handles the first matching request, but its response never reaches the phone. */
function dropFirstResponse(device, expectedMethod, pathPattern) {
  device.network.interceptor = async ({ method, url }, forwardRequest) => {
    const response = await forwardRequest();
    if (method !== expectedMethod || !pathPattern.test(url)) return response;
    device.network.interceptor = null;
    throw new TypeError('Network request failed');
  };
}

async function createSentLoad() {
  const load = await createInvoicedLoad(carrier);
  await admin.post(`/invoices/${load.invoiceId}/mark-sent`);
  return load;
}

describe('sentAt', () => {
  async function emailWithOutcome(mailOutcome) {
    const load = await createInvoicedLoad(carrier);
    const device = await openInvoiceScreen(admin, load);
    device.externalApps.mailOutcome = mailOutcome;
    await emailInvoice(device);
    return load;
  }

  it('is set when the composer reports a sent message', async () => {
    const load = await emailWithOutcome('sent');

    await screen.findByText('Invoice 1001 sent');
    expect((await getServerLoad(load)).invoice.sentAt).not.toBeNull();
  });

  it('stays null when the composer is cancelled', async () => {
    const load = await emailWithOutcome('not_sent');

    await waitUntilSendable();
    expect((await getServerLoad(load)).invoice.sentAt).toBeNull();
  });

  it('is set when the user confirms an unknown outcome', async () => {
    const load = await emailWithOutcome('unknown');

    await pressDialogButton('Did you send it?', 'Yes, I sent it');

    await screen.findByText('Invoice 1001 sent');
    expect((await getServerLoad(load)).invoice.sentAt).not.toBeNull();
  });

  it('stays null when the user denies an unknown outcome', async () => {
    const load = await emailWithOutcome('unknown');

    await pressDialogButton('Did you send it?', 'Not yet');

    await waitUntilSendable();
    expect((await getServerLoad(load)).invoice.sentAt).toBeNull();
  });
});

describe('interruptions', () => {
  it.each([
    ['creation', 'POST', /\/invoices$/],
    ['PDF registration', 'POST', /\/documents$/],
    ['PDF upload', 'PUT', /\/documents\//],
    ['POD download', 'GET', /\/content$/],
  ])(
    'resumes invoice 1001 with one stored PDF after a lost %s response',
    async (_, method, pathPattern) => {
      const load = await createDeliveredLoad(carrier);
      const device = await openInvoiceScreen(admin, load);
      dropFirstResponse(device, method, pathPattern);
      await pressButton('Create PDF');
      await screen.findByText(/needs a connection/, {}, PRINT_TIMEOUT);

      await emailInvoice(device);

      expect(await getServerLoad(load)).toMatchObject({
        invoice: { number: '1001' },
        documents: [{ type: 'pod' }, { type: 'invoice', uploaded: true }],
      });
    },
  );

  it("resumes on another admin's phone after printing fails", async () => {
    const load = await createDeliveredLoad(carrier);
    const firstDevice = await openInvoiceScreen(admin, load);
    firstDevice.services.print.printToPdf = () => Promise.reject(new Error('Printing failed'));
    await pressButton('Create PDF');
    await screen.findByText('Something went wrong. Try again.');
    const device = await openInvoiceScreen(await createTestMember(admin, { role: 'admin' }), load);

    const { subject } = await emailInvoice(device);

    expect(subject).toBe('Invoice 1001 for load SF-48213 from Blue Mesa Trucking LLC');
  });

  it('emails nothing when another admin has voided the invoice', async () => {
    const load = await createInvoicedLoad(carrier);
    const device = await openInvoiceScreen(admin, load);
    await waitUntilSendable();
    await admin.post(`/invoices/${load.invoiceId}/void`);

    await pressButton('Email invoice');

    await screen.findByText('This invoice was voided.');
    expect(device.externalApps.requests).toEqual([]);
  });
});

it('warns when a receipt reaches the server after the invoice was sent', async () => {
  const load = await createSentLoad();
  await uploadTestReceipt(carrier.driver, load);

  await openInvoiceScreen(admin, load);

  expect(await screen.findByText(/since this invoice was created: receipts\./)).toBeOnTheScreen();
});

describe('files', () => {
  it('attaches a billed receipt and not an unbilled one', async () => {
    const load = await createDeliveredLoad(carrier);
    await uploadTestReceipt(admin, load, { receiptKind: 'toll' });
    const { id } = await uploadTestReceipt(admin, load);
    const extraLineItems = [{ label: 'Lumper fee', amountCents: 18_500, receiptDocumentId: id }];
    await createTestInvoice(admin, load, { extraLineItems });

    const mailDraft = await emailInvoice(await openInvoiceScreen(admin, load));

    expect(listAttachmentNames(mailDraft).slice(2)).toEqual(['Invoice-1001-Receipt-1.jpg']);
  });

  it('asks before leaving out a file that is not uploaded', async () => {
    const load = await createInvoicedLoad(carrier);
    await carrier.driver.post('/documents', buildDocumentInput(load));
    await openInvoiceScreen(admin, load);

    await pressButton('Email invoice');

    expect(await screen.findByText(/^1 file .* left out/, {}, PRINT_TIMEOUT)).toBeOnTheScreen();
  });

  it('shares the merged PDF on a phone with no mail account', async () => {
    const device = await openInvoiceScreen(admin, await createDeliveredLoad(carrier));
    device.externalApps.hasMailAccount = false;

    await pressButton('Create PDF');

    const { uri } = await waitForExternalRequest(device, 'share_file');
    expect(basename(uri)).toBe('Invoice-1001-with-documents.pdf');
  });

  it('prints the missing PDF of a paid invoice for viewing', async () => {
    const device = await openInvoiceScreen(admin, await createPaidLoad(carrier));

    await pressButton('View PDF');

    const { uri } = await waitForExternalRequest(device, 'preview_file');
    expect(readPdfPages(uri)[0]).toContain('Invoice number 1001');
  });
});

describe('payments', () => {
  it("closes only the list of reasons with Android's back button", async () => {
    await openInvoiceScreen(admin, await createSentLoad());
    await pressButton('Mark paid');
    await fillField('Amount received', '1940');
    await pressButton('Reason for the difference');
    await screen.findByText('Why was it paid short?');
    const [modal] = screen.container.queryAll(({ type }) => type === 'Modal');

    await fireEvent(modal, 'requestClose');

    expect(screen.getByLabelText('Amount received')).toBeOnTheScreen();
  });

  it('records $1,940 of $2,000 as paid, with a $60 fee and nothing outstanding', async () => {
    await openInvoiceScreen(admin, await createSentLoad());
    await pressButton('Mark paid');
    await fillField('Amount received', '1940');
    await pressButton('Reason for the difference');
    await pressDialogButton('Why was it paid short?', 'Factoring fee');

    await pressButton('Save payment');

    expect(await screen.findByText('$1,940.00')).toBeOnTheScreen();
    expect(screen.getByText('$60.00')).toBeOnTheScreen();
    await waitFor(async () =>
      expect(await admin.get('/revenue')).toMatchObject({
        paidCents: 194_000,
        outstandingCents: 0,
      }),
    );
  });

  it('marks a load without an invoice paid while offline', async () => {
    const load = await createDeliveredLoad(carrier);
    const device = await renderApp({ client: admin, url: `/loads/${load.id}` });
    await pressButton('Mark paid');
    await setOnline(device, false);

    await pressButton('Save payment');

    expect(await screen.findByText('Paid on')).toBeOnTheScreen();
  });

  it('returns the load to delivered when the payment is undone', async () => {
    const load = await createPaidLoad(carrier);
    await openInvoiceScreen(admin, load);

    await pressButton('Undo payment');
    await pressDialogButton('Undo this payment?', 'Undo payment');

    await waitFor(async () => expect((await getServerLoad(load)).status).toBe('delivered'));
  });
});
