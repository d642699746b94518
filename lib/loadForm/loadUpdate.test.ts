import { buildLoad, buildStop } from '@/tests/support/buildLoad';
import { PICKUP_ADDRESS, PICKUP_COORDINATES } from '@/tests/support/locations';

import { loadFormSchema } from './formSchema';
import { createFormValues } from './formValues';
import { buildLoadUpdate } from './loadUpdate';

function editLoad({ pickup = {}, ...edits }, { initial = {}, concurrent = {} } = {}) {
  const initialLoad = buildLoad(initial);
  const values = createFormValues(initialLoad);
  const edited = loadFormSchema.parse({
    ...values,
    ...edits,
    pickup: { ...values.pickup, ...pickup },
  });
  return buildLoadUpdate(initialLoad, edited, { ...initialLoad, ...concurrent });
}

it('is empty when nothing was edited', () => {
  expect(editLoad({}, { initial: { referenceNumbers: ['PO 1,2'] } })).toEqual({});
});

it('is empty when the same rate is typed differently', () => {
  expect(editLoad({ rateCents: '2000' })).toEqual({});
});

it('omits a field that only someone else changed', () => {
  const update = editLoad({ rateCents: '2100' }, { concurrent: { brokerName: 'Renamed Freight' } });

  expect(update).toEqual({ rateCents: 210_000 });
});

it('sends null for a cleared broker email', () => {
  const update = editLoad({ brokerEmail: '' }, { initial: { brokerEmail: 'ap@summit.test' } });

  expect(update).toEqual({ brokerEmail: null });
});

it('completes an edited stop from the latest load, without coordinates', () => {
  const pickup = buildStop({ address: 'Pueblo, CO', localDate: '2027-02-03' });

  const update = editLoad({ pickup: { facilityName: 'Dock 4' } }, { concurrent: { pickup } });

  expect(update).toEqual({
    pickup: {
      facilityName: 'Dock 4',
      address: 'Pueblo, CO',
      localDate: '2027-02-03',
      localStartTime: null,
      localEndTime: null,
    },
  });
});

it('sends null coordinates for a removed pin', () => {
  expect(editLoad({ pickup: { pin: null } }).pickup).toMatchObject({ lat: null, lng: null });
});

it('sends both coordinates when only lat changed', () => {
  const pin = { ...PICKUP_COORDINATES, lat: 39.79, address: PICKUP_ADDRESS };

  expect(editLoad({ pickup: { pin } }).pickup).toMatchObject(pin);
});

it.each([{ invoiceId: 'invoice-id' }, { status: 'paid' }])(
  'omits the billing terms of a load that meanwhile has %j',
  (concurrent) => {
    const edits = { brokerName: 'Renamed Freight', rateCents: '2100', detentionFreeMinutes: '1' };

    expect(editLoad(edits, { concurrent })).toEqual({ brokerName: 'Renamed Freight' });
  },
);
