import { getLatestCode, signIn } from '@/dev/apiClient';
import { createFakeReceipt } from '@/dev/fakes/receipts';

import { confirmArrival } from '../support/driving';
import {
  buildCompanyInput,
  buildDocumentInput,
  buildLoadInput,
  createDeliveredLoad,
  createDispatchedLoad,
  createInTransitLoad,
  createTestAdmin,
  createTestLoad,
  generateEmail,
} from '../support/factories';
import {
  buildInvoiceInput,
  createInvoicedLoad,
  createPaidLoad,
  FACTORING_SETTINGS,
} from '../support/invoiceFactories';
import { PICKUP_ADDRESS, PICKUP_COORDINATES } from '../support/locations';
import { requestDeletionCode } from '../support/teamFactories';

const POSITION = { lat: 39.79, lng: -104.93, accuracyMeters: 5 };
const MEMBER_FIELDS = { phone: '7195550100', truckNumber: '7' };
const DETENTION_FIELDS = { detentionFreeMinutes: 60, detentionHourlyRateCents: 100 };
const COMPANY_FIELDS = buildCompanyInput({ mcNumber: '1', dotNumber: '2' });
const LOAD_FIELDS = {
  ...DETENTION_FIELDS,
  pickup: {
    ...PICKUP_COORDINATES,
    address: PICKUP_ADDRESS,
    facilityName: 'Front Range Foods',
    locationPrecision: 'precise',
    localDate: '2027-03-14',
    localStartTime: '02:30',
    localEndTime: '01:00',
  },
};
const occurredAt = new Date().toISOString();

/**
 * For each route with a JSON body, a function that takes a carrier, creates the records that the
 * route needs and returns an acceptable request: `{ body, pathParameter?, caller? }`. The caller
 * defaults to the admin. A body names every field, with `undefined` for one that is left out.
 */
export const REQUEST_FACTORY_BY_ROUTE = {
  'POST /auth/code': () => ({ body: { email: generateEmail() } }),
  'POST /auth/verify': async ({ admin }) => {
    const email = generateEmail();
    await admin.post('/auth/code', { email });
    return { body: { email, code: await getLatestCode(admin.server, email) } };
  },
  'POST /companies': async ({ admin }) => ({
    caller: await signIn(admin.server, generateEmail()),
    body: COMPANY_FIELDS,
  }),
  'PATCH /company': () => ({
    body: {
      ...COMPANY_FIELDS,
      ...DETENTION_FIELDS,
      invoicePrefix: 'A',
      nextInvoiceNo: 5,
      paymentTermsDays: 30,
      factoring: FACTORING_SETTINGS,
    },
  }),
  'PATCH /profile': () => ({ body: { ...MEMBER_FIELDS, name: 'Sam', hasDriverRole: false } }),
  'PATCH /users/:id': ({ driver }) => ({ pathParameter: driver.user.id, body: MEMBER_FIELDS }),
  'POST /invites': () => ({ body: { role: 'admin' } }),
  'POST /invites/redeem': async ({ admin }) => {
    const { code } = await admin.post('/invites', { role: 'admin' });
    return {
      caller: await signIn(admin.server, generateEmail()),
      body: { code, name: 'Sam', phone: MEMBER_FIELDS.phone },
    };
  },
  'POST /account/deletion': async ({ admin }) => {
    const caller = await signIn(admin.server, generateEmail());
    return {
      caller,
      body: { code: await requestDeletionCode(caller), isCompanyDeletionConfirmed: false },
    };
  },
  'POST /billing/upgrade-requests': async ({ admin }) => ({
    caller: await createTestAdmin(admin.server),
    body: { plan: 'growth' },
  }),
  'POST /billing/purchases': () => ({ body: { receipt: createFakeReceipt('growth') } }),

  'POST /loads': () => ({ body: buildLoadInput(LOAD_FIELDS) }),
  'PATCH /loads/:id': async ({ admin }) => ({
    pathParameter: (await createTestLoad(admin)).id,
    body: buildLoadInput(LOAD_FIELDS),
  }),
  'POST /loads/:id/assign': async ({ admin, driver }) => ({
    pathParameter: (await createTestLoad(admin)).id,
    body: { driverId: driver.user.id, previousDriverId: null, occurredAt },
  }),
  'POST /loads/:id/accept': async (carrier) => ({
    caller: carrier.driver,
    pathParameter: (await createDispatchedLoad(carrier)).id,
    body: { occurredAt },
  }),
  'POST /loads/:id/cancel': async ({ admin }) => ({
    pathParameter: (await createTestLoad(admin)).id,
    body: { occurredAt },
  }),
  'POST /loads/:id/sub-status': async (carrier) => ({
    caller: carrier.driver,
    pathParameter: (await createInTransitLoad(carrier)).id,
    body: { subStatus: 'at_pickup', position: POSITION, occurredAt },
  }),
  'POST /loads/:id/location-status': async (carrier) => ({
    caller: carrier.driver,
    pathParameter: (await createInTransitLoad(carrier)).id,
    body: { isLocationOff: true },
  }),
  'POST /loads/:id/departure': async (carrier) => {
    const load = await createInTransitLoad(carrier);
    const { delivery } = await confirmArrival(carrier.driver, load, 'delivery');
    return {
      pathParameter: load.id,
      body: { stopKind: 'delivery', departedAt: delivery.arrivedAt },
    };
  },
  'POST /positions': async (carrier) => {
    const load = await createInTransitLoad(carrier);
    const position = {
      ...POSITION,
      loadId: load.id,
      recordedAt: occurredAt,
      speedMps: 1,
      heading: 1,
    };
    return { caller: carrier.driver, body: { positions: [position] } };
  },
  'POST /documents': async ({ admin }) => ({
    body: buildDocumentInput(await createTestLoad(admin), {
      type: 'receipt',
      receiptKind: 'toll',
      amountCents: 100,
      capturedAt: occurredAt,
      pageCount: 1,
      pageNumber: 1,
      invoiceId: undefined,
    }),
  }),

  'POST /invoices': async (carrier) => ({
    body: buildInvoiceInput(await createDeliveredLoad(carrier), {
      extraLineItems: [
        {
          label: 'Tarp',
          amountCents: 100,
          receiptDocumentId: undefined,
          detentionStopKind: undefined,
        },
      ],
      allowPartialPod: false,
      useFactoring: false,
      expectedTotalCents: undefined,
      expectedDetentionCents: 0,
    }),
  }),
  'POST /invoices/:id/mark-sent': async (carrier) => ({
    pathParameter: (await createInvoicedLoad(carrier)).invoiceId,
    body: { occurredAt },
  }),
  'POST /loads/:id/mark-paid': async (carrier) => ({
    pathParameter: (await createDeliveredLoad(carrier)).id,
    body: { paidDate: '2026-01-05', paidAmountCents: 100, shortPayReason: 'deduction', occurredAt },
  }),
  'POST /loads/:id/undo-paid': async (carrier) => ({
    pathParameter: (await createPaidLoad(carrier)).id,
    body: { occurredAt },
  }),
};
