import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { buildDocumentInput, SAMPLE_JPEG } from '../support/factories';
import { createTwoDriverCarrier } from '../support/teamFactories';
import { startTestServer } from '../support/testServer';
import { ACCESS_TABLE } from './accessTable';
import { createRecords, fillPathParameter } from './records';
import { REQUEST_FACTORY_BY_ROUTE } from './validRequests';

const server = await startTestServer();
const carrier = await createTwoDriverCarrier(server);
const { admin } = carrier;
const records = await createRecords({ ...carrier, otherDriver: carrier.secondDriver });

const RUN_OPTIONS = {
  seed: 20270108,
  numRuns: Number(process.env.INPUT_RUN_COUNT ?? 40),
  endOnFailure: true,
};
const QUERY_PARAMETERS_BY_ROUTE = {
  'GET /loads': ['status', 'searchText', 'referenceNumber', 'cursor'],
  'GET /brokers': ['searchText'],
  'GET /stop-locations': ['address'],
  'DELETE /facilities': ['address'],
  'GET /invoices/:id/merged-pdf': ['omitPending'],
  'GET /revenue': ['from', 'to'],
  'GET /exports/loads.csv': ['from', 'to'],
};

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

const ROUTES = ACCESS_TABLE.map(([route]) => route);

describe.each(Object.entries(REQUEST_FACTORY_BY_ROUTE))('%s', (route, createRequest) => {
  function sendRequest({ caller = admin, pathParameter, body }) {
    const [method, pattern] = route.split(' ');
    return caller.sendRequest(method, pattern.replace(':id', pathParameter), body);
  }

  it('accepts the unchanged body', async () => {
    const response = await sendRequest(await createRequest(carrier));

    expect(response.status).toBeLessThan(300);
  });

  it('answers an arbitrary field below 500', async () => {
    let request = await createRequest(carrier);

    const property = fc.asyncProperty(
      fc.noBias(fc.nat()),
      arbitraryValue,
      async (fieldIndex, value) => {
        const body = replaceField(request.body, fieldIndex, value);

        const { status } = await sendRequest({ ...request, body });

        expect(status).toBeLessThan(500);
        // An accepted request changes its records, so a repeat would be refused whatever its body.
        if (status < 300) request = await createRequest(carrier);
      },
    );
    await fc.assert(property, RUN_OPTIONS);
  });
});

it.each(Object.entries(QUERY_PARAMETERS_BY_ROUTE))(
  '%s answers an arbitrary query below 500',
  async (route, parameterNames) => {
    const [method, pattern] = route.split(' ');
    const path = fillPathParameter(pattern, records);

    const property = fc.asyncProperty(arbitraryText, async (text) => {
      for (const name of parameterNames) {
        const query = new URLSearchParams({ [name]: text });

        const response = await admin.sendRequest(method, `${path}?${query}`);

        expect(response.status).toBeLessThan(500);
      }
    });
    await fc.assert(property, RUN_OPTIONS);
  },
);

it.each(ROUTES.filter((route) => route.includes(':')))(
  '%s answers an arbitrary path parameter below 500',
  async (route) => {
    const [method, pattern] = route.split(' ');

    const property = fc.asyncProperty(arbitraryText, async (text) => {
      const path = pattern.replace(/:\w+/, encodeURIComponent(text.toWellFormed()));

      const response = await admin.sendRequest(method, path);

      expect(response.status).toBeLessThan(500);
    });
    await fc.assert(property, RUN_OPTIONS);
  },
);

const { uploadUrl } = await admin.post(
  '/documents',
  buildDocumentInput(records.load, { type: 'bol' }),
);

it.each([
  ['an upload', 'PUT', uploadUrl],
  ['a scan', 'POST', '/extract'],
])('refuses %s of arbitrary bytes after a valid file signature', async (_, method, path) => {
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
      const response = await admin.sendRequest(method, path, Buffer.concat([signature, bytes]));

      expect([415, 422]).toContain(response.status);
    },
  );
  await fc.assert(property, RUN_OPTIONS);
});
