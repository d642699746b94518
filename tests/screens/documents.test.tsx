import { HOUR_MS, shiftTimestamp } from '@dockmile/domain/time';
import { readFileSync } from 'node:fs';

import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { uploadTestDocument } from '../support/factories';
import { createLoadAtDelivery, expectServerDocuments } from '../support/podScenarios';
import {
  fillField,
  pressButton,
  pressDialogButton,
  renderApp,
  setOnline,
} from '../support/renderApp';

const PDF_PATH = 'tests/fixtures/documents/rate-confirmation.pdf';
const PHOTO_PATH = 'tests/fixtures/photo.jpg';
const LUMPER_RECEIPT = { type: 'receipt', receiptKind: 'lumper', amountCents: 18_500 };

async function openLoad(role, existingDocument = null, bytes = undefined) {
  const scenario = await createLoadAtDelivery();
  const { admin, load } = scenario;
  if (existingDocument) await uploadTestDocument(admin, load, existingDocument, bytes);
  const url = role === 'admin' ? `/loads/${load.id}` : `/loads/${load.id}/drive`;
  const device = await renderApp({ client: scenario[role], url });
  await screen.findByText('Documents');
  return { ...scenario, device, url };
}

async function chooseDocumentType(label) {
  await pressButton(/^Add (document|BOL or receipt)$/);
  await pressDialogButton('What are you adding?', label);
}

async function saveReceipt(amountText) {
  await fillField('Amount', amountText);
  await pressButton('Take a photo');
  await screen.findByRole('button', { name: 'View receipt' });
  await pressButton('Save receipt');
}

describe('documents', () => {
  it('attaches a PDF rate confirmation for an admin', async () => {
    const { device, getServerLoad } = await openLoad('admin');
    device.pickedPaths = [PDF_PATH];

    await chooseDocumentType('Rate confirmation');
    await pressDialogButton('Add a document', 'Choose a file');

    await expectServerDocuments(getServerLoad, [
      { type: 'rate_con', mime: 'application/pdf', uploaded: true },
    ]);
  });

  it('attaches a BOL for a driver without delivering the load', async () => {
    const { getServerLoad } = await openLoad('driver');

    await chooseDocumentType('Bill of lading');
    await pressDialogButton('Add a document', 'Take a photo');

    await expectServerDocuments(getServerLoad, [{ type: 'bol', uploaded: true }]);
    expect((await getServerLoad()).status).toBe('in_transit');
  });

  it.each([
    [
      'before',
      'pickup',
      { capturedAt: shiftTimestamp(new Date().toISOString(), -HOUR_MS) },
      /M[SD]T/,
    ],
    ['after', 'delivery', {}, /C[SD]T/],
  ])(
    "times a document taken %s the arrival at the delivery in the %s's zone",
    async (_order, _stopKind, overrides, expectedZone) => {
      await openLoad('admin', { type: 'bol', ...overrides });

      expect(screen.getByLabelText('View Bill of lading, uploaded')).toHaveTextContent(
        expectedZone,
      );
    },
  );

  it('removes a wrong document after the admin confirms', async () => {
    const { getServerLoad } = await openLoad('admin', { type: 'bol' });

    await pressButton('Remove Bill of lading');
    await pressDialogButton('Remove this document?', 'Remove');

    await expectServerDocuments(getServerLoad, []);
  });

  it("downloads a PDF and opens it in the system's viewer", async () => {
    const { device } = await openLoad('admin', { type: 'rate_con' }, readFileSync(PDF_PATH));

    await pressButton('View Rate confirmation, uploaded');

    await waitFor(() => expect(device.externalApps.requests).toHaveLength(1));
    expect(readFileSync(device.externalApps.requests[0].uri)).toEqual(readFileSync(PDF_PATH));
  });

  it('shows a downloaded thumbnail after a restart, without downloading it again', async () => {
    const { device, url } = await openLoad('driver', { type: 'bol' });
    await screen.findByTestId('thumbnail-image');
    device.network.interceptor = (request, forwardRequest) =>
      request.url.includes('/documents') ? Promise.reject() : forwardRequest();

    await renderApp({ device, url });

    expect(await screen.findByTestId('thumbnail-image')).toBeOnTheScreen();
  });

  it('downloads a thumbnail again after the system clears the cache', async () => {
    const { device, url } = await openLoad('driver', { type: 'bol' });
    await screen.findByTestId('thumbnail-image');
    device.files.clearCache();

    await renderApp({ device, url });

    const [{ uri }] = [(await screen.findByTestId('thumbnail-image')).props.source].flat();
    expect(device.files.hasFile(uri)).toBe(true);
  });

  it('says that opening a remote PDF needs a connection', async () => {
    const { device } = await openLoad('admin', { type: 'rate_con' }, readFileSync(PDF_PATH));
    await setOnline(device, false);

    await pressButton('View Rate confirmation, uploaded');

    expect(await screen.findByText(/This needs a connection/)).toBeOnTheScreen();
  });
});

describe('receipts', () => {
  async function openReceiptForm(existingDocument) {
    const scenario = await openLoad('driver', existingDocument);
    await chooseDocumentType('Receipt');
    await screen.findByText('Add receipt');
    return scenario;
  }

  it('sends a $185 lumper receipt that was taken offline', async () => {
    const { device, getServerLoad } = await openReceiptForm();
    await setOnline(device, false);
    await saveReceipt('185');
    await screen.findByRole('button', { name: 'View Lumper receipt, $185.00, pending upload' });

    await setOnline(device, true);

    await expectServerDocuments(getServerLoad, [{ ...LUMPER_RECEIPT, uploaded: true }]);
  });

  it('sends the chosen kind and the amount as typed', async () => {
    const { getServerLoad } = await openReceiptForm();
    await fireEvent.press(screen.getByRole('tab', { name: 'Toll' }));

    await saveReceipt(' $1,850.5 ');

    await expectServerDocuments(getServerLoad, [{ receiptKind: 'toll', amountCents: 185_050 }]);
  });

  it('asks for the missing photo and amount', async () => {
    await openReceiptForm();

    await pressButton('Save receipt');

    expect(await screen.findByText('Add a photo of the receipt')).toBeOnTheScreen();
    expect(screen.getByText('Enter an amount')).toBeOnTheScreen();
  });

  it('makes one document when two photos are picked', async () => {
    const { device, getServerLoad } = await openReceiptForm();
    device.pickedPaths = [PHOTO_PATH, PHOTO_PATH];

    await saveReceipt('185');

    await expectServerDocuments(getServerLoad, [{ ...LUMPER_RECEIPT, pageCount: 1 }]);
  });

  it('asks before adding a receipt with the kind and amount of an existing one', async () => {
    await openReceiptForm(LUMPER_RECEIPT);

    await saveReceipt('185.00');

    expect(await screen.findByText('Is this a second receipt?')).toBeOnTheScreen();
  });

  it('never sends a receipt that the driver removes while offline', async () => {
    const { device, getServerLoad } = await openReceiptForm();
    await setOnline(device, false);
    await saveReceipt('1850');
    await pressButton('Remove Lumper receipt, $1,850.00');
    await pressDialogButton('Remove this document?', 'Remove');
    await screen.findByText('No documents yet.');

    await setOnline(device, true);
    await device.backgroundSync.runTask();

    expect((await getServerLoad()).documents).toEqual([]);
  });
});
