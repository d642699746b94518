import { act, screen, waitFor } from '@testing-library/react-native';

import { buildExtractionResult } from '../support/buildExtractionResult';
import { createTestCarrier, createTestLoad } from '../support/factories';
import {
  fillRequiredFields,
  getSelectedText,
  renderAdminRoute,
  saveNewLoad,
  scanWithRealExtractor,
  stubExtraction,
} from '../support/loadForm';
import { fillField, pressButton, renderApp, setOnline } from '../support/renderApp';
import { server } from '../support/testDevice';

const PHOTO_PATH = 'tests/fixtures/photo.jpg';
const PDF_PATH = 'tests/fixtures/documents/rate-confirmation.pdf';
const FIRST_PAGE = buildExtractionResult({ brokerName: 'Summit Freight' });
const SECOND_PAGE = buildExtractionResult({ rateCents: 185_000, referenceNumbers: ['SF-48213'] });

/** The server's answers to the scanned pages are `results`, in order. */
async function renderScan(...results) {
  const context = await renderAdminRoute('/loads/scan');
  stubExtraction(context.device, () => results.shift());
  return context;
}

async function scanPhoto(...results) {
  const context = await renderScan(...results);
  await pressButton('Take a photo');
  await screen.findByLabelText('Broker');
  return context;
}

async function scanDamagedPdf() {
  const context = await renderAdminRoute('/loads/scan');
  context.device.pickedPaths = [
    await context.device.files.writeCacheFile('damaged.pdf', '%PDF-1.7'),
  ];
  await scanWithRealExtractor(context.device, 'Choose a file');
  return context;
}

it('dispatches a PDF from the board in five taps', async () => {
  const { admin, driver } = await createTestCarrier(server);
  const device = await renderApp({ client: admin });
  device.pickedPaths = [PDF_PATH];

  await pressButton('Scan');
  await scanWithRealExtractor(device, 'Choose a file');
  await pressButton('Save');
  await pressButton('Assign driver');
  await pressButton(driver.user.name);

  await waitFor(async () =>
    expect((await admin.get('/loads')).loads).toMatchObject([
      { status: 'dispatched', rateCents: 135_000 },
    ]),
  );
});

it('shows "Reading document" until the server answers', async () => {
  const pendingResult = Promise.withResolvers();
  await renderScan(pendingResult.promise);

  await pressButton('Take a photo');

  expect(await screen.findByText('Reading document')).toBeOnTheScreen();
  pendingResult.resolve(FIRST_PAGE);
});

describe('review', () => {
  it('gives each field that was read a check badge', async () => {
    await scanPhoto(SECOND_PAGE);

    expect(screen.getAllByText('check')).toHaveLength(2);
  });

  it('flags only the field with a confidence under 0.6', async () => {
    await scanPhoto(
      buildExtractionResult({ brokerName: 'Summit', rateCents: 900 }, { rateCents: 0.4 }),
    );

    expect(screen.getAllByText(/Not sure about this one/)).toHaveLength(1);
  });

  it('counts beside Save the highlighted fields that were not corrected', async () => {
    await scanPhoto(
      buildExtractionResult(
        { brokerName: 'Summit', rateCents: 900 },
        { brokerName: 0.4, rateCents: 0.4 },
      ),
    );

    await fillField('Broker', 'Summit Freight');

    expect(screen.getByText(/^1 highlighted field to check/)).toBeOnTheScreen();
  });

  it('removes the badge from a field that the user corrects', async () => {
    await scanPhoto(FIRST_PAGE);

    await fillField('Broker', 'Summit Logistics');

    expect(screen.queryByText('check')).toBeNull();
  });

  it('says that the first and last of three stops were used', async () => {
    await scanPhoto({ ...FIRST_PAGE, stopCount: 3 });

    expect(screen.getByText(/3 stops. The first and the last were used/)).toBeOnTheScreen();
  });

  it('warns beside Save that the scanned load number already exists', async () => {
    const { admin } = await renderScan(SECOND_PAGE);
    await createTestLoad(admin, { referenceNumbers: SECOND_PAGE.referenceNumbers });

    await pressButton('Take a photo');

    expect(await screen.findByText('Another load has this load number.')).toBeOnTheScreen();
  });

  it('opens the document with one tap', async () => {
    const { device } = await scanPhoto(FIRST_PAGE);
    const previewFile = jest.spyOn(device.services.sharing, 'previewFile');

    await pressButton('View document');

    expect(previewFile).toHaveBeenCalledWith(expect.stringMatching(/\.jpg$/), 'image/jpeg');
  });

  it('saves nothing before Save is pressed', async () => {
    const { admin } = await scanPhoto(FIRST_PAGE);

    expect((await admin.get('/loads')).loads).toEqual([]);
  });

  it('selects the BOL type after a confident reading without a rate', async () => {
    await scanPhoto(buildExtractionResult({ documentType: 'bol', brokerName: 'Summit Freight' }));

    expect(getSelectedText('Document type')).toBe('Bill of lading');
  });

  it('saves the document with the type that the user chose', async () => {
    const { admin } = await scanPhoto(FIRST_PAGE);
    await fillRequiredFields();
    await pressButton('Document type');
    await pressButton('Bill of lading');

    const { documents } = await saveNewLoad(admin, 1);

    expect(documents).toMatchObject([{ type: 'bol' }]);
  });
});

