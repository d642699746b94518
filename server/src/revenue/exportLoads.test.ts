import { beforeEach, expect, it } from 'vitest';

import {
  createDeliveredLoad,
  createInTransitLoad,
  createTestCarrier,
} from '@/tests/support/factories';
import {
  createInvoicedLoad,
  createPaidLoad,
  createTestInvoice,
} from '@/tests/support/invoiceFactories';
import { DELIVERY_ADDRESS, PICKUP_ADDRESS } from '@/tests/support/locations';
import { startTestServer } from '@/tests/support/testServer';

const server = await startTestServer();
let carrier;

beforeEach(async () => {
  server.setCurrentTime('2027-02-10T22:00-07:00');
  carrier = await createTestCarrier(server);
});

async function getExportLines() {
  return (await carrier.admin.get('/exports/loads.csv')).trimEnd().split('\r\n');
}

function sumRateCents([header, ...rows]: string[]) {
  const rateIndex = header.split(',').indexOf('Rate');
  const rates = rows.map((row) => row.replaceAll(/"[^"]*"/g, '').split(',')[rateIndex]);
  return rates.reduce((totalCents, rate) => totalCents + Math.round(Number(rate) * 100), 0);
}

it("writes a load's driver, invoice and payment, dated in the company's time zone", async () => {
  await createPaidLoad(
    carrier,
    { referenceNumbers: ['SF-1', 'PO 2', 'PO 3'] },
    { paidAmountCents: 194_000, shortPayReason: 'quick_pay_fee' },
  );

  const [, row] = await getExportLines();

  expect(row).toBe(
    `2027-02-10,SF-1,PO 2 / PO 3,Summit Freight,"${PICKUP_ADDRESS}","${DELIVERY_ADDRESS}",Marcus Reed,,` +
      '2000.00,1001,2027-02-10,2027-03-12,2000.00,2027-02-10,1940.00,60.00,Quick-pay fee',
  );
});

it('leaves the invoice and payment cells empty for an uninvoiced load', async () => {
  await createDeliveredLoad(carrier);

  expect((await getExportLines())[1]).toMatch(/,2000\.00,{8}$/);
});

it("sums to Revenue's earnedCents for the same range", async () => {
  await createPaidLoad(carrier, { rateCents: 150_099 });
  await createDeliveredLoad(carrier, { deliveredAt: '2027-01-31T23:30:00-07:00' });
  await createInTransitLoad(carrier);
  const reissuedLoad = await createInvoicedLoad(carrier, { rateCents: 1999 });
  await carrier.admin.post(`/invoices/${reissuedLoad.invoiceId}/void`);
  await createTestInvoice(carrier.admin, reissuedLoad);
  const { earnedCents } = await carrier.admin.get('/revenue');

  const exportedCents = sumRateCents(await getExportLines());

  expect([exportedCents, earnedCents]).toEqual([152_098, 152_098]);
});

it.each([
  ['=1+1', "'=1+1"],
  ['+1 Freight', "'+1 Freight"],
  ['-1 Freight', "'-1 Freight"],
  ['@Freight', "'@Freight"],
  ['"Big" Sky, Inc', '"""Big"" Sky, Inc"'],
  ['Two\nLines', '"Two\nLines"'],
])('writes the text %j as %j', async (brokerName, expectedCell) => {
  await createDeliveredLoad(carrier, { brokerName });

  expect((await getExportLines())[1]).toContain(`,${expectedCell},`);
});

it.each([
  ['882107', '882107'],
  ['00481233', "'00481233"],
  ['4500123456789012345', "'4500123456789012345"],
  ['12E34', "'12E34"],
])('writes the load number %j as %j', async (loadNumber, expectedCell) => {
  await createDeliveredLoad(carrier, { referenceNumbers: [loadNumber] });

  expect((await getExportLines())[1]).toContain(`,${expectedCell},`);
});

it('starts with a UTF-8 byte order mark', async () => {
  const response = await fetch(`${server.apiUrl}/exports/loads.csv`, {
    headers: { Authorization: `Bearer ${carrier.admin.token}` },
  });

  expect([...(await response.bytes()).subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
});
