import { shiftDate } from '@dockmile/domain/time';

import { formatFullDate } from '@/lib/formatDates';

import { createDeliveredLoad, createTestCarrier } from '../support/factories';
import { listAttachmentNames, readPdfPages } from '../support/invoiceScreen';
import { pressButton, renderApp } from '../support/renderApp';
import { server } from '../support/testDevice';
import { waitForExternalRequest } from '../support/waitForExternalRequest';

it('acceptance check 9: two taps create invoice 1001 and open the mail composer to the broker', async () => {
  const { admin, driver } = await createTestCarrier(server);
  const load = await createDeliveredLoad({ admin, driver }, { rateCents: 185_000 });
  const device = await renderApp({ client: admin, url: `/loads/${load.id}` });

  await pressButton('Create invoice');
  await pressButton('Create PDF');

  const mailDraft = await waitForExternalRequest(device, 'compose_mail');
  const [pdfText] = readPdfPages(mailDraft.attachments[0]);
  const { invoices } = await admin.get(`/loads/${load.id}/invoices`);
  expect(pdfText).toContain('Invoice number 1001');
  expect(pdfText).toContain('Total (USD) $1,850.00');
  expect(pdfText).toContain(`Due date ${formatFullDate(shiftDate(invoices[0].issuedAt, 30))}`);
  expect(mailDraft.recipients).toEqual(['ap@summitfreight.test']);
  expect(listAttachmentNames(mailDraft)).toEqual(['Invoice-1001.pdf', 'Invoice-1001-POD-1.jpg']);
  expect((await admin.get('/auth/session')).company.nextInvoiceNo).toBe(1002);
});