describe('pages', () => {
  it('saves several picked photos as the pages of one document', async () => {
    const { admin, device } = await renderScan(FIRST_PAGE, SECOND_PAGE);
    device.pickedPaths = [PHOTO_PATH, PHOTO_PATH];
    await pressButton('Choose from photos');
    await fillRequiredFields();

    const { documents } = await saveNewLoad(admin, 2);

    expect(documents.map((page) => `${page.pageNumber}/${page.pageCount}`).sort()).toEqual([
      '1/2',
      '2/2',
    ]);
  });

  it('fills the missing fields from an added page, and keeps the typed ones', async () => {
    await scanPhoto(FIRST_PAGE, SECOND_PAGE);
    await fillField('Rate', '1900');

    await pressButton('Add page');
    await pressButton('Take a photo');

    await screen.findByDisplayValue('SF-48213');
    expect(screen.getByLabelText('Rate')).toHaveDisplayValue('1900');
  });

  it('shows the different rate of an added page', async () => {
    await scanPhoto(buildExtractionResult({ rateCents: 170_000 }), SECOND_PAGE);

    await pressButton('Add page');
    await pressButton('Take a photo');

    expect(await screen.findByText('Another page says $1,850.00.')).toBeOnTheScreen();
  });

  it('resets a chosen BOL type when a page with a rate is added', async () => {
    await scanPhoto(FIRST_PAGE, SECOND_PAGE);
    await pressButton('Document type');
    await pressButton('Bill of lading');

    await pressButton('Add page');
    await pressButton('Take a photo');

    await screen.findByDisplayValue('$1,850.00');
    expect(getSelectedText('Document type')).toBe('Rate confirmation');
  });

  it('clears the fields that were read from a removed page', async () => {
    await scanPhoto(SECOND_PAGE);

    await pressButton('Remove page 1');

    expect(screen.queryAllByDisplayValue(/./)).toEqual([]);
  });
});

describe('failure', () => {
  it('ignores a result that arrives after the user skipped waiting', async () => {
    const pendingResult = Promise.withResolvers();
    await renderScan(pendingResult.promise);
    await pressButton('Take a photo');
    await pressButton('Skip and type it in');
    await screen.findByText('Reading was skipped.');

    await act(() => pendingResult.resolve(FIRST_PAGE));

    expect(screen.getByLabelText('Broker')).toHaveDisplayValue('');
  });

  it('keeps an added page attached when its reading is skipped', async () => {
    const pendingResult = Promise.withResolvers();
    await scanPhoto(FIRST_PAGE, pendingResult.promise);
    await pressButton('Add page');
    await pressButton('Take a photo');

    await pressButton('Skip');

    expect(await screen.findByText('2 pages attached')).toBeOnTheScreen();
    pendingResult.resolve(SECOND_PAGE);
  });

  it('reads the document again after the connection returns', async () => {
    const { device } = await renderScan(FIRST_PAGE);
    await setOnline(device, false);
    await pressButton('Take a photo');
    await screen.findByText(/This needs a connection/);
    await setOnline(device, true);

    await pressButton('Read again');

    expect(await screen.findByDisplayValue('Summit Freight')).toBeOnTheScreen();
  });

  it("shows the server's reason for refusing a file", async () => {
    await scanDamagedPdf();

    expect(await screen.findByText(/The file is damaged or incomplete/)).toBeOnTheScreen();
  });

  it('saves only the replacement of a refused file that was removed', async () => {
    const { admin, device } = await scanDamagedPdf();
    await pressButton('Remove file');
    device.pickedPaths = [PDF_PATH];
    await pressButton('Add page');
    await scanWithRealExtractor(device, 'Choose a file');
    await screen.findByDisplayValue('$1,350.00');

    const { documents } = await saveNewLoad(admin, 1);

    expect(documents).toMatchObject([{ type: 'rate_con', mime: 'application/pdf', pageCount: 1 }]);
  });
});
