import { randomUUID } from 'node:crypto';

import fc from 'fast-check';
import { expect, it } from 'vitest';

import { signIn } from '@/dev/apiClient';
import { fixedResultExtractor } from '@/dev/fakes/extractors';

import {
  buildCompanyInput,
  buildDocumentInput,
  buildLoadInput,
  createDeliveredLoad,
  generateEmail,
  SAMPLE_JPEG,
} from '../support/factories';
import { FACTORING_SETTINGS } from '../support/invoiceFactories';
import { createTwoDriverCarrier } from '../support/teamFactories';
import { startTestServer } from '../support/testServer';
import { ACCESS_TABLE } from './accessTable';
import { createRecords, fillPathParameter } from './records';

const server = await startTestServer({ dependencies: { extractor: fixedResultExtractor } });

const RUN_OPTIONS = {
  seed: 20270108,
  numRuns: Number(process.env.INPUT_RUN_COUNT ?? 40),
  endOnFailure: true,
};
const QUERY_NAMES = [
  'status',
  'searchText',
  'referenceNumber',
  'cursor',
  'address',
  'from',
  'to',
  'omitPending',
];
const DRIVER_ROUTE = /positions|accept|sub-status|location-status/;
const SETUP_ROUTE = /companies|redeem/;
const DELIVERED_LOAD_ROUTE = /^POST \/invoices$|mark-paid/;

const arbitraryText = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.constantFrom(
    '\0',
    'a\0b',
    '\ud800',
    "%_\\'",
    'constructor',
    '__proto__',
    ' '.repeat(5000),
    'x'.repeat(5000),
    '0000-00-00',
    '2027-02-30',
    '2099-12-31',
    '0000-01-01T00:00:00Z',
    '9999-12-31T23:59:59-12:00',
    '+05:30',
    '24:00',
  ),
);
const arbitraryValue = fc.oneof(
  arbitraryText,
  fc.jsonValue({ maxDepth: 2 }),
  fc.uuid(),
  fc.double(),
  fc.constantFrom(null, undefined, 0, -1, 90, 180, 2 ** 31, -(2 ** 31), Number.MAX_SAFE_INTEGER),
);

/** Valid bodies, so that one arbitrary field is the only reason for a refusal. */
function buildValidBodies(load) {
  const now = new Date().toISOString();
  const email = generateEmail();
  const stop = {
    ...load.pickup,
    localDate: '2027-03-14',
    localStartTime: '02:30',
    localEndTime: '01:00',
  };
  const loadInput = buildLoadInput({
    pickup: stop,
    detentionFreeMinutes: 60,
    detentionHourlyRateCents: 100,
  });
  const position = { lat: 39.79, lng: -104.93, accuracyMeters: 5 };
  return {
    'POST /auth/code': { email },
    'POST /auth/verify': { email, code: '000000' },
    'POST /companies': buildCompanyInput({ mcNumber: '1', dotNumber: '2' }),
    'POST /invites': { role: 'admin' },
    'POST /invites/redeem': { code: 'ABCDEFGH', name: 'Sam' },
    'POST /account/deletion': { code: '000000', isCompanyDeletionConfirmed: false },
    'PATCH /profile': { name: 'Sam', phone: '7195550100', truckNumber: '7', hasDriverRole: false },
    'PATCH /users/:id': { truckNumber: '7' },
    'PATCH /company': buildCompanyInput({
      invoicePrefix: 'A',
      nextInvoiceNo: 5,
      paymentTermsDays: 30,
      detentionFreeMinutes: 60,
      detentionHourlyRateCents: 100,
      factoring: FACTORING_SETTINGS,
    }),
    'POST /billing/upgrade-requests': { plan: 'growth' },
    'POST /billing/purchases': { receipt: 'receipt' },
    'POST /positions': {
      positions: [{ ...position, loadId: load.id, recordedAt: now, speedMps: 1, heading: 1 }],
    },
    'POST /loads': loadInput,
    'PATCH /loads/:id': loadInput,
    'POST /loads/:id/assign': { driverId: null, occurredAt: now },
    'POST /loads/:id/sub-status': { subStatus: 'at_pickup', position, occurredAt: now },
    'POST /loads/:id/location-status': { isLocationOff: true },
    'POST /loads/:id/departure': { stopKind: 'pickup', departedAt: now },
    'POST /loads/:id/mark-paid': {
      paidDate: '2026-01-05',
      paidAmountCents: 100,
      shortPayReason: 'deduction',
      occurredAt: now,
    },
    'POST /documents': buildDocumentInput(load, {
      type: 'receipt',
      receiptKind: 'toll',
      amountCents: 100,
      capturedAt: now,
      pageCount: 1,
      pageNumber: 1,
    }),
    'POST /invoices': {
      id: randomUUID(),
      loadId: load.id,
      extraLineItems: [{ label: 'Tarp', amountCents: 100 }],
      useFactoring: false,
    },
  };
}

