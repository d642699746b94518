import { buildLoad } from '@/tests/support/buildLoad';
import { PICKUP_ADDRESS, PICKUP_COORDINATES } from '@/tests/support/locations';

import { loadFormSchema } from './formSchema';
import { createFormValues } from './formValues';

function parseValues({ pickup = {}, delivery = {}, ...overrides }) {
  const values = createFormValues(buildLoad());
  return loadFormSchema.safeParse({
    ...values,
    ...overrides,
    pickup: { ...values.pickup, ...pickup },
    delivery: { ...values.delivery, ...delivery },
  });
}

it.each([
  ['', []],
  [' 7430918 ', ['7430918']],
  ['7430918, PO 77120,', ['7430918', 'PO 77120']],
  ['A1\r\nB2;C3\tD4', ['A1', 'B2', 'C3', 'D4']],
  ['A1, B2, A1', ['A1', 'B2']],
])('parses the reference text %j', (referenceNumbers, expectedReferences) => {
  expect(parseValues({ referenceNumbers }).data.referenceNumbers).toEqual(expectedReferences);
});

it('converts a rate with a currency sign and a separator to cents', () => {
  expect(parseValues({ rateCents: ' $1,850.5 ' }).data.rateCents).toBe(185_050);
});

it.each([
  ['', null],
  ['0', 0],
  ['1.5', 90],
])('converts %j hours of free time to %j minutes', (detentionFreeMinutes, expectedMinutes) => {
  expect(parseValues({ detentionFreeMinutes }).data.detentionFreeMinutes).toBe(expectedMinutes);
});

it.each([
  ['brokerEmail', 'Enter a valid email', { brokerEmail: 'ap@summit' }],
  ['referenceNumbers', 'Use at most 60 characters', { referenceNumbers: `A1, ${'9'.repeat(61)}` }],
  ['rateCents', 'Enter an amount above $0', { rateCents: '0' }],
  ['rateCents', 'Enter at most $1,000,000', { rateCents: '1,000,000.01' }],
  ['pickup.address', 'Enter an address, or a city and state', { pickup: { address: ' ' } }],
  [
    'pickup.localDate',
    'Choose the date of this appointment',
    { pickup: { localEndTime: '08:00' } },
  ],
  [
    'delivery.localDate',
    "Delivery can't be before pickup",
    { pickup: { localDate: '2027-02-02' }, delivery: { localDate: '2027-02-01' } },
  ],
  ['detentionFreeMinutes', 'Enter the hours, like 2 or 1.5', { detentionFreeMinutes: 'two' }],
  ['detentionFreeMinutes', 'Enter at most 24 hours', { detentionFreeMinutes: '120' }],
])('reports at %s: %s', (path, message, overrides) => {
  expect(parseValues(overrides).error.issues).toMatchObject([{ path: path.split('.'), message }]);
});

it('keeps the pin when only the spaces around the address change', () => {
  const { data } = parseValues({ pickup: { address: `${PICKUP_ADDRESS} ` } });

  expect(data.pickup).toMatchObject(PICKUP_COORDINATES);
});

it('drops the pin when the address changes', () => {
  const { data } = parseValues({ pickup: { address: '900 Wazee St, Denver, CO' } });

  expect(data.pickup).toMatchObject({ lat: null, lng: null });
});