function listLeaves(container) {
  return Object.entries(container).flatMap(([key, value]) =>
    typeof value === 'object' && value !== null
      ? [{ container, key }, ...listLeaves(value)]
      : { container, key },
  );
}

function replaceField(validBody, fieldIndex, value) {
  const body = structuredClone(validBody);
  const leaves = listLeaves(body);
  const { container, key } = leaves[fieldIndex % leaves.length];
  container[key] = value;
  return body;
}

async function createScenario() {
  const carrier = await createTwoDriverCarrier(server);
  return {
    ...carrier,
    records: await createRecords({ ...carrier, otherDriver: carrier.secondDriver }),
  };
}

const ROUTES = ACCESS_TABLE.map(([route]) => route);

it.each(ROUTES.filter((route) => /^(POST|PATCH)/.test(route)))(
  '%s answers an arbitrary field below 500',
  async (route) => {
    const scenario = await createScenario();
    const [method, pattern] = route.split(' ');
    const member = DRIVER_ROUTE.test(route) ? scenario.driver : scenario.admin;

    const property = fc.asyncProperty(fc.nat(), arbitraryValue, async (fieldIndex, value) => {
      const caller = SETUP_ROUTE.test(route) ? await signIn(server, generateEmail()) : member;
      const load = DELIVERED_LOAD_ROUTE.test(route)
        ? await createDeliveredLoad(scenario)
        : scenario.records.load;
      const pathParameters = { ...scenario.records.pathParameters, loads: load.id };
      const validBody = buildValidBodies(load)[route] ?? { occurredAt: load.createdAt };

      const response = await caller.sendRequest(
        method,
        fillPathParameter(pattern, { pathParameters }),
        replaceField(validBody, fieldIndex, value),
      );

      expect(response.status).toBeLessThan(500);
    });
    await fc.assert(property, RUN_OPTIONS);
  },
);

const sharedScenario = await createScenario();

it.each(ROUTES.filter((route) => /^GET|facilities/.test(route)))(
  '%s answers an arbitrary query below 500',
  async (route) => {
    const [method, pattern] = route.split(' ');
    const path = fillPathParameter(pattern, sharedScenario.records);

    const property = fc.asyncProperty(
      fc.subarray(QUERY_NAMES),
      arbitraryText,
      async (names, text) => {
        const query = new URLSearchParams(names.map((name) => [name, text]));

        const response = await sharedScenario.admin.sendRequest(method, `${path}?${query}`);

        expect(response.status).toBeLessThan(500);
      },
    );
    await fc.assert(property, RUN_OPTIONS);
  },
);

it.each(ROUTES.filter((route) => route.includes(':')))(
  '%s answers an arbitrary path parameter below 500',
  async (route) => {
    const [method, pattern] = route.split(' ');

    const property = fc.asyncProperty(arbitraryText, async (text) => {
      const path = pattern.replace(/:\w+/, encodeURIComponent(text.toWellFormed()));

      const response = await sharedScenario.admin.sendRequest(method, path);

      expect(response.status).toBeLessThan(500);
    });
    await fc.assert(property, RUN_OPTIONS);
  },
);

it('refuses an upload of arbitrary bytes after a valid file signature', async () => {
  const { admin, records } = sharedScenario;
  const { uploadUrl } = await admin.post(
    '/documents',
    buildDocumentInput(records.load, { type: 'bol' }),
  );
  const signatures = [
    SAMPLE_JPEG.subarray(0, 20),
    Buffer.from('%PDF-1.7\n'),
    Buffer.from('89504e470d0a1a0a', 'hex'),
    Buffer.from('PK\x03\x04'),
  ];

  const property = fc.asyncProperty(
    fc.constantFrom(...signatures),
    fc.uint8Array({ maxLength: 2000, size: 'max' }),
    async (signature, bytes) => {
      const response = await admin.sendRequest('PUT', uploadUrl, Buffer.concat([signature, bytes]));

      expect([415, 422]).toContain(response.status);
    },
  );
  await fc.assert(property, RUN_OPTIONS);
});
